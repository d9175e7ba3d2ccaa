package cases

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tillside/internal/auth"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/idempotency"
	"tillside/internal/validation"
)

// StatusChange holds a new status, with an optional comment and an optional version.
type StatusChange struct {
	Status    validation.Field[string] `json:"status"`
	Note      validation.Field[string] `json:"note"`
	UpdatedAt validation.Field[string] `json:"updated_at"`
}

// transition is a validated StatusChange.
type transition struct {
	status    string
	comment   string
	updatedAt *time.Time
}

func (t transition) buildRevision(stored sqlc.Case) (revision, error) {
	if t.updatedAt != nil && !t.updatedAt.Equal(stored.UpdatedAt) {
		return revision{}, errStaleUpdate
	}
	// A patch may repeat the current status, but this request must change it.
	if t.status == stored.Status {
		return revision{}, checkTransition(stored.Status, t.status)
	}
	changed := stored
	changed.Status = t.status
	return revision{before: stored, after: changed, comment: t.comment}, nil
}

// ChangeStatus moves a case to another status.
func (s *Service) ChangeStatus(
	ctx context.Context, actor auth.Actor, id uuid.UUID, input StatusChange, idempotencyKey *string,
) (Detail, error) {
	var validator validation.Validator
	target := transition{
		status:  validator.ReadEnum("status", input.Status, allStatuses),
		comment: validator.ReadText("note", input.Note, 0, MaxNoteLength),
	}
	if input.UpdatedAt.HasValue() {
		target.updatedAt = new(validator.ReadTimestamp("updated_at", input.UpdatedAt))
	}
	request := idempotency.Request{
		AccountID: actor.ID,
		Key:       idempotency.ReadKey(&validator, idempotencyKey),
		Values:    []any{"changeCaseStatus", id, target.status, target.comment, input.UpdatedAt.Value},
	}
	if err := validator.Err(); err != nil {
		return Detail{}, err
	}
	_, err := idempotency.Run(ctx, s.db, request,
		func(record idempotency.Record) (uuid.UUID, error) {
			return id, s.saveTransition(ctx, actor, id, target, record)
		},
		func(first idempotency.Result) (uuid.UUID, error) { return first.ResourceID, nil },
	)
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, actor, id)
}

func (s *Service) saveTransition(
	ctx context.Context, actor auth.Actor, id uuid.UUID, target transition, record idempotency.Record,
) error {
	err := s.editCase(ctx, actor, id, func(queries *sqlc.Queries, stored sqlc.Case) error {
		change, err := target.buildRevision(stored)
		if err != nil {
			return err
		}
		if err := saveRevision(ctx, queries, actor, change); err != nil {
			return err
		}
		return record.Store(ctx, queries, id)
	})
	if err != nil {
		return err
	}
	s.events.Publish(event.NewCaseUpdated(actor.StoreID, id))
	return nil
}

// recordStatusChange checks the rules of a transition and writes its automatic note.
func recordStatusChange(ctx context.Context, queries *sqlc.Queries, actor auth.Actor, stored sqlc.Case, status string) error {
	if err := checkTransition(stored.Status, status); err != nil {
		return err
	}
	if status == statusResolved {
		hasComment, err := queries.HasComment(ctx, stored.ID)
		if err != nil {
			return err
		}
		if !hasComment {
			return errNoteRequired
		}
	}
	return queries.CreateStatusNote(ctx, sqlc.CreateStatusNoteParams{
		CaseID: stored.ID, AuthorID: actor.ID, FromStatus: stored.Status, ToStatus: status,
	})
}
