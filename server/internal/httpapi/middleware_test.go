package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi"
)

func TestRequestLogHoldsNoPersonalDataOrCredentials(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	customer := agent.createCustomer()
	agent.findCustomers(customer.Mobile)
	agent.searchTitles("Asha")
	agent.get("/customers/" + customer.ID.String())
	agent.get("/" + customer.Mobile)
	agent.server.Close()

	log := agent.server.readLog()

	assert.Contains(t, log, "method=GET route=/customers/{id} status=200")
	for _, privateValue := range []string{
		customer.Mobile, "Asha", agent.Email, agent.Password, agent.tokens.AccessToken, agent.tokens.RefreshToken,
	} {
		assert.NotContains(t, log, privateValue)
	}
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	uploaded := agent.attachFile(agent.createCase().ID, "bill.txt", []byte("bill"))

	for _, path := range []string{"/healthz", "/cases", "/orders", formatAttachmentPath(uploaded) + "/content"} {
		assert.Equal(t, "no-store", agent.get(path).header.Get("Cache-Control"), path)
	}
}

func TestOnlyJSONIsCompressed(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.insertCases(30, "new")
	uploaded := agent.attachFile(agent.createCase().ID, "zeros.bin", make([]byte, 100_000))

	assert.True(t, agent.get("/cases").wasCompressed)
	assert.False(t, agent.downloadContent(uploaded).wasCompressed)
}

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	actual := signInAgent(t).withHeader("Origin", "https://app.example").get("/me")

	assert.Empty(t, actual.header.Get("Access-Control-Allow-Origin"))
}

func TestPreflightAllowsOnlyListedOrigins(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(options *httpapi.Options) { options.CORSAllowedOrigins = []string{"https://app.example"} })
	browser := server.newAnonymousClient().
		withHeader("Access-Control-Request-Method", "POST").
		withHeader("Access-Control-Request-Headers", "authorization,idempotency-key")

	for origin, expected := range map[string]string{"https://app.example": "https://app.example", "https://other.example": ""} {
		actual := browser.withHeader("Origin", origin).send(http.MethodOptions, "/cases", nil)

		assert.Equal(t, expected, actual.header.Get("Access-Control-Allow-Origin"))
	}
}
