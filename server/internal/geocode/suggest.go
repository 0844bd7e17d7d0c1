package geocode

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"nearfoot/server/internal/dataset"
)

const (
	maxSuggestionCount = 8
	// maxMatchCount leaves room for matches that would show as the same suggestion.
	maxMatchCount = 4 * maxSuggestionCount
)

// Suggestion is a start point that typed text can mean.
type Suggestion struct {
	Label          string
	SecondaryLabel string
	Type           dataset.FeatureType
	Point          orb.Point
}

type match struct {
	featureIndex uint
	nameIndex    int
	score        float32
}

// SuggestLocations returns up to 8 suggestions for text, best first. near can be nil.
func (i *Index) SuggestLocations(text string, near *orb.Point) []Suggestion {
	if point, isCoordinates := parseCoordinates(text); isCoordinates {
		label, _ := i.FindLabel(point)
		return []Suggestion{{formatCoordinates(point), joinLabels("Coordinates", label), dataset.FeatureCoordinates, point}}
	}
	suggestions := make([]Suggestion, 0, maxSuggestionCount)
	for _, m := range i.findMatchesWithFallback(text, near) {
		next := i.createSuggestion(m)
		isRepeated := slices.ContainsFunc(suggestions, func(previous Suggestion) bool {
			return previous.Label == next.Label &&
				(previous.SecondaryLabel == next.SecondaryLabel || previous.Point == next.Point)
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

// findMatches returns the best maxMatchCount matches in order.
func (i *Index) findMatches(termLists [][]*term, near *orb.Point) []match {
	var matches []match
	for listIndex, terms := range termLists {
		for featureIndex := range i.findCandidates(terms).EachSet() {
			score, nameIndex := i.documents[featureIndex].scoreText(terms)
			if score == 0 {
				continue
			}
			if listIndex > 0 {
				score -= otherTokenizationPenalty
			}
			matches = insertMatch(matches, match{featureIndex, nameIndex, score + scoreFeature(&i.features[featureIndex], near)})
		}
	}
	return matches
}

func insertMatch(matches []match, next match) []match {
	index := len(matches)
	for index > 0 && matches[index-1].score < next.score {
		index--
	}
	matches = slices.Insert(matches, index, next)
	return matches[:min(len(matches), maxMatchCount)]
}

func (i *Index) createSuggestion(m match) Suggestion {
	feature := &i.features[m.featureIndex]
	detail := formatLocality(feature)
	if m.nameIndex > 0 {
		detail = joinLabels(feature.OtherNames[m.nameIndex-1], detail)
	}
	return Suggestion{feature.Label, joinLabels(feature.TypeLabel, detail), feature.Type, feature.Point()}
}

// formatLocality returns the address or the district of feature, then its municipality unless that repeats a name.
func formatLocality(feature *dataset.Feature) string {
	locality := cmp.Or(feature.Address, feature.District)
	switch {
	case feature.Municipality == "" || strings.EqualFold(feature.Municipality, cmp.Or(locality, feature.Label)):
		return locality
	case locality == "":
		return feature.Municipality
	}
	return locality + ", " + feature.Municipality
}

func joinLabels(first, second string) string {
	if second == "" {
		return first
	}
	return first + " · " + second
}
