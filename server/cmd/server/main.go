// Command server is the production entry point of the Nearfoot API.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"nearfoot/server/internal/application"
	"nearfoot/server/internal/bundled"
	"nearfoot/server/internal/command"
	"nearfoot/server/internal/config"
	"nearfoot/server/internal/httpapi"
	"nearfoot/server/internal/ratelimit"
)

// The limits for one address leave room for the thousands of phones behind a carrier's shared address.
const (
	requestRefillInterval = time.Second / 50
	requestBurst          = 500
	installRefillInterval = time.Hour / 120
	installBurst          = 200
)

func main() {
	command.Run("server", runServer)
}

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	server, err := createApplication(ctx, settings, slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err != nil {
		return err
	}
	return errors.Join(server.Serve(ctx, settings.HTTPAddress), server.Close())
}

// createApplication sets no Verifier, so POST /purchases answers 503 until a store is connected here.
func createApplication(
	ctx context.Context, settings config.Config, logger *slog.Logger,
) (*application.Application, error) {
	data, err := bundled.LoadDataset(ctx, settings.DatasetPath)
	if err != nil {
		return nil, fmt.Errorf("DATASET_PATH: %w", err)
	}
	return application.New(ctx, application.Options{
		Dataset:      data,
		DatabasePath: settings.DatabasePath,
		Now:          time.Now,
		Options: httpapi.Options{
			Logger:         logger,
			TrustedProxies: settings.TrustedProxies,
			RequestLimiter: ratelimit.NewLimiter(requestRefillInterval, requestBurst),
			InstallLimiter: ratelimit.NewLimiter(installRefillInterval, installBurst),
		},
	})
}
