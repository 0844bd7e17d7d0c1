// Command maplayers writes the map features of a dataset's region as GeoJSON. `npm run build:region` calls it.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"os"

	"nearfoot/server/internal/command"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/maplayers"
	"nearfoot/server/internal/osmfile"
)

func main() {
	pbfPath := flag.String("pbf", "", "OpenStreetMap extract (`FILE`.osm.pbf)")
	datasetPath := flag.String("dataset", "", "dataset `FILE` that was imported from the extract")
	outputPath := flag.String("output", "", "GeoJSON `FILE` to write")
	flag.Parse()
	command.Run(
		"maplayers",
		func(ctx context.Context) error { return writeLayers(ctx, *pbfPath, *datasetPath, *outputPath) },
	)
}

// writeLayers also prints the name and bounds of the region as JSON.
func writeLayers(ctx context.Context, pbfPath, datasetPath, outputPath string) error {
	data, err := dataset.ReadFile(ctx, datasetPath)
	if err != nil {
		return fmt.Errorf("--dataset: %w", err)
	}
	file, err := osmfile.OpenWithProgress(pbfPath, "Reading map features", os.Stderr)
	if err != nil {
		return fmt.Errorf("--pbf: %w", err)
	}
	defer file.Close() //nolint:errcheck // The file is only read.

	bounds := data.Region.Bounds
	collection, err := maplayers.BuildLayers(ctx, file, bounds)
	if err != nil {
		return fmt.Errorf("--pbf: %w", err)
	}
	content, err := collection.MarshalJSON()
	if err != nil {
		return err
	}
	if err := os.WriteFile(outputPath, content, 0o644); err != nil {
		return fmt.Errorf("--output: %w", err)
	}
	return json.NewEncoder(os.Stdout).Encode(map[string]any{
		"name": data.Region.Name,
		"bounds": map[string]float64{
			"west": bounds.Left(), "south": bounds.Bottom(), "east": bounds.Right(), "north": bounds.Top(),
		},
	})
}
