package geocode_test

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/testkit"
)

func TestFirstSuggestionInHelsinki(t *testing.T) {
	index := geocode.NewIndex(testkit.LoadHelsinki(t).Features)
	for expected, texts := range map[string][]string{
		"Helsinki Central Railway Station": {"central station", "station central", "train station", "steissi"},
		"Lönnrotinkatu":                    {"lonnrotinkatu", "LÖNNROTINKATU ", "lönnr", "Lo\u0308nnrotinkatu"},
		"Mannerheimintie":                  {"Manerheimintie", "Mannerhiemintie", "Mannerheimvägen", "mannerheimin tie"},
		"Bulevardi 13": {
			"13 Bulevardi", "Bulevardi 13", "Bulevardi 13, 00120 Helsinki", "bulevardi 13 helsinki",
			"Bulevardi, 13, Finland", "Bulevardi 13 B 27 Helsinki Finland", "Finland, Helsinki, Bulevardi, 13",
			"Bulevarden 13", "Bulevardi 13, 00999 Helsinki", "00120, Helsinki, Bulevardi 13, B 27",
		},
		"00120":     {"00120", "00120 Helsinki"},
		"Bulevardi": {"Bulevardi 999"},
	} {
		for _, text := range texts {
			suggestions := index.SuggestLocations(text, nil)
			require.NotEmpty(t, suggestions, text)
			assert.Equal(t, expected, suggestions[0].Label, text)
		}
	}
}

func TestStreetAndStationAppearOnce(t *testing.T) {
	index := geocode.NewIndex(testkit.LoadHelsinki(t).Features)
	for text, featureType := range map[string]dataset.FeatureType{
		"lönnrotinkatu": dataset.FeatureStreet, "railway station": dataset.FeatureStation,
	} {
		hasOtherType := func(suggestion geocode.Suggestion) bool { return suggestion.Type != featureType }
		assert.Len(t, slices.DeleteFunc(index.SuggestLocations(text, nil), hasOtherType), 1, text)
	}
}

func TestSecondaryLabelShowsOtherNameThatMatched(t *testing.T) {
	suggestions := geocode.NewIndex(testkit.LoadHelsinki(t).Features).SuggestLocations("Mannerheimvägen", nil)

	assert.Contains(t, suggestions[0].SecondaryLabel, "Street · Mannerheimvägen")
}

func TestQuerySyntaxIsPlainText(t *testing.T) {
	index := geocode.NewIndex(testkit.LoadHelsinki(t).Features)
	for _, text := range []string{"%%%", "' OR 1=1 --", `"(*`, "\xff\x00", "91.0001, 24.9415"} {
		assert.Empty(t, index.SuggestLocations(text, nil), text)
	}
}

func TestSuggestionsAreLimitedToEight(t *testing.T) {
	assert.Len(t, geocode.NewIndex(testkit.LoadHelsinki(t).Features).SuggestLocations("hotel", nil), 8)
}

func TestPastedCoordinatesAreSuggested(t *testing.T) {
	for text, expected := range map[string]orb.Point{
		"60.1713, 24.9415":          {24.9415, 60.1713},
		"60,1713 24,9415":           {24.9415, 60.1713},
		"(60.1713,24.9415)":         {24.9415, 60.1713},
		`60°10'16.7"N 24°56'29.4"E`: {24.9415, 60.1713},
		"33.8688° S, 70.5° W":       {-70.5, -33.8688},
		"-33.8688; -70.5":           {-70.5, -33.8688},
	} {
		suggestions := geocode.NewIndex(nil).SuggestLocations(text, nil)
		require.Len(t, suggestions, 1, text)
		assert.Less(t, geo.Distance(expected, suggestions[0].Point), 2.0, text)
	}
}

func TestNameIsFoundAsPeopleTypeIt(t *testing.T) {
	for label, text := range map[string]string{
		"Hauptstraße": "hauptstrasse", "Тверская улица": "ул тверская", "Ακρόπολης": "ΑΚΡΟΠΟΛΗΣ", "東京中央駅": "中央駅",
		"Paral·lel": "parallel", "McDonald's": "mcdonalds", "K-Market": "kmarket", "Łódź": "lodz",
		"Römerkreis Süd": "Roemerkreis Sued", "Passeig de Gràcia": "Pg. de Gracia", "проспект Мира": "пр-т Мира",
		"Columbia Road Northwest": "Columbia Rd NW", "Saint Paul's": "St Pauls",
		"Ленинский проспект 4": "Ленинский пр-т, д. 4",
	} {
		index := geocode.NewIndex([]dataset.Feature{{Label: label}})
		assert.Len(t, index.SuggestLocations(text, nil), 1, text)
	}
}

func TestNearerOfTwoEqualMatchesIsFirst(t *testing.T) {
	near := testkit.NewPoint(3000, 0)
	index := geocode.NewIndex([]dataset.Feature{
		{Label: "Market", District: "West"}, {Label: "Market", District: "East", Position: dataset.NewPosition(near)},
	})

	assert.Equal(t, near, index.SuggestLocations("market", &near)[0].Point)
}

func TestMunicipalityNarrowsQuery(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Label: "Carrer Major", Municipality: "Rubí"}, {Label: "Carrer Major", Municipality: "Gavà"},
	})

	suggestions := index.SuggestLocations("carrer major gava", nil)

	require.Len(t, suggestions, 1)
	assert.Contains(t, suggestions[0].SecondaryLabel, "Gavà")
}

func TestSecondaryLabelNamesMunicipalityOnce(t *testing.T) {
	for district, expected := range map[string]string{
		"Centre": "Street · Centre, Gavà", "Gavà": "Street · Gavà", "": "Street · Gavà",
	} {
		index := geocode.NewIndex([]dataset.Feature{
			{Label: "Carrer Major", TypeLabel: "Street", District: district, Municipality: "Gavà"},
		})
		assert.Equal(t, expected, index.SuggestLocations("major", nil)[0].SecondaryLabel)
	}
}

func TestStreetInTypedTownWinsOverAddressInAnother(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Type: dataset.FeatureAddress, Label: "Carrer Major 12", Municipality: "Rubí"},
		{Type: dataset.FeatureStreet, Label: "Carrer Major", Municipality: "Gavà"},
	})

	assert.Equal(t, "Carrer Major", index.SuggestLocations("Carrer Major 12, 08850 Gavà", nil)[0].Label)
}

func TestOtherStreetLetterOrQuadrantIsNoTypo(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{{Label: "800 K Street NW"}, {Label: "800 F Street SW"}})

	assert.Empty(t, index.SuggestLocations("800 F St NW", nil))
}

func TestNumberOfStreetNameIsNotDropped(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{{Type: dataset.FeatureAddress, Label: "350 7th Avenue"}})

	assert.Empty(t, index.SuggestLocations("350 5th Avenue", nil))
}

func TestTypedStreetWinsOverSimilarStreetInTypedTown(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Type: dataset.FeatureStreet, Label: "Nadlerstraße", Municipality: "Heidelberg"},
		{Type: dataset.FeatureStreet, Label: "Adlerstraße"},
	})

	assert.Equal(t, "Adlerstraße", index.SuggestLocations("Adlerstraße 999, Heidelberg", nil)[0].Label)
}

func TestFirstSuggestionForEnglishAddress(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Type: dataset.FeatureAddress, Label: "221B Baker Street"},
		{Type: dataset.FeatureAddress, Label: "29 Isokon Flats"},
		{Type: dataset.FeatureStreet, Label: "Baker Street"},
		{Type: dataset.FeatureStreet, Label: "14th Street Northwest"},
		{Type: dataset.FeatureLandmark, Label: "British Museum"},
	})
	for text, expected := range map[string]string{
		"Flat 2, 221B Baker Street, London":   "221B Baker Street",
		"221B Baker Street Apt. #4":           "221B Baker Street",
		"221B Baker Street London NW1 6XE UK": "221B Baker Street",
		"221 Baker Street":                    "221B Baker Street",
		"703 14th St NW":                      "14th Street Northwest",
		"the british museum":                  "British Museum",
	} {
		suggestions := index.SuggestLocations(text, nil)
		require.NotEmpty(t, suggestions, text)
		assert.Equal(t, expected, suggestions[0].Label, text)
	}
}

func TestNameWithArticleWinsOverStationWithoutIt(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Type: dataset.FeatureStation, Label: "Royal Oak"}, {Type: dataset.FeaturePlace, Label: "The Royal Oak"},
	})

	assert.Equal(t, "The Royal Oak", index.SuggestLocations("the royal oak", nil)[0].Label)
}

func TestAddressWinsOverItsStreetInSameTown(t *testing.T) {
	index := geocode.NewIndex([]dataset.Feature{
		{Type: dataset.FeatureStreet, Label: "33rd Street", Keywords: "Washington"},
		{Type: dataset.FeatureAddress, Label: "5707 33rd Street"},
	})

	assert.Equal(t, "5707 33rd Street", index.SuggestLocations("5707 33rd Street, Washington", nil)[0].Label)
}
