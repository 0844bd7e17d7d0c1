package osmfile

import (
	"fmt"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

// Element is a node, way or multipolygon relation with its coordinates resolved.
type Element struct {
	Type osm.Type
	Ref  int64
	Tags Tags
	// Lines is never empty. A node is one line of one point, and a way is split where nodes are missing.
	Lines orb.MultiLineString
	// NodeIDs parallels Lines. It is set for ways only.
	NodeIDs [][]osm.NodeID
	// IsClosed marks closed ways and multipolygons. Their Lines are open where the extract cuts them.
	IsClosed bool
	// HasMissingWay marks a relation with a member way that is wholly outside the extract.
	HasMissingWay bool
}

// FormatID returns an identifier such as node/123.
func (e Element) FormatID() string {
	return fmt.Sprintf("%s/%d", e.Type, e.Ref)
}

// Tags are the tags of an element.
type Tags osm.Tags

// Get returns the value of key, or "".
func (t Tags) Get(key string) string {
	return strings.TrimSpace(osm.Tags(t).Find(key))
}

// HasValue reports whether the value of key is one of values.
func (t Tags) HasValue(key string, values ...string) bool {
	return slices.Contains(values, t.Get(key))
}

// IsSet reports whether key has a value other than "no".
func (t Tags) IsSet(key string) bool {
	return !t.HasValue(key, "", "no")
}

// IsNotable reports whether the element has a Wikidata or Wikipedia entry.
func (t Tags) IsNotable() bool {
	return t.IsSet("wikidata") || t.IsSet("wikipedia")
}

// IsUnderground is false for a tunnel with no negative layer, which is a passage at street level.
func (t Tags) IsUnderground() bool {
	return t.HasValue("location", "underground") ||
		strings.HasPrefix(t.Get("level"), "-") ||
		(t.IsSet("tunnel") && strings.HasPrefix(t.Get("layer"), "-"))
}
