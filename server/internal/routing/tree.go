package routing

import (
	"math"
	"slices"
)

const typicalJunctionCount = 32

// searchTree is the state of one A* search. It is reused, and a reset costs time in proportion to the
// junctions that the search reached.
type searchTree struct {
	labels  []label
	reached []int32
	queue   stepQueue
}

// label describes the shortest known walk to a junction.
type label struct {
	distanceM float32
	// parent is the previous junction, or noIndex for the first of a walk.
	parent int32
}

var unreachedLabel = label{distanceM: math.MaxFloat32}

func newSearchTree(junctionCount int) *searchTree {
	return &searchTree{labels: slices.Repeat([]label{unreachedLabel}, junctionCount)}
}

func (t *searchTree) setLabel(junction int32, walk label) {
	t.reached = append(t.reached, junction)
	t.labels[junction] = walk
}

// listJunctions returns the junctions of the walk to lastJunction, which can be noIndex.
func (t *searchTree) listJunctions(lastJunction int32) []int32 {
	junctions := make([]int32, 0, typicalJunctionCount)
	for junction := lastJunction; junction != noIndex; junction = t.labels[junction].parent {
		junctions = append(junctions, junction)
	}
	slices.Reverse(junctions)
	return junctions
}

func (t *searchTree) reset() {
	for _, junction := range t.reached {
		t.labels[junction] = unreachedLabel
	}
	t.reached, t.queue = t.reached[:0], t.queue[:0]
}
