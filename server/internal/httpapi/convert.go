package httpapi

import (
	"github.com/paulmach/orb"
	"github.com/twpayne/go-polyline"

	"nearfoot/server/api"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/search"
)

var polylineCodec = polyline.Codec{Dim: 2, Scale: 1e5}

func convertSearchRequest(request *api.SearchRequest) search.Query {
	return search.Query{
		Start:      orb.Point{request.StartLon, request.StartLat},
		Category:   dataset.Category(request.PlaceType),
		MaxWalkMin: request.MaxWalkMin,
		Filters:    search.Filters{OpenNow: request.OpenNow, MinOpenMin: request.MinOpenMin, MinRating: request.MinRating},
	}
}

func convertResults(outcome search.Outcome) []api.PlaceResult {
	converted := make([]api.PlaceResult, len(outcome.Results))
	for index, result := range outcome.Results {
		converted[index] = convertResult(&outcome, result)
	}
	return converted
}

func convertResult(outcome *search.Outcome, result search.Result) api.PlaceResult {
	place := api.PlaceResult{
		PlaceID:     result.ID,
		Name:        result.Name,
		Category:    api.Category(result.Category),
		Subcategory: result.Subcategory,
		Lat:         result.Lat,
		Lon:         result.Lon,
		Address:     convertZeroToNil(result.Address),
		Rating:      result.Rating,
		RatingCount: result.RatingCount,
		DistanceM:   result.DistanceM,
		WalkMin:     result.WalkMin,
		WalkSource:  api.PlaceResultWalkSourceEstimate,
	}
	if result.Route != nil {
		place.WalkSource, place.RoutePolyline = api.PlaceResultWalkSourceRoute, new(encodeRoute(result.Route.ListPoints()))
	}
	if status := outcome.GetStatus(result); status != nil {
		place.IsOpenNow, place.IsOpenOnArrival = &status.IsOpenNow, &status.IsOpenOnArrival
		place.IsAlwaysOpen = status.IsAlwaysOpen
		place.ClosesAt, place.OpensAt = convertZeroToNil(status.ClosesAt), convertZeroToNil(status.OpensAt)
		place.WeeklyHours = new(convertIntervals(result.Schedule.ListIntervals(outcome.Week)))
	}
	return place
}

func convertIntervals(intervals []hours.Interval) []api.OpeningInterval {
	converted := make([]api.OpeningInterval, len(intervals))
	for index, interval := range intervals {
		converted[index] = api.OpeningInterval{Day: int(interval.Weekday), Open: interval.Open, Close: interval.Close}
	}
	return converted
}

func convertZeroToNil[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

func encodeRoute(route orb.LineString) string {
	latLons := make([]float64, 0, 2*len(route))
	for _, point := range route {
		latLons = append(latLons, point.Lat(), point.Lon())
	}
	encoded, _ := polylineCodec.EncodeFlatCoords(make([]byte, 0, 2*len(latLons)), latLons) // Only an odd length fails.
	return string(encoded)
}

func convertExcludedCounts(counts map[search.Exclusion]int) *api.ExcludedCounts {
	if counts == nil {
		return nil
	}
	return &api.ExcludedCounts{
		Closed:         counts[search.ExcludedClosed],
		BelowMinOpen:   counts[search.ExcludedBelowMinOpen],
		HoursUnknown:   counts[search.ExcludedHoursUnknown],
		BelowMinRating: counts[search.ExcludedBelowMinRating],
		Unrated:        counts[search.ExcludedUnrated],
	}
}

func convertQuota(balance quota.Quota) api.Quota {
	return api.Quota{
		InstallID:   balance.InstallID.UUID,
		FreeLeft:    balance.FreeLeft,
		SubActive:   balance.SubActive,
		PeriodStart: balance.PeriodStart,
		PeriodEnd:   balance.PeriodEnd,
		MonthlyLeft: balance.MonthlyLeft,
		PackLeft:    balance.PackLeft,
		UpdatedAt:   balance.UpdatedAt,
	}
}

func createQuotaResponse(balance quota.Quota) api.CurrentQuotaJSONResponse {
	return api.CurrentQuotaJSONResponse(convertQuota(balance))
}

func convertSuggestions(suggestions []geocode.Suggestion) []api.Suggestion {
	converted := make([]api.Suggestion, len(suggestions))
	for index, suggestion := range suggestions {
		converted[index] = api.Suggestion{
			Label:          suggestion.Label,
			SecondaryLabel: suggestion.SecondaryLabel,
			FeatureType:    api.SuggestionFeatureType(suggestion.Type),
			Lat:            suggestion.Point.Lat(),
			Lon:            suggestion.Point.Lon(),
		}
	}
	return converted
}

func convertRegion(region dataset.Region, catalog search.Catalog) api.Region {
	bounds := region.Bounds
	converted := api.Region{
		Name:     region.Name,
		TimeZone: region.TimeZone,
		Bounds:   api.Bounds{West: bounds.Left(), South: bounds.Bottom(), East: bounds.Right(), North: bounds.Top()},
	}
	for _, category := range dataset.Categories {
		coverage := catalog.GetCoverage(category)
		converted.Categories = append(converted.Categories, api.CategoryCoverage{
			ID:              api.Category(category),
			PlaceCount:      coverage.PlaceCount,
			WithHoursCount:  coverage.WithHoursCount,
			WithRatingCount: coverage.WithRatingCount,
		})
	}
	return converted
}
