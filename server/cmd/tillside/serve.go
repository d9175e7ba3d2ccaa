package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"github.com/spf13/cobra"

	"tillside/internal/config"
	"tillside/internal/database"
	"tillside/internal/event"
	"tillside/internal/filestore"
	"tillside/internal/httpapi"
	"tillside/internal/metrics"
)

const (
	// Together these stay below the app's request timeout of 15 seconds, so it receives the 503.
	statementTimeout = 5 * time.Second
	acquireTimeout   = 5 * time.Second

	webSocketShutdownTimeout = 5 * time.Second

	// The live heap is so small that the collector would run every few dozen requests. A ballast that
	// is never written takes no memory itself, and unlike GOGC it does not multiply a large heap.
	heapBallastBytes = 24 << 20
)

func newServeCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API",
		Long: "Serve the HTTP API.\n\n" +
			"Required settings: DATABASE_URL, ATTACHMENT_DIRECTORY, JWT_SECRET\n" +
			"Optional settings: LISTEN_ADDRESS, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES,\n" +
			"                   CORS_ALLOWED_ORIGINS, DATABASE_MAX_CONNECTIONS, METRICS_ADDRESS",
		Args: cobra.NoArgs,
		RunE: runUntilSignal(environment, runServer),
	}
}

func runServer(ctx context.Context, environment config.Environment, logger *slog.Logger) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	ballast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(ballast)

	db, err := openMigratedDatabase(ctx, settings.Database, database.Options{
		MaxConnections:   settings.DatabaseMaxConnections,
		StatementTimeout: statementTimeout,
		AcquireTimeout:   acquireTimeout,
	})
	if err != nil {
		return err
	}
	defer db.Close()
	files, err := filestore.New(settings.AttachmentDirectory)
	if err != nil {
		return err
	}
	broker, err := event.StartBroker(ctx, db.Pool, logger)
	if err != nil {
		return err
	}
	defer broker.Close()
	defer closeWebSockets(ctx, broker, logger)

	handler, err := httpapi.NewHandler(httpapi.Options{
		DB:                 db,
		JWTSecret:          []byte(settings.JWTSecret),
		Files:              files,
		Events:             broker,
		Logger:             logger,
		TrustedProxies:     settings.TrustedProxies,
		CORSAllowedOrigins: settings.CORSAllowedOrigins,
	})
	if err != nil {
		return err
	}
	endpoints, err := buildEndpoints(settings, handler, metrics.NewRecorder(db.Pool, broker.CountSubscriptions))
	if err != nil {
		return err
	}
	return serveEndpoints(ctx, endpoints, logger)
}

func buildEndpoints(settings config.Server, handler http.Handler, recorder *metrics.Recorder) ([]endpoint, error) {
	api := endpoint{settingName: "LISTEN_ADDRESS", address: settings.ListenAddress, handler: handler, startMessage: "listening"}
	if settings.TLSCertFile != "" {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
		if err != nil {
			return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
		}
		api.tlsConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
	}
	if settings.MetricsAddress == "" {
		return []endpoint{api}, nil
	}
	api.handler = recorder.InstrumentRouter(handler)
	// The API is last, so that it starts only if the metrics address is available.
	return []endpoint{{
		settingName:  "METRICS_ADDRESS",
		address:      settings.MetricsAddress,
		handler:      recorder.NewHandler(),
		startMessage: "serving metrics",
	}, api}, nil
}

// closeWebSockets is needed because http.Server.Shutdown ignores hijacked connections.
func closeWebSockets(ctx context.Context, broker *event.Broker, logger *slog.Logger) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), webSocketShutdownTimeout)
	defer cancel()
	if err := broker.Shutdown(ctx); err != nil {
		logger.WarnContext(ctx, "WebSocket shutdown timed out", "error", err)
	}
}
