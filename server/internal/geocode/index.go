// Package geocode finds start points by name and names the point of a map pin.
package geocode

import (
	"slices"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

// Index searches a gazetteer. It is safe for concurrent use.
type Index struct {
	features []dataset.Feature
	// documents parallels features.
	documents  []document
	vocabulary vocabulary
	// Addresses outnumber everything else, so they are listed only under their numbers.
	namePostings, addressPostings postings
	grid                          *spatial.Grid
}

// postings maps a word to the indexes of the features that have it in a name or in their type.
type postings map[wordID][]int32

// document holds the searchable words of one feature.
type document struct {
	// names holds the label, then the other names.
	names     [][]wordID
	typeWords []wordID
	// contextWords, such as the street and the city, narrow a match but are no match by themselves.
	contextWords []wordID
}

// NewIndex indexes features.
func NewIndex(features []dataset.Feature) *Index {
	index := &Index{
		features:        features,
		documents:       make([]document, len(features)),
		vocabulary:      vocabulary{ids: map[string]wordID{}},
		namePostings:    postings{},
		addressPostings: postings{},
		grid:            buildReverseGrid(features),
	}
	for featureIndex, feature := range features {
		doc := index.createDocument(feature)
		index.documents[featureIndex] = doc
		if feature.Type == dataset.FeatureAddress {
			index.addressPostings.addFeature(featureIndex, slices.DeleteFunc(slices.Clone(doc.names[0]), index.isAlphabetic))
		} else {
			index.namePostings.addFeature(featureIndex, append(slices.Concat(doc.names...), doc.typeWords...))
		}
	}
	index.vocabulary.sortWords()
	return index
}

func (i *Index) createDocument(feature dataset.Feature) document {
	doc := document{
		names:        [][]wordID{i.vocabulary.addText(feature.Label)},
		contextWords: i.vocabulary.addText(feature.Address + " " + feature.District + " " + feature.Keywords),
	}
	if feature.Type != dataset.FeatureAddress {
		doc.typeWords = i.vocabulary.addText(feature.TypeLabel)
	}
	for _, name := range feature.OtherNames {
		doc.names = append(doc.names, i.vocabulary.addText(name))
	}
	return doc
}

func (i *Index) isAlphabetic(word wordID) bool {
	return classifyRune(i.vocabulary.runes[word][0]) != classDigit
}

func (p postings) addFeature(featureIndex int, words []wordID) {
	for _, word := range words {
		if indexes := p[word]; len(indexes) == 0 || indexes[len(indexes)-1] != int32(featureIndex) {
			p[word] = append(indexes, int32(featureIndex))
		}
	}
}
