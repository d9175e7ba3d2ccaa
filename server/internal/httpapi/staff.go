package httpapi

import (
	"context"

	"tillside/internal/database/sqlc"
	"tillside/internal/httpapi/openapi"
)

func (s *server) GetProfile(
	ctx context.Context, _ openapi.GetProfileRequestObject,
) (openapi.GetProfileResponseObject, error) {
	row, err := s.staff.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	profile, store := row.StaffProfile, row.Store
	return openapi.GetProfile200JSONResponse{
		ID:          profile.ID,
		Email:       row.Email,
		DisplayName: profile.DisplayName,
		Role:        openapi.Role(profile.Role),
		Active:      profile.Active,
		StoreID:     store.ID,
		Store:       openapi.Store{ID: store.ID, Code: store.Code, Name: store.Name, City: store.City, TimeZone: store.TimeZone},
	}, nil
}

func (s *server) ListStaff(
	ctx context.Context, _ openapi.ListStaffRequestObject,
) (openapi.ListStaffResponseObject, error) {
	profiles, err := s.staff.ListActive(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListStaff200JSONResponse{Items: convertItems(profiles, convertStaffMember)}, nil
}

func (s *server) ListWorkloads(
	ctx context.Context, _ openapi.ListWorkloadsRequestObject,
) (openapi.ListWorkloadsResponseObject, error) {
	workloads, err := s.staff.ListWorkloads(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkloads200JSONResponse{Items: convertItems(workloads, convertWorkload)}, nil
}

func convertStaffMember(profile sqlc.StaffProfile) openapi.StaffMember {
	return openapi.StaffMember{ID: profile.ID, DisplayName: profile.DisplayName, Role: openapi.Role(profile.Role)}
}

func convertWorkload(workload sqlc.ListWorkloadsRow) openapi.Workload {
	return openapi.Workload{
		ID:           workload.ID,
		DisplayName:  workload.DisplayName,
		Role:         openapi.Role(workload.Role),
		HasLeft:      workload.HasLeft,
		OpenCount:    workload.OpenCount,
		OverdueCount: workload.OverdueCount,
	}
}
