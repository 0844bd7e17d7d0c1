// Package unionfind groups the integers from 0 to n into disjoint sets.
package unionfind

// Sets holds the parent of each member.
type Sets []int32

// New returns size sets with one member each.
func New(size int) Sets {
	sets := make(Sets, size)
	for member := range sets {
		sets[member] = int32(member)
	}
	return sets
}

// FindRoot returns the member that represents the set of member.
func (s Sets) FindRoot(member int32) int32 {
	for s[member] != member {
		s[member] = s[s[member]]
		member = s[member]
	}
	return member
}

// Merge joins the sets of left and right.
func (s Sets) Merge(left, right int32) {
	s[s.FindRoot(right)] = s.FindRoot(left)
}
