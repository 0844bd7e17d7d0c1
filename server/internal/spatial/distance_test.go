package spatial_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/spatial"
)

func TestOutlineContainsPointsBetweenItsRingAndItsHole(t *testing.T) {
	outline := orb.MultiLineString{
		{{-4, 0}, {0, -4}, {4, 0}, {0, 4}, {-4, 0}},
		{{-1, -1}, {1, -1}, {1, 1}, {-1, 1}, {-1, -1}},
	}
	for point, expected := range map[orb.Point]bool{
		{-2, 0}: true, {-2, 1}: true, {0, 3}: true, {0, 0}: false, {-5, 0}: false, {3, 3}: false, {-1, 4}: false,
	} {
		assert.Equal(t, expected, spatial.IsInsideOutline(outline, point), point)
	}
}
