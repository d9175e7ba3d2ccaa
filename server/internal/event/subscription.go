package event

import "github.com/google/uuid"

// Subscription receives the events addressed to one connection of a staff member.
type Subscription struct {
	storeID       uuid.UUID
	accountID     uuid.UUID
	batches       chan []Event
	accessChanges chan struct{}
	endReason     error
	release       func()
}

// Batches yields events in publication order. The channel is closed when the subscription ends.
func (s *Subscription) Batches() <-chan []Event {
	return s.batches
}

// AccessChanges signals that the subscriber must check its session and store again.
func (s *Subscription) AccessChanges() <-chan struct{} {
	return s.accessChanges
}

// Err returns ErrSlowSubscriber or ErrShutdown. Call it only after Batches is closed.
func (s *Subscription) Err() error {
	return s.endReason
}

// Close releases the subscription. Hub.Shutdown waits for it, so close the connection first.
func (s *Subscription) Close() {
	s.release()
}

func (s *Subscription) endWith(reason error) {
	s.endReason = reason
	close(s.batches)
}
