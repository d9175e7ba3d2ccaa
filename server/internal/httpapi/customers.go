package httpapi

import (
	"context"

	"tillside/internal/database/sqlc"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

func (s *server) FindCustomers(
	ctx context.Context, request openapi.FindCustomersRequestObject,
) (openapi.FindCustomersResponseObject, error) {
	customers, err := s.customers.FindByMobile(ctx, validation.NewField(request.Params.Mobile))
	if err != nil {
		return nil, err
	}
	return openapi.FindCustomers200JSONResponse{Items: convertItems(customers, convertCustomer)}, nil
}

func (s *server) CreateCustomer(
	ctx context.Context, request openapi.CreateCustomerRequestObject,
) (openapi.CreateCustomerResponseObject, error) {
	customer, err := s.customers.Create(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateCustomer201JSONResponse(convertCustomer(customer)), nil
}

func (s *server) GetCustomer(
	ctx context.Context, request openapi.GetCustomerRequestObject,
) (openapi.GetCustomerResponseObject, error) {
	customer, err := s.customers.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCustomer200JSONResponse(convertCustomer(customer)), nil
}

func (s *server) UpdateCustomer(
	ctx context.Context, request openapi.UpdateCustomerRequestObject,
) (openapi.UpdateCustomerResponseObject, error) {
	customer, err := s.customers.Update(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCustomer200JSONResponse(convertCustomer(customer)), nil
}

func convertCustomer(customer sqlc.Customer) openapi.Customer {
	return openapi.Customer{
		ID:        customer.ID,
		Mobile:    customer.Mobile,
		Name:      customer.Name,
		Email:     customer.Email,
		City:      customer.City,
		LoyaltyID: customer.LoyaltyID,
		CreatedBy: customer.CreatedBy,
		CreatedAt: customer.CreatedAt.UTC(),
		UpdatedAt: formatVersion(customer.UpdatedAt),
	}
}
