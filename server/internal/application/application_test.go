package application_test

import (
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	logReader, logWriter := io.Pipe()
	data := &dataset.Dataset{Region: dataset.Region{TimeZone: "UTC"}}
	server := newApplication(t, data, slog.New(slog.NewJSONHandler(logWriter, nil)))
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	server.Router.GET("/shutdown", func(*gin.Context) { startShutdown() })
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(ctx, "127.0.0.1:0") }()
	var listening struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&listening))
	require.NoError(t, logReader.Close())

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listening.Address+"/shutdown", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
