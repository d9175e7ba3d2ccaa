package product

import (
	"context"
	"fmt"

	"tillside/internal/apperror"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

const (
	kindEAN = "ean"
	kindSKU = "sku"
)

// ErrNotInCatalog reports a well-formed code that no product has.
var ErrNotInCatalog = apperror.New(apperror.NotFound, "no catalog product has this code").
	WithField("code", apperror.FieldNotFound)

// Match is a code with its kind and its product, which is nil if the catalog lacks it.
type Match struct {
	Code    string
	Kind    string
	Product *sqlc.Product
}

// ListKeys returns each value of case_products.product_key that denotes this product. They include
// its codes, because it may have been added to a case before it entered the catalog.
func (m Match) ListKeys() []string {
	switch {
	case m.Product != nil && m.Product.GTIN != nil:
		return []string{m.Product.ID.String(), m.Product.SKU, *m.Product.GTIN}
	case m.Product != nil:
		return []string{m.Product.ID.String(), m.Product.SKU}
	case m.Kind == kindEAN:
		return []string{PadBarcode(m.Code)}
	default:
		return []string{m.Code}
	}
}

// Service reads the catalog.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ReadCode validates and normalizes the code field of a request.
func ReadCode(validator *validation.Validator, field validation.Field[string]) string {
	code := NormalizeCode(validator.ReadRequired("code", field))
	if !IsSKU(code) {
		validator.AddError("code", apperror.FieldInvalid, "must consist of 1 to 20 letters and digits, got %.40q", code)
	}
	return code
}

// LookUp returns the catalog product that has the code.
func (s *Service) LookUp(ctx context.Context, field validation.Field[string]) (sqlc.Product, error) {
	var validator validation.Validator
	code := ReadCode(&validator, field)
	if err := validator.Err(); err != nil {
		return sqlc.Product{}, err
	}
	match, err := s.MatchCode(ctx, code)
	if err != nil {
		return sqlc.Product{}, err
	}
	if match.Product == nil {
		return sqlc.Product{}, ErrNotInCatalog
	}
	return *match.Product, nil
}

// MatchCode interprets a code that ReadCode returned. A catalog SKU takes precedence even if it has the format
// of a barcode. Any other code of that format must have a correct check digit.
func (s *Service) MatchCode(ctx context.Context, code string) (Match, error) {
	match := Match{Code: code, Kind: kindSKU}
	search := sqlc.FindProductParams{SKU: code}
	if HasValidCheckDigit(code) {
		match.Kind = kindEAN
		search.GTIN = new(PadBarcode(code))
	}

	found, err := s.db.FindProduct(ctx, search)
	switch {
	case err == nil:
		match.Product = &found
		if found.SKU == code {
			match.Kind = kindSKU
		}
	case !database.IsNoRows(err):
		return Match{}, fmt.Errorf("find product: %w", err)
	case HasBarcodeFormat(code) && match.Kind != kindEAN:
		return Match{}, apperror.New(apperror.InvalidBarcode, "code %s has a wrong check digit", code).
			WithField("code", apperror.FieldInvalid)
	}
	return match, nil
}
