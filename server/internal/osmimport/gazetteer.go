package osmimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
)

// lineToleranceDegrees simplifies the stored lines by about 2 m.
const lineToleranceDegrees = 0.00002

// maxAddressNameCount limits how many names of its street an address repeats.
const maxAddressNameCount = 3

// mergeDistancesM is the widest gap between two elements of one name that are the same feature.
var mergeDistancesM = map[dataset.FeatureType]float64{
	dataset.FeatureStation: 600, dataset.FeatureMetro: 600, dataset.FeatureStop: 400, dataset.FeatureStreet: 600,
	dataset.FeatureSquare: 600, dataset.FeatureDistrict: 1000, dataset.FeaturePark: 200, dataset.FeatureLandmark: 100,
	dataset.FeaturePlace: 30, dataset.FeatureAddress: 200,
}

type gazetteerBuilder struct {
	countryCode    string
	named          *duplicateFinder[osmfile.Element]
	addresses      *duplicateFinder[addressPoint]
	municipalities municipalityList
	postcodes      postcodePoints
}

// addressPoint is all that is kept of an element with an address, because a city has so many.
type addressPoint struct {
	label, street, keywords string
	center                  orb.Point
}

func newGazetteerBuilder(countryCode string) *gazetteerBuilder {
	return &gazetteerBuilder{
		countryCode: countryCode,
		named:       newDuplicateFinder[osmfile.Element](),
		addresses:   newDuplicateFinder[addressPoint](),
		postcodes:   postcodePoints{},
	}
}

func hasAddress(tags osmfile.Tags) bool {
	return tags.IsSet("addr:housenumber") && getStreet(tags) != ""
}

func (b *gazetteerBuilder) addElement(element osmfile.Element) {
	if isMunicipality(element.Tags) {
		b.municipalities.addElement(element)
		return
	}
	b.postcodes.addElement(element)
	padBound := func(featureType dataset.FeatureType) orb.Bound {
		return geo.BoundPad(element.Lines.Bound(), mergeDistancesM[featureType]/2)
	}
	if hasAddress(element.Tags) {
		label := formatAddress(element.Tags, b.countryCode)
		address := addressPoint{
			label,
			getStreet(element.Tags),
			getKeywords(element.Tags),
			findCenter(element.Lines, element.IsClosed),
		}
		b.addresses.addItem(address, padBound(dataset.FeatureAddress), strings.ToLower(label))
	}
	if featureType, _ := classifyFeature(element.Tags); featureType != "" {
		b.named.addItem(element, padBound(featureType), listMergeKeys(featureType, element.Tags)...)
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
		keys[index] = string(featureType) + "/" + foldName(name)
	}
	return keys
}

// buildFeatures returns the features whose center is inside bounds.
func (b *gazetteerBuilder) buildFeatures(bounds orb.Bound) []dataset.Feature {
	namedGroups, addressGroups := b.named.listGroups(), b.addresses.listGroups()
	features := make([]dataset.Feature, 0, len(namedGroups)+len(addressGroups)+len(b.postcodes))
	var stationBuildings []dataset.Feature
	namesByStreet := map[string][]string{}
	for _, group := range namedGroups {
		feature := b.createNamedFeature(group)
		if feature.Type == dataset.FeatureStation && !elementGroup(group).mergeTags().IsSet("railway") {
			stationBuildings = append(stationBuildings, feature)
			continue
		}
		if feature.Type == dataset.FeatureStreet && len(feature.OtherNames) > 0 {
			namesByStreet[getLocalName(group[0].Tags)] = listFeatureNames(feature)
		}
		features = append(features, feature)
	}
	features = mergeStationBuildings(features, stationBuildings)
	for _, group := range addressGroups {
		features = append(features, createAddressFeature(group, namesByStreet[group[0].street]))
	}
	features = append(features, b.postcodes.listFeatures()...)
	assignDistricts(features, b.municipalities)
	return slices.DeleteFunc(features, func(feature dataset.Feature) bool { return !bounds.Contains(feature.Point()) })
}

func (b *gazetteerBuilder) createNamedFeature(group elementGroup) dataset.Feature {
	slices.SortStableFunc(group, func(left, right osmfile.Element) int {
		return cmp.Compare(planar.Length(right.Lines), planar.Length(left.Lines))
	})
	largest, tags := group[0], group.mergeTags()
	names := listNames(tags)
	feature := dataset.Feature{
		Label:     names[0],
		Address:   formatAddress(tags, b.countryCode),
		Keywords:  getKeywords(tags),
		IsNotable: tags.IsNotable(),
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
	if planar.Length(lines) > 0 {
		feature.Lines = simplify.DouglasPeucker(lineToleranceDegrees).MultiLineString(lines)
	}
	return feature
}

func createAddressFeature(group []addressPoint, streetNames []string) dataset.Feature {
	var otherNames []string
	for _, name := range streetNames[:min(len(streetNames), maxAddressNameCount)] {
		if name != group[0].street {
			otherNames = append(otherNames, strings.Replace(group[0].label, group[0].street, name, 1))
		}
	}
	mostComplete := slices.MaxFunc(group, func(left, right addressPoint) int {
		return cmp.Compare(len(left.keywords), len(right.keywords))
	})
	return dataset.Feature{
		Position:   dataset.NewPosition(group[0].center),
		Type:       dataset.FeatureAddress,
		TypeLabel:  "Address",
		Label:      group[0].label,
		OtherNames: otherNames,
		Keywords:   mostComplete.keywords,
	}
}

func getKeywords(tags osmfile.Tags) string {
	return strings.TrimSpace(tags.Get("addr:postcode") + " " + tags.Get("addr:city"))
}
