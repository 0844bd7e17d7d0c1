package osmimport

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/ratings"
)

// Two elements of one category and name are one place when their bounds, padded by these, intersect.
const (
	nodePaddingM = 3
	areaPaddingM = 15
)

// bankATMRadiusM is the distance within which a mapped ATM is the one that a bank with atm=yes means.
const bankATMRadiusM = 30

func addPlaceElement(finder *duplicateFinder[osmfile.Element], element osmfile.Element) {
	category, subcategory := classifyPlace(element.Tags)
	if category == "" {
		return
	}
	paddingM := float64(areaPaddingM)
	if element.Type == osm.TypeNode {
		paddingM = nodePaddingM
	}
	key := string(category) + "/" + foldName(cmp.Or(getPlaceName(element.Tags), subcategory))
	finder.addItem(element, geo.BoundPad(element.Lines.Bound(), paddingM), key)
}

func getPlaceName(tags osmfile.Tags) string {
	return cmp.Or(tags.Get("name"), tags.Get("brand"), tags.Get("operator"))
}

func buildPlaces(finder *duplicateFinder[osmfile.Element], options Options) []dataset.Place {
	var places, atms, banks []dataset.Place
	for _, group := range finder.listGroups() {
		switch place := createPlace(group, options.CountryCode, options.Ratings); {
		case isBankATM(group[0].Tags):
			place.OpeningHours = group[0].Tags.Get("opening_hours:atm") // The bank's own hours do not apply.
			banks = append(banks, place)
		case place.Category == dataset.CategoryATM:
			atms = append(atms, place)
		default:
			places = append(places, place)
		}
	}
	banks = slices.DeleteFunc(banks, func(bank dataset.Place) bool {
		surroundings := geo.NewBoundAroundPoint(bank.Point(), bankATMRadiusM)
		return slices.ContainsFunc(atms, func(atm dataset.Place) bool { return surroundings.Contains(atm.Point()) })
	})
	return slices.Concat(places, atms, banks)
}

// createPlace takes its ID and position from the first element, which is the node if there is one.
func createPlace(group elementGroup, countryCode string, ratingsByID map[string]ratings.Rating) dataset.Place {
	primary, tags := group[0], group.mergeTags()
	category, subcategory := classifyPlace(primary.Tags)
	place := dataset.Place{
		Position:     dataset.NewPosition(findCenter(primary.Lines, primary.IsClosed)),
		ID:           primary.FormatID(),
		Name:         cmp.Or(getPlaceName(tags), formatLabel(string(category))),
		Category:     category,
		Subcategory:  subcategory,
		Address:      formatAddress(tags, countryCode),
		OpeningHours: tags.Get("opening_hours"),
	}
	for _, element := range group {
		if rating, isRated := ratingsByID[element.FormatID()]; isRated {
			place.Rating, place.RatingCount = &rating.Value, rating.Count
			break
		}
	}
	return place
}
