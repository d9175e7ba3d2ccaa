package customer

import (
	"regexp"
	"strings"

	"tillside/internal/validation"
)

var (
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}()./+]`)
	mobilePattern    = regexp.MustCompile(`^(?:0|91|091|0091|910)?([6-9]\d{9})$`)
	// In a part of a number, 91 is a dialling prefix only after a plus sign or before a separator.
	fragmentPrefixPattern = regexp.MustCompile(`^\(?(?:\+91|0091|91[ -]|0)\W*([6-9])`)
	digitsPattern         = regexp.MustCompile(`^\d+$`)
)

// NormalizeMobile returns the ten digits of a typed or pasted mobile number.
func NormalizeMobile(input string) (mobile string, isValid bool) {
	digits := separatorPattern.ReplaceAllString(validation.NormalizeCode(input), "")
	match := mobilePattern.FindStringSubmatch(digits)
	if match == nil {
		return "", false
	}
	return match[1], true
}

// NormalizeMobileFragment is NormalizeMobile for a search, where the number may be incomplete.
func NormalizeMobileFragment(input string) (digits string, isValid bool) {
	if mobile, isComplete := NormalizeMobile(input); isComplete {
		return mobile, true
	}
	// "1.5" and "3/4" are sizes, not parts of a number.
	if strings.ContainsAny(input, "./") {
		return "", false
	}
	digits = fragmentPrefixPattern.ReplaceAllString(validation.NormalizeCode(input), "$1")
	digits = separatorPattern.ReplaceAllString(digits, "")
	return digits, digitsPattern.MatchString(digits)
}
