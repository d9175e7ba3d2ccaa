// Package staff reads the profiles and workloads of a store's staff.
package staff

import (
	"context"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
)

// Service reads staff data of the actor's store.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetProfile returns the actor's profile and store.
func (s *Service) GetProfile(ctx context.Context, actor auth.Actor) (sqlc.GetProfileRow, error) {
	return s.db.GetProfile(ctx, actor.ID)
}

// ListActive returns the store's active staff, ordered by name.
func (s *Service) ListActive(ctx context.Context, actor auth.Actor) ([]sqlc.StaffProfile, error) {
	return s.db.ListActiveStaff(ctx, actor.StoreID)
}

// ListWorkloads counts the open and overdue cases of the store's active staff, and of former
// staff who still hold cases.
func (s *Service) ListWorkloads(ctx context.Context, actor auth.Actor) ([]sqlc.ListWorkloadsRow, error) {
	if !actor.IsManager() {
		return nil, apperror.New(apperror.Forbidden, "workloads require role manager, got %s", actor.Role)
	}
	return s.db.ListWorkloads(ctx, sqlc.ListWorkloadsParams{StoreID: actor.StoreID, Today: actor.Today})
}
