package osmimport

import (
	"cmp"
	"slices"
	"strings"

	"nearfoot/server/internal/osmfile"
)

// numberFirstCountries write "13 High Street" instead of "Bulevardi 13".
var numberFirstCountries = []string{"AU", "CA", "FR", "GB", "IE", "IN", "LU", "MC", "NZ", "SG", "US", "ZA"}

func getStreet(tags osmfile.Tags) string {
	return cmp.Or(tags.Get("addr:street"), tags.Get("addr:place"))
}

// formatAddress returns the street with its house number, or "" when tags name no street.
func formatAddress(tags osmfile.Tags, countryCode string) string {
	street, houseNumber := getStreet(tags), tags.Get("addr:housenumber")
	if street == "" || houseNumber == "" {
		return street
	}
	if country, _, _ := strings.Cut(countryCode, "-"); slices.Contains(numberFirstCountries, country) {
		return houseNumber + " " + street
	}
	return street + " " + houseNumber
}
