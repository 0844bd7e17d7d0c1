package geocode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/testkit"
)

func TestFindLabel(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 15, "amenity=cafe|name=Aalto|addr:street=Main Street|addr:housenumber=1")
	extract.AddWay("highway=primary|name=Main Street", extract.AddNode(-2000, 0, ""), extract.AddNode(2000, 0, ""))
	extract.AddSquare(0, 1000, 800, "leisure=park|name=City Park")
	extract.AddSquare(0, 1200, 40, "tourism=museum|name=Park Museum")
	index := geocode.NewIndex(extract.BuildDataset(t).Features)

	cases := []struct {
		name          string
		eastM, northM float64
		expected      string
	}{
		{"beside an address", 0, 0, "Main Street 1"},
		{"on a street far from its center", 1500, 10, "Main Street"},
		{"inside a park", 300, 700, "City Park"},
		{"inside a landmark in a park", 0, 1200, "Park Museum"},
		{"over 200 m from everything", 1500, -201, ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, isFound := index.FindLabel(testkit.NewPoint(testCase.eastM, testCase.northM))

			assert.Equal(t, testCase.expected, actual)
			assert.Equal(t, testCase.expected != "", isFound)
		})
	}
}
