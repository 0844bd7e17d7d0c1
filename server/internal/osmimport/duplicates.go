package osmimport

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
	"nearfoot/server/internal/unionfind"
)

// elementGroup is the elements that describe one real object.
type elementGroup []osmfile.Element

// duplicateFinder groups the items that share a key and whose bounds intersect, transitively.
type duplicateFinder[Item any] struct {
	items        []Item
	bounds       []orb.Bound
	indexesByKey map[string][]int32
}

func newDuplicateFinder[Item any]() *duplicateFinder[Item] {
	return &duplicateFinder[Item]{indexesByKey: map[string][]int32{}}
}

func (f *duplicateFinder[Item]) addItem(item Item, bound orb.Bound, keys ...string) {
	for _, key := range keys {
		f.indexesByKey[key] = append(f.indexesByKey[key], int32(len(f.items)))
	}
	f.items, f.bounds = append(f.items, item), append(f.bounds, bound)
}

// listGroups keeps the order in which the items were added, between groups and inside each.
func (f *duplicateFinder[Item]) listGroups() [][]Item {
	sets := unionfind.New(len(f.items))
	for _, indexes := range f.indexesByKey {
		for leftIndex, left := range indexes {
			for _, right := range indexes[leftIndex+1:] {
				if f.bounds[left].Intersects(f.bounds[right]) {
					sets.Merge(left, right)
				}
			}
		}
	}

	var groups [][]Item
	groupIndexes := map[int32]int{}
	for index, item := range f.items {
		root := sets.FindRoot(int32(index))
		if _, exists := groupIndexes[root]; !exists {
			groupIndexes[root] = len(groups)
			groups = append(groups, nil)
		}
		groups[groupIndexes[root]] = append(groups[groupIndexes[root]], item)
	}
	return groups
}

// mergeTags gives each key the value of the first element that has it.
func (g elementGroup) mergeTags() osmfile.Tags {
	var tags osmfile.Tags
	for _, element := range g {
		tags = append(tags, element.Tags...)
	}
	return tags
}

// findCenter returns the centroid of lines, moved onto a line unless it is inside the area.
func findCenter(lines orb.MultiLineString, isArea bool) orb.Point {
	centroid := lines.Bound().Center()
	if planar.Length(lines) > 0 {
		centroid, _ = planar.CentroidArea(lines)
	}
	if isArea && spatial.IsInsideOutline(lines, centroid) {
		return centroid
	}
	nearest, _ := spatial.FindNearestOnLines(lines, centroid)
	return nearest
}
