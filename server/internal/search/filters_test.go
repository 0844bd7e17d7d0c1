package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/search"
)

func TestMinOpenCountsFromArrivalAfterTenMinutes(t *testing.T) {
	cases := []struct {
		name, openingHours, now string
		minOpenMin              int
		expectedCount           int
	}{
		{"opens during the walk", "17:00-22:00", "2027-01-11T16:55:00+02:00", 30, 1},
		{"opens after arrival", "17:00-22:00", "2027-01-11T16:49:00+02:00", 30, 0},
		{"closes during the walk", "09:00-12:05", mondayNoon, 15, 0},
		{"closes for a break", "09:00-14:00,16:30-20:00", "2027-01-11T13:40:00+02:00", 30, 0},
		{"24/7", "24/7", "2027-01-11T23:50:00+02:00", 240, 1},
		{"whole days", "Mo-Su 00:00-24:00", "2027-01-11T23:50:00+02:00", 240, 1},
		{"clock change leaves 90 minutes", "22:00-05:00", "2027-03-28T02:20:00+02:00", 90, 1},
		{"clock change removes an hour", "22:00-05:00", "2027-03-28T02:20:00+02:00", 105, 0},
		{"seconds are truncated", "09:00-12:40", "2027-01-11T12:00:30+02:00", 30, 1},
		{"one minute short", "09:00-12:39", "2027-01-11T12:00:30+02:00", 30, 0},
		{"unknown hours", "sunrise-sunset", mondayNoon, 15, 0},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			data := createStreet(cafe{distanceM: 800, openingHours: testCase.openingHours})
			query := search.Query{MaxWalkMin: 15, Filters: search.Filters{MinOpenMin: &testCase.minOpenMin}}

			assert.Len(t, findCafes(t, data, testCase.now, query).Results, testCase.expectedCount)
		})
	}
}

func TestOpenNowKeepsOnlyOpenPlaces(t *testing.T) {
	data := createStreet(cafe{openingHours: "09:00-22:00"}, cafe{openingHours: "12:01-22:00"}, cafe{})
	query := search.Query{MaxWalkMin: 5, Filters: search.Filters{OpenNow: true}}

	assert.Equal(t, []string{"node/1"}, listIDs(findCafes(t, data, mondayNoon, query)))
}

func TestOpenNowKeepsPlaceThatClosesBeforeArrival(t *testing.T) {
	data := createStreet(cafe{distanceM: 2000, openingHours: "09:00-22:00"})
	query := search.Query{MaxWalkMin: 30, Filters: search.Filters{OpenNow: true}}

	outcome := findCafes(t, data, "2027-01-11T21:40:00+02:00", query)

	require.Len(t, outcome.Results, 1)
	assert.False(t, outcome.GetStatus(outcome.Results[0]).IsOpenOnArrival)
}

func TestMinRatingIsInclusiveAndRejectsUnratedPlaces(t *testing.T) {
	data := createStreet(cafe{rating: new(4.0)}, cafe{rating: new(3.9)}, cafe{})
	query := search.Query{MaxWalkMin: 5, Filters: search.Filters{MinRating: new(4.0)}}

	assert.Equal(t, []string{"node/1"}, listIDs(findCafes(t, data, mondayNoon, query)))
}

func TestEachExcludedReachablePlaceIsCountedOnce(t *testing.T) {
	data := createStreet(
		cafe{openingHours: "off"}, cafe{openingHours: "09:00-12:10"}, cafe{},
		cafe{openingHours: "24/7", rating: new(3.0)}, cafe{openingHours: "24/7"}, cafe{distanceM: 5000},
	)
	filters := search.Filters{OpenNow: true, MinOpenMin: new(30), MinRating: new(4.0)}

	actual := findCafes(t, data, mondayNoon, search.Query{MaxWalkMin: 5, Filters: filters}).ExcludedCounts

	assert.Equal(t, map[search.Exclusion]int{
		search.ExcludedClosed: 1, search.ExcludedBelowMinOpen: 1, search.ExcludedHoursUnknown: 1,
		search.ExcludedBelowMinRating: 1, search.ExcludedUnrated: 1,
	}, actual)
}
