package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"tillside/migrations"
)

// Migrate applies the migrations that the database lacks.
func (db *DB) Migrate(ctx context.Context) error {
	if err := db.checkLocale(ctx); err != nil {
		return err
	}
	return db.runMigrator((*migrate.Migrate).Up)
}

// CheckSchema returns an error unless the schema has the version that this binary was built for.
func (db *DB) CheckSchema(ctx context.Context) error {
	// Migrations are numbered from 1 without gaps.
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	expectedVersion := len(fileNames)

	version, err := db.GetSchemaVersion(ctx)
	switch {
	case err != nil:
		return err
	case version < expectedVersion:
		return fmt.Errorf("schema version is %d, expected %d: run `tillside migrate`", version, expectedVersion)
	case version > expectedVersion:
		return fmt.Errorf("schema version is %d, expected %d: upgrade this binary", version, expectedVersion)
	}
	return nil
}

// GetSchemaVersion returns the number of the last applied migration, or 0 for an empty database.
func (db *DB) GetSchemaVersion(ctx context.Context) (int, error) {
	var version int
	var isDirty bool
	err := db.Pool.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	switch {
	case IsNoRows(err), isPgError && pgError.Code == pgerrcode.UndefinedTable:
		return 0, nil
	case err != nil:
		return 0, fmt.Errorf("read schema version: %w", err)
	case isDirty:
		return 0, fmt.Errorf("migration %d did not finish: schema_migrations.dirty is true", version)
	}
	return version, nil
}

// checkLocale refuses a database in which lower() converts only ASCII letters. The locale is
// fixed when a database is created, so this runs before any data exists.
func (db *DB) checkLocale(ctx context.Context) error {
	const query = `SELECT pg_encoding_to_char(encoding), datctype FROM pg_database WHERE datname = current_database()`
	var encoding, locale string
	if err := db.Pool.QueryRow(ctx, query).Scan(&encoding, &locale); err != nil {
		return fmt.Errorf("read database locale: %w", err)
	}
	if encoding != "UTF8" || locale == "C" || locale == "POSIX" {
		return fmt.Errorf("database has encoding %s and LC_CTYPE %s, which cannot search all Unicode text: create it with "+
			"TEMPLATE template0 ENCODING 'UTF8' and a UTF-8 LOCALE such as 'C.UTF-8'", encoding, locale)
	}
	return nil
}

func (db *DB) runMigrator(run func(*migrate.Migrate) error) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	// A pool of its own, because the driver keeps a connection when its set-up fails.
	connections := stdlib.OpenDB(*db.Pool.Config().ConnConfig)
	driver, err := migratepgx.WithInstance(connections, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("open migration driver: %w", err), connections.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := run(migrator); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
