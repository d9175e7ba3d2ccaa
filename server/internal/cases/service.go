// Package cases holds the rules for cases: creation, lists, edits, status, assignment and products.
package cases

import (
	"context"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/product"
)

// ErrNotFound reports a case that does not exist or belongs to another store.
var ErrNotFound = apperror.New(apperror.NotFound, "the store has no such case")

// Detail is a case together with what the actor may do with it.
type Detail struct {
	database.CaseDetail

	CanEdit         bool
	CanReassign     bool
	AllowedStatuses []string
}

// Service applies the case rules within the actor's store.
type Service struct {
	db       *database.DB
	products *product.Service
	events   *event.Publisher
}

// NewService returns a Service.
func NewService(db *database.DB, products *product.Service, events *event.Publisher) *Service {
	return &Service{db: db, products: products, events: events}
}

// Get returns one case.
func (s *Service) Get(ctx context.Context, actor auth.Actor, id uuid.UUID) (Detail, error) {
	stored, err := s.db.GetCaseDetail(ctx, actor.StoreID, id)
	if err != nil {
		return Detail{}, database.ReplaceNoRows(err, ErrNotFound)
	}
	return buildDetail(actor, stored), nil
}

func buildDetail(actor auth.Actor, stored database.CaseDetail) Detail {
	detail := Detail{CaseDetail: stored}
	if checkEditable(actor, stored.Status, stored.AssigneeID, stored.CreatedBy) == nil {
		detail.CanEdit = true
		detail.CanReassign = actor.IsManager()
		detail.AllowedStatuses = nextStatuses[stored.Status]
	}
	return detail
}

// GetByNumber returns the case that a typed case number names.
func (s *Service) GetByNumber(ctx context.Context, actor auth.Actor, input string) (Detail, error) {
	number, isValid := ParseNumber(input)
	if !isValid {
		return Detail{}, ErrNotFound
	}
	id, err := s.db.GetCaseIDByNumber(ctx, sqlc.GetCaseIDByNumberParams{CaseNumber: number, StoreID: actor.StoreID})
	if err != nil {
		return Detail{}, database.ReplaceNoRows(err, ErrNotFound)
	}
	return s.Get(ctx, actor, id)
}

// ListCategories returns the categories of every case type in display order.
func (s *Service) ListCategories(ctx context.Context) ([]sqlc.CaseCategory, error) {
	return s.db.ListCategories(ctx, caseTypes)
}

// editCase runs edit in a transaction that holds the lock of a case that the actor may edit. The
// lock orders all changes of one case, so none of them can follow its closure.
func (s *Service) editCase(
	ctx context.Context, actor auth.Actor, id uuid.UUID, edit func(queries *sqlc.Queries, stored sqlc.Case) error,
) error {
	return s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		stored, err := queries.LockCase(ctx, sqlc.LockCaseParams{ID: id, StoreID: actor.StoreID})
		if err != nil {
			return database.ReplaceNoRows(err, ErrNotFound)
		}
		if err := checkEditable(actor, stored.Status, stored.AssigneeID, stored.CreatedBy); err != nil {
			return err
		}
		return edit(queries, stored)
	})
}
