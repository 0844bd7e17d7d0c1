package osmimport_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/osmimport"
	"nearfoot/server/internal/testkit"
)

func importPlace(t *testing.T, tags string) dataset.Place {
	t.Helper()
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, tags)
	return extract.BuildDataset(t).Places[0]
}

func TestTagsSelectCategoryAndSubcategory(t *testing.T) {
	for tags, expected := range map[string]string{
		"amenity=pub":              "bar/pub",
		"amenity=cafe;bar":         "cafe/cafe",
		"amenity=cafe|shop=bakery": "cafe/cafe",
		"shop=convenience":         "grocery/convenience",
		"shop=clothes":             "shop/clothes",
		"shop=yes":                 "shop/shop",
		"tourism=guest_house":      "hotel/guest_house",
	} {
		place := importPlace(t, tags)
		assert.Equal(t, expected, string(place.Category)+"/"+place.Subcategory, tags)
	}
}

func TestNameFallsBackToBrandThenOperatorThenCategory(t *testing.T) {
	for tags, expected := range map[string]string{
		"amenity=atm|name=A|brand=B|operator=C": "A",
		"amenity=atm|brand=B|operator=C":        "B",
		"amenity=atm|operator=C":                "C",
		"amenity=atm":                           "ATM",
		"amenity=toilets":                       "Toilets",
	} {
		assert.Equal(t, expected, importPlace(t, tags).Name, tags)
	}
}

func TestDisusedAndPrivatePlacesAreAbsent(t *testing.T) {
	for _, tags := range []string{
		"disused:amenity=cafe", "amenity=cafe|disused=yes", "shop=vacant", "amenity=toilets|access=private",
	} {
		extract := &testkit.Extract{}
		extract.AddNode(0, 0, "amenity=bar")
		extract.AddNode(100, 0, tags)
		assert.Len(t, extract.BuildDataset(t).Places, 1, tags)
	}
}

func TestNodeAndBuildingWithOneNameMerge(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(5, 5, "amenity=cafe|name=Aalto")
	extract.AddSquare(0, 0, 30, "building=yes|amenity=cafe|name=Aalto|opening_hours=24/7")

	places := extract.BuildDataset(t).Places

	require.Len(t, places, 1)
	assert.Equal(t, "node/1", places[0].ID)
	assert.Equal(t, "24/7", places[0].OpeningHours)
}

func TestNearbyBranchesOfChainStaySeparate(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "shop=kiosk|name=R-kioski")
	extract.AddNode(20, 0, "shop=kiosk|name=R-kioski")

	assert.Len(t, extract.BuildDataset(t).Places, 2)
}

func TestWayAndRelationArePlacedAtTheirCenters(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddSquare(100, 0, 30, "tourism=hotel|name=Way")
	extract.AddMultipolygon("tourism=hotel|name=Relation", extract.AddSquare(300, 0, 30, ""))

	actual := map[string]float64{}
	for _, place := range extract.BuildDataset(t).Places {
		actual[place.ID] = place.Lon
	}

	expected := map[string]float64{"way/1": testkit.NewPoint(100, 0).Lon(), "relation/1": testkit.NewPoint(300, 0).Lon()}
	assert.InDeltaMapValues(t, expected, actual, 1e-6)
}

func TestAddressOrderFollowsCountry(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=cafe|addr:street=Broadway|addr:housenumber=13")
	for countryCode, expected := range map[string]string{"FI": "Broadway 13", "US-NY": "13 Broadway"} {
		options := osmimport.Options{CountryCode: countryCode}
		data, err := osmimport.BuildDataset(t.Context(), bytes.NewReader(extract.EncodePBF()), options)
		require.NoError(t, err)
		assert.Equal(t, expected, data.Places[0].Address)
	}
}

func TestBoundsDefaultToExtentOfPlaces(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=cafe")
	extract.AddNode(100, 200, "amenity=bar")

	data, err := osmimport.BuildDataset(t.Context(), bytes.NewReader(extract.EncodePBF()), osmimport.Options{})

	require.NoError(t, err)
	assert.Equal(t, data.Places[0].Point().Bound().Extend(data.Places[1].Point()), data.Region.Bounds)
}

func TestNamesThatDifferInAccentsMerge(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=cafe|name=Bracafé")
	extract.AddNode(1, 0, "amenity=cafe|name=Bracafè!")

	assert.Len(t, extract.BuildDataset(t).Places, 1)
}

func TestBankWithATMIsListedWithoutItsOwnHours(t *testing.T) {
	place := importPlace(t, "amenity=bank|atm=yes|opening_hours=09:00-14:00")

	assert.Equal(t, dataset.CategoryATM, place.Category)
	assert.Empty(t, place.OpeningHours)
}

func TestBankBesideMappedATMIsAbsent(t *testing.T) {
	extract := &testkit.Extract{}
	extract.AddNode(0, 0, "amenity=bank|atm=yes|name=Bank")
	extract.AddNode(20, 0, "amenity=atm")

	assert.Len(t, extract.BuildDataset(t).Places, 1)
}
