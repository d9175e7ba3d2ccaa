package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"tillside/internal/apperror"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

const (
	// sessionIdleTimeout applies when the user chose not to stay signed in.
	sessionIdleTimeout = 24 * time.Hour
	// supersededTokenRetention bounds the rows of a session that never expires. A superseded token
	// that is older is still refused, but no longer revokes the session.
	supersededTokenRetention = 30 * 24 * time.Hour
)

var errTokenReused = apperror.New(apperror.InvalidToken, "refresh_token was superseded, so its session is revoked")

// RefreshRequest names a session by one of its refresh tokens.
type RefreshRequest struct {
	RefreshToken validation.Field[string] `json:"refresh_token"`
}

func (r RefreshRequest) readTokenHash() ([]byte, error) {
	var validator validation.Validator
	token := validator.ReadSecret("refresh_token", r.RefreshToken)
	return hashText(token), validator.Err()
}

// RefreshSession issues a successor of the refresh token. The token and all its successors stay
// valid until one successor is used, so a lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, request RefreshRequest) (Tokens, error) {
	tokenHash, err := request.readTokenHash()
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		session, err := queries.LockSessionByToken(ctx, tokenHash)
		if err != nil {
			return database.ReplaceNoRows(err, errInvalidToken)
		}
		if err := checkRefresh(session, tokenHash, s.now()); err != nil {
			return err
		}
		tokens, err = s.rotateRefreshToken(ctx, queries, session, tokenHash)
		return err
	})
	if errors.Is(err, errTokenReused) {
		if err := s.db.DeleteSessionByToken(ctx, tokenHash); err != nil {
			return Tokens{}, fmt.Errorf("revoke session: %w", err)
		}
	}
	return tokens, err
}

// RevokeSession ends the session of a refresh token. An unknown token is not an error.
func (s *Service) RevokeSession(ctx context.Context, request RefreshRequest) error {
	tokenHash, err := request.readTokenHash()
	if err != nil {
		return err
	}
	return s.db.DeleteSessionByToken(ctx, tokenHash)
}

func checkRefresh(session sqlc.LockSessionByTokenRow, tokenHash []byte, now time.Time) error {
	isCurrent := bytes.Equal(tokenHash, session.CurrentTokenHash)
	isSuccessor := bytes.Equal(session.ParentHash, session.CurrentTokenHash)
	switch {
	case !isCurrent && !isSuccessor:
		return errTokenReused
	case session.ExpiresAt != nil && !session.ExpiresAt.After(now):
		return errInvalidToken
	case session.Active == nil:
		return errNoStore
	case !*session.Active:
		return errInvalidToken
	}
	return nil
}

func (s *Service) rotateRefreshToken(
	ctx context.Context, queries *sqlc.Queries, session sqlc.LockSessionByTokenRow, tokenHash []byte,
) (Tokens, error) {
	now := s.now()
	advance := sqlc.AdvanceSessionParams{ID: session.ID, CurrentTokenHash: tokenHash}
	if session.ExpiresAt != nil {
		advance.ExpiresAt = new(now.Add(sessionIdleTimeout))
	}
	if err := queries.AdvanceSession(ctx, advance); err != nil {
		return Tokens{}, err
	}
	if err := queries.DeleteSupersededRefreshTokens(ctx, sqlc.DeleteSupersededRefreshTokensParams{
		SessionID: session.ID, CurrentTokenHash: tokenHash, CreatedBefore: now.Add(-supersededTokenRetention),
	}); err != nil {
		return Tokens{}, err
	}
	successor := rand.Text()
	if err := queries.CreateRefreshToken(ctx, sqlc.CreateRefreshTokenParams{
		TokenHash: hashText(successor), SessionID: session.ID, ParentHash: tokenHash, CreatedAt: now,
	}); err != nil {
		return Tokens{}, err
	}
	return s.issueTokens(session.ID, successor)
}
