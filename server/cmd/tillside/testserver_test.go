package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// testServer is a running serve command and a client of it.
type testServer struct {
	apiURL      string
	metricsURL  string
	client      *http.Client
	accessToken string
	// stop starts the shutdown and returns the command's result.
	stop func() error
}

type logEntry struct {
	Message string `json:"msg"`
	Address string `json:"address"`
	UsesTLS bool   `json:"tls"`
}

func (i installation) startServer(t *testing.T) *testServer {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	logReader, logWriter := io.Pipe()
	command := newRootCommand(i.environment)
	command.SetArgs([]string{"serve"})
	command.SetOut(logWriter)
	result := make(chan error, 1)
	go func() {
		err := command.ExecuteContext(ctx)
		logWriter.CloseWithError(err)
		result <- err
	}()

	server := &testServer{client: &http.Client{}, stop: sync.OnceValue(func() error {
		cancel()
		return <-result
	})}
	t.Cleanup(func() { assert.NoError(t, server.stop()) })
	server.readAddresses(t, json.NewDecoder(logReader))
	go func() { _, _ = io.Copy(io.Discard, logReader) }()
	return server
}

func (s *testServer) readAddresses(t *testing.T, log *json.Decoder) {
	t.Helper()
	for s.apiURL == "" {
		var entry logEntry
		require.NoError(t, log.Decode(&entry))
		switch {
		case entry.Message == "serving metrics":
			s.metricsURL = "http://" + entry.Address
		case entry.Message == "listening" && entry.UsesTLS:
			s.apiURL = "https://" + entry.Address
		case entry.Message == "listening":
			s.apiURL = "http://" + entry.Address
		}
	}
}

func (s *testServer) sendRequest(t *testing.T, method, url string, body []byte) (status int, responseBody string) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+s.accessToken)
	response, err := s.client.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode, string(content)
}

func (s *testServer) getStatus(t *testing.T, path string) int {
	t.Helper()
	status, _ := s.sendRequest(t, http.MethodGet, s.apiURL+path, nil)
	return status
}

func (s *testServer) getBody(t *testing.T, path string) string {
	t.Helper()
	status, body := s.sendRequest(t, http.MethodGet, s.apiURL+path, nil)
	require.Equal(t, http.StatusOK, status, body)
	return body
}

// signIn signs in as staffEmail and returns the status. It keeps the access token for later requests.
func (s *testServer) signIn(t *testing.T, password string) int {
	t.Helper()
	credentials, err := json.Marshal(map[string]string{"email": staffEmail, "password": password})
	require.NoError(t, err)
	status, body := s.sendRequest(t, http.MethodPost, s.apiURL+"/auth/login", credentials)
	var tokens struct {
		AccessToken string `json:"access_token"`
	}
	require.NoError(t, json.Unmarshal([]byte(body), &tokens))
	s.accessToken = tokens.AccessToken
	return status
}
