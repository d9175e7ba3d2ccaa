package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillside/internal/database/sqlc"
	"tillside/internal/pagination"
)

// Note is a case note with the names and attachments that the timeline shows.
type Note struct {
	sqlc.CaseNote

	AuthorName   string
	AssigneeName *string
	Attachments  []AttachmentSummary
}

// AttachmentSummary is what a client sees of an attachment. Its tags name the columns that
// noteQuery aggregates.
type AttachmentSummary struct {
	ID           uuid.UUID `json:"id"`
	NoteID       uuid.UUID `json:"note_id"`
	FileName     string    `json:"file_name"`
	Mime         string    `json:"mime"`
	SizeBytes    int       `json:"size_bytes"`
	UploadState  string    `json:"upload_state"`
	HasThumbnail bool      `json:"has_thumbnail"`
}

const noteQuery = `SELECT
	id, case_id, author_id, kind, body, created_at,
	from_status, to_status, assignee_id, call_outcome, idempotency_key,
	(SELECT display_name FROM staff_profiles WHERE id = case_notes.author_id),
	(SELECT display_name FROM staff_profiles WHERE id = case_notes.assignee_id),
	(SELECT json_agg(attachment) FROM (
		SELECT id, note_id, file_name, mime, size_bytes, upload_state, has_thumbnail
		FROM attachments WHERE note_id = case_notes.id ORDER BY sequence_number
	) AS attachment)
	FROM case_notes`

// GetNote returns pgx.ErrNoRows if the store has no such note.
func (db *DB) GetNote(ctx context.Context, storeID, noteID uuid.UUID) (Note, error) {
	const query = noteQuery + ` WHERE id = $1 AND (SELECT store_id FROM cases WHERE id = case_notes.case_id) = $2`
	rows, err := db.Pool.Query(ctx, query, noteID, storeID)
	if err != nil {
		return Note{}, err
	}
	return pgx.CollectOneRow(rows, scanNote)
}

// ListNotes returns one page of a case's notes, newest first.
func (db *DB) ListNotes(ctx context.Context, caseID uuid.UUID, cursor *pagination.Cursor) (pagination.Page[Note], error) {
	query, arguments := buildNotePageQuery(caseID, cursor)
	rows, err := db.Pool.Query(ctx, query, arguments...)
	if err != nil {
		return pagination.Page[Note]{}, err
	}
	return collectNotePage(rows)
}

func buildNotePageQuery(caseID uuid.UUID, cursor *pagination.Cursor) (query string, arguments []any) {
	var where conditions
	where.add("case_id = %s", caseID)
	where.addCursor(cursor)
	return noteQuery + where.buildPageClauses(), where.arguments
}

func collectNotePage(rows pgx.Rows) (pagination.Page[Note], error) {
	notes, err := pgx.CollectRows(rows, scanNote)
	return pagination.NewPage(notes, func(last Note) pagination.Cursor {
		return pagination.Cursor{CreatedAt: last.CreatedAt, ID: last.ID}
	}), err
}

func scanNote(row pgx.CollectableRow) (Note, error) {
	var note Note
	err := row.Scan(
		&note.ID, &note.CaseID, &note.AuthorID, &note.Kind, &note.Body, &note.CreatedAt,
		&note.FromStatus, &note.ToStatus, &note.AssigneeID, &note.CallOutcome, &note.IdempotencyKey,
		&note.AuthorName, &note.AssigneeName, &note.Attachments,
	)
	return note, err
}
