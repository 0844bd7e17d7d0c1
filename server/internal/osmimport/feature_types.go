package osmimport

import (
	"slices"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
)

const (
	cityLabel = "City"
	townLabel = "Town"
)

// featureRules are in order of precedence. A rule with no values matches every value of its key, and
// a rule with no label is labelled by that value.
var featureRules = []struct {
	featureType dataset.FeatureType
	label, key  string
	values      []string
}{
	{dataset.FeatureMetro, "Metro station", "station", []string{"subway"}},
	{dataset.FeatureStation, "Train station", "railway", []string{"station", "halt"}},
	{dataset.FeatureStation, "Train station", "building", []string{"train_station"}},
	{dataset.FeatureLandmark, "Airport", "aeroway", []string{"aerodrome", "terminal"}},
	{dataset.FeatureStop, "", "amenity", []string{"bus_station", "ferry_terminal"}},
	{dataset.FeatureStop, "", "railway", []string{"tram_stop"}},
	{dataset.FeatureStop, "", "highway", []string{"bus_stop"}},
	{dataset.FeatureSquare, "", "place", []string{"square"}},
	{dataset.FeatureDistrict, "District", "place", []string{"borough", "suburb", "quarter", "neighbourhood"}},
	{dataset.FeatureDistrict, cityLabel, "place", []string{"city"}},
	{dataset.FeatureDistrict, townLabel, "place", []string{"town"}},
	{dataset.FeatureDistrict, "", "place", []string{"village", "hamlet"}},
	{dataset.FeaturePark, "", "leisure", []string{"park", "garden", "nature_reserve"}},
	{dataset.FeaturePark, "", "natural", []string{"beach"}},
	{dataset.FeaturePark, "", "landuse", []string{"cemetery"}},
	{dataset.FeatureStreet, "Street", "highway", []string{
		"trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street", "pedestrian",
		"service", "footway", "cycleway", "path", "track", "steps",
	}},
	{dataset.FeatureLandmark, "", "tourism", []string{"museum", "gallery", "zoo", "aquarium", "theme_park", "viewpoint"}},
	{dataset.FeatureLandmark, "", "building", []string{"cathedral", "church", "mosque", "synagogue", "temple"}},
	{dataset.FeatureLandmark, "", "amenity", []string{
		"place_of_worship", "theatre", "cinema", "library", "university", "hospital", "townhall", "marketplace",
		"arts_centre",
	}},
	{dataset.FeatureLandmark, "", "historic", []string{"castle", "monument", "ruins", "city_gate"}},
	{dataset.FeatureLandmark, "", "leisure", []string{"stadium", "marina"}},
	{dataset.FeatureLandmark, "", "man_made", []string{"bridge", "tower", "lighthouse"}},
	{dataset.FeatureLandmark, "", "shop", []string{"mall", "department_store"}},
	{dataset.FeatureLandmark, "", "tourism", []string{"attraction"}},
	{dataset.FeaturePlace, "", "amenity", nil},
	{dataset.FeaturePlace, "", "shop", nil},
	{dataset.FeaturePlace, "", "tourism", nil},
	{dataset.FeaturePlace, "", "historic", nil},
	{dataset.FeaturePlace, "", "leisure", nil},
	{dataset.FeaturePlace, "Office", "office", nil},
	{dataset.FeaturePlace, "Building", "building", nil},
}

// classifyFeature returns an empty type for an element that the gazetteer does not list by name.
func classifyFeature(tags osmfile.Tags) (featureType dataset.FeatureType, typeLabel string) {
	if getLocalName(tags) == "" || isDisused(tags) || tags.HasValue("shop", "vacant") {
		return "", ""
	}
	for _, rule := range featureRules {
		value := getFirstValue(tags, rule.key)
		switch {
		case slices.Contains([]string{"", "no"}, value), rule.values != nil && !slices.Contains(rule.values, value):
			continue
		case rule.label != "":
			return rule.featureType, rule.label
		case value == "yes":
			return rule.featureType, formatLabel(rule.key)
		}
		return rule.featureType, formatLabel(value)
	}
	return "", ""
}
