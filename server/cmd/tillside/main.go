// Command tillside runs the Tillside server, its worker and the administrator's commands.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Store time zones must load on a host without a zoneinfo directory.

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"tillside/internal/config"
)

func main() {
	if err := newRootCommand(env.ToMap(os.Environ())).Execute(); err != nil {
		os.Exit(1)
	}
}

func newRootCommand(environment config.Environment) *cobra.Command {
	root := &cobra.Command{
		Use:          "tillside",
		Long:         "Run and administer the Tillside server.\n\nEvery command reads PostgreSQL's address from DATABASE_URL.",
		SilenceUsage: true,
	}
	root.SetFlagErrorFunc(func(command *cobra.Command, err error) error {
		return fmt.Errorf("%w: see `%s --help`", err, command.CommandPath())
	})
	root.AddCommand(
		newMigrateCommand(environment),
		newServeCommand(environment),
		newWorkerCommand(environment),
		newCommandGroup("store", "Create stores", newStoreCreateCommand(environment)),
		newCommandGroup("staff", "Create and change staff accounts",
			newStaffCreateCommand(environment), newStaffUpdateCommand(environment), newSetPasswordCommand(environment)),
		newCommandGroup("product", "Import the product catalog", newProductImportCommand(environment)),
	)
	return root
}

func newCommandGroup(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: summary,
		// Without Args and RunE, cobra exits with status 0 on an unknown subcommand.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

func addRequiredFlag(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage+" (required)")
	cobra.CheckErr(command.MarkFlagRequired(name))
}

func printLine(command *cobra.Command, format string, arguments ...any) error {
	_, err := fmt.Fprintf(command.OutOrStdout(), format+"\n", arguments...)
	return err
}

// runUntilSignal returns a RunE function for a long-running process that logs JSON to standard output.
func runUntilSignal(
	environment config.Environment, run func(context.Context, config.Environment, *slog.Logger) error,
) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, _ []string) error {
		ctx, stop := newShutdownContext(command.Context())
		defer stop()
		return run(ctx, environment, slog.New(slog.NewJSONHandler(command.OutOrStdout(), nil)))
	}
}

// newShutdownContext is canceled by the first SIGINT or SIGTERM. A second signal ends the process.
func newShutdownContext(parent context.Context) (context.Context, context.CancelFunc) {
	ctx, stop := signal.NotifyContext(parent, os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	return ctx, stop
}
