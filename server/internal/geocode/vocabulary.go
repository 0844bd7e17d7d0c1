package geocode

import (
	"maps"
	"math/bits"
	"slices"
	"strings"
	"unicode/utf8"

	"nearfoot/server/internal/words"
)

// The quality of a match between a typed word and an indexed word.
const (
	qualityExact      = 1.0
	qualityPrefix     = 0.8
	qualityTypo       = 0.6
	qualityTypoPrefix = 0.45
)

// minTypoPrefixLength stops a short word with a typo from matching most of the vocabulary.
const minTypoPrefixLength = 4

type wordID int32

// vocabulary numbers the distinct words of the gazetteer.
type vocabulary struct {
	ids map[string]wordID
	// runes and letterMasks are indexed by wordID.
	runes       [][]rune
	letterMasks []uint64
	// sortedWords is set by sortWords, after the last addText.
	sortedWords []string
}

func (v *vocabulary) addText(text string) []wordID {
	textWords := words.SplitText(text)
	ids := make([]wordID, len(textWords))
	for index, word := range textWords {
		id, exists := v.ids[word]
		if !exists {
			id = wordID(len(v.runes))
			v.ids[word], v.runes = id, append(v.runes, []rune(word))
			v.letterMasks = append(v.letterMasks, getLetterMask(word))
		}
		ids[index] = id
	}
	return ids
}

func (v *vocabulary) sortWords() {
	v.sortedWords = slices.Sorted(maps.Keys(v.ids))
}

func (v *vocabulary) findByPrefix(prefix string) []string {
	start, _ := slices.BinarySearch(v.sortedWords, prefix)
	end := start
	for end < len(v.sortedWords) && strings.HasPrefix(v.sortedWords[end], prefix) {
		end++
	}
	return v.sortedWords[start:end]
}

// createTerm finds the indexed words that a typed word can mean.
func (v *vocabulary) createTerm(typed string, allowsTypo, allowsPrefix bool) *term {
	created := &term{word: typed, qualities: make([]float32, len(v.runes))}
	if allowsTypo && canHaveTypo(typed) {
		v.addTypoMatches(created)
	}
	if allowsPrefix {
		for _, word := range v.findByPrefix(typed) {
			created.setQuality(v.ids[word], qualityPrefix)
		}
	}
	for _, word := range []string{typed, synonyms[typed]} {
		if id, exists := v.ids[word]; exists {
			created.setQuality(id, qualityExact)
		}
	}
	return created
}

// canHaveTypo is false where one edit names another address, as in 13, the F of "F Street" and NW.
func canHaveTypo(typed string) bool {
	letterCount := utf8.RuneCountInString(typed)
	return !words.IsNumber(typed) && letterCount > 1 && (letterCount > 2 || synonyms[typed] == "")
}

func (v *vocabulary) addTypoMatches(t *term) {
	typedRunes, typedMask := []rune(t.word), getLetterMask(t.word)
	for id, indexedMask := range v.letterMasks {
		if bits.OnesCount64(typedMask&^indexedMask) > 1 {
			continue // One edit explains only one letter that the indexed word lacks. Most words end here.
		}
		if quality := matchTypo(typedRunes, v.runes[id]); quality > 0 {
			t.setQuality(wordID(id), quality)
		}
	}
}

// getLetterMask sets one bit for each letter of word. Different letters can share a bit.
func getLetterMask(word string) (mask uint64) {
	for _, letter := range word {
		mask |= 1 << (letter % 64)
	}
	return mask
}

// matchTypo returns the quality with which typed matches indexed, or its start, after one edit, or 0.
func matchTypo(typed, indexed []rune) float32 {
	allowsPrefix := len(typed) >= minTypoPrefixLength
	for len(typed) > 0 && len(indexed) > 0 && typed[0] == indexed[0] {
		typed, indexed = typed[1:], indexed[1:]
	}
	if len(typed) > 1 && !slices.Contains(indexed[:min(len(indexed), 3)], typed[1]) {
		return 0 // One edit moves the next letter by one position at most.
	}
	return matchEdit(typed, indexed, allowsPrefix)
}

// matchEdit is matchTypo for words that differ in their first letter.
func matchEdit(typed, indexed []rune, allowsPrefix bool) float32 {
	matchRest := func(typedOffset, indexedOffset int) float32 {
		end := indexedOffset + len(typed) - typedOffset
		switch {
		case typedOffset > len(typed) || end > len(indexed) || !slices.Equal(typed[typedOffset:], indexed[indexedOffset:end]):
			return 0
		case end == len(indexed):
			return qualityTypo
		case allowsPrefix:
			return qualityTypoPrefix
		}
		return 0
	}
	substitution, insertion, omission := matchRest(1, 1), matchRest(1, 0), matchRest(0, 1)
	if startsTransposed(typed, indexed) {
		return max(insertion, omission, matchRest(2, 2))
	}
	return max(substitution, insertion, omission)
}

func startsTransposed(left, right []rune) bool {
	return len(left) > 1 && len(right) > 1 && left[0] == right[1] && left[1] == right[0]
}
