package osmimport

import (
	"slices"
	"strings"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

const (
	districtRadiusM     = 2000
	townRadiusM         = 8000
	districtCellDegrees = 0.005
	assignmentBatchSize = 10_000
)

// districtIndex finds the nearest center of a district or town. Many have no boundary in an extract.
type districtIndex struct {
	districts []dataset.Feature
	grid      *spatial.Grid
	radiusM   float64
}

func newDistrictIndex(
	features []dataset.Feature,
	radiusM float64,
	isIncluded func(dataset.Feature) bool,
) districtIndex {
	index := districtIndex{grid: spatial.NewGrid(districtCellDegrees), radiusM: radiusM}
	for _, feature := range features {
		if feature.Type == dataset.FeatureDistrict && isIncluded(feature) {
			index.grid.Insert(len(index.districts), geo.NewBoundAroundPoint(feature.Point(), radiusM))
			index.districts = append(index.districts, feature)
		}
	}
	return index
}

// findLabel returns "" when no center is within the radius of the index.
func (i districtIndex) findLabel(point orb.Point) string {
	label, nearestM := "", i.radiusM
	for index := range i.grid.FindNear(point, 0) {
		if distanceM := geo.Distance(point, i.districts[index].Point()); distanceM < nearestM {
			label, nearestM = i.districts[index].Label, distanceM
		}
	}
	return label
}

// assignDistricts sets the District and the Municipality of each feature, and adds the nearest town to
// its Keywords.
func assignDistricts(features []dataset.Feature, municipalities municipalityList) {
	districts := newDistrictIndex(features, districtRadiusM, func(district dataset.Feature) bool {
		return district.TypeLabel != cityLabel && district.TypeLabel != postcodeLabel
	})
	towns := newDistrictIndex(features, townRadiusM, func(district dataset.Feature) bool {
		return district.TypeLabel == cityLabel || district.TypeLabel == townLabel
	})
	assignFeature := func(feature *dataset.Feature) {
		if feature.Type != dataset.FeatureDistrict {
			feature.District = districts.findLabel(feature.Point())
		}
		if len(towns.districts) > 1 {
			feature.Municipality = municipalities.findLabel(feature.Point())
		}
		if town := towns.findLabel(feature.Point()); !strings.Contains(feature.Keywords, town) {
			feature.Keywords = strings.TrimSpace(feature.Keywords + " " + town)
		}
	}
	var tasks sync.WaitGroup
	for batch := range slices.Chunk(features, assignmentBatchSize) {
		tasks.Go(func() {
			for index := range batch {
				assignFeature(&batch[index])
			}
		})
	}
	tasks.Wait()
}
