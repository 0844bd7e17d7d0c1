// Package application wires the services together and runs the HTTP server.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/search"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = 15 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Options are what an entry point hands to the server.
type Options struct {
	httpapi.Options
	Dataset      *dataset.Dataset
	DatabasePath string
	Now          func() time.Time
	// Verifier is nil when no store is connected.
	Verifier quota.PurchaseVerifier
	// WrapProvider, if set, returns the provider that searches use.
	WrapProvider func(search.Provider, *hours.Calendar) search.Provider
}

// Application is a server that is ready for requests.
type Application struct {
	Router *gin.Engine
	quotas *quota.Service
	logger *slog.Logger
}

// New opens the quota database and builds the search indexes.
func New(ctx context.Context, options Options) (*Application, error) {
	data := options.Dataset
	calendar, err := hours.NewCalendar(data.Region.TimeZone, data.Region.CountryCode)
	if err != nil {
		return nil, err
	}
	quotas, err := quota.OpenService(ctx, options.DatabasePath,
		quota.Options{Verifier: options.Verifier, Now: options.Now, Logger: options.Logger})
	if err != nil {
		return nil, fmt.Errorf("DATABASE_PATH: %w", err)
	}

	catalog := search.NewCatalog(data.Places, calendar)
	var provider search.Provider
	var geocoder *geocode.Index
	var tasks sync.WaitGroup
	tasks.Go(func() { provider = search.NewRouteProvider(catalog, data.Graph) })
	tasks.Go(func() { geocoder = geocode.NewIndex(data.Features) })
	tasks.Wait()
	runtime.GC() // Requests then reuse the memory of the index build instead of faulting in new pages.
	if options.WrapProvider != nil {
		provider = options.WrapProvider(provider, calendar)
	}
	router, err := httpapi.NewRouter(httpapi.Services{
		Search:   &search.Service{Bounds: data.Region.Bounds, Calendar: calendar, Provider: provider, Now: options.Now},
		Quotas:   quotas,
		Geocoder: geocoder,
		Region:   data.Region,
		Catalog:  catalog,
	}, options.Options)
	if err != nil {
		return nil, errors.Join(err, quotas.Close())
	}
	return &Application{router, quotas, options.Logger}, nil
}

// Serve answers requests on address until ctx is done, and then waits for those in progress.
func (a *Application) Serve(ctx context.Context, address string) error {
	listenConfig := net.ListenConfig{KeepAlive: -1} // idleTimeout already closes a dead connection.
	listener, err := listenConfig.Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

// Close closes the quota database.
func (a *Application) Close() error {
	return a.quotas.Close()
}
