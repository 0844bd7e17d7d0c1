package routing

import (
	"math"
	"slices"
)

// pathTree is the state of one run of Dijkstra's algorithm. It is reused, and a reset costs time in
// proportion to the vertices that the run reached.
type pathTree struct {
	labels  []label
	reached []int32
	queue   stepQueue
}

type label struct {
	distanceM float32
	parent    int32
}

var unreachedLabel = label{distanceM: math.MaxFloat32}

func newPathTree(vertexCount int) *pathTree {
	return &pathTree{labels: slices.Repeat([]label{unreachedLabel}, vertexCount)}
}

// relaxVertex records a walk to vertex through parent, and returns true, if it is the shortest so far.
func (t *pathTree) relaxVertex(vertex, parent int32, distanceM float32) bool {
	if distanceM >= t.labels[vertex].distanceM {
		return false
	}
	t.reached = append(t.reached, vertex)
	t.labels[vertex] = label{distanceM, parent}
	return true
}

func (t *pathTree) reset() {
	for _, vertex := range t.reached {
		t.labels[vertex] = unreachedLabel
	}
	t.reached, t.queue = t.reached[:0], t.queue[:0]
}
