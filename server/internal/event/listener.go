package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	eventChannel = "tillside_events"
	// accessChannel carries the id of an account whose profile or sessions changed. Triggers send it.
	accessChannel           = "tillside_access"
	listenerApplicationName = "tillside-listener"
)

func newListener(connectionConfig *pgx.ConnConfig, logger *slog.Logger) *pgxlisten.Listener {
	connectionConfig.RuntimeParams["application_name"] = listenerApplicationName
	return &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, connectionConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "event listener failed", "error", err)
			}
		},
		ReconnectDelay: retryDelay,
	}
}

// eventHandler passes the notifications of eventChannel to the hub.
type eventHandler struct {
	hub       *Hub
	listening chan struct{}
}

func (h eventHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var messages []Message
	if err := json.Unmarshal([]byte(notification.Payload), &messages); err != nil {
		return fmt.Errorf("decode messages: %w", err)
	}
	h.hub.deliverMessages(messages)
	return nil
}

// HandleBacklog runs after each LISTEN. Notifications sent while disconnected are lost.
func (h eventHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.hub.deliverMessages([]Message{newResync()})
	sendSignal(h.listening)
	return nil
}

// accessHandler passes the notifications of accessChannel to the hub.
type accessHandler struct {
	hub       *Hub
	listening chan struct{}
}

func (h accessHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	accountID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse account id %q: %w", notification.Payload, err)
	}
	h.hub.signalAccessChange(accountID)
	return nil
}

// HandleBacklog runs after each LISTEN. Any account may have changed while disconnected.
func (h accessHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.hub.signalAccessChange(uuid.Nil)
	sendSignal(h.listening)
	return nil
}
