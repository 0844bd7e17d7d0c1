package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/api"
	"nearfoot/server/internal/application"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/routing"
	"nearfoot/server/internal/search"
	"nearfoot/server/internal/testkit"
)

// defectiveProvider succeeds, with one place whose route panics when it is encoded.
type defectiveProvider struct{}

func (p defectiveProvider) VisitCandidates(_ context.Context, _ search.Query, visit search.CandidateVisitor) error {
	visit(search.Candidate{Place: &search.Place{}, TraceRoute: func() routing.Route { return p }})
	return nil
}

func (defectiveProvider) ListPoints() orb.LineString {
	panic("defect")
}

func TestPanicWhileEncodingResultsIsNotCharged(t *testing.T) {
	server, err := application.New(t.Context(), application.Options{
		Options:      httpapi.Options{Logger: slog.New(slog.DiscardHandler)},
		Dataset:      testkit.LoadHelsinki(t),
		DatabasePath: filepath.Join(t.TempDir(), "quota.db"),
		Now:          time.Now,
		WrapProvider: func(search.Provider, *hours.Calendar) search.Provider { return defectiveProvider{} },
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	client := testkit.NewClient(t, server.Router)

	response := client.SendSearch(testkit.NewSearchRequest())

	assertError(t, response, http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.Equal(t, 5, client.GetQuota().FreeLeft)
}
