package auth

import (
	"context"
	"errors"
	"fmt"

	"tillside/internal/apperror"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

var errIncorrectPassword = validation.NewError("current_password", apperror.FieldIncorrect, "is incorrect")

// PasswordChange holds the values of the password form.
type PasswordChange struct {
	CurrentPassword validation.Field[string] `json:"current_password"`
	NewPassword     validation.Field[string] `json:"new_password"`
}

// ChangePassword sets the actor's password and revokes their other sessions. A wrong current
// password counts as a failed login, so that an unlocked phone cannot be used to guess it.
func (s *Service) ChangePassword(ctx context.Context, actor Actor, change PasswordChange, clientIP string) error {
	var validator validation.Validator
	currentPassword := validator.ReadSecret("current_password", change.CurrentPassword)
	newPassword := validator.ReadSecret("new_password", change.NewPassword)
	validateNewPassword(&validator, "new_password", newPassword)
	if err := validator.Err(); err != nil {
		return err
	}

	profile, err := s.db.GetProfile(ctx, actor.ID)
	if err != nil {
		return fmt.Errorf("read profile: %w", err)
	}
	account, err := s.verifyPassword(ctx, profile.Email, currentPassword, clientIP)
	if errors.Is(err, errInvalidCredentials) {
		return errIncorrectPassword
	} else if err != nil {
		return err
	}
	newHash, err := HashPassword(newPassword)
	if err != nil {
		return err
	}

	return s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		rowCount, err := queries.ReplacePasswordHash(ctx, sqlc.ReplacePasswordHashParams{
			ID: actor.ID, VerifiedHash: account.PasswordHash, NewHash: newHash,
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errIncorrectPassword
		}
		return queries.DeleteOtherSessions(ctx, sqlc.DeleteOtherSessionsParams{
			AccountID: actor.ID, CurrentSessionID: actor.SessionID,
		})
	})
}
