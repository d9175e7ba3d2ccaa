package attachment

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/validation"
)

// stepTimeout limits each step before and after the transfer. The transfer itself may take as long
// as it makes progress, so the context of an upload has no deadline.
const stepTimeout = 12 * time.Second

// Upload is a file that is being received for a note.
type Upload struct {
	NoteID uuid.UUID
	// AttachmentID names a declared attachment. Without it, one is added under FileName.
	AttachmentID validation.Field[string]
	FileName     string
	Content      io.Reader
}

// Upload stores the file durably and only then records it as uploaded. It holds no database
// connection while it reads the content.
func (s *Service) Upload(ctx context.Context, actor auth.Actor, upload Upload) (database.AttachmentSummary, error) {
	target, err := s.findUploadTarget(ctx, actor, upload)
	if err != nil {
		return database.AttachmentSummary{}, err
	}
	if target.StoragePath != nil {
		return summarizeAttachment(target.Attachment), nil
	}
	file, err := s.storeFile(ctx, upload.Content, target.SizeBytes)
	if err != nil {
		return database.AttachmentSummary{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, stepTimeout)
	defer cancel()
	var stored sqlc.Attachment
	if upload.AttachmentID.IsPresent {
		stored, err = s.markUploaded(ctx, actor, target.ID, file)
	} else {
		stored, err = s.insertAttachment(ctx, target.Attachment, file)
	}
	if err != nil {
		return database.AttachmentSummary{}, err
	}
	s.events.Publish(event.NewCaseActivity(actor.StoreID, target.caseID))
	return summarizeAttachment(stored), nil
}

// uploadTarget is a declared attachment, or the note and file name of a new one.
type uploadTarget struct {
	sqlc.Attachment

	caseID uuid.UUID
}

func (s *Service) findUploadTarget(ctx context.Context, actor auth.Actor, upload Upload) (target uploadTarget, err error) {
	ctx, cancel := context.WithTimeout(ctx, stepTimeout)
	defer cancel()
	if target.caseID, err = s.checkAuthorship(ctx, actor, upload.NoteID); err != nil {
		return target, err
	}

	var validator validation.Validator
	if !upload.AttachmentID.IsPresent {
		target.NoteID = upload.NoteID
		target.FileName = validator.ReadText("file_name", validation.NewField(&upload.FileName), 1, maxFileNameLength)
		if err := validator.Err(); err != nil {
			return target, err
		}
		return target, checkAttachmentCount(ctx, s.db.Queries, upload.NoteID)
	}

	id := validator.ReadUUID("attachment_id", upload.AttachmentID)
	if err := validator.Err(); err != nil {
		return target, err
	}
	target.Attachment, err = s.getAttachment(ctx, actor, id)
	if err == nil && target.NoteID != upload.NoteID {
		return target, errNotFound
	}
	return target, err
}

func (s *Service) markUploaded(ctx context.Context, actor auth.Actor, id uuid.UUID, file storedFile) (sqlc.Attachment, error) {
	stored, err := s.db.MarkAttachmentUploaded(ctx, sqlc.MarkAttachmentUploadedParams{
		ID: id, Mime: file.mime, StoragePath: file.storagePath, HasThumbnail: file.hasThumbnail,
	})
	if database.IsNoRows(err) {
		// A concurrent request uploaded or discarded it first.
		return s.getAttachment(ctx, actor, id)
	}
	return stored, err
}

func (s *Service) insertAttachment(ctx context.Context, target sqlc.Attachment, file storedFile) (sqlc.Attachment, error) {
	var stored sqlc.Attachment
	err := s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) (err error) {
		if err := queries.LockNote(ctx, target.NoteID); err != nil {
			return err
		}
		if err := checkAttachmentCount(ctx, queries, target.NoteID); err != nil {
			return err
		}
		stored, err = queries.CreateAttachment(ctx, sqlc.CreateAttachmentParams{
			NoteID:       target.NoteID,
			FileName:     target.FileName,
			Mime:         file.mime,
			SizeBytes:    file.sizeBytes,
			StoragePath:  file.storagePath,
			HasThumbnail: file.hasThumbnail,
		})
		return err
	})
	return stored, err
}

func checkAttachmentCount(ctx context.Context, queries *sqlc.Queries, noteID uuid.UUID) error {
	count, err := queries.CountAttachments(ctx, noteID)
	if err == nil && count >= maxCountPerNote {
		return validation.NewError("file", apperror.FieldTooMany, "exceeds the limit of %d for one note", maxCountPerNote)
	}
	return err
}

func summarizeAttachment(stored sqlc.Attachment) database.AttachmentSummary {
	return database.AttachmentSummary{
		ID:           stored.ID,
		NoteID:       stored.NoteID,
		FileName:     stored.FileName,
		Mime:         stored.Mime,
		SizeBytes:    stored.SizeBytes,
		UploadState:  stored.UploadState,
		HasThumbnail: stored.HasThumbnail,
	}
}
