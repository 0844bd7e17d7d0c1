package main

import (
	"fmt"
	"strings"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/search"
)

func formatSummary(data *dataset.Dataset, calendar *hours.Calendar, ratingRowCount int) string {
	const rowFormat = "%-12v %8v %12v %8v\n"
	var summary strings.Builder
	var total search.Coverage
	catalog := search.NewCatalog(data.Places, calendar)

	fmt.Fprintf(&summary, rowFormat, "Category", "Places", "With hours", "Rated")
	for _, category := range dataset.Categories {
		coverage := catalog.GetCoverage(category)
		fmt.Fprintf(&summary, rowFormat, category, coverage.PlaceCount, coverage.WithHoursCount, coverage.WithRatingCount)
		total.WithHoursCount += coverage.WithHoursCount
		total.WithRatingCount += coverage.WithRatingCount
		total.UnparsedHoursCount += coverage.UnparsedHoursCount
	}
	fmt.Fprintf(&summary, rowFormat, "Total", len(data.Places), total.WithHoursCount, total.WithRatingCount)
	fmt.Fprintf(&summary, "Gazetteer: %d entries. Walking graph: %d paths.\n",
		len(data.Features), len(data.Graph.Paths))
	fmt.Fprintf(&summary, "%d of %d opening_hours values could not be parsed and are unknown.\n",
		total.UnparsedHoursCount, total.UnparsedHoursCount+total.WithHoursCount)
	if !calendar.HasHolidays() {
		fmt.Fprintf(&summary, "--country %s has no holiday calendar: values that use PH are unknown.\n",
			data.Region.CountryCode)
	}
	if unusedCount := ratingRowCount - total.WithRatingCount; unusedCount > 0 {
		fmt.Fprintf(&summary, "%d of %d ratings match no place.\n", unusedCount, ratingRowCount)
	}
	return summary.String()
}
