package routing_test

import (
	"math"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nearfoot/server/internal/contraction"
	"nearfoot/server/internal/routing"
	"nearfoot/server/internal/spatial"
	"nearfoot/server/internal/testkit"
)

const toleranceM = 0.05

// drawGraph returns a connected graph with chains, cycles, loops and parallel segments. Its vertices lie
// on a circle, so no segment passes through a third vertex.
func drawGraph(t *rapid.T) contraction.Graph {
	var graph contraction.Graph
	radiusM := rapid.SampledFrom([]float64{200, 1000}).Draw(t, "radiusM")
	for index, angle := range rapid.SliceOfNDistinct(rapid.IntRange(0, 59), 2, 60, rapid.ID).Draw(t, "angles") {
		sin, cos := math.Sincos(float64(angle) * math.Pi / 30)
		graph.Vertices = append(graph.Vertices, spatial.NewCompactPoint(testkit.NewPoint(radiusM*cos, radiusM*sin)))
		parent := max(0, index-rapid.IntRange(1, 3).Draw(t, "parentOffset"))
		graph.Segments = append(graph.Segments, contraction.Segment{From: int32(parent), To: int32(index)})
	}
	vertices := rapid.Int32Range(0, int32(len(graph.Vertices)-1))
	for range rapid.IntRange(0, 20).Draw(t, "extraSegmentCount") {
		segment := contraction.Segment{From: vertices.Draw(t, "from"), To: vertices.Draw(t, "to")}
		graph.Segments = append(graph.Segments, segment)
	}
	return graph
}

func generateVertexPoints(graph contraction.Graph) *rapid.Generator[orb.Point] {
	return rapid.Map(rapid.SampledFrom(graph.Vertices), spatial.CompactPoint.Point)
}

// runFullDijkstra returns the distance from vertex 0 to every vertex.
func runFullDijkstra(graph contraction.Graph) map[orb.Point]float64 {
	distancesM := map[orb.Point]float64{graph.Vertices[0].Point(): 0}
	for len(distancesM) < len(graph.Vertices) {
		var nearest orb.Point
		nearestM := math.Inf(1)
		for _, segment := range graph.Segments {
			for _, ends := range [][2]int32{{segment.From, segment.To}, {segment.To, segment.From}} {
				from, to := graph.Vertices[ends[0]].Point(), graph.Vertices[ends[1]].Point()
				fromM, isFromSettled := distancesM[from]
				if _, isToSettled := distancesM[to]; isFromSettled && !isToSettled && fromM+geo.Distance(from, to) < nearestM {
					nearest, nearestM = to, fromM+geo.Distance(from, to)
				}
			}
		}
		distancesM[nearest] = nearestM
	}
	return distancesM
}

func TestEarlyStoppingSearchEqualsFullDijkstra(t *testing.T) {
	testkit.CheckProperty(t, func(t *rapid.T) {
		graph := drawGraph(t)
		points := rapid.SliceOfN(generateVertexPoints(graph), 1, 15).Draw(t, "destinations")
		resultCount := rapid.IntRange(1, len(points)).Draw(t, "resultCount")
		distancesM := runFullDijkstra(graph)
		var expected, actual []float64
		for _, point := range points {
			expected = append(expected, distancesM[point])
		}
		slices.Sort(expected)

		destinations := routing.NewNetwork(contraction.ContractGraph(graph)).SnapDestinations(points)
		err := destinations.VisitWalks(t.Context(), graph.Vertices[0].Point(), math.Inf(1), func(walk routing.Walk) float64 {
			assert.InDelta(t, distancesM[points[walk.DestinationIndex]], walk.DistanceM, toleranceM)
			if actual = append(actual, walk.DistanceM); len(actual) == resultCount {
				return -1
			}
			return math.Inf(1)
		})

		require.NoError(t, err)
		require.Len(t, actual, resultCount)
		assert.InDeltaSlice(t, expected[:resultCount], actual, toleranceM)
	})
}

func TestRouteIsAsLongAsReportedDistance(t *testing.T) {
	testkit.CheckProperty(t, func(t *rapid.T) {
		graph := drawGraph(t)
		nearbyPoints := rapid.Custom(func(t *rapid.T) orb.Point {
			vertex := generateVertexPoints(graph).Draw(t, "vertex")
			return geo.PointAtBearingAndDistance(vertex, rapid.Float64Range(0, 360).Draw(t, "bearing"), 50)
		})
		start, end := nearbyPoints.Draw(t, "start"), nearbyPoints.Draw(t, "end")

		var route orb.LineString
		var distanceM float64
		destinations := routing.NewNetwork(contraction.ContractGraph(graph)).SnapDestinations([]orb.Point{end})
		err := destinations.VisitWalks(t.Context(), start, math.Inf(1), func(walk routing.Walk) float64 {
			route, distanceM = walk.TraceRoute().ListPoints(), walk.DistanceM
			return 0
		})

		require.NoError(t, err)
		assert.Equal(t, []orb.Point{start, end}, []orb.Point{route[0], route[len(route)-1]})
		assert.InDelta(t, distanceM, geo.Length(route), toleranceM)
	})
}
