// Package dataset defines the read-only data of one region and stores it in a SQLite file.
package dataset

import "github.com/paulmach/orb"

// Dataset is everything that the server knows about one region.
type Dataset struct {
	Region   Region
	Places   []Place
	Features []Feature
	Graph    Graph
}

// Region names the covered area and its local conventions.
type Region struct {
	Name   string
	Bounds orb.Bound `gorm:"serializer:json"`
	// TimeZone is an IANA name such as Europe/Helsinki.
	TimeZone string
	// CountryCode is an ISO 3166 country (FI) or subdivision (DE-BW). It selects the holiday calendar.
	CountryCode string
}

// Position is a point in the form of two table columns.
type Position struct {
	Lat, Lon float64
}

// NewPosition converts an orb.Point.
func NewPosition(point orb.Point) Position {
	return Position{Lat: point.Lat(), Lon: point.Lon()}
}

// Point implements orb.Pointer.
func (p Position) Point() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

// Place is a destination that a search can return.
type Place struct {
	Position
	// ID is the OpenStreetMap identifier, such as node/123.
	ID       string
	Name     string
	Category Category
	// Subcategory is the OpenStreetMap tag value, such as pub or clothes.
	Subcategory string
	// Address is empty when unknown.
	Address string
	// OpeningHours is the unparsed opening_hours tag, or empty.
	OpeningHours string
	Rating       *float64
	RatingCount  *int
}
