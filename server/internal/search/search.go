// Package search finds the places that a walker can reach in time and that pass the filters.
package search

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/routing"
)

const maxResultCount = 10

// ErrOutsideRegion means that the dataset does not cover the start point.
var ErrOutsideRegion = errors.New("startLat and startLon are outside the bounds of the region")

// Query is one search.
type Query struct {
	Filters
	Start      orb.Point
	Category   dataset.Category
	MaxWalkMin int
}

// Result is a place that passed every filter.
type Result struct {
	*Place
	DistanceM int
	WalkMin   int
	// Route is nil for an estimated walk.
	Route routing.Route
}

// Outcome is the answer to a Query.
type Outcome struct {
	Results []Result
	// ExcludedCounts is nil for a full list, because that search stops before it has seen every place.
	ExcludedCounts map[Exclusion]int
	// SearchedAt is the time at which the hours are evaluated, and Week holds the days around it.
	SearchedAt time.Time
	Week       *hours.Week
}

// Service runs searches in one region.
type Service struct {
	Bounds   orb.Bound
	Calendar *hours.Calendar
	Provider Provider
	Now      func() time.Time
}

// FindPlaces returns up to 10 places, ordered by walking time, rating, distance and ID.
func (s *Service) FindPlaces(ctx context.Context, query Query) (Outcome, error) {
	if !s.Bounds.Contains(query.Start) {
		return Outcome{}, ErrOutsideRegion
	}
	outcome := Outcome{
		Results:        make([]Result, 0, maxResultCount),
		ExcludedCounts: map[Exclusion]int{},
		SearchedAt:     s.Now().Truncate(time.Minute),
	}
	outcome.Week = s.Calendar.GetWeek(outcome.SearchedAt)

	maxWalkMin := query.MaxWalkMin
	err := s.Provider.VisitCandidates(ctx, query, func(candidate Candidate) int {
		if getWalkMin(candidate.DistanceM) <= maxWalkMin {
			outcome.addCandidate(candidate, query.Filters)
		}
		if len(outcome.Results) == maxResultCount {
			// Only a place that ties with the last one in minutes can still enter, by its rating.
			maxWalkMin = outcome.Results[maxResultCount-1].WalkMin
		}
		return maxWalkMin
	})
	if err != nil {
		return Outcome{}, fmt.Errorf("find candidates: %w", err)
	}

	if len(outcome.Results) == maxResultCount {
		outcome.ExcludedCounts = nil
	}
	return outcome, nil
}

// GetStatus evaluates the hours of result for its arrival. It returns nil when they are unknown.
func (o *Outcome) GetStatus(result Result) *hours.Status {
	if result.Schedule == nil {
		return nil
	}
	return new(result.Schedule.GetStatus(o.Week, o.getArrival(result)))
}

func (o *Outcome) getArrival(result Result) time.Time {
	return o.SearchedAt.Add(time.Duration(result.WalkMin) * time.Minute)
}

// addCandidate counts candidate as excluded, or inserts it in order if it is among the best so far.
func (o *Outcome) addCandidate(candidate Candidate, filters Filters) {
	result := Result{Place: candidate.Place, DistanceM: candidate.DistanceM, WalkMin: getWalkMin(candidate.DistanceM)}
	exclusion := filters.checkRating(result.Rating)
	if filters.needsHours() {
		exclusion = cmp.Or(filters.checkHours(o.GetStatus(result), o.getArrival(result)), exclusion)
	}
	if exclusion != notExcluded {
		o.ExcludedCounts[exclusion]++
		return
	}

	index, _ := slices.BinarySearchFunc(o.Results, result, compareResults)
	if index == maxResultCount {
		return
	}
	if candidate.TraceRoute != nil {
		result.Route = candidate.TraceRoute()
	}
	o.Results = slices.Insert(o.Results[:min(len(o.Results), maxResultCount-1)], index, result)
}

func compareResults(left, right Result) int {
	getRating := func(result Result) float64 {
		if result.Rating == nil {
			return -1
		}
		return *result.Rating
	}
	return cmp.Or(
		cmp.Compare(left.WalkMin, right.WalkMin),
		cmp.Compare(getRating(right), getRating(left)),
		cmp.Compare(left.DistanceM, right.DistanceM),
		cmp.Compare(left.ID, right.ID),
	)
}
