// Package routing finds shortest walks on the pedestrian graph.
package routing

import (
	"runtime"

	"github.com/bits-and-blooms/bitset"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/multimap"
	"nearfoot/server/internal/spatial"
)

// maxConcurrentSearches bounds memory: each concurrent search needs 8 bytes for every junction.
const maxConcurrentSearches = 4

// Network is a dataset.Graph with the indexes that searches need. It is safe for concurrent use.
type Network struct {
	dataset.Graph
	edgesByJunction multimap.Map[edge]
	// snapGrid holds the segments that a point can snap to, each as the index of its second point.
	snapGrid *spatial.Grid
	// pathIndexes parallels Points.
	pathIndexes []int32
	isMinorPath bitset.BitSet
	idleTrees   chan *searchTree
}

// edge is one direction of a path.
type edge struct {
	target    int32
	pathIndex int32
	lengthM   float32
}

// NewNetwork indexes graph.
func NewNetwork(graph dataset.Graph) *Network {
	network := &Network{
		Graph:     graph,
		idleTrees: make(chan *searchTree, min(runtime.GOMAXPROCS(0), maxConcurrentSearches)),
	}
	network.edgesByJunction = multimap.New(network.JunctionCount, func(addEntry func(int32, edge)) {
		for index, path := range network.Paths {
			addEntry(path.From, edge{path.To, int32(index), path.LengthM})
			addEntry(path.To, edge{path.From, int32(index), path.LengthM})
		}
	})
	network.indexSnapSegments()
	for range cap(network.idleTrees) {
		network.idleTrees <- newSearchTree(network.JunctionCount)
	}
	return network
}
