// Package event delivers live updates to the subscribers of every server instance through
// PostgreSQL LISTEN/NOTIFY. Events carry ids only, and clients refetch what they name.
package event

import "github.com/google/uuid"

// Type is the EventType schema of api/openapi.yaml.
type Type string

// The event types.
const (
	TypeReady           Type = "ready"
	TypeHeartbeat       Type = "heartbeat"
	TypeResync          Type = "resync"
	TypeCaseCreated     Type = "case_created"
	TypeCaseUpdated     Type = "case_updated"
	TypeCaseAssigned    Type = "case_assigned"
	TypeCaseActivity    Type = "case_activity"
	TypeCustomerUpdated Type = "customer_updated"
)

// Event marshals to the Event schema of api/openapi.yaml.
type Event struct {
	Type       Type      `json:"type"`
	CaseID     uuid.UUID `json:"case_id,omitzero"`
	CustomerID uuid.UUID `json:"customer_id,omitzero"`
}

// Message is an Event with its recipients. A NOTIFY payload is a JSON array of messages.
type Message struct {
	Event
	// StoreID is the store whose staff receive the event. The zero value means every store.
	StoreID uuid.UUID `json:"store_id,omitzero"`
	// AssigneeID is the account that receives the event as TypeCaseAssigned.
	AssigneeID uuid.UUID `json:"assignee_id,omitzero"`
}

// NewCaseCreated announces a new case to its store.
func NewCaseCreated(storeID, caseID uuid.UUID) Message {
	return Message{Event: Event{Type: TypeCaseCreated, CaseID: caseID}, StoreID: storeID}
}

// NewCaseUpdated announces a change of a case's fields, status or assignee to its store.
func NewCaseUpdated(storeID, caseID uuid.UUID) Message {
	return Message{Event: Event{Type: TypeCaseUpdated, CaseID: caseID}, StoreID: storeID}
}

// NewCaseAssigned reaches assigneeID as case_assigned and the rest of the store as case_updated.
func NewCaseAssigned(storeID, caseID, assigneeID uuid.UUID) Message {
	message := NewCaseUpdated(storeID, caseID)
	message.AssigneeID = assigneeID
	return message
}

// NewCaseActivity announces a change of a case's notes, attachments or products to its store.
func NewCaseActivity(storeID, caseID uuid.UUID) Message {
	return Message{Event: Event{Type: TypeCaseActivity, CaseID: caseID}, StoreID: storeID}
}

// NewCustomerUpdated announces a changed customer to every store.
func NewCustomerUpdated(customerID uuid.UUID) Message {
	return Message{Event: Event{Type: TypeCustomerUpdated, CustomerID: customerID}}
}

func newResync() Message {
	return Message{Event: Event{Type: TypeResync}}
}

func (m Message) getEventFor(accountID uuid.UUID) Event {
	if m.AssigneeID == accountID {
		return Event{Type: TypeCaseAssigned, CaseID: m.CaseID}
	}
	return m.Event
}
