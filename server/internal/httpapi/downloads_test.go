package httpapi_test

import (
	"bytes"
	"image/jpeg"
	"mime"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDownloadKeepsOriginalFileName(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for _, fileName := range []string{"बिल 50%.pdf", `say "hi"; x=1.txt`, "../../up.txt", "line\r\nbreak.txt"} {
		download := agent.downloadContent(agent.attachFile(caseID, fileName, []byte("bill")))

		disposition, parameters, err := mime.ParseMediaType(download.header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, "attachment", disposition)
		assert.Equal(t, map[string]string{"filename": fileName}, parameters)
		assert.Equal(t, fileName, agent.listNewestAttachments(caseID)[0].FileName)
	}
}

func TestDownloadedMarkupCannotExecute(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for fileName, content := range map[string]string{"page.html": "<html><script></script>", "logo.svg": "<svg></svg>"} {
		header := agent.downloadContent(agent.attachFile(caseID, fileName, []byte(content))).header

		assert.Equal(t, "text/plain", header.Get("Content-Type"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
	}
}

func TestColleagueDownloadsSmallThumbnail(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	photo := agent.attachFile(agent.createCase().ID, "photo.jpg", encodeJPEG(t, 800, 600))

	download := agent.signInColleague().get(formatAttachmentPath(photo) + "/thumbnail")

	download.requireStatus(http.StatusOK)
	size, err := jpeg.DecodeConfig(bytes.NewReader(download.body))
	require.NoError(t, err)
	assert.Less(t, size.Width, 800)
}

func TestUndecodableImageIsStoredWithoutThumbnail(t *testing.T) {
	t.Parallel()
	agent, content := signInAgent(t), []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

	uploaded := agent.attachFile(agent.createCase().ID, "photo.heic", content)

	assert.False(t, uploaded.HasThumbnail)
	assert.Equal(t, content, agent.downloadContent(uploaded).body)
	agent.get(formatAttachmentPath(uploaded)+"/thumbnail").requireError(http.StatusNotFound, "not_found")
}

func TestPendingAttachmentHasNoContent(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared := agent.declareFile(agent.createCase().ID, "bill.txt", 4)

	agent.get(formatAttachmentPath(declared)+"/content").requireError(http.StatusNotFound, "not_found")
}
