package httpapi_test

import (
	"cmp"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/api"
	"nearfoot/server/dev/sandbox"
	"nearfoot/server/internal/application"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/testkit"
)

// helsinki is imported once, because no test changes it.
var helsinki *dataset.Dataset

func newRouter(t *testing.T, options httpapi.Options) *gin.Engine {
	t.Helper()
	if helsinki == nil {
		helsinki = testkit.LoadHelsinki(t)
	}
	options.Logger = cmp.Or(options.Logger, slog.New(slog.DiscardHandler))
	server, err := sandbox.NewApplication(t.Context(), application.Options{
		Options: options, Dataset: helsinki, DatabasePath: filepath.Join(t.TempDir(), "quota.db"),
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server.Router
}

func newClient(t *testing.T) *testkit.Client {
	t.Helper()
	return testkit.NewClient(t, newRouter(t, httpapi.Options{}))
}

func putStandIn(t *testing.T, client *testkit.Client, path, body string) {
	t.Helper()
	require.Equal(t, http.StatusOK, client.SendRequest(http.MethodPut, path, body).Code)
}

func searchPlaces(t *testing.T, client *testkit.Client, request api.SearchRequest) api.SearchResponse {
	t.Helper()
	return testkit.DecodeBody[api.SearchResponse](t, client.SendSearch(request), http.StatusOK)
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedCode, testkit.DecodeBody[api.Error](t, response, expectedStatus).Code)
}
