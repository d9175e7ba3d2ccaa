// Package product holds the rules for product codes and looks them up in the catalog.
package product

import (
	"regexp"
	"strings"

	"tillside/internal/validation"
)

const gtinLength = 14

var (
	skuPattern     = regexp.MustCompile(`^[A-Z0-9]{1,20}$`)
	barcodePattern = regexp.MustCompile(`^(\d{8}|\d{12,14})$`)
)

// NormalizeCode returns a typed or scanned code in the form in which it is stored and compared.
func NormalizeCode(input string) string {
	return strings.ToUpper(validation.NormalizeCode(input))
}

// IsSKU reports whether a normalized code consists of 1 to 20 letters and digits.
func IsSKU(code string) bool {
	return skuPattern.MatchString(code)
}

// HasBarcodeFormat reports whether code consists of 8, 12, 13 or 14 digits.
func HasBarcodeFormat(code string) bool {
	return barcodePattern.MatchString(code)
}

// HasValidCheckDigit reports whether code has the barcode format and a correct GS1 check digit.
func HasValidCheckDigit(code string) bool {
	if !HasBarcodeFormat(code) {
		return false
	}
	sum := 0
	for index, digit := range PadBarcode(code) {
		weight := 1
		if index%2 == 0 {
			weight = 3
		}
		sum += weight * int(digit-'0')
	}
	return sum%10 == 0
}

// PadBarcode zero-pads a barcode to 14 digits, which makes a UPC-A equal to its EAN-13 form.
func PadBarcode(barcode string) string {
	return strings.Repeat("0", max(0, gtinLength-len(barcode))) + barcode
}
