package product_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"tillside/internal/product"
)

func TestCheckDigitOfEachBarcodeLength(t *testing.T) {
	t.Parallel()
	for _, code := range []string{"96385074", "012345678905", "8901234567890", "10012345678902"} {
		assert.True(t, product.HasValidCheckDigit(code), code)
	}
}

func TestCheckDigitAcceptsExactlyOneDigitAtEachIndex(t *testing.T) {
	t.Parallel()
	for seed := range 200 {
		code := rapid.StringMatching(`[0-9]{8}|[0-9]{12,14}`).Example(seed)
		for index := range code {
			validCount := 0
			for _, digit := range "0123456789" {
				if product.HasValidCheckDigit(code[:index] + string(digit) + code[index+1:]) {
					validCount++
				}
			}
			assert.Equal(t, 1, validCount, "code %s, index %d", code, index)
		}
	}
}

func TestOtherCodesAreNotBarcodes(t *testing.T) {
	t.Parallel()
	for _, code := range []string{"", "1234567", "12345678905", "123456789012345", "9638507A"} {
		assert.False(t, product.HasBarcodeFormat(code), code)
	}
}

func TestSKUHasUpTo20LettersAndDigits(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]bool{
		" mix750 ": true, strings.Repeat("A", 20): true, strings.Repeat("A", 21): false, "MIX 750": false, "": false,
	} {
		assert.Equal(t, expected, product.IsSKU(product.NormalizeCode(input)), input)
	}
}
