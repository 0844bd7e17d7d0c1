package routing

import (
	"context"
	"errors"
	"math"

	"github.com/paulmach/orb"
)

// ErrStartOffNetwork means that no walk can be routed from the start.
var ErrStartOffNetwork = errors.New("start is over 200 m from the walking graph")

// Walk is the shortest walk to one destination.
type Walk struct {
	// DestinationIndex refers to the points that were passed to SnapDestinations.
	DestinationIndex int
	DistanceM        float64
	// TraceRoute is valid only during the call that received the Walk.
	TraceRoute func() Route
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

// seedTree queues both ends of the path of origin, and the destinations on that path.
func (d *Destinations) seedTree(tree *searchTree, origin snap) {
	legs := d.network.listLegs(origin)
	for _, leg := range legs {
		d.relaxJunction(tree, leg.junction, label{leg.lengthM, noIndex})
	}
	for _, leg := range d.lastLegsByJunction[legs[0].junction] {
		if end := d.snaps[leg.destination]; end.pathIndex == origin.pathIndex {
			distanceM := origin.distanceM + math.Abs(end.offsetM-origin.offsetM) + end.distanceM
			tree.queue.pushStep(step{float32(distanceM), noIndex, leg.destination})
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
			d.expandJunction(tree, next)
		case !isVisited[next.destination]:
			isVisited[next.destination] = true
			limitM = visit(Walk{
				DestinationIndex: int(next.destination),
				DistanceM:        float64(next.minDistanceM),
				TraceRoute: func() Route {
					return junctionRoute{d.network, origin, d.snaps[next.destination], tree.listJunctions(next.junction)}
				},
			})
		}
	}
}

func (d *Destinations) expandJunction(tree *searchTree, current step) {
	distanceM := tree.labels[current.junction].distanceM
	if current.minDistanceM > distanceM+d.remainingM[current.junction] {
		return // A shorter walk superseded this queue entry.
	}
	for _, edge := range d.network.edgesByJunction.GetValues(current.junction) {
		d.relaxJunction(tree, edge.target, label{distanceM + edge.lengthM, current.junction})
	}
	if !d.hasDestination.Test(uint(current.junction)) {
		return
	}
	for _, leg := range d.lastLegsByJunction[current.junction] {
		tree.queue.pushStep(step{distanceM + leg.lengthM, current.junction, leg.destination})
	}
}

// relaxJunction records and queues a walk to junction if it is the shortest so far.
func (d *Destinations) relaxJunction(tree *searchTree, junction int32, walk label) {
	if walk.distanceM < tree.labels[junction].distanceM {
		tree.setLabel(junction, walk)
		tree.queue.pushStep(step{walk.distanceM + d.remainingM[junction], junction, noIndex})
	}
}
