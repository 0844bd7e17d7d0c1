package dataset

import "github.com/paulmach/orb"

// FeatureType is the broad class of a gazetteer entry.
type FeatureType string

// The feature types.
const (
	FeatureStation     FeatureType = "station"
	FeatureMetro       FeatureType = "metro"
	FeatureStop        FeatureType = "stop"
	FeatureStreet      FeatureType = "street"
	FeatureAddress     FeatureType = "address"
	FeatureDistrict    FeatureType = "district"
	FeaturePark        FeatureType = "park"
	FeatureSquare      FeatureType = "square"
	FeatureLandmark    FeatureType = "landmark"
	FeaturePlace       FeatureType = "place"
	FeatureCoordinates FeatureType = "coordinates"
)

// Feature is a gazetteer entry: something with a name that can serve as a start point.
type Feature struct {
	Position
	Type FeatureType
	// TypeLabel is the specific type in English, such as "Train station".
	TypeLabel  string
	Label      string
	OtherNames []string `gorm:"serializer:json"`
	// Address and District are empty when unknown.
	Address  string
	District string
	// Municipality is empty when unknown, and in a region with one town.
	Municipality string
	// Keywords are the postcodes and city names that a query may add to a name.
	Keywords string
	// IsNotable marks a feature that has a Wikidata or Wikipedia entry.
	IsNotable bool
	// Lines is the course of a street or, when IsArea is true, the outline of an area.
	Lines  orb.MultiLineString `gorm:"serializer:wkb"`
	IsArea bool
}
