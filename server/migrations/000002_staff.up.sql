CREATE TABLE stores (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code      text NOT NULL CHECK (code ~ '^\S{1,20}$'),
    name      text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    city      text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 80),
    -- Only IANA names are accepted: PostgreSQL reads 'IST' as Israel and '+05:30' as west of UTC.
    time_zone text NOT NULL DEFAULT 'Asia/Kolkata' CHECK (
        time_zone ~ '^(UTC|[A-Za-z]+(/[A-Za-z_-]+)+)$'
        AND timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL
    )
);

CREATE UNIQUE INDEX stores_code_key ON stores (upper(code));

CREATE TABLE accounts (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL CHECK (email ~ '^[^@\s]+@[^@\s]+$' AND char_length(email) <= 254),
    password_hash text NOT NULL CHECK (password_hash ~ '^\$2[aby]\$\d\d\$.{53}$'),
    created_at    timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX accounts_email_key ON accounts (lower(email));

-- An account without a profile is not linked to a store and cannot sign in.
CREATE TABLE staff_profiles (
    id           uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    store_id     uuid NOT NULL REFERENCES stores,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
    role         text NOT NULL DEFAULT 'agent' CHECK (role IN ('agent', 'manager')),
    active       boolean NOT NULL DEFAULT true
);

CREATE INDEX staff_profiles_store_idx ON staff_profiles (store_id);
