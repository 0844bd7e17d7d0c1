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

// duplicateFinder groups the elements that share a key and whose bounds intersect, transitively.
type duplicateFinder struct {
	elements     []osmfile.Element
	bounds       []orb.Bound
	indexesByKey map[string][]int32
}

func newDuplicateFinder() *duplicateFinder {
	return &duplicateFinder{indexesByKey: map[string][]int32{}}
}

func (f *duplicateFinder) addElement(element osmfile.Element, bound orb.Bound, keys ...string) {
	for _, key := range keys {
		f.indexesByKey[key] = append(f.indexesByKey[key], int32(len(f.elements)))
	}
	f.elements, f.bounds = append(f.elements, element), append(f.bounds, bound)
}

// listGroups keeps the order in which the elements were added, between groups and inside each.
func (f *duplicateFinder) listGroups() []elementGroup {
	sets := unionfind.New(len(f.elements))
	for _, indexes := range f.indexesByKey {
		for position, left := range indexes {
			for _, right := range indexes[position+1:] {
				if f.bounds[left].Intersects(f.bounds[right]) {
					sets.Merge(left, right)
				}
			}
		}
	}

	var groups []elementGroup
	groupIndexes := map[int32]int{}
	for index, element := range f.elements {
		root := sets.FindRoot(int32(index))
		if _, exists := groupIndexes[root]; !exists {
			groupIndexes[root] = len(groups)
			groups = append(groups, nil)
		}
		groups[groupIndexes[root]] = append(groups[groupIndexes[root]], element)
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
