package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/event"
)

const closeStatusUnauthorized websocket.StatusCode = 4401

// The database announces every change of access except the expiry of an idle session.
const heartbeatsPerExpiryCheck = 30

var errStoreChanged = apperror.New(apperror.InvalidToken, "the user's store changed")

func (s *server) streamEvents(w http.ResponseWriter, r *http.Request) {
	if !strings.EqualFold(r.Header.Get("Upgrade"), "websocket") {
		s.writeError(w, r, apperror.New(apperror.MalformedRequest, "Upgrade header must be websocket"))
		return
	}
	// Android sends an Origin header. Checking it would protect nothing, because the credential is
	// the first message and not a cookie.
	connection, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has answered the request.
	}
	stream := eventStream{server: s, connection: connection}
	if stream.actor, err = stream.authenticate(r.Context()); err != nil {
		stream.close(err)
		return
	}
	stream.subscription = s.options.Events.Subscribe(stream.actor.StoreID, stream.actor.ID)
	defer stream.subscription.Close()
	stream.close(stream.forwardEvents(connection.CloseRead(r.Context())))
}

// eventStream is the WebSocket of one staff member.
type eventStream struct {
	server       *server
	connection   *websocket.Conn
	actor        auth.Actor
	subscription *event.Subscription
}

func (e *eventStream) authenticate(ctx context.Context) (auth.Actor, error) {
	readContext, cancel := context.WithTimeout(ctx, e.server.options.ProgressTimeout)
	defer cancel()
	_, data, err := e.connection.Read(readContext)
	if err != nil {
		return auth.Actor{}, err
	}
	var message struct {
		AccessToken string `json:"access_token"`
	}
	if err := json.Unmarshal(data, &message); err != nil {
		return auth.Actor{}, apperror.New(apperror.InvalidToken, "first message must hold access_token")
	}
	return e.server.authenticateToken(ctx, message.AccessToken)
}

// forwardEvents runs until the connection, the subscription or the actor's access ends.
func (e *eventStream) forwardEvents(ctx context.Context) error {
	// Access may have ended between authentication and subscription.
	if err := e.checkAccess(ctx); err != nil {
		return err
	}
	heartbeats := time.NewTicker(e.server.options.HeartbeatInterval)
	defer heartbeats.Stop()
	expiryChecks := time.NewTicker(heartbeatsPerExpiryCheck * e.server.options.HeartbeatInterval)
	defer expiryChecks.Stop()

	err := e.sendEvents(ctx, event.Event{Type: event.TypeReady})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-e.subscription.AccessChanges():
			err = e.checkAccess(ctx)
		case <-expiryChecks.C:
			err = e.checkAccess(ctx)
		case <-heartbeats.C:
			err = e.sendEvents(ctx, event.Event{Type: event.TypeHeartbeat})
		case batch, isOpen := <-e.subscription.Batches():
			if !isOpen {
				return e.subscription.Err()
			}
			err = e.sendEvents(ctx, batch...)
		}
	}
	return err
}

func (e *eventStream) checkAccess(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	current, err := e.server.auth.GetActor(ctx, e.actor.SessionID)
	if err == nil && current.StoreID != e.actor.StoreID {
		return errStoreChanged
	}
	return err
}

func (e *eventStream) sendEvents(ctx context.Context, events ...event.Event) error {
	// select has no priorities, and no event may be sent before the access change that preceded it.
	select {
	case <-e.subscription.AccessChanges():
		if err := e.checkAccess(ctx); err != nil {
			return err
		}
	default:
	}
	ctx, cancel := context.WithTimeout(ctx, e.server.options.ProgressTimeout)
	defer cancel()
	for _, item := range events {
		if err := wsjson.Write(ctx, e.connection, item); err != nil {
			return err
		}
	}
	return nil
}

func (e *eventStream) close(cause error) {
	status := websocket.StatusTryAgainLater
	switch {
	case apperror.HasCode(cause, apperror.InvalidToken):
		status = closeStatusUnauthorized
	case errors.Is(cause, event.ErrShutdown):
		status = websocket.StatusGoingAway
	}
	// Close fails only if the client has disconnected.
	_ = e.connection.Close(status, "")
}
