package httpapi

import (
	"context"

	"tillside/internal/database/sqlc"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

func (s *server) LookUpProduct(
	ctx context.Context, request openapi.LookUpProductRequestObject,
) (openapi.LookUpProductResponseObject, error) {
	product, err := s.products.LookUp(ctx, validation.NewField(request.Params.Code))
	if err != nil {
		return nil, err
	}
	return openapi.LookUpProduct200JSONResponse{
		ID: product.ID, Sku: product.SKU, Ean: product.EAN, Name: product.Name, Mrp: product.MRP,
	}, nil
}

func (s *server) AddCaseProduct(
	ctx context.Context, request openapi.AddCaseProductRequestObject,
) (openapi.AddCaseProductResponseObject, error) {
	row, err := s.cases.AddProduct(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.AddCaseProduct201JSONResponse(convertCaseProduct(row)), nil
}

func (s *server) UpdateCaseProduct(
	ctx context.Context, request openapi.UpdateCaseProductRequestObject,
) (openapi.UpdateCaseProductResponseObject, error) {
	row, err := s.cases.UpdateProduct(ctx, getActor(ctx), request.ID, request.CaseProductID, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCaseProduct200JSONResponse(convertCaseProduct(row)), nil
}

func (s *server) RemoveCaseProduct(
	ctx context.Context, request openapi.RemoveCaseProductRequestObject,
) (openapi.RemoveCaseProductResponseObject, error) {
	return openapi.RemoveCaseProduct204Response{}, s.cases.RemoveProduct(ctx, getActor(ctx), request.ID, request.CaseProductID)
}

func convertCaseProduct(row sqlc.CaseProduct) openapi.CaseProduct {
	return openapi.CaseProduct{
		ID:        row.ID,
		CaseID:    row.CaseID,
		Code:      row.Code,
		CodeKind:  openapi.CodeKind(row.CodeKind),
		ProductID: row.ProductID,
		Name:      row.Name,
		Quantity:  row.Quantity,
		UnitPrice: row.UnitPrice,
	}
}
