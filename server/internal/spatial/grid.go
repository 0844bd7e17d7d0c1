package spatial

import (
	"iter"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// Grid is a uniform spatial index over the items of a slice.
type Grid struct {
	cellDegrees float64
	// Each cell is a list linked through entries. A slice for each would be a million allocations in a city.
	firstEntries map[cell]int32
	entries      []gridEntry
}

// gridEntry is one item in one cell. entries[0] is unused, so that 0 can end a list.
type gridEntry struct {
	itemIndex, nextEntry int32
}

type cell struct {
	column, row int32
}

// NewGrid returns an empty grid whose cells are cellDegrees wide and high.
func NewGrid(cellDegrees float64) *Grid {
	return &Grid{cellDegrees: cellDegrees, firstEntries: map[cell]int32{}, entries: make([]gridEntry, 1)}
}

// Insert adds the item at index to every cell that bound touches.
func (g *Grid) Insert(index int, bound orb.Bound) {
	for key := range g.listCells(bound) {
		g.entries = append(g.entries, gridEntry{int32(index), g.firstEntries[key]})
		g.firstEntries[key] = int32(len(g.entries) - 1)
	}
}

// FindNear yields the index of every item within radiusM of center. It can yield an index more than
// once, and items that are farther away.
func (g *Grid) FindNear(center orb.Point, radiusM float64) iter.Seq[int] {
	return func(yield func(int) bool) {
		for key := range g.listCells(geo.NewBoundAroundPoint(center, radiusM)) {
			for entry := g.firstEntries[key]; entry != 0; entry = g.entries[entry].nextEntry {
				if !yield(int(g.entries[entry].itemIndex)) {
					return
				}
			}
		}
	}
}

func (g *Grid) listCells(bound orb.Bound) iter.Seq[cell] {
	return func(yield func(cell) bool) {
		first, last := g.getCell(bound.Min), g.getCell(bound.Max)
		for column := first.column; column <= last.column; column++ {
			for row := first.row; row <= last.row; row++ {
				if !yield(cell{column, row}) {
					return
				}
			}
		}
	}
}

func (g *Grid) getCell(point orb.Point) cell {
	return cell{int32(math.Floor(point.Lon() / g.cellDegrees)), int32(math.Floor(point.Lat() / g.cellDegrees))}
}
