// Package bundled embeds the region that the server uses when no dataset is configured.
package bundled

import (
	"bytes"
	"context"
	_ "embed"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmimport"
)

//go:embed helsinki.osm.pbf
var helsinkiExtract []byte

// LoadDataset reads the dataset file at path or, when path is empty, imports the embedded extract.
func LoadDataset(ctx context.Context, path string) (*dataset.Dataset, error) {
	if path != "" {
		return dataset.ReadFile(ctx, path)
	}
	return osmimport.BuildDataset(ctx, bytes.NewReader(helsinkiExtract), osmimport.Options{
		RegionName: "Central Helsinki", TimeZone: "Europe/Helsinki", CountryCode: "FI",
	})
}
