package validation

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// MaxEmailLength is the longest address that SMTP can deliver to.
const MaxEmailLength = 254

const (
	emailAtom   = `[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]+`
	domainLabel = `[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*`
)

// invisibleMarks are the zero-width spaces and direction marks that pasted text can carry. Joiners
// are not among them, because Devanagari and emoji need those. The app trims the same set.
const invisibleMarks = "\u200B\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2060\u2066\u2067\u2068\u2069\uFEFF"

var emailPattern = regexp.MustCompile(`^` + emailAtom + `(\.` + emailAtom + `)*@(` + domainLabel + `\.)+` + domainLabel + `$`)

// NormalizeText replaces invalid UTF-8, removes NUL, converts to NFC and trims white space.
// PostgreSQL accepts every result.
func NormalizeText(text string) string {
	text = strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
	return strings.TrimFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(invisibleMarks, character)
	})
}

// NormalizeCode prepares a typed or pasted number or code for parsing: it is NormalizeText that
// also removes invisible formatting marks and converts Devanagari digits to ASCII.
func NormalizeCode(text string) string {
	return NormalizeText(strings.Map(func(character rune) rune {
		switch {
		case character >= '०' && character <= '९':
			return '0' + character - '०'
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, text))
}

// IsEmail reports whether text is one email address with a dotted domain.
func IsEmail(text string) bool {
	return len(text) <= MaxEmailLength && emailPattern.MatchString(text)
}
