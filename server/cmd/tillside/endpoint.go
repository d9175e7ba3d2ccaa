package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

// httpapi sets body and response deadlines for each request, because a slow upload may take minutes.
const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	shutdownTimeout   = 20 * time.Second
)

// endpoint is an address with the handler that serves it.
type endpoint struct {
	settingName  string
	address      string
	handler      http.Handler
	tlsConfig    *tls.Config
	startMessage string
}

// serveEndpoints serves until ctx is done or one endpoint fails, then waits for requests in progress.
func serveEndpoints(ctx context.Context, endpoints []endpoint, logger *slog.Logger) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, endpoint := range endpoints {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", endpoint.address)
		if err != nil {
			// Failing the group also stops the endpoints that have started.
			group.Go(func() error { return fmt.Errorf("%s: %w", endpoint.settingName, err) })
			break
		}
		server := &http.Server{
			Handler:           endpoint.handler,
			TLSConfig:         endpoint.tlsConfig,
			ReadHeaderTimeout: readHeaderTimeout,
			IdleTimeout:       idleTimeout,
			MaxHeaderBytes:    maxHeaderBytes,
			ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
		}
		logger.InfoContext(ctx, endpoint.startMessage, "address", listener.Addr().String(), "tls", endpoint.tlsConfig != nil)
		group.Go(func() error { return acceptConnections(server, listener) })
		group.Go(func() error { return shutDownWhenDone(ctx, server, logger) })
	}
	return group.Wait()
}

func acceptConnections(server *http.Server, listener net.Listener) error {
	var err error
	if server.TLSConfig != nil {
		err = server.ServeTLS(listener, "", "")
	} else {
		err = server.Serve(listener)
	}
	if errors.Is(err, http.ErrServerClosed) {
		return nil
	}
	return fmt.Errorf("serve %s: %w", listener.Addr(), err)
}

func shutDownWhenDone(ctx context.Context, server *http.Server, logger *slog.Logger) error {
	<-ctx.Done()
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		logger.WarnContext(ctx, "aborting requests that exceeded the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
