package cases

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/idempotency"
	"tillside/internal/validation"
)

const maxReassignedIDs = 1000

var errUnknownAssignee = validation.NewError("assignee_id", apperror.FieldNotFound, "names no active staff of the store")

// Reassignment selects open cases of one person and their next assignee.
type Reassignment struct {
	FromAssigneeID validation.Field[string]                     `json:"from_assignee_id"`
	AssigneeID     validation.Field[string]                     `json:"assignee_id"`
	CaseIDs        validation.Field[[]validation.Field[string]] `json:"case_ids"`
}

func (r Reassignment) readParams(validator *validation.Validator, storeID uuid.UUID) sqlc.ReassignCasesParams {
	params := sqlc.ReassignCasesParams{
		StoreID:        storeID,
		FromAssigneeID: validator.ReadUUID("from_assignee_id", r.FromAssigneeID),
		AssigneeID:     validator.ReadUUID("assignee_id", r.AssigneeID),
		IncludesAll:    !r.CaseIDs.IsPresent,
	}
	if params.AssigneeID == params.FromAssigneeID {
		validator.AddError("assignee_id", apperror.FieldInvalid, "must differ from from_assignee_id")
	}
	for index, field := range validation.ReadList(validator, "case_ids", r.CaseIDs, maxReassignedIDs) {
		params.CaseIDs = append(params.CaseIDs, validator.ReadUUID(fmt.Sprintf("case_ids[%d]", index), field))
	}
	if r.CaseIDs.IsPresent && len(params.CaseIDs) == 0 {
		validator.AddError("case_ids", apperror.FieldRequired, "must be absent or contain an id")
	}
	return params
}

// Reassign moves open cases from one person to another and returns their count.
func (s *Service) Reassign(ctx context.Context, actor auth.Actor, input Reassignment, idempotencyKey *string) (int, error) {
	if !actor.IsManager() {
		return 0, errNotManager
	}
	var validator validation.Validator
	params := input.readParams(&validator, actor.StoreID)
	request := idempotency.Request{
		AccountID: actor.ID,
		Key:       idempotency.ReadKey(&validator, idempotencyKey),
		Values:    []any{"reassignCases", params.FromAssigneeID, params.AssigneeID, params.CaseIDs},
	}
	if err := validator.Err(); err != nil {
		return 0, err
	}
	return idempotency.Run(ctx, s.db, request,
		func(record idempotency.Record) (int, error) { return s.saveReassignment(ctx, actor, params, record) },
		func(first idempotency.Result) (int, error) { return first.AffectedCount, nil },
	)
}

func (s *Service) saveReassignment(
	ctx context.Context, actor auth.Actor, params sqlc.ReassignCasesParams, record idempotency.Record,
) (int, error) {
	var caseIDs []uuid.UUID
	err := s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) (err error) {
		if caseIDs, err = queries.ReassignCases(ctx, params); err != nil {
			return replaceAssigneeViolation(err)
		}
		if err := recordAssignment(ctx, queries, actor, caseIDs, params.AssigneeID); err != nil {
			return err
		}
		return record.StoreResult(ctx, queries, idempotency.Result{ResourceID: params.AssigneeID, AffectedCount: len(caseIDs)})
	})
	if err != nil {
		return 0, err
	}
	messages := make([]event.Message, len(caseIDs))
	for index, caseID := range caseIDs {
		messages[index] = newAssignmentEvent(actor, caseID, params.AssigneeID)
	}
	s.events.Publish(messages...)
	return len(caseIDs), nil
}

// recordAssignment checks the rules of an assignment and writes its automatic note on each case.
func recordAssignment(
	ctx context.Context, queries *sqlc.Queries, actor auth.Actor, caseIDs []uuid.UUID, assigneeID uuid.UUID,
) error {
	if !actor.IsManager() {
		return errNotManager
	}
	assigneeName, err := queries.GetActiveStaffName(ctx, sqlc.GetActiveStaffNameParams{ID: assigneeID, StoreID: actor.StoreID})
	if err != nil {
		return database.ReplaceNoRows(err, errUnknownAssignee)
	}
	return queries.CreateAssignmentNotes(ctx, sqlc.CreateAssignmentNotesParams{
		CaseIDs: caseIDs, AuthorID: actor.ID, AssigneeID: assigneeID, AssigneeName: assigneeName,
	})
}

func replaceAssigneeViolation(err error) error {
	if database.IsConstraintViolation(err, "cases_assignee_id_fkey") {
		return errUnknownAssignee
	}
	return err
}

// newAssignmentEvent notifies the assignee only when a colleague made the change.
func newAssignmentEvent(actor auth.Actor, caseID, assigneeID uuid.UUID) event.Message {
	if assigneeID == actor.ID {
		return event.NewCaseUpdated(actor.StoreID, caseID)
	}
	return event.NewCaseAssigned(actor.StoreID, caseID, assigneeID)
}
