package httpapi_test

import (
	"crypto/sha256"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi/openapi"
)

const day = 24 * time.Hour

func (c client) postRefresh(tokens openapi.Tokens) response {
	c.t.Helper()
	return c.server.newAnonymousClient().post("/auth/refresh", object{"refresh_token": tokens.RefreshToken})
}

func (c client) refreshTokens(tokens openapi.Tokens) openapi.Tokens {
	c.t.Helper()
	return decodeOK[openapi.Tokens](c.postRefresh(tokens))
}

func TestRefreshRotatesTokens(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.server.advanceClock(time.Hour)

	successor := agent.refreshTokens(agent.tokens)

	assert.NotEqual(t, agent.tokens.RefreshToken, successor.RefreshToken)
	agent.withTokens(successor).get("/me").requireStatus(http.StatusOK)
}

func TestRefreshCanBeRepeatedAfterLostResponse(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.refreshTokens(agent.tokens)

	successor := agent.refreshTokens(agent.tokens)

	agent.postRefresh(successor).requireStatus(http.StatusOK)
}

func TestDelayedRefreshKeepsEarlierSuccessorValid(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	successor := agent.refreshTokens(agent.tokens)

	agent.refreshTokens(agent.tokens)

	agent.postRefresh(successor).requireStatus(http.StatusOK)
}

func TestConcurrentRefreshesAllSucceed(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	responses := sendConcurrently(10, func(int) response { return agent.postRefresh(agent.tokens) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, countStatuses(responses))
}

func TestReuseOfSupersededTokenRevokesSession(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	latest := agent.refreshTokens(agent.refreshTokens(agent.tokens))

	agent.postRefresh(agent.tokens).requireError(http.StatusUnauthorized, "invalid_token")

	agent.postRefresh(latest).requireError(http.StatusUnauthorized, "invalid_token")
	agent.withTokens(latest).get("/me").requireError(http.StatusUnauthorized, "invalid_token")
}

func TestUsingOneSuccessorSupersedesTheOthers(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	first, second := agent.refreshTokens(agent.tokens), agent.refreshTokens(agent.tokens)

	agent.refreshTokens(first)

	agent.postRefresh(second).requireError(http.StatusUnauthorized, "invalid_token")
}

func TestKeptSessionNeverExpires(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.server.advanceClock(3650 * day)
	agent.refreshTokens(agent.tokens)

	agent.postRefresh(agent.tokens).requireStatus(http.StatusOK)
}

func TestTemporarySessionExpiresAfter24IdleHours(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	login := object{"email": agent.Email, "password": agent.Password, "keep_signed_in": false}
	tokens := decodeOK[openapi.Tokens](agent.post("/auth/login", login))
	for range 2 {
		agent.server.advanceClock(day - time.Minute)
		tokens = agent.refreshTokens(tokens)
	}

	agent.server.advanceClock(day)

	agent.postRefresh(tokens).requireError(http.StatusUnauthorized, "invalid_token")
}

func TestRefreshWithoutProfileGetsNoStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.server.execSQL("DELETE FROM staff_profiles WHERE id = $1", agent.ID)

	agent.postRefresh(agent.tokens).requireError(http.StatusForbidden, "no_store")
}

func TestSessionStoresOnlyHashesOfRecentTokens(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	previous := agent.refreshTokens(agent.tokens)
	agent.server.advanceClock(time.Hour)
	current := agent.refreshTokens(previous)
	agent.server.advanceClock(31 * day)

	successor := agent.refreshTokens(current)

	storedHashes := databasetest.QueryValue[[][]byte](t, agent.server.db, `SELECT array_agg(token_hash)
		FROM refresh_tokens JOIN sessions ON sessions.id = session_id WHERE account_id = $1`, agent.ID)
	currentHash, successorHash := sha256.Sum256([]byte(current.RefreshToken)), sha256.Sum256([]byte(successor.RefreshToken))
	assert.ElementsMatch(t, [][]byte{currentHash[:], successorHash[:]}, storedHashes)
}

func TestReuseOfLongIdleTokenRevokesSession(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.server.advanceClock(60 * day)
	latest := agent.refreshTokens(agent.refreshTokens(agent.tokens))

	agent.postRefresh(agent.tokens).requireError(http.StatusUnauthorized, "invalid_token")

	agent.postRefresh(latest).requireError(http.StatusUnauthorized, "invalid_token")
}

func TestReactivationRestoresNoSession(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", agent.ID)
	agent.server.execSQL("UPDATE staff_profiles SET active = true WHERE id = $1", agent.ID)

	agent.postRefresh(agent.tokens).requireError(http.StatusUnauthorized, "invalid_token")
}
