// Package admin creates and changes stores and staff accounts for the administrator's commands.
package admin

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

const (
	maxStoreCodeLength = 20
	maxNameLength      = 80
)

// NewStore holds the unvalidated values of a store.
type NewStore struct {
	Code     string
	Name     string
	City     string
	TimeZone string
}

// CreateStore adds a store whose code is unique regardless of letter case.
func CreateStore(ctx context.Context, db *database.DB, store NewStore) error {
	var validator validation.Validator
	parameters := sqlc.InsertStoreParams{
		Code:     validator.ReadText("code", validation.NewField(&store.Code), 1, maxStoreCodeLength),
		Name:     validator.ReadText("name", validation.NewField(&store.Name), 1, maxNameLength),
		City:     validator.ReadText("city", validation.NewField(&store.City), 1, maxNameLength),
		TimeZone: validator.ReadRequired("time zone", validation.NewField(&store.TimeZone)),
	}
	if strings.ContainsFunc(parameters.Code, unicode.IsSpace) {
		validator.AddError("code", apperror.FieldInvalid, "must not contain spaces, got %q", parameters.Code)
	}
	if err := validator.Err(); err != nil {
		return err
	}
	if _, err := time.LoadLocation(parameters.TimeZone); err != nil {
		return newTimeZoneError(parameters.TimeZone)
	}

	err := db.InsertStore(ctx, parameters)
	switch {
	case database.IsConstraintViolation(err, "stores_code_key"):
		return fmt.Errorf("a store with code %q already exists", parameters.Code)
	case database.IsConstraintViolation(err, "stores_time_zone_check"):
		return newTimeZoneError(parameters.TimeZone)
	case err != nil:
		return fmt.Errorf("insert store: %w", err)
	}
	return nil
}

func newTimeZoneError(timeZone string) error {
	return fmt.Errorf("time zone must be an IANA name such as Asia/Kolkata, got %q", timeZone)
}

func findStoreID(ctx context.Context, db *database.DB, code string) (uuid.UUID, error) {
	storeID, err := db.GetStoreIDByCode(ctx, validation.NormalizeText(code))
	if database.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("no store has code %q: create it with `tillside store create`", code)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find store: %w", err)
	}
	return storeID, nil
}
