CREATE TABLE idempotency_keys (
    account_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key            text COLLATE "C" NOT NULL CHECK (char_length(key) BETWEEN 1 AND 128),
    request_hash   bytea NOT NULL,
    resource_id    uuid NOT NULL,
    affected_count integer NOT NULL DEFAULT 1,
    created_at     timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, key)
);

-- Stores the key, if the request has one, and raises a unique violation on a repeat. It returns
-- resource_id, so that one INSERT statement can store both a row and its key.
CREATE FUNCTION store_idempotency_key(
    account_id uuid, idempotency_key text, request_hash bytea, resource_id uuid,
    affected_count integer DEFAULT 1
) RETURNS uuid LANGUAGE plpgsql AS $$
BEGIN
    IF idempotency_key IS NOT NULL THEN
        INSERT INTO idempotency_keys (account_id, key, request_hash, resource_id, affected_count)
        VALUES (account_id, idempotency_key, request_hash, resource_id, affected_count);
    END IF;
    RETURN resource_id;
END;
$$;
