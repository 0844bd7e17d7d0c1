package geocode

import (
	"slices"

	"github.com/bits-and-blooms/bitset"

	"nearfoot/server/internal/words"
)

// scope selects the postings that a query reads. Each scope includes the previous ones.
type scope int

const (
	scopeNames scope = iota
	scopeContext
	scopeAddresses
	scopeCount
)

func selectScope(terms []*term) scope {
	switch {
	case len(terms) == 1:
		return scopeNames
	case slices.ContainsFunc(terms, func(t *term) bool { return words.IsNumber(t.word) }):
		return scopeAddresses
	}
	return scopeContext
}

// findCandidates returns the features that have a word for every term.
func (i *Index) findCandidates(terms []*term) *bitset.BitSet {
	candidates, queryScope := bitset.New(uint(len(i.features))).SetAll(), selectScope(terms)
	for _, t := range terms {
		if t.featureSets[queryScope] == nil {
			t.featureSets[queryScope] = i.findFeatures(t.matchedWords, queryScope)
		}
		candidates.InPlaceIntersection(t.featureSets[queryScope])
	}
	return candidates
}

// findFeatures returns the features that have any of matchedWords.
func (i *Index) findFeatures(matchedWords []wordID, queryScope scope) *bitset.BitSet {
	features := bitset.New(uint(len(i.features)))
	sources := []postings{i.namePostings, i.contextPostings, i.addressPostings}
	for _, source := range sources[:queryScope+1] {
		for _, word := range matchedWords {
			for _, featureIndex := range source[word] {
				features.Set(uint(featureIndex))
			}
		}
	}
	return features
}
