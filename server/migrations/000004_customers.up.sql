CREATE TABLE customers (
    id         uuid DEFAULT gen_random_uuid(),
    mobile     text NOT NULL UNIQUE CHECK (mobile ~ '^[6-9][0-9]{9}$'),
    name       text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
    email      text CHECK (char_length(email) BETWEEN 3 AND 254),
    city       text CHECK (char_length(city) BETWEEN 1 AND 80),
    loyalty_id text CHECK (char_length(loyalty_id) BETWEEN 1 AND 40),
    created_by uuid NOT NULL REFERENCES staff_profiles,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    -- A case list reads the included columns from the index alone.
    PRIMARY KEY (id) INCLUDE (name, mobile)
);

-- updated_at is the row's version, so it must increase even if the clock does not.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 microsecond');
    RETURN NEW;
END;
$$;

CREATE TRIGGER advance_updated_at BEFORE UPDATE ON customers
    FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
