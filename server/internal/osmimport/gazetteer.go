package osmimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/simplify"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
)

// lineToleranceDegrees simplifies the stored lines by about 2 m.
const lineToleranceDegrees = 0.00002

// mergeDistancesM is the widest gap between two elements of one name that are the same feature.
var mergeDistancesM = map[dataset.FeatureType]float64{
	dataset.FeatureStation: 600, dataset.FeatureMetro: 600, dataset.FeatureStop: 400, dataset.FeatureStreet: 600,
	dataset.FeatureSquare: 600, dataset.FeatureDistrict: 1000, dataset.FeaturePark: 200, dataset.FeatureLandmark: 100,
	dataset.FeaturePlace: 30, dataset.FeatureAddress: 200,
}

type gazetteerBuilder struct {
	countryCode string
	named       *duplicateFinder
	addresses   *duplicateFinder
}

func newGazetteerBuilder(countryCode string) *gazetteerBuilder {
	return &gazetteerBuilder{countryCode, newDuplicateFinder(), newDuplicateFinder()}
}

func hasAddress(tags osmfile.Tags) bool {
	return tags.IsSet("addr:housenumber") && getStreet(tags) != ""
}

func (b *gazetteerBuilder) addElement(element osmfile.Element) {
	padBound := func(featureType dataset.FeatureType) orb.Bound {
		return geo.BoundPad(element.Lines.Bound(), mergeDistancesM[featureType]/2)
	}
	if hasAddress(element.Tags) {
		key := strings.ToLower(formatAddress(element.Tags, b.countryCode))
		b.addresses.addElement(element, padBound(dataset.FeatureAddress), key)
	}
	if featureType, _ := classifyFeature(element.Tags); featureType != "" {
		b.named.addElement(element, padBound(featureType), listMergeKeys(featureType, element.Tags)...)
	}
}

func listMergeKeys(featureType dataset.FeatureType, tags osmfile.Tags) []string {
	keys := []string{getLocalName(tags)}
	switch featureType {
	case dataset.FeatureStation: // The node and the building of a station often share only a secondary name.
		keys = listNames(tags)
	case dataset.FeatureSquare: // The streets around a square carry its name.
		featureType = dataset.FeatureStreet
	default:
	}
	for index, name := range keys {
		keys[index] = string(featureType) + "/" + strings.ToLower(name)
	}
	return keys
}

// buildFeatures returns the features whose center is inside bounds.
func (b *gazetteerBuilder) buildFeatures(bounds orb.Bound) []dataset.Feature {
	var features []dataset.Feature
	for _, group := range b.named.listGroups() {
		features = append(features, b.createNamedFeature(group))
	}
	for _, group := range b.addresses.listGroups() {
		features = append(features, b.createAddressFeature(group))
	}
	assignDistricts(features)
	return slices.DeleteFunc(features, func(feature dataset.Feature) bool { return !bounds.Contains(feature.Point()) })
}

func (b *gazetteerBuilder) createNamedFeature(group elementGroup) dataset.Feature {
	slices.SortStableFunc(group, func(left, right osmfile.Element) int {
		return cmp.Compare(geo.Length(right.Lines), geo.Length(left.Lines))
	})
	largest, tags := group[0], group.mergeTags()
	names := listNames(tags)
	feature := dataset.Feature{
		Label:     names[0],
		Address:   formatAddress(tags, b.countryCode),
		Keywords:  getKeywords(tags),
		IsNotable: tags.IsSet("wikidata") || tags.IsSet("wikipedia"),
		IsArea:    largest.IsClosed,
	}
	if len(names) > 1 {
		feature.OtherNames = names[1:]
	}
	feature.Type, feature.TypeLabel = classifyFeature(tags)

	lines := largest.Lines
	if feature.Type == dataset.FeatureStreet {
		lines, feature.IsArea = nil, false
		for _, element := range group {
			lines = append(lines, element.Lines...)
		}
	}
	lines = spatial.JoinLines(lines)
	feature.Position = dataset.NewPosition(findCenter(lines, feature.IsArea))
	if geo.Length(lines) > 0 {
		feature.Lines = simplify.DouglasPeucker(lineToleranceDegrees).MultiLineString(lines)
	}
	return feature
}

func (b *gazetteerBuilder) createAddressFeature(group elementGroup) dataset.Feature {
	return dataset.Feature{
		Position:  dataset.NewPosition(findCenter(group[0].Lines, group[0].IsClosed)),
		Type:      dataset.FeatureAddress,
		TypeLabel: "Address",
		Label:     formatAddress(group[0].Tags, b.countryCode),
		Keywords:  getKeywords(group.mergeTags()),
	}
}

func getKeywords(tags osmfile.Tags) string {
	return strings.TrimSpace(tags.Get("addr:postcode") + " " + tags.Get("addr:city"))
}
