-- name: DeleteExpiredSessions :execrows
DELETE FROM sessions WHERE expires_at < @cutoff::timestamptz;

-- name: DeleteExpiredLoginAttempts :execrows
DELETE FROM login_attempts WHERE attempted_at < @cutoff;

-- name: FailPendingAttachments :execrows
UPDATE attachments SET upload_state = 'failed' WHERE upload_state = 'pending' AND created_at < @cutoff;
