package routing

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/multimap"
)

// pathGraph is a dataset.Graph with each chain of segments joined into one path. A search visits only
// the junctions at the ends of the paths, which are a fifth to a half of the vertices.
type pathGraph struct {
	junctionCount int
	paths         []path
	// points holds the course of each path in turn, and pathIndexes the path of each point.
	points      orb.LineString
	pathIndexes []int32
}

// path connects two junctions along points[startIndex:endIndex].
type path struct {
	from, to                  int32
	startIndex, endIndex      int32
	lengthM                   float32
	isUnderground, isPlatform bool
}

type pathGraphBuilder struct {
	pathGraph
	source           dataset.Graph
	segmentsByVertex multimap.Map[int32]
	// junctionsByVertex is noIndex for a vertex inside a path.
	junctionsByVertex []int32
	isSegmentUsed     []bool
}

func buildPathGraph(source dataset.Graph) pathGraph {
	builder := newPathGraphBuilder(source)
	for vertex := range int32(len(source.Vertices)) {
		if builder.isJunction(vertex) {
			builder.addJunction(vertex)
		}
	}
	for vertex, junction := range builder.junctionsByVertex {
		if junction != noIndex {
			builder.addPaths(int32(vertex))
		}
	}
	for index, segment := range source.Segments {
		if !builder.isSegmentUsed[index] { // The segment is in a ring that has no junction.
			builder.addJunction(segment.From)
			builder.addPaths(segment.From)
		}
	}
	return builder.pathGraph
}

func newPathGraphBuilder(source dataset.Graph) *pathGraphBuilder {
	// The capacities are enough for paths of three segments on average.
	pathCapacity := len(source.Segments) / 3
	pointCapacity := len(source.Segments) + pathCapacity
	return &pathGraphBuilder{
		pathGraph: pathGraph{
			paths:       make([]path, 0, pathCapacity),
			points:      make(orb.LineString, 0, pointCapacity),
			pathIndexes: make([]int32, 0, pointCapacity),
		},
		source: source,
		segmentsByVertex: multimap.New(len(source.Vertices), func(addEntry func(int32, int32)) {
			for index, segment := range source.Segments {
				addEntry(segment.From, int32(index))
				addEntry(segment.To, int32(index))
			}
		}),
		junctionsByVertex: slices.Repeat([]int32{noIndex}, len(source.Vertices)),
		isSegmentUsed:     make([]bool, len(source.Segments)),
	}
}

// isJunction reports whether ways branch, end or change their flags at vertex.
func (b *pathGraphBuilder) isJunction(vertex int32) bool {
	indexes := b.segmentsByVertex.GetValues(vertex)
	if len(indexes) != 2 {
		return true
	}
	first, second := b.source.Segments[indexes[0]], b.source.Segments[indexes[1]]
	return first.IsUnderground != second.IsUnderground || first.IsPlatform != second.IsPlatform
}

func (b *pathGraphBuilder) addJunction(vertex int32) {
	b.junctionsByVertex[vertex] = int32(b.junctionCount)
	b.junctionCount++
}

// addPaths adds a path for each unused segment at the junction startVertex.
func (b *pathGraphBuilder) addPaths(startVertex int32) {
	for _, segmentIndex := range b.segmentsByVertex.GetValues(startVertex) {
		if b.isSegmentUsed[segmentIndex] {
			continue
		}
		startIndex := len(b.points)
		endVertex := b.addChainPoints(startVertex, segmentIndex)
		b.paths = append(b.paths, path{
			from:          b.junctionsByVertex[startVertex],
			to:            b.junctionsByVertex[endVertex],
			startIndex:    int32(startIndex),
			endIndex:      int32(len(b.points)),
			lengthM:       float32(geo.Length(b.points[startIndex:])),
			isUnderground: b.source.Segments[segmentIndex].IsUnderground,
			isPlatform:    b.source.Segments[segmentIndex].IsPlatform,
		})
	}
}

// addChainPoints adds the points from vertex, along segmentIndex, up to the next junction.
func (b *pathGraphBuilder) addChainPoints(vertex, segmentIndex int32) (endVertex int32) {
	b.addPoint(vertex)
	for {
		b.isSegmentUsed[segmentIndex] = true
		segment := b.source.Segments[segmentIndex]
		vertex = getOtherIndex(vertex, segment.From, segment.To)
		b.addPoint(vertex)
		if b.junctionsByVertex[vertex] != noIndex {
			return vertex
		}
		indexes := b.segmentsByVertex.GetValues(vertex)
		segmentIndex = getOtherIndex(segmentIndex, indexes[0], indexes[1])
	}
}

func (b *pathGraphBuilder) addPoint(vertex int32) {
	b.points = append(b.points, b.source.Vertices[vertex])
	b.pathIndexes = append(b.pathIndexes, int32(len(b.paths)))
}

// getOtherIndex returns the one of first and second that is not known.
func getOtherIndex(known, first, second int32) int32 {
	if first == known {
		return second
	}
	return first
}
