package httpapi_test

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"nearfoot/server/api"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/ratelimit"
	"nearfoot/server/internal/testkit"
)

func TestOversizedBodyIsRejected(t *testing.T) {
	response := newClient(t).SendSearch(strings.Repeat(" ", 9000))

	assertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestOversizedQueryIsRejected(t *testing.T) {
	response := newClient(t).SendRequest(http.MethodGet, "/geo/suggest?q="+strings.Repeat("a", 5000), nil)

	assertError(t, response, http.StatusRequestURITooLong, api.ErrorCodeRequestTooLarge)
}

func TestRequestOverLimitGetsRetryAfter(t *testing.T) {
	client := testkit.NewClient(t, newRouter(t, httpapi.Options{RequestLimiter: ratelimit.NewLimiter(time.Hour, 1)}))
	client.GetQuota()

	response := client.SendSearch(testkit.NewSearchRequest())

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Regexp(t, `^3[56]\d\d$`, response.Header().Get("Retry-After"))
}

func TestInstallLimitBlocksOnlyNewInstallsAndChargesNothing(t *testing.T) {
	router := newRouter(t, httpapi.Options{InstallLimiter: ratelimit.NewLimiter(time.Hour, 1)})
	known, unknown := testkit.NewClient(t, router), testkit.NewClient(t, router)
	searchPlaces(t, known, testkit.NewSearchRequest())

	assertError(t, unknown.SendSearch(testkit.NewSearchRequest()), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, 5, unknown.GetQuota().FreeLeft)
	assert.Equal(t, http.StatusOK, known.SendSearch(testkit.NewSearchRequest()).Code)
}

func TestForwardedAddressCountsOnlyFromTrustedProxy(t *testing.T) {
	for expected, proxies := range map[int][]string{http.StatusTooManyRequests: nil, http.StatusOK: {"127.0.0.1"}} {
		options := httpapi.Options{RequestLimiter: ratelimit.NewLimiter(time.Hour, 1), TrustedProxies: proxies}
		client := testkit.NewClient(t, newRouter(t, options))
		client.GetQuota()
		client.Header.Set("X-Forwarded-For", "192.0.2.1")

		assert.Equal(t, expected, client.SendRequest(http.MethodGet, "/quota", nil).Code)
	}
}

func TestLogHoldsNoCoordinatesTextOrIDs(t *testing.T) {
	var logs strings.Builder
	client := testkit.NewClient(t, newRouter(t, httpapi.Options{Logger: slog.New(slog.NewJSONHandler(&logs, nil))}))
	request := testkit.NewSearchRequest()

	client.SendSearch(request)
	client.SendRequest(http.MethodDelete, "/search/"+request.ID.String(), nil)
	client.SendRequest(http.MethodGet, "/geo/suggest?q=Bulevardi&lat=60.171179&lon=invalid", nil)

	assert.Contains(t, logs.String(), `"route":"/search/:id"`)
	installID := client.Header.Get("X-Install-Id")
	for _, secret := range []string{"60.171", "Bulevardi", "Railway", request.ID.String(), installID} {
		assert.NotContains(t, logs.String(), secret)
	}
}

func TestPanicTextStaysOutOfResponse(t *testing.T) {
	router := newRouter(t, httpapi.Options{})
	router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	response := testkit.NewClient(t, router).SendRequest(http.MethodGet, "/panic", nil)

	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, response.Body.String())
}
