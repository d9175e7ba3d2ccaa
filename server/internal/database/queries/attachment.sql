-- name: GetNoteAuthorship :one
SELECT case_notes.case_id, case_notes.author_id, case_notes.kind IN ('status_change', 'assignment') AS is_automatic
FROM case_notes
JOIN cases ON cases.id = case_notes.case_id
WHERE case_notes.id = @id AND cases.store_id = @store_id;

-- name: LockNote :exec
SELECT FROM case_notes WHERE id = @id FOR NO KEY UPDATE;

-- name: CountAttachments :one
SELECT count(*) FROM attachments WHERE note_id = @note_id;

-- name: GetAttachment :one
SELECT attachments.*
FROM attachments
JOIN case_notes ON case_notes.id = attachments.note_id
JOIN cases ON cases.id = case_notes.case_id
WHERE attachments.id = @id AND cases.store_id = @store_id;

-- name: CreateAttachment :one
INSERT INTO attachments (note_id, file_name, mime, size_bytes, upload_state, storage_path, has_thumbnail)
VALUES (@note_id, @file_name, @mime, @size_bytes, 'uploaded', @storage_path::text, @has_thumbnail)
RETURNING *;

-- name: MarkAttachmentUploaded :one
-- Returns no row if the attachment was discarded or uploaded meanwhile.
UPDATE attachments
SET upload_state = 'uploaded', mime = @mime, storage_path = @storage_path::text, has_thumbnail = @has_thumbnail
WHERE id = @id AND upload_state <> 'uploaded'
RETURNING *;

-- name: DeleteAttachmentWithoutFile :execrows
DELETE FROM attachments WHERE id = @id AND upload_state <> 'uploaded';
