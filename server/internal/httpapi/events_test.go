package httpapi_test

import (
	"crypto/rand"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi"
	"tillside/internal/httpapi/openapi"
)

func TestColleagueReceivesCaseChanges(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	subscription := agent.signInColleague().subscribe()

	detail := agent.createCase()
	assert.Equal(t, buildCaseEvent("case_created", detail.ID), subscription.readEvent())
	agent.patchCase(detail, object{"priority": "high"})
	assert.Equal(t, buildCaseEvent("case_updated", detail.ID), subscription.readEvent())
	agent.postStatus(detail.ID, object{"status": "on_hold"})
	assert.Equal(t, buildCaseEvent("case_updated", detail.ID), subscription.readEvent())
}

func TestNotesFilesAndProductsSendCaseActivity(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	subscription := agent.signInColleague().subscribe()
	detail := agent.createCase()
	expected := buildCaseEvent("case_activity", detail.ID)
	row := decodeCreated[openapi.CaseProduct](agent.postUnknownProduct(detail.ID, "ABC1", 1))
	subscription.waitForEvent(expected)
	declared := agent.declareFile(detail.ID, "bill.txt", 4)
	subscription.waitForEvent(expected)

	for _, sendChange := range []func() response{
		func() response { return agent.uploadUndeclared(declared.NoteID, "bill.txt", []byte("bill")) },
		func() response { return agent.delete(formatAttachmentPath(declared)) },
		func() response { return agent.patch(formatProductPath(row), object{"quantity": 2}) },
		func() response { return agent.delete(formatProductPath(row)) },
		func() response { return agent.patchCase(detail, object{"note": "Called"}) },
	} {
		change := sendChange()

		assert.Equal(t, expected, subscription.readEvent(), change)
	}
}

func TestRefusedAndRepeatedWritesSendNoEvent(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	subscription := agent.subscribe()
	caseID := agent.createCase().ID
	agent.withKey("note-1").createComment(caseID)
	subscription.waitForEvent(buildCaseEvent("case_activity", caseID))

	agent.withKey("note-1").createComment(caseID)
	agent.postStatus(caseID, object{"status": "closed"}).requireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, buildCaseEvent("case_created", agent.createCase().ID), subscription.readEvent())
}

func TestOnlyNewAssigneeReceivesCaseAssigned(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager()
	agentSocket, managerSocket := agent.subscribe(), manager.subscribe()

	for _, assign := range []func(openapi.CaseDetail){
		func(detail openapi.CaseDetail) { manager.patchCase(detail, object{"assignee_id": agent.ID}) },
		func(openapi.CaseDetail) { manager.postReassignment(manager.ID, agent.ID) },
	} {
		detail := manager.createCase()

		assign(detail)

		agentSocket.waitForEvent(buildCaseEvent("case_assigned", detail.ID))
		managerSocket.waitForEvent(buildCaseEvent("case_updated", detail.ID))
	}
}

func TestSelfAssignmentSendsCaseUpdated(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager()
	subscription := manager.subscribe()
	detail := agent.createCase()
	subscription.waitForEvent(buildCaseEvent("case_created", detail.ID))

	manager.patchCase(detail, object{"assignee_id": manager.ID})

	assert.Equal(t, buildCaseEvent("case_updated", detail.ID), subscription.readEvent())
}

func TestCaseEventsStayInTheirStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	outsider := agent.signInOtherStoreManager()
	subscription := outsider.subscribe()

	agent.createCase()

	assert.Equal(t, buildCaseEvent("case_created", outsider.createCase().ID), subscription.readEvent())
}

func TestCustomerEventsReachEveryStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	subscription, customer := agent.signInOtherStoreManager().subscribe(), agent.createCustomer()

	agent.patchCustomer(customer, object{"city": "Pune"})

	subscription.waitForEvent(object{"type": "customer_updated", "customer_id": customer.ID.String()})
}

// subscribeOnSecondInstance returns an agent of one instance and a colleague's socket on another.
func subscribeOnSecondInstance(t *testing.T) (client, socket) {
	t.Helper()
	agent := signInAgent(t, withOwnDatabase(t))
	second := startServer(t, withDatabase(t, databasetest.Open(t, databasetest.GetURL(agent.server.db))))
	return agent, second.signInStaff(agent.storeID, "Divya Nair", "agent").subscribe()
}

func TestEventsCrossServerInstances(t *testing.T) {
	t.Parallel()
	agent, subscription := subscribeOnSecondInstance(t)

	assert.Equal(t, buildCaseEvent("case_created", agent.createCase().ID), subscription.readEvent())
}

func TestEventsResumeAfterListenerConnectionIsCut(t *testing.T) {
	t.Parallel()
	agent, subscription := subscribeOnSecondInstance(t)

	agent.server.execSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'tillside-listener'`)

	assert.Equal(t, object{"type": "resync"}, subscription.readEvent())
	assert.Equal(t, buildCaseEvent("case_created", agent.createCase().ID), subscription.readEvent())
}

func TestSocketSendsHeartbeats(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, func(options *httpapi.Options) { options.HeartbeatInterval = 10 * time.Millisecond })

	agent.subscribe().waitForEvent(object{"type": "heartbeat"})
}

func TestSocketRefusesInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, message := range []any{object{}, object{"access_token": rand.Text()}, object{"access_token": 1}, "text"} {
		server.openSocket(message).requireClosure(closeStatusUnauthorized)
	}
}

func TestSocketWithoutFirstMessageIsDisconnected(t *testing.T) {
	t.Parallel()
	_, err := startServer(t, withShortProgressTimeout).openSocket(nil).readMessage()

	assert.ErrorIs(t, err, io.EOF)
}

func TestEventsRouteRefusesPlainRequest(t *testing.T) {
	t.Parallel()
	startServer(t).newAnonymousClient().get("/events").requireError(http.StatusBadRequest, "malformed_request")
}

func TestSocketClosesWhenConsoleSQLEndsAccess(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	otherStoreID := databasetest.CreateStore(t, agent.server.db)

	for _, statement := range []string{
		"UPDATE staff_profiles SET active = false WHERE id = $1",
		"UPDATE staff_profiles SET store_id = '" + otherStoreID.String() + "' WHERE id = $1",
		"DELETE FROM staff_profiles WHERE id = $1",
		"DELETE FROM sessions WHERE account_id = $1",
	} {
		colleague := agent.signInColleague()
		subscription := colleague.subscribe()

		agent.server.execSQL(statement, colleague.ID)

		subscription.requireClosure(closeStatusUnauthorized)
	}
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	otherSession := agent.signInAgain()
	subscription, otherSubscription := agent.subscribe(), otherSession.subscribe()

	agent.logOut()
	caseID := otherSession.createCase().ID

	subscription.requireClosure(closeStatusUnauthorized)
	assert.Equal(t, buildCaseEvent("case_created", caseID), otherSubscription.readEvent())
}

func TestSocketAsksForRetryWhileDatabaseIsUnreachable(t *testing.T) {
	t.Parallel()
	manager, proxy := signInThroughProxy(t)

	proxy.disable()

	manager.server.openSocket(object{"access_token": manager.tokens.AccessToken}).requireClosure(websocket.StatusTryAgainLater)
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withDatabase(t, sharedDB))
	subscription := agent.subscribe()
	shutdownResult := make(chan error, 1)

	go func() { shutdownResult <- agent.server.broker.Shutdown(t.Context()) }()

	subscription.requireClosure(websocket.StatusGoingAway)
	assert.NoError(t, <-shutdownResult)
}
