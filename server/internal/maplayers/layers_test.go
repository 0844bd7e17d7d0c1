package maplayers_test

import (
	"bytes"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/maplayers"
	"nearfoot/server/internal/testkit"
)

const missingNodeID = 999

// listGeometries builds the layers of a region that reaches 1 km from the origin.
func listGeometries(t *testing.T, extract *testkit.Extract, layer, class string) []orb.Geometry {
	t.Helper()
	bounds := orb.Bound{Min: testkit.NewPoint(-1000, -1000), Max: testkit.NewPoint(1000, 1000)}
	collection, err := maplayers.BuildLayers(t.Context(), bytes.NewReader(extract.EncodePBF()), bounds)
	require.NoError(t, err)
	var geometries []orb.Geometry
	for _, feature := range collection.Features {
		if feature.Properties["layer"] == layer && feature.Properties["class"] == class {
			geometries = append(geometries, feature.Geometry)
		}
	}
	return geometries
}

func isWater(t *testing.T, extract *testkit.Extract, eastM, northM float64) bool {
	t.Helper()
	water := listGeometries(t, extract, "area", "water")
	require.Len(t, water, 1)
	return planar.MultiPolygonContains(water[0].(orb.MultiPolygon), testkit.NewPoint(eastM, northM))
}

func TestSeaLiesRightOfCoastline(t *testing.T) {
	for _, direction := range []float64{1, -1} {
		extract := &testkit.Extract{}
		extract.AddWay("natural=coastline", extract.AddNode(0, -990*direction, ""), extract.AddNode(0, 1200*direction, ""))

		assert.True(t, isWater(t, extract, 900*direction, 900))
		assert.False(t, isWater(t, extract, -900*direction, 900))
	}
}

func TestIslandIsHoleInSea(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddSquare(0, 0, 200, "natural=coastline")

	assert.False(t, isWater(t, extract, 0, 0))
	assert.True(t, isWater(t, extract, 500, 0))
}

func TestClippedLakeIsClosedAroundCorner(t *testing.T) {
	extract := &testkit.Extract{}
	shore := []int64{extract.AddNode(-990, 500, ""), extract.AddNode(-500, 500, ""), extract.AddNode(-500, 990, "")}
	extract.AddWay("natural=water", shore[1], shore[2], missingNodeID, shore[0], shore[1])

	assert.True(t, isWater(t, extract, -950, 950))
	assert.False(t, isWater(t, extract, 0, 0))
}

func TestWaysOfOneStreetShareLabelLine(t *testing.T) {
	extract := &testkit.Extract{}
	middle := extract.AddNode(0, 0, "")
	extract.AddWay("highway=primary|name=Main Street", extract.AddNode(-100, 0, ""), middle)
	extract.AddWay("highway=primary|name=Main Street", extract.AddNode(100, 0, ""), middle)

	assert.Len(t, listGeometries(t, extract, "street", "major")[0], 1)
}

func TestTunnelIsNotDrawn(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddWay("highway=primary|tunnel=yes|layer=-1", extract.AddNode(0, 0, ""), extract.AddNode(100, 0, ""))

	assert.Empty(t, listGeometries(t, extract, "line", "major"))
}
