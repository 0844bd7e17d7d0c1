package routing

import (
	"context"
	"errors"
	"slices"

	"github.com/bits-and-blooms/bitset"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const typicalRouteLength = 32

// ErrStartOffNetwork means that no walk can be routed from the start.
var ErrStartOffNetwork = errors.New("start is over 200 m from the walking graph")

// Destinations are points snapped to a Network. They are safe for concurrent use.
type Destinations struct {
	network *Network
	snaps   []snap
	// edgesByVertex holds the last leg of each walk. The target of such an edge is a destination index.
	edgesByVertex map[int32][]edge
	// hasDestination holds the keys of edgesByVertex, and spares most vertices a map lookup.
	hasDestination bitset.BitSet
}

// Walk is the shortest walk to one destination.
type Walk struct {
	// DestinationIndex refers to the points that were passed to SnapDestinations.
	DestinationIndex int
	DistanceM        float64
	// TraceRoute is valid only during the call that received the Walk.
	TraceRoute func() orb.LineString
}

// SnapDestinations connects points to the network. A point over 200 m from it is never reached.
func (n *Network) SnapDestinations(points []orb.Point) *Destinations {
	destinations := &Destinations{network: n, snaps: make([]snap, len(points)), edgesByVertex: map[int32][]edge{}}
	for index, point := range points {
		snapped, isSnapped := n.snapPoint(point)
		if !isSnapped {
			continue
		}
		destinations.snaps[index] = snapped
		for _, leg := range n.listSnapEdges(snapped) {
			lastLeg := edge{int32(index), leg.lengthM}
			destinations.edgesByVertex[leg.target] = append(destinations.edgesByVertex[leg.target], lastLeg)
			destinations.hasDestination.Set(uint(leg.target))
		}
	}
	return destinations
}

// VisitWalks calls visit for each destination within limitM of start, nearest first. visit returns
// the new limitM, so that the caller can end the search early.
func (d *Destinations) VisitWalks(
	ctx context.Context, start orb.Point, limitM float64, visit func(Walk) (limitM float64),
) error {
	origin, isSnapped := d.network.snapPoint(start)
	if !isSnapped {
		return ErrStartOffNetwork
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case tree := <-d.network.idleTrees:
		defer func() {
			tree.reset()
			d.network.idleTrees <- tree
		}()
		d.seedTree(tree, origin)
		d.growTree(tree, origin, limitM, visit)
		return nil
	}
}

// seedTree queues both ends of the segment of origin, and the destinations beside that segment.
func (d *Destinations) seedTree(tree *pathTree, origin snap) {
	firstLegs := d.network.listSnapEdges(origin)
	for _, leg := range firstLegs {
		tree.relaxVertex(leg.target, noIndex, leg.lengthM)
		tree.queue.pushStep(step{leg.lengthM, leg.target, noIndex})
	}
	for _, leg := range d.edgesByVertex[firstLegs[0].target] {
		if end := d.snaps[leg.target]; end.segmentIndex == origin.segmentIndex {
			distanceM := origin.distanceM + geo.Distance(origin.onSegment, end.onSegment) + end.distanceM
			tree.queue.pushStep(step{float32(distanceM), noIndex, leg.target})
		}
	}
}

func (d *Destinations) growTree(tree *pathTree, origin snap, limitM float64, visit func(Walk) float64) {
	isVisited := map[int32]bool{}
	for len(tree.queue) > 0 && len(isVisited) < len(d.snaps) {
		next := tree.queue.popStep()
		switch {
		case float64(next.distanceM) > limitM:
			return
		case next.destination == noIndex:
			d.expandVertex(tree, next)
		case !isVisited[next.destination]:
			isVisited[next.destination] = true
			limitM = visit(Walk{
				DestinationIndex: int(next.destination),
				DistanceM:        float64(next.distanceM),
				TraceRoute:       func() orb.LineString { return d.traceRoute(tree, origin, next) },
			})
		}
	}
}

func (d *Destinations) expandVertex(tree *pathTree, current step) {
	if current.distanceM > tree.labels[current.vertex].distanceM {
		return // A shorter walk superseded this queue entry.
	}
	for _, leg := range d.network.getEdges(current.vertex) {
		d.followEdge(tree, current.vertex, leg)
	}
	if !d.hasDestination.Test(uint(current.vertex)) {
		return
	}
	for _, leg := range d.edgesByVertex[current.vertex] {
		tree.queue.pushStep(step{current.distanceM + leg.lengthM, current.vertex, leg.target})
	}
}

// followEdge relaxes leg and the degree-2 vertices after it. Only a junction or destination is queued.
func (d *Destinations) followEdge(tree *pathTree, source int32, leg edge) {
	distanceM := tree.labels[source].distanceM + leg.lengthM
	for tree.relaxVertex(leg.target, source, distanceM) {
		edges := d.network.getEdges(leg.target)
		if len(edges) != 2 || d.hasDestination.Test(uint(leg.target)) {
			tree.queue.pushStep(step{distanceM, leg.target, noIndex})
			return
		}
		nextEdge := edges[0]
		if nextEdge.target == source {
			nextEdge = edges[1]
		}
		source, leg, distanceM = leg.target, nextEdge, distanceM+nextEdge.lengthM
	}
}

func (d *Destinations) traceRoute(tree *pathTree, origin snap, last step) orb.LineString {
	end := d.snaps[last.destination]
	route := append(make(orb.LineString, 0, typicalRouteLength), end.origin, end.onSegment)
	for vertex := last.vertex; vertex != noIndex; vertex = tree.labels[vertex].parent {
		route = append(route, d.network.graph.Vertices[vertex])
	}
	route = append(route, origin.onSegment, origin.origin)
	route.Reverse()
	return slices.Compact(route)
}
