package routing

// step is a walk that ends at a junction or, past that junction, at a destination.
type step struct {
	// minDistanceM is exact for a walk that ends at a destination. For the others it includes the heuristic.
	minDistanceM float32
	// junction is noIndex for a walk to a destination on the path of the start.
	junction int32
	// destination is noIndex for a walk that ends at junction.
	destination int32
}

const noIndex = -1

// stepQueue is a binary min-heap by minDistanceM. container/heap allocates for each item, and took half of
// the time of a search.
type stepQueue []step

func (q *stepQueue) pushStep(next step) {
	*q = append(*q, next)
	steps, index := *q, len(*q)-1
	for parent := (index - 1) / 2; index > 0 && steps[parent].minDistanceM > next.minDistanceM; parent = (index - 1) / 2 {
		steps[index], index = steps[parent], parent
	}
	steps[index] = next
}

func (q *stepQueue) popStep() step {
	steps, lastIndex := *q, len(*q)-1
	nearest, moved, index := steps[0], steps[lastIndex], 0
	for child := 1; child < lastIndex; child = 2*index + 1 {
		if steps[child+1].minDistanceM < steps[child].minDistanceM {
			child++
		}
		if steps[child].minDistanceM >= moved.minDistanceM {
			break
		}
		steps[index], index = steps[child], child
	}
	steps[index], *q = moved, steps[:lastIndex]
	return nearest
}
