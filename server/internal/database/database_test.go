package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

func openWithOptions(t *testing.T, options database.Options) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databasetest.CreateEmpty(t), options)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func TestStatementTimeoutCountsAsUnavailable(t *testing.T) {
	t.Parallel()
	db := openWithOptions(t, database.Options{StatementTimeout: time.Second})

	_, err := db.Pool.Exec(t.Context(), "SELECT pg_sleep(60)")

	assert.True(t, database.IsUnavailable(err), err)
}

func TestExhaustedPoolCountsAsUnavailable(t *testing.T) {
	t.Parallel()
	db := openWithOptions(t, database.Options{MaxConnections: 1, AcquireTimeout: 3 * time.Second})
	connection, err := db.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()

	err = db.Pool.Ping(t.Context())

	assert.True(t, database.IsUnavailable(err), err)
}

func TestStatementErrorDoesNotCountAsUnavailable(t *testing.T) {
	t.Parallel()
	_, err := openWithOptions(t, database.Options{}).Pool.Exec(t.Context(), "SELECT 1 / 0")

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}
