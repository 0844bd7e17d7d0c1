package search_test

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/search"
)

func TestPlacesBeyondWalkingTimeAreLeftOut(t *testing.T) {
	data := createStreet(cafe{distanceM: 1201}, cafe{distanceM: 1200}, cafe{distanceM: 400})

	assert.Equal(t, []string{"node/3", "node/2"}, listIDs(findCafes(t, data, mondayNoon, search.Query{MaxWalkMin: 15})))
}

func TestWalkingTimeRoundsUpToAtLeastOneMinute(t *testing.T) {
	for distanceM, expected := range map[float64]int{0: 1, 80: 1, 81: 2} {
		outcome := findCafes(t, createStreet(cafe{distanceM: distanceM}), mondayNoon, search.Query{MaxWalkMin: 5})
		assert.Equal(t, expected, outcome.Results[0].WalkMin, distanceM)
	}
}

func TestEqualWalkingTimesAreOrderedByRatingThenDistanceThenID(t *testing.T) {
	data := createStreet(
		cafe{distanceM: 30}, cafe{distanceM: 30}, cafe{distanceM: 10},
		cafe{distanceM: 60, rating: new(0.0)}, cafe{distanceM: 70, rating: new(4.5)},
	)

	actual := listIDs(findCafes(t, data, mondayNoon, search.Query{MaxWalkMin: 5}))

	assert.Equal(t, []string{"node/5", "node/4", "node/3", "node/1", "node/2"}, actual)
}

func TestFullListHasTenResultsAndNoExcludedCounts(t *testing.T) {
	data := createStreet(slices.Repeat([]cafe{{distanceM: 100}}, 25)...)

	outcome := findCafes(t, data, mondayNoon, search.Query{MaxWalkMin: 5})

	assert.Len(t, outcome.Results, 10)
	assert.Nil(t, outcome.ExcludedCounts)
}

func TestEleventhNearestPlaceEntersByRating(t *testing.T) {
	data := createStreet(append(slices.Repeat([]cafe{{distanceM: 10}}, 10), cafe{distanceM: 80, rating: new(4.0)})...)

	assert.Equal(t, "node/11", findCafes(t, data, mondayNoon, search.Query{MaxWalkMin: 5}).Results[0].ID)
}

func TestStartOutsideRegionIsRejected(t *testing.T) {
	_, err := newService(t, createStreet(), mondayNoon).FindPlaces(t.Context(), search.Query{Start: orb.Point{2, 0}})

	assert.ErrorIs(t, err, search.ErrOutsideRegion)
}
