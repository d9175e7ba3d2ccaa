package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"net/url"
	"runtime/debug"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"tillside/internal/apperror"
)

const (
	idempotencyKeyHeader   = "Idempotency-Key"
	preflightMaxAgeSeconds = 7200
)

var apiMethods = []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPatch, http.MethodDelete}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

// logRequests logs the route's pattern and not the URL, whose query can hold a name or a mobile number.
func (s *server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		s.options.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("method", r.Method),
			slog.String("route", getRoutePattern(r)),
			slog.Int("status", recorder.Status()),
			slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
		)
	})
}

func (s *server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(convertItems(trustedProxies, netip.Prefix.String)...)
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	// The cors package would read an empty list as every origin.
	if len(origins) == 0 {
		return func(next http.Handler) http.Handler { return next }
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: apiMethods,
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Content-Disposition", "Retry-After"},
		MaxAge:         preflightMaxAgeSeconds,
	})
}

// removeEmptyValues makes an empty query value or Idempotency-Key count as absent. It also refuses
// a malformed query, whose filters net/url would otherwise drop silently.
func (s *server) removeEmptyValues(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		query, err := url.ParseQuery(r.URL.RawQuery)
		if err != nil {
			s.writeError(w, r, apperror.New(apperror.MalformedRequest, "query string is malformed: %v", err))
			return
		}
		for name, values := range query {
			query[name] = slices.DeleteFunc(values, func(value string) bool { return value == "" })
		}
		r.URL.RawQuery = query.Encode()
		if r.Header.Get(idempotencyKeyHeader) == "" {
			r.Header.Del(idempotencyKeyHeader)
		}
		next.ServeHTTP(w, r)
	})
}
