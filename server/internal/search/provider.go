package search

import (
	"context"
	"errors"
	"math"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/routing"
	"nearfoot/server/internal/spatial"
)

const (
	// MetersPerMinute is the walking speed.
	MetersPerMinute = 80
	// detourFactor converts a straight line to an estimated walk.
	detourFactor        = 1.3
	estimateCellDegrees = 0.01
)

// Candidate is a place with the walk to it.
type Candidate struct {
	*Place
	DistanceM int
	// TraceRoute is nil for an estimated walk. It is valid only during the call that received the Candidate.
	TraceRoute func() routing.Route
}

// CandidateVisitor returns the walking time in minutes above which it needs no more candidates.
type CandidateVisitor func(Candidate) (maxWalkMin int)

// Provider finds the places of a category around a start point.
type Provider interface {
	// VisitCandidates visits at least every place within the latest maxWalkMin, in any order.
	VisitCandidates(ctx context.Context, query Query, visit CandidateVisitor) error
}

// RouteProvider is the Provider that walks the pedestrian graph.
type RouteProvider struct {
	indexes map[dataset.Category]*categoryIndex
}

type categoryIndex struct {
	places       []Place
	destinations *routing.Destinations
	grid         *spatial.Grid
}

// NewRouteProvider snaps the places of catalog to graph.
func NewRouteProvider(catalog Catalog, graph dataset.Graph) *RouteProvider {
	network := routing.NewNetwork(graph)
	provider := &RouteProvider{indexes: map[dataset.Category]*categoryIndex{}}
	var tasks sync.WaitGroup
	for category, places := range catalog {
		index := &categoryIndex{places: places, grid: spatial.NewGrid(estimateCellDegrees)}
		provider.indexes[category] = index
		points := make([]orb.Point, len(places))
		for placeIndex, place := range places {
			points[placeIndex] = place.Point()
			index.grid.Insert(placeIndex, place.Point().Bound())
		}
		tasks.Go(func() { index.destinations = network.SnapDestinations(points) })
	}
	tasks.Wait()
	return provider
}

// VisitCandidates implements Provider. It estimates the walks when the start is far from every way.
func (p *RouteProvider) VisitCandidates(ctx context.Context, query Query, visit CandidateVisitor) error {
	index, hasPlaces := p.indexes[query.Category]
	if !hasPlaces {
		return nil
	}
	err := index.destinations.VisitWalks(ctx, query.Start, getLimitM(query.MaxWalkMin), func(walk routing.Walk) float64 {
		place := &index.places[walk.DestinationIndex]
		return getLimitM(visit(Candidate{place, int(math.Round(walk.DistanceM)), walk.TraceRoute}))
	})
	if !errors.Is(err, routing.ErrStartOffNetwork) {
		return err
	}
	for placeIndex := range index.grid.FindNear(query.Start, getLimitM(query.MaxWalkMin)) {
		place := &index.places[placeIndex]
		visit(Candidate{Place: place, DistanceM: int(math.Round(geo.Distance(query.Start, place.Point()) * detourFactor))})
	}
	return nil
}

// getLimitM returns the longest distance that rounds to a walk of walkMin minutes.
func getLimitM(walkMin int) float64 {
	return float64(walkMin*MetersPerMinute) + 0.5
}

func getWalkMin(distanceM int) int {
	return max(1, (distanceM+MetersPerMinute-1)/MetersPerMinute)
}
