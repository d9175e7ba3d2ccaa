package main

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"
)

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	shutdownStarted := make(chan struct{})
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		requestShutdown()
		<-shutdownStarted
		writer.WriteHeader(http.StatusNoContent)
	}))
	defer httpServer.Close()
	httpServer.Config.RegisterOnShutdown(func() { close(shutdownStarted) })
	var shutdown errgroup.Group
	shutdown.Go(func() error { return shutDownWhenDone(ctx, httpServer.Config, slog.New(slog.DiscardHandler)) })
	server := testServer{apiURL: httpServer.URL, client: httpServer.Client()}

	assert.Equal(t, http.StatusNoContent, server.getStatus(t, "/"))
	assert.NoError(t, shutdown.Wait())
}
