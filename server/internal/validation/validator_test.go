package validation_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/validation"
)

func TestErrorMessageNamesEachFieldAndValue(t *testing.T) {
	t.Parallel()
	var validator validation.Validator

	validator.ReadInteger("quantity", validation.NewField(new(120)), 1, 99)
	validator.ReadText("title", validation.NewField(new("ab")), 3, 120)

	assert.EqualError(t, validator.Err(),
		"quantity must be between 1 and 99, got 120; title must have at least 3 characters, got 2")
}

func TestFieldDistinguishesAbsentFromNull(t *testing.T) {
	t.Parallel()
	var body struct{ Absent, Null validation.Field[string] }

	require.NoError(t, json.Unmarshal([]byte(`{"Null": null}`), &body))

	assert.Equal(t, "stored", body.Absent.OrStored("stored").Value)
	assert.Empty(t, body.Null.OrStored("stored").Value)
	assert.Equal(t, "default", body.Null.WithDefault("default").Value)
}
