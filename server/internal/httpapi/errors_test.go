package httpapi_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestWrongJSONTypesAreReportedTogetherByField(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()

	for _, o := range listOperationsWithJSONBody() {
		values, expected := samples[o.OperationID], fieldCodes{}
		for name := range o.getBodyProperties() {
			values.body[name], expected[name] = object{}, "invalid"
		}

		manager.sendSample(o, values).requireFieldErrors(expected)
	}
}

func TestMissingRequiredFieldsAreReportedTogether(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()

	for _, o := range listOperationsWithJSONBody() {
		values, expected := samples[o.OperationID], fieldCodes{}
		for _, name := range o.RequestBody.Value.Content["application/json"].Schema.Value.Required {
			delete(values.body, name)
			expected[name] = "required"
		}

		if len(expected) > 0 {
			manager.sendSample(o, values).requireFieldErrors(expected)
		}
	}
}

func TestMalformedOrUnknownPathValueIsNotFound(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()

	for _, o := range listOperations() {
		for name := range samples[o.OperationID].pathValues {
			for _, value := range []string{"undefined", uuid.NewString()} {
				values := samples[o.OperationID]
				values.pathValues = maps.Clone(values.pathValues)
				values.pathValues[name] = value

				manager.sendSample(o, values).requireError(http.StatusNotFound, "not_found")
			}
		}
	}
}

func TestBodyThatIsNoJSONObjectIsMalformed(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for _, body := range []string{"", "{", "name=Asha", "[]", `"text"`, strings.Repeat("[", 20_000)} {
		agent.send(http.MethodPost, "/customers", strings.NewReader(body)).requireError(http.StatusBadRequest, "malformed_request")
	}
}

func TestMalformedQueryIsRefusedInsteadOfIgnored(t *testing.T) {
	t.Parallel()
	signInAgent(t).get("/cases?q=50%").requireError(http.StatusBadRequest, "malformed_request")
}

func TestUnknownPathUsesErrorFormat(t *testing.T) {
	t.Parallel()
	signInAgent(t).get("/orders").requireError(http.StatusNotFound, "not_found")
}

func TestUnsupportedMethodListsAllowedMethods(t *testing.T) {
	t.Parallel()
	actual := signInAgent(t).delete("/cases")

	actual.requireError(http.StatusMethodNotAllowed, "method_not_allowed")
	assert.Equal(t, []string{"GET", "POST"}, actual.header.Values("Allow"))
}

func TestSQLErrorIsLoggedAndHiddenFromClient(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	agent.server.execSQL("DROP TABLE note_templates")
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/note-templates", nil)
	request.Header = agent.header
	recorder := httptest.NewRecorder()

	agent.server.Config.Handler.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, recorder.Body.String())
	assert.Contains(t, agent.server.readLog(), "SQLSTATE 42P01")
}
