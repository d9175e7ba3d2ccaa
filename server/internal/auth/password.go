package auth

import (
	"crypto/rand"
	"fmt"
	"strings"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"tillside/internal/apperror"
	"tillside/internal/validation"
)

// PasswordCost is the bcrypt cost of stored hashes. Hashes made with pgcrypto need the same cost,
// or the time of a login would reveal whether an account exists.
const PasswordCost = 10

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt ignores the rest.
)

var getDummyHash = sync.OnceValues(func() (string, error) { return HashPassword(rand.Text()) })

// NormalizeEmail returns the form in which a login email is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(validation.NormalizeText(email))
}

// HashPassword checks the length of a new password and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	var validator validation.Validator
	validateNewPassword(&validator, "password", password)
	if err := validator.Err(); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), PasswordCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func validateNewPassword(validator *validation.Validator, name, password string) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		validator.AddError(name, apperror.FieldTooShort, "must have at least %d characters, got %d", minPasswordLength, length)
	}
	if len(password) > maxPasswordBytes {
		validator.AddError(name, apperror.FieldTooLong, "must have at most %d bytes, got %d", maxPasswordBytes, len(password))
	}
}

func isCorrectPassword(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}
