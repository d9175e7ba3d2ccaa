package httpapi_test

import (
	"context"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const closeStatusUnauthorized websocket.StatusCode = 4401

type socket struct {
	t          *testing.T
	connection *websocket.Conn
}

// openSocket connects with a foreign Origin header, as Android does, and sends the first message.
func (s *testServer) openSocket(firstMessage any) socket {
	s.t.Helper()
	//nolint:bodyclose // The websocket package closes the handshake's body itself.
	connection, _, err := websocket.Dial(s.t.Context(), s.URL+"/events", &websocket.DialOptions{
		HTTPClient: s.Client(),
		HTTPHeader: http.Header{"Origin": {"https://app.example"}},
	})
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.CloseNow() })
	if firstMessage != nil {
		require.NoError(s.t, wsjson.Write(s.t.Context(), connection, firstMessage))
	}
	return socket{t: s.t, connection: connection}
}

func (c client) subscribe() socket {
	c.t.Helper()
	subscription := c.server.openSocket(object{"access_token": c.tokens.AccessToken})
	require.Equal(c.t, object{"type": "ready"}, subscription.readEvent())
	return subscription
}

func (s socket) readMessage() (object, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	var message object
	if err := wsjson.Read(ctx, s.connection, &message); err != nil {
		return nil, err
	}
	return message, contract.Components.Schemas["Event"].Value.VisitJSON(message)
}

// readStoreMessage skips heartbeats, and the customer events that parallel tests send to every store.
func (s socket) readStoreMessage() (object, error) {
	for {
		message, err := s.readMessage()
		if err != nil || (message["type"] != "customer_updated" && message["type"] != "heartbeat") {
			return message, err
		}
	}
}

func (s socket) readEvent() object {
	s.t.Helper()
	message, err := s.readStoreMessage()
	require.NoError(s.t, err)
	return message
}

// waitForEvent discards every message before the expected one.
func (s socket) waitForEvent(expected object) {
	s.t.Helper()
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline); {
		message, err := s.readMessage()
		require.NoError(s.t, err)
		if maps.Equal(expected, message) {
			return
		}
	}
	s.t.Fatalf("event %v did not arrive within %s", expected, waitTimeout)
}

// requireClosure fails if another event of the store precedes the close frame.
func (s socket) requireClosure(expectedStatus websocket.StatusCode) {
	s.t.Helper()
	message, err := s.readStoreMessage()
	require.Equal(s.t, expectedStatus, websocket.CloseStatus(err), "message %v, error %v", message, err)
}

func buildCaseEvent(eventType string, caseID uuid.UUID) object {
	return object{"type": eventType, "case_id": caseID.String()}
}
