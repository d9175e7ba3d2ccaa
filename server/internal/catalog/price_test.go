package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParsePriceReturnsPaise(t *testing.T) {
	expectedPaise := map[string]int64{
		"0":              0,
		"0.500":          50,
		"499.5":          49950,
		"499.5000":       49950,
		"1,499":          149900,
		"₹1,23,499.00":   12349900,
		"1,234,567.89":   123456789,
		"Rs. 499/-":      49900,
		"499 inr":        49900,
		"४९९":            49900,
		"1\u202f499.50":  149950,
		"499,5":          49950,
		"1.499,50":       149950,
		"9999999999.99 ": 999999999999,
	}
	for input, expected := range expectedPaise {
		t.Run(input, func(t *testing.T) {
			actual, err := parsePrice(input, true)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParsePriceRejects(t *testing.T) {
	expectedErrors := map[string]string{
		"₹":           "is required",
		"1.234":       "is ambiguous",
		"499.000":     "is ambiguous",
		"12,50":       "is ambiguous",
		"1234.567":    "at most 2 decimal places",
		"-5":          "must be a price in rupees",
		"$5":          "must be a price in rupees",
		"1,2,3":       "must be a price in rupees",
		"1E3":         "must be a price in rupees",
		"10000000000": "at most 10 digits",
	}
	for input, expectedError := range expectedErrors {
		t.Run(input, func(t *testing.T) {
			_, err := parsePrice(input, false)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
