package cases_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"tillside/internal/cases"
)

func TestParseNumberAcceptsTypedForms(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"123", "000123", "c123", "C-000123", " c 123 ", "C\u2011000123", "१२३"} {
		actual, isValid := cases.ParseNumber(input)

		assert.True(t, isValid, input)
		assert.EqualValues(t, 123, actual, input)
	}
}

func TestParseNumberRefusesOtherText(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "C-", "-123", "D-123", "12a", "9223372036854775808"} {
		_, isValid := cases.ParseNumber(input)

		assert.False(t, isValid, input)
	}
}

func TestParseNumberInvertsFormatNumber(t *testing.T) {
	t.Parallel()
	for seed := range 1000 {
		expected := rapid.Int64Min(1).Example(seed)

		actual, _ := cases.ParseNumber(cases.FormatNumber(expected))

		assert.Equal(t, expected, actual)
	}
}
