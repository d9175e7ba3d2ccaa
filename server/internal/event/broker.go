package event

import (
	"context"
	"fmt"
	"log/slog"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"
)

// Broker connects the Hub and the Publisher of one server instance to PostgreSQL.
type Broker struct {
	*Hub
	*Publisher

	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// StartBroker returns once the broker listens on its own connection. ctx bounds only that wait:
// the broker runs until Close.
func StartBroker(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) (*Broker, error) {
	runCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	broker := &Broker{Hub: newHub(), Publisher: newPublisher(pool, logger), cancel: cancel}

	events := eventHandler{hub: broker.Hub, listening: make(chan struct{}, 1)}
	access := accessHandler{hub: broker.Hub, listening: make(chan struct{}, 1)}
	listener := newListener(pool.Config().ConnConfig, logger)
	listener.Handle(eventChannel, events)
	listener.Handle(accessChannel, access)

	// Listen reconnects after every failure, and returns only the error of runCtx.
	broker.goroutines.Go(func() { _ = listener.Listen(runCtx) })
	broker.goroutines.Go(func() { broker.flushUntilDone(runCtx) })

	for _, listening := range []chan struct{}{events.listening, access.listening} {
		select {
		case <-listening:
		case <-ctx.Done():
			broker.Close()
			return nil, fmt.Errorf("wait for the event listener to connect: %w", ctx.Err())
		}
	}
	return broker, nil
}

// Close sends the queued messages and disconnects the listener. Call it before closing the pool.
func (b *Broker) Close() {
	b.cancel()
	b.goroutines.Wait()
}
