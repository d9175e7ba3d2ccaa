// Package attachment receives, serves and discards the files of case notes.
package attachment

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/filestore"
	"tillside/internal/thumbnail"
)

var (
	errNotFound     = apperror.New(apperror.NotFound, "the store has no such attachment")
	errNoteNotFound = apperror.New(apperror.NotFound, "the store has no such note")
)

// Download is an open file, which the caller must close.
type Download struct {
	File     *os.File
	FileName string
	Mime     string
}

// Service applies the attachment rules within the actor's store.
type Service struct {
	db         *database.DB
	files      *filestore.Store
	thumbnails *thumbnail.Generator
	events     *event.Publisher
}

// NewService returns a Service.
func NewService(db *database.DB, files *filestore.Store, events *event.Publisher) *Service {
	return &Service{db: db, files: files, thumbnails: thumbnail.NewGenerator(), events: events}
}

// OpenContent opens the file of an uploaded attachment.
func (s *Service) OpenContent(ctx context.Context, actor auth.Actor, id uuid.UUID) (Download, error) {
	stored, err := s.getAttachment(ctx, actor, id)
	if err != nil {
		return Download{}, err
	}
	if stored.StoragePath == nil {
		return Download{}, apperror.New(apperror.NotFound, "attachment %s has upload_state %s", id, stored.UploadState)
	}
	file, err := s.files.Open(*stored.StoragePath)
	if err != nil {
		return Download{}, fmt.Errorf("%w: open attachment %s: %w", ErrStorage, id, err)
	}
	return Download{File: file, FileName: stored.FileName, Mime: stored.Mime}, nil
}

// OpenThumbnail opens the thumbnail of an uploaded image.
func (s *Service) OpenThumbnail(ctx context.Context, actor auth.Actor, id uuid.UUID) (Download, error) {
	stored, err := s.getAttachment(ctx, actor, id)
	if err != nil {
		return Download{}, err
	}
	if stored.StoragePath == nil || !stored.HasThumbnail {
		return Download{}, apperror.New(apperror.NotFound, "attachment %s has no thumbnail", id)
	}
	file, err := s.files.OpenThumbnail(*stored.StoragePath)
	if err != nil {
		return Download{}, fmt.Errorf("%w: open thumbnail %s: %w", ErrStorage, id, err)
	}
	return Download{File: file, FileName: "thumbnail.jpg", Mime: "image/jpeg"}, nil
}

// Discard deletes an attachment of the actor's own note that never uploaded.
func (s *Service) Discard(ctx context.Context, actor auth.Actor, id uuid.UUID) error {
	stored, err := s.getAttachment(ctx, actor, id)
	if err != nil {
		return err
	}
	caseID, err := s.checkAuthorship(ctx, actor, stored.NoteID)
	if err != nil {
		return err
	}
	rowCount, err := s.db.DeleteAttachmentWithoutFile(ctx, id)
	if err != nil {
		return fmt.Errorf("delete attachment: %w", err)
	}
	if rowCount == 0 {
		return apperror.New(apperror.Forbidden, "attachment %s is uploaded and cannot be discarded", id)
	}
	s.events.Publish(event.NewCaseActivity(actor.StoreID, caseID))
	return nil
}

func (s *Service) getAttachment(ctx context.Context, actor auth.Actor, id uuid.UUID) (sqlc.Attachment, error) {
	stored, err := s.db.GetAttachment(ctx, sqlc.GetAttachmentParams{ID: id, StoreID: actor.StoreID})
	return stored, database.ReplaceNoRows(err, errNotFound)
}

// checkAuthorship returns the case of a note that the actor wrote.
func (s *Service) checkAuthorship(ctx context.Context, actor auth.Actor, noteID uuid.UUID) (caseID uuid.UUID, err error) {
	note, err := s.db.GetNoteAuthorship(ctx, sqlc.GetNoteAuthorshipParams{ID: noteID, StoreID: actor.StoreID})
	switch {
	case err != nil:
		return uuid.Nil, database.ReplaceNoRows(err, errNoteNotFound)
	case note.AuthorID != actor.ID:
		return uuid.Nil, apperror.New(apperror.Forbidden, "only the author may change the attachments of note %s", noteID)
	case note.IsAutomatic:
		return uuid.Nil, apperror.New(apperror.Forbidden, "note %s is automatic and takes no attachments", noteID)
	}
	return note.CaseID, nil
}
