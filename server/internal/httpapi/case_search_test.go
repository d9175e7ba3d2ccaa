package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi/openapi"
)

func (c client) searchTitles(text string) []string {
	c.t.Helper()
	return c.listTitles("q=" + url.QueryEscape(text))
}

func TestSearchMatchesTitleCustomerMobileAndNumber(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	agent.createCase(object{"title": "Unrelated"})
	customer := decodeCreated[openapi.Customer](agent.post("/customers", object{"name": "Émile प्रिया", "mobile": "9876543210"}))
	agent.server.execSQL("ALTER TABLE cases ALTER case_number RESTART 123")
	title := agent.createCase(object{"customer_id": customer.ID, "title": "Kettle leaks, ढक्कन ख़राब"}).Title

	for _, text := range []string{
		"kettle", "TLE LEA", "ढक्कन", "\u0959राब", "éMILE", "प्रिया",
		"65432", "98765 43210", "+91 98765 43210", "+91 98765", "098765-432", "919876543210", "९८७६५",
		"123", "c123", "C-000123", "c-00012", "१२३",
	} {
		assert.Equal(t, []string{title}, agent.searchTitles(text), text)
	}
	for _, text := range []string{"toaster", "c12", "98765 11111", "6.5", "3/2"} {
		assert.Empty(t, agent.searchTitles(text), text)
	}
}

func TestSearchTreatsPatternCharactersAsText(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	for _, title := range []string{"50% off", "item_code", `in\out`, "Plain"} {
		agent.createCase(object{"title": title})
	}

	assert.Equal(t, []string{"50% off"}, agent.searchTitles("%"))
	assert.Equal(t, []string{"item_code"}, agent.searchTitles("_"))
	assert.Equal(t, []string{`in\out`}, agent.searchTitles(`\`))
}

func TestSearchCombinesWithScopeAndFilters(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCase(object{"title": "Kettle request", "type": "request"})
	agent.createCase(object{"title": "Kettle complaint"})
	agent.createCaseWithStatus("closed", object{"title": "Kettle closed", "type": "request"})
	agent.signInColleague().createCase(object{"title": "Kettle of colleague", "type": "request"})

	assert.Equal(t, []string{"Kettle request"}, agent.listTitles("q=kettle&scope=mine&type=request"))
}

func TestSearchFindsRenamedCustomerByNewNameOnly(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.patchCustomer(agent.createCase().Customer, object{"name": "Lata Menon"}).requireStatus(http.StatusOK)

	assert.Len(t, agent.searchTitles("menon"), 1)
	assert.Empty(t, agent.searchTitles("asha"))
}

func TestSearchFindsEditedCaseByNewTitleOnly(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.patchCase(agent.createCase(), object{"title": "Kettle leaks"}).requireStatus(http.StatusOK)

	assert.Len(t, agent.searchTitles("kettle"), 1)
	assert.Empty(t, agent.searchTitles("mixer"))
}
