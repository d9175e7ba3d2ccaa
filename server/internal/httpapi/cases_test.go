package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi/openapi"
)

func TestCreateCaseAppliesDefaults(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.createCustomer()

	actual := agent.createCase(object{"customer_id": customer.ID})

	assert.Equal(t, openapi.CaseDetail{
		ID: actual.ID, CaseNumber: actual.CaseNumber, CreatedAt: actual.CreatedAt, UpdatedAt: actual.UpdatedAt,
		StoreID: agent.storeID, CustomerID: customer.ID, Customer: customer,
		Type: "complaint", Title: "Mixer does not start", Category: "General", Priority: "medium", Status: "new",
		AssigneeID: agent.ID, AssigneeName: "Ravi Kumar", CreatedBy: agent.ID, CreatedByName: "Ravi Kumar",
		Products: []openapi.CaseProduct{}, Notes: []openapi.Note{},
		CanEdit: true, ResolutionNoteRequired: true, AllowedStatuses: []openapi.CaseStatus{"in_progress", "on_hold", "resolved"},
	}, actual)
}

func TestCreateCaseReportsAllInvalidFields(t *testing.T) {
	t.Parallel()
	actual := signInAgent(t).post("/cases", object{
		"type": "confirmed", "title": " ab ", "priority": 3, "category": strings.Repeat("x", 61),
		"description": strings.Repeat("x", 2001),
	})

	actual.requireFieldErrors(fieldCodes{
		"customer_id": "required", "type": "invalid", "title": "too_short", "priority": "invalid",
		"category": "too_long", "description": "too_long",
	})
}

func TestUnknownCustomerIsAFieldError(t *testing.T) {
	t.Parallel()
	agent, expected := signInAgent(t), fieldCodes{"customer_id": "not_found"}

	agent.post("/cases", object{"customer_id": uuid.New(), "type": "request", "title": "Gift wrap"}).requireFieldErrors(expected)
	agent.patchCase(agent.createCase(), object{"customer_id": uuid.New()}).requireFieldErrors(expected)
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	agent, title := signInAgent(t), strings.Repeat("a", 119)+"👍"

	detail := agent.createCase(object{"title": title})

	assert.Equal(t, title, detail.Title)
	agent.patchCase(detail, object{"title": title + "a"}).requireFieldErrors(fieldCodes{"title": "too_long"})
}

func TestCaseIsFoundByEachFormOfItsNumber(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	expected := agent.createCase()

	for _, number := range []string{"C-000001", "c1", "1", "%20c-1%20"} {
		assert.Equal(t, expected, decodeOK[openapi.CaseDetail](agent.get("/cases/by-number/"+number)))
	}
}

func TestUnknownCaseNumberIsNotFound(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for _, number := range []string{"C-999999", "mixer", "99999999999999999999"} {
		agent.get("/cases/by-number/"+number).requireError(http.StatusNotFound, "not_found")
	}
}

func TestCaseNumberGrowsPastSixDigits(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	agent.server.execSQL("ALTER TABLE cases ALTER case_number RESTART 999999")

	assert.Equal(t, "C-999999", agent.createCase().CaseNumber)
	assert.Equal(t, "C-1000000", agent.createCase(object{"title": "Millionth"}).CaseNumber)
	assert.Equal(t, []string{"Millionth"}, agent.listTitles("q=c1000000"))
}

func TestCasePatchChangesEveryEditableField(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	expected, customer := agent.createCase(), agent.createCustomer()

	actual := decodeOK[openapi.CaseDetail](agent.patchCase(expected, object{
		"customer_id": customer.ID, "type": "request", "title": "Repair", "category": "Any text", "priority": "high",
		"description": "Line 1\nLine 2",
	}))

	assert.Greater(t, actual.UpdatedAt, expected.UpdatedAt)
	expected.CustomerID, expected.Customer, expected.Type, expected.Title = customer.ID, customer, "request", "Repair"
	expected.Category, expected.Priority, expected.Description = "Any text", "high", "Line 1\nLine 2"
	expected.UpdatedAt = actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestCasePatchWithCurrentValuesChangesNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	expected := agent.createCaseWithFollowUp("Mixer", "2027-02-01")

	actual := agent.patchCase(expected,
		object{"title": "Mixer", "status": "new", "assignee_id": agent.ID, "follow_up_date": "2027-02-01"})

	assert.Equal(t, expected, decodeOK[openapi.CaseDetail](actual))
}

func TestCasePatchIsAllOrNothing(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	expected, manager := agent.createCase(), agent.signInManager()

	actual := manager.patchCase(expected, object{"title": "Changed", "assignee_id": manager.ID, "note": "Done", "status": "closed"})

	actual.requireError(http.StatusUnprocessableEntity, "invalid_transition")
	assert.Equal(t, expected, agent.getCase(expected.ID))
}

func TestStaleCasePatchIsRefused(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCase()
	agent.patchCase(detail, object{"priority": "high"}).requireStatus(http.StatusOK)

	agent.patchCase(detail, object{"priority": "low"}).requireError(http.StatusConflict, "stale_update")
}

func TestNotesProductsAndCustomerRenameKeepCaseVersion(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCase()

	agent.attachFile(detail.ID, "bill.txt", []byte("bill"))
	agent.postUnknownProduct(detail.ID, "ABC1", 1).requireStatus(http.StatusCreated)
	agent.patchCustomer(detail.Customer, object{"name": "Asha Menon"}).requireStatus(http.StatusOK)

	assert.Equal(t, detail.UpdatedAt, agent.getCase(detail.ID).UpdatedAt)
}

func TestEachCaseTypeListsGeneralCategoryFirst(t *testing.T) {
	t.Parallel()
	categories := decodeOK[openapi.CategoryList](signInAgent(t).get("/case-categories")).Items

	firstOfEachType := slices.CompactFunc(categories, func(a, b openapi.Category) bool { return a.Type == b.Type })

	assert.Equal(t, []openapi.Category{
		{Type: "complaint", Name: "General", HindiName: new("सामान्य")},
		{Type: "request", Name: "General", HindiName: new("सामान्य")},
		{Type: "enquiry", Name: "General", HindiName: new("सामान्य")},
	}, firstOfEachType)
}

func TestCaseCreatedWithPastFollowUpDateIsDue(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	created := agent.createCase(object{"follow_up_date": "2020-01-31"})

	assert.Equal(t, []string{created.Title}, agent.listTitles("follow_up_due=true"))
}
