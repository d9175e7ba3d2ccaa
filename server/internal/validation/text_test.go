package validation_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"tillside/internal/validation"
)

func TestNormalizeText(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"\t two  words\u00a0\n": "two  words",
		"\uFEFFpasted":          "pasted",
		"e\x00\u0301":           "\u00e9",
		"a\xffb":                "a\uFFFDb",
		"क्\u200dष":             "क्\u200dष",
	} {
		assert.Equal(t, expected, validation.NormalizeText(input))
	}
}

func TestNormalizedTextIsStorableAndStable(t *testing.T) {
	t.Parallel()
	generator := rapid.OneOf(
		rapid.String(),
		rapid.Map(rapid.SliceOf(rapid.Byte()), func(content []byte) string { return string(content) }),
	)
	for seed := range 2000 {
		normalized := validation.NormalizeText(generator.Example(seed))

		assert.True(t, utf8.ValidString(normalized), "seed %d", seed)
		assert.NotContains(t, normalized, "\x00", "seed %d", seed)
		assert.Equal(t, normalized, validation.NormalizeText(normalized), "seed %d", seed)
	}
}

func TestIsEmailAcceptsCommonAddresses(t *testing.T) {
	t.Parallel()
	for _, address := range []string{"asha@example.in", "a.b+shop@mail.example.co.in", "d'souza@example.com", "आशा@उदाहरण.भारत"} {
		assert.True(t, validation.IsEmail(address), address)
	}
}

func TestIsEmailRefusesTypingErrors(t *testing.T) {
	t.Parallel()
	for _, address := range []string{
		"asha", "asha@", "@example.in", "asha@example", "asha rao@example.in", "asha..rao@example.in", "asha@example..in",
		"asha@example.in.", "Asha <asha@example.in>", "a@example.in,b@example.in",
	} {
		assert.False(t, validation.IsEmail(address), address)
	}
}

func TestNormalizeTextTrimsInvisibleMarks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "asha@example.com", validation.NormalizeText("\u200e asha@example.com\u200b"))
}
