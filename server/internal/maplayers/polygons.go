package maplayers

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/planar"

	"nearfoot/server/internal/spatial"
)

const cornerCount = 4

// borderCrossing is a loose end of an outline that the region's border cuts.
type borderCrossing struct {
	point, onBorder orb.Point
	// position runs clockwise from 0 at the north-west corner, and is a whole number at each corner.
	position  float64
	isLineEnd bool
}

// buildPolygons nests rings: one that an even number of others contain is an outer ring, the rest are holes.
func buildPolygons(rings orb.MultiLineString) orb.MultiPolygon {
	getArea := func(ring orb.LineString) float64 { return math.Abs(planar.Area(orb.Ring(ring))) }
	rings = slices.DeleteFunc(slices.Clone(rings), func(ring orb.LineString) bool { return !spatial.IsRing(ring) })
	slices.SortFunc(rings, func(left, right orb.LineString) int { return cmp.Compare(getArea(right), getArea(left)) })

	var polygons orb.MultiPolygon
	for _, ring := range rings {
		index := slices.IndexFunc(polygons, func(polygon orb.Polygon) bool {
			return planar.PolygonContains(polygon, ring[0]) && planar.PolygonContains(polygon, ring[len(ring)/2])
		})
		if index < 0 {
			polygons = append(polygons, orb.Polygon{orb.Ring(ring)})
		} else {
			polygons[index] = append(polygons[index], orb.Ring(ring))
		}
	}
	return polygons
}

// closeOutline completes an area that the extract cuts, along the shorter stretches of the border.
func closeOutline(outline orb.MultiLineString, bounds orb.Bound) orb.MultiLineString {
	if !slices.ContainsFunc(outline, func(line orb.LineString) bool { return !spatial.IsRing(line) }) {
		return outline
	}
	lines, crossings := cutAtBorder(outline, bounds)
	borderLength := 0.0
	for pair := range slices.Chunk(crossings, 2) {
		borderLength += pair[1].position - pair[0].position
	}
	return connectCrossings(lines, crossings, borderLength > cornerCount/2, bounds)
}

// closeCoastline returns the outline of the sea, which lies to the right of each coastline.
func closeCoastline(coastlines orb.MultiLineString, bounds orb.Bound) orb.MultiLineString {
	lines, crossings := cutAtBorder(coastlines, bounds)
	if len(lines) == 0 {
		return nil
	}
	if len(crossings) == 0 { // The region holds only islands.
		return append(lines, orb.LineString(bounds.ToRing()))
	}
	return connectCrossings(lines, crossings, !crossings[0].isLineEnd, bounds)
}

// cutAtBorder returns the lines inside bounds and their loose ends in clockwise order.
func cutAtBorder(outline orb.MultiLineString, bounds orb.Bound) (orb.MultiLineString, []borderCrossing) {
	lines := spatial.JoinLines(clip.MultiLineString(bounds, outline.Clone()))
	var crossings []borderCrossing
	for _, line := range lines {
		if !spatial.IsRing(line) {
			crossings = append(crossings, newCrossing(line[0], false, bounds), newCrossing(line[len(line)-1], true, bounds))
		}
	}
	slices.SortFunc(crossings, func(left, right borderCrossing) int { return cmp.Compare(left.position, right.position) })
	return lines, crossings
}

func getCorner(bounds orb.Bound, index int) orb.Point {
	return [cornerCount]orb.Point{bounds.LeftTop(), bounds.Max, bounds.RightBottom(), bounds.Min}[index%cornerCount]
}

func newCrossing(point orb.Point, isLineEnd bool, bounds orb.Bound) borderCrossing {
	crossing, nearestM := borderCrossing{point: point, isLineEnd: isLineEnd}, math.Inf(1)
	for index := range cornerCount {
		side := orb.LineString{getCorner(bounds, index), getCorner(bounds, index+1)}
		if onSide, distanceM := spatial.FindNearestOnLines(orb.MultiLineString{side}, point); distanceM < nearestM {
			nearestM, crossing.onBorder = distanceM, onSide
			crossing.position = float64(index) + planar.Distance(side[0], onSide)/planar.Length(side)
		}
	}
	return crossing
}

// connectCrossings joins every other stretch of the border to lines. passesFirstCorner selects the
// set of stretches that includes the north-west corner.
func connectCrossings(
	lines orb.MultiLineString, crossings []borderCrossing, passesFirstCorner bool, bounds orb.Bound,
) orb.MultiLineString {
	if passesFirstCorner {
		crossings[0].position += cornerCount
		crossings = append(crossings[1:], crossings[0])
	}
	for pair := range slices.Chunk(crossings, 2) {
		stretch := orb.LineString{pair[0].point, pair[0].onBorder}
		for index := int(pair[0].position) + 1; index <= int(pair[1].position); index++ {
			stretch = append(stretch, getCorner(bounds, index))
		}
		lines = append(lines, append(stretch, pair[1].onBorder, pair[1].point))
	}
	return spatial.JoinLines(lines)
}
