package sandbox

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/routing"
	"nearfoot/server/internal/search"
)

// bearingStepDegrees spreads any number of stub places around the start.
const bearingStepDegrees = 137.5

var defaultStubPlaces = []stubPlace{
	{Name: "Near Place", WalkMin: 5}, {Name: "Middle Place", WalkMin: 14}, {Name: "Far Place", WalkMin: 22},
}

// stub is the body of PUT /dev/provider.
type stub struct {
	// Places defaults to defaultStubPlaces.
	Places      []stubPlace `validate:"dive"                       json:"places"`
	FailureMode string      `validate:"omitempty,oneof=error hang" json:"failureMode"`
}

type stubPlace struct {
	Name         string   `validate:"required" json:"name"`
	WalkMin      int      `validate:"min=1"    json:"walkMin"`
	IsEstimate   bool     `json:"isEstimate"`
	Address      string   `json:"address"`
	OpeningHours string   `json:"openingHours"`
	Rating       *float64 `json:"rating"`
	RatingCount  *int     `json:"ratingCount"`
	schedule     *hours.Schedule
}

// stubProvider passes searches to delegate until a stub is set.
type stubProvider struct {
	delegate search.Provider
	calendar *hours.Calendar
	stub     atomic.Pointer[stub]
}

func (p *stubProvider) setStub(next stub) (err error) {
	if next.Places == nil {
		next.Places = defaultStubPlaces
	}
	for index, place := range next.Places {
		if place.OpeningHours == "" {
			continue
		}
		if next.Places[index].schedule, err = p.calendar.ParseSchedule(place.OpeningHours); err != nil {
			return err
		}
	}
	p.stub.Store(&next)
	return nil
}

func (p *stubProvider) VisitCandidates(ctx context.Context, query search.Query, visit search.CandidateVisitor) error {
	current := p.stub.Load()
	switch {
	case current == nil:
		return p.delegate.VisitCandidates(ctx, query, visit)
	case current.FailureMode == "error":
		return errors.New(`stub provider has failureMode "error"`)
	case current.FailureMode == "hang":
		<-ctx.Done()
		return ctx.Err()
	}
	for index, place := range current.Places {
		visit(place.createCandidate(index, query))
	}
	return nil
}

func (p stubPlace) createCandidate(index int, query search.Query) search.Candidate {
	distanceM := p.WalkMin * search.MetersPerMinute
	point := geo.PointAtBearingAndDistance(query.Start, float64(index)*bearingStepDegrees, float64(distanceM))
	place := dataset.Place{
		Position:    dataset.NewPosition(point),
		ID:          fmt.Sprintf("node/%d", index+1),
		Name:        p.Name,
		Category:    query.Category,
		Subcategory: string(query.Category),
		Address:     p.Address,
		Rating:      p.Rating,
		RatingCount: p.RatingCount,
	}
	candidate := search.Candidate{Place: &search.Place{Place: place, Schedule: p.schedule}, DistanceM: distanceM}
	if !p.IsEstimate {
		candidate.TraceRoute = func() routing.Route { return straightRoute{query.Start, point} }
	}
	return candidate
}

type straightRoute orb.LineString

func (r straightRoute) ListPoints() orb.LineString {
	return orb.LineString(r)
}
