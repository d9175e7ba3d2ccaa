package database

import "github.com/golang-migrate/migrate/v4"

// MigrateSteps applies stepCount migrations, or reverts them if it is negative.
func (db *DB) MigrateSteps(stepCount int) error {
	return db.runMigrator(func(migrator *migrate.Migrate) error { return migrator.Steps(stepCount) })
}
