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

// postings holds, at each wordID, the indexes of the features that have the word.
type postings [][]int32

// NewIndex indexes features.
func NewIndex(features []dataset.Feature) *Index {
	index := &Index{features: features, vocabulary: vocabulary{ids: map[string]wordID{}}, grid: buildReverseGrid(features)}
	index.documents = createDocuments(features, &index.vocabulary)
	index.vocabulary.sortWords()
	wordCount := len(index.vocabulary.ids)
	index.namePostings, index.contextPostings = make(postings, wordCount), make(postings, wordCount)
	index.addressPostings = make(postings, wordCount)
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

func (p postings) addFeature(featureIndex int, words []wordID) {
	for _, word := range words {
		if indexes := p[word]; len(indexes) == 0 || indexes[len(indexes)-1] != int32(featureIndex) {
			p[word] = append(indexes, int32(featureIndex))
		}
	}
}
