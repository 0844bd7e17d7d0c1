package sandbox

import (
	"math/rand/v2"
	"slices"

	"nearfoot/server/internal/dataset"
)

const unratedShare = 0.15

// AddSampleRatings gives most places a repeatable rating from 3.0 to 4.9. It changes nothing, and
// returns false, when a place already has one.
func AddSampleRatings(places []dataset.Place) bool {
	if slices.ContainsFunc(places, func(place dataset.Place) bool { return place.Rating != nil }) {
		return false
	}
	random := rand.New(rand.NewPCG(1, 1))
	for index := range places {
		if random.Float64() >= unratedShare {
			places[index].Rating = new(float64(30+max(random.IntN(20), random.IntN(20))) / 10)
			places[index].RatingCount = new(5 + random.IntN(600))
		}
	}
	return true
}
