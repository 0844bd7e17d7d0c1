package dataset

import (
	"github.com/paulmach/orb/geo"

	"nearfoot/server/internal/spatial"
)

// Graph is the pedestrian network. Every path is walkable in both directions.
type Graph struct {
	JunctionCount int
	Paths         []Path `gorm:"serializer:gob"`
	// Points holds the course of each path in turn.
	Points []spatial.CompactPoint `gorm:"serializer:gob"`
}

// Path connects the junctions From and To along Graph.Points[StartIndex:EndIndex].
type Path struct {
	From, To             int32
	StartIndex, EndIndex int32
	LengthM              float32
	WayFlags
}

// WayFlags are the properties of a way that decide whether a walk can start or end on it.
type WayFlags struct {
	IsUnderground bool
	IsPlatform    bool
}

// MeasureLength returns the length in meters of Points[startIndex:endIndex].
func (g *Graph) MeasureLength(startIndex, endIndex int32) float64 {
	lengthM := 0.0
	for index := startIndex + 1; index < endIndex; index++ {
		lengthM += geo.Distance(g.Points[index-1].Point(), g.Points[index].Point())
	}
	return lengthM
}
