package osmimport

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"nearfoot/server/internal/dataset"
)

// orderZoom is the highest zoom whose quadkeys fit in 32 bits.
const orderZoom = 16

// sortVertices renumbers the vertices along a Z-order curve, so that a search reads adjacent memory.
func sortVertices(graph *dataset.Graph) {
	sortKeys := make([]uint64, len(graph.Vertices))
	for oldIndex, vertex := range graph.Vertices {
		sortKeys[oldIndex] = maptile.At(vertex, orderZoom).Quadkey()<<32 | uint64(oldIndex)
	}
	slices.Sort(sortKeys)

	sorted, newIndexes := make([]orb.Point, len(sortKeys)), make([]int32, len(sortKeys))
	for newIndex, sortKey := range sortKeys {
		oldIndex := uint32(sortKey)
		sorted[newIndex], newIndexes[oldIndex] = graph.Vertices[oldIndex], int32(newIndex)
	}
	graph.Vertices = sorted
	for index := range graph.Segments {
		segment := &graph.Segments[index]
		segment.From, segment.To = newIndexes[segment.From], newIndexes[segment.To]
	}
}
