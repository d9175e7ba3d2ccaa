package main

import (
	"context"
	"log/slog"

	"github.com/spf13/cobra"

	"tillside/internal/config"
	"tillside/internal/database"
	"tillside/internal/filestore"
	"tillside/internal/job"
)

func newWorkerCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run the hourly maintenance jobs",
		Long:  "Run the hourly maintenance jobs.\n\nRequired settings: DATABASE_URL, ATTACHMENT_DIRECTORY, REDIS_URL",
		Args:  cobra.NoArgs,
		RunE:  runUntilSignal(environment, runWorker),
	}
}

func runWorker(ctx context.Context, environment config.Environment, logger *slog.Logger) error {
	settings, err := config.LoadWorker(environment)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, settings.Database, database.Options{})
	if err != nil {
		return err
	}
	defer db.Close()
	files, err := filestore.New(settings.AttachmentDirectory)
	if err != nil {
		return err
	}
	return job.RunWorker(ctx, job.WorkerOptions{
		RedisURL:  settings.RedisURL,
		QueueName: "tillside",
		Schedule:  "@hourly",
		Jobs:      job.NewJobs(db, files),
		Logger:    logger,
	})
}
