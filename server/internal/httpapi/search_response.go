package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"sync"

	"nearfoot/server/api"
	"nearfoot/server/internal/search"
)

// searchResponse encodes its results in the background, while the deduction waits for the disk.
type searchResponse struct {
	// envelope holds every field but Results.
	envelope       api.SearchResponse
	encoding       sync.WaitGroup
	encodedResults []byte
	encodingErr    error
}

// startSearchResponse returns a response that lacks only envelope.Quota.
func startSearchResponse(outcome search.Outcome, timeZone string) *searchResponse {
	response := &searchResponse{envelope: api.SearchResponse{
		FetchedAt:      outcome.SearchedAt.UTC(),
		TimeZone:       timeZone,
		ExcludedCounts: convertExcludedCounts(outcome.ExcludedCounts),
	}}
	response.encoding.Go(func() {
		defer func() { // Gin recovers only the goroutine of the request.
			if recovered := recover(); recovered != nil {
				response.encodingErr = newPanicError(recovered)
			}
		}()
		response.encodedResults, response.encodingErr = json.Marshal(convertResults(outcome))
	})
	return response
}

// waitForResults must return nil before the response is written.
func (r *searchResponse) waitForResults() error {
	r.encoding.Wait()
	return r.encodingErr
}

// VisitSearchPlacesResponse inserts the results as text, because a json.RawMessage would be parsed again.
func (r *searchResponse) VisitSearchPlacesResponse(w http.ResponseWriter) error {
	envelope, err := json.Marshal(r.envelope)
	if err != nil {
		return err
	}
	before, after, isFound := bytes.Cut(envelope, []byte(`"results":null`))
	if !isFound {
		return errors.New("api.SearchResponse has no results field")
	}
	body := slices.Concat(before, []byte(`"results":`), r.encodedResults, after)
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	if _, err := w.Write(body); err != nil {
		return err
	}
	return http.NewResponseController(w).Flush() // The client then does not wait for the request's log line.
}
