package attachment

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http" //nolint:depguard // DetectContentType involves no HTTP type.
	"strings"
	"time"

	"github.com/h2non/filetype"

	"tillside/internal/apperror"
	"tillside/internal/filestore"
	"tillside/internal/validation"
)

// thumbnailWaitTimeout leaves time to decode and sync before the app's timeout of 15 seconds.
const thumbnailWaitTimeout = 9 * time.Second

// ErrStorage wraps a failure of the attachment directory, such as a full disk or a lost mount.
var ErrStorage = errors.New("attachment storage failed")

// signatureBytes is the length of the prefix that filetype needs for Office documents.
const signatureBytes = 8192

type storedFile struct {
	storagePath  string
	mime         string
	sizeBytes    int
	hasThumbnail bool
}

// storeFile streams content to the file store. declaredSizeBytes is 0 if no size was declared.
func (s *Service) storeFile(ctx context.Context, content io.Reader, declaredSizeBytes int) (storedFile, error) {
	staged, err := s.files.Stage(content, MaxSizeBytes)
	switch {
	case errors.Is(err, filestore.ErrTooLarge):
		return storedFile{}, apperror.New(apperror.PayloadTooLarge, "file must have at most %d bytes", MaxSizeBytes)
	case errors.Is(err, filestore.ErrSourceRead):
		return storedFile{}, err
	case err != nil:
		return storedFile{}, fmt.Errorf("%w: %w", ErrStorage, err)
	}
	defer staged.Discard()

	if err := checkSize(int(staged.SizeBytes), declaredSizeBytes); err != nil {
		return storedFile{}, err
	}
	file, err := s.commitFile(ctx, staged)
	if err != nil {
		return storedFile{}, fmt.Errorf("%w: %w", ErrStorage, err)
	}
	return file, nil
}

func checkSize(sizeBytes, declaredSizeBytes int) error {
	if sizeBytes == 0 {
		return validation.NewError("file", apperror.FieldOutOfRange, "must have at least 1 byte, got 0")
	}
	if declaredSizeBytes != 0 && sizeBytes != declaredSizeBytes {
		return validation.NewError("file", apperror.FieldInvalid,
			"must have the declared %d bytes, got %d", declaredSizeBytes, sizeBytes)
	}
	return nil
}

func (s *Service) commitFile(ctx context.Context, staged *filestore.StagedFile) (storedFile, error) {
	mime, err := detectMime(staged.NewReader())
	if err != nil {
		return storedFile{}, fmt.Errorf("detect file type: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, thumbnailWaitTimeout)
	defer cancel()
	thumbnail, err := s.thumbnails.Generate(ctx, staged.NewReader())
	if err != nil {
		return storedFile{}, fmt.Errorf("generate thumbnail: %w", err)
	}
	storagePath, err := staged.Commit(thumbnail)
	if err != nil {
		return storedFile{}, fmt.Errorf("commit file: %w", err)
	}
	return storedFile{
		storagePath:  storagePath,
		mime:         mime,
		sizeBytes:    int(staged.SizeBytes),
		hasThumbnail: len(thumbnail) > 0,
	}, nil
}

// detectMime reports all text as text/plain, so that a browser renders neither HTML nor SVG.
func detectMime(content io.Reader) (string, error) {
	prefix, err := io.ReadAll(io.LimitReader(content, signatureBytes))
	if err != nil {
		return "", err
	}
	fileType, err := filetype.Match(prefix)
	if fileType == filetype.Unknown && strings.HasPrefix(http.DetectContentType(prefix), "text/") {
		return "text/plain", err
	}
	return cmp.Or(fileType.MIME.Value, unknownMime), err
}
