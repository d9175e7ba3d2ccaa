package job

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
	"tillside/internal/filestore"
)

func createStorage(t *testing.T) (*database.DB, *filestore.Store) {
	t.Helper()
	files, err := filestore.New(t.TempDir())
	require.NoError(t, err)
	return databasetest.New(t), files
}

func runAllJobs(t *testing.T, db *database.DB, files *filestore.Store, now time.Time) (affectedCount int64) {
	t.Helper()
	for _, job := range NewJobs(db, files) {
		count, err := job.Run(t.Context(), now)
		require.NoError(t, err)
		affectedCount += count
	}
	return affectedCount
}

func createNoteWithAttachments(t *testing.T, db *database.DB) {
	t.Helper()
	databasetest.CreateStaff(t, db, databasetest.CreateStore(t, db), "Ravi Kumar", "agent")
	databasetest.Exec(t, db, `
		INSERT INTO customers (mobile, name, created_by) SELECT '9876543210', 'Asha Rao', id FROM staff_profiles;
		INSERT INTO cases (store_id, customer_id, type, title, assignee_id, created_by)
		SELECT stores.id, customers.id, 'request', 'Invoice copy', created_by, created_by FROM stores, customers;
		INSERT INTO case_notes (case_id, author_id) SELECT id, created_by FROM cases;
		INSERT INTO idempotency_keys (account_id, key, request_hash, resource_id)
		SELECT author_id, 'note-key', '', id FROM case_notes;
		INSERT INTO attachments (note_id, mime, size_bytes, file_name, upload_state, storage_path, created_at)
		SELECT id, 'image/jpeg', 1, attachment.* FROM case_notes, (VALUES
			('overdue', 'pending', NULL, now() - interval '7 days 2 hours'),
			('recent', 'pending', NULL, now() - interval '6 days 22 hours'),
			('stored', 'uploaded', 'path', now() - interval '1 year')
		) AS attachment`)
}

func TestJobsRemoveOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	databasetest.Exec(t, db, `INSERT INTO sessions (account_id, current_token_hash, expires_at) VALUES
		($1, 'expired', now() - interval '1 hour'), ($1, 'valid', now() + interval '1 hour'), ($1, 'permanent', NULL)`,
		databasetest.CreateAccount(t, db).ID)

	runAllJobs(t, db, files, time.Now())

	remaining := databasetest.QueryValue[[]string](t, db, "SELECT array_agg(encode(current_token_hash, 'escape')) FROM sessions")
	assert.ElementsMatch(t, []string{"valid", "permanent"}, remaining)
}

func TestJobsKeepLoginAttemptsWithinTheRateLimitWindow(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	databasetest.Exec(t, db, `INSERT INTO login_attempts (email_hash, client_ip, attempted_at) VALUES
		('', '192.0.2.1', now() - interval '65 minutes'), ('', '192.0.2.2', now() - interval '55 minutes')`)

	runAllJobs(t, db, files, time.Now())

	remaining := databasetest.QueryValue[[]string](t, db, "SELECT array_agg(client_ip) FROM login_attempts")
	assert.Equal(t, []string{"192.0.2.2"}, remaining)
}

func TestJobsFailOnlyAttachmentsPendingForSevenDays(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	createNoteWithAttachments(t, db)

	runAllJobs(t, db, files, time.Now())

	states := databasetest.QueryValue[map[string]string](t, db, "SELECT json_object_agg(file_name, upload_state) FROM attachments")
	assert.Equal(t, map[string]string{"overdue": "failed", "recent": "pending", "stored": "uploaded"}, states)
}

func TestJobsKeepWhatAnUploadQueueNeeds(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	createNoteWithAttachments(t, db)

	runAllJobs(t, db, files, time.Now().AddDate(10, 0, 0))

	assert.Equal(t, 1, databasetest.QueryValue[int](t, db, "SELECT count(*) FROM idempotency_keys"))
	assert.Equal(t, 3, databasetest.QueryValue[int](t, db, "SELECT count(*) FROM attachments"))
}

func TestJobsRemoveATemporaryFileAfterOneDay(t *testing.T) {
	t.Parallel()
	db, files := createStorage(t)
	staged, err := files.Stage(strings.NewReader("photo"), 5)
	require.NoError(t, err)
	defer staged.Discard()

	assert.Zero(t, runAllJobs(t, db, files, time.Now().Add(23*time.Hour)))
	assert.EqualValues(t, 1, runAllJobs(t, db, files, time.Now().Add(25*time.Hour)))
}
