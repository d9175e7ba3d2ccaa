package httpapi_test

import (
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
	"tillside/internal/event"
	"tillside/internal/filestore"
	"tillside/internal/httpapi"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// clockStart is 00:30 on 9 January in the stores' time zone, while it is still 8 January in UTC.
var clockStart = time.Date(2027, time.January, 8, 19, 0, 0, 0, time.UTC)

type testServer struct {
	*httptest.Server

	t                   *testing.T
	db                  *database.DB
	broker              *event.Broker
	attachmentDirectory string
	logPath             string
	elapsedTime         atomic.Int64
}

type serverOption func(*httpapi.Options)

func startServer(t *testing.T, overrides ...serverOption) *testServer {
	t.Helper()
	server := &testServer{t: t, attachmentDirectory: t.TempDir(), logPath: filepath.Join(t.TempDir(), "log")}
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	files, err := filestore.New(server.attachmentDirectory)
	require.NoError(t, err)

	options := httpapi.Options{
		DB:        sharedDB,
		Events:    sharedBroker,
		Files:     files,
		Logger:    slog.New(slog.NewTextHandler(logFile, nil)),
		JWTSecret: []byte(rand.Text() + rand.Text()),
		Now:       func() time.Time { return clockStart.Add(time.Duration(server.elapsedTime.Load())) },
	}
	for _, override := range overrides {
		override(&options)
	}
	handler, err := httpapi.NewHandler(options)
	require.NoError(t, err)

	server.Server, server.db, server.broker = httptest.NewServer(handler), options.DB, options.Events
	t.Cleanup(func() {
		server.Close()
		assert.NoError(t, logFile.Close())
	})
	return server
}

// withDatabase gives the server another database and its own event broker.
func withDatabase(t *testing.T, db *database.DB) serverOption {
	t.Helper()
	broker, err := event.StartBroker(t.Context(), db.Pool, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(broker.Close)
	return func(options *httpapi.Options) { options.DB, options.Events = db, broker }
}

// withOwnDatabase is for tests that depend on data that all stores share.
func withOwnDatabase(t *testing.T) serverOption {
	t.Helper()
	return withDatabase(t, databasetest.New(t))
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.elapsedTime.Add(int64(duration))
}

func (s *testServer) execSQL(statement string, arguments ...any) {
	s.t.Helper()
	databasetest.Exec(s.t, s.db, statement, arguments...)
}

func (s *testServer) readLog() string {
	s.t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

func (s *testServer) listStoredFiles() []string {
	s.t.Helper()
	var paths []string
	require.NoError(s.t, filepath.WalkDir(s.attachmentDirectory, func(path string, entry os.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
