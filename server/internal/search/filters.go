package search

import (
	"time"

	"nearfoot/server/internal/hours"
)

// Filters are the optional conditions of a search.
type Filters struct {
	OpenNow    bool
	MinOpenMin *int
	MinRating  *float64
}

// Exclusion is the reason why a filter removed a place.
type Exclusion int

// The exclusions. A place that fails on both hours and rating is excluded for its hours.
const (
	notExcluded Exclusion = iota
	ExcludedClosed
	ExcludedBelowMinOpen
	ExcludedHoursUnknown
	ExcludedBelowMinRating
	ExcludedUnrated
)

func (f Filters) needsHours() bool {
	return f.OpenNow || f.MinOpenMin != nil
}

// checkHours applies when needsHours is true. status is nil for unknown hours.
func (f Filters) checkHours(status *hours.Status, arrival time.Time) Exclusion {
	switch {
	case status == nil:
		return ExcludedHoursUnknown
	case f.OpenNow && !status.IsOpenNow:
		return ExcludedClosed
	case f.MinOpenMin == nil || status.IsAlwaysOpen:
		return notExcluded
	case !status.IsOpenNow && !status.IsOpenOnArrival:
		return ExcludedClosed
	case status.ClosesAt.Sub(arrival) < time.Duration(*f.MinOpenMin)*time.Minute:
		return ExcludedBelowMinOpen
	}
	return notExcluded
}

func (f Filters) checkRating(rating *float64) Exclusion {
	switch {
	case f.MinRating == nil:
		return notExcluded
	case rating == nil:
		return ExcludedUnrated
	case *rating < *f.MinRating:
		return ExcludedBelowMinRating
	}
	return notExcluded
}
