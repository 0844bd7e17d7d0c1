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

	"nearfoot/server/internal/contraction"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/ratings"
)

const elementQueueLength = 8192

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
	headerBounds, err := scanInParallel(ctx, file, options.Bounds, graph.addElement, func(element osmfile.Element) {
		addPlaceElement(placeFinder, element)
		gazetteer.addElement(element)
	})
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

	data := &dataset.Dataset{Places: places, Region: dataset.Region{
		Name: options.RegionName, Bounds: bounds, TimeZone: options.TimeZone, CountryCode: options.CountryCode,
	}}
	var tasks sync.WaitGroup
	tasks.Go(func() { data.Graph = contraction.ContractGraph(graph.graph) })
	tasks.Go(func() { data.Features = gazetteer.buildFeatures(bounds) })
	tasks.Wait()
	return data, nil
}

// scanInParallel passes every relevant element, in order, to each visitor on that visitor's own goroutine.
func scanInParallel(
	ctx context.Context, file io.ReadSeeker, bounds *orb.Bound, visitors ...func(osmfile.Element),
) (headerBounds *orb.Bound, err error) {
	var tasks sync.WaitGroup
	queues := make([]chan osmfile.Element, len(visitors))
	for index, visitElement := range visitors {
		queues[index] = make(chan osmfile.Element, elementQueueLength)
		tasks.Go(func() {
			for element := range queues[index] {
				visitElement(element)
			}
		})
	}
	headerBounds, err = osmfile.ScanElements(ctx, file, osmfile.Options{
		Bounds:             bounds,
		IsSelectedBoundary: isMunicipality,
		IsSelected:         isRelevant,
		VisitElement: func(element osmfile.Element) {
			for _, queue := range queues {
				queue <- element
			}
		},
	})
	for _, queue := range queues {
		close(queue)
	}
	tasks.Wait()
	return headerBounds, err
}

func isRelevant(tags osmfile.Tags) bool {
	category, _ := classifyPlace(tags)
	return category != "" || isWalkable(tags) || isBarrier(tags) || hasAddress(tags) || getLocalName(tags) != ""
}
