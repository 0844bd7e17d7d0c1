package geocode

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
)

const maxSuggestionCount = 8

// Suggestion is a start point that typed text can mean.
type Suggestion struct {
	Label          string
	SecondaryLabel string
	Type           dataset.FeatureType
	Point          orb.Point
}

type match struct {
	featureIndex int32
	nameIndex    int
	score        float64
}

// SuggestLocations returns up to 8 suggestions for text, best first. near can be nil.
func (i *Index) SuggestLocations(text string, near *orb.Point) []Suggestion {
	if point, isCoordinates := parseCoordinates(text); isCoordinates {
		label, _ := i.FindLabel(point)
		return []Suggestion{{formatCoordinates(point), joinLabels("Coordinates", label), dataset.FeatureCoordinates, point}}
	}
	matches := i.findMatches(text, near)
	// A pasted address often ends in a postcode or a country that the gazetteer lacks.
	if firstPart, _, hasComma := strings.Cut(text, ","); hasComma && len(matches) == 0 {
		matches = i.findMatches(firstPart+getHouseNumberPart(text), near)
	}

	suggestions := make([]Suggestion, 0, maxSuggestionCount)
	for _, m := range matches {
		next := i.createSuggestion(m)
		isRepeated := slices.ContainsFunc(suggestions, func(previous Suggestion) bool {
			return previous.Label == next.Label && (previous.SecondaryLabel == next.SecondaryLabel || previous.Point == next.Point)
		})
		if !isRepeated {
			suggestions = append(suggestions, next)
		}
		if len(suggestions) == maxSuggestionCount {
			break
		}
	}
	return suggestions
}

// getHouseNumberPart returns " 401" for "Carrer de Mallorca, 401, Spain", and "" when the part after
// the first comma is not a house number.
func getHouseNumberPart(text string) string {
	const maxHouseNumberLength = 4
	if part := strings.TrimSpace(strings.Split(text, ",")[1]); isNumber(part) && len(part) <= maxHouseNumberLength {
		return " " + part
	}
	return ""
}

func (i *Index) findMatches(text string, near *orb.Point) []match {
	var matches []match
	for readingIndex, terms := range i.vocabulary.parseQuery(text) {
		for _, featureIndex := range i.listCandidates(terms) {
			score, nameIndex := i.documents[featureIndex].scoreText(terms)
			if score == 0 {
				continue
			}
			if readingIndex > 0 {
				score -= otherSpacingPenalty
			}
			matches = append(matches, match{featureIndex, nameIndex, score + scoreFeature(&i.features[featureIndex], near)})
		}
	}
	slices.SortFunc(matches, func(left, right match) int {
		return cmp.Or(cmp.Compare(right.score, left.score), cmp.Compare(left.featureIndex, right.featureIndex))
	})
	return matches
}

// listCandidates returns the features that have one of terms in a name, in their type or as their house number.
func (i *Index) listCandidates(terms []term) []int32 {
	var candidates []int32
	for _, t := range terms {
		for word := range t.qualities {
			candidates = append(candidates, i.namePostings[word]...)
		}
		if id, exists := i.vocabulary.ids[t.word]; exists && len(terms) > 1 {
			candidates = append(candidates, i.addressPostings[id]...)
		}
	}
	slices.Sort(candidates)
	return slices.Compact(candidates)
}

func (i *Index) createSuggestion(m match) Suggestion {
	feature := &i.features[m.featureIndex]
	detail := cmp.Or(feature.Address, feature.District)
	if m.nameIndex > 0 {
		detail = joinLabels(feature.OtherNames[m.nameIndex-1], detail)
	}
	return Suggestion{feature.Label, joinLabels(feature.TypeLabel, detail), feature.Type, feature.Point()}
}

func joinLabels(first, second string) string {
	if second == "" {
		return first
	}
	return first + " · " + second
}
