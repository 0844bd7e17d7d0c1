package main

import (
	"log/slog"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/config"
	"nearfoot/server/internal/testkit"
)

func newClient(t *testing.T) *testkit.Client {
	t.Helper()
	settings := config.Config{DatabasePath: filepath.Join(t.TempDir(), "quota.db")}
	server, err := createApplication(t.Context(), settings, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return testkit.NewClient(t, server.Router)
}

func TestInventedTransactionIsNotCredited(t *testing.T) {
	client := newClient(t)

	response := client.SendRequest(
		http.MethodPost,
		"/purchases",
		`{"kind":"pack20","storeTransactionId":"sandbox-pack20-1"}`,
	)

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	assert.Zero(t, client.GetQuota().PackLeft)
}

func TestRequestsAreRateLimitedByDefault(t *testing.T) {
	client := newClient(t)

	var statuses []int
	for range 2 * requestBurst {
		statuses = append(statuses, client.SendRequest(http.MethodGet, "/region", nil).Code)
	}

	assert.Contains(t, statuses, http.StatusTooManyRequests)
}

func TestBinaryLinksNoStandIns(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "nearfoot/server/internal/quota")
	assert.NotRegexp(t, `nearfoot/server/(dev|internal/testkit)`, string(packages))
}
