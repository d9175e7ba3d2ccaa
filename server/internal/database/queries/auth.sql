-- name: GetActor :one
-- The access check of every request.
SELECT
    staff_profiles.id,
    sessions.id AS session_id,
    staff_profiles.store_id,
    staff_profiles.role,
    staff_profiles.display_name,
    stores.time_zone,
    (sqlc.arg(now)::timestamptz AT TIME ZONE stores.time_zone)::date AS today
FROM sessions
JOIN staff_profiles ON staff_profiles.id = sessions.account_id
JOIN stores ON stores.id = staff_profiles.store_id
WHERE sessions.id = @session_id
    AND staff_profiles.active
    AND (sessions.expires_at IS NULL OR sessions.expires_at > sqlc.arg(now)::timestamptz);

-- name: GetCredentials :one
SELECT
    id,
    password_hash,
    EXISTS (SELECT FROM staff_profiles WHERE staff_profiles.id = accounts.id AND active) AS has_store
FROM accounts
WHERE lower(email) = lower(@email);

-- name: ReplacePasswordHash :execrows
UPDATE accounts SET password_hash = @new_hash WHERE id = @id AND password_hash = @verified_hash;

-- name: CreateSession :one
-- Returns no row if the password changed after it was verified.
WITH new_session AS (
    INSERT INTO sessions (account_id, current_token_hash, expires_at)
    SELECT accounts.id, @token_hash, sqlc.narg(expires_at)
    FROM accounts
    WHERE accounts.id = @account_id AND password_hash = @verified_hash
    FOR SHARE
    RETURNING id, current_token_hash
)
INSERT INTO refresh_tokens (token_hash, session_id, created_at)
SELECT current_token_hash, id, @created_at FROM new_session
RETURNING session_id;

-- name: LockSessionByToken :one
SELECT sessions.id, sessions.current_token_hash, sessions.expires_at, refresh_tokens.parent_hash, staff_profiles.active
FROM refresh_tokens
JOIN sessions ON sessions.id = refresh_tokens.session_id
LEFT JOIN staff_profiles ON staff_profiles.id = sessions.account_id
WHERE refresh_tokens.token_hash = @token_hash
FOR UPDATE OF sessions;

-- name: AdvanceSession :exec
UPDATE sessions SET current_token_hash = @current_token_hash, expires_at = @expires_at WHERE id = @id;

-- name: CreateRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, session_id, parent_hash, created_at)
VALUES (@token_hash, @session_id, @parent_hash, @created_at);

-- name: DeleteSupersededRefreshTokens :exec
-- The newest old token is kept, because a phone that was idle may have only just replaced it.
DELETE FROM refresh_tokens
WHERE refresh_tokens.session_id = @session_id
    AND refresh_tokens.created_at < (
        SELECT max(old_tokens.created_at)
        FROM refresh_tokens AS old_tokens
        WHERE old_tokens.session_id = @session_id AND old_tokens.created_at < @created_before
    )
    AND refresh_tokens.token_hash <> @current_token_hash
    AND refresh_tokens.parent_hash IS DISTINCT FROM @current_token_hash;

-- name: DeleteSessionByToken :exec
DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = @token_hash);

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE account_id = @account_id AND id <> @current_session_id;

-- name: LockLoginAttempts :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@email_hash::bytea, 'hex'), 0));

-- name: ListLoginAttempts :many
SELECT client_ip, attempted_at
FROM login_attempts
WHERE email_hash = @email_hash AND attempted_at > @attempted_after
ORDER BY attempted_at DESC;

-- name: CreateLoginAttempt :one
INSERT INTO login_attempts (email_hash, client_ip, attempted_at)
VALUES (@email_hash, @client_ip, @attempted_at)
RETURNING id;

-- name: DeleteLoginAttempt :exec
DELETE FROM login_attempts WHERE id = @id;
