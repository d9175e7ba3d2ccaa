package databasetest

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
)

// Account holds the generated credentials of a test account.
type Account struct {
	ID       uuid.UUID
	Email    string
	Password string
}

// Exec runs a statement and fails the test on an error.
func Exec(t *testing.T, db *database.DB, statement string, arguments ...any) {
	t.Helper()
	_, err := db.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// QueryValue returns the only column of a query's first row.
func QueryValue[T any](t *testing.T, db *database.DB, query string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, db.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}

// CreateStore inserts a store with a random code and returns its id.
func CreateStore(t *testing.T, db *database.DB) uuid.UUID {
	t.Helper()
	return QueryValue[uuid.UUID](t, db,
		"INSERT INTO stores (code, name, city) VALUES ($1, 'Indiranagar', 'Bengaluru') RETURNING id", rand.Text()[:12])
}

// CreateAccount inserts an account that has no store. Its hash has bcrypt's lowest cost.
func CreateAccount(t *testing.T, db *database.DB) Account {
	t.Helper()
	account := Account{Email: strings.ToLower(rand.Text()) + "@example.com", Password: rand.Text()}
	account.ID = QueryValue[uuid.UUID](t, db,
		"INSERT INTO accounts (email, password_hash) VALUES ($1, crypt($2, gen_salt('bf', 4))) RETURNING id",
		account.Email, account.Password)
	return account
}

// CreateStaff inserts an account with an active profile in a store.
func CreateStaff(t *testing.T, db *database.DB, storeID uuid.UUID, displayName, role string) Account {
	t.Helper()
	account := CreateAccount(t, db)
	Exec(t, db, "INSERT INTO staff_profiles (id, store_id, display_name, role) VALUES ($1, $2, $3, $4)",
		account.ID, storeID, displayName, role)
	return account
}
