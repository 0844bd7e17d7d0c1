package geocode

import (
	"regexp"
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
	// minAddressWordCount is the length of "10 Downing Street".
	minAddressWordCount = 3
)

var (
	leadingUnitPattern    = regexp.MustCompile(`(?i)^ *(apartment|apt|flat|suite|unit)[.# ]*\d\w* *,`)
	leadingArticlePattern = regexp.MustCompile(`(?i)^( *the )+`)
	ordinalPattern        = regexp.MustCompile(`(1st|2nd|3rd|\dth)$`)
)

// findMatchesWithFallback shortens text until it matches, because a pasted address often holds a
// country, a postcode, a flat or a house number that the gazetteer lacks.
func (i *Index) findMatchesWithFallback(text string, near *orb.Point) []match {
	parser := queryParser{vocabulary: &i.vocabulary, termsByWord: map[string]*term{}, allowsTypo: true}
	exactParser := queryParser{vocabulary: &i.vocabulary, termsByWord: map[string]*term{}}
	findMatches := func(queryWords []string) []match { return i.findMatches(parser.parseQuery(queryWords), near) }

	var streetMatches []match
	address := leadingUnitPattern.ReplaceAllString(text, "")
	for _, query := range append(slices.Compact([]string{text, address}), listTruncatedQueries(address)...) {
		typed := words.SplitText(query)
		matches := findMatches(typed)
		streetWords, houseNumber := splitHouseNumber(typed)
		if len(matches) == 0 && houseNumber != "" {
			matches = findMatches(append(streetWords, houseNumber))
		}
		if len(matches) > 0 {
			return i.mergeStreetMatches(streetMatches, matches)
		}
		if streetMatches == nil && houseNumber != "" {
			streetMatches = i.keepLeadingStreet(i.findMatches(exactParser.parseQuery(streetWords), near))
		}
	}
	if streetMatches == nil && leadingArticlePattern.MatchString(text) {
		return i.findMatchesWithFallback(leadingArticlePattern.ReplaceAllString(text, ""), near)
	}
	return streetMatches
}

// mergeStreetMatches puts the street in the typed town before its house number in another town.
func (i *Index) mergeStreetMatches(streetMatches, matches []match) []match {
	getMunicipality := func(m match) string { return i.features[m.featureIndex].Municipality }
	if len(streetMatches) > 0 && getMunicipality(streetMatches[0]) == getMunicipality(matches[0]) &&
		i.features[matches[0].featureIndex].Type == dataset.FeatureAddress {
		return append(matches, streetMatches...)
	}
	return append(streetMatches, matches...)
}

// splitHouseNumber removes the numbers from typed, and returns the only one that is too short for a
// postcode. houseNumber is empty when there are several, or when the other words are too short for a street.
func splitHouseNumber(typed []string) (streetWords []string, houseNumber string) {
	var shortNumbers []string
	for index, word := range typed {
		if !words.IsNumber(word) || isStreetOrdinal(typed, index) {
			streetWords = append(streetWords, word)
		} else if len(word) <= maxHouseNumberLength {
			shortNumbers = append(shortNumbers, word)
		}
	}
	if len(shortNumbers) != 1 || countLetters(streetWords) < minStreetLength {
		return nil, ""
	}
	return streetWords, shortNumbers[0]
}

// isStreetOrdinal detects the "5" of "350 5th Avenue", but not the "1" of "1 St James's Street".
func isStreetOrdinal(typed []string, index int) bool {
	return index > 0 && index < len(typed)-1 && ordinalPattern.MatchString(typed[index]+typed[index+1])
}

// keepLeadingStreet returns the first of matches if it is a street, or nil.
func (i *Index) keepLeadingStreet(matches []match) []match {
	if len(matches) == 0 || i.features[matches[0].featureIndex].Type != dataset.FeatureStreet {
		return nil
	}
	return matches[:1]
}

// listTruncatedQueries removes the comma-separated parts of text one by one, then its last words.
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

	remaining, requiredCount := splitAddress(parts[0])
	for length := len(remaining) - 1; length >= requiredCount; length-- {
		queries = append(queries, strings.Join(remaining[:length], " "))
	}
	return queries[max(0, len(queries)-maxTruncationCount):]
}

// splitAddress returns the words of text, and how many leading ones name its street. Text that is no
// address requires them all.
func splitAddress(text string) (typed []string, requiredCount int) {
	typed = words.SplitText(text)
	switch numberIndex := slices.IndexFunc(typed, words.IsNumber); {
	case numberIndex > 0 && countLetters(typed[:numberIndex]) >= minStreetLength:
		return typed, numberIndex
	case numberIndex == 0:
		typed = strings.Fields(strings.ToLower(text)) // "5th" and "SW1A" stay whole.
		requiredCount = len(typed)
		for requiredCount > minAddressWordCount && synonyms[typed[requiredCount-1]] == "" { // "Rd" or "NW" ends a street.
			requiredCount--
		}
		return typed, requiredCount
	}
	return typed, len(typed)
}
