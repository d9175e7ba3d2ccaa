package main

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
)

const (
	staffEmail             = "ravi@example.com"
	createStaffCommandLine = "staff create --email " + staffEmail + " --name Ravi --store blr01"
	updateStaffCommandLine = "staff update --email Ravi@Example.com"
	setPasswordCommandLine = "staff set-password --email " + staffEmail
)

func createInstallationWithStaff(t *testing.T, passwordInput string) installation {
	t.Helper()
	tillside := createInstallation(t)
	tillside.mustRunCommand(t, createStoreCommandLine, "")
	tillside.mustRunCommand(t, "store create --code PNQ01 --name Aundh --city Pune", "")
	tillside.mustRunCommand(t, createStaffCommandLine, passwordInput)
	return tillside
}

func (i installation) isStoredPassword(t *testing.T, password string) bool {
	t.Helper()
	return databasetest.QueryValue[bool](t, i.db, "SELECT password_hash = crypt($1, password_hash) FROM accounts", password)
}

func (i installation) assignCases(t *testing.T, statuses ...string) {
	t.Helper()
	databasetest.Exec(t, i.db,
		"INSERT INTO customers (mobile, name, created_by) SELECT '9876543210', 'Asha Rao', id FROM staff_profiles")
	databasetest.Exec(t, i.db, `
		INSERT INTO cases (store_id, customer_id, type, title, status, assignee_id, created_by)
		SELECT store_id, customers.id, 'request', 'Invoice copy', status, created_by, created_by
		FROM staff_profiles, customers, unnest($1::text[]) AS status`, statuses)
}

func TestStaffCreateReadsTheFirstLineWithoutTrimmingSpaces(t *testing.T) {
	t.Parallel()
	password := " " + rand.Text() + " "

	tillside := createInstallationWithStaff(t, password+"\r\nsecond line\n")

	assert.True(t, tillside.isStoredPassword(t, password))
}

func TestStaffCommandsRejectInvalidValues(t *testing.T) {
	t.Parallel()
	tillside := createInstallationWithStaff(t, rand.Text())
	expectedErrors := map[string]string{
		createStaffCommandLine + " --email RAVI@example.com": `an account with email "ravi@example.com" already exists`,
		createStaffCommandLine + " --email ravi":             "email must have the form name@example.com",
		createStaffCommandLine + " --store DEL01":            `no store has code "DEL01"`,
		createStaffCommandLine + " --role owner":             "role must be one of agent, manager",
		updateStaffCommandLine + " --store DEL01":            `no store has code "DEL01"`,
		updateStaffCommandLine + " --role owner":             "role must be one of agent, manager",
		updateStaffCommandLine + " --name=":                  "name is required",
		setPasswordCommandLine + " --email asha@example.com": `no account has email "asha@example.com"`,
	}
	for commandLine, expectedError := range expectedErrors {
		_, err := tillside.runCommand(t, commandLine, rand.Text())

		require.ErrorContains(t, err, expectedError)
	}
}

func TestStaffUpdateChangesOnlyTheGivenValues(t *testing.T) {
	t.Parallel()
	tillside := createInstallationWithStaff(t, rand.Text())

	output := tillside.mustRunCommand(t, updateStaffCommandLine+" --role manager", "")

	assert.Equal(t, "Updated Ravi: manager at BLR01, active.\nRavi holds 0 open cases.\n", output)
}

func TestDeactivationReportsOpenCases(t *testing.T) {
	t.Parallel()
	tillside := createInstallationWithStaff(t, rand.Text())
	tillside.assignCases(t, "new", "resolved", "closed")

	output := tillside.mustRunCommand(t, updateStaffCommandLine+" --active=false", "")

	assert.Equal(t, "Updated Ravi: agent at BLR01, deactivated.\n"+
		"Ravi still holds 2 open cases at BLR01, which a manager there needs to reassign.\n", output)
}

func TestTransferReportsOpenCasesAtThePreviousStore(t *testing.T) {
	t.Parallel()
	tillside := createInstallationWithStaff(t, rand.Text())
	tillside.assignCases(t, "on_hold")

	output := tillside.mustRunCommand(t, updateStaffCommandLine+" --store PNQ01", "")

	assert.Equal(t, "Updated Ravi: agent at PNQ01, active.\n"+
		"Ravi still holds 1 open case at BLR01, which a manager there needs to reassign.\n", output)
}

func TestStaffUpdateReportsAMissingProfile(t *testing.T) {
	t.Parallel()
	tillside := createInstallation(t)
	account := databasetest.CreateAccount(t, tillside.db)

	_, err := tillside.runCommand(t, "staff update --role manager --email "+account.Email, "")

	assert.ErrorContains(t, err, "has no row in staff_profiles")
}

func TestSetPasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	tillside, newPassword := createInstallationWithStaff(t, rand.Text()), rand.Text()

	tillside.mustRunCommand(t, setPasswordCommandLine, newPassword+"\n")

	assert.True(t, tillside.isStoredPassword(t, newPassword))
}

func TestSetPasswordRejectsAnInvalidPassword(t *testing.T) {
	t.Parallel()
	tillside := createInstallationWithStaff(t, rand.Text())
	expectedErrors := map[string]string{"": "standard input is empty", "short\n": "must have at least 8 characters"}
	for input, expectedError := range expectedErrors {
		_, err := tillside.runCommand(t, setPasswordCommandLine, input)

		require.ErrorContains(t, err, expectedError)
	}
}

func TestSetPasswordRevokesSessions(t *testing.T) {
	t.Parallel()
	password := rand.Text()
	tillside := createInstallationWithStaff(t, password)
	server := tillside.startServer(t)
	require.Equal(t, http.StatusOK, server.signIn(t, password))

	tillside.mustRunCommand(t, setPasswordCommandLine, rand.Text())

	assert.Equal(t, http.StatusUnauthorized, server.getStatus(t, "/me"))
}

func TestSetPasswordResetsTheLoginRateLimit(t *testing.T) {
	t.Parallel()
	tillside, newPassword := createInstallationWithStaff(t, rand.Text()), rand.Text()
	server := tillside.startServer(t)
	for range 10 {
		server.signIn(t, newPassword)
	}
	require.Equal(t, http.StatusTooManyRequests, server.signIn(t, newPassword))

	tillside.mustRunCommand(t, setPasswordCommandLine, newPassword)

	assert.Equal(t, http.StatusOK, server.signIn(t, newPassword))
}
