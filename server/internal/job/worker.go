package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

// taskTimeout also bounds the uniqueness lock, which keeps several workers from queuing one job twice.
const taskTimeout = 10 * time.Minute

// WorkerOptions configures RunWorker.
type WorkerOptions struct {
	RedisURL  string
	QueueName string
	// Schedule is a cron expression that applies to every job.
	Schedule string
	Jobs     []Job
	Logger   *slog.Logger
}

// RunWorker runs each job once at the start and then on the schedule, until ctx is done.
func RunWorker(ctx context.Context, options WorkerOptions) error {
	redis, err := asynq.ParseRedisURI(options.RedisURL)
	if err != nil {
		// The parser's message can contain the URL's password.
		return errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	tasks := make([]*asynq.Task, len(options.Jobs))
	router := asynq.NewServeMux()
	for index, job := range options.Jobs {
		// A failed job needs no retry, because the next scheduled run repeats it.
		tasks[index] = asynq.NewTask(job.Name, nil,
			asynq.Queue(options.QueueName), asynq.MaxRetry(0), asynq.Timeout(taskTimeout), asynq.Unique(taskTimeout))
		router.Handle(job.Name, newTaskHandler(job, options.Logger))
	}
	if err := enqueueTasks(ctx, redis, tasks); err != nil {
		return err
	}

	logger := asynqLogger{options.Logger}
	server := asynq.NewServer(redis, asynq.Config{
		Concurrency: 1,
		Queues:      map[string]int{options.QueueName: 1},
		Logger:      logger,
		LogLevel:    asynq.WarnLevel,
	})
	if err := server.Start(router); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()

	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for _, task := range tasks {
		if _, err := scheduler.Register(options.Schedule, task); err != nil {
			return fmt.Errorf("schedule %s: %w", task.Type(), err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	options.Logger.InfoContext(ctx, "worker started", "schedule", options.Schedule)
	<-ctx.Done()
	return nil
}

func enqueueTasks(ctx context.Context, redis asynq.RedisConnOpt, tasks []*asynq.Task) (err error) {
	client := asynq.NewClient(redis)
	defer func() { err = errors.Join(err, client.Close()) }()
	for _, task := range tasks {
		if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue %s at REDIS_URL: %w", task.Type(), err)
		}
	}
	return nil
}

func newTaskHandler(job Job, logger *slog.Logger) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		affectedCount, err := job.Run(ctx, time.Now())
		if err != nil {
			logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			return err
		}
		logger.InfoContext(ctx, "job finished", "job", job.Name, "affected_count", affectedCount)
		return nil
	}
}
