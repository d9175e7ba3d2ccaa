package httpapi

import (
	"context"

	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

func (s *server) ListNotes(
	ctx context.Context, request openapi.ListNotesRequestObject,
) (openapi.ListNotesResponseObject, error) {
	actor := getActor(ctx)
	page, err := s.notes.List(ctx, actor, request.ID, validation.NewField(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListNotes200JSONResponse{Items: convertNotes(page.Items, actor), NextCursor: page.NextCursor}, nil
}

func (s *server) CreateNote(
	ctx context.Context, request openapi.CreateNoteRequestObject,
) (openapi.CreateNoteResponseObject, error) {
	actor := getActor(ctx)
	note, err := s.notes.Create(ctx, actor, request.ID, *request.Body, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateNote201JSONResponse(convertNote(note, actor)), nil
}

func (s *server) ListNoteTemplates(
	ctx context.Context, _ openapi.ListNoteTemplatesRequestObject,
) (openapi.ListNoteTemplatesResponseObject, error) {
	templates, err := s.notes.ListTemplates(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListNoteTemplates200JSONResponse{Items: convertItems(templates, convertNoteTemplate)}, nil
}

func convertNotes(notes []database.Note, actor auth.Actor) []openapi.Note {
	return convertItems(notes, func(note database.Note) openapi.Note { return convertNote(note, actor) })
}

func convertNote(note database.Note, actor auth.Actor) openapi.Note {
	converted := openapi.Note{
		ID:           note.ID,
		CaseID:       note.CaseID,
		AuthorID:     note.AuthorID,
		AuthorName:   note.AuthorName,
		Kind:         openapi.NoteKind(note.Kind),
		Body:         note.Body,
		CreatedAt:    note.CreatedAt.UTC(),
		Attachments:  convertItems(note.Attachments, convertAttachment),
		FromStatus:   (*openapi.CaseStatus)(note.FromStatus),
		ToStatus:     (*openapi.CaseStatus)(note.ToStatus),
		AssigneeID:   note.AssigneeID,
		AssigneeName: note.AssigneeName,
		CallOutcome:  (*openapi.CallOutcome)(note.CallOutcome),
	}
	if note.AuthorID == actor.ID {
		converted.IdempotencyKey = note.IdempotencyKey
	}
	return converted
}

func convertNoteTemplate(template sqlc.NoteTemplate) openapi.NoteTemplate {
	return openapi.NoteTemplate{
		ID:       template.ID,
		Usage:    openapi.NoteTemplateUsage(template.Usage),
		Language: openapi.NoteTemplateLanguage(template.Language),
		Title:    template.Title,
		Body:     template.Body,
	}
}
