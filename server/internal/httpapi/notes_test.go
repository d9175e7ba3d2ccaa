package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

func TestCreatedNoteEqualsItsTimelineEntry(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	files := []object{buildDeclaration("z.txt", 3), buildDeclaration("a.txt", 1), buildDeclaration("m.txt", 2)}

	created := decodeCreated[openapi.Note](agent.withKey("note-1").postNote(caseID, object{"body": " Bills ", "attachments": files}))

	assert.Equal(t, "Bills", created.Body)
	assert.Equal(t, []string{"z.txt", "a.txt", "m.txt"},
		mapItems(created.Attachments, func(file openapi.Attachment) string { return file.FileName }))
	assert.Equal(t, []openapi.Note{created}, agent.getCase(caseID).Notes)
}

func TestNoteMayBeFilesAlone(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	assert.Equal(t, openapi.UploadStatePending, agent.declareFile(agent.createCase().ID, "photo.jpg", 10).UploadState)
}

func TestCallOutcomeMakesACallNote(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for _, outcome := range []openapi.CallOutcome{"reached", "no_answer", "call_back_later"} {
		agent.postNote(caseID, object{"call_outcome": outcome}).requireStatus(http.StatusCreated)

		newest := agent.getCase(caseID).Notes[0]
		assert.Equal(t, openapi.NoteKindCall, newest.Kind)
		assert.Equal(t, &outcome, newest.CallOutcome)
	}
}

func TestNoteNamesInvalidFields(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for _, test := range []struct {
		body     object
		expected fieldCodes
	}{
		{object{"body": " \x00"}, fieldCodes{"body": "required"}},
		{object{"body": strings.Repeat("क", 2001), "call_outcome": "busy"}, fieldCodes{"body": "too_long", "call_outcome": "invalid"}},
		{object{"attachments": slices.Repeat([]object{buildDeclaration("a.txt", 1)}, 6)}, fieldCodes{"attachments": "too_many"}},
		{
			object{"attachments": []object{buildDeclaration("", 0), buildDeclaration("big.bin", maxFileBytes+1)}},
			fieldCodes{
				"attachments[0].file_name":  "required",
				"attachments[0].size_bytes": "out_of_range",
				"attachments[1].size_bytes": "out_of_range",
			},
		},
		{
			object{"attachments": []object{{"file_name": "a.txt", "mime": 1, "size_bytes": "1"}}},
			fieldCodes{"attachments[0].mime": "invalid", "attachments[0].size_bytes": "invalid"},
		},
	} {
		agent.postNote(caseID, test.body).requireFieldErrors(test.expected)
	}
}

func TestTimelineContinuesFromCaseDetail(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID
	agent.server.execSQL(`INSERT INTO case_notes (case_id, author_id, body, created_at)
		SELECT $1, $2, number::text, now() + number * interval '1 second' FROM generate_series(1, 32) AS number`, caseID, agent.ID)

	detail := agent.getCase(caseID)
	require.NotNil(t, detail.NotesNextCursor)
	rest := decodeOK[openapi.NoteList](agent.get(formatCasePath(caseID) + "/notes?cursor=" + *detail.NotesNextCursor))

	require.Len(t, detail.Notes, 30)
	assert.Equal(t, "32", detail.Notes[0].Body)
	assert.Equal(t, []string{"2", "1"}, getBodies(rest.Items))
	assert.Nil(t, rest.NextCursor)
}

func TestIdempotencyKeyOfNoteIsShownToAuthorOnly(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	agent.withKey("note-1").createComment(caseID)

	assert.Equal(t, new("note-1"), agent.getCase(caseID).Notes[0].IdempotencyKey)
	assert.Nil(t, agent.signInManager().getCase(caseID).Notes[0].IdempotencyKey)
}

func TestDefaultTemplatesExistInBothLanguages(t *testing.T) {
	t.Parallel()
	titles := map[string][]string{}
	for _, template := range decodeOK[openapi.NoteTemplateList](signInAgent(t).get("/note-templates")).Items {
		group := string(template.Usage) + " " + string(template.Language)
		titles[group] = append(titles[group], template.Title)
	}

	assert.Equal(t, []string{"Replacement given", "Refund issued", "Explained to customer"}, titles["resolution en"])
	assert.Len(t, titles["resolution hi"], 3)
	assert.NotEmpty(t, titles["note en"])
	assert.Len(t, titles["note hi"], len(titles["note en"]))
}
