package main

import (
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func TestServeUsesTheTLSCertificate(t *testing.T) {
	t.Parallel()
	// httptest supplies a loopback certificate and a client that trusts it.
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	certificate := certificateSource.TLS.Certificates[0]
	privateKey, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)
	tillside := createInstallation(t)
	tillside.environment["TLS_CERT_FILE"] = writeTemporaryFile(t, "certificate.pem",
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]}))
	tillside.environment["TLS_KEY_FILE"] = writeTemporaryFile(t, "key.pem",
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: privateKey}))

	server := tillside.startServer(t)
	server.client = certificateSource.Client()

	assert.Contains(t, server.apiURL, "https://")
	assert.Equal(t, http.StatusNoContent, server.getStatus(t, "/readyz"))
}

func TestServeRefusesUnusableSettings(t *testing.T) {
	t.Parallel()
	occupied := httptest.NewServer(nil)
	t.Cleanup(occupied.Close)
	regularFile := writeTemporaryFile(t, "empty", nil)
	overridesByError := map[string]map[string]string{
		"LISTEN_ADDRESS: listen":      {"LISTEN_ADDRESS": occupied.Listener.Addr().String(), "METRICS_ADDRESS": "127.0.0.1:0"},
		"METRICS_ADDRESS: listen":     {"METRICS_ADDRESS": occupied.Listener.Addr().String()},
		"load TLS_CERT_FILE":          {"TLS_CERT_FILE": regularFile, "TLS_KEY_FILE": regularFile},
		"create attachment directory": {"ATTACHMENT_DIRECTORY": regularFile},
	}
	for expectedError, overrides := range overridesByError {
		t.Run(expectedError, func(t *testing.T) {
			t.Parallel()
			tillside := createInstallation(t)
			maps.Copy(tillside.environment, overrides)

			_, err := tillside.runCommand(t, "serve", "")

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestServeExposesMetricsOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	tillside := createInstallation(t)
	tillside.environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	server := tillside.startServer(t)

	assert.Equal(t, http.StatusNotFound, server.getStatus(t, "/metrics"))
	_, exposition := server.sendRequest(t, http.MethodGet, server.metricsURL+"/metrics", nil)
	assert.Contains(t, exposition, `tillside_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestShutdownClosesWebSocketsAsGoingAway(t *testing.T) {
	t.Parallel()
	password := rand.Text()
	tillside := createInstallationWithStaff(t, password)
	tillside.environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	server := tillside.startServer(t)
	server.signIn(t, password)
	connection, _, err := websocket.Dial(t.Context(), server.apiURL+"/events", nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	require.NoError(t, wsjson.Write(t.Context(), connection, map[string]string{"access_token": server.accessToken}))
	_, _, err = connection.Read(t.Context())
	require.NoError(t, err)

	var shutdown errgroup.Group
	shutdown.Go(server.stop)
	_, _, err = connection.Read(t.Context())

	assert.Equal(t, websocket.StatusGoingAway, websocket.CloseStatus(err))
	assert.NoError(t, shutdown.Wait())
}
