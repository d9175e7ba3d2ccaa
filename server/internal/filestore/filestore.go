// Package filestore keeps attachment files in a directory that several server instances may share.
//
// A stored file is named after the SHA-256 of its content. A retried or concurrent upload therefore
// never replaces a file with different bytes, and instances need no lock.
package filestore

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"time"
)

const (
	// layoutVersion is the first segment of every storage path.
	layoutVersion          = "v1"
	temporaryDirectoryName = "tmp"
	temporaryFilePattern   = "upload-*"
	thumbnailSuffix        = ".thumbnail.jpg"
	directoryMode          = 0o700
)

var (
	// ErrTooLarge reports a source that exceeds the size limit.
	ErrTooLarge = errors.New("file exceeds the size limit")
	// ErrSourceRead wraps an error of the source reader, such as an interrupted upload.
	ErrSourceRead = errors.New("read source")
)

// Store reads and writes the files of one attachment directory.
type Store struct {
	directory          string
	temporaryDirectory string
}

// New creates directory if it is absent and checks that it is writable.
func New(directory string) (*Store, error) {
	store := &Store{directory: directory, temporaryDirectory: filepath.Join(directory, temporaryDirectoryName)}
	if err := os.MkdirAll(store.temporaryDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create attachment directory: %w", err)
	}
	if err := store.CheckReadiness(); err != nil {
		return nil, err
	}
	return store, nil
}

// Open opens the file at a storagePath that StagedFile.Commit returned.
func (s *Store) Open(storagePath string) (*os.File, error) {
	file, err := os.OpenInRoot(s.directory, filepath.FromSlash(storagePath))
	if err != nil {
		return nil, fmt.Errorf("open stored file: %w", err)
	}
	return file, nil
}

// OpenThumbnail opens the thumbnail that was committed with the file at storagePath.
func (s *Store) OpenThumbnail(storagePath string) (*os.File, error) {
	return s.Open(storagePath + thumbnailSuffix)
}

// CheckReadiness fails if the directory is missing or read-only. A full disk passes, because it
// affects every instance at once and breaks only uploads.
func (s *Store) CheckReadiness() error {
	file, err := os.CreateTemp(s.temporaryDirectory, temporaryFilePattern)
	if isNoSpace(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("attachment directory is not writable: %w", err)
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

// RemoveTemporaryFiles removes the temporary files last written before cutoff and returns their count.
func (s *Store) RemoveTemporaryFiles(cutoff time.Time) (int64, error) {
	entries, err := os.ReadDir(s.temporaryDirectory)
	if err != nil {
		return 0, fmt.Errorf("list temporary files: %w", err)
	}
	var removedCount int64
	for _, entry := range entries {
		if isTemporary, _ := filepath.Match(temporaryFilePattern, entry.Name()); !isTemporary {
			continue
		}
		// Another process can commit or remove the file at any point, so ErrNotExist is expected.
		isRemoved, err := s.removeIfOlder(entry, cutoff)
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return removedCount, fmt.Errorf("remove temporary file: %w", err)
		}
		if isRemoved {
			removedCount++
		}
	}
	return removedCount, nil
}

func (s *Store) removeIfOlder(entry fs.DirEntry, cutoff time.Time) (bool, error) {
	info, err := entry.Info()
	if err != nil || !info.ModTime().Before(cutoff) {
		return false, err
	}
	err = os.Remove(filepath.Join(s.temporaryDirectory, entry.Name()))
	return err == nil, err
}

func isNoSpace(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}
