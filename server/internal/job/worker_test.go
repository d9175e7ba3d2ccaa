//go:build redis

package job

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tillside/internal/database/databasetest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// startWorker runs a worker on a queue of its own until the test ends.
func startWorker(t *testing.T, schedule string, jobs ...Job) {
	t.Helper()
	options := WorkerOptions{
		RedisURL:  cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"),
		QueueName: "tillside-test-" + rand.Text(),
		Schedule:  schedule,
		Jobs:      jobs,
		Logger:    slog.New(slog.DiscardHandler),
	}
	var worker errgroup.Group
	worker.Go(func() error { return RunWorker(t.Context(), options) })
	t.Cleanup(func() {
		require.NoError(t, worker.Wait())
		removeQueue(t, options)
	})
}

func removeQueue(t *testing.T, options WorkerOptions) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	connection, err := redis.ParseURL(options.RedisURL)
	require.NoError(t, err)
	client := redis.NewClient(connection)
	require.NoError(t, asynq.NewInspectorFromRedisClient(client).DeleteQueue(options.QueueName, true))

	// DeleteQueue leaves the queue's counters and uniqueness locks.
	keys := client.Scan(ctx, 0, "*"+options.QueueName+"*", 0).Iterator()
	for keys.Next(ctx) {
		require.NoError(t, client.Del(ctx, keys.Val()).Err())
	}
	require.NoError(t, errors.Join(keys.Err(), client.Close()))
}

func newCountingJob(name string, result error) (Job, *atomic.Int64) {
	runCount := new(atomic.Int64)
	return Job{Name: name, Run: func(context.Context, time.Time) (int64, error) { return runCount.Add(1), result }}, runCount
}

func TestWorkerRunsTheMaintenanceJobsAtStart(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	createNoteWithAttachments(t, db)

	startWorker(t, "@yearly", NewJobs(db, files)...)

	assert.Eventually(t, func() bool {
		return databasetest.QueryValue[bool](t, db, "SELECT bool_or(upload_state = 'failed') FROM attachments")
	}, waitTimeout, pollInterval)
}

func TestWorkerRepeatsAJobOnTheSchedule(t *testing.T) {
	t.Parallel()
	job, runCount := newCountingJob("repeated", nil)

	startWorker(t, "@every 1s", job)

	assert.Eventually(t, func() bool { return runCount.Load() >= 2 }, waitTimeout, pollInterval)
}

func TestWorkerContinuesAfterAFailedJob(t *testing.T) {
	t.Parallel()
	failingJob, _ := newCountingJob("failing", errors.New("database is unavailable"))
	nextJob, runCount := newCountingJob("next", nil)

	startWorker(t, "@yearly", failingJob, nextJob)

	assert.Eventually(t, func() bool { return runCount.Load() > 0 }, waitTimeout, pollInterval)
}
