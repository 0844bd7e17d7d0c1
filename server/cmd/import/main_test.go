package main

import (
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/testkit"
)

const helsinkiPath = "../../internal/bundled/helsinki.osm.pbf"

// createArgs returns valid flags. A flag in overrides replaces its earlier value.
func createArgs(outputPath string, overrides ...string) []string {
	return append([]string{
		"--pbf", helsinkiPath, "--region-name", "Central Helsinki", "--time-zone", "Europe/Helsinki",
		"--country", "fi", "--output", outputPath,
	}, overrides...)
}

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func importDataset(t *testing.T, overrides ...string) (data *dataset.Dataset, summary string) {
	t.Helper()
	outputPath := filepath.Join(t.TempDir(), "50% of #1?.db")
	var stdout strings.Builder
	require.NoError(t, runImport(t.Context(), createArgs(outputPath, overrides...), &stdout, io.Discard))
	data, err := dataset.ReadFile(t.Context(), outputPath)
	require.NoError(t, err)
	return data, stdout.String()
}

func TestImportedFileEqualsBundledDataset(t *testing.T) {
	actual, _ := importDataset(t)

	assert.Equal(t, testkit.LoadHelsinki(t), actual)
}

func TestSummaryCountsUnparsedHours(t *testing.T) {
	_, summary := importDataset(t)

	assert.Regexp(t, `[1-9]\d* of \d+ opening_hours values could not be parsed`, summary)
}

func TestBoundingBoxCutsRegion(t *testing.T) {
	data, _ := importDataset(t, "--bbox", "24.94, 60.165, 24.95, 60.168")

	assert.Equal(t, orb.Bound{Min: orb.Point{24.94, 60.165}, Max: orb.Point{24.95, 60.168}}, data.Region.Bounds)
	for _, place := range data.Places {
		assert.True(t, data.Region.Bounds.Contains(place.Point()), place.ID)
	}
}

func TestRatingsReachTheirPlaces(t *testing.T) {
	ratingsPath := writeFile(t, []byte("place_id,rating,rating_count\nnode/317766538,4.4,212\nnode/1,3,1\n"))

	data, summary := importDataset(t, "--ratings", ratingsPath)

	index := slices.IndexFunc(data.Places, func(place dataset.Place) bool { return place.ID == "node/317766538" })
	assert.Equal(t, new(4.4), data.Places[index].Rating)
	assert.Contains(t, summary, "1 of 2 ratings match no place")
}

func TestImportRefusesToReplaceQuotaDatabase(t *testing.T) {
	databasePath := filepath.Join(t.TempDir(), "nearfoot.db")
	quotas, err := quota.OpenService(t.Context(), databasePath, quota.Options{})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, quotas.Close()) })

	err = runImport(t.Context(), createArgs(databasePath), io.Discard, io.Discard)

	assert.ErrorContains(t, err, "is a quota database")
}

func TestFailedImportNamesCauseAndKeepsOutput(t *testing.T) {
	extract, err := os.ReadFile(helsinkiPath)
	require.NoError(t, err)
	extractCopy := writeFile(t, extract)
	ratingsPath := writeFile(t, []byte("place_id,rating,rating_count\nnode/317766538,4,1"))
	const nodeBlocksEnd = 179215
	overridesByCause := map[string][]string{
		"truncated or corrupt":     {"--pbf", writeFile(t, extract[:len(extract)/2])},
		"not an OpenStreetMap PBF": {"--pbf", writeFile(t, []byte(`<?xml version="1.0"?><osm/>`))},
		"no such file":             {"--pbf", "missing.osm.pbf"},
		"unknown time zone":        {"--time-zone", "Helsinki"},
		"--country is":             {"--country", "Finland"},
		"code such as FI":          {"--country", "XX"},
		"the ISO 3166 code GB":     {"--country", "UK"},
		"no daylight saving time":  {"--time-zone", "EST"},
		"lacks DenseNodes":         {"--pbf", writeFile(t, testkit.EncodePBFHeader("OsmSchema-V0.6", ""))},
		"has LocationsOnWays":      {"--pbf", writeFile(t, testkit.EncodePBFHeader("DenseNodes", "LocationsOnWays"))},
		"--region-name is":         {"--region-name", " "},
		"unexpected argument":      {"--region-name", "Central", "Helsinki"},
		"is not writable":          {"--output", filepath.Join(t.TempDir(), "missing", "region.db")},
		"is the --pbf file":        {"--pbf", extractCopy, "--output", extractCopy},
		"the --ratings file":       {"--ratings", ratingsPath, "--output", ratingsPath},
		"but no way":               {"--pbf", writeFile(t, extract[:nodeBlocksEnd])},
		"west < east":              {"--bbox", "25,60,24,61"},
		"no place inside":          {"--bbox", "60.1,24.9,60.2,25"},
		"row 2":                    {"--ratings", writeFile(t, []byte("place_id,rating,rating_count\nnode/1,9,1"))},
		"no place matches":         {"--ratings", writeFile(t, []byte("place_id,rating,rating_count\nnode/1,4,1"))},
	}
	for expectedCause, overrides := range overridesByCause {
		t.Run(expectedCause, func(t *testing.T) {
			outputPath := writeFile(t, []byte("previous dataset"))

			err := runImport(t.Context(), createArgs(outputPath, overrides...), io.Discard, io.Discard)

			require.ErrorContains(t, err, expectedCause)
			actual, err := os.ReadFile(outputPath)
			require.NoError(t, err)
			assert.Equal(t, "previous dataset", string(actual))
		})
	}
}
