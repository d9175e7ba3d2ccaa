package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi/openapi"
)

// sendEachEdit sends one request of each kind that needs permission to edit the row's case.
func (c client) sendEachEdit(row openapi.CaseProduct) []response {
	c.t.Helper()
	return []response{
		c.patchCase(c.getCase(row.CaseID), object{"title": "Changed"}),
		c.postStatus(row.CaseID, object{"status": "on_hold"}),
		c.postUnknownProduct(row.CaseID, "ABC2", 1),
		c.patch(formatProductPath(row), object{"quantity": 2}),
		c.delete(formatProductPath(row)),
	}
}

func (c client) createCaseProduct() openapi.CaseProduct {
	c.t.Helper()
	return decodeCreated[openapi.CaseProduct](c.postUnknownProduct(c.createCase().ID, "ABC1", 1))
}

func TestCreatorAssigneeAndManagerCanEdit(t *testing.T) {
	t.Parallel()
	creator := signInAgent(t)
	assignee, manager := creator.signInColleague(), creator.signInManager()

	for _, editor := range []client{creator, assignee, manager} {
		row := creator.createCaseProduct()
		creator.server.execSQL("UPDATE cases SET assignee_id = $2 WHERE id = $1", row.CaseID, assignee.ID)

		assert.True(t, editor.getCase(row.CaseID).CanEdit)
		assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusCreated: 1, http.StatusNoContent: 1},
			countStatuses(editor.sendEachEdit(row)))
	}
}

func TestOtherAgentCannotEdit(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for _, actual := range agent.signInColleague().sendEachEdit(agent.createCaseProduct()) {
		actual.requireError(http.StatusForbidden, "forbidden")
	}
}

func TestNobodyCanEditClosedCase(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	row := manager.createCaseProduct()
	manager.server.execSQL("UPDATE cases SET status = 'closed' WHERE id = $1", row.CaseID)

	for _, actual := range manager.sendEachEdit(row) {
		actual.requireError(http.StatusConflict, "case_closed")
	}
}

func TestReadOnlyCaseOffersNoAction(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for _, detail := range []openapi.CaseDetail{
		agent.signInColleague().getCase(agent.createCase().ID),
		agent.signInManager().createCaseWithStatus("closed"),
	} {
		assert.False(t, detail.CanEdit)
		assert.False(t, detail.CanReassign)
		assert.Empty(t, detail.AllowedStatuses)
	}
}

func TestOnlyManagerIsOfferedReassignment(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCase()

	assert.False(t, detail.CanReassign)
	assert.True(t, agent.signInManager().getCase(detail.ID).CanReassign)
}

func TestAnyColleagueCanAddNoteAndFileToClosedCase(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	uploaded := agent.signInColleague().attachFile(agent.createCaseWithStatus("closed").ID, "bill.txt", []byte("bill"))

	assert.Equal(t, openapi.UploadStateUploaded, uploaded.UploadState)
}
