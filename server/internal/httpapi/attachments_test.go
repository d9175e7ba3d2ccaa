package httpapi_test

import (
	"bytes"
	"crypto/sha256"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

const maxFileBytes = 10_485_760

func (c client) listNewestAttachments(caseID uuid.UUID) []openapi.Attachment {
	c.t.Helper()
	return c.getCase(caseID).Notes[0].Attachments
}

func (c client) downloadContent(attachment openapi.Attachment) response {
	c.t.Helper()
	download := c.get(formatAttachmentPath(attachment) + "/content")
	download.requireStatus(http.StatusOK)
	return download
}

func TestUploadDetectsTypeAndMarksAttachmentUploaded(t *testing.T) {
	t.Parallel()
	agent, photo := signInAgent(t), encodeJPEG(t, 80, 60)
	caseID := agent.createCase().ID
	expected := agent.declareFile(caseID, "photo", len(photo))

	actual := decodeCreated[openapi.Attachment](agent.uploadDeclared(expected, photo))

	expected.UploadState, expected.Mime, expected.HasThumbnail = "uploaded", "image/jpeg", true
	assert.Equal(t, expected, actual)
	assert.Equal(t, []openapi.Attachment{expected}, agent.listNewestAttachments(caseID))
}

func TestUploadWithoutAttachmentIDAddsAttachment(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	note := agent.createComment(agent.createCase().ID)

	actual := decodeCreated[openapi.Attachment](agent.uploadUndeclared(note.ID, "बिल 50%.pdf", []byte("%PDF-1.7")))

	assert.Equal(t, []openapi.Attachment{{
		ID: actual.ID, NoteID: note.ID, FileName: "बिल 50%.pdf", Mime: "application/pdf", SizeBytes: 8, UploadState: "uploaded",
	}}, agent.listNewestAttachments(note.CaseID))
}

func TestFileOfExactly10MBRoundTrips(t *testing.T) {
	t.Parallel()
	agent, content := signInAgent(t), bytes.Repeat([]byte("0123456789"), maxFileBytes/10)

	uploaded := agent.attachFile(agent.createCase().ID, "large.bin", content)

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(agent.downloadContent(uploaded).body))
}

func TestRefusedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	declared := agent.declareFile(caseID, "bill.txt", 4)

	agent.uploadDeclared(declared, []byte("abc")).requireFieldErrors(fieldCodes{"file": "invalid"})
	agent.uploadDeclared(declared, []byte("abcde")).requireFieldErrors(fieldCodes{"file": "invalid"})
	agent.uploadUndeclared(declared.NoteID, "empty.txt", nil).requireFieldErrors(fieldCodes{"file": "out_of_range"})
	agent.uploadUndeclared(declared.NoteID, "", []byte("abc")).requireFieldErrors(fieldCodes{"file_name": "required"})
	agent.uploadUndeclared(declared.NoteID, "large.bin", make([]byte, maxFileBytes+1)).
		requireError(http.StatusRequestEntityTooLarge, "payload_too_large")

	assert.Equal(t, []openapi.Attachment{declared}, agent.listNewestAttachments(caseID))
	assert.Empty(t, agent.server.listStoredFiles())
}

func TestUploadNeedsCompleteMultipartFile(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	path := formatUploadPath(agent.declareFile(agent.createCase().ID, "bill.txt", 4))

	agent.post(path, object{"file": "bill"}).requireError(http.StatusBadRequest, "malformed_request")

	body, contentType := encodeMultipart(t, "document", "bill.txt", []byte("bill"))
	agent.withHeader("Content-Type", contentType).send(http.MethodPost, path, bytes.NewReader(body)).
		requireFieldErrors(fieldCodes{"file": "required"})

	body, contentType = encodeMultipart(t, "file", "bill.txt", []byte("bill"))
	agent.withHeader("Content-Type", contentType).send(http.MethodPost, path, bytes.NewReader(body[:len(body)-20])).
		requireError(http.StatusBadRequest, "malformed_request")
}

func TestRepeatedUploadChangesNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	expected := agent.attachFile(agent.createCase().ID, "bill.txt", []byte("bill"))

	actual := decodeCreated[openapi.Attachment](agent.uploadDeclared(expected, []byte("fake")))

	assert.Equal(t, expected, actual)
	assert.Equal(t, "bill", string(agent.downloadContent(actual).body))
}

func TestUploadSucceedsAfterAttachmentWasMarkedFailed(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared := agent.declareFile(agent.createCase().ID, "bill.txt", 4)
	agent.server.execSQL("UPDATE attachments SET upload_state = 'failed' WHERE id = $1", declared.ID)

	actual := decodeCreated[openapi.Attachment](agent.uploadDeclared(declared, []byte("bill")))

	assert.Equal(t, openapi.UploadStateUploaded, actual.UploadState)
}

func TestOnlyAuthorChangesAttachments(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared, manager := agent.declareFile(agent.createCase().ID, "bill.txt", 4), agent.signInManager()

	manager.uploadDeclared(declared, []byte("bill")).requireError(http.StatusForbidden, "forbidden")
	manager.delete(formatAttachmentPath(declared)).requireError(http.StatusForbidden, "forbidden")
}

func TestAttachmentIsNotFoundUnderAnotherNote(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	declared := agent.signInColleague().declareFile(caseID, "bill.txt", 4)
	declared.NoteID = agent.createComment(caseID).ID

	agent.uploadDeclared(declared, []byte("bill")).requireError(http.StatusNotFound, "not_found")
}

func TestAutomaticNoteTakesNoFile(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := decodeOK[openapi.CaseDetail](agent.postStatus(agent.createCase().ID, object{"status": "on_hold"}))

	agent.uploadUndeclared(detail.Notes[0].ID, "bill.txt", []byte("bill")).requireError(http.StatusForbidden, "forbidden")
}

func TestPendingAttachmentCanBeDiscarded(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	agent.delete(formatAttachmentPath(agent.declareFile(caseID, "bill.txt", 4))).requireStatus(http.StatusNoContent)

	assert.Empty(t, agent.listNewestAttachments(caseID))
}

func TestUploadedAttachmentCannotBeDiscarded(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	uploaded := agent.attachFile(agent.createCase().ID, "bill.txt", []byte("bill"))

	agent.delete(formatAttachmentPath(uploaded)).requireError(http.StatusForbidden, "forbidden")
}

func TestFailedFileWriteLeavesAttachmentPending(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	declared := agent.declareFile(caseID, "bill.txt", 4)
	// A regular file where the store needs a directory makes the write fail, also for root.
	conflictingPath := filepath.Join(agent.server.attachmentDirectory, "v1")
	require.NoError(t, os.WriteFile(conflictingPath, nil, 0o600))

	agent.uploadDeclared(declared, []byte("bill")).requireError(http.StatusServiceUnavailable, "unavailable")

	require.NoError(t, os.Remove(conflictingPath))
	assert.Empty(t, agent.server.listStoredFiles())
	assert.Equal(t, []openapi.Attachment{declared}, agent.listNewestAttachments(caseID))
	agent.uploadDeclared(declared, []byte("bill")).requireStatus(http.StatusCreated)
}
