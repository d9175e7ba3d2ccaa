package httpapi

import (
	"context"
	"fmt"
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"

	"tillside/internal/attachment"
	"tillside/internal/httpapi/openapi"
)

func (s *server) GetAttachmentContent(
	ctx context.Context, request openapi.GetAttachmentContentRequestObject,
) (openapi.GetAttachmentContentResponseObject, error) {
	download, err := s.attachments.OpenContent(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return downloadResponse{Download: download, progressTimeout: s.options.ProgressTimeout}, nil
}

func (s *server) GetAttachmentThumbnail(
	ctx context.Context, request openapi.GetAttachmentThumbnailRequestObject,
) (openapi.GetAttachmentThumbnailResponseObject, error) {
	download, err := s.attachments.OpenThumbnail(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return downloadResponse{Download: download, progressTimeout: s.options.ProgressTimeout}, nil
}

// downloadResponse streams a file that a browser will save and never execute.
type downloadResponse struct {
	attachment.Download

	progressTimeout time.Duration
}

func (d downloadResponse) VisitGetAttachmentContentResponse(w http.ResponseWriter) error {
	return d.writeFile(w)
}

func (d downloadResponse) VisitGetAttachmentThumbnailResponse(w http.ResponseWriter) error {
	return d.writeFile(w)
}

func (d downloadResponse) writeFile(w http.ResponseWriter) error {
	defer d.File.Close()
	info, err := d.File.Stat()
	if err != nil {
		return fmt.Errorf("%w: %w", attachment.ErrStorage, err)
	}
	header := w.Header()
	header.Set("Content-Type", d.Mime)
	header.Set("Content-Length", strconv.FormatInt(info.Size(), 10))
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.FileName}))
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	_, err = io.Copy(progressWriter{response: w, timeout: d.progressTimeout}, d.File)
	return err
}

// progressWriter renews the write deadline for each chunk, so that only a stalled download fails.
type progressWriter struct {
	response http.ResponseWriter
	timeout  time.Duration
}

func (p progressWriter) Write(chunk []byte) (int, error) {
	if err := http.NewResponseController(p.response).SetWriteDeadline(time.Now().Add(p.timeout)); err != nil {
		return 0, err
	}
	return p.response.Write(chunk)
}
