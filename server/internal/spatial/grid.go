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
	cells       map[cell][]int32
}

type cell struct {
	column, row int32
}

// NewGrid returns an empty grid whose cells are cellDegrees wide and high.
func NewGrid(cellDegrees float64) *Grid {
	return &Grid{cellDegrees: cellDegrees, cells: map[cell][]int32{}}
}

// Insert adds the item at index to every cell that bound touches.
func (g *Grid) Insert(index int, bound orb.Bound) {
	for key := range g.listCells(bound) {
		g.cells[key] = append(g.cells[key], int32(index))
	}
}

// FindNear yields the index of every item within radiusM of center. It can yield an index more than
// once, and items that are farther away.
func (g *Grid) FindNear(center orb.Point, radiusM float64) iter.Seq[int] {
	return func(yield func(int) bool) {
		for key := range g.listCells(geo.NewBoundAroundPoint(center, radiusM)) {
			for _, index := range g.cells[key] {
				if !yield(int(index)) {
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
