package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"slices"
	"strconv"

	"github.com/go-chi/chi/v5"

	"tillside/internal/apperror"
	"tillside/internal/attachment"
	"tillside/internal/database"
	"tillside/internal/httpapi/openapi"
	"tillside/internal/validation"
)

var errRouteNotFound = apperror.New(apperror.NotFound, "the path names no resource")

var statusByCode = map[apperror.Code]int{
	apperror.MalformedRequest:     http.StatusBadRequest,
	apperror.InvalidCredentials:   http.StatusUnauthorized,
	apperror.InvalidToken:         http.StatusUnauthorized,
	apperror.NoStore:              http.StatusForbidden,
	apperror.Forbidden:            http.StatusForbidden,
	apperror.NotFound:             http.StatusNotFound,
	apperror.MethodNotAllowed:     http.StatusMethodNotAllowed,
	apperror.StaleUpdate:          http.StatusConflict,
	apperror.DuplicateMobile:      http.StatusConflict,
	apperror.CaseClosed:           http.StatusConflict,
	apperror.IdempotencyKeyReused: http.StatusConflict,
	apperror.PayloadTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.ValidationFailed:     http.StatusUnprocessableEntity,
	apperror.InvalidTransition:    http.StatusUnprocessableEntity,
	apperror.NoteRequired:         http.StatusUnprocessableEntity,
	apperror.InvalidBarcode:       http.StatusUnprocessableEntity,
	apperror.RateLimited:          http.StatusTooManyRequests,
	apperror.Internal:             http.StatusInternalServerError,
	apperror.Unavailable:          http.StatusServiceUnavailable,
}

// writeError is the only place where an error becomes a response.
func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	// A response that has begun failed because the client disconnected.
	if w.Header().Get("Content-Type") != "" {
		return
	}
	appError, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		appError = classifyFailure(err)
		if !errors.Is(err, context.Canceled) {
			s.options.Logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
		}
	}

	status := statusByCode[appError.Code]
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(convertError(appError)); err != nil {
		s.options.Logger.DebugContext(r.Context(), "error response was not delivered", "route", getRoutePattern(r))
	}
}

// classifyFailure hides the cause from the client, because it can hold SQL and file paths.
func classifyFailure(err error) *apperror.Error {
	switch {
	case errors.Is(err, attachment.ErrStorage):
		return apperror.New(apperror.Unavailable, "attachment storage is unavailable")
	case database.IsUnavailable(err), errors.Is(err, context.Canceled):
		return apperror.New(apperror.Unavailable, "the database is unreachable or the server is overloaded")
	default:
		return apperror.New(apperror.Internal, "internal server error")
	}
}

func (s *server) writeMethodError(w http.ResponseWriter, r *http.Request, routes chi.Routes) {
	for _, method := range apiMethods {
		if routes.Match(chi.NewRouteContext(), method, r.URL.Path) {
			w.Header().Add("Allow", method)
		}
	}
	s.writeError(w, r, apperror.New(apperror.MethodNotAllowed, "the path does not support method %.20s", r.Method))
}

// writeParameterError handles a path id that is not a UUID, and a parameter that is repeated.
func (s *server) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	formatError, isFormatError := errors.AsType[*openapi.InvalidParamFormatError](err)
	switch {
	case !isFormatError:
		err = apperror.New(apperror.MalformedRequest, "%v", err)
	case slices.Contains(chi.RouteContext(r.Context()).URLParams.Keys, formatError.ParamName):
		err = errRouteNotFound
	default:
		err = validation.NewError(formatError.ParamName, apperror.FieldInvalid, "must have one value")
	}
	s.writeError(w, r, err)
}

func (s *server) writeBodyError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, convertBodyError(err))
}

func convertBodyError(err error) error {
	if errors.Is(err, errBodyInterrupted) {
		return errBodyInterrupted
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.PayloadTooLarge, "request body must have at most %d bytes", sizeError.Limit)
	}
	return apperror.New(apperror.MalformedRequest, "request body is malformed: %.200v", err)
}

func convertError(appError *apperror.Error) openapi.Error {
	body := openapi.Error{
		Code:       openapi.ErrorCode(appError.Code),
		Message:    appError.Message,
		CustomerID: appError.CustomerID,
		ResourceID: appError.ResourceID,
	}
	if len(appError.Fields) > 0 {
		fields := make(map[string]openapi.FieldErrorCode, len(appError.Fields))
		for name, code := range appError.Fields {
			fields[name] = openapi.FieldErrorCode(code)
		}
		body.Fields = &fields
	}
	return body
}
