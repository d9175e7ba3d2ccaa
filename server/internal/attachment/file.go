package attachment

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/h2non/filetype"

	"tillside/internal/apperror"
	"tillside/internal/filestore"
	"tillside/internal/validation"
)

// ErrStorage wraps a failure of the attachment directory, such as a full disk or a lost mount.
var ErrStorage = errors.New("attachment storage failed")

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
	// Text formats such as HTML and SVG have no signature, so they get unknownMime.
	fileType, err := filetype.MatchReader(staged.NewReader())
	if err != nil {
		return storedFile{}, fmt.Errorf("detect file type: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, stepTimeout)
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
		mime:         cmp.Or(fileType.MIME.Value, unknownMime),
		sizeBytes:    int(staged.SizeBytes),
		hasThumbnail: len(thumbnail) > 0,
	}, nil
}
