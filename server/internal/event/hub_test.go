package event

import (
	"context"
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createSubscription(t *testing.T, hub *Hub, storeID uuid.UUID) *Subscription {
	t.Helper()
	subscription := hub.Subscribe(storeID, uuid.New())
	t.Cleanup(subscription.Close)
	return subscription
}

func drainEvents(subscription *Subscription) []Event {
	var events []Event
	for len(subscription.Batches()) > 0 {
		events = append(events, <-subscription.Batches()...)
	}
	return events
}

func TestEventOmitsAbsentIDs(t *testing.T) {
	caseID := uuid.New()

	encoded, err := json.Marshal(NewCaseCreated(uuid.New(), caseID).Event)

	require.NoError(t, err)
	assert.JSONEq(t, `{"type": "case_created", "case_id": "`+caseID.String()+`"}`, string(encoded))
}

func TestCaseEventReachesOnlyItsStore(t *testing.T) {
	hub, storeID, caseID := newHub(), uuid.New(), uuid.New()
	sameStore := createSubscription(t, hub, storeID)
	otherStore := createSubscription(t, hub, uuid.New())

	hub.deliverMessages([]Message{NewCaseActivity(storeID, caseID)})

	assert.Equal(t, []Event{{Type: TypeCaseActivity, CaseID: caseID}}, drainEvents(sameStore))
	assert.Empty(t, drainEvents(otherStore))
}

func TestCustomerEventReachesEveryStore(t *testing.T) {
	hub, customerID := newHub(), uuid.New()
	firstStore := createSubscription(t, hub, uuid.New())
	secondStore := createSubscription(t, hub, uuid.New())

	hub.deliverMessages([]Message{NewCustomerUpdated(customerID)})

	expected := []Event{{Type: TypeCustomerUpdated, CustomerID: customerID}}
	assert.Equal(t, expected, drainEvents(firstStore))
	assert.Equal(t, expected, drainEvents(secondStore))
}

func TestOnlyTheAssigneeReceivesCaseAssigned(t *testing.T) {
	hub, storeID, caseID := newHub(), uuid.New(), uuid.New()
	assignee := createSubscription(t, hub, storeID)
	colleague := createSubscription(t, hub, storeID)

	hub.deliverMessages([]Message{NewCaseAssigned(storeID, caseID, assignee.accountID)})

	assert.Equal(t, []Event{{Type: TypeCaseAssigned, CaseID: caseID}}, drainEvents(assignee))
	assert.Equal(t, []Event{{Type: TypeCaseUpdated, CaseID: caseID}}, drainEvents(colleague))
}

func TestOnlyTheSlowSubscriberIsDropped(t *testing.T) {
	hub, storeID := newHub(), uuid.New()
	slow := createSubscription(t, hub, storeID)
	responsive := createSubscription(t, hub, storeID)

	for range subscriptionBufferSize + 1 {
		hub.deliverMessages([]Message{NewCaseUpdated(storeID, uuid.New())})
		require.Len(t, drainEvents(responsive), 1)
	}

	require.ErrorIs(t, slow.Err(), ErrSlowSubscriber)
	assert.Equal(t, 1, hub.CountSubscriptions())
}

func TestClosedSubscriptionReceivesNothing(t *testing.T) {
	hub, storeID := newHub(), uuid.New()
	subscription := createSubscription(t, hub, storeID)
	subscription.Close()

	hub.deliverMessages([]Message{NewCaseUpdated(storeID, uuid.New()), newResync()})

	assert.Empty(t, drainEvents(subscription))
}

func TestAccessChangeSignalsOnlyThatAccount(t *testing.T) {
	hub, storeID := newHub(), uuid.New()
	changed := createSubscription(t, hub, storeID)
	colleague := createSubscription(t, hub, storeID)

	hub.signalAccessChange(changed.accountID)

	assert.Len(t, changed.AccessChanges(), 1)
	assert.Empty(t, colleague.AccessChanges())
}

func TestShutdownEndsSubscriptions(t *testing.T) {
	hub := newHub()
	subscription := createSubscription(t, hub, uuid.New())
	go func() {
		<-subscription.Batches()
		subscription.Close()
	}()

	require.NoError(t, hub.Shutdown(t.Context()))

	assert.ErrorIs(t, subscription.Err(), ErrShutdown)
}

func TestShutdownWaitsForAnUnclosedSubscription(t *testing.T) {
	hub := newHub()
	createSubscription(t, hub, uuid.New())
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, hub.Shutdown(ctx), context.Canceled)
}

func TestSubscriptionAfterShutdownEndsImmediately(t *testing.T) {
	hub := newHub()
	require.NoError(t, hub.Shutdown(t.Context()))

	assert.ErrorIs(t, createSubscription(t, hub, uuid.New()).Err(), ErrShutdown)
}

func TestPublishReplacesAnOverflowingQueueWithResync(t *testing.T) {
	publisher := newPublisher(nil, nil)

	publisher.Publish(slices.Repeat([]Message{NewCustomerUpdated(uuid.New())}, maxQueuedMessages+1)...)

	assert.Equal(t, []Message{newResync()}, publisher.queue)
}
