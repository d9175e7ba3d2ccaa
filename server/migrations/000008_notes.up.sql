CREATE TABLE case_notes (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    case_id         uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    author_id       uuid NOT NULL REFERENCES staff_profiles,
    kind            text NOT NULL DEFAULT 'comment'
        CHECK (kind IN ('comment', 'status_change', 'assignment', 'call')),
    body            text NOT NULL DEFAULT '' CHECK (char_length(body) <= 2000),
    from_status     text CHECK (from_status IN ('new', 'in_progress', 'on_hold', 'resolved')),
    to_status       text CHECK (to_status IN ('in_progress', 'on_hold', 'resolved', 'closed')),
    assignee_id     uuid REFERENCES staff_profiles,
    call_outcome    text CHECK (call_outcome IN ('reached', 'no_answer', 'call_back_later')),
    idempotency_key text,
    -- Unlike now(), this keeps the notes of one transaction in the order they were written.
    created_at      timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT case_notes_kind_columns_check CHECK (
        (kind = 'status_change') = (from_status IS NOT NULL)
        AND (kind = 'status_change') = (to_status IS NOT NULL)
        AND (kind = 'assignment') = (assignee_id IS NOT NULL)
        AND (kind = 'call') = (call_outcome IS NOT NULL)
    )
);

CREATE INDEX case_notes_by_case_idx ON case_notes (case_id, created_at DESC, id DESC);

CREATE TABLE attachments (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    note_id         uuid NOT NULL REFERENCES case_notes ON DELETE CASCADE,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    file_name       text NOT NULL CHECK (char_length(file_name) BETWEEN 1 AND 255),
    mime            text NOT NULL CHECK (char_length(mime) BETWEEN 1 AND 255),
    size_bytes      integer NOT NULL CHECK (size_bytes BETWEEN 1 AND 10485760),
    upload_state    text NOT NULL DEFAULT 'pending'
        CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
    -- Relative to the attachment directory.
    storage_path    text,
    has_thumbnail   boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT attachments_storage_path_check
        CHECK ((upload_state = 'uploaded') = (storage_path IS NOT NULL))
);

CREATE INDEX attachments_by_note_idx ON attachments (note_id, sequence_number);
CREATE INDEX attachments_pending_idx ON attachments (created_at) WHERE upload_state = 'pending';

-- The notes that allow a case to be resolved. A comment is empty once its only file is discarded.
CREATE VIEW nonempty_comments AS
SELECT case_id
FROM case_notes
WHERE kind = 'comment' AND (body <> '' OR EXISTS (SELECT FROM attachments WHERE note_id = case_notes.id));
