package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/api"
	"nearfoot/server/internal/testkit"
)

func TestRegionCountsPlacesOfEveryCategory(t *testing.T) {
	region := testkit.DecodeBody[api.Region](t, newClient(t).SendRequest(http.MethodGet, "/region", nil), http.StatusOK)

	require.Len(t, region.Categories, 12)
	for _, category := range region.Categories {
		assert.True(t, category.ID.Valid(), category.ID)
		assert.Positive(t, category.PlaceCount, category.ID)
	}
}

func TestSuggestReturnsFeatureType(t *testing.T) {
	response := newClient(t).SendRequest(http.MethodGet, "/geo/suggest?q=central+station&lat=60.17&lon=24.94", nil)

	actual := testkit.DecodeBody[[]api.Suggestion](t, response, http.StatusOK)
	assert.Equal(t, api.SuggestionFeatureTypeStation, actual[0].FeatureType)
}

func TestSuggestWithNoMatchReturnsEmptyArray(t *testing.T) {
	assert.JSONEq(t, `[]`, newClient(t).SendRequest(http.MethodGet, "/geo/suggest?q=%25%25%25", nil).Body.String())
}

func TestReverseNamesPoint(t *testing.T) {
	response := newClient(t).SendRequest(http.MethodGet, "/geo/reverse?lat=60.16745&lon=24.9465", nil)

	assert.JSONEq(t, `{"label":"Esplanadinpuisto"}`, response.Body.String())
}

func TestReverseFarFromEverythingIsNotFound(t *testing.T) {
	client := newClient(t)
	for _, query := range []string{"lat=0&lon=0", "lat=90&lon=180"} {
		response := client.SendRequest(http.MethodGet, "/geo/reverse?"+query, nil)
		assertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestVerifiedPurchaseReturnsQuota(t *testing.T) {
	body := `{"kind":"pack20","storeTransactionId":"sandbox-pack20-1"}`

	response := newClient(t).SendRequest(http.MethodPost, "/purchases", body)

	assert.Equal(t, 20, testkit.DecodeBody[api.Quota](t, response, http.StatusOK).PackLeft)
}

func TestUnknownPurchaseIsRejected(t *testing.T) {
	response := newClient(t).SendRequest(http.MethodPost, "/purchases", `{"kind":"pack20","storeTransactionId":"x"}`)

	assertError(t, response, http.StatusUnprocessableEntity, api.ErrorCodePurchaseRejected)
}

func TestUnknownPathHasErrorBody(t *testing.T) {
	assertError(t, newClient(t).SendRequest(http.MethodGet, "/places", nil), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnknownMethodHasErrorBody(t *testing.T) {
	response := newClient(t).SendRequest(http.MethodPut, "/quota", nil)

	assertError(t, response, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestDevRoutesRejectRemoteCaller(t *testing.T) {
	client := newClient(t)
	client.RemoteAddress = "192.0.2.1:1234"

	assertError(t, client.SendRequest(http.MethodDelete, "/dev/clock", nil), http.StatusNotFound, api.ErrorCodeNotFound)
}
