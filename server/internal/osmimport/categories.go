package osmimport

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
)

// categoryRules are in order of precedence.
var categoryRules = []struct {
	category dataset.Category
	key      string
	values   []string
}{
	{dataset.CategoryRestaurant, "amenity", []string{"restaurant"}},
	{dataset.CategoryCafe, "amenity", []string{"cafe"}},
	{dataset.CategoryFastFood, "amenity", []string{"fast_food", "food_court"}},
	{dataset.CategoryBar, "amenity", []string{"bar", "pub", "biergarten"}},
	{dataset.CategoryPharmacy, "amenity", []string{"pharmacy"}},
	{dataset.CategoryATM, "amenity", []string{"atm"}},
	{dataset.CategoryToilets, "amenity", []string{"toilets"}},
	{dataset.CategoryHotel, "tourism", []string{"hotel", "hostel", "guest_house", "motel"}},
	{dataset.CategoryMuseum, "tourism", []string{"museum"}},
	{dataset.CategoryGrocery, "shop", []string{"supermarket", "convenience", "greengrocer"}},
	{dataset.CategoryBakery, "shop", []string{"bakery"}},
}

var (
	inactiveShops = []string{"", "no", "vacant", "disused", "closed", "empty"}
	// irregularLabels are the tag values whose label is not the value with a capital letter.
	irregularLabels = map[string]string{"cafe": "Café", "atm": "ATM"}
)

// classifyPlace returns an empty category for an element that is not a place.
func classifyPlace(tags osmfile.Tags) (category dataset.Category, subcategory string) {
	if isDisused(tags) || tags.HasValue("access", "private", "no") {
		return "", ""
	}
	for _, rule := range categoryRules {
		if value := getFirstValue(tags, rule.key); slices.Contains(rule.values, value) {
			return rule.category, value
		}
	}
	switch shop := getFirstValue(tags, "shop"); {
	case slices.Contains(inactiveShops, shop):
		return "", ""
	case shop == "yes":
		return dataset.CategoryShop, "shop"
	default:
		return dataset.CategoryShop, shop
	}
}

func isDisused(tags osmfile.Tags) bool {
	return tags.IsSet("disused") || tags.IsSet("abandoned")
}

// getFirstValue returns "cafe" for amenity=cafe;bar.
func getFirstValue(tags osmfile.Tags, key string) string {
	value, _, _ := strings.Cut(tags.Get(key), ";")
	return strings.TrimSpace(value)
}

// formatLabel converts a non-empty tag value such as fast_food to "Fast food".
func formatLabel(value string) string {
	letters := []rune(strings.ReplaceAll(value, "_", " "))
	letters[0] = unicode.ToUpper(letters[0])
	return cmp.Or(irregularLabels[value], string(letters))
}
