// Command import converts an OpenStreetMap extract to a dataset file.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"time"

	"nearfoot/server/internal/command"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/osmimport"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/ratings"
)

func main() {
	command.Run("import", func(ctx context.Context) error { return runImport(ctx, os.Args[1:], os.Stdout, os.Stderr) })
}

// runImport checks every cheap input before it reads the extract, and replaces the output last.
func runImport(ctx context.Context, args []string, stdout, stderr io.Writer) error {
	startTime := time.Now()
	parsed, err := parseFlags(args, stderr)
	if err != nil {
		return err
	}
	calendar, err := hours.NewCalendar(parsed.TimeZone, parsed.CountryCode)
	if err != nil {
		return fmt.Errorf("--time-zone: %w", err)
	}
	if parsed.Ratings, err = readRatings(parsed.ratingsPath); err != nil {
		return fmt.Errorf("--ratings %q: %w", parsed.ratingsPath, err)
	}
	stagingDirectory, err := createStagingDirectory(parsed)
	if err != nil {
		return fmt.Errorf("--output %q is not writable: %w", parsed.outputPath, err)
	}
	defer os.RemoveAll(stagingDirectory) //nolint:errcheck // A leftover directory does not affect the result.

	data, err := buildDataset(ctx, parsed, stderr)
	if err != nil {
		return fmt.Errorf("--pbf %q: %w", parsed.pbfPath, err)
	}
	isRated := func(place dataset.Place) bool { return place.Rating != nil }
	if parsed.ratingsPath != "" && !slices.ContainsFunc(data.Places, isRated) {
		return fmt.Errorf("--ratings %q: no place matches a rated place_id", parsed.ratingsPath)
	}
	stagingPath := filepath.Join(stagingDirectory, "dataset.db")
	if err := dataset.WriteFile(ctx, stagingPath, data); err != nil {
		return err
	}
	if err := os.Rename(stagingPath, parsed.outputPath); err != nil {
		return fmt.Errorf("--output: %w", err)
	}
	_, err = fmt.Fprintf(stdout, "%sWrote %s in %.1f s.\n",
		formatSummary(data, calendar, len(parsed.Ratings)), parsed.outputPath, time.Since(startTime).Seconds())
	return err
}

func readRatings(path string) (map[string]ratings.Rating, error) {
	if path == "" {
		return nil, nil
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close() //nolint:errcheck // The file is only read.
	return ratings.ReadCSV(file)
}

// createStagingDirectory returns a directory from which a rename to the output path is atomic.
func createStagingDirectory(parsed settings) (string, error) {
	if output, err := os.Stat(parsed.outputPath); err == nil {
		isOutput := func(path string) bool {
			input, err := os.Stat(path)
			return err == nil && os.SameFile(input, output)
		}
		if !output.Mode().IsRegular() || isOutput(parsed.pbfPath) || isOutput(parsed.ratingsPath) {
			return "", fmt.Errorf("%q is the --pbf file, the --ratings file or not a regular file", output.Name())
		}
		if quota.IsDatabase(parsed.outputPath) {
			return "", fmt.Errorf("%q is a quota database", output.Name())
		}
	}
	return os.MkdirTemp(filepath.Dir(parsed.outputPath), ".import-")
}

func buildDataset(ctx context.Context, parsed settings, progressOutput io.Writer) (*dataset.Dataset, error) {
	file, err := osmfile.OpenWithProgress(parsed.pbfPath, "Importing places and ways", progressOutput)
	if err != nil {
		return nil, err
	}
	defer file.Close() //nolint:errcheck // The file is only read.
	return osmimport.BuildDataset(ctx, file, parsed.Options)
}
