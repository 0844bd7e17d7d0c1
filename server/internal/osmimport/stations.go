package osmimport

import (
	"slices"

	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
)

const stationBuildingRadiusM = 250

func listFeatureNames(feature dataset.Feature) []string {
	return append([]string{feature.Label}, feature.OtherNames...)
}

// mergeStationBuildings gives the names of each building to the nearest station. A building with no
// station near it becomes one.
func mergeStationBuildings(features, buildings []dataset.Feature) []dataset.Feature {
	for _, building := range buildings {
		station := findNearestStation(features, building)
		if station == nil {
			features = append(features, building)
			continue
		}
		for _, name := range listFeatureNames(building) {
			if !slices.Contains(listFeatureNames(*station), name) {
				station.OtherNames = append(station.OtherNames, name)
			}
		}
	}
	return features
}

func findNearestStation(features []dataset.Feature, building dataset.Feature) (nearest *dataset.Feature) {
	nearestM := float64(stationBuildingRadiusM)
	for index := range features {
		if features[index].Type != dataset.FeatureStation {
			continue
		}
		if distanceM := geo.Distance(features[index].Point(), building.Point()); distanceM < nearestM {
			nearest, nearestM = &features[index], distanceM
		}
	}
	return nearest
}
