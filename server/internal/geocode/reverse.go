package geocode

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

const (
	maxReverseDistanceM = 200
	// typicalReverseCostM is the radius that is tried first, because it reads far fewer features.
	typicalReverseCostM = 50
	reverseCellDegrees  = 0.002
	// areaWidthPenalty makes the smaller of two nested areas win.
	areaWidthPenalty = 0.001
	// Each other name lowers the cost a little, so that a famous building wins over its own tower.
	fameDiscountM    = 0.02
	maxFameNameCount = 15
)

// reversePenaltiesM are added to the distance of a feature, so that a pin gets the most recognizable
// name near it. A type that is absent never names a pin.
var reversePenaltiesM = map[dataset.FeatureType]float64{
	dataset.FeatureStation: 0, dataset.FeatureLandmark: 4, dataset.FeatureSquare: 4, dataset.FeaturePark: 4,
	dataset.FeatureAddress: 4, dataset.FeatureMetro: 10, dataset.FeatureStreet: 25, dataset.FeatureStop: 40,
	dataset.FeaturePlace: 40,
}

func buildReverseGrid(features []dataset.Feature) *spatial.Grid {
	grid := spatial.NewGrid(reverseCellDegrees)
	for index, feature := range features {
		if _, isCandidate := reversePenaltiesM[feature.Type]; !isCandidate {
			continue
		}
		grid.Insert(index, feature.Point().Bound())
		for _, line := range feature.Lines {
			grid.Insert(index, line.Bound())
		}
	}
	return grid
}

// FindLabel names point. It returns false when no feature is within 200 m.
func (i *Index) FindLabel(point orb.Point) (string, bool) {
	label, costM := i.findMinCostLabel(point, typicalReverseCostM)
	if costM > typicalReverseCostM {
		label, _ = i.findMinCostLabel(point, maxReverseDistanceM)
	}
	return label, label != ""
}

func (i *Index) findMinCostLabel(point orb.Point, radiusM float64) (label string, bestCostM float64) {
	bestCostM = math.Inf(1)
	for _, featureIndex := range slices.Compact(slices.Sorted(i.grid.FindNear(point, radiusM))) {
		feature := &i.features[featureIndex]
		distanceM := measureDistance(feature, point)
		costM := distanceM + reversePenaltiesM[feature.Type]
		if feature.IsArea {
			costM += areaWidthPenalty * geo.BoundWidth(feature.Lines.Bound())
		}
		costM -= float64(min(len(feature.OtherNames), maxFameNameCount)) * fameDiscountM
		if distanceM <= radiusM && costM < bestCostM {
			label, bestCostM = feature.Label, costM
		}
	}
	return label, bestCostM
}

func measureDistance(feature *dataset.Feature, point orb.Point) float64 {
	if len(feature.Lines) == 0 {
		return geo.Distance(feature.Point(), point)
	}
	if feature.IsArea && spatial.IsInsideOutline(feature.Lines, point) {
		return 0
	}
	_, distanceM := spatial.FindNearestOnLines(feature.Lines, point)
	return distanceM
}
