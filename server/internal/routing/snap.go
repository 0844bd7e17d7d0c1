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
	snapCellDegrees      = 0.0005
)

// snap connects a point to the nearest point of a segment.
type snap struct {
	origin       orb.Point
	onSegment    orb.Point
	segmentIndex int
	distanceM    float64
}

// buildSnapGrid indexes the segments that are above ground and not in a small disconnected fragment.
func buildSnapGrid(graph dataset.Graph, lengthsM []float32) *spatial.Grid {
	components := unionfind.New(len(graph.Vertices))
	for _, segment := range graph.Segments {
		components.Merge(segment.From, segment.To)
	}
	componentLengthsM := make([]float32, len(graph.Vertices))
	var longestM float32
	for index, segment := range graph.Segments {
		root := components.FindRoot(segment.From)
		componentLengthsM[root] += lengthsM[index]
		longestM = max(longestM, componentLengthsM[root])
	}

	grid := spatial.NewGrid(snapCellDegrees)
	for index, segment := range graph.Segments {
		isFragment := componentLengthsM[components.FindRoot(segment.From)] < min(minComponentLengthM, longestM)
		if !isFragment && !segment.IsUnderground {
			grid.Insert(index, graph.Vertices[segment.From].Bound().Extend(graph.Vertices[segment.To]))
		}
	}
	return grid
}

// snapPoint returns false when point is over maxSnapDistanceM from the network.
func (n *Network) snapPoint(point orb.Point) (snap, bool) {
	nearest := snap{distanceM: math.Inf(1)}
	for _, radiusM := range []float64{typicalSnapDistanceM, maxSnapDistanceM} {
		for index := range n.snapGrid.FindNear(point, radiusM) {
			segment := n.graph.Segments[index]
			onSegment := spatial.FindNearestOnSegment(n.graph.Vertices[segment.From], n.graph.Vertices[segment.To], point)
			if distanceM := geo.Distance(point, onSegment); distanceM < nearest.distanceM {
				nearest = snap{origin: point, onSegment: onSegment, segmentIndex: index, distanceM: distanceM}
			}
		}
		if nearest.distanceM <= radiusM {
			return nearest, true
		}
	}
	return snap{}, false
}

// listSnapEdges returns the walks between the origin of a snap and the two ends of its segment.
func (n *Network) listSnapEdges(s snap) [2]edge {
	createEdge := func(vertex int32) edge {
		return edge{vertex, float32(s.distanceM + geo.Distance(s.onSegment, n.graph.Vertices[vertex]))}
	}
	segment := n.graph.Segments[s.segmentIndex]
	return [2]edge{createEdge(segment.From), createEdge(segment.To)}
}
