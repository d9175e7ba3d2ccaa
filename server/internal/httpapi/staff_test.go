package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi/openapi"
)

func TestProfileIncludesStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	storeCode := databasetest.QueryValue[string](t, agent.server.db, "SELECT code FROM stores WHERE id = $1", agent.storeID)

	assert.Equal(t, openapi.Profile{
		ID: agent.ID, Email: agent.Email, DisplayName: "Ravi Kumar", Role: "agent", Active: true, StoreID: agent.storeID,
		Store: openapi.Store{ID: agent.storeID, Code: storeCode, Name: "Indiranagar", City: "Bengaluru", TimeZone: "Asia/Kolkata"},
	}, decodeOK[openapi.Profile](agent.get("/me")))
}

func TestStaffListHoldsActiveStaffByName(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager()
	agent.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", agent.signInColleague().ID)

	assert.Equal(t, []openapi.StaffMember{
		{ID: manager.ID, DisplayName: "Meera Iyer", Role: "manager"},
		{ID: agent.ID, DisplayName: "Ravi Kumar", Role: "agent"},
	}, decodeOK[openapi.StaffList](agent.get("/staff")).Items)
}

func TestWorkloadCountsOpenAndOverdueCases(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	manager := agent.signInManager()
	agent.createCaseWithFollowUp("Overdue", "2027-01-08")
	agent.createCaseWithFollowUp("Due today", "2027-01-09")
	agent.createCaseWithStatus("closed")

	assert.Equal(t, []openapi.Workload{
		{ID: agent.ID, DisplayName: "Ravi Kumar", Role: "agent", OpenCount: 2, OverdueCount: 1},
		{ID: manager.ID, DisplayName: "Meera Iyer", Role: "manager"},
	}, decodeOK[openapi.WorkloadList](manager.get("/staff/workload")).Items)
}

func TestWorkloadListsFormerStaffWhoHoldCasesFirst(t *testing.T) {
	t.Parallel()
	deactivated := signInAgent(t)
	transferred, withoutCases, manager := deactivated.signInColleague(), deactivated.signInColleague(), deactivated.signInManager()
	deactivated.insertCases(1, "new")
	transferred.insertCases(2, "new")
	manager.insertCases(3, "new")
	server := manager.server
	server.execSQL("UPDATE staff_profiles SET active = false WHERE id IN ($1, $2)", deactivated.ID, withoutCases.ID)
	server.execSQL("UPDATE staff_profiles SET store_id = $2 WHERE id = $1", transferred.ID, databasetest.CreateStore(t, server.db))
	transferred.createCase()

	assert.Equal(t, []openapi.Workload{
		{ID: transferred.ID, DisplayName: "Divya Nair", Role: "agent", HasLeft: true, OpenCount: 2},
		{ID: deactivated.ID, DisplayName: "Ravi Kumar", Role: "agent", HasLeft: true, OpenCount: 1},
		{ID: manager.ID, DisplayName: "Meera Iyer", Role: "manager", OpenCount: 3},
	}, decodeOK[openapi.WorkloadList](manager.get("/staff/workload")).Items)
}
