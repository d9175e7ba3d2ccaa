package httpapi_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
	"tillside/internal/httpapi"
)

func signInThroughProxy(t *testing.T) (client, *databaseProxy) {
	t.Helper()
	proxy := startDatabaseProxy(t)
	db := databasetest.Open(t, proxy.databaseURL)
	return signInAgent(t, func(options *httpapi.Options) { options.DB = db }).signInManager(), proxy
}

func TestHealthAndReadinessNeedNoToken(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()

	anonymous.get("/healthz").requireStatus(http.StatusNoContent)
	anonymous.send(http.MethodHead, "/healthz", nil).requireStatus(http.StatusNoContent)
	anonymous.get("/readyz").requireStatus(http.StatusNoContent)
}

func TestReadinessFailsWithoutAttachmentDirectory(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	require.NoError(t, os.RemoveAll(server.attachmentDirectory))

	server.newAnonymousClient().get("/readyz").requireError(http.StatusServiceUnavailable, "unavailable")
}

func TestEveryDatabaseRouteAnswers503WhileDatabaseIsUnreachable(t *testing.T) {
	t.Parallel()
	manager, proxy := signInThroughProxy(t)
	samples, _ := manager.createSamples()

	proxy.disable()

	for _, o := range listOperations() {
		if o.path != "/healthz" && o.path != "/events" {
			manager.sendSample(o, samples[o.OperationID]).requireError(http.StatusServiceUnavailable, "unavailable")
		}
	}
	manager.get("/healthz").requireStatus(http.StatusNoContent)
}

func TestSessionWorksAgainWhenDatabaseReturns(t *testing.T) {
	t.Parallel()
	manager, proxy := signInThroughProxy(t)
	proxy.disable()
	manager.postRefresh(manager.tokens).requireError(http.StatusServiceUnavailable, "unavailable")

	proxy.enable()

	require.Eventually(t, func() bool { return manager.get("/me").status == http.StatusOK }, waitTimeout, pollInterval)
	manager.postRefresh(manager.tokens).requireStatus(http.StatusOK)
}
