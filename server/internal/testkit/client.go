package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nearfoot/server/api"
)

// Client calls a handler as one install.
type Client struct {
	tb      testing.TB
	handler http.Handler
	// Header and RemoteAddress apply to every request.
	Header        http.Header
	RemoteAddress string
}

// NewClient returns a loopback client with a new install ID.
func NewClient(tb testing.TB, handler http.Handler) *Client {
	header := http.Header{"Content-Type": {"application/json"}, "X-Install-Id": {uuid.NewString()}}
	return &Client{tb, handler, header, "127.0.0.1:1234"}
}

// NewSearchRequest returns a search for cafés within 15 minutes of Helsinki's central station.
func NewSearchRequest() api.SearchRequest {
	return api.SearchRequest{
		ID: uuid.New(), StartLat: 60.171179, StartLon: 24.940306, StartLabel: "Central Railway Station",
		StartSource: api.SearchRequestStartSourceTyped, PlaceType: api.CategoryCafe, MaxWalkMin: 15,
	}
}

// NewRequest encodes body as JSON unless it is nil, a string or an io.Reader.
func (c *Client) NewRequest(method, target string, body any) *http.Request {
	c.tb.Helper()
	var content io.Reader
	switch typed := body.(type) {
	case nil:
	case io.Reader:
		content = typed
	case string:
		content = strings.NewReader(typed)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(c.tb, err)
		content = bytes.NewReader(encoded)
	}
	request := httptest.NewRequestWithContext(c.tb.Context(), method, target, content)
	request.Header, request.RemoteAddr = c.Header.Clone(), c.RemoteAddress
	return request
}

// SendRequest returns the handler's response.
func (c *Client) SendRequest(method, target string, body any) *httptest.ResponseRecorder {
	c.tb.Helper()
	response := httptest.NewRecorder()
	c.handler.ServeHTTP(response, c.NewRequest(method, target, body))
	return response
}

// SendSearch sends POST /search.
func (c *Client) SendSearch(body any) *httptest.ResponseRecorder {
	c.tb.Helper()
	return c.SendRequest(http.MethodPost, "/search", body)
}

// GetQuota returns the balance of the install.
func (c *Client) GetQuota() api.Quota {
	c.tb.Helper()
	return DecodeBody[api.Quota](c.tb, c.SendRequest(http.MethodGet, "/quota", nil), http.StatusOK)
}

// DecodeBody checks the status of response and returns its JSON body.
func DecodeBody[Body any](tb testing.TB, response *httptest.ResponseRecorder, expectedStatus int) Body {
	tb.Helper()
	require.Equal(tb, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(tb, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}
