package osmimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/testkit"
)

const westonTags = "boundary=administrative|admin_level=8|name=Weston"

// createCafeAndWeston returns an extract whose first feature is a café 900 m from the center of Weston.
func createCafeAndWeston() *testkit.Extract {
	extract := &testkit.Extract{}
	extract.AddNode(900, 0, "amenity=cafe|name=Aalto")
	extract.AddNode(0, 0, "place=town|name=Weston")
	return extract
}

func TestMunicipalityComesFromBoundaryRatherThanNearestTown(t *testing.T) {
	extract := createCafeAndWeston()
	extract.AddNode(1100, 0, "place=town|name=Easton")
	extract.AddBoundary(westonTags, extract.AddSquare(0, 0, 2000, ""))

	assert.Equal(t, "Weston", extract.BuildDataset(t).Features[0].Municipality)
}

func TestIncompleteBoundaryGivesNoMunicipality(t *testing.T) {
	extract := createCafeAndWeston()
	extract.AddNode(1100, 0, "place=town|name=Easton")
	extract.AddBoundary(westonTags,
		extract.AddWay("", extract.AddNode(1000, -1000, ""), extract.AddNode(-1000, 0, ""), extract.AddNode(1000, 1000, "")))

	assert.Empty(t, extract.BuildDataset(t).Features[0].Municipality)
}

func TestRegionWithOneTownNamesNoMunicipality(t *testing.T) {
	extract := createCafeAndWeston()
	extract.AddBoundary(westonTags, extract.AddSquare(0, 0, 2000, ""))

	assert.Empty(t, extract.BuildDataset(t).Features[0].Municipality)
}

func TestHoleOfBoundaryIsNotTakenForItsOutline(t *testing.T) {
	extract := createCafeAndWeston()
	extract.AddNode(1100, 0, "place=town|name=Easton")
	extract.AddBoundary(westonTags, extract.AddSquare(0, 0, 30_000, ""), extract.AddSquare(900, 0, 500, ""))

	assert.Empty(t, extract.BuildDataset(t).Features[0].Municipality)
}
