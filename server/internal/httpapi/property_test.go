package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tillside/internal/httpapi/openapi"
)

// generatedTextCount texts are generated from the seeds 0 to generatedTextCount-1.
const generatedTextCount = 12

func listUnusualTexts() []string {
	texts := []string{
		"", " ", "\x00", "a\x00bc", "\xff\xfe\xfd", "\xed\xa0\x80", "%", `\`, "'", "\u202eabc", "👍👍👍", "१२३", "-1", "1e9",
		"2147483648", "9223372036854775807", "99999999999999999999", "0000-01-01", "0001-01-01", "9999-12-31", "infinity",
		"0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", uuid.Nil.String(), strings.Repeat("क", 3000),
		base64.RawURLEncoding.EncodeToString([]byte("0000-01-01T00:00:00+23:59 " + uuid.Nil.String())),
	}
	generator := rapid.OneOf(
		rapid.String(),
		rapid.StringMatching(`[cC]?-?[0-9]{1,22}`),
		rapid.Map(rapid.SliceOf(rapid.Byte()), func(content []byte) string { return string(content) }),
	)
	for seed := range generatedTextCount {
		texts = append(texts, generator.Example(seed))
	}
	return texts
}

func listUnusualJSONValues() []any {
	values := []any{
		nil, true, 0, -1, 1.5, math.MaxInt64, []any{nil}, []any{object{}},
		json.RawMessage(`1e400`), json.RawMessage(`"abc\ud800"`), json.RawMessage("\"abc\xff\""),
	}
	for _, text := range listUnusualTexts() {
		values = append(values, text)
	}
	return values
}

func (r response) requireNoServerError(input any) {
	r.t.Helper()
	require.Less(r.t, r.status, http.StatusInternalServerError, "%s for %.200q", r, input)
}

func TestNoBodyValueCausesServerError(t *testing.T) {
	t.Parallel()
	for _, o := range listOperationsWithJSONBody() {
		for name := range o.getBodyProperties() {
			t.Run(o.OperationID+" "+name, func(t *testing.T) {
				t.Parallel()
				manager := signInAgent(t).signInManager()
				samples, _ := manager.createSamples()
				valid := samples[o.OperationID]

				for _, value := range listUnusualJSONValues() {
					values := valid
					values.body = mergeObjects(valid.body, object{name: value})
					actual := manager.sendSample(o, values)

					actual.requireNoServerError(value)
					renewSample(valid, actual)
				}
			})
		}
	}
}

// renewSample replaces the values that a success has used up, so that the next request also
// reaches the database.
func renewSample(values sample, previous response) {
	if values.body["mobile"] != nil {
		values.body["mobile"] = generateMobile()
	}
	if values.body["updated_at"] != nil && previous.status == http.StatusOK {
		values.body["updated_at"] = decodeOK[object](previous)["updated_at"]
	}
}

func TestNoPathValueCausesServerError(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()

	for _, o := range listOperations() {
		for name := range samples[o.OperationID].pathValues {
			for _, text := range listUnusualTexts() {
				values := samples[o.OperationID]
				values.pathValues = maps.Clone(values.pathValues)
				values.pathValues[name] = text

				manager.sendSample(o, values).requireNoServerError(text)
			}
		}
	}
}

func TestNoQueryValueCausesServerError(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()

	for _, o := range listOperations() {
		for _, parameter := range o.Parameters {
			if parameter.Value.In != "query" {
				continue
			}
			for _, text := range listUnusualTexts() {
				values := samples[o.OperationID]
				values.query = url.Values{parameter.Value.Name: {text}}

				manager.sendSample(o, values).requireNoServerError(text)
			}
		}
	}
}

func TestNoHeaderValueCausesServerError(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, trustLoopbackProxy)
	caseID := agent.createCase().ID
	// Go's HTTP client and server both refuse control characters in a header.
	texts := slices.DeleteFunc(listUnusualTexts(), func(text string) bool {
		return strings.ContainsFunc(text, func(character rune) bool { return character < ' ' || character == '\x7f' })
	})

	for _, text := range texts {
		agent.withKey(text).postNote(caseID, object{"body": "Called"}).requireNoServerError(text)
		agent.withTokens(openapi.Tokens{AccessToken: text}).get("/me").requireNoServerError(text)
		agent.withHeader("X-Forwarded-For", text).logIn(agent.Email, agent.Password).requireNoServerError(text)
	}
}

func TestNoFileNameTypeOrContentCausesServerError(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for _, text := range listUnusualTexts() {
		declaration := object{"file_name": text, "mime": text, "size_bytes": 1}
		agent.postNote(caseID, object{"attachments": []object{declaration}}).requireNoServerError(text)

		noteID := agent.createComment(caseID).ID
		agent.uploadUndeclared(noteID, text, []byte("bill")).requireNoServerError(text)
		for _, signature := range []string{"\xff\xd8\xff", "\x89PNG\r\n\x1a\n", "PK\x03\x04", "\xff\xff\xff\xffftypmif1"} {
			agent.uploadUndeclared(noteID, "file", []byte(signature+text)).requireNoServerError(signature + text)
		}
	}
}
