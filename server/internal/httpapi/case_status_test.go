package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

var expectedTransitions = map[string][]openapi.CaseStatus{
	"new":         {"in_progress", "on_hold", "resolved"},
	"in_progress": {"on_hold", "resolved"},
	"on_hold":     {"in_progress", "resolved"},
	"resolved":    {"closed", "in_progress"},
	"closed":      {},
}

func assertTransitionResult(t *testing.T, actual response, fromStatus, toStatus string) {
	t.Helper()
	switch {
	case slices.Contains(expectedTransitions[fromStatus], openapi.CaseStatus(toStatus)):
		detail := decodeOK[openapi.CaseDetail](actual)
		assert.EqualValues(t, toStatus, detail.Status)
		assert.Equal(t, []string{"Status: " + fromStatus + " → " + toStatus, "Checked"}, getBodies(detail.Notes))
		assert.Equal(t, toStatus == "closed", detail.ClosedAt != nil)
	case fromStatus == "closed":
		actual.requireError(http.StatusConflict, "case_closed")
	default:
		actual.requireError(http.StatusUnprocessableEntity, "invalid_transition")
	}
}

func TestStatusRouteHandlesAll25Pairs(t *testing.T) {
	t.Parallel()
	for fromStatus := range expectedTransitions {
		for toStatus := range expectedTransitions {
			t.Run(fromStatus+" to "+toStatus, func(t *testing.T) {
				t.Parallel()
				agent := signInAgent(t)

				actual := agent.postStatus(agent.createCaseWithStatus(fromStatus).ID, object{"status": toStatus, "note": "Checked"})

				assertTransitionResult(t, actual, fromStatus, toStatus)
			})
		}
	}
}

func TestPatchFollowsTheSameTransitions(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for fromStatus := range expectedTransitions {
		for toStatus := range expectedTransitions {
			if fromStatus != toStatus {
				actual := agent.patchCase(agent.createCaseWithStatus(fromStatus), object{"status": toStatus, "note": "Checked"})

				assertTransitionResult(t, actual, fromStatus, toStatus)
			}
		}
	}
}

func TestCaseOffersExactlyItsTransitions(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for status, expected := range expectedTransitions {
		assert.Equal(t, expected, agent.createCaseWithStatus(status).AllowedStatuses)
	}
}

func TestConfirmedIsNotAStatus(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.postStatus(agent.createCase().ID, object{"status": "confirmed"}).requireFieldErrors(fieldCodes{"status": "invalid"})
}

func TestStatusChangeWritesAutomaticNote(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	detail := decodeOK[openapi.CaseDetail](agent.postStatus(agent.createCase().ID, object{"status": "in_progress"}))

	require.Len(t, detail.Notes, 1)
	assert.Equal(t, openapi.Note{
		ID: detail.Notes[0].ID, CreatedAt: detail.Notes[0].CreatedAt, CaseID: detail.ID, Attachments: []openapi.Attachment{},
		AuthorID: agent.ID, AuthorName: "Ravi Kumar", Kind: "status_change", Body: "Status: new → in_progress",
		FromStatus: new(openapi.CaseStatusNew), ToStatus: new(openapi.CaseStatusInProgress),
	}, detail.Notes[0])
}

func TestOtherNoteKindsDoNotPermitResolving(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager, detail := agent.signInManager(), agent.createCase()
	manager.patchCase(detail, object{"status": "on_hold", "assignee_id": manager.ID}).requireStatus(http.StatusOK)
	agent.postNote(detail.ID, object{"call_outcome": "reached", "body": "Spoke to her"}).requireStatus(http.StatusCreated)

	agent.postStatus(detail.ID, object{"status": "resolved", "note": "  "}).
		requireError(http.StatusUnprocessableEntity, "note_required")
	assert.True(t, agent.getCase(detail.ID).ResolutionNoteRequired)
}

func TestEarlierCommentPermitsResolving(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	agent.signInColleague().createComment(caseID)

	assert.False(t, agent.getCase(caseID).ResolutionNoteRequired)
	agent.postStatus(caseID, object{"status": "resolved"}).requireStatus(http.StatusOK)
}

func TestStatusErrorsHaveAFixedPrecedence(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague := agent.signInColleague()
	staleInvalidChange := object{"status": "new", "updated_at": "2020-01-01T00:00:00Z"}

	colleague.postStatus(agent.createCaseWithStatus("closed").ID, staleInvalidChange).
		requireError(http.StatusConflict, "case_closed")
	colleague.postStatus(agent.createCase().ID, staleInvalidChange).requireError(http.StatusForbidden, "forbidden")
	agent.postStatus(agent.createCase().ID, staleInvalidChange).requireError(http.StatusConflict, "stale_update")
}

func TestNoteWhoseOnlyFileWasDiscardedDoesNotAllowResolving(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	agent.delete(formatAttachmentPath(agent.declareFile(caseID, "bill.pdf", 4))).requireStatus(http.StatusNoContent)

	agent.postStatus(caseID, object{"status": "resolved"}).requireError(http.StatusUnprocessableEntity, "note_required")
}
