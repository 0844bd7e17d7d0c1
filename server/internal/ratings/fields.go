package ratings

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
)

const maxRating = 5

var (
	placeIDPattern = regexp.MustCompile(`^(node|way|relation)/\d+$`)
	valuePattern   = regexp.MustCompile(`^\d+([.,]\d+)?$`)
	// countPattern accepts thousands separators (1,234 or 1 234) and a zero fraction (212.0).
	countPattern    = regexp.MustCompile(`^(\d+|\d{1,3}(?:[.,'’\pZ]\d{3})+)(?:[.,]00?)?$`)
	nonDigitPattern = regexp.MustCompile(`\D`)
)

func parsePlaceID(field string) (string, error) {
	placeID := strings.ToLower(field)
	if !placeIDPattern.MatchString(placeID) {
		return "", fmt.Errorf("place_id is %q, expected an OpenStreetMap ID such as node/123", field)
	}
	return placeID, nil
}

func parseValue(field string) (float64, error) {
	value, err := strconv.ParseFloat(strings.Replace(field, ",", ".", 1), 64)
	if err != nil || !valuePattern.MatchString(field) || value > maxRating {
		return 0, fmt.Errorf("rating is %q, expected a number from 0 to %d", field, maxRating)
	}
	return math.Round(value*10) / 10, nil
}

// parseCount returns nil for an empty field.
func parseCount(field string) (*int, error) {
	if field == "" {
		return nil, nil
	}
	if groups := countPattern.FindStringSubmatch(field); groups != nil {
		if count, err := strconv.Atoi(nonDigitPattern.ReplaceAllString(groups[1], "")); err == nil {
			return &count, nil
		}
	}
	return nil, fmt.Errorf("rating_count is %q, expected a whole number", field)
}
