package httpapi_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
)

// databaseProxy forwards loopback connections to the shared test database while it is enabled.
type databaseProxy struct {
	databaseURL string

	mutex       sync.Mutex
	isDisabled  bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T) *databaseProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })

	proxyURL, err := url.Parse(databasetest.GetURL(sharedDB))
	require.NoError(t, err)
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.Host, proxyURL.RawQuery = listener.Addr().String(), query.Encode()

	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(t.Context(), connection)
		}
	}()
	return proxy
}

func (p *databaseProxy) forwardConnection(ctx context.Context, connection net.Conn) {
	defer connection.Close()
	if !p.registerConnection(connection) {
		return
	}
	config := sharedDB.Pool.Config().ConnConfig
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	upstream, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, connection)
	}()
	_, _ = io.Copy(connection, upstream)
}

func (p *databaseProxy) registerConnection(connection net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, connection)
	return !p.isDisabled
}

// disable closes every connection and refuses new ones.
func (p *databaseProxy) disable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisabled = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

func (p *databaseProxy) enable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisabled = false
}
