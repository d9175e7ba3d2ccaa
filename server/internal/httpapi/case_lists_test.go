package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

func (c client) createCaseAt(createdAt string) {
	c.t.Helper()
	c.server.execSQL("UPDATE cases SET created_at = $2 WHERE id = $1", c.createCase(object{"title": createdAt}).ID, createdAt)
}

func (c client) createCaseWithFollowUp(title, date string) openapi.CaseDetail {
	c.t.Helper()
	return decodeOK[openapi.CaseDetail](c.patchCase(c.createCase(object{"title": title}), object{"follow_up_date": date}))
}

func TestListHoldsOpenCasesNewestFirst(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	for _, status := range []string{"new", "closed", "resolved"} {
		agent.createCaseWithStatus(status, object{"title": status})
	}

	assert.Equal(t, []string{"resolved", "new"}, agent.listTitles(""))
}

func TestListScopesSelectStoreAssigneeOrCustomer(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague := agent.signInColleague()
	agent.createCase(object{"title": "Mine"})
	customerID := colleague.createCase(object{"title": "Theirs"}).CustomerID

	assert.Equal(t, []string{"Theirs", "Mine"}, agent.listTitles("scope=store"))
	assert.Equal(t, []string{"Mine"}, agent.listTitles("scope=mine"))
	assert.Equal(t, []string{"Theirs"}, agent.listTitles("assignee_id="+colleague.ID.String()))
	assert.Equal(t, []string{"Theirs"}, agent.listTitles("scope=customer&customer_id="+customerID.String()))
}

func TestListFiltersByTypeAndStatus(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCaseWithStatus("new", object{"title": "First", "type": "complaint"})
	agent.createCaseWithStatus("on_hold", object{"title": "Second", "type": "complaint"})
	agent.createCaseWithStatus("new", object{"title": "Third", "type": "request"})

	assert.Equal(t, []string{"Third"}, agent.listTitles("scope=mine&type=request,enquiry"))
	assert.Equal(t, []string{"Second"}, agent.listTitles("status=on_hold,resolved"))
	assert.Equal(t, []string{"First"}, agent.listTitles("type=complaint&status=new"))
}

func TestListTreatsEmptyValuesAsAbsent(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCase()

	assert.Len(t, agent.listTitles("scope=&type=&status=&from=&to=&page=&cursor=&q=&follow_up_due=&customer_id="), 1)
}

func TestDateFilterUsesWholeDaysOfDefaultTimeZone(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	for _, createdAt := range []string{
		"2027-01-08T18:29:59Z", "2027-01-08T18:30:00Z", "2027-01-08T19:00:00Z", "2027-01-09T18:30:00Z",
	} {
		agent.createCaseAt(createdAt)
	}

	assert.Equal(t, []string{"2027-01-08T19:00:00Z", "2027-01-08T18:30:00Z"}, agent.listTitles("from=2027-01-09&to=2027-01-09"))
	assert.Equal(t, []string{"2027-01-08T18:29:59Z"}, agent.listTitles("to=2027-01-08"))
	assert.Equal(t, []string{"2027-01-09T18:30:00Z"}, agent.listTitles("from=2027-01-10"))
}

func TestDateFilterFollowsStoreTimeZone(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCaseAt("2027-01-08T19:00:00Z")

	agent.server.execSQL("UPDATE stores SET time_zone = 'Asia/Dubai' WHERE id = $1", agent.storeID)

	assert.Len(t, agent.listTitles("from=2027-01-08&to=2027-01-08"), 1)
}

func TestDateRangeSpansAtMost366Days(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.get("/cases?from=2026-01-01&to=2027-01-01").requireStatus(http.StatusOK)
	agent.get("/cases?from=2026-01-01&to=2027-01-02").requireFieldErrors(fieldCodes{"to": "out_of_range"})
}

func TestListNamesInvalidParameters(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for query, expected := range map[string]fieldCodes{
		"scope=all&type=confirmed&status=closed": {"scope": "invalid", "type": "invalid", "status": "invalid"},
		"page=x&follow_up_due=yes&cursor=x":      {"page": "invalid", "follow_up_due": "invalid", "cursor": "invalid"},
		"scope=customer&assignee_id=1":           {"customer_id": "required", "assignee_id": "invalid"},
		"from=0000-01-01&to=2027-02-30":          {"from": "invalid", "to": "invalid"},
		"from=2027-01-02&to=2027-01-01":          {"to": "out_of_range"},
		"page=0":                                 {"page": "out_of_range"},
		"type=request&type=enquiry":              {"type": "invalid"},
		"q=" + strings.Repeat("x", 121):          {"q": "too_long"},
	} {
		agent.get("/cases?" + query).requireFieldErrors(expected)
	}
}

func TestListPagesBy30(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.insertCases(60, "new")

	first, second := agent.listCases("page=1"), agent.listCases("page=2")

	assert.Len(t, first.Items, 30)
	require.NotNil(t, first.NextCursor)
	assert.Equal(t, agent.listCases("cursor="+*first.NextCursor), second)
	assert.Nil(t, second.NextCursor)
	assert.Empty(t, agent.listTitles("page=99999999999999999999"))
}

func TestCursorRepeatsAndSkipsNoRowWhileCasesChange(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.insertCases(35, "new")
	first := agent.listCases("")
	require.NotNil(t, first.NextCursor)

	agent.createCase()
	agent.createCase()
	agent.server.execSQL("UPDATE cases SET status = 'closed' WHERE id = $1", first.Items[29].ID)

	secondTitles := agent.listTitles("cursor=" + *first.NextCursor)
	assert.Len(t, secondTitles, 5)
	for _, title := range secondTitles {
		assert.NotContains(t, getTitles(first.Items), title)
	}
}

func TestCountsGroupOpenCasesOfScope(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCaseWithFollowUp("Due", "2027-01-09")
	agent.createCaseWithFollowUp("Upcoming", "2027-01-10")
	agent.insertCases(3, "in_progress")
	agent.insertCases(4, "on_hold")
	agent.insertCases(1, "closed")
	agent.signInColleague().insertCases(5, "resolved")

	assert.Equal(t, openapi.CaseCounts{Total: 14, New: 2, InProgress: 3, OnHold: 4, Resolved: 5, FollowUpDue: 1},
		decodeOK[openapi.CaseCounts](agent.get("/cases/counts")))
	assert.Equal(t, openapi.CaseCounts{Total: 9, New: 2, InProgress: 3, OnHold: 4, FollowUpDue: 1},
		decodeOK[openapi.CaseCounts](agent.get("/cases/counts?scope=mine")))
}

func TestFollowUpStateUsesStoreTimeZone(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	for date, expected := range map[string]openapi.FollowUpState{
		"2027-01-08": "overdue", "2027-01-09": "due_today", "2027-01-10": "upcoming",
	} {
		assert.Equal(t, &expected, agent.createCaseWithFollowUp("Call back", date).FollowUpState, date)
	}
}

func TestDueFilterSelectsTodayAndEarlier(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.createCase()
	agent.createCaseWithFollowUp("Overdue", "2027-01-08")
	agent.createCaseWithFollowUp("Due today", "2027-01-09")
	agent.createCaseWithFollowUp("Upcoming", "2027-01-10")

	assert.Equal(t, []string{"Due today", "Overdue"}, agent.listTitles("follow_up_due=true"))
	assert.Len(t, agent.listTitles("follow_up_due=false"), 4)
}

func TestNullClearsFollowUpDate(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCaseWithFollowUp("Call back", "2027-01-09")

	actual := decodeOK[openapi.CaseDetail](agent.patchCase(detail, object{"follow_up_date": nil}))

	assert.Nil(t, actual.FollowUpDate)
	assert.Nil(t, actual.FollowUpState)
}

func TestClosedCaseHasNoFollowUpState(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCaseWithFollowUp("Call back", "2027-01-01").ID

	agent.server.execSQL("UPDATE cases SET status = 'closed' WHERE id = $1", caseID)

	assert.Nil(t, agent.getCase(caseID).FollowUpState)
}
