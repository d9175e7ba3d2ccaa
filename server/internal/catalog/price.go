package catalog

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"tillside/internal/validation"
)

// maxRupeeDigits follows from the column type, numeric(12, 2).
const maxRupeeDigits = 10

var (
	currencyMarks = []string{"/-", "₹", "RS.", "RS", "INR"}

	// decimalPointPattern matches 499, 499.50, 123,499.00, 1,23,499.00 and 1 499.50.
	decimalPointPattern = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3})(\.\d+)?$`)
	// decimalCommaPattern matches 499,50, 1.499,50 and 1 499,50.
	decimalCommaPattern = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}([. ]\d{3})+),\d{1,2}$`)
	// ambiguousPointPattern matches 1.250, which means 1.25 or 1250 depending on the locale.
	ambiguousPointPattern = regexp.MustCompile(`^[1-9]\d{0,2}\.\d{3}$`)

	groupSeparatorRemover = strings.NewReplacer(",", "", ".", "", " ", "")
)

// parsePrice returns a price in paise. It never rounds.
func parsePrice(input string, allowsDecimalComma bool) (int64, error) {
	number := trimCurrencyMarks(input)
	var decimalSeparator string
	switch {
	case number == "":
		return 0, errors.New("mrp is required")
	case ambiguousPointPattern.MatchString(number):
		return 0, newAmbiguousPriceError(input)
	case decimalPointPattern.MatchString(number):
		decimalSeparator = "."
	case !decimalCommaPattern.MatchString(number):
		return 0, fmt.Errorf("mrp must be a price in rupees such as 1499.50, got %.40q", input)
	case !allowsDecimalComma:
		return 0, newAmbiguousPriceError(input)
	default:
		decimalSeparator = ","
	}

	groupedRupees, fraction, _ := strings.Cut(number, decimalSeparator)
	if len(strings.TrimRight(fraction, "0")) > 2 {
		return 0, fmt.Errorf("mrp must have at most 2 decimal places, got %.40q", input)
	}
	rupees := strings.TrimLeft(groupSeparatorRemover.Replace(groupedRupees), "0")
	if len(rupees) > maxRupeeDigits {
		return 0, fmt.Errorf("mrp must have at most %d digits before the decimal point, got %.40q", maxRupeeDigits, input)
	}
	return strconv.ParseInt(rupees+(fraction + "00")[:2], 10, 64)
}

func trimCurrencyMarks(input string) string {
	// Fields also splits at the no-break spaces with which spreadsheets group digits.
	number := strings.Join(strings.Fields(strings.ToUpper(validation.NormalizeCode(input))), " ")
	for _, mark := range currencyMarks {
		number = strings.TrimSpace(strings.TrimSuffix(strings.TrimPrefix(number, mark), mark))
	}
	return number
}

func newAmbiguousPriceError(input string) error {
	return fmt.Errorf("mrp %.40q is ambiguous: write it with a decimal point and 2 decimal places, such as 1250.00", input)
}
