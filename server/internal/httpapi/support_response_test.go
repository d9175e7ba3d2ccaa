package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

type fieldCodes = map[string]openapi.FieldErrorCode

type response struct {
	t       *testing.T
	request *http.Request
	status  int
	header  http.Header
	body    []byte

	wasCompressed bool
}

func (r response) String() string {
	return fmt.Sprintf("%s %.300s: %d %.600s", r.request.Method, r.request.URL.RequestURI(), r.status, r.body)
}

func (r response) requireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, r)
}

func decodeBody[T any](r response, expectedStatus int) T {
	r.t.Helper()
	r.requireStatus(expectedStatus)
	var value T
	require.NoError(r.t, json.Unmarshal(r.body, &value))
	return value
}

func decodeOK[T any](r response) T {
	r.t.Helper()
	return decodeBody[T](r, http.StatusOK)
}

func decodeCreated[T any](r response) T {
	r.t.Helper()
	return decodeBody[T](r, http.StatusCreated)
}

func (r response) requireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	failure := decodeBody[openapi.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, failure.Code, r)
	return failure
}

func (r response) requireFieldErrors(expectedFields fieldCodes) {
	r.t.Helper()
	require.Equal(r.t, &expectedFields, r.requireError(http.StatusUnprocessableEntity, "validation_failed").Fields, r)
}

func countStatuses(responses []response) map[int]int {
	counts := map[int]int{}
	for _, item := range responses {
		counts[item.status]++
	}
	return counts
}

var getContractRouter = sync.OnceValue(func() *chi.Mux {
	router := chi.NewRouter()
	for _, operation := range listOperations() {
		router.Method(operation.method, operation.path, http.NotFoundHandler())
	}
	return router
})

func (r response) assertMatchesContract() {
	r.t.Helper()
	path := getContractRouter().Find(chi.NewRouteContext(), r.request.Method, r.request.URL.EscapedPath())
	if path == "" {
		return
	}
	pathItem := contract.Paths.Value(path)
	route := &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(r.request.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   r.header.Get("Content-Disposition") != "",
		},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.body)), r)
}
