package contraction_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/contraction"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

// listSegmentCounts contracts segments between five vertices, and returns how many are in each path.
func listSegmentCounts(segments []contraction.Segment) []int32 {
	graph := contraction.ContractGraph(contraction.Graph{Vertices: make([]spatial.CompactPoint, 5), Segments: segments})
	var segmentCounts []int32
	for _, path := range graph.Paths {
		segmentCounts = append(segmentCounts, path.EndIndex-path.StartIndex-1)
	}
	return segmentCounts
}

func TestChainBecomesOnePathWhateverItsDirections(t *testing.T) {
	segments := []contraction.Segment{{From: 1, To: 2}, {From: 0, To: 1}, {From: 3, To: 2}}

	assert.Equal(t, []int32{3}, listSegmentCounts(segments))
}

func TestPathsEndAtBranch(t *testing.T) {
	segments := []contraction.Segment{{From: 0, To: 1}, {From: 1, To: 2}, {From: 2, To: 3}, {From: 2, To: 4}}

	assert.ElementsMatch(t, []int32{2, 1, 1}, listSegmentCounts(segments))
}

func TestPathsEndWhereFlagsChange(t *testing.T) {
	segments := []contraction.Segment{
		{From: 0, To: 1}, {From: 1, To: 2}, {From: 2, To: 3, WayFlags: dataset.WayFlags{IsUnderground: true}},
	}

	assert.ElementsMatch(t, []int32{2, 1}, listSegmentCounts(segments))
}

func TestRingWithNoBranchBecomesOnePath(t *testing.T) {
	segments := []contraction.Segment{{From: 0, To: 1}, {From: 1, To: 2}, {From: 2, To: 0}}

	assert.Equal(t, []int32{3}, listSegmentCounts(segments))
}
