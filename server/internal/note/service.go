// Package note lists a case's timeline and adds comments and call outcomes to it.
package note

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillside/internal/auth"
	"tillside/internal/cases"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/pagination"
	"tillside/internal/validation"
)

// Page is one page of a timeline.
type Page = pagination.Page[database.Note]

// Service applies the note rules within the actor's store.
type Service struct {
	db     *database.DB
	events *event.Publisher
}

// NewService returns a Service.
func NewService(db *database.DB, events *event.Publisher) *Service {
	return &Service{db: db, events: events}
}

// List returns a case's notes, newest first.
func (s *Service) List(
	ctx context.Context, actor auth.Actor, caseID uuid.UUID, cursorField validation.Field[string],
) (Page, error) {
	var validator validation.Validator
	cursor := pagination.ReadCursor(&validator, cursorField)
	if err := validator.Err(); err != nil {
		return Page{}, err
	}
	hasCase, err := s.db.HasCase(ctx, sqlc.HasCaseParams{ID: caseID, StoreID: actor.StoreID})
	if err != nil {
		return Page{}, fmt.Errorf("find case: %w", err)
	}
	if !hasCase {
		return Page{}, cases.ErrNotFound
	}
	return s.db.ListNotes(ctx, caseID, cursor)
}

// ListTemplates returns the note templates of every language in display order.
func (s *Service) ListTemplates(ctx context.Context) ([]sqlc.NoteTemplate, error) {
	return s.db.ListNoteTemplates(ctx)
}
