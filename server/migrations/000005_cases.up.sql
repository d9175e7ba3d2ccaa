CREATE TABLE cases (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    case_number    bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
    store_id       uuid NOT NULL REFERENCES stores,
    customer_id    uuid NOT NULL REFERENCES customers,
    type           text NOT NULL CHECK (type IN ('complaint', 'request', 'enquiry')),
    category       text NOT NULL DEFAULT 'General' CHECK (char_length(category) BETWEEN 1 AND 60),
    priority       text NOT NULL DEFAULT 'medium' CHECK (priority IN ('low', 'medium', 'high')),
    title          text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 120),
    description    text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
    status         text NOT NULL DEFAULT 'new'
        CHECK (status IN ('new', 'in_progress', 'on_hold', 'resolved', 'closed')),
    assignee_id    uuid NOT NULL REFERENCES staff_profiles,
    follow_up_date date CHECK (follow_up_date BETWEEN '0001-01-01' AND '9999-12-31'),
    created_by     uuid NOT NULL REFERENCES staff_profiles,
    created_at     timestamptz NOT NULL DEFAULT now(),
    updated_at     timestamptz NOT NULL DEFAULT now(),
    closed_at      timestamptz,
    search_text    text NOT NULL DEFAULT '',
    CONSTRAINT cases_closed_at_check CHECK ((status = 'closed') = (closed_at IS NOT NULL))
);

-- Open cases lie scattered among the closed ones, so lists, searches, counts and workloads read one
-- of these two indexes alone. Both must include every column that those statements use.
CREATE INDEX cases_open_by_store_idx ON cases (store_id, created_at DESC, id DESC)
    INCLUDE (
        assignee_id, customer_id, created_by, case_number, updated_at, follow_up_date, closed_at,
        status, search_text, type, category, priority, title
    ) WHERE status <> 'closed';

-- An index-only scan still reads the table pages that changed after the last vacuum.
ALTER TABLE cases SET (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

CREATE INDEX cases_open_by_assignee_idx ON cases (assignee_id, store_id, created_at DESC, id DESC)
    INCLUDE (
        customer_id, created_by, case_number, updated_at, follow_up_date, closed_at,
        status, search_text, type, category, priority, title
    ) WHERE status <> 'closed';

CREATE INDEX cases_by_customer_idx ON cases (customer_id, store_id, created_at DESC, id DESC);

CREATE TRIGGER advance_updated_at
    BEFORE UPDATE OF store_id, customer_id, type, category, priority, title, description, status,
        assignee_id, follow_up_date ON cases
    FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

CREATE FUNCTION set_closed_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.closed_at := now();
    RETURN NEW;
END;
$$;

CREATE TRIGGER set_closed_at BEFORE INSERT OR UPDATE OF status ON cases
    FOR EACH ROW WHEN (NEW.status = 'closed' AND NEW.closed_at IS NULL)
    EXECUTE FUNCTION set_closed_at();
