package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"nearfoot/server/api"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/testkit"
)

func TestSearchReturnsTenRoutedPlaces(t *testing.T) {
	results := searchPlaces(t, newClient(t), testkit.NewSearchRequest()).Results

	require.Len(t, results, 10)
	for _, result := range results {
		route, _, err := polyline.DecodeCoords([]byte(*result.RoutePolyline))
		require.NoError(t, err)
		assert.Equal(t, api.PlaceResultWalkSourceRoute, result.WalkSource)
		assert.InDeltaSlice(t, []float64{result.Lat, result.Lon}, route[len(route)-1], 1e-5)
	}
}

func TestEmptyResultIsCharged(t *testing.T) {
	request := testkit.NewSearchRequest()
	request.MinRating = new(5.0)

	response := searchPlaces(t, newClient(t), request)

	assert.Equal(t, []api.PlaceResult{}, response.Results)
	assert.Equal(t, 4, response.Quota.FreeLeft)
}

func TestHoursUseServerClockAndRegionTimeZone(t *testing.T) {
	client := newClient(t)
	putStandIn(t, client, "/dev/clock", `{"now":"2027-01-11T10:00:30Z"}`)
	putStandIn(t, client, "/dev/provider", `{"places":[{"name":"A","walkMin":5,"openingHours":"Mo 09:00-22:00"}]}`)

	response := searchPlaces(t, client, testkit.NewSearchRequest())

	assert.Equal(t, "2027-01-11T10:00:00Z", response.FetchedAt.Format(time.RFC3339))
	assert.Equal(t, "2027-01-11T22:00:00+02:00", response.Results[0].ClosesAt.Format(time.RFC3339))
}

func TestParallelSearchesWithOneLeftSucceedOnce(t *testing.T) {
	client := newClient(t)
	for range 4 {
		searchPlaces(t, client, testkit.NewSearchRequest())
	}

	statuses := make([]int, 50)
	var searches sync.WaitGroup
	for index := range statuses {
		searches.Go(func() { statuses[index] = client.SendSearch(testkit.NewSearchRequest()).Code })
	}
	searches.Wait()

	actual := map[int]int{}
	for _, status := range statuses {
		actual[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: 49}, actual)
}

func TestExhaustedResponseIncludesQuota(t *testing.T) {
	client := newClient(t)
	for range 5 {
		searchPlaces(t, client, testkit.NewSearchRequest())
	}

	actual := testkit.DecodeBody[api.Error](t, client.SendSearch(testkit.NewSearchRequest()), http.StatusPaymentRequired)

	assert.Equal(t, new(client.GetQuota()), actual.Quota)
}

func TestRepeatedRequestIsChargedOnce(t *testing.T) {
	client, request := newClient(t), testkit.NewSearchRequest()
	searchPlaces(t, client, request)

	assertError(t, client.SendSearch(request), http.StatusConflict, api.ErrorCodeDuplicateRequest)
	assert.Equal(t, 4, client.GetQuota().FreeLeft)
}

func TestDeleteRefundsSearch(t *testing.T) {
	client, request := newClient(t), testkit.NewSearchRequest()
	searchPlaces(t, client, request)

	response := client.SendRequest(http.MethodDelete, "/search/"+request.ID.String(), nil)

	assert.Equal(t, 5, testkit.DecodeBody[api.Quota](t, response, http.StatusOK).FreeLeft)
}

func TestStartOutsideRegionIsFree(t *testing.T) {
	client, request := newClient(t), testkit.NewSearchRequest()
	request.StartLat = 40.7

	assertError(t, client.SendSearch(request), http.StatusUnprocessableEntity, api.ErrorCodeOutsideRegion)
	assert.Equal(t, 5, client.GetQuota().FreeLeft)
}

func TestProviderErrorIsFree(t *testing.T) {
	client := newClient(t)
	putStandIn(t, client, "/dev/provider", `{"failureMode":"error"}`)

	response := client.SendSearch(testkit.NewSearchRequest())

	assertError(t, response, http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.Equal(t, 5, client.GetQuota().FreeLeft)
}

func TestProviderTimeoutIsFree(t *testing.T) {
	client := testkit.NewClient(t, newRouter(t, httpapi.Options{RequestTimeout: time.Second}))
	putStandIn(t, client, "/dev/provider", `{"failureMode":"hang"}`)

	assertError(t, client.SendSearch(testkit.NewSearchRequest()), http.StatusGatewayTimeout, api.ErrorCodeTimeout)
	assert.Equal(t, 5, client.GetQuota().FreeLeft)
}

func TestClientTimeoutIsFree(t *testing.T) {
	router := newRouter(t, httpapi.Options{})
	client, server := testkit.NewClient(t, router), httptest.NewServer(router)
	putStandIn(t, client, "/dev/provider", `{"failureMode":"hang"}`)
	request := client.NewRequest(http.MethodPost, server.URL+"/search", testkit.NewSearchRequest())
	request.RequestURI = ""

	_, err := (&http.Client{Timeout: 100 * time.Millisecond}).Do(request) //nolint:bodyclose // No response arrives.
	server.Close()

	require.Error(t, err)
	assert.Equal(t, 5, client.GetQuota().FreeLeft)
}
