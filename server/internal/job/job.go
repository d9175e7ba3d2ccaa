// Package job holds the scheduled maintenance jobs and the asynq worker that runs them.
//
// No job removes a note, an attachment or an idempotency key, because a phone can resume its upload
// queue after any delay.
package job

import (
	"context"
	"time"

	"tillside/internal/database"
	"tillside/internal/filestore"
)

const (
	// loginAttemptRetention is the longest window of the login rate limit.
	loginAttemptRetention = time.Hour
	// temporaryFileRetention far exceeds the upload timeout and any clock skew on a shared mount.
	temporaryFileRetention   = 24 * time.Hour
	pendingAttachmentTimeout = 7 * 24 * time.Hour
)

// Job is an idempotent maintenance task.
type Job struct {
	Name string
	// Run returns the number of rows or files that it changed.
	Run func(ctx context.Context, now time.Time) (int64, error)
}

// NewJobs returns every scheduled job.
func NewJobs(db *database.DB, files *filestore.Store) []Job {
	tasks := maintenance{db: db, files: files}
	return []Job{
		{Name: "remove_expired_sessions", Run: tasks.removeExpiredSessions},
		{Name: "remove_expired_login_attempts", Run: tasks.removeExpiredLoginAttempts},
		{Name: "remove_temporary_files", Run: tasks.removeTemporaryFiles},
		{Name: "fail_pending_attachments", Run: tasks.failPendingAttachments},
	}
}

type maintenance struct {
	db    *database.DB
	files *filestore.Store
}

func (m maintenance) removeExpiredSessions(ctx context.Context, now time.Time) (int64, error) {
	return m.db.DeleteExpiredSessions(ctx, now)
}

func (m maintenance) removeExpiredLoginAttempts(ctx context.Context, now time.Time) (int64, error) {
	return m.db.DeleteExpiredLoginAttempts(ctx, now.Add(-loginAttemptRetention))
}

func (m maintenance) removeTemporaryFiles(_ context.Context, now time.Time) (int64, error) {
	return m.files.RemoveTemporaryFiles(now.Add(-temporaryFileRetention))
}

func (m maintenance) failPendingAttachments(ctx context.Context, now time.Time) (int64, error) {
	return m.db.FailPendingAttachments(ctx, now.Add(-pendingAttachmentTimeout))
}
