package cases

import (
	"cmp"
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

const (
	minTitleLength       = 3
	maxTitleLength       = 120
	maxCategoryLength    = 60
	maxDescriptionLength = 2000
	defaultCategory      = "General"
	defaultPriority      = "medium"
)

// NewCase holds the values of the case form.
type NewCase struct {
	CustomerID   validation.Field[string] `json:"customer_id"`
	Type         validation.Field[string] `json:"type"`
	Title        validation.Field[string] `json:"title"`
	Category     validation.Field[string] `json:"category"`
	Priority     validation.Field[string] `json:"priority"`
	Description  validation.Field[string] `json:"description"`
	FollowUpDate validation.Field[string] `json:"follow_up_date"`
}

// applyTo returns base with the fields that are present in the input, validated and normalized.
func (input NewCase) applyTo(base sqlc.Case, validator *validation.Validator) sqlc.Case {
	if input.CustomerID.IsPresent || base.CustomerID == uuid.Nil {
		base.CustomerID = validator.ReadUUID("customer_id", input.CustomerID)
	}
	base.Type = validator.ReadEnum("type", input.Type.OrStored(base.Type), caseTypes)
	base.Title = validator.ReadText("title", input.Title.OrStored(base.Title), minTitleLength, maxTitleLength)
	category := validator.ReadText("category", input.Category.OrStored(base.Category), 0, maxCategoryLength)
	base.Category = cmp.Or(category, defaultCategory)
	base.Priority = validator.ReadEnum("priority", input.Priority.WithDefault(base.Priority), priorities)
	base.Description = validator.ReadText("description", input.Description.OrStored(base.Description), 0, maxDescriptionLength)
	if input.FollowUpDate.IsPresent {
		base.FollowUpDate = validator.ReadNullableDate("follow_up_date", input.FollowUpDate)
	}
	return base
}

// Create stores a case with status new that is assigned to the actor.
func (s *Service) Create(ctx context.Context, actor auth.Actor, input NewCase, idempotencyKey *string) (Detail, error) {
	var validator validation.Validator
	values := input.applyTo(sqlc.Case{Priority: defaultPriority}, &validator)
	request := idempotency.Request{
		AccountID: actor.ID,
		Key:       idempotency.ReadKey(&validator, idempotencyKey),
		Values: []any{
			"createCase", values.CustomerID, values.Type, values.Title, values.Category, values.Priority, values.Description,
			values.FollowUpDate,
		},
	}
	if err := validator.Err(); err != nil {
		return Detail{}, err
	}
	return idempotency.Run(ctx, s.db, request,
		func(record idempotency.Record) (Detail, error) { return s.insertCase(ctx, actor, values, record) },
		func(first idempotency.Result) (Detail, error) { return s.Get(ctx, actor, first.ResourceID) },
	)
}

func (s *Service) insertCase(
	ctx context.Context, actor auth.Actor, values sqlc.Case, record idempotency.Record,
) (Detail, error) {
	id, err := uuid.NewV7()
	if err != nil {
		return Detail{}, fmt.Errorf("generate case id: %w", err)
	}
	err = s.db.CreateCase(ctx, sqlc.CreateCaseParams{
		ID:             id,
		StoreID:        actor.StoreID,
		CreatedBy:      actor.ID,
		CustomerID:     values.CustomerID,
		Type:           values.Type,
		Category:       values.Category,
		Priority:       values.Priority,
		Title:          values.Title,
		Description:    values.Description,
		FollowUpDate:   values.FollowUpDate,
		IdempotencyKey: record.Key,
		RequestHash:    record.RequestHash,
	})
	if err != nil {
		return Detail{}, replaceCustomerViolation(err)
	}
	s.events.Publish(event.NewCaseCreated(actor.StoreID, id))
	// A new case has no products or notes.
	stored, err := s.db.GetCaseHeader(ctx, actor.StoreID, id)
	if err != nil {
		return Detail{}, fmt.Errorf("read new case: %w", err)
	}
	return buildDetail(actor, stored), nil
}

func replaceCustomerViolation(err error) error {
	if database.IsConstraintViolation(err, "cases_customer_id_fkey") {
		return validation.NewError("customer_id", apperror.FieldNotFound, "names no customer")
	}
	return err
}
