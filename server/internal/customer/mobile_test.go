package customer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/customer"
)

func TestNormalizeMobileAcceptsTypedAndPastedForms(t *testing.T) {
	t.Parallel()
	for _, input := range []string{
		"9876543210", "+91 98765 43210", "919876543210", "098765-43210", "0091 98765.43210", "+91 (0) 98765\u201343210",
		"\u202a+91\u00a098765\u00a043210\u202c", "९८७६५४३२१०",
	} {
		actual, isValid := customer.NormalizeMobile(input)

		assert.True(t, isValid, input)
		assert.Equal(t, "9876543210", actual, input)
	}
}

func TestNormalizeMobileKeepsLeading91OfTenDigits(t *testing.T) {
	t.Parallel()
	actual, _ := customer.NormalizeMobile("9123456780")

	assert.Equal(t, "9123456780", actual)
}

func TestNormalizeMobileRefusesOtherNumbers(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "12345", "5876543210", "987654321", "98765432101", "+44 98765 43210", "98765o3210"} {
		_, isValid := customer.NormalizeMobile(input)

		assert.False(t, isValid, input)
	}
}

func TestNormalizeMobileFragmentRemovesOnlyUnambiguousPrefix(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"+91 98765": "98765", "91 98765": "98765", "098765": "98765", "98765 43": "9876543", "91987": "91987", "0123": "0123",
	} {
		actual, isValid := customer.NormalizeMobileFragment(input)

		assert.True(t, isValid, input)
		assert.Equal(t, expected, actual, input)
	}
}
