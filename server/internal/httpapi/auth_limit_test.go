package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi"
)

func trustLoopbackProxy(options *httpapi.Options) {
	options.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func (c client) withForwardedIP(hostNumber int) client {
	return c.withHeader("X-Forwarded-For", "192.0.2."+strconv.Itoa(hostNumber))
}

func (c client) failTenLogins() {
	c.t.Helper()
	for range 10 {
		c.logIn(c.Email, rand.Text()).requireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestTenFailuresBlockEmailAndClientFor15Minutes(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	agent.failTenLogins()
	agent.server.advanceClock(5 * time.Minute)

	blocked := agent.logIn(strings.ToUpper(agent.Email), agent.Password)

	blocked.requireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "600", blocked.header.Get("Retry-After"))
	agent.server.advanceClock(10 * time.Minute)
	agent.logIn(agent.Email, agent.Password).requireStatus(http.StatusOK)
}

func TestUnknownEmailHasTheSameLoginLimit(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	anonymous.Email = rand.Text() + "@example.com"

	anonymous.failTenLogins()

	anonymous.logIn(anonymous.Email, rand.Text()).requireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLoginLimitSparesColleaguesAtTheSameAddress(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	colleague := agent.signInColleague()

	agent.failTenLogins()

	colleague.logIn(colleague.Email, colleague.Password).requireStatus(http.StatusOK)
}

func TestSuccessfulLoginsDoNotCountAsFailures(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	responses := sendConcurrently(30, func(int) response { return agent.logIn(agent.Email, agent.Password) })

	assert.Equal(t, map[int]int{http.StatusOK: 30}, countStatuses(responses))
}

func TestHundredFailuresBlockEmailAtEveryAddressForAnHour(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, trustLoopbackProxy)
	for hostNumber := range 10 {
		agent.withForwardedIP(hostNumber).failTenLogins()
	}

	blocked := agent.withForwardedIP(200).logIn(agent.Email, agent.Password)

	blocked.requireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "3600", blocked.header.Get("Retry-After"))
}

func TestForwardedAddressOfUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.withForwardedIP(1).failTenLogins()

	agent.withForwardedIP(2).logIn(agent.Email, agent.Password).requireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLoginLimitHoldsForConcurrentAttemptsOnSeveralInstances(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	instances := []client{agent, startServer(t).newAnonymousClient(), startServer(t).newAnonymousClient()}

	responses := sendConcurrently(30, func(index int) response {
		return instances[index%len(instances)].logIn(agent.Email, rand.Text())
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, countStatuses(responses))
}

func TestPasswordChangeSharesTheLoginLimit(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	for range 10 {
		agent.postPassword(rand.Text(), rand.Text()).requireStatus(http.StatusUnprocessableEntity)
	}

	agent.postPassword(agent.Password, rand.Text()).requireError(http.StatusTooManyRequests, "rate_limited")
}
