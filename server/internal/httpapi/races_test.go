package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi/openapi"
)

const trialCount = 20

func TestConcurrentCloseAndReopenLetOneWin(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		caseID := agent.createCaseWithStatus("resolved").ID

		closure, reopening := racePair(
			func() response { return agent.postStatus(caseID, object{"status": "closed"}) },
			func() response { return agent.postStatus(caseID, object{"status": "in_progress"}) },
		)

		assert.Equal(t, 1, countStatuses([]response{closure, reopening})[http.StatusOK])
		assert.Equal(t, closure.status == http.StatusOK, agent.getCase(caseID).Status == "closed")
	}
}

func TestNoteBesideStatusChangeDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		caseID := agent.createCase().ID

		note, change := racePair(
			func() response { return agent.withKey(rand.Text()).postNote(caseID, object{"body": "Called"}) },
			func() response { return agent.withKey(rand.Text()).postStatus(caseID, object{"status": "on_hold"}) },
		)

		note.requireStatus(http.StatusCreated)
		change.requireStatus(http.StatusOK)
	}
}

func TestConcurrentScansShareOneRow(t *testing.T) {
	t.Parallel()
	agent, codes := signInWithCatalog(t), []string{mixerEAN, "mix750", "012345678905", "0012345678905"}

	for range trialCount {
		caseID := agent.createCase().ID

		sendConcurrently(len(codes), func(index int) response { return agent.postUnknownProduct(caseID, codes[index], 1) })

		assert.Equal(t, []int{2, 2}, agent.listQuantities(caseID))
	}
}

func TestConcurrentAdditionsStayWithinMaximumQuantity(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		caseID := agent.createCase().ID

		responses := sendConcurrently(3, func(int) response { return agent.postUnknownProduct(caseID, "ABC1", 40) })

		assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusUnprocessableEntity: 1}, countStatuses(responses))
		assert.Equal(t, []int{80}, agent.listQuantities(caseID))
	}
}

func TestConcurrentDuplicateMobileNamesCreatedCustomer(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		body := object{"name": "Asha Rao", "mobile": generateMobile()}

		responses := sendConcurrently(3, func(int) response { return agent.post("/customers", body) })

		slices.SortFunc(responses, func(a, b response) int { return a.status - b.status })
		expectedID := decodeCreated[openapi.Customer](responses[0]).ID
		for _, duplicate := range responses[1:] {
			assert.Equal(t, &expectedID, duplicate.requireError(http.StatusConflict, "duplicate_mobile").CustomerID)
		}
	}
}

func TestConcurrentCaseEditsOfOneVersionLetOneWin(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	for range trialCount {
		detail := agent.getCase(caseID)

		responses := sendConcurrently(3, func(int) response { return agent.patchCase(detail, object{"title": rand.Text()}) })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countStatuses(responses))
	}
}

func TestConcurrentCustomerEditsOfOneVersionLetOneWin(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		customer := agent.createCustomer()

		responses := sendConcurrently(3, func(int) response { return agent.patchCustomer(customer, object{"name": rand.Text()}) })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countStatuses(responses))
	}
}

func TestCaseCreatedDuringRenameIsFoundByNewName(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		customer, name := agent.createCustomer(), rand.Text()
		body := object{"customer_id": customer.ID, "type": "request", "title": "Gift wrap"}

		racePair(
			func() response { return agent.patchCustomer(customer, object{"name": name}) },
			func() response { return agent.post("/cases", body) },
		)

		assert.Len(t, agent.searchTitles(name), 1)
	}
}

func TestCaseEditedDuringRenameIsFoundByBothNewValues(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for range trialCount {
		detail, name, title := agent.createCase(), rand.Text(), rand.Text()

		racePair(
			func() response {
				return agent.patchCustomer(detail.Customer, object{"name": name, "mobile": generateMobile()})
			},
			func() response { return agent.patchCase(detail, object{"title": title}) },
		)

		assert.Len(t, agent.searchTitles(name), 1)
		assert.Len(t, agent.searchTitles(title), 1)
	}
}

func TestConcurrentUploadsAddAtMostFiveFiles(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	noteID := agent.createComment(agent.createCase().ID).ID

	responses := sendConcurrently(8, func(int) response { return agent.uploadUndeclared(noteID, "bill.txt", []byte("bill")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusUnprocessableEntity: 3}, countStatuses(responses))
	agent.uploadUndeclared(noteID, "sixth.txt", []byte("bill")).requireFieldErrors(fieldCodes{"file": "too_many"})
}

func TestConcurrentUploadsOfOneAttachmentStoreOneFile(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	declared := agent.declareFile(agent.createCase().ID, "bill.txt", 4)

	responses := sendConcurrently(5, func(int) response { return agent.uploadDeclared(declared, []byte("bill")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, countStatuses(responses))
	assert.Len(t, agent.server.listStoredFiles(), 1)
}
