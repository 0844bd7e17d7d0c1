// Package testkit holds the fixtures that the tests of several packages share.
package testkit

import (
	"flag"
	"math"
	"os"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nearfoot/server/internal/bundled"
	"nearfoot/server/internal/dataset"
)

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// NewPoint returns the point at an offset in meters from 0°N 0°E.
func NewPoint(eastM, northM float64) orb.Point {
	return orb.Point{eastM / metersPerDegree, northM / metersPerDegree}
}

// LoadHelsinki returns the bundled region.
func LoadHelsinki(tb testing.TB) *dataset.Dataset {
	tb.Helper()
	return loadDataset(tb, "")
}

// LoadConfiguredDataset returns the dataset at DATASET_PATH, or the bundled region.
func LoadConfiguredDataset(tb testing.TB) *dataset.Dataset {
	tb.Helper()
	return loadDataset(tb, os.Getenv("DATASET_PATH"))
}

func loadDataset(tb testing.TB, path string) *dataset.Dataset {
	tb.Helper()
	data, err := bundled.LoadDataset(tb.Context(), path)
	require.NoError(tb, err)
	return data
}

// CheckProperty runs a property test with a fixed seed, unless -rapid.seed sets another.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if seed := flag.Lookup("rapid.seed"); seed.Value.String() == seed.DefValue {
		require.NoError(t, seed.Value.Set("1"))
	}
	require.NoError(t, flag.Set("rapid.nofailfile", "true"))
	rapid.Check(t, property)
}
