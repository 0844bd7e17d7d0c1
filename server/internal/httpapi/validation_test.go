package httpapi_test

import (
	"encoding/json"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/api"
	"nearfoot/server/internal/testkit"
)

func assertInvalidRequest(t *testing.T, response *httptest.ResponseRecorder, expectedMessage string) {
	t.Helper()
	actual := testkit.DecodeBody[api.Error](t, response, http.StatusBadRequest)
	assert.Equal(t, api.ErrorCodeInvalidRequest, actual.Code)
	assert.Contains(t, actual.Message, expectedMessage)
}

func TestInvalidBodyFieldIsNamedWithItsValue(t *testing.T) {
	client := newClient(t)
	for expected, editRequest := range map[string]func(*api.SearchRequest){
		"startLat is 91":     func(request *api.SearchRequest) { request.StartLat = 91 },
		"maxWalkMin is 61":   func(request *api.SearchRequest) { request.MaxWalkMin = 61 },
		"minOpenMin is -5":   func(request *api.SearchRequest) { request.MinOpenMin = new(-5) },
		`placeType is "zoo"`: func(request *api.SearchRequest) { request.PlaceType = "zoo" },
	} {
		request := testkit.NewSearchRequest()
		editRequest(&request)
		assertInvalidRequest(t, client.SendSearch(request), expected)
	}
}

func sendEditedSearch(t *testing.T, oldText, newText string) *httptest.ResponseRecorder {
	t.Helper()
	body, err := json.Marshal(testkit.NewSearchRequest())
	require.NoError(t, err)
	return newClient(t).SendSearch(strings.Replace(string(body), oldText, newText, 1))
}

func TestLeapSecondIsRejectedWithItsField(t *testing.T) {
	response := sendEditedSearch(t, "T00:00:00Z", "T23:59:60Z")

	assertInvalidRequest(t, response, `createdAt is "0001-01-01T23:59:60Z"`)
}

func TestIntegerWithDecimalPointIsRejectedWithItsField(t *testing.T) {
	response := sendEditedSearch(t, `"maxWalkMin":15`, `"maxWalkMin":15.0`)

	assertInvalidRequest(t, response, "maxWalkMin is number 15.0, expected int")
}

func TestBodyReadErrorHidesSocketAddresses(t *testing.T) {
	readErr := &net.OpError{Op: "read", Addr: &net.TCPAddr{IP: net.IPv4(192, 0, 2, 1)}, Err: os.ErrDeadlineExceeded}

	assertInvalidRequest(t, newClient(t).SendSearch(iotest.ErrReader(readErr)), "body did not arrive completely")
}

func TestMalformedBodyIsRejected(t *testing.T) {
	client := newClient(t)
	for body, expected := range map[string]string{
		`{}`: "id is missing", `{"id"`: "body: ", ``: "body: ", `[]`: "body is []",
	} {
		assertInvalidRequest(t, client.SendSearch(body), expected)
	}
}

func TestInvalidParameterIsNamed(t *testing.T) {
	client := newClient(t)
	for target, expected := range map[string]string{
		"/geo/suggest": "q: value is required",
		"/geo/suggest?q=" + strings.Repeat("a", 201): "maximum string length is 200",
		"/geo/reverse?lat=north&lon=0":               "lat: value north",
		"/geo/reverse?lat=NaN&lon=0":                 "NaN",
	} {
		assertInvalidRequest(t, client.SendRequest(http.MethodGet, target, nil), expected)
	}
}

func TestPathParameterIsValidated(t *testing.T) {
	assertInvalidRequest(t, newClient(t).SendRequest(http.MethodDelete, "/search/last", nil), `id is "last"`)
}

func TestInstallIDMustBeUUID(t *testing.T) {
	client := newClient(t)
	client.Header.Set("X-Install-Id", "me")

	assertInvalidRequest(t, client.SendRequest(http.MethodGet, "/quota", nil), `X-Install-Id is "me"`)
}
