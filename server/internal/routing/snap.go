package routing

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
	"nearfoot/server/internal/unionfind"
)

const (
	maxSnapDistanceM = 200
	// typicalSnapDistanceM is the radius that is tried first, because it reads far fewer segments.
	typicalSnapDistanceM = 30
	minComponentLengthM  = 1000
	// A component that is tiny beside the longest is more often a mapping gap than an island, so it loses
	// to a way of the main network that is up to minorComponentPenaltyM farther.
	minorComponentShare    = 0.01
	minorComponentPenaltyM = 60
	snapCellDegrees        = 0.0005
)

// snap connects a point to the nearest point of a segment.
type snap struct {
	origin       orb.Point
	onSegment    orb.Point
	segmentIndex int
	distanceM    float64
}

// measureComponents returns the length of the connected component of each segment, and the longest.
func measureComponents(graph dataset.Graph, lengthsM []float32) (componentLengthsM []float32, longestM float32) {
	components := unionfind.New(len(graph.Vertices))
	for _, segment := range graph.Segments {
		components.Merge(segment.From, segment.To)
	}
	lengthsByRootM := make([]float32, len(graph.Vertices))
	for index, segment := range graph.Segments {
		// A station with no mapped exit has kilometers of platforms and passages, and is still a fragment.
		if root := components.FindRoot(segment.From); !segment.IsPlatform && !segment.IsUnderground {
			lengthsByRootM[root] += lengthsM[index]
			longestM = max(longestM, lengthsByRootM[root])
		}
	}
	componentLengthsM = make([]float32, len(graph.Segments))
	for index, segment := range graph.Segments {
		componentLengthsM[index] = lengthsByRootM[components.FindRoot(segment.From)]
	}
	return componentLengthsM, longestM
}

// indexSnapSegments indexes the segments that are above ground and not in a small disconnected fragment.
func (n *Network) indexSnapSegments(lengthsM []float32) {
	componentLengthsM, longestM := measureComponents(n.graph, lengthsM)
	n.snapGrid = spatial.NewGrid(snapCellDegrees)
	for index, segment := range n.graph.Segments {
		if componentLengthsM[index] >= min(minComponentLengthM, longestM) && !segment.IsUnderground {
			n.snapGrid.Insert(index, n.graph.Vertices[segment.From].Bound().Extend(n.graph.Vertices[segment.To]))
			n.isMinorSegment.SetTo(uint(index), componentLengthsM[index] < longestM*minorComponentShare)
		}
	}
}

// snapPoint returns false when point is over maxSnapDistanceM from the network.
func (n *Network) snapPoint(point orb.Point) (snap, bool) {
	var best snap
	bestCostM := math.Inf(1)
	for _, radiusM := range []float64{typicalSnapDistanceM, maxSnapDistanceM} {
		for index := range n.snapGrid.FindNear(point, radiusM) {
			segment := n.graph.Segments[index]
			onSegment := spatial.FindNearestOnSegment(n.graph.Vertices[segment.From], n.graph.Vertices[segment.To], point)
			distanceM := geo.Distance(point, onSegment)
			costM := distanceM
			if n.isMinorSegment.Test(uint(index)) {
				costM += minorComponentPenaltyM
			}
			if distanceM <= radiusM && costM < bestCostM {
				best, bestCostM = snap{point, onSegment, index, distanceM}, costM
			}
		}
		if bestCostM <= radiusM {
			break
		}
	}
	return best, !math.IsInf(bestCostM, 1)
}

// listSnapEdges returns the walks between the origin of a snap and the two ends of its segment.
func (n *Network) listSnapEdges(s snap) [2]edge {
	createEdge := func(vertex int32) edge {
		return edge{vertex, float32(s.distanceM + geo.Distance(s.onSegment, n.graph.Vertices[vertex]))}
	}
	segment := n.graph.Segments[s.segmentIndex]
	return [2]edge{createEdge(segment.From), createEdge(segment.To)}
}
