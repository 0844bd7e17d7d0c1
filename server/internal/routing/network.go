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
	pathGraph
	edgesByJunction multimap.Map[edge]
	// snapGrid holds the segments that a point can snap to, each as the index of its second point.
	snapGrid    *spatial.Grid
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
		pathGraph: buildPathGraph(graph),
		idleTrees: make(chan *searchTree, min(runtime.GOMAXPROCS(0), maxConcurrentSearches)),
	}
	network.edgesByJunction = multimap.New(network.junctionCount, func(addEntry func(int32, edge)) {
		for index, path := range network.paths {
			addEntry(path.from, edge{path.to, int32(index), path.lengthM})
			addEntry(path.to, edge{path.from, int32(index), path.lengthM})
		}
	})
	network.indexSnapSegments()
	for range cap(network.idleTrees) {
		network.idleTrees <- newSearchTree(network.junctionCount)
	}
	return network
}
