package routing

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
)

// searchTree is the state of one run of Dijkstra's algorithm. It is reused, and a reset costs time in
// proportion to the junctions that the run reached.
type searchTree struct {
	labels      []label
	reached     []int32
	queue       stepQueue
	routeBuffer orb.LineString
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
		t.queue.pushStep(step{walk.distanceM, junction, noIndex})
	}
}

func (t *searchTree) reset() {
	for _, junction := range t.reached {
		t.labels[junction] = unreachedLabel
	}
	t.reached, t.queue = t.reached[:0], t.queue[:0]
}
