package cases

import (
	"fmt"
	"regexp"
	"strconv"

	"tillside/internal/validation"
)

var numberPattern = regexp.MustCompile(`^(?:[Cc][\p{Z}\p{Pd}]*)?(\d+)$`)

// FormatNumber returns a case number as C- and at least six digits.
func FormatNumber(number int64) string {
	return fmt.Sprintf("C-%06d", number)
}

// ParseNumber reads a case number typed as 123, c123 or C-000123.
func ParseNumber(input string) (number int64, isValid bool) {
	match := numberPattern.FindStringSubmatch(validation.NormalizeCode(input))
	if match == nil {
		return 0, false
	}
	number, err := strconv.ParseInt(match[1], 10, 64)
	return number, err == nil
}
