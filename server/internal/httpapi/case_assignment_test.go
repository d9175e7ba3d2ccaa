package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

func (c client) postReassignment(fromID, toID uuid.UUID, overrides ...object) response {
	c.t.Helper()
	return c.post("/cases/reassign", mergeObjects(object{"from_assignee_id": fromID, "assignee_id": toID}, overrides...))
}

func getReassignedCount(r response) int {
	r.t.Helper()
	return decodeOK[openapi.ReassignmentResult](r).ReassignedCount
}

func TestAssignmentAppearsInTimeline(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague, manager := agent.signInColleague(), agent.signInManager()

	detail := decodeOK[openapi.CaseDetail](manager.patchCase(agent.createCase(), object{"assignee_id": colleague.ID}))

	assert.Equal(t, "Divya Nair", detail.AssigneeName)
	require.Len(t, detail.Notes, 1)
	assert.Equal(t, openapi.Note{
		ID: detail.Notes[0].ID, CreatedAt: detail.Notes[0].CreatedAt, CaseID: detail.ID, Attachments: []openapi.Attachment{},
		AuthorID: manager.ID, AuthorName: "Meera Iyer", Kind: "assignment", Body: "Assigned to Divya Nair",
		AssigneeID: &colleague.ID, AssigneeName: new("Divya Nair"),
	}, detail.Notes[0])
}

func TestAgentCannotReassign(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague := agent.signInColleague()

	agent.patchCase(agent.createCase(), object{"assignee_id": colleague.ID}).requireError(http.StatusForbidden, "forbidden")
	agent.postReassignment(agent.ID, colleague.ID).requireError(http.StatusForbidden, "forbidden")
}

func TestAssigneeMustBeActiveStaffOfTheStore(t *testing.T) {
	t.Parallel()
	deactivated := signInAgent(t)
	manager := deactivated.signInManager()
	manager.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", deactivated.ID)
	detail, expected := manager.createCase(), fieldCodes{"assignee_id": "not_found"}

	for _, assigneeID := range []uuid.UUID{deactivated.ID, manager.signInOtherStoreManager().ID, uuid.New()} {
		manager.patchCase(detail, object{"assignee_id": assigneeID}).requireFieldErrors(expected)
		manager.postReassignment(manager.ID, assigneeID).requireFieldErrors(expected)
	}
	assert.Equal(t, detail, manager.getCase(detail.ID))
}

func TestReassignMovesAllOpenCasesOfDeactivatedStaff(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague, manager := agent.signInColleague(), agent.signInManager()
	agent.insertCases(40, "in_progress")
	agent.insertCases(2, "closed")
	agent.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", agent.ID)

	assert.Equal(t, 40, getReassignedCount(manager.postReassignment(agent.ID, colleague.ID)))

	moved := slices.Concat(colleague.listCases("scope=mine").Items, colleague.listCases("scope=mine&page=2").Items)
	require.Len(t, moved, 40)
	for _, summary := range moved {
		assert.Equal(t, []string{"Assigned to Divya Nair"}, getBodies(colleague.getCase(summary.ID).Notes))
	}
}

func TestReassignMovesOnlyListedCasesThatAreStillHeld(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague, manager := agent.signInColleague(), agent.signInManager()
	agent.createCase(object{"title": "Not listed"})
	listedID := agent.createCase(object{"title": "Listed"}).ID
	caseIDs := []uuid.UUID{listedID, listedID, agent.createCaseWithStatus("closed").ID, manager.createCase().ID, uuid.New()}

	actual := manager.postReassignment(agent.ID, colleague.ID, object{"case_ids": caseIDs})

	assert.Equal(t, 1, getReassignedCount(actual))
	assert.Equal(t, []string{"Listed"}, colleague.listTitles("scope=mine"))
}

func TestReassignDoesNotReachAnotherStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCase()
	outsider := agent.signInOtherStoreManager()

	assert.Zero(t, getReassignedCount(outsider.postReassignment(agent.ID, outsider.ID)))
}

func TestReassignRefusesInvalidSelection(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager()

	for _, test := range []struct {
		override object
		expected fieldCodes
	}{
		{object{"case_ids": []string{}}, fieldCodes{"case_ids": "required"}},
		{object{"case_ids": nil}, fieldCodes{"case_ids": "required"}},
		{object{"case_ids": make([]uuid.UUID, 1001)}, fieldCodes{"case_ids": "too_many"}},
		{object{"case_ids": []any{uuid.New(), 7}}, fieldCodes{"case_ids[1]": "invalid"}},
		{object{"assignee_id": agent.ID}, fieldCodes{"assignee_id": "invalid"}},
	} {
		manager.postReassignment(agent.ID, manager.ID, test.override).requireFieldErrors(test.expected)
	}
}
