package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi/openapi"
)

func TestEveryProtectedRouteAcceptsItsSample(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()

	for _, o := range listProtectedOperations() {
		samples, _ := manager.createSamples()

		actual := manager.sendSample(o, samples[o.OperationID])

		assert.NotNil(t, o.Responses.Status(actual.status), actual)
	}
}

func TestEveryProtectedRouteRefusesRequestWithoutToken(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, _ := manager.createSamples()
	anonymous := manager.server.newAnonymousClient()

	for _, o := range listProtectedOperations() {
		anonymous.sendSample(o, samples[o.OperationID]).requireError(http.StatusUnauthorized, "invalid_token")
	}
}

func TestEveryRouteHidesDataOfAnotherStore(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, detail := manager.createSamples()
	outsider := manager.signInOtherStoreManager()

	for _, o := range listProtectedOperations() {
		actual := outsider.sendSample(o, samples[o.OperationID])

		if strings.Contains(o.path, "{") && !strings.HasPrefix(o.path, "/customers") {
			actual.requireError(http.StatusNotFound, "not_found")
		}
		for _, privateValue := range []string{manager.storeID.String(), detail.ID.String(), detail.AssigneeName} {
			assert.NotContains(t, string(actual.body), privateValue, actual)
		}
	}
}

func TestNoRouteChangesCaseOfAnotherStore(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()
	samples, detail := manager.createSamples()
	expected := manager.getCase(detail.ID)
	outsider := manager.signInOtherStoreManager()

	for _, o := range listProtectedOperations() {
		outsider.sendSample(o, samples[o.OperationID])
	}

	assert.Equal(t, expected, manager.getCase(detail.ID))
}

func TestListFiltersDoNotReachAnotherStore(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customerQuery := "scope=customer&customer_id=" + agent.createCase().CustomerID.String()
	outsider := agent.signInOtherStoreManager()

	assert.Empty(t, outsider.listTitles("assignee_id="+agent.ID.String()))
	assert.Empty(t, outsider.listTitles(customerQuery))
	assert.Zero(t, decodeOK[openapi.CaseCounts](outsider.get("/cases/counts?"+customerQuery)))
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.server.advanceClock(15*time.Minute - time.Second)
	agent.get("/me").requireStatus(http.StatusOK)
	agent.server.advanceClock(time.Second)
	agent.get("/me").requireError(http.StatusUnauthorized, "invalid_token")
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(agent.tokens.AccessToken, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte(rand.Text()),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		agent.withTokens(openapi.Tokens{AccessToken: token}).get("/me").requireError(http.StatusUnauthorized, "invalid_token")
	}
}

func TestTokenInCookieOrQueryIsIgnored(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	token := agent.tokens.AccessToken

	actual := agent.server.newAnonymousClient().withHeader("Cookie", "jwt="+token).get("/me?jwt=" + token)

	actual.requireError(http.StatusUnauthorized, "invalid_token")
}

func TestDeactivationAppliesToIssuedTokens(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.server.execSQL("UPDATE staff_profiles SET active = false WHERE id = $1", agent.ID)

	agent.get("/me").requireError(http.StatusUnauthorized, "invalid_token")
	agent.postRefresh(agent.tokens).requireError(http.StatusUnauthorized, "invalid_token")
}

func TestTransferAppliesToIssuedTokens(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	detail := agent.createCase()
	newStoreID := databasetest.CreateStore(t, agent.server.db)

	agent.server.execSQL("UPDATE staff_profiles SET store_id = $2 WHERE id = $1", agent.ID, newStoreID)

	agent.get(formatCasePath(detail.ID)).requireError(http.StatusNotFound, "not_found")
	assert.Empty(t, agent.listTitles("scope=mine"))
}

func TestRoleChangeAppliesToIssuedTokens(t *testing.T) {
	t.Parallel()
	manager := signInAgent(t).signInManager()

	manager.server.execSQL("UPDATE staff_profiles SET role = 'agent' WHERE id = $1", manager.ID)

	manager.get("/staff/workload").requireError(http.StatusForbidden, "forbidden")
}
