package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"tillside/internal/config"
	"tillside/internal/database"
)

func newMigrateCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or upgrade the database schema",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase(environment)
			if err != nil {
				return err
			}
			db, err := openDatabase(command.Context(), settings, database.Options{})
			if err != nil {
				return err
			}
			defer db.Close()
			if err := db.Migrate(command.Context()); err != nil {
				return err
			}
			version, err := db.GetSchemaVersion(command.Context())
			if err != nil {
				return err
			}
			return printLine(command, "The schema is at version %d.", version)
		},
	}
}

// runWithDatabase returns a RunE function that passes an open, migrated database to run.
func runWithDatabase(
	environment config.Environment, run func(*cobra.Command, *database.DB) error,
) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, _ []string) error {
		settings, err := config.LoadDatabase(environment)
		if err != nil {
			return err
		}
		db, err := openMigratedDatabase(command.Context(), settings, database.Options{})
		if err != nil {
			return err
		}
		defer db.Close()
		return run(command, db)
	}
}

func openMigratedDatabase(ctx context.Context, settings config.Database, options database.Options) (*database.DB, error) {
	db, err := openDatabase(ctx, settings, options)
	if err != nil {
		return nil, err
	}
	if err := db.CheckSchema(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}

func openDatabase(ctx context.Context, settings config.Database, options database.Options) (*database.DB, error) {
	db, err := database.Open(ctx, settings.DatabaseURL, options)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return db, nil
}
