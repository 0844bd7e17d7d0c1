// Package ratings reads the operator's CSV file of place ratings.
package ratings

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"reflect"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Rating is the average score of a place.
type Rating struct {
	// Value is from 0 to 5, with one decimal.
	Value float64
	// Count is nil when unknown.
	Count *int
}

// header holds the index of each column.
type header struct {
	placeID, rating, ratingCount, columnCount int
}

var (
	headerSeparators = strings.NewReplacer("_", "", "-", "", " ", "")
	// Excel's "CSV (Macintosh)" ends each row with a carriage return alone, which encoding/csv does not accept.
	lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// ReadCSV maps place IDs to ratings. The file has the columns place_id, rating and rating_count.
func ReadCSV(file io.Reader) (map[string]Rating, error) {
	content, err := io.ReadAll(transform.NewReader(file, unicode.BOMOverride(unicode.UTF8.NewDecoder())))
	if err != nil {
		return nil, err
	}
	text := lineEndings.Replace(string(content))
	for _, delimiter := range ",;\t" {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		if columns, isFound := findHeader(reader); isFound {
			return readRows(reader, columns)
		}
	}
	return nil, errors.New("no header row has place_id, rating and rating_count separated by commas, semicolons or tabs")
}

// findHeader reads up to the header row, past any title rows, which need not be valid CSV.
func findHeader(reader *csv.Reader) (header, bool) {
	for {
		names, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return header{}, false
		}
		for index, name := range names {
			names[index] = headerSeparators.Replace(strings.ToLower(strings.TrimSpace(name)))
		}
		columns := header{
			slices.Index(names, "placeid"), slices.Index(names, "rating"), slices.Index(names, "ratingcount"),
			len(trimRow(names)),
		}
		if min(columns.placeID, columns.rating, columns.ratingCount) >= 0 {
			return columns, true
		}
	}
}

func readRows(reader *csv.Reader, columns header) (map[string]Rating, error) {
	ratingsByID := map[string]Rating{}
	for {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return ratingsByID, nil
		}
		if err != nil {
			return nil, err
		}
		if err := addRow(ratingsByID, columns, trimRow(fields)); err != nil {
			rowNumber, _ := reader.FieldPos(0)
			return nil, fmt.Errorf("row %d: %w", rowNumber, err)
		}
	}
}

// trimRow removes the white space around each field, and the empty fields at the end.
func trimRow(fields []string) []string {
	length := 0
	for index, field := range fields {
		if fields[index] = strings.TrimSpace(field); fields[index] != "" {
			length = index + 1
		}
	}
	return fields[:length]
}

func addRow(ratingsByID map[string]Rating, columns header, fields []string) error {
	if len(fields) == 0 {
		return nil
	}
	if len(fields) > columns.columnCount {
		return fmt.Errorf("has %d fields, expected %d; quote numbers that contain the delimiter",
			len(fields), columns.columnCount)
	}
	fields = append(fields, make([]string, columns.columnCount-len(fields))...)

	placeID, idErr := parsePlaceID(fields[columns.placeID])
	if fields[columns.rating] == "" {
		return idErr // The place is not rated.
	}
	value, valueErr := parseValue(fields[columns.rating])
	count, countErr := parseCount(fields[columns.ratingCount])
	if err := errors.Join(idErr, valueErr, countErr); err != nil {
		return err
	}
	rating := Rating{value, count}
	if previous, isRepeated := ratingsByID[placeID]; isRepeated && !reflect.DeepEqual(previous, rating) {
		return fmt.Errorf("place_id %q has different values in an earlier row", placeID)
	}
	ratingsByID[placeID] = rating
	return nil
}
