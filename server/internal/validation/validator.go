// Package validation normalizes request values and collects the errors of all invalid fields.
package validation

import (
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"tillside/internal/apperror"
)

// Validator keeps the first error of each field. Its zero value is ready to use. The values that
// its Read methods return are meaningful only if Err returns nil.
type Validator struct {
	fields   map[string]apperror.FieldCode
	messages []string
}

// NewError returns the error of a request with one invalid field.
func NewError(name string, code apperror.FieldCode, format string, arguments ...any) error {
	var validator Validator
	validator.AddError(name, code, format, arguments...)
	return validator.Err()
}

// AddError records an error. The message is the field's name followed by the formatted text.
func (v *Validator) AddError(name string, code apperror.FieldCode, format string, arguments ...any) {
	if _, exists := v.fields[name]; exists {
		return
	}
	if v.fields == nil {
		v.fields = map[string]apperror.FieldCode{}
	}
	v.fields[name] = code
	v.messages = append(v.messages, name+" "+fmt.Sprintf(format, arguments...))
}

// Err returns one error that names every invalid field, or nil.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	return &apperror.Error{Code: apperror.ValidationFailed, Message: strings.Join(v.messages, "; "), Fields: v.fields}
}

// Read returns the unchanged value of an optional field after checking its JSON type.
func Read[T any](v *Validator, name string, field Field[T]) T {
	if field.hasWrongType {
		v.AddError(name, apperror.FieldInvalid, "has the wrong JSON type")
	}
	return field.Value
}

// ReadList returns the items of an optional array, or none if it has more than maxItems.
func ReadList[T any](v *Validator, name string, field Field[[]T], maxItems int) []T {
	items := Read(v, name, field)
	if len(items) > maxItems {
		v.AddError(name, apperror.FieldTooMany, "must have at most %d items, got %d", maxItems, len(items))
		return nil
	}
	return items
}

// ReadSecret returns a required password or token, which is never normalized.
func (v *Validator) ReadSecret(name string, field Field[string]) string {
	secret := Read(v, name, field)
	if secret == "" {
		v.AddError(name, apperror.FieldRequired, "is required")
	}
	return secret
}

// ReadRequired returns normalized text that is not empty, for a caller that checks its format.
func (v *Validator) ReadRequired(name string, field Field[string]) string {
	text := NormalizeText(Read(v, name, field))
	if text == "" {
		v.AddError(name, apperror.FieldRequired, "is required")
	}
	return text
}

// ReadText returns normalized text. Lengths count code points, and a minLength of 0 makes the
// field optional.
func (v *Validator) ReadText(name string, field Field[string], minLength, maxLength int) string {
	text := NormalizeText(Read(v, name, field))
	switch length := utf8.RuneCountInString(text); {
	case length == 0 && minLength > 0:
		v.AddError(name, apperror.FieldRequired, "is required")
	case length < minLength:
		v.AddError(name, apperror.FieldTooShort, "must have at least %d characters, got %d", minLength, length)
	case length > maxLength:
		v.AddError(name, apperror.FieldTooLong, "must have at most %d characters, got %d", maxLength, length)
	}
	return text
}

// ReadNullableText returns normalized text, or nil if it is absent, null or empty.
func (v *Validator) ReadNullableText(name string, field Field[string], maxLength int) *string {
	if text := v.ReadText(name, field, 0, maxLength); text != "" {
		return &text
	}
	return nil
}

// ReadEnum returns a required value that is one of allowedValues.
func (v *Validator) ReadEnum(name string, field Field[string], allowedValues []string) string {
	value := v.ReadRequired(name, field)
	if !slices.Contains(allowedValues, value) {
		v.AddError(name, apperror.FieldInvalid, "must be one of %s, got %.40q", strings.Join(allowedValues, ", "), value)
	}
	return value
}

// ReadInteger returns a required integer between minimum and maximum inclusive.
func (v *Validator) ReadInteger(name string, field Field[int], minimum, maximum int) int {
	value := Read(v, name, field)
	if !field.HasValue() {
		v.AddError(name, apperror.FieldRequired, "is required")
	}
	if value < minimum || value > maximum {
		v.AddError(name, apperror.FieldOutOfRange, "must be between %d and %d, got %d", minimum, maximum, value)
	}
	return value
}

// ReadUUID returns a required id.
func (v *Validator) ReadUUID(name string, field Field[string]) uuid.UUID {
	text := v.ReadRequired(name, field)
	id, err := uuid.Parse(text)
	if err != nil {
		v.AddError(name, apperror.FieldInvalid, "must be a UUID, got %.40q", text)
	}
	return id
}

// ReadTimestamp returns a required RFC 3339 timestamp.
func (v *Validator) ReadTimestamp(name string, field Field[string]) time.Time {
	text := v.ReadRequired(name, field)
	timestamp, err := time.Parse(time.RFC3339Nano, text)
	if err != nil {
		v.AddError(name, apperror.FieldInvalid, "must be an RFC 3339 timestamp, got %.40q", text)
	}
	return timestamp
}

// ReadNullableDate returns a calendar date as midnight UTC, or nil if it is absent, null or empty.
func (v *Validator) ReadNullableDate(name string, field Field[string]) *time.Time {
	text := NormalizeText(Read(v, name, field))
	if text == "" {
		return nil
	}
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Year() < 1 {
		v.AddError(name, apperror.FieldInvalid, "must be a date in the form YYYY-MM-DD, got %.40q", text)
		return nil
	}
	return &date
}
