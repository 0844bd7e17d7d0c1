package osmfile

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"

	"nearfoot/server/internal/spatial"
)

// nodeLocation takes 16 bytes, because a city has millions of nodes.
type nodeLocation struct {
	id osm.NodeID
	spatial.CompactPoint
}

func newNodeLocation(node *osm.Node) nodeLocation {
	return nodeLocation{node.ID, spatial.NewCompactPoint(node.Point())}
}

// nodeTable resolves node IDs once sortByID has run.
type nodeTable []nodeLocation

func (t nodeTable) sortByID() {
	slices.SortFunc(t, func(left, right nodeLocation) int { return cmp.Compare(left.id, right.id) })
}

// resolveWay returns way with a line for each run of nodes that the table holds.
func (t nodeTable) resolveWay(way *osm.Way) Element {
	element := Element{
		Type:     osm.TypeWay,
		Ref:      int64(way.ID),
		Tags:     Tags(way.Tags),
		IsClosed: len(way.Nodes) > 3 && way.Nodes[0].ID == way.Nodes[len(way.Nodes)-1].ID,
	}
	isAfterGap := true
	for _, node := range way.Nodes {
		index, isFound := slices.BinarySearchFunc(t, node.ID, func(location nodeLocation, id osm.NodeID) int {
			return cmp.Compare(location.id, id)
		})
		if isFound && isAfterGap {
			element.Lines = append(element.Lines, make(orb.LineString, 0, len(way.Nodes)))
			element.NodeIDs = append(element.NodeIDs, make([]osm.NodeID, 0, len(way.Nodes)))
		}
		if lastIndex := len(element.Lines) - 1; isFound {
			element.Lines[lastIndex] = append(element.Lines[lastIndex], t[index].Point())
			element.NodeIDs[lastIndex] = append(element.NodeIDs[lastIndex], node.ID)
		}
		isAfterGap = !isFound
	}
	return element
}
