package osmfile

import (
	"context"
	"errors"
	"io"
	"slices"

	"github.com/paulmach/osm/osmpbf"
)

// headerPrefixBytes holds the header of an extract, but not its first block of nodes.
const headerPrefixBytes = 1024

// checkVariant rejects the variants of the format that a scan cannot read. The decoder panics on a block
// of plain nodes, on a goroutine of its own, so it gets only a prefix of file.
func checkVariant(ctx context.Context, file io.Reader) error {
	scanner := osmpbf.New(ctx, io.LimitReader(file, headerPrefixBytes), 1)
	defer scanner.Close()         //nolint:errcheck // Close only stops the decoder's goroutines.
	header, _ := scanner.Header() // The first pass reports an invalid header.
	switch {
	case header == nil:
		return nil
	case !slices.Contains(header.RequiredFeatures, "DenseNodes"):
		return errors.New("PBF file lacks DenseNodes; convert it with `osmium cat`")
	case slices.Contains(header.OptionalFeatures, "LocationsOnWays"):
		return errors.New("PBF file has LocationsOnWays; use the extract from which it was made")
	}
	return nil
}
