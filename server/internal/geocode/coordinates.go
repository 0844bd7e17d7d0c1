package geocode

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

// anglePattern captures a sign, decimal degrees or degrees with minutes and seconds, and a hemisphere.
const anglePattern = `([-−+]?)(?:(\d{1,3}[.,]\d+)°?|(\d{1,3})° ?(\d\d?)['′] ?(\d\d?(?:[.,]\d+)?)["″])(?: ?([NSEW]))?`

var coordinatesPattern = regexp.MustCompile(`^\(?` + anglePattern + `[ ,;]+` + anglePattern + `\)?$`)

// parseCoordinates reads a latitude and a longitude as map apps copy them.
func parseCoordinates(text string) (orb.Point, bool) {
	groups := coordinatesPattern.FindStringSubmatch(strings.Join(strings.Fields(strings.ToUpper(text)), " "))
	if groups == nil {
		return orb.Point{}, false
	}
	lat, lon := parseAngle(groups[1:7]), parseAngle(groups[7:])
	if firstHemisphere := groups[6]; firstHemisphere == "E" || firstHemisphere == "W" {
		lat, lon = lon, lat
	}
	return orb.Point{lon, lat}, math.Abs(lat) <= 90 && math.Abs(lon) <= 180
}

func parseAngle(groups []string) float64 {
	parseGroup := func(group string) float64 {
		number, _ := strconv.ParseFloat(strings.Replace(group, ",", ".", 1), 64) // An empty group is 0.
		return number
	}
	sign, decimal, hemisphere := groups[0], groups[1], groups[5]
	degrees, minutes, seconds := groups[2], groups[3], groups[4]
	angle := parseGroup(decimal) + parseGroup(degrees) + parseGroup(minutes)/60 + parseGroup(seconds)/3600
	if strings.ContainsAny(sign+hemisphere, "-−SW") {
		return -angle
	}
	return angle
}

func formatCoordinates(point orb.Point) string {
	return fmt.Sprintf("%.5f, %.5f", point.Lat(), point.Lon())
}
