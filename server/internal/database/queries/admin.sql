-- name: InsertStore :exec
INSERT INTO stores (code, name, city, time_zone) VALUES (@code, @name, @city, @time_zone);

-- name: GetStoreIDByCode :one
SELECT id FROM stores WHERE upper(code) = upper(@code::text);

-- name: InsertAccount :one
INSERT INTO accounts (email, password_hash) VALUES (@email, @password_hash) RETURNING id;

-- name: GetAccountIDByEmail :one
SELECT id FROM accounts WHERE lower(email) = lower(@email::text);

-- name: InsertStaffProfile :exec
INSERT INTO staff_profiles (id, store_id, display_name, role)
VALUES (@id, @store_id, @display_name, @role);

-- name: UpdateStaffProfile :one
UPDATE staff_profiles
SET store_id = coalesce(sqlc.narg(store_id), store_id),
    display_name = coalesce(sqlc.narg(display_name), display_name),
    role = coalesce(sqlc.narg(role), role),
    active = coalesce(sqlc.narg(active), active)
WHERE staff_profiles.id = @id
RETURNING display_name, role, active,
    (SELECT code FROM stores WHERE stores.id = staff_profiles.store_id) AS store_code;

-- name: CountAssignedCasesByStore :many
SELECT stores.code AS store_code, count(*) AS open_case_count
FROM cases JOIN stores ON stores.id = cases.store_id
WHERE assignee_id = @assignee_id AND status <> 'closed'
GROUP BY stores.code
ORDER BY stores.code;

-- name: ResetAccountPassword :exec
UPDATE accounts SET password_hash = @password_hash WHERE id = @id;

-- name: DeleteAccountSessions :exec
DELETE FROM sessions WHERE account_id = @account_id;

-- name: DeleteLoginAttemptsByEmail :exec
DELETE FROM login_attempts WHERE email_hash = sha256(convert_to(@email::text, 'UTF8'));
