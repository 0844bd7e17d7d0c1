package geocode

import (
	"math/bits"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/dataset"
)

// A score is the mean quality of the terms (up to 1), plus the bonuses below.
const (
	typeWordWeight    = 0.95
	contextWordWeight = 0.6
	// coverageBonus is for the share of a name's words that were typed.
	coverageBonus = 0.3
	labelBonus    = 0.02
	// notableBonus grows with the number of names, because famous features are translated most.
	notableBonus    = 0.04
	maxNotableBonus = 0.24
	nearnessBonus   = 0.1
	// nearnessHalfDistanceM is the distance at which half of nearnessBonus is left.
	nearnessHalfDistanceM    = 1500
	otherTokenizationPenalty = 0.1
)

var importanceBonuses = map[dataset.FeatureType]float32{
	dataset.FeatureStation: 0.26, dataset.FeatureMetro: 0.2, dataset.FeatureDistrict: 0.2, dataset.FeatureSquare: 0.16,
	dataset.FeatureStreet: 0.15, dataset.FeatureLandmark: 0.13, dataset.FeaturePark: 0.13, dataset.FeatureAddress: 0.06,
	dataset.FeatureStop: 0.04, dataset.FeaturePlace: 0.03,
}

// wordSet is a list of words of which each can match one term.
type wordSet struct {
	words    []wordID
	usedMask uint64
}

// findBestWord returns the quality and the mask bit of the unused word that matches t best.
func (s wordSet) findBestWord(t *term) (quality float32, wordBit uint64) {
	for index, word := range s.words {
		if candidate := t.qualities[word]; candidate > quality && s.usedMask&(1<<index) == 0 {
			quality, wordBit = candidate, 1<<index
		}
	}
	return quality, wordBit
}

// scoreText returns the score of the name that matches terms best, or 0 when none matches.
func (d document) scoreText(terms []*term) (score float32, nameIndex int) {
	for index, name := range d.names {
		candidate := d.scoreName(name, terms)
		if candidate > 0 && index == 0 {
			candidate += labelBonus
		}
		if candidate > score {
			score, nameIndex = candidate, index
		}
	}
	return score, nameIndex
}

// scoreName returns 0 unless every term matches, with at most one typo, and not only in the context.
func (d document) scoreName(name []wordID, terms []*term) float32 {
	nameWords, typeWords, contextWords := wordSet{words: name}, wordSet{words: d.typeWords}, wordSet{words: d.contextWords}
	qualitySum, typoCount := float32(0), 0
	for _, t := range terms {
		nameQuality, nameBit := nameWords.findBestWord(t)
		typeQuality, typeBit := typeWords.findBestWord(t)
		contextQuality, contextBit := contextWords.findBestWord(t)
		weightedTypeQuality := typeQuality * typeWordWeight
		quality := max(nameQuality, weightedTypeQuality, contextQuality*contextWordWeight)
		switch quality {
		case 0:
			return 0
		case nameQuality:
			nameWords.usedMask |= nameBit
		case weightedTypeQuality:
			typeWords.usedMask |= typeBit
		default:
			contextWords.usedMask |= contextBit
		}
		if max(nameQuality, typeQuality, contextQuality) <= qualityTypo {
			typoCount++
		}
		qualitySum += quality
	}
	if typoCount > 1 || nameWords.usedMask|typeWords.usedMask == 0 {
		return 0
	}
	coverage := float32(bits.OnesCount64(nameWords.usedMask)) / float32(max(1, len(name)))
	return qualitySum/float32(len(terms)) + coverageBonus*coverage
}

// scoreFeature returns the part of a score that does not depend on the text. near can be nil.
func scoreFeature(feature *dataset.Feature, near *orb.Point) float32 {
	score := importanceBonuses[feature.Type]
	if feature.IsNotable {
		score += min(maxNotableBonus, notableBonus*float32(bits.Len(uint(1+len(feature.OtherNames)))))
	}
	if near != nil {
		score += nearnessBonus / float32(1+geo.Distance(*near, feature.Point())/nearnessHalfDistanceM)
	}
	return score
}
