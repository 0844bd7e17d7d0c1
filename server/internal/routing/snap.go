package routing

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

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
	minorComponentPenaltyM = 100
	snapCellDegrees        = 0.0005
)

// snap connects a point to the nearest point of a path.
type snap struct {
	origin, onPath orb.Point
	distanceM      float64
	pathIndex      int32
	// nextPointIndex refers to the first point of the path after onPath.
	nextPointIndex int32
	// offsetM is the length of the path before onPath.
	offsetM float64
}

// leg is a walk between a snapped point and an end of its path.
type leg struct {
	junction int32
	lengthM  float32
}

// measureComponents returns the length of the connected component of each path, and the longest.
func (n *Network) measureComponents() (componentLengthsM []float32, longestM float32) {
	components := unionfind.New(n.JunctionCount)
	for _, path := range n.Paths {
		components.Merge(path.From, path.To)
	}
	lengthsByRootM := make([]float32, n.JunctionCount)
	for _, path := range n.Paths {
		// A station with no mapped exit has kilometers of platforms and passages, and is still a fragment.
		if root := components.FindRoot(path.From); !path.IsPlatform && !path.IsUnderground {
			lengthsByRootM[root] += path.LengthM
			longestM = max(longestM, lengthsByRootM[root])
		}
	}
	componentLengthsM = make([]float32, len(n.Paths))
	for index, path := range n.Paths {
		componentLengthsM[index] = lengthsByRootM[components.FindRoot(path.From)]
	}
	return componentLengthsM, longestM
}

// indexSnapSegments indexes the segments that are above ground and not in a small disconnected fragment.
func (n *Network) indexSnapSegments() {
	componentLengthsM, longestM := n.measureComponents()
	n.snapGrid, n.pathIndexes = spatial.NewGrid(snapCellDegrees), make([]int32, len(n.Points))
	for pathIndex, path := range n.Paths {
		if path.IsUnderground || componentLengthsM[pathIndex] < min(minComponentLengthM, longestM) {
			continue
		}
		n.isMinorPath.SetTo(uint(pathIndex), componentLengthsM[pathIndex] < longestM*minorComponentShare)
		for pointIndex := path.StartIndex + 1; pointIndex < path.EndIndex; pointIndex++ {
			n.snapGrid.Insert(int(pointIndex), n.Points[pointIndex-1].Point().Bound().Extend(n.Points[pointIndex].Point()))
			n.pathIndexes[pointIndex] = int32(pathIndex)
		}
	}
}

// snapPoint returns false when point is over maxSnapDistanceM from the network.
func (n *Network) snapPoint(point orb.Point) (snap, bool) {
	best, costM := n.findMinCostSnap(point, typicalSnapDistanceM)
	if costM > typicalSnapDistanceM {
		best, costM = n.findMinCostSnap(point, maxSnapDistanceM)
	}
	if math.IsInf(costM, 1) {
		return snap{}, false
	}
	best.offsetM = n.MeasureLength(n.Paths[best.pathIndex].StartIndex, best.nextPointIndex) +
		geo.Distance(n.Points[best.nextPointIndex-1].Point(), best.onPath)
	return best, true
}

// findMinCostSnap leaves offsetM unset. The cost is infinite when no segment is within radiusM.
func (n *Network) findMinCostSnap(point orb.Point, radiusM float64) (best snap, bestCostM float64) {
	bestCostM = math.Inf(1)
	for pointIndex := range n.snapGrid.FindNear(point, radiusM) {
		onPath := spatial.FindNearestOnSegment(n.Points[pointIndex-1].Point(), n.Points[pointIndex].Point(), point)
		distanceM := geo.Distance(point, onPath)
		if distanceM > min(radiusM, bestCostM) {
			continue
		}
		costM, pathIndex := distanceM, n.pathIndexes[pointIndex]
		if n.isMinorPath.Test(uint(pathIndex)) {
			costM += minorComponentPenaltyM
		}
		if costM < bestCostM {
			bestCostM = costM
			best = snap{
				origin: point, onPath: onPath, distanceM: distanceM, pathIndex: pathIndex, nextPointIndex: int32(pointIndex),
			}
		}
	}
	return best, bestCostM
}

// listLegs returns the legs from the origin of s to the first and to the last junction of its path.
func (n *Network) listLegs(s snap) [2]leg {
	path := n.Paths[s.pathIndex]
	return [2]leg{
		{path.From, float32(s.distanceM + s.offsetM)},
		{path.To, float32(s.distanceM + max(0, float64(path.LengthM)-s.offsetM))},
	}
}
