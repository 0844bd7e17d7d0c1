package geocode

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// minTypoQueryLength is the number of letters from which a query may contain a typo.
	minTypoQueryLength = 5
	// maxWordCount and maxSpacingCount bound the work of one query.
	maxWordCount    = 12
	maxSpacingCount = 4
)

// term is a typed word with the indexed words that it can mean.
type term struct {
	word         string
	matchedWords []wordID
	// qualities is indexed by wordID.
	qualities []float32
}

func (t *term) setQuality(word wordID, quality float32) {
	if t.qualities[word] == 0 {
		t.matchedWords = append(t.matchedWords, word)
	}
	t.qualities[word] = quality
}

// parseQuery returns the terms of text as typed, then those of each other spacing of it.
func (v *vocabulary) parseQuery(text string) [][]*term {
	words := splitWords(text)
	if len(words) == 0 {
		return nil
	}
	words = words[:min(len(words), maxWordCount)]
	allowsTypo := utf8.RuneCountInString(strings.Join(words, "")) >= minTypoQueryLength

	var readings [][]*term
	termsByWord := map[string]*term{}
	for _, spacing := range v.listSpacings(words) {
		terms := make([]*term, len(spacing))
		for index, word := range spacing {
			if termsByWord[word] == nil {
				termsByWord[word] = v.createTerm(word, allowsTypo && slices.Contains(words, word))
			}
			terms[index] = termsByWord[word]
		}
		// A short term must not take the word that a longer term needs.
		slices.SortStableFunc(terms, func(left, right *term) int { return cmp.Compare(len(right.word), len(left.word)) })
		readings = append(readings, terms)
	}
	return readings
}

// listSpacings returns words, then the variants with one space removed ("haupt strasse") or added
// ("kmarket") that the vocabulary supports.
func (v *vocabulary) listSpacings(words []string) [][]string {
	spacings := [][]string{words}
	for index := 1; index < len(words); index++ {
		if joined := words[index-1] + words[index]; !isNumber(joined) && len(v.findByPrefix(joined)) > 0 {
			spacings = append(spacings, slices.Replace(slices.Clone(words), index-1, index+1, joined))
		}
	}
	for index, word := range words {
		for offset := range word {
			_, hasHead := v.ids[word[:offset]]
			if _, hasTail := v.ids[word[offset:]]; hasHead && hasTail && !isNumber(word) {
				spacings = append(spacings, slices.Replace(slices.Clone(words), index, index+1, word[:offset], word[offset:]))
			}
		}
	}
	return spacings[:min(len(spacings), maxSpacingCount)]
}
