// Package contraction joins each chain of way segments into one path. A search then visits only the
// junctions at the ends of the paths, which are a fifth to a half of the vertices.
package contraction

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb/maptile"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/multimap"
	"nearfoot/server/internal/spatial"
)

const (
	noJunction = -1
	// orderZoom has tiles of under 160 m.
	orderZoom = 18
)

// Graph is a pedestrian network with a vertex for every node of its ways.
type Graph struct {
	Vertices []spatial.CompactPoint
	Segments []Segment
}

// Segment is a straight line between two indexes of Graph.Vertices.
type Segment struct {
	From, To int32
	dataset.WayFlags
}

type builder struct {
	source            Graph
	result            dataset.Graph
	segmentsByVertex  multimap.Map[int32]
	junctionsByVertex []int32
	isSegmentUsed     []bool
}

// ContractGraph returns the paths of source. Every segment is in exactly one.
func ContractGraph(source Graph) dataset.Graph {
	b := &builder{
		source: source,
		segmentsByVertex: multimap.New(len(source.Vertices), func(addEntry func(int32, int32)) {
			for index, segment := range source.Segments {
				addEntry(segment.From, int32(index))
				addEntry(segment.To, int32(index))
			}
		}),
		junctionsByVertex: slices.Repeat([]int32{noJunction}, len(source.Vertices)),
		isSegmentUsed:     make([]bool, len(source.Segments)),
	}
	junctionVertices := b.listJunctionVertices()
	for _, vertex := range junctionVertices {
		b.addJunction(vertex)
	}
	for _, vertex := range junctionVertices {
		b.addPaths(vertex)
	}
	for index, segment := range source.Segments {
		if !b.isSegmentUsed[index] { // The segment is in a ring that has no junction.
			b.addJunction(segment.From)
			b.addPaths(segment.From)
		}
	}
	return b.result
}

// listJunctionVertices follows a Z-order curve, so that a search reads adjacent memory.
func (b *builder) listJunctionVertices() []int32 {
	var vertices []int32
	quadkeys := make([]uint64, len(b.source.Vertices))
	for vertex, point := range b.source.Vertices {
		if b.isJunction(int32(vertex)) {
			vertices = append(vertices, int32(vertex))
			quadkeys[vertex] = maptile.At(point.Point(), orderZoom).Quadkey()
		}
	}
	slices.SortFunc(vertices, func(left, right int32) int { return cmp.Compare(quadkeys[left], quadkeys[right]) })
	return vertices
}

// isJunction reports whether ways end, branch or change their flags at vertex.
func (b *builder) isJunction(vertex int32) bool {
	indexes := b.segmentsByVertex.GetValues(vertex)
	if len(indexes) == 2 {
		return b.source.Segments[indexes[0]].WayFlags != b.source.Segments[indexes[1]].WayFlags
	}
	return len(indexes) > 0
}

func (b *builder) addJunction(vertex int32) {
	b.junctionsByVertex[vertex] = int32(b.result.JunctionCount)
	b.result.JunctionCount++
}

// addPaths adds a path for each unused segment at the junction startVertex.
func (b *builder) addPaths(startVertex int32) {
	for _, segmentIndex := range b.segmentsByVertex.GetValues(startVertex) {
		if b.isSegmentUsed[segmentIndex] {
			continue
		}
		startIndex := int32(len(b.result.Points))
		endVertex := b.addChainPoints(startVertex, segmentIndex)
		endIndex := int32(len(b.result.Points))
		b.result.Paths = append(b.result.Paths, dataset.Path{
			From:       b.junctionsByVertex[startVertex],
			To:         b.junctionsByVertex[endVertex],
			StartIndex: startIndex,
			EndIndex:   endIndex,
			LengthM:    float32(b.result.MeasureLength(startIndex, endIndex)),
			WayFlags:   b.source.Segments[segmentIndex].WayFlags,
		})
	}
}

// addChainPoints adds the points from vertex, along segmentIndex, up to the next junction.
func (b *builder) addChainPoints(vertex, segmentIndex int32) (endVertex int32) {
	b.result.Points = append(b.result.Points, b.source.Vertices[vertex])
	for {
		b.isSegmentUsed[segmentIndex] = true
		segment := b.source.Segments[segmentIndex]
		vertex = getOtherIndex(vertex, segment.From, segment.To)
		b.result.Points = append(b.result.Points, b.source.Vertices[vertex])
		if b.junctionsByVertex[vertex] != noJunction {
			return vertex
		}
		indexes := b.segmentsByVertex.GetValues(vertex)
		segmentIndex = getOtherIndex(segmentIndex, indexes[0], indexes[1])
	}
}

// getOtherIndex returns the one of first and second that is not known.
func getOtherIndex(known, first, second int32) int32 {
	if first == known {
		return second
	}
	return first
}
