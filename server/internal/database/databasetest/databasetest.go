// Package databasetest creates temporary databases and rows on the PostgreSQL server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
)

const (
	defaultServerURL    = "postgres://localhost:5432/postgres"
	maintenanceDatabase = "postgres"
	maxConnections      = 8
)

// New returns a migrated database that is dropped when the test ends.
func New(t *testing.T) *database.DB {
	t.Helper()
	db := Open(t, CreateEmpty(t))
	require.NoError(t, db.Migrate(t.Context()))
	return db
}

// Open returns a pool that is closed when the test ends.
func Open(t *testing.T, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, database.Options{MaxConnections: maxConnections})
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// GetURL returns the URL with which db was opened.
func GetURL(db *database.DB) string {
	return db.Pool.Config().ConnString()
}

// CreateEmpty returns the URL of a database with no schema that is dropped when the test ends.
// clauses are appended to CREATE DATABASE.
func CreateEmpty(t *testing.T, clauses ...string) string {
	t.Helper()
	databaseURL, drop, err := Create(t.Context(), clauses...)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}

// Create is CreateEmpty for TestMain, which has to call drop itself.
func Create(ctx context.Context, clauses ...string) (databaseURL string, drop func() error, err error) {
	name := "tillside_test_" + strings.ToLower(rand.Text())
	databaseURL, err = buildURL(name)
	if err != nil {
		return "", nil, err
	}
	if err := ExecOnServer(ctx, "CREATE DATABASE "+name+" "+strings.Join(clauses, " ")); err != nil {
		return "", nil, err
	}
	return databaseURL, func() error {
		return ExecOnServer(context.WithoutCancel(ctx), "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

// ExecOnServer runs a statement in the maintenance database, because the database that
// DATABASE_URL names may not exist.
func ExecOnServer(ctx context.Context, statement string) error {
	maintenanceURL, err := buildURL(maintenanceDatabase)
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf("tests need PostgreSQL at DATABASE_URL (default %s): %w", defaultServerURL, err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func buildURL(databaseName string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	serverURL.Path = "/" + databaseName
	return serverURL.String(), nil
}
