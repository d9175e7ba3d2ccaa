// Package idempotency makes a repeated write return the resource of its first success.
//
// A write stores its key in its own transaction. A repeat therefore fails and rolls back, either on
// the key's unique constraint or on a rule that the first write made false. Run reads the key only
// after a failure, so a first attempt costs no lookup.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

const maxKeyLength = 128

// Request identifies one user action.
type Request struct {
	AccountID uuid.UUID
	// Key is nil if the client sent none.
	Key *string
	// Values holds the operation's name and normalized input. Their hash is stored, so a release
	// that changes them for an operation makes its earlier keys count as reused.
	Values []any
}

// Record is what a write has to store in its transaction.
type Record struct {
	AccountID   uuid.UUID
	Key         *string
	RequestHash []byte
}

// Result describes the first success.
type Result struct {
	ResourceID    uuid.UUID
	AffectedCount int
}

// ReadKey validates the optional Idempotency-Key header.
func ReadKey(validator *validation.Validator, header *string) *string {
	return validator.ReadNullableText("Idempotency-Key", validation.NewField(header), maxKeyLength)
}

// Store saves the key of a write that affected one resource.
func (r Record) Store(ctx context.Context, queries *sqlc.Queries, resourceID uuid.UUID) error {
	return r.StoreResult(ctx, queries, Result{ResourceID: resourceID, AffectedCount: 1})
}

// StoreResult saves the key, and fails if it is already stored.
func (r Record) StoreResult(ctx context.Context, queries *sqlc.Queries, result Result) error {
	if r.Key == nil {
		return nil
	}
	return queries.StoreIdempotencyKey(ctx, sqlc.StoreIdempotencyKeyParams{
		AccountID:      r.AccountID,
		IdempotencyKey: r.Key,
		RequestHash:    r.RequestHash,
		ResourceID:     result.ResourceID,
		AffectedCount:  result.AffectedCount,
	})
}

// Run calls write. If that fails because the request already succeeded, it calls replay instead.
func Run[T any](
	ctx context.Context, db *database.DB, request Request, write func(Record) (T, error), replay func(Result) (T, error),
) (T, error) {
	if request.Key == nil {
		return write(Record{})
	}
	var zero T
	encodedValues, err := json.Marshal(request.Values)
	if err != nil {
		return zero, fmt.Errorf("encode request values: %w", err)
	}
	requestHash := sha256.Sum256(encodedValues)

	resource, writeErr := write(Record{AccountID: request.AccountID, Key: request.Key, RequestHash: requestHash[:]})
	if writeErr == nil || database.IsUnavailable(writeErr) {
		return resource, writeErr
	}

	stored, err := db.GetIdempotencyKey(ctx, sqlc.GetIdempotencyKeyParams{AccountID: request.AccountID, Key: *request.Key})
	switch {
	case database.IsNoRows(err):
		return zero, writeErr
	case err != nil:
		return zero, fmt.Errorf("read idempotency key: %w", err)
	case !bytes.Equal(stored.RequestHash, requestHash[:]):
		reused := apperror.New(apperror.IdempotencyKeyReused, "Idempotency-Key %q belongs to another request", *request.Key)
		reused.ResourceID = &stored.ResourceID
		return zero, reused
	}
	return replay(Result{ResourceID: stored.ResourceID, AffectedCount: stored.AffectedCount})
}
