package maplayers

import (
	"slices"

	"nearfoot/server/internal/osmfile"
)

// tagRule assigns a class to the given values of a key, or to all of its values when there are none.
type tagRule struct {
	class, key string
	values     []string
}

var areaRules = []tagRule{
	{"landmark", "building", []string{"cathedral", "church", "mosque", "synagogue", "train_station", "museum"}},
	{"building", "building", nil},
	{"water", "natural", []string{"water"}},
	{"water", "waterway", []string{"riverbank", "dock"}},
	{"water", "landuse", []string{"basin", "reservoir"}},
	{"park", "leisure", []string{"park", "garden", "golf_course"}},
	{"park", "landuse", []string{"cemetery", "recreation_ground"}},
	{"grass", "landuse", []string{"grass", "village_green"}},
	{"wood", "landuse", []string{"forest"}},
	{"wood", "natural", []string{"wood"}},
	{"pitch", "leisure", []string{"pitch", "playground"}},
	{"platform", "railway", []string{"platform"}},
	{"plaza", "highway", []string{"pedestrian"}},
	{"plaza", "place", []string{"square"}},
	{"plaza", "man_made", []string{"pier"}},
}

var lineRules = []tagRule{
	{"major", "highway", []string{"motorway", "trunk", "primary"}},
	{"medium", "highway", []string{"secondary", "tertiary", "motorway_link", "trunk_link", "primary_link"}},
	{"minor", "highway", []string{"residential", "unclassified", "living_street", "secondary_link", "tertiary_link"}},
	{"pedestrian", "highway", []string{"pedestrian"}},
	{"service", "highway", []string{"service"}},
	{"path", "highway", []string{"footway", "path", "cycleway", "steps", "track"}},
	{"rail", "railway", []string{"rail", "light_rail", "subway", "funicular"}},
	{"tram", "railway", []string{"tram"}},
	{"stream", "waterway", []string{"river", "canal", "stream"}},
	{"coastline", "natural", []string{"coastline"}},
}

var labelRules = []tagRule{
	{"metro", "station", []string{"subway"}},
	{"station", "railway", []string{"station"}},
	{"city", "place", []string{"city", "town"}},
	{"district", "place", []string{"suburb", "quarter", "village"}},
	{"square", "place", []string{"square"}},
	{"park", "leisure", []string{"park", "garden"}},
}

// landmarkRules label only notable elements.
var landmarkRules = []tagRule{
	{"museum", "tourism", []string{"museum"}},
	{"theatre", "amenity", []string{"theatre", "arts_centre"}},
	{"library", "amenity", []string{"library"}},
	{"worship", "amenity", []string{"place_of_worship"}},
	{"townhall", "amenity", []string{"townhall"}},
}

// findClass returns the class of the first rule that matches, or "".
func findClass(rules []tagRule, tags osmfile.Tags) string {
	for _, rule := range rules {
		if tags.HasValue(rule.key, rule.values...) || (rule.values == nil && tags.IsSet(rule.key)) {
			return rule.class
		}
	}
	return ""
}

func findLandmarkClass(tags osmfile.Tags) string {
	if !tags.IsNotable() {
		return ""
	}
	return findClass(landmarkRules, tags)
}

func isDrawn(tags osmfile.Tags) bool {
	return slices.ContainsFunc([][]tagRule{areaRules, lineRules, labelRules, landmarkRules}, func(rules []tagRule) bool {
		return findClass(rules, tags) != ""
	})
}
