package ratings_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/ratings"
)

const headerRow = "place_id,rating,rating_count\n"

func TestSpreadsheetVariantsGiveSameRatings(t *testing.T) {
	expected := map[string]ratings.Rating{"node/1": {Value: 4.3, Count: new(1234)}}
	for name, content := range map[string]string{
		"clean":                headerRow + "node/1,4.3,1234\n",
		"byte order mark":      "\uFEFF" + headerRow + "node/1,4.3,1234\r\n",
		"carriage returns":     "place_id,rating,rating_count\rnode/1,4.3,1234\r",
		"semicolons":           "place_id;rating;rating_count\nnode/1;4,3;1.234",
		"tabs":                 "place_id\trating\trating_count\nnode/1\t4.3\t1 234",
		"quoted commas":        headerRow + `node/1,"4,3","1,234"`,
		"header case":          "Place ID, RATING, Rating Count\n Node/1 , 4.3 , 1234",
		"title and blank rows": "Ratings; \"2027\"\n\n" + headerRow + ",,\nnode/1,4.3,1234\n\n",
		"reordered columns":    "name,rating_count,rating,place_id,\nAalto,1234.0,4.26,node/1,",
		"repeated row":         headerRow + "node/1,4.3,1234\nnode/1,4.3,1234",
		"unrated row":          headerRow + "node/1,4.3,1234\nnode/2,,0",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := ratings.ReadCSV(strings.NewReader(content))

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestInvalidFileIsRejectedWithRowAndCause(t *testing.T) {
	for content, expected := range map[string]string{
		"node/1,4.3,12":                      "no header row",
		headerRow + "Aalto,4.3,12":           `row 2: place_id is "Aalto"`,
		headerRow + "\nnode/1,5.1,12":        `row 3: rating is "5.1"`,
		headerRow + "node/1,NaN,12":          `row 2: rating is "NaN"`,
		headerRow + "node/1,4,1.5":           `row 2: rating_count is "1.5"`,
		headerRow + "node/1,4,3,12":          "row 2: has 4 fields",
		headerRow + "node/1,4,1\nnode/1,3,1": `row 3: place_id "node/1" has different values`,
	} {
		_, err := ratings.ReadCSV(strings.NewReader(content))
		assert.ErrorContains(t, err, expected)
	}
}
