// Package osmimport builds a dataset from an OpenStreetMap extract.
package osmimport

import (
	"cmp"
	"context"
	"errors"
	"io"
	"slices"
	"sync"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/ratings"
)

const graphQueueLength = 1024

var errNoPlaces = errors.New("extract has no place inside the bounds; the order of --bbox is west,south,east,north")

// Options describe the region of an extract.
type Options struct {
	RegionName  string
	TimeZone    string
	CountryCode string
	// Bounds defaults to the header's bounding box, then to the extent of the places.
	Bounds *orb.Bound
	// Ratings maps place IDs to ratings. It can be nil.
	Ratings map[string]ratings.Rating
}

// BuildDataset reads the places, the gazetteer and the walking graph from a PBF file.
func BuildDataset(ctx context.Context, file io.ReadSeeker, options Options) (*dataset.Dataset, error) {
	graph, gazetteer := newGraphBuilder(), newGazetteerBuilder(options.CountryCode)
	placeFinder := newDuplicateFinder[osmfile.Element]()

	// The graph takes as long to build as everything else, so it has its own goroutine.
	var tasks sync.WaitGroup
	defer tasks.Wait()
	graphElements := make(chan osmfile.Element, graphQueueLength)
	tasks.Go(func() {
		for element := range graphElements {
			graph.addElement(element)
		}
		sortVertices(&graph.graph)
	})
	headerBounds, err := osmfile.ScanElements(ctx, file, osmfile.Options{
		Bounds:     options.Bounds,
		IsSelected: isRelevant,
		VisitElement: func(element osmfile.Element) {
			graphElements <- element
			addPlaceElement(placeFinder, element)
			gazetteer.addElement(element)
		},
	})
	close(graphElements)
	if err != nil {
		return nil, err
	}

	places := buildPlaces(placeFinder, options)
	placePoints := make(orb.MultiPoint, len(places))
	for index, place := range places {
		placePoints[index] = place.Point()
	}
	bounds := *cmp.Or(options.Bounds, headerBounds, new(placePoints.Bound()))
	places = slices.DeleteFunc(places, func(place dataset.Place) bool { return !bounds.Contains(place.Point()) })
	if len(places) == 0 {
		return nil, errNoPlaces
	}

	features := gazetteer.buildFeatures(bounds)
	tasks.Wait()

	region := dataset.Region{
		Name: options.RegionName, Bounds: bounds, TimeZone: options.TimeZone, CountryCode: options.CountryCode,
	}
	return &dataset.Dataset{Region: region, Places: places, Features: features, Graph: graph.graph}, nil
}

func isRelevant(tags osmfile.Tags) bool {
	category, _ := classifyPlace(tags)
	return category != "" || isWalkable(tags) || isBarrier(tags) || hasAddress(tags) || getLocalName(tags) != ""
}
