package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"tillside/internal/apperror"
	"tillside/internal/attachment"
)

const (
	loginRoute  = "/auth/login"
	uploadRoute = "/notes/{id}/attachments"

	maxJSONBodyBytes = 64 << 10
	// The allowance covers multipart boundaries and headers.
	maxUploadBodyBytes = attachment.MaxSizeBytes + 64<<10

	// requestTimeout is below the app's 15 seconds, so that the app receives the 503.
	requestTimeout = 13 * time.Second
)

// errBodyInterrupted is not a 400, because the same request can succeed on a better connection.
var errBodyInterrupted = apperror.New(apperror.Unavailable, "request body was interrupted or timed out")

func (s *server) limitRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := getRoutePattern(r)
		maxBodyBytes := int64(maxJSONBodyBytes)
		if route == uploadRoute {
			maxBodyBytes = maxUploadBodyBytes
		}
		if r.ContentLength > maxBodyBytes {
			w.Header().Set("Connection", "close")
			s.writeError(w, r, convertBodyError(&http.MaxBytesError{Limit: maxBodyBytes}))
			return
		}

		// A cancelled query loses its connection, and a write cancelled during its commit loses its
		// event. Only a login, which queues for bcrypt, is cancelled when its client disconnects.
		ctx := r.Context()
		if route != loginRoute {
			ctx = context.WithoutCancel(ctx)
		}
		if route == uploadRoute {
			s.serveUpload(ctx, next, w, r)
		} else {
			s.serveWithTimeout(ctx, next, w, r)
		}
	})
}

func (s *server) serveWithTimeout(ctx context.Context, next http.Handler, w http.ResponseWriter, r *http.Request) {
	deadline := time.Now().Add(requestTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	r = r.WithContext(ctx)

	// A deadline fails only on a closed connection, which the next read or write reports.
	connection := http.NewResponseController(w)
	_ = connection.SetWriteDeadline(deadline.Add(s.options.ProgressTimeout))
	if r.ContentLength != 0 {
		_ = connection.SetReadDeadline(deadline)
		r.Body = http.MaxBytesReader(w, requestBody{ReadCloser: r.Body}, maxJSONBodyBytes)
	}
	next.ServeHTTP(w, r)
}

// serveUpload limits the time without progress, because 10 MB can take minutes on store Wi-Fi.
func (s *server) serveUpload(ctx context.Context, next http.Handler, w http.ResponseWriter, r *http.Request) {
	connection := http.NewResponseController(w)
	extendDeadline := func() { _ = connection.SetReadDeadline(time.Now().Add(s.options.ProgressTimeout)) }
	r = r.WithContext(ctx)
	r.Body = http.MaxBytesReader(w, requestBody{ReadCloser: r.Body, beforeRead: extendDeadline}, maxUploadBodyBytes)
	next.ServeHTTP(w, r)

	// A phone reads the response only after it has sent the whole body. Closing the connection
	// early would turn a refusal, such as an expired token, into a network error.
	_, _ = io.Copy(io.Discard, r.Body)
	_ = connection.SetWriteDeadline(time.Now().Add(requestTimeout))
}

// requestBody distinguishes transport errors from the errors of a malformed body.
type requestBody struct {
	io.ReadCloser

	beforeRead func()
}

func (b requestBody) Read(buffer []byte) (int, error) {
	if b.beforeRead != nil {
		b.beforeRead()
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = errBodyInterrupted
	}
	return byteCount, err
}
