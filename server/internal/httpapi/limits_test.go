package httpapi_test

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
	"tillside/internal/filestore"
	"tillside/internal/httpapi"
	"tillside/internal/httpapi/openapi"
)

func withShortProgressTimeout(options *httpapi.Options) {
	options.ProgressTimeout = 50 * time.Millisecond
}

// writeRequestHead opens a connection and sends a request up to the start of its body.
func (c client) writeRequestHead(method, path string, contentLength int) net.Conn {
	c.t.Helper()
	connection, err := new(net.Dialer).DialContext(c.t.Context(), "tcp", c.server.Listener.Addr().String())
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))

	var header bytes.Buffer
	require.NoError(c.t, c.header.Write(&header))
	_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n%s\r\n",
		method, path, contentLength, &header)
	require.NoError(c.t, err)
	return connection
}

// writeUpload sends an upload except for its last omittedByteCount bytes.
func (c client) writeUpload(declared openapi.Attachment, omittedByteCount int) net.Conn {
	c.t.Helper()
	body, contentType := encodeMultipart(c.t, "file", "upload.tmp", make([]byte, declared.SizeBytes))
	connection := c.withHeader("Content-Type", contentType).writeRequestHead(http.MethodPost, formatUploadPath(declared), len(body))
	_, err := connection.Write(body[:len(body)-omittedByteCount])
	require.NoError(c.t, err)
	return connection
}

func readStatus(t *testing.T, connection net.Conn) int {
	t.Helper()
	received, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer received.Body.Close()
	return received.StatusCode
}

func TestJSONBodyIsLimitedTo64KB(t *testing.T) {
	t.Parallel()
	agent, body := signInAgent(t), `{"name": "`+strings.Repeat("x", 64<<10)+`"}`
	withUnknownLength := io.MultiReader(strings.NewReader(body))

	agent.send(http.MethodPost, "/customers", strings.NewReader(body)).
		requireError(http.StatusRequestEntityTooLarge, "payload_too_large")
	agent.send(http.MethodPost, "/customers", withUnknownLength).requireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestOversizedUploadIsRefusedBeforeItsBody(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared := agent.declareFile(agent.createCase().ID, "video.mp4", 1)

	connection := agent.writeRequestHead(http.MethodPost, formatUploadPath(declared), 2*maxFileBytes)

	assert.Equal(t, http.StatusRequestEntityTooLarge, readStatus(t, connection))
}

func TestClientThatReadsOnlyAfterUploadingReceivesRefusal(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared := agent.declareFile(agent.createCase().ID, "large.bin", maxFileBytes)
	agent.server.advanceClock(time.Hour)

	assert.Equal(t, http.StatusUnauthorized, readStatus(t, agent.writeUpload(declared, 0)))
}

func TestStalledUploadTimesOutAndStoresNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withShortProgressTimeout)
	declared := agent.declareFile(agent.createCase().ID, "photo.jpg", 20_000)

	assert.Equal(t, http.StatusServiceUnavailable, readStatus(t, agent.writeUpload(declared, 10_000)))
	assert.Empty(t, agent.server.listStoredFiles())
}

type deadlineRecorder struct {
	*httptest.ResponseRecorder

	readDeadlines []time.Time
}

func (r *deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	r.readDeadlines = append(r.readDeadlines, deadline)
	return nil
}

func TestUploadProgressRenewsReadDeadline(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	path := formatUploadPath(agent.declareFile(agent.createCase().ID, "bill.txt", 4))
	body, contentType := encodeMultipart(t, "file", "bill.txt", []byte("bill"))
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, iotest.OneByteReader(bytes.NewReader(body)))
	request.Header = agent.withHeader("Content-Type", contentType).header
	recorder := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}

	agent.server.Config.Handler.ServeHTTP(recorder, request)

	require.GreaterOrEqual(t, len(recorder.readDeadlines), len(body))
	assert.Greater(t, recorder.readDeadlines[len(body)-1], recorder.readDeadlines[0])
}

func TestUploadHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	db, err := database.Open(t.Context(), databasetest.GetURL(sharedDB), database.Options{MaxConnections: 1})
	require.NoError(t, err)
	t.Cleanup(db.Close)
	agent := signInAgent(t, withDatabase(t, db))

	agent.writeUpload(agent.declareFile(agent.createCase().ID, "photo.jpg", 20_000), 10_000)
	agent.server.waitForFileCount(1)

	agent.get("/me").requireStatus(http.StatusOK)
}

func TestInterruptedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	declared := agent.declareFile(caseID, "photo.jpg", 20_000)
	connection := agent.writeUpload(declared, 10_000)
	agent.server.waitForFileCount(1)

	require.NoError(t, connection.Close())

	agent.server.waitForFileCount(0)
	assert.Equal(t, []openapi.Attachment{declared}, agent.listNewestAttachments(caseID))
}

func TestStalledDownloadTimesOut(t *testing.T) {
	t.Parallel()
	uploader := signInAgent(t)
	uploaded := uploader.attachFile(uploader.createCase().ID, "large.bin", make([]byte, maxFileBytes))
	files, err := filestore.New(uploader.server.attachmentDirectory)
	require.NoError(t, err)
	server := startServer(t, withShortProgressTimeout, func(options *httpapi.Options) { options.Files = files })

	server.signInStaff(uploader.storeID, "Divya Nair", "agent").
		writeRequestHead(http.MethodGet, formatAttachmentPath(uploaded)+"/content", 0)

	assert.Eventually(t, func() bool { return strings.Contains(server.readLog(), "/content status=200") }, waitTimeout, pollInterval)
}

func (s *testServer) waitForFileCount(expectedCount int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return len(s.listStoredFiles()) == expectedCount }, waitTimeout, pollInterval)
}
