// Package metrics exposes the server's Prometheus metrics. No label holds an id or personal data.
package metrics

import (
	"cmp"
	"context"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Recorder collects the metrics of one server instance.
type Recorder struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRecorder registers the process, connection pool, WebSocket and request metrics.
func NewRecorder(pool *pgxpool.Pool, countWebSockets func() int) *Recorder {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)

	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tillside_websocket_connections", Help: "Authenticated WebSocket connections."},
		func() float64 { return float64(countWebSockets()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tillside_database_connections_in_use", Help: "Acquired pool connections."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tillside_database_connections_max", Help: "Maximum size of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "tillside_database_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	return &Recorder{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tillside_http_request_duration_seconds",
			Help:    "Duration of HTTP requests, excluding WebSockets.",
			Buckets: append([]float64{0.001, 0.0025}, prometheus.DefBuckets...),
		}, []string{"route", "status"}),
	}
}

// NewHandler returns the handler that serves the metrics and a CPU profile.
func (r *Recorder) NewHandler() http.Handler {
	router := chi.NewRouter()
	router.Method(http.MethodGet, "/metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	router.Get("/debug/pprof/profile", pprof.Profile)
	return router
}

// InstrumentRouter records the requests of a chi router by route pattern.
func (r *Recorder) InstrumentRouter(router http.Handler) http.Handler {
	routes, _ := router.(chi.Routes)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// chi routes with a supplied context, which keeps the matched pattern readable here.
		routeContext := chi.NewRouteContext()
		routeContext.Routes = routes
		ctx := context.WithValue(request.Context(), chi.RouteCtxKey, routeContext)
		response := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)
		startTime := time.Now()

		router.ServeHTTP(response, request.WithContext(ctx))

		status := cmp.Or(response.Status(), http.StatusOK)
		if status == http.StatusSwitchingProtocols {
			return
		}
		route := "unmatched"
		if pattern := routeContext.RoutePattern(); pattern != "" {
			route = request.Method + " " + pattern
		}
		r.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(time.Since(startTime).Seconds())
	})
}
