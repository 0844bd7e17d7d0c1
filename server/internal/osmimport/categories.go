package osmimport

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
)

// categoryKeys are in order of precedence.
var categoryKeys = []string{"amenity", "tourism", "shop"}

var categoriesByTag = map[string]map[string]dataset.Category{
	"amenity": {
		"restaurant": dataset.CategoryRestaurant,
		"cafe":       dataset.CategoryCafe,
		"fast_food":  dataset.CategoryFastFood,
		"food_court": dataset.CategoryFastFood,
		"bar":        dataset.CategoryBar,
		"pub":        dataset.CategoryBar,
		"biergarten": dataset.CategoryBar,
		"pharmacy":   dataset.CategoryPharmacy,
		"atm":        dataset.CategoryATM,
		"toilets":    dataset.CategoryToilets,
	},
	"tourism": {
		"hotel":       dataset.CategoryHotel,
		"hostel":      dataset.CategoryHotel,
		"guest_house": dataset.CategoryHotel,
		"motel":       dataset.CategoryHotel,
		"museum":      dataset.CategoryMuseum,
	},
	"shop": {
		"supermarket": dataset.CategoryGrocery,
		"convenience": dataset.CategoryGrocery,
		"greengrocer": dataset.CategoryGrocery,
		"bakery":      dataset.CategoryBakery,
	},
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
	for _, key := range categoryKeys {
		if value := getFirstValue(tags, key); value != "" && categoriesByTag[key][value] != "" {
			return categoriesByTag[key][value], value
		}
	}
	if isBankATM(tags) {
		return dataset.CategoryATM, "atm"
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

func isBankATM(tags osmfile.Tags) bool {
	return tags.HasValue("amenity", "bank") && tags.HasValue("atm", "yes")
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
