package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"tillside/internal/auth"
	"tillside/internal/cases"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

func (s *server) ListCases(
	ctx context.Context, request openapi.ListCasesRequestObject,
) (openapi.ListCasesResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := s.cases.ListOpen(ctx, actor, cases.ListQuery{
		Scope:       validation.NewField((*string)(params.Scope)),
		CustomerID:  validation.NewField(params.CustomerID),
		AssigneeID:  validation.NewField(params.AssigneeID),
		Types:       validation.NewField(params.Type),
		Statuses:    validation.NewField(params.Status),
		From:        validation.NewField(params.From),
		To:          validation.NewField(params.To),
		FollowUpDue: validation.NewField(params.FollowUpDue),
		Search:      validation.NewField(params.Q),
		Page:        validation.NewField(params.Page),
		Cursor:      validation.NewField(params.Cursor),
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListCases200JSONResponse{Items: convertCaseSummaries(page.Items, actor), NextCursor: page.NextCursor}, nil
}

func (s *server) CountCases(
	ctx context.Context, request openapi.CountCasesRequestObject,
) (openapi.CountCasesResponseObject, error) {
	counts, err := s.cases.CountOpen(ctx, getActor(ctx), cases.ListQuery{
		Scope:      validation.NewField((*string)(request.Params.Scope)),
		CustomerID: validation.NewField(request.Params.CustomerID),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CountCases200JSONResponse{
		Total:       counts.Total,
		New:         counts.New,
		InProgress:  counts.InProgress,
		OnHold:      counts.OnHold,
		Resolved:    counts.Resolved,
		FollowUpDue: counts.FollowUpDue,
	}, nil
}

func (s *server) GetCustomerHistory(
	ctx context.Context, request openapi.GetCustomerHistoryRequestObject,
) (openapi.GetCustomerHistoryResponseObject, error) {
	actor := getActor(ctx)
	history, err := s.cases.GetHistory(ctx, actor, request.ID, validation.NewField(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.GetCustomerHistory200JSONResponse{
		Items:       convertCaseSummaries(history.Items, actor),
		NextCursor:  history.NextCursor,
		OpenCount:   history.OpenCount,
		ClosedCount: history.ClosedCount,
	}, nil
}

func (s *server) ListCategories(
	ctx context.Context, _ openapi.ListCategoriesRequestObject,
) (openapi.ListCategoriesResponseObject, error) {
	categories, err := s.cases.ListCategories(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListCategories200JSONResponse{Items: convertItems(categories, convertCategory)}, nil
}

func convertCategory(category sqlc.CaseCategory) openapi.Category {
	return openapi.Category{Type: openapi.CaseType(category.Type), Name: category.Name, HindiName: category.HindiName}
}

func convertCaseSummaries(summaries []database.CaseSummary, actor auth.Actor) []openapi.CaseSummary {
	return convertItems(summaries, func(summary database.CaseSummary) openapi.CaseSummary {
		return convertCaseSummary(summary, actor)
	})
}

func convertCaseSummary(summary database.CaseSummary, actor auth.Actor) openapi.CaseSummary {
	converted := openapi.CaseSummary{
		ID:           summary.ID,
		CaseNumber:   cases.FormatNumber(summary.CaseNumber),
		StoreID:      summary.StoreID,
		CustomerID:   summary.CustomerID,
		Customer:     openapi.CustomerContact{ID: summary.CustomerID, Name: summary.CustomerName, Mobile: summary.CustomerMobile},
		Type:         openapi.CaseType(summary.Type),
		Category:     summary.Category,
		Priority:     openapi.CasePriority(summary.Priority),
		Title:        summary.Title,
		Status:       openapi.CaseStatus(summary.Status),
		AssigneeID:   summary.AssigneeID,
		AssigneeName: summary.AssigneeName,
		CreatedBy:    summary.CreatedBy,
		CreatedAt:    summary.CreatedAt.UTC(),
		UpdatedAt:    formatVersion(summary.UpdatedAt),
	}
	if summary.ClosedAt != nil {
		converted.ClosedAt = new(summary.ClosedAt.UTC())
	}
	if summary.FollowUpDate != nil {
		converted.FollowUpDate = &types.Date{Time: *summary.FollowUpDate}
	}
	if state := cases.GetFollowUpState(summary.Status, summary.FollowUpDate, actor.Today); state != "" {
		converted.FollowUpState = new(openapi.FollowUpState(state))
	}
	return converted
}
