package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

// LoginRequest holds the values of the sign-in form.
type LoginRequest struct {
	Email        validation.Field[string] `json:"email"`
	Password     validation.Field[string] `json:"password"`
	KeepSignedIn validation.Field[bool]   `json:"keep_signed_in"`
}

// CreateSession verifies the credentials and returns the tokens of a new session.
func (s *Service) CreateSession(ctx context.Context, request LoginRequest, clientIP string) (Tokens, error) {
	var validator validation.Validator
	email := validator.ReadText("email", request.Email, 1, validation.MaxEmailLength)
	password := validator.ReadSecret("password", request.Password)
	keepSignedIn := validation.Read(&validator, "keep_signed_in", request.KeepSignedIn.WithDefault(true))
	if err := validator.Err(); err != nil {
		return Tokens{}, err
	}

	account, err := s.verifyPassword(ctx, email, password, clientIP)
	if err != nil {
		return Tokens{}, err
	}
	if !account.HasStore {
		return Tokens{}, errNoStore
	}

	var expiresAt *time.Time
	if !keepSignedIn {
		expiresAt = new(s.now().Add(sessionIdleTimeout))
	}
	refreshToken := rand.Text()
	sessionID, err := s.db.CreateSession(ctx, sqlc.CreateSessionParams{
		AccountID:    account.ID,
		VerifiedHash: account.PasswordHash,
		TokenHash:    hashText(refreshToken),
		CreatedAt:    s.now(),
		ExpiresAt:    expiresAt,
	})
	if err != nil {
		return Tokens{}, database.ReplaceNoRows(err, errInvalidCredentials)
	}
	return s.issueTokens(sessionID, refreshToken)
}

type credentials = sqlc.GetCredentialsRow

// verifyPassword applies the login limits and compares the password. It holds no database
// connection while bcrypt runs.
func (s *Service) verifyPassword(ctx context.Context, email, password, clientIP string) (credentials, error) {
	if err := s.bcryptSlots.Acquire(ctx, 1); err != nil {
		return credentials{}, fmt.Errorf("wait for bcrypt slot: %w", err)
	}
	defer s.bcryptSlots.Release(1)

	email = NormalizeEmail(email)
	account, err := s.db.GetCredentials(ctx, email)
	if database.IsNoRows(err) {
		account.PasswordHash = s.dummyHash
	} else if err != nil {
		return credentials{}, fmt.Errorf("read credentials: %w", err)
	}

	err = s.limitFailures(ctx, email, clientIP, func() error {
		if !isCorrectPassword(account.PasswordHash, password) {
			return errInvalidCredentials
		}
		return nil
	})
	return account, err
}
