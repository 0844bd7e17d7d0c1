package routing

import (
	"context"
	"errors"
	"math"

	"github.com/bits-and-blooms/bitset"
	"github.com/paulmach/orb"
)

// ErrStartOffNetwork means that no walk can be routed from the start.
var ErrStartOffNetwork = errors.New("start is over 200 m from the walking graph")

// Destinations are points snapped to a Network. They are safe for concurrent use.
type Destinations struct {
	network *Network
	snaps   []snap
	// lastStepsByJunction holds the walks from a junction to the destinations on its paths.
	lastStepsByJunction map[int32][]step
	// hasDestination holds the keys of lastStepsByJunction, and spares most junctions a map lookup.
	hasDestination bitset.BitSet
	// remainingM is the walk from each junction to its nearest destination.
	remainingM []float32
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
	destinations := &Destinations{network: n, snaps: make([]snap, len(points)), lastStepsByJunction: map[int32][]step{}}
	for index, point := range points {
		snapped, isSnapped := n.snapPoint(point)
		if !isSnapped {
			continue
		}
		destinations.snaps[index] = snapped
		for _, leg := range n.listLegs(snapped) {
			lastStep := step{leg.lengthM, leg.junction, int32(index)}
			destinations.lastStepsByJunction[leg.junction] = append(destinations.lastStepsByJunction[leg.junction], lastStep)
			destinations.hasDestination.Set(uint(leg.junction))
		}
	}
	destinations.remainingM = destinations.measureRemainingWalks()
	return destinations
}

// measureRemainingWalks runs Dijkstra's algorithm from all destinations at once.
func (d *Destinations) measureRemainingWalks() []float32 {
	tree := newSearchTree(d.network.junctionCount)
	tree.remainingM = make([]float32, d.network.junctionCount)
	for junction, lastSteps := range d.lastStepsByJunction {
		for _, lastStep := range lastSteps {
			tree.relaxJunction(junction, label{lastStep.minDistanceM, noIndex})
		}
	}
	for len(tree.queue) > 0 {
		tree.expandJunction(tree.queue.popStep(), d.network.edgesByJunction)
	}

	remainingM := make([]float32, len(tree.labels))
	for junction, walk := range tree.labels {
		remainingM[junction] = walk.distanceM
	}
	return remainingM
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
		tree.remainingM = d.remainingM
		d.seedTree(tree, origin)
		d.growTree(tree, origin, limitM, visit)
		return nil
	}
}

// seedTree queues both ends of the path of origin, and the destinations on that path.
func (d *Destinations) seedTree(tree *searchTree, origin snap) {
	legs := d.network.listLegs(origin)
	for _, leg := range legs {
		tree.relaxJunction(leg.junction, label{leg.lengthM, noIndex})
	}
	for _, lastStep := range d.lastStepsByJunction[legs[0].junction] {
		if end := d.snaps[lastStep.destination]; end.pathIndex == origin.pathIndex {
			distanceM := origin.distanceM + math.Abs(end.offsetM-origin.offsetM) + end.distanceM
			tree.queue.pushStep(step{float32(distanceM), noIndex, lastStep.destination})
		}
	}
}

func (d *Destinations) growTree(tree *searchTree, origin snap, limitM float64, visit func(Walk) float64) {
	isVisited := map[int32]bool{}
	for len(tree.queue) > 0 && len(isVisited) < len(d.snaps) {
		next := tree.queue.popStep()
		switch {
		case float64(next.minDistanceM) > limitM:
			return
		case next.destination == noIndex:
			if tree.expandJunction(next, d.network.edgesByJunction) {
				d.queueLastSteps(tree, next.junction)
			}
		case !isVisited[next.destination]:
			isVisited[next.destination] = true
			limitM = visit(Walk{
				DestinationIndex: int(next.destination),
				DistanceM:        float64(next.minDistanceM),
				TraceRoute: func() orb.LineString {
					return d.network.traceRoute(tree, origin, d.snaps[next.destination], next.junction)
				},
			})
		}
	}
}

func (d *Destinations) queueLastSteps(tree *searchTree, junction int32) {
	if !d.hasDestination.Test(uint(junction)) {
		return
	}
	for _, lastStep := range d.lastStepsByJunction[junction] {
		lastStep.minDistanceM += tree.labels[junction].distanceM
		tree.queue.pushStep(lastStep)
	}
}
