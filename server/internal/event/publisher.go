package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// maxMessagesPerPayload keeps a payload below PostgreSQL's limit of 8,000 bytes.
	maxMessagesPerPayload = 40
	maxQueuedMessages     = 20_000
	// minFlushInterval bounds the NOTIFY transactions per second, whatever the write rate.
	minFlushInterval = 20 * time.Millisecond
	flushTimeout     = 5 * time.Second
	retryDelay       = time.Second
)

// Publisher sends messages to every server instance in batches, outside the request that caused
// them: NOTIFY in a write transaction takes a database-wide lock and serializes commits.
type Publisher struct {
	pool    *pgxpool.Pool
	logger  *slog.Logger
	pending chan struct{}

	mutex sync.Mutex
	queue []Message
}

func newPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{pool: pool, logger: logger, pending: make(chan struct{}, 1)}
}

// Publish queues messages without blocking. Call it after the transaction commits. Messages that
// overflow the queue or cannot be sent are replaced by one resync event.
func (p *Publisher) Publish(messages ...Message) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.queue = append(p.queue, messages...)
	if len(p.queue) > maxQueuedMessages {
		p.queue = []Message{newResync()}
	}
	sendSignal(p.pending)
}

// flushUntilDone flushes the queue until ctx is done, and once more before it returns.
func (p *Publisher) flushUntilDone(ctx context.Context) {
	for {
		select {
		case <-p.pending:
		case <-ctx.Done():
		}
		isLastFlush := ctx.Err() != nil
		delay := minFlushInterval
		if err := p.flushQueue(context.WithoutCancel(ctx)); err != nil {
			p.logger.WarnContext(ctx, "event publication failed", "error", err)
			p.Publish(newResync())
			delay = retryDelay
		}
		if isLastFlush {
			return
		}
		select {
		case <-time.After(delay):
		case <-ctx.Done():
		}
	}
}

func (p *Publisher) flushQueue(ctx context.Context) error {
	p.mutex.Lock()
	messages := p.queue
	p.queue = nil
	p.mutex.Unlock()
	if len(messages) == 0 {
		return nil
	}

	var payloads []string
	for chunk := range slices.Chunk(messages, maxMessagesPerPayload) {
		payload, err := json.Marshal(chunk)
		if err != nil {
			return fmt.Errorf("encode messages: %w", err)
		}
		payloads = append(payloads, string(payload))
	}

	ctx, cancel := context.WithTimeout(ctx, flushTimeout)
	defer cancel()
	const statement = "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload"
	if _, err := p.pool.Exec(ctx, statement, eventChannel, payloads); err != nil {
		return fmt.Errorf("notify %d messages: %w", len(messages), err)
	}
	return nil
}
