package osmimport

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"

	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
)

const (
	// municipalityAdminLevel is the level of towns and cities in most countries.
	municipalityAdminLevel = "8"
	// boundaryToleranceDegrees simplifies a boundary by about 10 m.
	boundaryToleranceDegrees = 0.0001
)

type municipality struct {
	label   string
	outline orb.MultiLineString
	bound   orb.Bound
}

// municipalityList holds the municipalities whose whole boundary is in the extract.
type municipalityList []municipality

func isMunicipality(tags osmfile.Tags) bool {
	return tags.HasValue("type", "boundary") && tags.HasValue("boundary", "administrative") &&
		tags.HasValue("admin_level", municipalityAdminLevel) && getLocalName(tags) != ""
}

func (l *municipalityList) addElement(element osmfile.Element) {
	isOpen := func(line orb.LineString) bool { return !spatial.IsRing(line) }
	if element.HasMissingWay || slices.ContainsFunc(element.Lines, isOpen) {
		return
	}
	outline := simplify.DouglasPeucker(boundaryToleranceDegrees).MultiLineString(element.Lines)
	*l = append(*l, municipality{listNames(element.Tags)[0], outline, outline.Bound()})
}

// findLabel returns "" when no municipality contains point.
func (l municipalityList) findLabel(point orb.Point) string {
	for _, candidate := range l {
		if candidate.bound.Contains(point) && spatial.IsInsideOutline(candidate.outline, point) {
			return candidate.label
		}
	}
	return ""
}
