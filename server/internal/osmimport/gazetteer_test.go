package osmimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/testkit"
)

func TestStationTakesNameOfItsBuilding(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=cafe")
	extract.AddNode(0, 0, "railway=station|name=Central")
	extract.AddSquare(100, 0, 30, "building=train_station|name=Old Terminal")

	features := extract.BuildDataset(t).Features

	require.Len(t, features, 1)
	assert.Equal(t, []string{"Old Terminal"}, features[0].OtherNames)
}

func TestStreetsOfOneNameInTwoTownsStaySeparate(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=cafe")
	for _, eastM := range []float64{0, 150, 5000} {
		extract.AddWay("highway=primary|name=High Street", extract.AddNode(eastM, 0, ""), extract.AddNode(eastM+99, 0, ""))
	}

	assert.Len(t, extract.BuildDataset(t).Features, 2)
}

func TestDistantAddressDoesNotMoveItsPostcode(t *testing.T) {
	extract := &testkit.Extract{}
	for _, eastM := range []float64{9000, 0, -100} {
		extract.AddNode(eastM, 0, "amenity=cafe|addr:postcode=00120")
	}

	features := extract.BuildDataset(t).Features

	require.Len(t, features, 1)
	assert.Equal(t, testkit.NewPoint(0, 0), features[0].Point())
}
