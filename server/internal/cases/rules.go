package cases

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
)

const (
	statusNew        = "new"
	statusInProgress = "in_progress"
	statusOnHold     = "on_hold"
	statusResolved   = "resolved"
	statusClosed     = "closed"
)

var (
	caseTypes    = []string{"complaint", "request", "enquiry"}
	priorities   = []string{"low", "medium", "high"}
	openStatuses = []string{statusNew, statusInProgress, statusOnHold, statusResolved}
	allStatuses  = []string{statusNew, statusInProgress, statusOnHold, statusResolved, statusClosed}

	nextStatuses = map[string][]string{
		statusNew:        {statusInProgress, statusOnHold, statusResolved},
		statusInProgress: {statusOnHold, statusResolved},
		statusOnHold:     {statusInProgress, statusResolved},
		statusResolved:   {statusClosed, statusInProgress},
	}
)

var (
	errCaseClosed   = apperror.New(apperror.CaseClosed, "the case is closed")
	errNotEditor    = apperror.New(apperror.Forbidden, "only the assignee, the creator or a manager may edit the case")
	errNotManager   = apperror.New(apperror.Forbidden, "only a manager may change assignee_id")
	errStaleUpdate  = apperror.New(apperror.StaleUpdate, "updated_at is not the case's current version")
	errNoteRequired = apperror.New(apperror.NoteRequired, "status resolved requires a comment").
			WithField("note", apperror.FieldRequired)
)

func checkEditable(actor auth.Actor, status string, assigneeID, createdBy uuid.UUID) error {
	if status == statusClosed {
		return errCaseClosed
	}
	if !actor.IsManager() && actor.ID != assigneeID && actor.ID != createdBy {
		return errNotEditor
	}
	return nil
}

func checkTransition(fromStatus, toStatus string) error {
	if !slices.Contains(nextStatuses[fromStatus], toStatus) {
		return apperror.New(apperror.InvalidTransition, "status cannot change from %s to %s", fromStatus, toStatus).
			WithField("status", apperror.FieldInvalid)
	}
	return nil
}

// GetFollowUpState compares a follow-up date with the store's current date. It returns an empty
// string for a closed case and for a case without a follow-up date.
func GetFollowUpState(status string, followUpDate *time.Time, today time.Time) string {
	switch {
	case followUpDate == nil || status == statusClosed:
		return ""
	case followUpDate.Before(today):
		return "overdue"
	case followUpDate.After(today):
		return "upcoming"
	default:
		return "due_today"
	}
}
