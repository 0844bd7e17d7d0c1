package search_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/contraction"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/search"
	"nearfoot/server/internal/spatial"
	"nearfoot/server/internal/testkit"
)

const mondayNoon = "2027-01-11T12:00:00+02:00"

// cafe lies on a straight street, distanceM from the origin.
type cafe struct {
	distanceM    float64
	openingHours string
	rating       *float64
}

// createStreet numbers the cafés from node/1.
func createStreet(cafes ...cafe) *dataset.Dataset {
	data := &dataset.Dataset{
		Region: dataset.Region{Bounds: orb.Bound{Min: orb.Point{-1, -1}, Max: orb.Point{1, 1}}},
		Graph: contraction.ContractGraph(contraction.Graph{
			Vertices: []spatial.CompactPoint{{}, spatial.NewCompactPoint(testkit.NewPoint(6000, 0))},
			Segments: []contraction.Segment{{From: 0, To: 1}},
		}),
	}
	for index, c := range cafes {
		data.Places = append(data.Places, dataset.Place{
			Position:     dataset.NewPosition(testkit.NewPoint(c.distanceM, 0)),
			ID:           fmt.Sprintf("node/%d", index+1),
			Category:     dataset.CategoryCafe,
			OpeningHours: c.openingHours,
			Rating:       c.rating,
		})
	}
	return data
}

func newService(t *testing.T, data *dataset.Dataset, now string) *search.Service {
	t.Helper()
	calendar, err := hours.NewCalendar("Europe/Helsinki", "FI")
	require.NoError(t, err)
	instant, err := time.Parse(time.RFC3339, now)
	require.NoError(t, err)
	return &search.Service{
		Bounds:   data.Region.Bounds,
		Calendar: calendar,
		Provider: search.NewRouteProvider(search.NewCatalog(data.Places, calendar), data.Graph),
		Now:      func() time.Time { return instant },
	}
}

// findCafes starts at the origin unless query sets Start.
func findCafes(t *testing.T, data *dataset.Dataset, now string, query search.Query) search.Outcome {
	t.Helper()
	query.Category = dataset.CategoryCafe
	outcome, err := newService(t, data, now).FindPlaces(t.Context(), query)
	require.NoError(t, err)
	return outcome
}

func listIDs(outcome search.Outcome) []string {
	var ids []string
	for _, result := range outcome.Results {
		ids = append(ids, result.ID)
	}
	return ids
}
