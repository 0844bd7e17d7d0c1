package testkit

import (
	"bytes"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmimport"
)

// Extract builds a small OpenStreetMap file. Tags are written as "key=value|key=value". The nodes, the
// ways and the relations are each numbered from 1.
type Extract struct {
	nodes, ways, relations []element
}

type element struct {
	tags      string
	point     orb.Point
	memberIDs []int64
}

// AddNode adds a node at NewPoint(eastM, northM) and returns its ID.
func (e *Extract) AddNode(eastM, northM float64, tags string) int64 {
	e.nodes = append(e.nodes, element{tags: tags, point: NewPoint(eastM, northM)})
	return int64(len(e.nodes))
}

// AddWay adds a way and returns its ID.
func (e *Extract) AddWay(tags string, nodeIDs ...int64) int64 {
	e.ways = append(e.ways, element{tags: tags, memberIDs: nodeIDs})
	return int64(len(e.ways))
}

// AddSquare adds a closed way with sides of sizeM around a center and returns its ID.
func (e *Extract) AddSquare(eastM, northM, sizeM float64, tags string) int64 {
	addCorner := func(x, y float64) int64 { return e.AddNode(eastM+x*sizeM/2, northM+y*sizeM/2, "") }
	first := addCorner(-1, -1)
	return e.AddWay(tags, first, addCorner(1, -1), addCorner(1, 1), addCorner(-1, 1), first)
}

// AddMultipolygon adds a relation of type multipolygon.
func (e *Extract) AddMultipolygon(tags string, wayIDs ...int64) {
	e.relations = append(e.relations, element{tags: "type=multipolygon|" + tags, memberIDs: wayIDs})
}

// AddBoundary adds a relation of type boundary.
func (e *Extract) AddBoundary(tags string, wayIDs ...int64) {
	e.relations = append(e.relations, element{tags: "type=boundary|" + tags, memberIDs: wayIDs})
}

// BuildDataset imports the extract with bounds that reach 10 km from the origin.
func (e *Extract) BuildDataset(tb testing.TB) *dataset.Dataset {
	tb.Helper()
	data, err := osmimport.BuildDataset(tb.Context(), bytes.NewReader(e.EncodePBF()), osmimport.Options{
		TimeZone:    "Europe/Helsinki",
		CountryCode: "FI",
		Bounds:      &orb.Bound{Min: NewPoint(-10_000, -10_000), Max: NewPoint(10_000, 10_000)},
	})
	require.NoError(tb, err)
	return data
}

func (e element) listTags() (keys, values []string) {
	for tag := range strings.SplitSeq(e.tags, "|") {
		if key, value, hasValue := strings.Cut(tag, "="); hasValue {
			keys, values = append(keys, key), append(values, value)
		}
	}
	return keys, values
}
