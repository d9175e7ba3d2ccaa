package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

func listIdempotentOperations() []operation {
	return slices.DeleteFunc(listOperations(), func(o operation) bool {
		return o.Parameters.GetByInAndName("header", "Idempotency-Key") == nil
	})
}

func TestConcurrentRepeatsReturnTheSameResource(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	operations := listIdempotentOperations()
	require.NotEmpty(t, operations)

	for _, o := range operations {
		samples, _ := manager.createSamples()

		responses := sendConcurrently(8, func(int) response {
			return manager.withKey(o.OperationID).sendSample(o, samples[o.OperationID])
		})

		for _, actual := range responses {
			assert.NotNil(t, o.Responses.Status(actual.status), actual)
			assert.JSONEq(t, string(responses[0].body), string(actual.body), o.OperationID)
		}
	}
}

func TestFiveRequestsOfOneScanAddQuantityOnce(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	sendConcurrently(5, func(int) response { return agent.withKey("scan-1").postUnknownProduct(caseID, "ABC1", 1) })

	assert.Equal(t, []int{1}, agent.listQuantities(caseID))
}

func TestRepeatedCaseUsesNoCaseNumber(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	values := object{"customer_id": agent.createCustomer().ID}
	agent.withKey("case-1").createCase(values)

	agent.withKey("case-1").createCase(values)

	assert.Equal(t, "C-000002", agent.createCase().CaseNumber)
}

func TestRepeatAfterClosureSucceedsAndWritesNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCase()
	resolution := object{"status": "resolved", "note": "Replaced", "updated_at": detail.UpdatedAt}
	agent.withKey("scan").postUnknownProduct(detail.ID, "ABC1", 1).requireStatus(http.StatusCreated)
	agent.withKey("resolve").postStatus(detail.ID, resolution).requireStatus(http.StatusOK)
	expected := decodeOK[openapi.CaseDetail](agent.postStatus(detail.ID, object{"status": "closed"}))

	agent.withKey("scan").postUnknownProduct(detail.ID, "ABC1", 1).requireStatus(http.StatusCreated)
	actual := decodeOK[openapi.CaseDetail](agent.withKey("resolve").postStatus(detail.ID, resolution))

	assert.Equal(t, expected, actual)
}

func TestRepeatedNoteShowsCurrentUploadState(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	expected := agent.withKey("note-1").attachFile(caseID, "bill.txt", []byte("bill"))

	assert.Equal(t, expected, agent.withKey("note-1").declareFile(caseID, "bill.txt", 4))
}

func TestRepeatedReassignmentReturnsFirstCountAndMovesNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager().withKey("move-1")
	agent.insertCases(3, "new")
	manager.postReassignment(agent.ID, manager.ID).requireStatus(http.StatusOK)
	agent.createCase(object{"title": "Created later"})

	assert.Equal(t, 3, getReassignedCount(manager.postReassignment(agent.ID, manager.ID)))
	assert.Equal(t, []string{"Created later"}, agent.listTitles("scope=mine"))
}

func TestKeyWithAnotherRequestNamesSavedResource(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customerID, keyed := agent.createCustomer().ID, agent.withKey("case-1")
	saved := keyed.createCase(object{"customer_id": customerID})

	for _, actual := range []response{
		keyed.post("/cases", object{"customer_id": customerID, "type": "complaint", "title": "Edited draft"}),
		keyed.postNote(saved.ID, object{"body": "Another operation"}),
	} {
		assert.Equal(t, &saved.ID, actual.requireError(http.StatusConflict, "idempotency_key_reused").ResourceID)
	}
}

func TestFailedRequestDoesNotStoreKey(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID, keyed := agent.createCase().ID, agent.withKey("resolve")
	keyed.postStatus(caseID, object{"status": "resolved"}).requireError(http.StatusUnprocessableEntity, "note_required")
	keyed.postNote(uuid.New(), object{"body": "No such case"}).requireError(http.StatusNotFound, "not_found")

	keyed.postStatus(caseID, object{"status": "resolved", "note": "Replaced"}).requireStatus(http.StatusOK)
}

func TestKeysAreScopedToUser(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	agent.withKey("note-1").createComment(caseID)
	agent.signInColleague().withKey("note-1").createComment(caseID)

	assert.Len(t, agent.getCase(caseID).Notes, 2)
}

func TestEmptyKeyCountsAsAbsent(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t).withKey("")

	first, second := agent.createCustomer(), agent.createCustomer()

	assert.NotEqual(t, first.ID, second.ID)
}

func TestKeyHasAtMost128Characters(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	actual := agent.withKey(strings.Repeat("k", 129)).postNote(agent.createCase().ID, object{"body": "Called"})

	actual.requireFieldErrors(fieldCodes{"Idempotency-Key": "too_long"})
}

func TestRepeatedAdditionDoesNotRestoreRemovedRow(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	row := decodeCreated[openapi.CaseProduct](agent.withKey("scan").postUnknownProduct(caseID, "ZZ9", 1))
	agent.delete(formatProductPath(row)).requireStatus(http.StatusNoContent)

	repeat := agent.withKey("scan").postUnknownProduct(caseID, "ZZ9", 1)

	assert.Equal(t, row, decodeCreated[openapi.CaseProduct](repeat))
	assert.Empty(t, agent.getCase(caseID).Products)
}
