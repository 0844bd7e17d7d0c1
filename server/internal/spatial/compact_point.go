package spatial

import (
	"math"

	"github.com/paulmach/orb"
)

// unitsPerDegree is the precision of OpenStreetMap coordinates, about 1 cm.
const unitsPerDegree = 1e7

// CompactPoint is half the size of an orb.Point, for the millions of nodes in a city.
type CompactPoint struct {
	LonUnits, LatUnits int32
}

// NewCompactPoint rounds point.
func NewCompactPoint(point orb.Point) CompactPoint {
	return CompactPoint{int32(math.Round(point.Lon() * unitsPerDegree)), int32(math.Round(point.Lat() * unitsPerDegree))}
}

// Point implements orb.Pointer.
func (p CompactPoint) Point() orb.Point {
	return orb.Point{float64(p.LonUnits) / unitsPerDegree, float64(p.LatUnits) / unitsPerDegree}
}
