// Package apperror defines the errors that a client can act on, independent of the transport.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Code identifies a kind of error.
type Code string

// The values of the ErrorCode schema in the OpenAPI file.
const (
	MalformedRequest     Code = "malformed_request"
	InvalidCredentials   Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	InvalidToken         Code = "invalid_token"
	NoStore              Code = "no_store"
	Forbidden            Code = "forbidden"
	NotFound             Code = "not_found"
	MethodNotAllowed     Code = "method_not_allowed"
	StaleUpdate          Code = "stale_update"
	DuplicateMobile      Code = "duplicate_mobile"
	CaseClosed           Code = "case_closed"
	IdempotencyKeyReused Code = "idempotency_key_reused"
	PayloadTooLarge      Code = "payload_too_large"
	ValidationFailed     Code = "validation_failed"
	InvalidTransition    Code = "invalid_transition"
	NoteRequired         Code = "note_required"
	InvalidBarcode       Code = "invalid_barcode"
	RateLimited          Code = "rate_limited"
	Internal             Code = "internal_error"
	Unavailable          Code = "unavailable"
)

// FieldCode says what is wrong with one field.
type FieldCode string

// The values of the FieldErrorCode schema in the OpenAPI file.
const (
	FieldRequired   FieldCode = "required"
	FieldInvalid    FieldCode = "invalid"
	FieldTooShort   FieldCode = "too_short"
	FieldTooLong    FieldCode = "too_long"
	FieldOutOfRange FieldCode = "out_of_range"
	FieldTooMany    FieldCode = "too_many"
	FieldNotFound   FieldCode = "not_found"
	FieldIncorrect  FieldCode = "incorrect"
)

// Error is a refusal whose content is safe to send to the client.
type Error struct {
	Code    Code
	Message string
	Fields  map[string]FieldCode

	CustomerID *uuid.UUID    // Set with DuplicateMobile.
	ResourceID *uuid.UUID    // Set with IdempotencyKeyReused.
	RetryAfter time.Duration // Set with RateLimited.
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return e.Message
}

// WithField returns a copy of e that names one field as its cause.
func (e *Error) WithField(name string, code FieldCode) *Error {
	result := *e
	result.Fields = map[string]FieldCode{name: code}
	return &result
}

// HasCode reports whether err is or wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
