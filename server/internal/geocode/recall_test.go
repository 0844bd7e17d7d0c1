package geocode_test

import (
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/testkit"
)

const sampleCount = 200

var accentPattern = regexp.MustCompile(`\p{Mn}`)

// measureRecall returns the percentage of random labels that are in the first 5 suggestions. It runs on
// the dataset at DATASET_PATH when that is set.
func measureRecall(t *testing.T, editText func(*rand.Rand, []rune) []rune) float64 {
	t.Helper()
	features := testkit.LoadConfiguredDataset(t).Features
	index := geocode.NewIndex(features)
	labelsByType := map[dataset.FeatureType][]string{}
	for _, feature := range features {
		if len([]rune(feature.Label)) >= 3 && strings.ContainsFunc(feature.Label, unicode.IsLetter) {
			labelsByType[feature.Type] = append(labelsByType[feature.Type], feature.Label)
		}
	}
	sampledTypes := []dataset.FeatureType{dataset.FeaturePlace, dataset.FeatureStreet, dataset.FeatureAddress}

	random, hitCount := rand.New(rand.NewPCG(1, 1)), 0
	for sampleIndex := range sampleCount {
		labels := labelsByType[sampledTypes[sampleIndex%len(sampledTypes)]]
		label := labels[random.IntN(len(labels))]
		text := string(editText(random, []rune(accentPattern.ReplaceAllString(norm.NFD.String(strings.ToLower(label)), ""))))
		rank := slices.IndexFunc(
			index.SuggestLocations(text, nil),
			func(s geocode.Suggestion) bool { return s.Label == label },
		)
		if rank >= 0 && rank < 5 {
			hitCount++
		} else {
			t.Logf("text %q did not find label %q", text, label)
		}
	}
	t.Logf("found %d of %d labels", hitCount, sampleCount)
	return 100 * float64(hitCount) / sampleCount
}

// addTypo deletes, inserts, replaces or transposes at a random letter.
func addTypo(random *rand.Rand, text []rune) []rune {
	drawLetterIndex := func() int {
		for {
			if index := random.IntN(len(text)); unicode.IsLetter(text[index]) {
				return index
			}
		}
	}
	switch index := drawLetterIndex(); random.IntN(4) {
	case 0:
		return slices.Delete(text, index, index+1)
	case 1:
		return slices.Insert(text, index, text[drawLetterIndex()])
	case 2:
		text[index]++
	default:
		index = min(index, len(text)-2)
		text[index], text[index+1] = text[index+1], text[index]
	}
	return text
}

func TestRecallWithoutAccentsOrCapitals(t *testing.T) {
	assert.GreaterOrEqual(t, measureRecall(t, func(_ *rand.Rand, text []rune) []rune { return text }), 97.0)
}

func TestRecallWithOneTypo(t *testing.T) {
	assert.GreaterOrEqual(t, measureRecall(t, addTypo), 90.0)
}
