package main

import (
	"fmt"
	"strings"

	"github.com/spf13/cobra"

	"tillside/internal/admin"
	"tillside/internal/config"
	"tillside/internal/database"
)

const inputHelp = "On a terminal the command prompts for the password. Otherwise it reads the first line of standard input."

func newStaffCreateCommand(environment config.Environment) *cobra.Command {
	var member admin.NewStaff
	command := &cobra.Command{
		Use:     "create",
		Short:   "Create an account in a store",
		Long:    "Create an account in a store.\n\n" + inputHelp,
		Example: `  tillside staff create --email meera@example.com --name "Meera Iyer" --store BLR01 --role manager`,
		Args:    cobra.NoArgs,
		RunE: runWithDatabase(environment, func(command *cobra.Command, db *database.DB) error {
			if err := admin.CreateStaff(command.Context(), db, member, newPasswordReader(command)); err != nil {
				return err
			}
			return printLine(command, "Created %s as %s at %s.", member.Email, member.Role, member.StoreCode)
		}),
	}
	addRequiredFlag(command, &member.Email, "email", "email address to sign in with")
	addRequiredFlag(command, &member.Name, "name", "name shown in the app")
	addRequiredFlag(command, &member.StoreCode, "store", "store code")
	command.Flags().StringVar(&member.Role, "role", "agent", "agent or manager")
	return command
}

func newSetPasswordCommand(environment config.Environment) *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:     "set-password",
		Short:   "Replace an account's password and revoke its sessions",
		Long:    "Replace an account's password and revoke its sessions.\n\n" + inputHelp,
		Example: "  tillside staff set-password --email meera@example.com",
		Args:    cobra.NoArgs,
		RunE: runWithDatabase(environment, func(command *cobra.Command, db *database.DB) error {
			if err := admin.SetPassword(command.Context(), db, email, newPasswordReader(command)); err != nil {
				return err
			}
			return printLine(command, "Changed the password of %s and revoked its sessions.", email)
		}),
	}
	addRequiredFlag(command, &email, "email", "email address of the account")
	return command
}

func newStaffUpdateCommand(environment config.Environment) *cobra.Command {
	var email, name, storeCode, role string
	var isActive bool
	command := &cobra.Command{
		Use:   "update",
		Short: "Change an account's name, store, role or active state",
		Long: "Change an account's name, store, role or active state, with immediate effect.\n\n" +
			"Open cases stay assigned at their store, and the command reports their number.",
		Example: "  tillside staff update --email meera@example.com --store PNQ01\n" +
			"  tillside staff update --email meera@example.com --active=false",
		Args: func(command *cobra.Command, arguments []string) error {
			if len(arguments) > 0 && command.Flags().Changed("active") {
				return fmt.Errorf("unexpected argument %q: write --active=true or --active=false", arguments[0])
			}
			return cobra.NoArgs(command, arguments)
		},
		RunE: runWithDatabase(environment, func(command *cobra.Command, db *database.DB) error {
			report, err := admin.UpdateStaff(command.Context(), db, email, admin.StaffPatch{
				Name:      getChangedFlag(command, "name", name),
				StoreCode: getChangedFlag(command, "store", storeCode),
				Role:      getChangedFlag(command, "role", role),
				IsActive:  getChangedFlag(command, "active", isActive),
			})
			if err != nil {
				return err
			}
			return printLine(command, "%s", formatStaffReport(report))
		}),
	}
	addRequiredFlag(command, &email, "email", "email address of the account")
	command.Flags().StringVar(&name, "name", "", "name shown in the app")
	command.Flags().StringVar(&storeCode, "store", "", "code of the store to transfer to")
	command.Flags().StringVar(&role, "role", "", "agent or manager")
	command.Flags().BoolVar(&isActive, "active", false, "--active=false blocks access, --active=true restores it")
	command.MarkFlagsOneRequired("name", "store", "role", "active")
	return command
}

// getChangedFlag returns nil unless the command line sets the flag.
func getChangedFlag[T any](command *cobra.Command, name string, value T) *T {
	if !command.Flags().Changed(name) {
		return nil
	}
	return &value
}

func formatStaffReport(report admin.StaffReport) string {
	profile := report.Profile
	state := "active"
	if !profile.Active {
		state = "deactivated"
	}
	lines := []string{fmt.Sprintf("Updated %s: %s at %s, %s.", profile.DisplayName, profile.Role, profile.StoreCode, state)}
	if len(report.AssignedCases) == 0 {
		lines = append(lines, profile.DisplayName+" holds 0 open cases.")
	}
	for _, assigned := range report.AssignedCases {
		noun := "cases"
		if assigned.OpenCaseCount == 1 {
			noun = "case"
		}
		line := fmt.Sprintf("%s still holds %d open %s at %s", profile.DisplayName, assigned.OpenCaseCount, noun, assigned.StoreCode)
		if !profile.Active || assigned.StoreCode != profile.StoreCode {
			line += ", which a manager there needs to reassign"
		}
		lines = append(lines, line+".")
	}
	return strings.Join(lines, "\n")
}
