package routing

import (
	"slices"

	"github.com/paulmach/orb"
)

// routeBufferLength lets most routes be traced on the stack.
const routeBufferLength = 256

// traceRoute returns the course of the walk that tree holds from start, through lastJunction, to end.
// lastJunction is noIndex for a walk that stays on one path.
func (n *Network) traceRoute(tree *searchTree, start, end snap, lastJunction int32) orb.LineString {
	// The labels lead backwards, so the route is built from end to start.
	route := append(make(orb.LineString, 0, routeBufferLength), end.origin, end.onPath)
	if lastJunction == noIndex {
		route = n.appendPoints(route, end.nextPointIndex, start.nextPointIndex)
	} else {
		junction := lastJunction
		route = n.appendPoints(route, end.nextPointIndex, n.getLegBoundary(end, junction))
		for tree.labels[junction].lastPathIndex != noIndex {
			if path := n.Paths[tree.labels[junction].lastPathIndex]; path.From == junction {
				route, junction = n.appendPoints(route, path.StartIndex, path.EndIndex), path.To
			} else {
				route, junction = n.appendPoints(route, path.EndIndex, path.StartIndex), path.From
			}
		}
		route = n.appendPoints(route, n.getLegBoundary(start, junction), start.nextPointIndex)
	}
	route = append(route, start.onPath, start.origin)
	route.Reverse()
	return slices.Clone(slices.Compact(route))
}

// getLegBoundary returns the startIndex or endIndex of the path of s, whichever is at junction. On a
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
