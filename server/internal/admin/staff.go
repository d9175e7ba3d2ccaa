package admin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

var roles = []string{"agent", "manager"}

// PasswordReader supplies a new password. It is called after the other values are checked, so that
// a mistyped flag fails before the prompt.
type PasswordReader func() (string, error)

// NewStaff holds the unvalidated values of an account and its profile.
type NewStaff struct {
	Email     string
	Name      string
	StoreCode string
	Role      string
}

// StaffPatch holds the unvalidated changes to a profile. A nil value is left unchanged.
type StaffPatch struct {
	Name      *string
	StoreCode *string
	Role      *string
	IsActive  *bool
}

// StaffReport is a changed profile, with the open cases assigned to it at each store.
type StaffReport struct {
	Profile       sqlc.UpdateStaffProfileRow
	AssignedCases []sqlc.CountAssignedCasesByStoreRow
}

// CreateStaff adds an account with an active profile.
func CreateStaff(ctx context.Context, db *database.DB, member NewStaff, readPassword PasswordReader) error {
	var validator validation.Validator
	email := auth.NormalizeEmail(member.Email)
	if !validation.IsEmail(email) {
		validator.AddError("email", apperror.FieldInvalid, "must have the form name@example.com, got %q", member.Email)
	}
	name := validator.ReadText("name", validation.NewField(&member.Name), 1, maxNameLength)
	role := validator.ReadEnum("role", validation.NewField(&member.Role), roles)
	if err := validator.Err(); err != nil {
		return err
	}
	storeID, err := findStoreID(ctx, db, member.StoreCode)
	if err != nil {
		return err
	}
	passwordHash, err := readPasswordHash(readPassword)
	if err != nil {
		return err
	}

	return db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		accountID, err := queries.InsertAccount(ctx, sqlc.InsertAccountParams{Email: email, PasswordHash: passwordHash})
		if database.IsConstraintViolation(err, "accounts_email_key") {
			return fmt.Errorf("an account with email %q already exists: change it with `tillside staff update`", email)
		}
		if err != nil {
			return fmt.Errorf("insert account: %w", err)
		}
		return queries.InsertStaffProfile(ctx, sqlc.InsertStaffProfileParams{
			ID: accountID, StoreID: storeID, DisplayName: name, Role: role,
		})
	})
}

// UpdateStaff applies patch to the profile of the account with the given email.
func UpdateStaff(ctx context.Context, db *database.DB, email string, patch StaffPatch) (StaffReport, error) {
	parameters, err := resolveStaffPatch(ctx, db, email, patch)
	if err != nil {
		return StaffReport{}, err
	}
	var report StaffReport
	err = db.RunInTransaction(ctx, func(queries *sqlc.Queries) (err error) {
		if report.Profile, err = queries.UpdateStaffProfile(ctx, parameters); err != nil {
			return err
		}
		report.AssignedCases, err = queries.CountAssignedCasesByStore(ctx, parameters.ID)
		return err
	})
	if database.IsNoRows(err) {
		return StaffReport{}, fmt.Errorf("account %q has no row in staff_profiles: insert one in the database console", email)
	}
	if err != nil {
		return StaffReport{}, fmt.Errorf("update staff profile: %w", err)
	}
	return report, nil
}

func resolveStaffPatch(
	ctx context.Context, db *database.DB, email string, patch StaffPatch,
) (parameters sqlc.UpdateStaffProfileParams, err error) {
	var validator validation.Validator
	parameters.Active = patch.IsActive
	if patch.Name != nil {
		parameters.DisplayName = new(validator.ReadText("name", validation.NewField(patch.Name), 1, maxNameLength))
	}
	if patch.Role != nil {
		parameters.Role = new(validator.ReadEnum("role", validation.NewField(patch.Role), roles))
	}
	if err := validator.Err(); err != nil {
		return parameters, err
	}
	if patch.StoreCode != nil {
		storeID, err := findStoreID(ctx, db, *patch.StoreCode)
		if err != nil {
			return parameters, err
		}
		parameters.StoreID = &storeID
	}
	parameters.ID, err = findAccountID(ctx, db, email)
	return parameters, err
}

// SetPassword replaces an account's password, resets its login rate limit and revokes its sessions.
func SetPassword(ctx context.Context, db *database.DB, email string, readPassword PasswordReader) error {
	accountID, err := findAccountID(ctx, db, email)
	if err != nil {
		return err
	}
	passwordHash, err := readPasswordHash(readPassword)
	if err != nil {
		return err
	}
	return db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		parameters := sqlc.ResetAccountPasswordParams{ID: accountID, PasswordHash: passwordHash}
		if err := queries.ResetAccountPassword(ctx, parameters); err != nil {
			return fmt.Errorf("update password: %w", err)
		}
		if err := queries.DeleteLoginAttemptsByEmail(ctx, auth.NormalizeEmail(email)); err != nil {
			return fmt.Errorf("delete login attempts: %w", err)
		}
		return queries.DeleteAccountSessions(ctx, accountID)
	})
}

func readPasswordHash(readPassword PasswordReader) (string, error) {
	password, err := readPassword()
	if err != nil {
		return "", err
	}
	return auth.HashPassword(password)
}

func findAccountID(ctx context.Context, db *database.DB, email string) (uuid.UUID, error) {
	accountID, err := db.GetAccountIDByEmail(ctx, auth.NormalizeEmail(email))
	if database.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("no account has email %q", email)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find account: %w", err)
	}
	return accountID, nil
}
