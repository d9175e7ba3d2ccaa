package cases

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"tillside/internal/auth"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/validation"
)

// MaxNoteLength is the limit of a note's body in code points.
const MaxNoteLength = 2000

// Patch holds the changed values of a case and the version that the user started from.
type Patch struct {
	NewCase

	UpdatedAt  validation.Field[string] `json:"updated_at"`
	Status     validation.Field[string] `json:"status"`
	Note       validation.Field[string] `json:"note"`
	AssigneeID validation.Field[string] `json:"assignee_id"`
}

// revision is one change of a locked case.
type revision struct {
	before  sqlc.Case
	after   sqlc.Case
	comment string
}

func (p Patch) buildRevision(stored sqlc.Case) (revision, error) {
	var validator validation.Validator
	updatedAt := validator.ReadTimestamp("updated_at", p.UpdatedAt)
	changed := p.applyTo(stored, &validator)
	changed.Status = validator.ReadEnum("status", p.Status.OrStored(stored.Status), allStatuses)
	if p.AssigneeID.IsPresent {
		changed.AssigneeID = validator.ReadUUID("assignee_id", p.AssigneeID)
	}
	comment := validator.ReadText("note", p.Note, 0, MaxNoteLength)
	if err := validator.Err(); err != nil {
		return revision{}, err
	}
	if !updatedAt.Equal(stored.UpdatedAt) {
		return revision{}, errStaleUpdate
	}
	return revision{before: stored, after: changed, comment: comment}, nil
}

func (r revision) hasChangedFields() bool {
	return !reflect.DeepEqual(r.before, r.after)
}

// Update applies all of a patch or none of it.
func (s *Service) Update(ctx context.Context, actor auth.Actor, id uuid.UUID, patch Patch) (Detail, error) {
	var change revision
	err := s.editCase(ctx, actor, id, func(queries *sqlc.Queries, stored sqlc.Case) (err error) {
		if change, err = patch.buildRevision(stored); err != nil {
			return err
		}
		return saveRevision(ctx, queries, actor, change)
	})
	if err != nil {
		return Detail{}, err
	}

	switch {
	case change.after.AssigneeID != change.before.AssigneeID:
		s.events.Publish(newAssignmentEvent(actor, id, change.after.AssigneeID))
	case change.hasChangedFields():
		s.events.Publish(event.NewCaseUpdated(actor.StoreID, id))
	case change.comment != "":
		s.events.Publish(event.NewCaseActivity(actor.StoreID, id))
	}
	return s.Get(ctx, actor, id)
}

// saveRevision writes a revision together with its timeline entries.
func saveRevision(ctx context.Context, queries *sqlc.Queries, actor auth.Actor, change revision) error {
	before, after := change.before, change.after
	if after.AssigneeID != before.AssigneeID {
		if err := recordAssignment(ctx, queries, actor, []uuid.UUID{before.ID}, after.AssigneeID); err != nil {
			return err
		}
	}
	if change.comment != "" {
		comment := sqlc.CreateCommentParams{CaseID: before.ID, AuthorID: actor.ID, Body: change.comment}
		if err := queries.CreateComment(ctx, comment); err != nil {
			return err
		}
	}
	if after.Status != before.Status {
		if err := recordStatusChange(ctx, queries, actor, before, after.Status); err != nil {
			return err
		}
	}
	// An UPDATE advances updated_at, which would make a colleague's open form stale for no reason.
	if !change.hasChangedFields() {
		return nil
	}
	return replaceCustomerViolation(queries.UpdateCase(ctx, sqlc.UpdateCaseParams{
		ID:           after.ID,
		CustomerID:   after.CustomerID,
		Type:         after.Type,
		Category:     after.Category,
		Priority:     after.Priority,
		Title:        after.Title,
		Description:  after.Description,
		Status:       after.Status,
		AssigneeID:   after.AssigneeID,
		FollowUpDate: after.FollowUpDate,
	}))
}
