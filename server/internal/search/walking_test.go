package search_test

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/search"
	"nearfoot/server/internal/testkit"
)

const (
	cafeTags   = "amenity=cafe"
	streetTags = "highway=residential"
)

// listDistances returns the walks from the origin to the cafés within 15 minutes.
func listDistances(t *testing.T, extract *testkit.Extract) []int {
	t.Helper()
	var distancesM []int
	for _, result := range findCafes(t, extract.BuildDataset(t), mondayNoon, search.Query{MaxWalkMin: 15}).Results {
		distancesM = append(distancesM, result.DistanceM)
	}
	return distancesM
}

// createDetour connects the origin to a café 40 m north by a direct way and by a street of detourM.
func createDetour(directWayTags, middleNodeTags string, detourM float64) *testkit.Extract {
	extract := &testkit.Extract{}
	start, end, eastM := extract.AddNode(0, 0, ""), extract.AddNode(0, 40, cafeTags), (detourM-40)/2
	extract.AddWay(directWayTags, start, extract.AddNode(0, 20, middleNodeTags), end)
	extract.AddWay(streetTags, start, extract.AddNode(eastM, 0, ""), extract.AddNode(eastM, 40, ""), end)
	return extract
}

// addEastWestWay adds a way of 2 km whose middle is northM from the origin, and returns its western node.
func addEastWestWay(extract *testkit.Extract, tags string, northM float64) int64 {
	west := extract.AddNode(-1000, northM, "")
	extract.AddWay(tags, west, extract.AddNode(1000, northM, ""))
	return west
}

func TestWalkableWayIsTaken(t *testing.T) {
	for _, tags := range []string{
		"highway=footway", "highway=steps", "highway=residential|oneway=yes", "highway=residential|oneway=-1",
		"highway=service|access=private|foot=yes", "highway=cycleway|foot=designated", "highway=trunk|sidewalk=both",
		"highway=footway|bridge=yes|layer=1", "highway=footway|tunnel=yes|layer=-1", "man_made=pier",
	} {
		assert.Equal(t, []int{40}, listDistances(t, createDetour(tags, "", 800)), tags)
	}
}

func TestUnwalkableWayIsAvoided(t *testing.T) {
	for _, tags := range []string{
		"highway=service|access=private", "highway=primary|foot=no", "highway=cycleway", "highway=trunk",
		"highway=construction", "highway=primary|motorroad=yes", "highway=primary|sidewalk=separate",
	} {
		assert.Equal(t, []int{800}, listDistances(t, createDetour(tags, "", 800)), tags)
	}
}

func TestPassableBarrierIsCrossed(t *testing.T) {
	for _, tags := range []string{"barrier=gate", "barrier=bollard", "barrier=lift_gate|access=private|foot=yes"} {
		assert.Equal(t, []int{40}, listDistances(t, createDetour("highway=footway", tags, 800)), tags)
	}
}

func TestClosedBarrierForcesDetour(t *testing.T) {
	for _, tags := range []string{"barrier=gate|locked=yes", "barrier=gate|access=private", "barrier=fence"} {
		assert.Equal(t, []int{800}, listDistances(t, createDetour("highway=footway", tags, 800)), tags)
	}
}

func TestCafeAcrossCanalIsOutOfReach(t *testing.T) {
	assert.Empty(t, listDistances(t, createDetour("waterway=canal", "", 1600)))
}

func TestCafeConnectedOnlyByFerryOrMotorwayIsOutOfReach(t *testing.T) {
	for _, tags := range []string{"route=ferry|foot=yes", "highway=motorway"} {
		extract := &testkit.Extract{}
		start, end := extract.AddNode(0, 0, ""), extract.AddNode(0, 100, cafeTags)
		extract.AddWay(streetTags, start, extract.AddNode(2000, 0, ""))
		extract.AddWay(streetTags, end, extract.AddNode(2000, 100, ""))
		extract.AddWay(tags, start, end)

		assert.Empty(t, listDistances(t, extract), tags)
	}
}

func TestStartAboveUndergroundWaySnapsToStreet(t *testing.T) {
	for _, tags := range []string{"tunnel=yes|layer=-1", "level=-1", "location=underground"} {
		extract := &testkit.Extract{}
		extract.AddNode(100, 10, cafeTags)
		extract.AddWay("highway=steps",
			addEastWestWay(extract, "highway=footway|"+tags, 0), addEastWestWay(extract, streetTags, 10))

		assert.Equal(t, []int{110}, listDistances(t, extract), tags)
	}
}

func TestStartInsideStationSnapsToGroundLevelPassage(t *testing.T) {
	query := search.Query{Start: orb.Point{24.940306, 60.171179}, MaxWalkMin: 15}

	outcome := findCafes(t, testkit.LoadHelsinki(t), mondayNoon, query)

	require.Contains(t, listIDs(outcome), "node/317766538")
	assert.Equal(t, 1, outcome.Results[slices.Index(listIDs(outcome), "node/317766538")].WalkMin)
}

func TestStartBesideDisconnectedPathSnapsToStreet(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(100, 20, cafeTags)
	extract.AddWay("highway=path", extract.AddNode(-10, -5, ""), extract.AddNode(10, -5, ""))
	addEastWestWay(extract, streetTags, 20)

	assert.Equal(t, []int{120}, listDistances(t, extract))
}

func TestStartOnLongDisconnectedPlatformSnapsToStreet(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(100, 20, cafeTags)
	addEastWestWay(extract, "railway=platform", 0)
	addEastWestWay(extract, streetTags, 20)

	assert.Equal(t, []int{120}, listDistances(t, extract))
}

func TestStartInGatedEstateSnapsToCityNetwork(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(100, 90, cafeTags)
	addEastWestWay(extract, "highway=service", 0)
	junction := addEastWestWay(extract, streetTags, 90)
	for index := range 30 {
		extract.AddWay(streetTags, junction, extract.AddNode(float64(index-1000), 9000, ""))
	}

	assert.Equal(t, []int{190}, listDistances(t, extract))
}

func TestStartAndCafeBesideOneSegmentAreConnectedDirectly(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(60, 0, cafeTags)
	extract.AddWay(streetTags, extract.AddNode(-250, 5, ""), extract.AddNode(250, 5, ""))

	assert.Equal(t, []int{70}, listDistances(t, extract))
}

func TestWayIsInterruptedAtMissingNode(t *testing.T) {
	const startID, missingID, cafeID = 1, 999, 2
	extract := createDetour("", "", 800)
	extract.AddWay("highway=footway", startID, missingID, cafeID)

	assert.Equal(t, []int{800}, listDistances(t, extract))
}

func TestCafeFarFromEveryWayIsLeftOut(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 201, cafeTags)
	addEastWestWay(extract, streetTags, 0)

	assert.Empty(t, listDistances(t, extract))
}

func TestStartFarFromEveryWayGivesEstimate(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 300, cafeTags)
	addEastWestWay(extract, streetTags, 300)

	assert.Equal(t, []int{390}, listDistances(t, extract))
}

func TestDatasetWithoutGraphGivesEstimates(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(923, 0, cafeTags)
	extract.AddNode(-924, 0, cafeTags)

	outcome := findCafes(t, extract.BuildDataset(t), mondayNoon, search.Query{MaxWalkMin: 15})

	require.Equal(t, []string{"node/1"}, listIDs(outcome))
	assert.Nil(t, outcome.Results[0].Route)
}
