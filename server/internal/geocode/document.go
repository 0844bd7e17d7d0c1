package geocode

import (
	"strings"

	"nearfoot/server/internal/dataset"
)

// document holds the searchable words of one feature.
type document struct {
	// names holds the label, then the other names.
	names     [][]wordID
	typeWords []wordID
	// contextWords, such as the street and the city, narrow a match but are no match by themselves.
	contextWords []wordID
}

// createDocuments adds the words of features to v.
func createDocuments(features []dataset.Feature, v *vocabulary) []document {
	addToken := memoizeWords(v.addText)
	addText := func(text string) []wordID {
		ids := make([]wordID, 0, strings.Count(text, " ")+1)
		for token := range strings.SplitSeq(text, " ") {
			ids = append(ids, addToken(token)...)
		}
		return ids
	}
	addSharedText := memoizeWords(addText)

	documents := make([]document, len(features))
	for index, feature := range features {
		names := [][]wordID{addText(feature.Label)}
		for _, name := range feature.OtherNames {
			names = append(names, addText(name))
		}
		context := feature.Address + " " + feature.District + " " + feature.Municipality + " " + feature.Keywords
		documents[index] = document{
			names:        names,
			typeWords:    addSharedText(feature.TypeLabel),
			contextWords: addSharedText(context),
		}
	}
	return documents
}

// memoizeWords returns a function that calls addText once for each distinct text.
func memoizeWords(addText func(string) []wordID) func(string) []wordID {
	idsByText := map[string][]wordID{}
	return func(text string) []wordID {
		ids, exists := idsByText[text]
		if !exists {
			ids = addText(text)
			idsByText[text] = ids
		}
		return ids
	}
}
