// Command load sends searches to a development server at a fixed rate and prints the latencies.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"
	vegeta "github.com/tsenart/vegeta/v12/lib"

	"nearfoot/server/api"
	"nearfoot/server/internal/bundled"
	"nearfoot/server/internal/command"
	"nearfoot/server/internal/dataset"
)

func main() {
	command.Run("load", runLoad)
}

func runLoad(ctx context.Context) error {
	baseURL := flag.String("url", "http://127.0.0.1:8080", "`URL` of the server")
	datasetPath := flag.String("dataset", "", "the server's dataset `FILE`; the default is the bundled region")
	rate := flag.Int("rate", 1000, "searches per second")
	duration := flag.Duration("duration", 20*time.Second, "length of the run")
	flag.Parse()
	if *rate <= 0 || *duration <= 0 {
		return fmt.Errorf("--rate is %d and --duration is %s, expected positive values", *rate, *duration)
	}
	data, err := bundled.LoadDataset(ctx, *datasetPath)
	if err != nil {
		return fmt.Errorf("--dataset: %w", err)
	}

	attacker, pacer := vegeta.NewAttacker(), vegeta.Rate{Freq: *rate, Per: time.Second}
	context.AfterFunc(ctx, func() { attacker.Stop() })
	var metrics vegeta.Metrics
	for result := range attacker.Attack(createTargeter(*baseURL, data.Places), pacer, *duration, "") {
		metrics.Add(result)
	}
	metrics.Close()
	return vegeta.NewTextReporter(&metrics).Report(os.Stdout)
}

// createTargeter searches as a new install from a random place, for the category of another.
func createTargeter(baseURL string, places []dataset.Place) vegeta.Targeter {
	return func(target *vegeta.Target) (err error) {
		start, category := places[rand.IntN(len(places))], places[rand.IntN(len(places))].Category
		target.Method, target.URL = http.MethodPost, baseURL+"/search"
		target.Header = http.Header{"Content-Type": {"application/json"}, "X-Install-Id": {uuid.NewString()}}
		target.Body, err = json.Marshal(api.SearchRequest{
			ID: uuid.New(), StartLat: start.Lat, StartLon: start.Lon, StartSource: api.SearchRequestStartSourceMap,
			PlaceType: api.Category(category), MaxWalkMin: 15, CreatedAt: time.Now(),
		})
		return err
	}
}
