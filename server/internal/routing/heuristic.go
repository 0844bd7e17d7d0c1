package routing

import "slices"

// maxRemainingM caps the heuristic at the default walk of 15 minutes, which halves the time to compute it.
const maxRemainingM = 1200

// measureRemainingWalks returns the walk from each junction to its nearest destination, up to
// maxRemainingM. Bellman-Ford reads the junctions in memory order, which over a whole city is faster
// than Dijkstra's algorithm.
func (d *Destinations) measureRemainingWalks() []float32 {
	remainingM := slices.Repeat([]float32{maxRemainingM}, d.network.JunctionCount)
	for junction, legs := range d.lastLegsByJunction {
		for _, leg := range legs {
			remainingM[junction] = min(remainingM[junction], leg.lengthM)
		}
	}
	for pending := d.hasDestination.Clone(); pending.Any(); {
		for junction, isFound := pending.NextSet(0); isFound; junction, isFound = pending.NextSet(junction + 1) {
			pending.Clear(junction)
			for _, edge := range d.network.edgesByJunction.GetValues(int32(junction)) {
				if distanceM := remainingM[junction] + edge.lengthM; distanceM < remainingM[edge.target] {
					remainingM[edge.target] = distanceM
					pending.Set(uint(edge.target))
				}
			}
		}
	}
	return remainingM
}
