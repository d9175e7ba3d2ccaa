package main

import (
	"fmt"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"tillside/internal/catalog"
	"tillside/internal/config"
	"tillside/internal/database"
)

const progressRedrawInterval = 100 * time.Millisecond

func newProductImportCommand(environment config.Environment) *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Add and update products from a CSV or XLSX file",
		Long: "Add and update products from a CSV or XLSX file with the columns sku, ean, name and mrp.\n\n" +
			"Rows are matched by SKU, and products that the file does not list are kept.\n" +
			"If any row is invalid, nothing is imported.",
		Example: "  tillside product import catalog.xlsx --dry-run",
		Args: func(_ *cobra.Command, arguments []string) error {
			if len(arguments) != 1 {
				return fmt.Errorf("expected the path of one CSV or XLSX file, got %d arguments", len(arguments))
			}
			return nil
		},
		RunE: runWithDatabase(environment, func(command *cobra.Command, db *database.DB) error {
			path := command.Flags().Arg(0)
			summary, err := importWithProgress(command, db, path, isDryRun)
			if err != nil {
				return fmt.Errorf("cannot import %s:\n%w", path, err)
			}
			outcome := "Imported"
			if isDryRun {
				outcome = "Dry run, nothing saved"
			}
			return printLine(command, "%s: %d added, %d changed, %d unchanged.",
				outcome, summary.AddedCount, summary.ChangedCount, summary.UnchangedCount)
		}),
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "check the file and print the counts without saving")
	return command
}

func importWithProgress(command *cobra.Command, db *database.DB, path string, isDryRun bool) (catalog.Summary, error) {
	ctx, stop := newShutdownContext(command.Context())
	defer stop()

	options := catalog.Options{IsDryRun: isDryRun}
	if _, isTerminal := getTerminalDescriptor(command.ErrOrStderr()); isTerminal {
		spinner := progressbar.NewOptions(-1,
			progressbar.OptionSetWriter(command.ErrOrStderr()),
			progressbar.OptionSetDescription("Importing"),
			progressbar.OptionThrottle(progressRedrawInterval),
			progressbar.OptionClearOnFinish())
		// A failure to clear the spinner must not fail a committed import.
		defer func() { _ = spinner.Finish() }()
		options.ReportProgress = func(rowCount int) { spinner.Describe(fmt.Sprintf("Importing: %d rows read", rowCount)) }
	}
	return catalog.Import(ctx, db, path, options)
}
