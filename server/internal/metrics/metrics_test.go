package metrics

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
)

func sendRequest(t *testing.T, handler http.Handler, method, path string) string {
	t.Helper()
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), method, path, nil))
	return response.Body.String()
}

func TestRecorder(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmpty(t))
	recorder := NewRecorder(db.Pool, func() int { return 3 })
	router := chi.NewRouter()
	router.Get("/cases/{id}", func(http.ResponseWriter, *http.Request) {})
	handler := recorder.InstrumentRouter(router)
	sendRequest(t, handler, http.MethodGet, "/cases/1")
	sendRequest(t, handler, http.MethodGet, "/cases/2")
	sendRequest(t, handler, http.MethodGet, "/unknown")
	sendRequest(t, handler, "UNKNOWN", "/cases/1")

	exposition := sendRequest(t, recorder.NewHandler(), http.MethodGet, "/metrics")

	expectedSamples := map[string]string{
		"labels requests by route pattern":    `_seconds_count{route="GET /cases/{id}",status="200"} 2`,
		"adds no label for an unknown path":   `_seconds_count{route="unmatched",status="404"} 1`,
		"adds no label for an unknown method": `_seconds_count{route="unmatched",status="405"} 1`,
		"reports WebSocket connections":       "tillside_websocket_connections 3",
		"reports pool usage":                  "tillside_database_connections_in_use 0",
	}
	for name, expectedSample := range expectedSamples {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, exposition, expectedSample)
		})
	}
}

func TestHandlerServesCPUProfile(t *testing.T) {
	handler := NewRecorder(nil, nil).NewHandler()

	profile := sendRequest(t, handler, http.MethodGet, "/debug/pprof/profile?seconds=1")

	assert.Equal(t, "application/x-gzip", http.DetectContentType([]byte(profile)))
}
