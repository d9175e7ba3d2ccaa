package cases

import (
	"context"

	"github.com/google/uuid"

	"tillside/internal/auth"
	"tillside/internal/customer"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/pagination"
	"tillside/internal/validation"
)

// Page is one page of a case list.
type Page = pagination.Page[database.CaseSummary]

// History is a page of a customer's closed cases at one store, with their case counts there.
type History struct {
	Page

	OpenCount   int
	ClosedCount int
}

// ListOpen returns the store's open cases that match the query, newest first.
func (s *Service) ListOpen(ctx context.Context, actor auth.Actor, query ListQuery) (Page, error) {
	var validator validation.Validator
	filter := query.readFilter(&validator, actor)
	offset := query.readOffset(&validator)
	cursor := pagination.ReadCursor(&validator, query.Cursor)
	if err := validator.Err(); err != nil {
		return Page{}, err
	}
	if cursor != nil {
		offset = 0
	}
	return s.db.ListCases(ctx, filter, cursor, offset)
}

// CountOpen counts the store's open cases that match the query.
func (s *Service) CountOpen(ctx context.Context, actor auth.Actor, query ListQuery) (database.CaseCounts, error) {
	var validator validation.Validator
	filter := query.readFilter(&validator, actor)
	if err := validator.Err(); err != nil {
		return database.CaseCounts{}, err
	}
	return s.db.CountCases(ctx, filter, actor.Today)
}

// GetHistory returns a customer's closed cases at the store, newest first.
func (s *Service) GetHistory(
	ctx context.Context, actor auth.Actor, customerID uuid.UUID, cursorField validation.Field[string],
) (History, error) {
	var validator validation.Validator
	cursor := pagination.ReadCursor(&validator, cursorField)
	if err := validator.Err(); err != nil {
		return History{}, err
	}
	counts, err := s.db.CountCustomerCases(ctx, sqlc.CountCustomerCasesParams{CustomerID: customerID, StoreID: actor.StoreID})
	if err != nil {
		return History{}, database.ReplaceNoRows(err, customer.ErrNotFound)
	}
	filter := database.CaseFilter{StoreID: actor.StoreID, CustomerID: &customerID, IsClosed: true}
	page, err := s.db.ListCases(ctx, filter, cursor, 0)
	return History{Page: page, OpenCount: counts.OpenCount, ClosedCount: counts.ClosedCount}, err
}
