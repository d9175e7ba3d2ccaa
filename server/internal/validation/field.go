package validation

import "encoding/json"

// Field is one value of a request before validation. Decoding it from JSON never fails, so that a
// value of the wrong type is reported together with every other invalid field.
type Field[T any] struct {
	// Value is the zero value if the field is absent or null.
	Value T
	// IsPresent is also true for null, which clears an optional value in a patch.
	IsPresent bool

	isNull       bool
	hasWrongType bool
}

// NewField returns a present Field, or an absent one if value is nil.
func NewField[T any](value *T) Field[T] {
	if value == nil {
		return Field[T]{}
	}
	return Field[T]{Value: *value, IsPresent: true}
}

// HasValue reports whether the field is present and not null.
func (f Field[T]) HasValue() bool {
	return f.IsPresent && !f.isNull
}

// WithDefault returns f if it has a value, and a Field that holds defaultValue otherwise.
func (f Field[T]) WithDefault(defaultValue T) Field[T] {
	if f.HasValue() {
		return f
	}
	return NewField(&defaultValue)
}

// OrStored returns f if it is present, even as null, and a Field that holds storedValue otherwise.
func (f Field[T]) OrStored(storedValue T) Field[T] {
	if f.IsPresent {
		return f
	}
	return NewField(&storedValue)
}

// UnmarshalJSON implements json.Unmarshaler.
func (f *Field[T]) UnmarshalJSON(data []byte) error {
	var value T
	err := json.Unmarshal(data, &value)
	*f = Field[T]{Value: value, IsPresent: true, isNull: string(data) == "null", hasWrongType: err != nil}
	return nil
}
