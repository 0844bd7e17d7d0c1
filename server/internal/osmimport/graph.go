package osmimport

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"

	"nearfoot/server/internal/contraction"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
)

var (
	walkableHighways = []string{
		"footway", "residential", "service", "path", "track", "steps", "pedestrian", "living_street", "unclassified",
		"tertiary", "tertiary_link", "secondary", "secondary_link", "primary", "primary_link", "platform", "corridor",
	}
	// restrictedHighways are walkable only with a sidewalk or an explicit permission.
	restrictedHighways = []string{"cycleway", "bridleway", "busway", "trunk", "trunk_link", "road", "elevator"}
	permittedAccess    = []string{"yes", "designated", "permissive"}
	deniedAccess       = []string{"no", "private", "agricultural", "forestry", "delivery", "military", "use_sidepath"}
	sidewalkKeys       = []string{"sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right"}
)

func getFootAccess(tags osmfile.Tags) string {
	return cmp.Or(tags.Get("foot"), tags.Get("access"))
}

func hasSidewalk(tags osmfile.Tags, values ...string) bool {
	return slices.ContainsFunc(sidewalkKeys, func(key string) bool { return tags.HasValue(key, values...) })
}

func isWalkable(tags osmfile.Tags) bool {
	access := getFootAccess(tags)
	isPermitted := slices.Contains(permittedAccess, access)
	switch {
	case slices.Contains(deniedAccess, access) || tags.IsSet("motorroad"):
		return false
	case tags.HasValue("highway", walkableHighways...):
		// A sidewalk that is mapped as its own way replaces the carriageway.
		return isPermitted || !hasSidewalk(tags, "separate")
	case tags.HasValue("highway", restrictedHighways...):
		return isPermitted || hasSidewalk(tags, "yes", "both", "left", "right")
	}
	return tags.HasValue("railway", "platform") || tags.HasValue("man_made", "pier")
}

// isBarrier reports whether a walker cannot pass a node.
func isBarrier(tags osmfile.Tags) bool {
	access := getFootAccess(tags)
	isLocked := tags.HasValue("locked", "yes") && !tags.HasValue("foot", permittedAccess...)
	isImpassable := access == "" && tags.HasValue("barrier", "wall", "fence", "yes")
	return isLocked || isImpassable || slices.Contains(deniedAccess, access)
}

type graphBuilder struct {
	graph         contraction.Graph
	vertexIndexes map[osm.NodeID]int32
	isBarrierNode map[osm.NodeID]bool
}

func newGraphBuilder() *graphBuilder {
	return &graphBuilder{vertexIndexes: map[osm.NodeID]int32{}, isBarrierNode: map[osm.NodeID]bool{}}
}

// addElement must receive every node before the first way.
func (b *graphBuilder) addElement(element osmfile.Element) {
	if element.Type == osm.TypeNode && isBarrier(element.Tags) {
		b.isBarrierNode[osm.NodeID(element.Ref)] = true
	}
	if element.Type != osm.TypeWay || !isWalkable(element.Tags) {
		return
	}
	flags := dataset.WayFlags{
		IsUnderground: element.Tags.IsUnderground(),
		IsPlatform:    element.Tags.HasValue("railway", "platform"),
	}
	for lineIndex, line := range element.Lines {
		nodeIDs := element.NodeIDs[lineIndex]
		from := b.addVertex(nodeIDs[0], line[0])
		for index := 1; index < len(line); index++ {
			to := b.addVertex(nodeIDs[index], line[index])
			b.graph.Segments = append(b.graph.Segments, contraction.Segment{From: from, To: to, WayFlags: flags})
			from = b.addVertex(nodeIDs[index], line[index]) // This differs from `to` at a barrier.
		}
	}
}

// addVertex returns the vertex of a node. A barrier gets a new vertex on every call, which disconnects
// the segments that meet at it.
func (b *graphBuilder) addVertex(nodeID osm.NodeID, point orb.Point) int32 {
	index, exists := b.vertexIndexes[nodeID]
	if exists {
		return index
	}
	index = int32(len(b.graph.Vertices))
	b.graph.Vertices = append(b.graph.Vertices, spatial.NewCompactPoint(point))
	if !b.isBarrierNode[nodeID] {
		b.vertexIndexes[nodeID] = index
	}
	return index
}
