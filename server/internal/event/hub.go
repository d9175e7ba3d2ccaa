package event

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
)

// subscriptionBufferSize counts batches of up to maxMessagesPerPayload events, so an idle
// subscription is small and a bulk reassignment still fits.
const subscriptionBufferSize = 64

var (
	// ErrSlowSubscriber ends a subscription whose buffer is full.
	ErrSlowSubscriber = errors.New("subscription buffer is full")
	// ErrShutdown ends every subscription when the server stops.
	ErrShutdown = errors.New("server is shutting down")
)

type subscriptionSet map[*Subscription]struct{}

// Hub distributes messages to the subscriptions of one server instance.
type Hub struct {
	mutex      sync.Mutex
	all        subscriptionSet
	byStore    map[uuid.UUID]subscriptionSet
	isShutDown bool
	unclosed   sync.WaitGroup
}

func newHub() *Hub {
	return &Hub{all: subscriptionSet{}, byStore: map[uuid.UUID]subscriptionSet{}}
}

// Subscribe registers one connection of a staff member. The caller must defer Close.
func (h *Hub) Subscribe(storeID, accountID uuid.UUID) *Subscription {
	subscription := &Subscription{
		storeID:       storeID,
		accountID:     accountID,
		batches:       make(chan []Event, subscriptionBufferSize),
		accessChanges: make(chan struct{}, 1),
		release:       func() {},
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isShutDown {
		subscription.endWith(ErrShutdown)
		return subscription
	}
	if h.byStore[storeID] == nil {
		h.byStore[storeID] = subscriptionSet{}
	}
	h.byStore[storeID][subscription] = struct{}{}
	h.all[subscription] = struct{}{}
	h.unclosed.Add(1)
	subscription.release = sync.OnceFunc(func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeSubscription(subscription, nil)
		h.unclosed.Done()
	})
	return subscription
}

// CountSubscriptions returns the number of active subscriptions.
func (h *Hub) CountSubscriptions() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.all)
}

// Shutdown ends every subscription with ErrShutdown and waits until each subscriber has called Close.
func (h *Hub) Shutdown(ctx context.Context) error {
	h.mutex.Lock()
	h.isShutDown = true
	for subscription := range h.all {
		h.removeSubscription(subscription, ErrShutdown)
	}
	h.mutex.Unlock()

	allClosed := make(chan struct{})
	go func() {
		h.unclosed.Wait()
		close(allClosed)
	}()
	select {
	case <-allClosed:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for subscriptions to close: %w", ctx.Err())
	}
}

func (h *Hub) deliverMessages(messages []Message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	batches := map[*Subscription][]Event{}
	for _, message := range messages {
		recipients := h.all
		if message.StoreID != uuid.Nil {
			recipients = h.byStore[message.StoreID]
		}
		for subscription := range recipients {
			batches[subscription] = append(batches[subscription], message.getEventFor(subscription.accountID))
		}
	}
	for subscription, batch := range batches {
		select {
		case subscription.batches <- batch:
		default:
			h.removeSubscription(subscription, ErrSlowSubscriber)
		}
	}
}

// signalAccessChange signals the subscriptions of accountID, or all of them for uuid.Nil.
func (h *Hub) signalAccessChange(accountID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.all {
		if accountID == uuid.Nil || subscription.accountID == accountID {
			sendSignal(subscription.accessChanges)
		}
	}
}

// removeSubscription requires h.mutex.
func (h *Hub) removeSubscription(subscription *Subscription, reason error) {
	if _, isActive := h.all[subscription]; !isActive {
		return
	}
	delete(h.all, subscription)
	delete(h.byStore[subscription.storeID], subscription)
	subscription.endWith(reason)
}

// sendSignal never blocks: signals coalesce in a channel of capacity 1.
func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
