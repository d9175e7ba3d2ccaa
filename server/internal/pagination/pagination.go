// Package pagination implements keyset pagination for lists that are ordered newest first.
package pagination

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/validation"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 30
	// FetchSize includes one extra row, whose presence shows that another page exists.
	FetchSize = PageSize + 1
)

// Cursor is the sort key of the last item of a page.
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// Page is a part of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NewPage builds a page from up to FetchSize rows.
func NewPage[T any](rows []T, getCursor func(last T) Cursor) Page[T] {
	if len(rows) <= PageSize {
		return Page[T]{Items: rows}
	}
	cursor := getCursor(rows[PageSize-1])
	text := cursor.CreatedAt.UTC().Format(time.RFC3339Nano) + " " + cursor.ID.String()
	return Page[T]{Items: rows[:PageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString([]byte(text)))}
}

// ReadCursor parses the optional cursor parameter. It returns nil for the first page.
func ReadCursor(validator *validation.Validator, field validation.Field[string]) *Cursor {
	if !field.HasValue() {
		return nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(field.Value)
	timestampText, idText, _ := strings.Cut(string(decoded), " ")
	createdAt, timestampErr := time.Parse(time.RFC3339Nano, timestampText)
	id, idErr := uuid.Parse(idText)
	if decodeErr != nil || timestampErr != nil || idErr != nil {
		validator.AddError("cursor", apperror.FieldInvalid, "must be the next_cursor of a page, got %.40q", field.Value)
		return nil
	}
	return &Cursor{CreatedAt: createdAt, ID: id}
}
