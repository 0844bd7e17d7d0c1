package spatial

import (
	"slices"

	"github.com/paulmach/orb"
)

// IsRing reports whether line encloses an area.
func IsRing(line orb.LineString) bool {
	return orb.Ring(line).Closed()
}

// JoinLines connects lines that share an end point. Each result keeps the direction of its first part.
func JoinLines(lines orb.MultiLineString) orb.MultiLineString {
	indexesByEndPoint := map[orb.Point][]int{}
	for index, line := range lines {
		for _, endPoint := range []orb.Point{line[0], line[len(line)-1]} {
			indexesByEndPoint[endPoint] = append(indexesByEndPoint[endPoint], index)
		}
	}
	isUsed := make([]bool, len(lines))
	extendChain := func(chain orb.LineString) orb.LineString {
		for !IsRing(chain) {
			endPoint := chain[len(chain)-1]
			candidates := slices.DeleteFunc(indexesByEndPoint[endPoint], func(index int) bool { return isUsed[index] })
			indexesByEndPoint[endPoint] = candidates
			if len(candidates) == 0 {
				break
			}
			isUsed[candidates[0]] = true
			next := lines[candidates[0]].Clone()
			if next[0] != endPoint {
				next.Reverse()
			}
			chain = append(chain, next[1:]...)
		}
		return chain
	}

	var joined orb.MultiLineString
	for index, line := range lines {
		if isUsed[index] {
			continue
		}
		isUsed[index] = true
		chain := line.Clone()
		for range 2 { // Once from each end.
			chain = extendChain(chain)
			chain.Reverse()
		}
		joined = append(joined, chain)
	}
	return joined
}
