package search

import (
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
)

// Place is a dataset.Place with its hours parsed.
type Place struct {
	dataset.Place
	// Schedule is nil when the hours are unknown.
	Schedule *hours.Schedule
}

// Catalog holds the places of each category.
type Catalog map[dataset.Category][]Place

// Coverage tells how complete the data of a category is.
type Coverage struct {
	PlaceCount      int
	WithHoursCount  int
	WithRatingCount int
	// UnparsedHoursCount counts the places whose opening_hours value is present but unknown.
	UnparsedHoursCount int
}

// NewCatalog groups places and parses each distinct opening_hours value once.
func NewCatalog(places []dataset.Place, calendar *hours.Calendar) Catalog {
	catalog := Catalog{}
	schedules := map[string]*hours.Schedule{}
	for _, place := range places {
		schedule, isParsed := schedules[place.OpeningHours]
		if !isParsed {
			schedule, _ = calendar.ParseSchedule(place.OpeningHours) // A value that does not parse is unknown.
			schedules[place.OpeningHours] = schedule
		}
		catalog[place.Category] = append(catalog[place.Category], Place{place, schedule})
	}
	return catalog
}

// GetCoverage counts the places of category.
func (c Catalog) GetCoverage(category dataset.Category) Coverage {
	coverage := Coverage{PlaceCount: len(c[category])}
	for _, place := range c[category] {
		if place.Schedule != nil {
			coverage.WithHoursCount++
		} else if place.OpeningHours != "" {
			coverage.UnparsedHoursCount++
		}
		if place.Rating != nil {
			coverage.WithRatingCount++
		}
	}
	return coverage
}
