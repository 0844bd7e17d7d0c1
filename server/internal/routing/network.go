// Package routing finds shortest walks on the pedestrian graph.
package routing

import (
	"runtime"
	"slices"

	"github.com/bits-and-blooms/bitset"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

// maxConcurrentSearches bounds memory: each concurrent search needs 8 bytes for every vertex.
const maxConcurrentSearches = 4

// Network is a dataset.Graph with the indexes that searches need. It is safe for concurrent use.
type Network struct {
	graph dataset.Graph
	// The edges of vertex v are edges[edgeOffsets[v]:edgeOffsets[v+1]].
	edgeOffsets []int32
	edges       []edge
	// snapGrid holds the segments that a point can snap to.
	snapGrid       *spatial.Grid
	isMinorSegment bitset.BitSet
	idleTrees      chan *pathTree
}

type edge struct {
	target  int32
	lengthM float32
}

// NewNetwork indexes graph.
func NewNetwork(graph dataset.Graph) *Network {
	network := &Network{
		graph:     graph,
		idleTrees: make(chan *pathTree, min(runtime.GOMAXPROCS(0), maxConcurrentSearches)),
	}
	lengthsM := make([]float32, len(graph.Segments))
	for index, segment := range graph.Segments {
		lengthsM[index] = float32(geo.Distance(graph.Vertices[segment.From], graph.Vertices[segment.To]))
	}
	network.indexEdges(lengthsM)
	network.indexSnapSegments(lengthsM)
	for range cap(network.idleTrees) {
		network.idleTrees <- newPathTree(len(graph.Vertices))
	}
	return network
}

func (n *Network) indexEdges(lengthsM []float32) {
	n.edgeOffsets = make([]int32, len(n.graph.Vertices)+1)
	for _, segment := range n.graph.Segments {
		n.edgeOffsets[segment.From+1]++
		n.edgeOffsets[segment.To+1]++
	}
	for vertex := range n.graph.Vertices {
		n.edgeOffsets[vertex+1] += n.edgeOffsets[vertex]
	}

	n.edges = make([]edge, 2*len(n.graph.Segments))
	nextOffsets := slices.Clone(n.edgeOffsets)
	addEdge := func(source, target int32, lengthM float32) {
		n.edges[nextOffsets[source]] = edge{target, lengthM}
		nextOffsets[source]++
	}
	for index, segment := range n.graph.Segments {
		addEdge(segment.From, segment.To, lengthsM[index])
		addEdge(segment.To, segment.From, lengthsM[index])
	}
}

func (n *Network) getEdges(vertex int32) []edge {
	return n.edges[n.edgeOffsets[vertex]:n.edgeOffsets[vertex+1]]
}
