package routing

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
)

// typicalPathPointCount sizes the slice of a route.
const typicalPathPointCount = 6

// Route is the course of a walk.
type Route interface {
	// ListPoints can be called after the search, on any goroutine.
	ListPoints() orb.LineString
}

type junctionRoute struct {
	network    *Network
	start, end snap
	// junctions is empty for a walk that stays on one path.
	junctions []int32
}

func (r junctionRoute) ListPoints() orb.LineString {
	n, start, end, junctions := r.network, r.start, r.end, r.junctions
	route := append(make(orb.LineString, 0, typicalPathPointCount*(len(junctions)+2)), start.origin, start.onPath)
	if len(junctions) == 0 {
		route = n.appendPoints(route, start.nextPointIndex, end.nextPointIndex)
	} else {
		route = n.appendPoints(route, start.nextPointIndex, n.getLegBoundary(start, junctions[0]))
		for index := 1; index < len(junctions); index++ {
			route = n.appendShortestPath(route, junctions[index-1], junctions[index])
		}
		route = n.appendPoints(route, n.getLegBoundary(end, junctions[len(junctions)-1]), end.nextPointIndex)
	}
	return slices.Compact(append(route, end.onPath, end.origin))
}

// appendShortestPath appends the points of the shortest path between the adjacent junctions from and to.
func (n *Network) appendShortestPath(route orb.LineString, from, to int32) orb.LineString {
	shortest := edge{lengthM: math.MaxFloat32}
	for _, candidate := range n.edgesByJunction.GetValues(from) {
		if candidate.target == to && candidate.lengthM < shortest.lengthM {
			shortest = candidate
		}
	}
	path := n.Paths[shortest.pathIndex]
	if path.From == from {
		return n.appendPoints(route, path.StartIndex, path.EndIndex)
	}
	return n.appendPoints(route, path.EndIndex, path.StartIndex)
}

// getLegBoundary returns the StartIndex or EndIndex of the path of s, whichever is at junction. On a
// path that returns to its first junction, it is the nearer one.
func (n *Network) getLegBoundary(s snap, junction int32) int32 {
	path := n.Paths[s.pathIndex]
	if path.From == junction && (path.To != junction || s.offsetM < float64(path.LengthM)/2) {
		return path.StartIndex
	}
	return path.EndIndex
}

// appendPoints appends Points[fromIndex:toIndex], or Points[toIndex:fromIndex] in reverse order.
func (n *Network) appendPoints(route orb.LineString, fromIndex, toIndex int32) orb.LineString {
	previousLength := len(route)
	for _, point := range n.Points[min(fromIndex, toIndex):max(fromIndex, toIndex)] {
		route = append(route, point.Point())
	}
	if fromIndex > toIndex {
		route[previousLength:].Reverse()
	}
	return route
}
