package geocode

import (
	"slices"
	"strings"

	"nearfoot/server/internal/words"
)

const maxFallbackCount = 8

// listFallbackQueries returns ever shorter forms of a pasted address, which often holds a country, a
// postcode, a flat or a house number that the gazetteer lacks.
func listFallbackQueries(text string) []string {
	var queries []string
	parts := strings.Split(text, ",")
	isHouseNumberLast := len(parts) > 2 && words.IsNumber(strings.TrimSpace(parts[len(parts)-1])) &&
		!slices.ContainsFunc(words.SplitText(parts[0]+" "+parts[1]), words.IsNumber)
	for len(parts) > 1 {
		if isHouseNumberLast && len(parts) > 2 { // As in "Country, City, Street, 13".
			parts = parts[1:]
		} else {
			parts = parts[:len(parts)-1]
		}
		queries = append(queries, strings.Join(parts, ","))
	}

	remaining := words.SplitText(parts[0])
	numberIndex := slices.IndexFunc(remaining, words.IsNumber)
	if numberIndex > 0 && len(strings.Join(remaining[:numberIndex], "")) >= minTypoQueryLength {
		for length := len(remaining) - 1; length >= numberIndex; length-- {
			queries = append(queries, strings.Join(remaining[:length], " "))
		}
	}
	return queries[max(0, len(queries)-maxFallbackCount):]
}
