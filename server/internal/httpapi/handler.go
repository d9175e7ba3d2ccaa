package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"tillside/internal/attachment"
	"tillside/internal/auth"
	"tillside/internal/cases"
	"tillside/internal/customer"
	"tillside/internal/database"
	"tillside/internal/event"
	"tillside/internal/filestore"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/note"
	"tillside/internal/product"
	"tillside/internal/staff"
)

const (
	defaultProgressTimeout   = 15 * time.Second
	defaultHeartbeatInterval = 20 * time.Second
)

// Options holds the dependencies and settings of the API.
type Options struct {
	DB        *database.DB
	Files     *filestore.Store
	Events    *event.Broker
	Logger    *slog.Logger
	JWTSecret []byte

	// TrustedProxies lists the peers whose X-Forwarded-For header is trusted.
	TrustedProxies     []netip.Prefix
	CORSAllowedOrigins []string

	// Now defaults to time.Now.
	Now func() time.Time
	// ProgressTimeout ends an upload or download that transfers nothing. It defaults to 15 seconds.
	ProgressTimeout time.Duration
	// HeartbeatInterval separates the heartbeats on a WebSocket. It defaults to 20 seconds.
	HeartbeatInterval time.Duration
}

// server implements openapi.StrictServerInterface.
type server struct {
	options     Options
	auth        *auth.Service
	staff       *staff.Service
	customers   *customer.Service
	cases       *cases.Service
	products    *product.Service
	notes       *note.Service
	attachments *attachment.Service
}

// NewHandler returns the API. It sets read and write deadlines for each request, so the
// http.Server needs no ReadTimeout or WriteTimeout.
func NewHandler(options Options) (http.Handler, error) {
	s, err := newServer(applyDefaults(options))
	if err != nil {
		return nil, err
	}
	compressJSON, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}

	router := chi.NewRouter()
	router.Use(
		s.logRequests,
		s.recoverPanics,
		resolveClientIP(options.TrustedProxies),
		allowOrigins(options.CORSAllowedOrigins),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, errRouteNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { s.writeMethodError(w, r, router) })
	router.Get("/events", s.streamEvents)

	// Inline middleware runs after routing and before the generated code parses any parameter.
	routes := router.With(
		func(next http.Handler) http.Handler { return compressJSON(next) },
		s.limitRequests,
		s.authenticateRequests,
		s.removeEmptyValues,
	)
	strictHandler := openapi.NewStrictHandlerWithOptions(s, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeBodyError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	openapi.HandlerWithOptions(strictHandler, openapi.ChiServerOptions{BaseRouter: routes, ErrorHandlerFunc: s.writeParameterError})
	return router, nil
}

func applyDefaults(options Options) Options {
	if options.Now == nil {
		options.Now = time.Now
	}
	if options.ProgressTimeout == 0 {
		options.ProgressTimeout = defaultProgressTimeout
	}
	if options.HeartbeatInterval == 0 {
		options.HeartbeatInterval = defaultHeartbeatInterval
	}
	return options
}

func newServer(options Options) (*server, error) {
	db, events := options.DB, options.Events.Publisher
	authService, err := auth.NewService(db, options.JWTSecret, options.Now)
	if err != nil {
		return nil, err
	}
	products := product.NewService(db)
	return &server{
		options:     options,
		auth:        authService,
		staff:       staff.NewService(db),
		customers:   customer.NewService(db, events),
		cases:       cases.NewService(db, products, events),
		products:    products,
		notes:       note.NewService(db, events),
		attachments: attachment.NewService(db, options.Files, events),
	}, nil
}
