package filestore

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testMaxBytes = 16

func createTestStore(t *testing.T) *Store {
	t.Helper()
	store, err := New(filepath.Join(t.TempDir(), "attachments"))
	require.NoError(t, err)
	return store
}

func stageContent(t *testing.T, store *Store, content string) *StagedFile {
	t.Helper()
	staged, err := store.Stage(strings.NewReader(content), testMaxBytes)
	require.NoError(t, err)
	t.Cleanup(staged.Discard)
	return staged
}

func commitContent(t *testing.T, store *Store, content string, thumbnail []byte) string {
	t.Helper()
	staged := stageContent(t, store, content)
	defer staged.Discard()
	storagePath, err := staged.Commit(thumbnail)
	require.NoError(t, err)
	return storagePath
}

func readContent(t *testing.T, openFile func(string) (*os.File, error), storagePath string) string {
	t.Helper()
	file, err := openFile(storagePath)
	require.NoError(t, err)
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	return string(content)
}

func listFiles(t *testing.T, store *Store) []string {
	t.Helper()
	var paths []string
	require.NoError(t, fs.WalkDir(os.DirFS(store.directory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func TestCommitStoresTheFileUnderItsDigest(t *testing.T) {
	store := createTestStore(t)

	storagePath := commitContent(t, store, "abc", nil)

	assert.Equal(t, "v1/ba/ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", storagePath)
	assert.Equal(t, []string{storagePath}, listFiles(t, store))
}

func TestCommitStoresTheThumbnail(t *testing.T) {
	store := createTestStore(t)

	storagePath := commitContent(t, store, "photo", []byte("preview"))

	assert.Equal(t, "photo", readContent(t, store.Open, storagePath))
	assert.Equal(t, "preview", readContent(t, store.OpenThumbnail, storagePath))
}

func TestTwoInstancesCommitTheSameContent(t *testing.T) {
	firstStore := createTestStore(t)
	secondStore, err := New(firstStore.directory)
	require.NoError(t, err)
	staged := stageContent(t, firstStore, "receipt")
	expectedPath := commitContent(t, secondStore, "receipt", nil)

	actualPath, err := staged.Commit(nil)

	require.NoError(t, err)
	assert.Equal(t, expectedPath, actualPath)
	assert.Equal(t, "receipt", readContent(t, secondStore.Open, actualPath))
}

func TestStageAcceptsContentAtTheSizeLimit(t *testing.T) {
	content := strings.Repeat("x", testMaxBytes)

	staged := stageContent(t, createTestStore(t), content)

	assert.EqualValues(t, testMaxBytes, staged.SizeBytes)
	assert.NoError(t, iotest.TestReader(staged.NewReader(), []byte(content)))
}

func TestStageRejectsOneByteOverTheSizeLimit(t *testing.T) {
	store := createTestStore(t)

	_, err := store.Stage(strings.NewReader(strings.Repeat("x", testMaxBytes+1)), testMaxBytes)

	require.ErrorIs(t, err, ErrTooLarge)
	assert.Empty(t, listFiles(t, store))
}

func TestStageRemovesAnInterruptedUpload(t *testing.T) {
	store := createTestStore(t)
	source := io.MultiReader(strings.NewReader("half"), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := store.Stage(source, testMaxBytes)

	require.ErrorIs(t, err, ErrSourceRead)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Empty(t, listFiles(t, store))
}

func TestDiscardRemovesAnUncommittedFile(t *testing.T) {
	store := createTestStore(t)

	stageContent(t, store, "receipt").Discard()

	assert.Empty(t, listFiles(t, store))
}

func TestOpenRejectsAPathOutsideTheDirectory(t *testing.T) {
	store := createTestStore(t)
	require.NoError(t, os.WriteFile(filepath.Join(store.directory, "..", "sibling"), nil, 0o600))

	_, err := store.Open("../sibling")

	assert.ErrorContains(t, err, "escapes")
}

func TestCheckReadinessFailsWithoutTheDirectory(t *testing.T) {
	store := createTestStore(t)
	require.NoError(t, os.RemoveAll(store.directory))

	assert.ErrorContains(t, store.CheckReadiness(), "not writable")
}

func TestRemoveTemporaryFilesKeepsStoredFiles(t *testing.T) {
	store := createTestStore(t)
	storagePath := commitContent(t, store, "stored", nil)
	stageContent(t, store, "abandoned")

	removedCount, err := store.RemoveTemporaryFiles(time.Now().Add(time.Hour))

	require.NoError(t, err)
	assert.EqualValues(t, 1, removedCount)
	assert.Equal(t, []string{storagePath}, listFiles(t, store))
}

func TestRemoveTemporaryFilesKeepsAnUploadInProgress(t *testing.T) {
	store := createTestStore(t)
	stageContent(t, store, "in progress")

	_, err := store.RemoveTemporaryFiles(time.Now().Add(-time.Hour))

	require.NoError(t, err)
	assert.Len(t, listFiles(t, store), 1)
}
