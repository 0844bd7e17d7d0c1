package osmimport

import (
	"maps"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
)

const postcodeLabel = "Postcode"

// postcodePoints holds the positions of the elements that have each postcode.
type postcodePoints map[string][]orb.Point

func (p postcodePoints) addElement(element osmfile.Element) {
	if postcode := strings.ToUpper(getFirstValue(element.Tags, "addr:postcode")); postcode != "" {
		p[postcode] = append(p[postcode], element.Lines.Bound().Center())
	}
}

func (p postcodePoints) listFeatures() []dataset.Feature {
	var features []dataset.Feature
	for _, postcode := range slices.Sorted(maps.Keys(p)) {
		features = append(features, dataset.Feature{
			Position:  dataset.NewPosition(findMedianPoint(p[postcode])),
			Type:      dataset.FeatureDistrict,
			TypeLabel: postcodeLabel,
			Label:     postcode,
		})
	}
	return features
}

// findMedianPoint is not moved by a distant element with a mistyped postcode, as the centroid would be.
func findMedianPoint(points []orb.Point) orb.Point {
	lons, lats := make([]float64, len(points)), make([]float64, len(points))
	for index, point := range points {
		lons[index], lats[index] = point.Lon(), point.Lat()
	}
	slices.Sort(lons)
	slices.Sort(lats)
	return orb.Point{lons[len(lons)/2], lats[len(lats)/2]}
}
