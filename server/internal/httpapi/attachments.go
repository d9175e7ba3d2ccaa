package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"tillside/internal/apperror"
	"tillside/internal/attachment"
	"tillside/internal/database"
	"tillside/internal/filestore"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

func (s *server) UploadAttachment(
	ctx context.Context, request openapi.UploadAttachmentRequestObject,
) (openapi.UploadAttachmentResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	uploaded, err := s.attachments.Upload(ctx, getActor(ctx), attachment.Upload{
		NoteID:       request.ID,
		AttachmentID: validation.NewField(request.Params.AttachmentID),
		FileName:     part.FileName(),
		Content:      part,
	})
	if errors.Is(err, filestore.ErrSourceRead) {
		return nil, convertBodyError(err)
	} else if err != nil {
		return nil, err
	}
	return openapi.UploadAttachment201JSONResponse(convertAttachment(uploaded)), nil
}

func (s *server) DiscardAttachment(
	ctx context.Context, request openapi.DiscardAttachmentRequestObject,
) (openapi.DiscardAttachmentResponseObject, error) {
	return openapi.DiscardAttachment204Response{}, s.attachments.Discard(ctx, getActor(ctx), request.ID)
}

func findFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, validation.NewError("file", apperror.FieldRequired, "is required")
		case err != nil:
			return nil, convertBodyError(err)
		case part.FormName() == "file":
			return part, nil
		}
	}
}

func convertAttachment(summary database.AttachmentSummary) openapi.Attachment {
	return openapi.Attachment{
		ID:           summary.ID,
		NoteID:       summary.NoteID,
		FileName:     summary.FileName,
		Mime:         summary.Mime,
		SizeBytes:    summary.SizeBytes,
		UploadState:  openapi.UploadState(summary.UploadState),
		HasThumbnail: summary.HasThumbnail,
	}
}
