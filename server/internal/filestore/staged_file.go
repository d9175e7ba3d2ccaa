package filestore

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"
)

// StagedFile is a complete temporary file. The caller must defer Discard.
type StagedFile struct {
	// SizeBytes is the length of the content.
	SizeBytes int64

	store  *Store
	file   *os.File
	digest string
}

// Stage streams source to a temporary file and syncs it. It leaves no file behind when it fails,
// for example with ErrTooLarge or ErrSourceRead.
func (s *Store) Stage(source io.Reader, maxBytes int64) (*StagedFile, error) {
	file, err := os.CreateTemp(s.temporaryDirectory, temporaryFilePattern)
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	staged := &StagedFile{store: s, file: file}
	if err := staged.writeContent(source, maxBytes); err != nil {
		staged.Discard()
		return nil, err
	}
	return staged, nil
}

func (f *StagedFile) writeContent(source io.Reader, maxBytes int64) error {
	hash := sha256.New()
	sizeBytes, err := io.Copy(io.MultiWriter(f.file, hash), io.LimitReader(sourceReader{source}, maxBytes+1))
	if err != nil {
		return fmt.Errorf("write temporary file: %w", err)
	}
	if sizeBytes > maxBytes {
		return fmt.Errorf("%w of %d bytes", ErrTooLarge, maxBytes)
	}
	if err := f.file.Sync(); err != nil {
		return fmt.Errorf("sync temporary file: %w", err)
	}
	f.SizeBytes = sizeBytes
	f.digest = hex.EncodeToString(hash.Sum(nil))
	return nil
}

// NewReader returns an independent reader of the content, valid until Discard.
func (f *StagedFile) NewReader() *io.SectionReader {
	return io.NewSectionReader(f.file, 0, f.SizeBytes)
}

// Commit durably stores the file, with thumbnail unless it is empty, and returns the storage path.
func (f *StagedFile) Commit(thumbnail []byte) (string, error) {
	shardPath := path.Join(layoutVersion, f.digest[:2])
	storagePath := path.Join(shardPath, f.digest)
	destination := filepath.Join(f.store.directory, storagePath)

	if err := os.MkdirAll(filepath.Dir(destination), directoryMode); err != nil {
		return "", fmt.Errorf("create shard directory: %w", err)
	}
	if len(thumbnail) > 0 {
		if err := f.store.writeThumbnail(destination+thumbnailSuffix, thumbnail); err != nil {
			return "", err
		}
	}
	if err := os.Rename(f.file.Name(), destination); err != nil {
		return "", fmt.Errorf("rename temporary file: %w", err)
	}
	// The parents are synced too, because the shard directory may be new.
	for _, directory := range []string{shardPath, layoutVersion, "."} {
		if err := syncDirectory(filepath.Join(f.store.directory, directory)); err != nil {
			return "", fmt.Errorf("sync directory: %w", err)
		}
	}
	return storagePath, nil
}

// Discard closes the file and removes it unless it was committed.
func (f *StagedFile) Discard() {
	// The content is already synced, and RemoveTemporaryFiles retries a failed removal.
	_ = f.file.Close()
	_ = os.Remove(f.file.Name())
}

func (s *Store) writeThumbnail(destination string, thumbnail []byte) error {
	staged, err := s.Stage(bytes.NewReader(thumbnail), int64(len(thumbnail)))
	if err != nil {
		return err
	}
	defer staged.Discard()
	if err := os.Rename(staged.file.Name(), destination); err != nil {
		return fmt.Errorf("rename thumbnail: %w", err)
	}
	return nil
}

func syncDirectory(directory string) error {
	file, err := os.Open(filepath.Clean(directory))
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// sourceReader wraps read errors in ErrSourceRead, to distinguish them from disk errors.
type sourceReader struct{ source io.Reader }

func (r sourceReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if err != nil && err != io.EOF {
		return byteCount, fmt.Errorf("%w: %w", ErrSourceRead, err)
	}
	return byteCount, err
}
