package main

import (
	"github.com/spf13/cobra"

	"tillside/internal/admin"
	"tillside/internal/config"
	"tillside/internal/database"
)

func newStoreCreateCommand(environment config.Environment) *cobra.Command {
	var store admin.NewStore
	command := &cobra.Command{
		Use:     "create",
		Short:   "Create a store",
		Example: "  tillside store create --code BLR01 --name Indiranagar --city Bengaluru",
		Args:    cobra.NoArgs,
		RunE: runWithDatabase(environment, func(command *cobra.Command, db *database.DB) error {
			if err := admin.CreateStore(command.Context(), db, store); err != nil {
				return err
			}
			return printLine(command, "Created store %s.", store.Code)
		}),
	}
	addRequiredFlag(command, &store.Code, "code", "unique code without spaces")
	addRequiredFlag(command, &store.Name, "name", "name shown in the app")
	addRequiredFlag(command, &store.City, "city", "city shown in the app")
	command.Flags().StringVar(&store.TimeZone, "time-zone", "Asia/Kolkata", "IANA time zone of date filters and follow-up dates")
	return command
}
