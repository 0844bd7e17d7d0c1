// Package words reduces names to the words by which they are compared.
package words

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer folds the letters that Unicode does not decompose into a base letter and an accent.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ς", "σ", "·", "",
)

type runeClass int

const (
	classSeparator runeClass = iota
	classLetter
	classDigit
	// classIdeograph runes are words by themselves, because their scripts use no spaces.
	classIdeograph
)

func classifyRune(r rune) runeClass {
	switch {
	case unicode.IsDigit(r):
		return classDigit
	case !unicode.IsLetter(r):
		return classSeparator
	case r > unicode.MaxLatin1 && unicode.Is(unicode.Han, r):
		return classIdeograph
	}
	return classLetter
}

// SplitText returns the words of text without case, accents or punctuation. "13a" is two words.
func SplitText(text string) []string {
	var spaced strings.Builder
	previousClass := classSeparator
	for _, r := range letterReplacer.Replace(strings.ToLower(norm.NFKD.String(text))) {
		if r > unicode.MaxASCII && unicode.In(r, unicode.Mark, unicode.Cf) {
			continue
		}
		class := classifyRune(r)
		if class != previousClass || class == classIdeograph {
			spaced.WriteByte(' ')
		}
		if class != classSeparator {
			spaced.WriteRune(r)
		}
		previousClass = class
	}
	return strings.Fields(spaced.String())
}

// IsNumber reports whether word starts with a digit.
func IsNumber(word string) bool {
	return strings.IndexFunc(word, unicode.IsDigit) == 0
}
