package routing

import "container/heap"

// step is a walk that ends at a vertex or, past that vertex, at a destination.
type step struct {
	distanceM float32
	// vertex is noIndex for a walk along the segment of the start.
	vertex int32
	// destination is noIndex for a walk that ends at vertex.
	destination int32
}

const noIndex = -1

// stepQueue is a min-heap by distance.
type stepQueue []step

func (q stepQueue) Len() int           { return len(q) }
func (q stepQueue) Less(i, j int) bool { return q[i].distanceM < q[j].distanceM }
func (q stepQueue) Swap(i, j int)      { q[i], q[j] = q[j], q[i] }
func (q *stepQueue) Push(item any)     { *q = append(*q, item.(step)) }

func (q *stepQueue) Pop() any {
	last := (*q)[len(*q)-1]
	*q = (*q)[:len(*q)-1]
	return last
}

func (q *stepQueue) pushStep(next step) { heap.Push(q, next) }
func (q *stepQueue) popStep() step      { return heap.Pop(q).(step) }
