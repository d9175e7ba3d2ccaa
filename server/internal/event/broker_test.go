package event

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

const receiveTimeout = 30 * time.Second

func startTestBroker(t *testing.T, db *database.DB) *Broker {
	t.Helper()
	broker, err := StartBroker(t.Context(), db.Pool, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(broker.Close)
	return broker
}

func receiveValue[T any](t *testing.T, channel <-chan T) (value T) {
	t.Helper()
	var isOpen bool
	select {
	case value, isOpen = <-channel:
	case <-time.After(receiveTimeout):
	}
	require.True(t, isOpen, "channel was closed or sent nothing within %s", receiveTimeout)
	return value
}

func terminateListener(t *testing.T, db *database.DB) {
	t.Helper()
	databasetest.Exec(t, db, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, listenerApplicationName)
}

func TestEventReachesAnotherInstance(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	message := NewCaseCreated(uuid.New(), uuid.New())
	subscription := createSubscription(t, startTestBroker(t, db).Hub, message.StoreID)

	startTestBroker(t, db).Publish(message)

	assert.Equal(t, []Event{message.Event}, receiveValue(t, subscription.Batches()))
}

func TestBulkReassignmentFitsAnUnreadSubscription(t *testing.T) {
	t.Parallel()
	broker := startTestBroker(t, databasetest.New(t))
	assignee := createSubscription(t, broker.Hub, uuid.New())
	sentinel := createSubscription(t, broker.Hub, uuid.New())
	var messages []Message
	var expected []Event
	for range 2000 {
		caseID := uuid.New()
		messages = append(messages, NewCaseAssigned(assignee.storeID, caseID, assignee.accountID))
		expected = append(expected, Event{Type: TypeCaseAssigned, CaseID: caseID})
	}

	broker.Publish(messages...)
	broker.Publish(NewCaseCreated(sentinel.storeID, uuid.New()))

	receiveValue(t, sentinel.Batches())
	assert.Equal(t, expected, drainEvents(assignee))
}

func TestCloseSendsQueuedMessages(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	message := NewCustomerUpdated(uuid.New())
	subscription := createSubscription(t, startTestBroker(t, db).Hub, uuid.New())
	sender := startTestBroker(t, db)

	sender.Publish(message)
	sender.Close()

	assert.Equal(t, []Event{message.Event}, receiveValue(t, subscription.Batches()))
}

func TestReconnectionSendsResync(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	subscription := createSubscription(t, startTestBroker(t, db).Hub, uuid.New())

	terminateListener(t, db)

	assert.Equal(t, []Event{{Type: TypeResync}}, receiveValue(t, subscription.Batches()))
}

func TestReconnectionRequestsAnAccessCheck(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	subscription := createSubscription(t, startTestBroker(t, db).Hub, uuid.New())

	terminateListener(t, db)

	receiveValue(t, subscription.AccessChanges())
}

func TestDeactivationRequestsAnAccessCheck(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	storeID := databasetest.CreateStore(t, db)
	account := databasetest.CreateStaff(t, db, storeID, "Ravi Kumar", "agent")
	subscription := startTestBroker(t, db).Subscribe(storeID, account.ID)
	defer subscription.Close()

	databasetest.Exec(t, db, "UPDATE staff_profiles SET active = false")

	receiveValue(t, subscription.AccessChanges())
}

func TestFailedPublicationQueuesResync(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	broker := startTestBroker(t, db)
	db.Close()

	broker.Publish(NewCustomerUpdated(uuid.New()))
	broker.Close()

	assert.Equal(t, []Message{newResync()}, broker.queue)
}
