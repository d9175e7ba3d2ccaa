package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi/openapi"
)

type object = map[string]any

// client sends the requests of one user, or of nobody.
type client struct {
	databasetest.Account

	t       *testing.T
	server  *testServer
	header  http.Header
	storeID uuid.UUID
	tokens  openapi.Tokens
}

// signInAgent starts a server and signs in an agent of a new store.
func signInAgent(t *testing.T, overrides ...serverOption) client {
	t.Helper()
	server := startServer(t, overrides...)
	return server.signInStaff(databasetest.CreateStore(t, server.db), "Ravi Kumar", "agent")
}

func (s *testServer) newAnonymousClient() client {
	return client{t: s.t, server: s, header: http.Header{}}
}

func (s *testServer) signInStaff(storeID uuid.UUID, displayName, role string) client {
	s.t.Helper()
	user := s.newAnonymousClient()
	user.storeID, user.Account = storeID, databasetest.CreateStaff(s.t, s.db, storeID, displayName, role)
	return user.signInAgain()
}

func (c client) signInColleague() client {
	return c.server.signInStaff(c.storeID, "Divya Nair", "agent")
}

func (c client) signInManager() client {
	return c.server.signInStaff(c.storeID, "Meera Iyer", "manager")
}

func (c client) signInOtherStoreManager() client {
	return c.server.signInStaff(databasetest.CreateStore(c.t, c.server.db), "Omar Sheikh", "manager")
}

// signInAgain returns a client with a new session of the same account.
func (c client) signInAgain() client {
	c.t.Helper()
	return c.withTokens(decodeOK[openapi.Tokens](c.logIn(c.Email, c.Password)))
}

func (c client) logIn(email, password string) response {
	c.t.Helper()
	return c.post("/auth/login", object{"email": email, "password": password})
}

func (c client) withTokens(tokens openapi.Tokens) client {
	c.tokens = tokens
	return c.withHeader("Authorization", "Bearer "+tokens.AccessToken)
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withKey(idempotencyKey string) client {
	return c.withHeader("Idempotency-Key", idempotencyKey)
}

func (c client) get(path string) response {
	c.t.Helper()
	return c.send(http.MethodGet, path, nil)
}

func (c client) post(path string, body any) response {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

func (c client) patch(path string, body any) response {
	c.t.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

func (c client) delete(path string) response {
	c.t.Helper()
	return c.send(http.MethodDelete, path, nil)
}

func (c client) sendJSON(method, path string, body any) response {
	c.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.withHeader("Content-Type", "application/json").send(method, path, bytes.NewReader(encoded))
}

// send fails the test if the response is a 500 or does not match the OpenAPI file.
func (c client) send(method, path string, body io.Reader) response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	received, err := c.server.Client().Do(request)
	require.NoError(c.t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(c.t, err)

	result := response{t: c.t, request: request, status: received.StatusCode, header: received.Header, body: content}
	result.wasCompressed = received.Uncompressed
	if result.status == http.StatusInternalServerError {
		log := c.server.readLog()
		c.t.Errorf("%s\nend of server log:\n%s", result, log[max(0, len(log)-1500):])
	}
	result.assertMatchesContract()
	return result
}

// sendConcurrently starts requestCount requests at the same moment and returns their responses.
func sendConcurrently(requestCount int, send func(index int) response) []response {
	responses := make([]response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// racePair sends two different requests at the same moment.
func racePair(sendFirst, sendSecond func() response) (first, second response) {
	senders := []func() response{sendFirst, sendSecond}
	responses := sendConcurrently(len(senders), func(index int) response { return senders[index]() })
	return responses[0], responses[1]
}
