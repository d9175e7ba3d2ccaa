package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

func (c client) findCustomers(mobile string) []openapi.Customer {
	c.t.Helper()
	return decodeOK[openapi.CustomerList](c.get("/customers?mobile=" + url.QueryEscape(mobile))).Items
}

func TestUnknownMobileFindsNoCustomer(t *testing.T) {
	t.Parallel()
	assert.Empty(t, signInAgent(t).findCustomers(generateMobile()))
}

func TestEveryStoreFindsCustomerByTypedMobile(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.createCustomer()

	actual := agent.signInOtherStoreManager().findCustomers("+91 " + customer.Mobile[:5] + " " + customer.Mobile[5:])

	assert.Equal(t, []openapi.Customer{customer}, actual)
}

func TestCustomerSearchNeedsValidMobile(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.get("/customers?mobile=").requireFieldErrors(fieldCodes{"mobile": "required"})
	agent.get("/customers?mobile=12345").requireFieldErrors(fieldCodes{"mobile": "invalid"})
}

func TestCreateCustomerNormalizesFields(t *testing.T) {
	t.Parallel()
	agent, mobile := signInAgent(t), generateMobile()

	actual := decodeCreated[openapi.Customer](agent.post("/customers", object{
		"name": " Rene\u0301e\x00 D'Souza ", "mobile": "0" + mobile, "email": " renee@example.in ", "city": " ", "loyalty_id": nil,
	}))

	assert.Equal(t, openapi.Customer{
		ID: actual.ID, CreatedAt: actual.CreatedAt, UpdatedAt: actual.UpdatedAt,
		Name: "Ren\u00e9e D'Souza", Mobile: mobile, Email: new("renee@example.in"), CreatedBy: agent.ID,
	}, actual)
}

func TestCreateCustomerReportsAllInvalidFields(t *testing.T) {
	t.Parallel()
	actual := signInAgent(t).post("/customers", object{
		"name": "A", "mobile": "12345", "email": "asha@", "city": strings.Repeat("x", 81), "loyalty_id": 42,
	})

	actual.requireFieldErrors(fieldCodes{
		"name": "too_short", "mobile": "invalid", "email": "invalid", "city": "too_long", "loyalty_id": "invalid",
	})
}

func TestDuplicateMobileNamesExistingCustomer(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	existing := agent.createCustomer()

	for _, actual := range []response{
		agent.post("/customers", object{"name": "Vikram Shah", "mobile": "+91" + existing.Mobile}),
		agent.patchCustomer(agent.createCustomer(), object{"mobile": existing.Mobile}),
	} {
		assert.Equal(t, &existing.ID, actual.requireError(http.StatusConflict, "duplicate_mobile").CustomerID)
	}
}

func TestCustomerPatchKeepsAbsentFieldsAndClearsEmptyOnes(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	expected := decodeOK[openapi.Customer](agent.patchCustomer(agent.createCustomer(),
		object{"email": "asha@example.in", "city": "Pune", "loyalty_id": "L-1"}))

	actual := decodeOK[openapi.Customer](agent.patchCustomer(expected, object{"email": nil, "city": ""}))

	expected.Email, expected.City, expected.LoyaltyID, expected.UpdatedAt = nil, nil, new("L-1"), actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestCustomerPatchCannotClearRequiredFields(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	actual := agent.patchCustomer(agent.createCustomer(), object{"name": nil, "mobile": "", "updated_at": nil})

	actual.requireFieldErrors(fieldCodes{"name": "required", "mobile": "required", "updated_at": "required"})
}

func TestStaleCustomerPatchIsRefused(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.createCustomer()
	agent.patchCustomer(customer, object{"city": "Pune"}).requireStatus(http.StatusOK)

	agent.patchCustomer(customer, object{"city": "Agra"}).requireError(http.StatusConflict, "stale_update")
}

func TestCustomerPatchWithoutChangeKeepsVersion(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.createCustomer()

	assert.Equal(t, customer, decodeOK[openapi.Customer](agent.patchCustomer(customer, object{"name": customer.Name})))
}

func TestCustomerHistoryPagesClosedCasesOfMyStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.insertCases(31, "closed")
	agent.createCase(object{"customer_id": customer.ID})
	agent.signInOtherStoreManager().createCaseWithStatus("closed", object{"customer_id": customer.ID})
	path := "/customers/" + customer.ID.String() + "/history"

	first := decodeOK[openapi.CustomerHistory](agent.get(path))
	require.NotNil(t, first.NextCursor)
	second := decodeOK[openapi.CustomerHistory](agent.get(path + "?cursor=" + *first.NextCursor))

	assert.Equal(t, 1, first.OpenCount)
	assert.Equal(t, 31, first.ClosedCount)
	assert.Len(t, first.Items, 30)
	assert.Len(t, second.Items, 1)
}

func TestCustomerWithoutCasesHasEmptyHistory(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	actual := agent.get("/customers/" + agent.createCustomer().ID.String() + "/history")

	assert.JSONEq(t, `{"items": [], "next_cursor": null, "open_count": 0, "closed_count": 0}`, string(actual.body))
}
