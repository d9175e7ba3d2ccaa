package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi/openapi"
)

func TestLoginIgnoresCaseAndSurroundingSpacesOfEmail(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	tokens := decodeOK[openapi.Tokens](agent.logIn("  "+strings.ToUpper(agent.Email)+" ", agent.Password))

	assert.Equal(t, 900, tokens.ExpiresIn)
	assert.Equal(t, agent.ID, decodeOK[openapi.Profile](agent.withTokens(tokens).get("/me")).ID)
}

func TestLoginDoesNotTrimPassword(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.logIn(agent.Email, agent.Password+" ").requireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestUnknownEmailLooksLikeWrongPassword(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	expected := agent.logIn(agent.Email, rand.Text()).requireError(http.StatusUnauthorized, "invalid_credentials")
	actual := agent.logIn("unknown."+agent.Email, agent.Password).requireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, expected, actual)
}

func TestLoginOfAccountWithoutProfileGetsNoStore(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	account := databasetest.CreateAccount(t, server.db)

	server.newAnonymousClient().logIn(account.Email, account.Password).requireError(http.StatusForbidden, "no_store")
}

func TestDeactivationIsRevealedOnlyToTheCorrectPassword(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", agent.ID)

	agent.logIn(agent.Email, agent.Password).requireError(http.StatusForbidden, "no_store")
	agent.logIn(agent.Email, rand.Text()).requireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogoutRevokesBothTokensOfOneSession(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	otherSession := agent.signInAgain()

	agent.logOut()

	agent.get("/me").requireError(http.StatusUnauthorized, "invalid_token")
	agent.postRefresh(agent.tokens).requireError(http.StatusUnauthorized, "invalid_token")
	otherSession.get("/me").requireStatus(http.StatusOK)
}

func TestLogoutAcceptsUnknownToken(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()

	anonymous.post("/auth/logout", object{"refresh_token": rand.Text()}).requireStatus(http.StatusNoContent)
}

func TestPasswordChangeReplacesPassword(t *testing.T) {
	t.Parallel()
	agent, newPassword := signInAgent(t), " "+rand.Text()+"पासवर्ड"

	agent.postPassword(agent.Password, newPassword).requireStatus(http.StatusNoContent)

	agent.logIn(agent.Email, newPassword).requireStatus(http.StatusOK)
	agent.logIn(agent.Email, agent.Password).requireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestPasswordChangeRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	otherSession := agent.signInAgain()

	agent.postPassword(agent.Password, rand.Text()).requireStatus(http.StatusNoContent)

	agent.get("/me").requireStatus(http.StatusOK)
	otherSession.get("/me").requireError(http.StatusUnauthorized, "invalid_token")
}

func TestPasswordChangeNamesInvalidField(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.postPassword(rand.Text(), rand.Text()).requireFieldErrors(fieldCodes{"current_password": "incorrect"})
	agent.postPassword(agent.Password, "1234567").requireFieldErrors(fieldCodes{"new_password": "too_short"})
	agent.postPassword(agent.Password, strings.Repeat("क", 25)).requireFieldErrors(fieldCodes{"new_password": "too_long"})
}

func (c client) logOut() {
	c.t.Helper()
	c.post("/auth/logout", object{"refresh_token": c.tokens.RefreshToken}).requireStatus(http.StatusNoContent)
}

func (c client) postPassword(currentPassword, newPassword string) response {
	c.t.Helper()
	return c.post("/me/password", object{"current_password": currentPassword, "new_password": newPassword})
}
