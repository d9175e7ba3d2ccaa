-- Deleting a row revokes the session.
CREATE TABLE sessions (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id         uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- This refresh token and those whose parent it is are the valid ones.
    current_token_hash bytea NOT NULL,
    created_at         timestamptz NOT NULL DEFAULT now(),
    -- NULL when the user chose to stay signed in.
    expires_at         timestamptz
);

CREATE INDEX sessions_account_idx ON sessions (account_id);

CREATE TABLE refresh_tokens (
    token_hash  bytea PRIMARY KEY,
    session_id  uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_hash bytea,
    created_at  timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX refresh_tokens_session_idx ON refresh_tokens (session_id, created_at);

-- Failed logins and logins in progress. The email is hashed because users also type passwords
-- into that field.
CREATE TABLE login_attempts (
    id           bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email_hash   bytea NOT NULL,
    client_ip    text NOT NULL,
    attempted_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX login_attempts_email_idx ON login_attempts (email_hash, attempted_at);

-- Tells every server instance to recheck an account's WebSockets. The trigger argument names the
-- column that holds the account id.
CREATE FUNCTION notify_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('tillside_access', to_jsonb(OLD) ->> TG_ARGV[0]);
    RETURN NULL;
END;
$$;

CREATE TRIGGER notify_access_change AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_access_change('account_id');

CREATE TRIGGER notify_access_change AFTER DELETE OR UPDATE OF store_id, active ON staff_profiles
    FOR EACH ROW EXECUTE FUNCTION notify_access_change('id');

-- Without this, reactivating a person would sign their old phones in again.
CREATE FUNCTION revoke_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sessions WHERE account_id = OLD.id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER revoke_sessions AFTER UPDATE OF active ON staff_profiles
    FOR EACH ROW WHEN (OLD.active <> NEW.active) EXECUTE FUNCTION revoke_sessions();
