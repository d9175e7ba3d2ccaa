package httpapi

import (
	"context"

	"tillside/internal/auth"
	"tillside/internal/cases"
	"tillside/internal/httpapi/openapi"
)

func (s *server) CreateCase(
	ctx context.Context, request openapi.CreateCaseRequestObject,
) (openapi.CreateCaseResponseObject, error) {
	actor := getActor(ctx)
	detail, err := s.cases.Create(ctx, actor, *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateCase201JSONResponse{OneCaseJSONResponse: convertCaseDetail(detail, actor)}, nil
}

func (s *server) GetCase(
	ctx context.Context, request openapi.GetCaseRequestObject,
) (openapi.GetCaseResponseObject, error) {
	actor := getActor(ctx)
	detail, err := s.cases.Get(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCase200JSONResponse{OneCaseJSONResponse: convertCaseDetail(detail, actor)}, nil
}

func (s *server) GetCaseByNumber(
	ctx context.Context, request openapi.GetCaseByNumberRequestObject,
) (openapi.GetCaseByNumberResponseObject, error) {
	actor := getActor(ctx)
	detail, err := s.cases.GetByNumber(ctx, actor, request.Number)
	if err != nil {
		return nil, err
	}
	return openapi.GetCaseByNumber200JSONResponse{OneCaseJSONResponse: convertCaseDetail(detail, actor)}, nil
}

func (s *server) UpdateCase(
	ctx context.Context, request openapi.UpdateCaseRequestObject,
) (openapi.UpdateCaseResponseObject, error) {
	actor := getActor(ctx)
	detail, err := s.cases.Update(ctx, actor, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCase200JSONResponse{OneCaseJSONResponse: convertCaseDetail(detail, actor)}, nil
}

func (s *server) ChangeCaseStatus(
	ctx context.Context, request openapi.ChangeCaseStatusRequestObject,
) (openapi.ChangeCaseStatusResponseObject, error) {
	actor := getActor(ctx)
	detail, err := s.cases.ChangeStatus(ctx, actor, request.ID, *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.ChangeCaseStatus200JSONResponse{OneCaseJSONResponse: convertCaseDetail(detail, actor)}, nil
}

func (s *server) ReassignCases(
	ctx context.Context, request openapi.ReassignCasesRequestObject,
) (openapi.ReassignCasesResponseObject, error) {
	caseCount, err := s.cases.Reassign(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.ReassignCases200JSONResponse{ReassignedCount: caseCount}, nil
}

func convertCaseDetail(detail cases.Detail, actor auth.Actor) openapi.OneCaseJSONResponse {
	summary := convertCaseSummary(detail.CaseSummary, actor)
	return openapi.OneCaseJSONResponse{
		ID:            summary.ID,
		CaseNumber:    summary.CaseNumber,
		StoreID:       summary.StoreID,
		CustomerID:    summary.CustomerID,
		Type:          summary.Type,
		Category:      summary.Category,
		Priority:      summary.Priority,
		Title:         summary.Title,
		Status:        summary.Status,
		AssigneeID:    summary.AssigneeID,
		AssigneeName:  summary.AssigneeName,
		FollowUpDate:  summary.FollowUpDate,
		FollowUpState: summary.FollowUpState,
		CreatedBy:     summary.CreatedBy,
		CreatedAt:     summary.CreatedAt,
		UpdatedAt:     summary.UpdatedAt,
		ClosedAt:      summary.ClosedAt,

		Description:            detail.Description,
		CreatedByName:          detail.CreatedByName,
		Customer:               convertCustomer(detail.Customer),
		Products:               convertItems(detail.Products, convertCaseProduct),
		Notes:                  convertNotes(detail.Notes.Items, actor),
		NotesNextCursor:        detail.Notes.NextCursor,
		CanEdit:                detail.CanEdit,
		CanReassign:            detail.CanReassign,
		AllowedStatuses:        convertItems(detail.AllowedStatuses, convertStatus),
		ResolutionNoteRequired: !detail.HasComment,
	}
}

func convertStatus(status string) openapi.CaseStatus {
	return openapi.CaseStatus(status)
}
