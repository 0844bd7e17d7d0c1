package geocode

import (
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/words"
)

const (
	maxTruncationCount   = 8
	maxHouseNumberLength = 4
	minStreetLength      = 5
)

// findMatchesWithFallback shortens text until it matches, because a pasted address often holds a
// country, a postcode, a flat or a house number that the gazetteer lacks.
func (i *Index) findMatchesWithFallback(text string, near *orb.Point) []match {
	parser := queryParser{vocabulary: &i.vocabulary, termsByWord: map[string]*term{}, allowsTypo: true}
	exactParser := queryParser{vocabulary: &i.vocabulary, termsByWord: map[string]*term{}}
	findMatches := func(queryWords []string) []match { return i.findMatches(parser.parseQuery(queryWords), near) }

	// The street in the typed town comes before its house number in other towns.
	var streetMatches []match
	for _, query := range append([]string{text}, listTruncatedQueries(text)...) {
		typed := words.SplitText(query)
		matches, numberIndex := findMatches(typed), findHouseNumber(typed)
		if len(matches) == 0 && numberIndex >= 0 {
			matches = findMatches(append(removeNumbers(typed), typed[numberIndex]))
		}
		if len(matches) > 0 {
			return append(streetMatches, matches...)
		}
		if streetMatches == nil && numberIndex >= 0 {
			streetMatches = i.keepLeadingStreet(i.findMatches(exactParser.parseQuery(removeNumbers(typed)), near))
		}
	}
	return streetMatches
}

// findHouseNumber returns the index of the only number that is too short for a postcode. It returns -1
// when there are several, as in "350 5th Avenue", or when the other words are too short for a street.
func findHouseNumber(typed []string) int {
	isHouseNumber := func(word string) bool { return words.IsNumber(word) && len(word) <= maxHouseNumberLength }
	index := slices.IndexFunc(typed, isHouseNumber)
	if slices.ContainsFunc(typed[index+1:], isHouseNumber) || countLetters(removeNumbers(typed)) < minStreetLength {
		return -1
	}
	return index
}

func removeNumbers(typed []string) []string {
	return slices.DeleteFunc(slices.Clone(typed), words.IsNumber)
}

// keepLeadingStreet returns the first of matches if it is a street, or nil.
func (i *Index) keepLeadingStreet(matches []match) []match {
	if len(matches) == 0 || i.features[matches[0].featureIndex].Type != dataset.FeatureStreet {
		return nil
	}
	return matches[:1]
}

// listTruncatedQueries removes the comma-separated parts of text one by one, then the words from its
// house number on.
func listTruncatedQueries(text string) []string {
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
	if numberIndex > 0 && countLetters(remaining[:numberIndex]) >= minStreetLength {
		for length := len(remaining) - 1; length >= numberIndex; length-- {
			queries = append(queries, strings.Join(remaining[:length], " "))
		}
	}
	return queries[max(0, len(queries)-maxTruncationCount):]
}
