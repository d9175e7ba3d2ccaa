package note

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/attachment"
	"tillside/internal/auth"
	"tillside/internal/cases"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/idempotency"
	"tillside/internal/validation"
)

var callOutcomes = []string{"reached", "no_answer", "call_back_later"}

// NewNote holds a comment or a call outcome, and declares the files that will be uploaded for it.
type NewNote struct {
	Body        validation.Field[string] `json:"body"`
	CallOutcome validation.Field[string] `json:"call_outcome"`
	Attachments attachment.Declarations  `json:"attachments"`
}

func (input NewNote) readNote(validator *validation.Validator) database.Note {
	var note database.Note
	note.Kind = "comment"
	note.Body = validator.ReadText("body", input.Body, 0, cases.MaxNoteLength)
	note.Attachments = attachment.ReadDeclarations(validator, input.Attachments)
	if input.CallOutcome.HasValue() {
		note.Kind = "call"
		note.CallOutcome = new(validator.ReadEnum("call_outcome", input.CallOutcome, callOutcomes))
	} else if note.Body == "" && len(input.Attachments.Value) == 0 {
		validator.AddError("body", apperror.FieldRequired, "is required without attachments or call_outcome")
	}
	return note
}

// Create adds a note. Any staff member of the store may, and also to a closed case, because a phone
// may have queued the note before the case closed.
func (s *Service) Create(
	ctx context.Context, actor auth.Actor, caseID uuid.UUID, input NewNote, idempotencyKey *string,
) (database.Note, error) {
	var validator validation.Validator
	note := input.readNote(&validator)
	note.CaseID, note.AuthorID, note.AuthorName = caseID, actor.ID, actor.DisplayName
	note.IdempotencyKey = idempotency.ReadKey(&validator, idempotencyKey)
	if err := validator.Err(); err != nil {
		return database.Note{}, err
	}

	values := []any{"createNote", caseID, note.Body, note.CallOutcome}
	for _, file := range note.Attachments {
		values = append(values, file.FileName, file.Mime, file.SizeBytes)
	}
	return idempotency.Run(ctx, s.db, idempotency.Request{AccountID: actor.ID, Key: note.IdempotencyKey, Values: values},
		func(record idempotency.Record) (database.Note, error) {
			return s.insertNote(ctx, actor.StoreID, note, record)
		},
		func(first idempotency.Result) (database.Note, error) {
			stored, err := s.db.GetNote(ctx, actor.StoreID, first.ResourceID)
			return stored, database.ReplaceNoRows(err, cases.ErrNotFound)
		},
	)
}

// insertNote generates the ids itself, so that the stored note needs no second query.
func (s *Service) insertNote(
	ctx context.Context, storeID uuid.UUID, note database.Note, record idempotency.Record,
) (database.Note, error) {
	var err error
	if note.ID, err = uuid.NewV7(); err != nil {
		return database.Note{}, fmt.Errorf("generate note id: %w", err)
	}
	params := sqlc.CreateNoteParams{
		ID:             note.ID,
		CaseID:         note.CaseID,
		StoreID:        storeID,
		AuthorID:       note.AuthorID,
		Kind:           note.Kind,
		Body:           note.Body,
		CallOutcome:    note.CallOutcome,
		IdempotencyKey: record.Key,
		RequestHash:    record.RequestHash,
	}
	for index := range note.Attachments {
		file := &note.Attachments[index]
		file.ID, file.NoteID = uuid.New(), note.ID
		params.AttachmentIDs = append(params.AttachmentIDs, file.ID)
		params.FileNames = append(params.FileNames, file.FileName)
		params.Mimes = append(params.Mimes, file.Mime)
		params.SizesBytes = append(params.SizesBytes, file.SizeBytes)
	}
	if note.CreatedAt, err = s.db.CreateNote(ctx, params); err != nil {
		return database.Note{}, database.ReplaceNoRows(err, cases.ErrNotFound)
	}
	s.events.Publish(event.NewCaseActivity(storeID, note.CaseID))
	return note, nil
}
