package routing

import (
	"github.com/bits-and-blooms/bitset"
	"github.com/paulmach/orb"
)

// Destinations are points snapped to a Network. They are safe for concurrent use.
type Destinations struct {
	network            *Network
	snaps              []snap
	lastLegsByJunction map[int32][]lastLeg
	// hasDestination holds the keys of lastLegsByJunction, and spares most junctions a map lookup.
	hasDestination bitset.BitSet
	// remainingM is the heuristic of A*: a lower bound on the walk from each junction to any destination.
	remainingM []float32
}

// lastLeg is the walk from a junction to a destination on one of its paths.
type lastLeg struct {
	destination int32
	lengthM     float32
}

// SnapDestinations connects points to the network. A point over 200 m from it is never reached.
func (n *Network) SnapDestinations(points []orb.Point) *Destinations {
	d := &Destinations{network: n, snaps: make([]snap, len(points)), lastLegsByJunction: map[int32][]lastLeg{}}
	for index, point := range points {
		snapped, isSnapped := n.snapPoint(point)
		if !isSnapped {
			continue
		}
		d.snaps[index] = snapped
		for _, leg := range n.listLegs(snapped) {
			d.lastLegsByJunction[leg.junction] = append(d.lastLegsByJunction[leg.junction], lastLeg{int32(index), leg.lengthM})
			d.hasDestination.Set(uint(leg.junction))
		}
	}
	d.remainingM = d.measureRemainingWalks()
	return d
}
