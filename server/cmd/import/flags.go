package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"golang.org/x/text/language"

	"nearfoot/server/internal/osmimport"
)

var (
	countryCodePattern = regexp.MustCompile(`^[A-Z]{2}(-[A-Z0-9]{1,3})?$`)
	// These load as time zones, and shift opening hours by one hour during daylight saving time.
	standardTimeAbbreviations = []string{"EST", "MST", "GMT"}
	worldBounds               = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}
)

type settings struct {
	osmimport.Options
	pbfPath, ratingsPath, outputPath string
}

func parseFlags(args []string, usageOutput io.Writer) (settings, error) {
	var parsed settings
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.SetOutput(usageOutput)
	flags.StringVar(&parsed.pbfPath, "pbf", "", "OpenStreetMap extract (`FILE`.osm.pbf)")
	flags.StringVar(&parsed.RegionName, "region-name", "", "`NAME` that the app shows for the region")
	flags.StringVar(&parsed.TimeZone, "time-zone", "", "IANA time `ZONE`, such as Europe/Helsinki")
	flags.StringVar(&parsed.CountryCode, "country", "", "ISO 3166 `CODE` of the country (FI) or subdivision (DE-BW)")
	flags.StringVar(&parsed.ratingsPath, "ratings", "", "optional `CSV` file with place_id,rating,rating_count")
	flags.StringVar(&parsed.outputPath, "output", "", "dataset `FILE` to write")
	flags.Func("bbox", "optional bounds of the region in degrees: `W,S,E,N`", func(value string) (err error) {
		parsed.Bounds, err = parseBounds(value)
		return err
	})
	if err := flags.Parse(args); err != nil {
		return settings{}, err
	}

	if flags.NArg() > 0 {
		return settings{}, fmt.Errorf("unexpected argument %q; quote values that contain spaces", flags.Arg(0))
	}
	for _, name := range []string{"pbf", "region-name", "time-zone", "country", "output"} {
		if strings.TrimSpace(flags.Lookup(name).Value.String()) == "" {
			return settings{}, fmt.Errorf("--%s is required", name)
		}
	}
	parsed.CountryCode = strings.ToUpper(parsed.CountryCode)
	return parsed, errors.Join(checkCountryCode(parsed.CountryCode), checkTimeZone(parsed.TimeZone))
}

func checkCountryCode(code string) error {
	country, _, _ := strings.Cut(code, "-")
	region, err := language.ParseRegion(country)
	if err != nil || !countryCodePattern.MatchString(code) || !region.Canonicalize().IsCountry() {
		return fmt.Errorf("--country is %q, expected an ISO 3166 code such as FI or DE-BW", code)
	}
	if region != region.Canonicalize() {
		return fmt.Errorf("--country is %q, expected the ISO 3166 code %s", code, region.Canonicalize())
	}
	return nil
}

func checkTimeZone(name string) error {
	if slices.Contains(standardTimeAbbreviations, name) {
		return fmt.Errorf("--time-zone %s has no daylight saving time; name a city, as in America/New_York", name)
	}
	return nil
}

func parseBounds(value string) (*orb.Bound, error) {
	var degrees [4]float64
	fields := strings.Split(value, ",")
	if len(fields) != len(degrees) {
		return nil, fmt.Errorf("has %d numbers, expected west,south,east,north", len(fields))
	}
	for index, field := range fields {
		var err error
		if degrees[index], err = strconv.ParseFloat(strings.TrimSpace(field), 64); err != nil {
			return nil, fmt.Errorf("%q is not a number", field)
		}
	}
	bounds := orb.Bound{Min: orb.Point{degrees[0], degrees[1]}, Max: orb.Point{degrees[2], degrees[3]}}
	isOrdered := bounds.Left() < bounds.Right() && bounds.Bottom() < bounds.Top()
	if !isOrdered || !worldBounds.Contains(bounds.Min) || !worldBounds.Contains(bounds.Max) {
		return nil, errors.New("expected -180 <= west < east <= 180 and -90 <= south < north <= 90")
	}
	return &bounds, nil
}
