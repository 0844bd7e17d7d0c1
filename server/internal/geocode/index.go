// Package geocode finds start points by name and names the point of a map pin.
package geocode

import (
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/spatial"
)

// Index searches a gazetteer. It is safe for concurrent use.
type Index struct {
	features []dataset.Feature
	// documents parallels features.
	documents  []document
	vocabulary vocabulary
	// Context words and addresses have the longest lists, and most queries need neither.
	namePostings, contextPostings, addressPostings postings
	grid                                           *spatial.Grid
}

// postings maps a word to the indexes of the features that have it.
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
		vocabulary:      vocabulary{ids: map[string]wordID{}},
		namePostings:    postings{},
		contextPostings: postings{},
		addressPostings: postings{},
		grid:            buildReverseGrid(features),
	}
	index.documents = index.vocabulary.createDocuments(features)
	index.vocabulary.sortWords()
	for featureIndex, doc := range index.documents {
		namePostings, contextPostings := index.namePostings, index.contextPostings
		if features[featureIndex].Type == dataset.FeatureAddress {
			namePostings, contextPostings = index.addressPostings, index.addressPostings
		}
		for _, name := range doc.names {
			namePostings.addFeature(featureIndex, name)
		}
		namePostings.addFeature(featureIndex, doc.typeWords)
		contextPostings.addFeature(featureIndex, doc.contextWords)
	}
	return index
}

func (v *vocabulary) createDocuments(features []dataset.Feature) []document {
	wordsByText := map[string][]wordID{}
	addSharedText := func(text string) []wordID {
		if wordsByText[text] == nil {
			wordsByText[text] = v.addText(text)
		}
		return wordsByText[text]
	}

	documents := make([]document, len(features))
	for index, feature := range features {
		doc := &documents[index]
		doc.names = [][]wordID{v.addText(feature.Label)}
		for _, name := range feature.OtherNames {
			doc.names = append(doc.names, v.addText(name))
		}
		doc.typeWords = addSharedText(feature.TypeLabel)
		doc.contextWords = addSharedText(feature.Address + " " + feature.District + " " + feature.Keywords)
	}
	return documents
}

func (p postings) addFeature(featureIndex int, words []wordID) {
	for _, word := range words {
		if indexes := p[word]; len(indexes) == 0 || indexes[len(indexes)-1] != int32(featureIndex) {
			p[word] = append(indexes, int32(featureIndex))
		}
	}
}
