// Package spatial holds the geometry that orb lacks. Points are longitude and latitude.
package spatial

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// FindNearestOnSegment returns the point between from and to that is nearest to point on the ground.
func FindNearestOnSegment(from, to, point orb.Point) orb.Point {
	if from == to {
		return from
	}
	lonScale := math.Cos(point.Lat() * math.Pi / 180)
	segmentX, segmentY := (to.Lon()-from.Lon())*lonScale, to.Lat()-from.Lat()
	pointX, pointY := (point.Lon()-from.Lon())*lonScale, point.Lat()-from.Lat()
	fraction := (pointX*segmentX + pointY*segmentY) / (segmentX*segmentX + segmentY*segmentY)
	fraction = min(max(fraction, 0), 1)
	return orb.Point{from.Lon() + fraction*(to.Lon()-from.Lon()), from.Lat() + fraction*segmentY}
}

// FindNearestOnLines returns the point of lines that is nearest to point, and its distance.
func FindNearestOnLines(lines orb.MultiLineString, point orb.Point) (nearest orb.Point, distanceM float64) {
	distanceM = math.Inf(1)
	for _, line := range lines {
		for index := range line {
			candidate := FindNearestOnSegment(line[max(index-1, 0)], line[index], point)
			if candidateM := geo.Distance(point, candidate); candidateM < distanceM {
				nearest, distanceM = candidate, candidateM
			}
		}
	}
	return nearest, distanceM
}

// IsInsideOutline reports whether a ray east of point crosses the rings of outline an odd number of
// times. planar.RingContains takes several times as long, because it measures the bound on every call.
func IsInsideOutline(outline orb.MultiLineString, point orb.Point) bool {
	isInside := false
	for _, ring := range outline {
		from := ring[len(ring)-1]
		for _, to := range ring {
			if (from.Lat() > point.Lat()) != (to.Lat() > point.Lat()) {
				crossingLon := from.Lon() + (point.Lat()-from.Lat())/(to.Lat()-from.Lat())*(to.Lon()-from.Lon())
				isInside = isInside != (crossingLon > point.Lon())
			}
			from = to
		}
	}
	return isInside
}
