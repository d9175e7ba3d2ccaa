-- name: GetIdempotencyKey :one
SELECT request_hash, resource_id, affected_count
FROM idempotency_keys
WHERE account_id = @account_id AND key = @key;

-- name: StoreIdempotencyKey :exec
SELECT store_idempotency_key(
    @account_id, sqlc.narg(idempotency_key), @request_hash, @resource_id, @affected_count
);
