-- name: CreateNote :one
-- Stores a note, its declared attachments and its idempotency key. Returns no row if the store
-- has no such case.
WITH new_note AS (
    INSERT INTO case_notes (id, case_id, author_id, kind, body, call_outcome, idempotency_key)
    SELECT
        store_idempotency_key(@author_id, sqlc.narg(idempotency_key), @request_hash, @id),
        cases.id, @author_id, @kind, @body, sqlc.narg(call_outcome), sqlc.narg(idempotency_key)
    FROM cases
    WHERE cases.id = @case_id AND cases.store_id = @store_id
    RETURNING id, created_at
), new_attachments AS (
    INSERT INTO attachments (note_id, id, file_name, mime, size_bytes)
    SELECT
        new_note.id, unnest(@attachment_ids::uuid[]), unnest(@file_names::text[]), unnest(@mimes::text[]),
        unnest(@sizes_bytes::integer[])
    FROM new_note
)
SELECT created_at FROM new_note;

-- name: CreateComment :exec
INSERT INTO case_notes (case_id, author_id, kind, body) VALUES (@case_id, @author_id, 'comment', @body);

-- name: CreateStatusNote :exec
INSERT INTO case_notes (case_id, author_id, kind, body, from_status, to_status)
VALUES (
    @case_id, @author_id, 'status_change', 'Status: ' || @from_status::text || ' → ' || @to_status::text,
    @from_status::text, @to_status::text
);

-- name: CreateAssignmentNotes :exec
INSERT INTO case_notes (case_id, author_id, kind, body, assignee_id)
SELECT unnest(@case_ids::uuid[]), @author_id, 'assignment', 'Assigned to ' || @assignee_name::text, @assignee_id::uuid;

-- name: HasComment :one
SELECT EXISTS (SELECT FROM nonempty_comments WHERE case_id = @case_id);

-- name: ListNoteTemplates :many
SELECT * FROM note_templates ORDER BY usage, language, sort_order, title;
