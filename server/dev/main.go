// Command dev runs the server with stand-ins for development and end-to-end tests.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"nearfoot/server/dev/sandbox"
	"nearfoot/server/internal/application"
	"nearfoot/server/internal/bundled"
	"nearfoot/server/internal/command"
	"nearfoot/server/internal/config"
	"nearfoot/server/internal/httpapi"
)

// builtRegionPath is the output of `npm run build:region`, relative to the server directory.
const builtRegionPath = "data/region.db"

func main() {
	command.Run("dev", runServer)
}

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	// An empty DATASET_PATH selects the bundled region even when another one was built.
	_, isDatasetSet := os.LookupEnv("DATASET_PATH")
	if _, err := os.Stat(builtRegionPath); err == nil && !isDatasetSet {
		settings.DatasetPath = builtRegionPath
	}
	data, err := bundled.LoadDataset(ctx, settings.DatasetPath)
	if err != nil {
		return fmt.Errorf("DATASET_PATH: %w", err)
	}
	fmt.Printf("Development server for %s on %s. Purchases are sandboxed.\n", data.Region.Name, settings.HTTPAddress)
	if sandbox.AddSampleRatings(data.Places) {
		fmt.Println("The dataset has no ratings, so the ratings in results are generated samples.")
	}

	// Request lines would scroll Expo's QR code out of the shared terminal.
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server, err := sandbox.NewApplication(ctx, application.Options{
		Dataset:      data,
		DatabasePath: settings.DatabasePath,
		Options:      httpapi.Options{Logger: logger, TrustedProxies: settings.TrustedProxies},
	})
	if err != nil {
		return err
	}
	return errors.Join(server.Serve(ctx, settings.HTTPAddress), server.Close())
}
