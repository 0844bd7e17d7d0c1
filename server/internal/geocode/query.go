package geocode

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/bits-and-blooms/bitset"

	"nearfoot/server/internal/words"
)

const (
	// minTypoQueryLength is the number of letters from which a query may contain a typo.
	minTypoQueryLength = 5
	// maxWordCount and maxTokenizationCount bound the work of one query.
	maxWordCount         = 12
	maxTokenizationCount = 5
)

// term is a typed word with the indexed words that it can mean.
type term struct {
	word         string
	matchedWords []wordID
	// qualities is indexed by wordID.
	qualities []float32
	// featureSets caches the result of findFeatures, because the forms of one query share most terms.
	featureSets [scopeCount]*bitset.BitSet
}

func (t *term) setQuality(word wordID, quality float32) {
	if t.qualities[word] == 0 {
		t.matchedWords = append(t.matchedWords, word)
	}
	t.qualities[word] = quality
}

// queryParser creates each term of a request once, because that scans the vocabulary.
type queryParser struct {
	*vocabulary
	termsByWord map[string]*term
	allowsTypo  bool
}

// parseQuery returns the terms of the typed words, then those of each other tokenization of them.
func (p queryParser) parseQuery(typed []string) [][]*term {
	typed = typed[:min(len(typed), maxWordCount)]
	allowsTypo := p.allowsTypo && countLetters(typed) >= minTypoQueryLength

	var termLists [][]*term
	for _, tokenization := range p.listTokenizations(typed) {
		terms := make([]*term, len(tokenization))
		for index, word := range tokenization {
			if p.termsByWord[word] == nil {
				isTyped := slices.Contains(typed, word)
				isSplitPart := !isTyped && len(tokenization) > len(typed)
				allowsPrefix := !isSplitPart && !isNumberSuffix(tokenization, index)
				p.termsByWord[word] = p.createTerm(word, allowsTypo && isTyped, allowsPrefix)
			}
			terms[index] = p.termsByWord[word]
		}
		// A short term must not take the word that a longer term needs.
		slices.SortStableFunc(terms, func(left, right *term) int { return cmp.Compare(len(right.word), len(left.word)) })
		termLists = append(termLists, terms)
	}
	return slices.DeleteFunc(termLists, func(terms []*term) bool { return len(terms) == 0 })
}

func countLetters(typed []string) int {
	return utf8.RuneCountInString(strings.Join(typed, ""))
}

// isNumberSuffix detects the "b" of "13 b".
func isNumberSuffix(tokenization []string, index int) bool {
	return index > 0 && words.IsNumber(tokenization[index-1]) && utf8.RuneCountInString(tokenization[index]) == 1
}

// listTokenizations returns typed, its other spelling, and the variants with one space removed
// ("haupt strasse") or added ("kmarket") that the vocabulary supports.
func (v *vocabulary) listTokenizations(typed []string) [][]string {
	variants := slices.CompactFunc([][]string{typed, respellWords(typed)}, slices.Equal)
	for index := 1; index < len(typed); index++ {
		if joined := typed[index-1] + typed[index]; !words.IsNumber(joined) && len(v.findByPrefix(joined)) > 0 {
			variants = append(variants, slices.Replace(slices.Clone(typed), index-1, index+1, joined))
		}
	}
	for index, word := range typed {
		for offset := range word {
			_, hasHead := v.ids[word[:offset]]
			if _, hasTail := v.ids[word[offset:]]; hasHead && hasTail && !words.IsNumber(word) {
				variants = append(variants, slices.Replace(slices.Clone(typed), index, index+1, word[:offset], word[offset:]))
			}
		}
	}
	return variants[:min(len(variants), maxTokenizationCount)]
}
