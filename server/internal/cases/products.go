package cases

import (
	"context"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/idempotency"
	"tillside/internal/product"
	"tillside/internal/validation"
)

const (
	maxQuantity        = 99
	unknownProductName = "Unknown product"
)

var errProductRowNotFound = apperror.New(apperror.NotFound, "the case has no such product row")

// NewProduct holds a scanned or typed code and its quantity.
type NewProduct struct {
	Code                validation.Field[string] `json:"code"`
	Quantity            validation.Field[int]    `json:"quantity"`
	AllowUnknownProduct validation.Field[bool]   `json:"allow_unknown_product"`
}

// ProductPatch holds the new quantity of a row.
type ProductPatch struct {
	Quantity validation.Field[int] `json:"quantity"`
}

// productAddition is a validated NewProduct.
type productAddition struct {
	caseID        uuid.UUID
	code          string
	quantity      int
	allowsUnknown bool
}

// AddProduct adds a row to a case, or increases the quantity of the product's existing row.
func (s *Service) AddProduct(
	ctx context.Context, actor auth.Actor, caseID uuid.UUID, input NewProduct, idempotencyKey *string,
) (sqlc.CaseProduct, error) {
	var validator validation.Validator
	addition := productAddition{
		caseID:        caseID,
		code:          product.ReadCode(&validator, input.Code),
		quantity:      validator.ReadInteger("quantity", input.Quantity.WithDefault(1), 1, maxQuantity),
		allowsUnknown: validation.Read(&validator, "allow_unknown_product", input.AllowUnknownProduct),
	}
	request := idempotency.Request{
		AccountID: actor.ID,
		Key:       idempotency.ReadKey(&validator, idempotencyKey),
		Values:    []any{"addCaseProduct", caseID, addition.code, addition.quantity},
	}
	if err := validator.Err(); err != nil {
		return sqlc.CaseProduct{}, err
	}
	return idempotency.Run(ctx, s.db, request,
		func(record idempotency.Record) (sqlc.CaseProduct, error) {
			return s.saveAddition(ctx, actor, addition, record)
		},
		func(first idempotency.Result) (sqlc.CaseProduct, error) {
			return s.replayAddition(ctx, actor, addition, first.ResourceID)
		},
	)
}

// replayAddition returns the row of an addition that succeeded, even if it has since been removed.
func (s *Service) replayAddition(
	ctx context.Context, actor auth.Actor, addition productAddition, rowID uuid.UUID,
) (sqlc.CaseProduct, error) {
	row, err := s.db.GetCaseProduct(ctx, sqlc.GetCaseProductParams{ID: rowID, StoreID: actor.StoreID})
	if !database.IsNoRows(err) {
		return row, err
	}
	match, err := s.products.MatchCode(ctx, addition.code)
	added := buildProductRow(addition, match)
	return sqlc.CaseProduct{
		ID: rowID, CaseID: added.CaseID, Code: added.Code, CodeKind: added.CodeKind,
		ProductID: added.ProductID, Name: added.Name, Quantity: added.Quantity, UnitPrice: added.UnitPrice,
	}, err
}

func (s *Service) saveAddition(
	ctx context.Context, actor auth.Actor, addition productAddition, record idempotency.Record,
) (sqlc.CaseProduct, error) {
	match, err := s.products.MatchCode(ctx, addition.code)
	if err != nil {
		return sqlc.CaseProduct{}, err
	}
	var row sqlc.CaseProduct
	err = s.editProducts(ctx, actor, addition.caseID, func(queries *sqlc.Queries) (err error) {
		if match.Product == nil && !addition.allowsUnknown {
			return product.ErrNotInCatalog
		}
		if row, err = mergeProduct(ctx, queries, addition, match); err != nil {
			return err
		}
		return record.Store(ctx, queries, row.ID)
	})
	return row, err
}

// mergeProduct reads before it writes, which is safe only under the case's lock.
func mergeProduct(
	ctx context.Context, queries *sqlc.Queries, addition productAddition, match product.Match,
) (sqlc.CaseProduct, error) {
	existing, err := queries.FindCaseProduct(ctx, sqlc.FindCaseProductParams{
		CaseID: addition.caseID, ProductKeys: match.ListKeys(),
	})
	if database.IsNoRows(err) {
		return queries.CreateCaseProduct(ctx, buildProductRow(addition, match))
	} else if err != nil {
		return sqlc.CaseProduct{}, err
	}
	total := existing.Quantity + addition.quantity
	if total > maxQuantity {
		return sqlc.CaseProduct{}, validation.NewError("quantity", apperror.FieldOutOfRange,
			"must total at most %d, got %d", maxQuantity, total)
	}
	return queries.SetCaseProductQuantity(ctx, sqlc.SetCaseProductQuantityParams{
		ID: existing.ID, CaseID: addition.caseID, Quantity: total,
	})
}

func buildProductRow(addition productAddition, match product.Match) sqlc.CreateCaseProductParams {
	row := sqlc.CreateCaseProductParams{
		CaseID:   addition.caseID,
		Code:     match.Code,
		CodeKind: match.Kind,
		Name:     unknownProductName,
		Quantity: addition.quantity,
	}
	if match.Product != nil {
		row.ProductID, row.Name, row.UnitPrice = &match.Product.ID, match.Product.Name, &match.Product.MRP
	}
	return row
}

// UpdateProduct sets the quantity of a row.
func (s *Service) UpdateProduct(
	ctx context.Context, actor auth.Actor, caseID, rowID uuid.UUID, patch ProductPatch,
) (sqlc.CaseProduct, error) {
	var validator validation.Validator
	quantity := validator.ReadInteger("quantity", patch.Quantity, 1, maxQuantity)
	if err := validator.Err(); err != nil {
		return sqlc.CaseProduct{}, err
	}
	var row sqlc.CaseProduct
	err := s.editProducts(ctx, actor, caseID, func(queries *sqlc.Queries) (err error) {
		row, err = queries.SetCaseProductQuantity(ctx, sqlc.SetCaseProductQuantityParams{
			ID: rowID, CaseID: caseID, Quantity: quantity,
		})
		return database.ReplaceNoRows(err, errProductRowNotFound)
	})
	return row, err
}

// RemoveProduct deletes a row.
func (s *Service) RemoveProduct(ctx context.Context, actor auth.Actor, caseID, rowID uuid.UUID) error {
	return s.editProducts(ctx, actor, caseID, func(queries *sqlc.Queries) error {
		rowCount, err := queries.DeleteCaseProduct(ctx, sqlc.DeleteCaseProductParams{ID: rowID, CaseID: caseID})
		if err == nil && rowCount == 0 {
			return errProductRowNotFound
		}
		return err
	})
}

func (s *Service) editProducts(
	ctx context.Context, actor auth.Actor, caseID uuid.UUID, edit func(queries *sqlc.Queries) error,
) error {
	err := s.editCase(ctx, actor, caseID, func(queries *sqlc.Queries, _ sqlc.Case) error { return edit(queries) })
	if err != nil {
		return err
	}
	s.events.Publish(event.NewCaseActivity(actor.StoreID, caseID))
	return nil
}
