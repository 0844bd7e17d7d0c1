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

// checkDenseNodes rejects a file of plain nodes. The decoder panics on those, on a goroutine of its own,
// so it gets only a prefix of file.
func checkDenseNodes(ctx context.Context, file io.Reader) error {
	scanner := osmpbf.New(ctx, io.LimitReader(file, headerPrefixBytes), 1)
	defer scanner.Close()         //nolint:errcheck // Close only stops the decoder's goroutines.
	header, _ := scanner.Header() // The first pass reports an invalid header.
	if header != nil && !slices.Contains(header.RequiredFeatures, "DenseNodes") {
		return errors.New("PBF file lacks DenseNodes; convert it with `osmium cat`")
	}
	return nil
}
