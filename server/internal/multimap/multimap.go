// Package multimap groups millions of values by integer keys, in two slices instead of one for each key.
package multimap

import "slices"

// Map is immutable, and safe for concurrent use.
type Map[Value any] struct {
	// The values of a key are values[offsets[key]:offsets[key+1]].
	offsets []int32
	values  []Value
}

// New calls addEntries twice, and both calls must add the same entries. Keys are from 0 to keyCount-1.
func New[Value any](keyCount int, addEntries func(addEntry func(key int32, value Value))) Map[Value] {
	offsets := make([]int32, keyCount+1)
	addEntries(func(key int32, _ Value) { offsets[key+1]++ })
	for key := range keyCount {
		offsets[key+1] += offsets[key]
	}

	values, nextOffsets := make([]Value, offsets[keyCount]), slices.Clone(offsets)
	addEntries(func(key int32, value Value) {
		values[nextOffsets[key]] = value
		nextOffsets[key]++
	})
	return Map[Value]{offsets, values}
}

// GetValues returns the values of key in the order in which they were added.
func (m Map[Value]) GetValues(key int32) []Value {
	return m.values[m.offsets[key]:m.offsets[key+1]]
}
