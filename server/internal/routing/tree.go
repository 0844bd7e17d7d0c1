package routing

import (
	"math"
	"slices"

	"nearfoot/server/internal/multimap"
)

// searchTree is the state of one A* search. It is reused, and a reset costs time in proportion to the
// junctions that the search reached.
type searchTree struct {
	labels  []label
	reached []int32
	queue   stepQueue
	// remainingM is the heuristic: a lower bound on the walk from each junction to any destination.
	remainingM []float32
}

// label describes the shortest known walk to a junction.
type label struct {
	distanceM float32
	// lastPathIndex is noIndex for a walk that stays on the path of the start.
	lastPathIndex int32
}

var unreachedLabel = label{distanceM: math.MaxFloat32}

func newSearchTree(junctionCount int) *searchTree {
	return &searchTree{labels: slices.Repeat([]label{unreachedLabel}, junctionCount)}
}

// relaxJunction records and queues a walk to junction if it is the shortest so far.
func (t *searchTree) relaxJunction(junction int32, walk label) {
	if walk.distanceM < t.labels[junction].distanceM {
		t.reached = append(t.reached, junction)
		t.labels[junction] = walk
		t.queue.pushStep(step{walk.distanceM + t.remainingM[junction], junction, noIndex})
	}
}

// expandJunction relaxes the edges at the junction of current. It returns false, and does nothing, when
// a shorter walk has superseded current.
func (t *searchTree) expandJunction(current step, edgesByJunction multimap.Map[edge]) bool {
	distanceM := t.labels[current.junction].distanceM
	if current.minDistanceM > distanceM+t.remainingM[current.junction] {
		return false
	}
	for _, edge := range edgesByJunction.GetValues(current.junction) {
		t.relaxJunction(edge.target, label{distanceM + edge.lengthM, edge.pathIndex})
	}
	return true
}

func (t *searchTree) reset() {
	for _, junction := range t.reached {
		t.labels[junction] = unreachedLabel
	}
	t.reached, t.queue = t.reached[:0], t.queue[:0]
}
