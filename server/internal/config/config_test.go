package config

import (
	"crypto/rand"
	"maps"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadServerWith(overrides Environment) (Server, error) {
	environment := Environment{
		"DATABASE_URL":         "postgres://localhost/tillside",
		"ATTACHMENT_DIRECTORY": "attachments",
		"JWT_SECRET":           rand.Text() + rand.Text(),
	}
	maps.Copy(environment, overrides)
	return LoadServer(environment)
}

func TestServerDefaultsExposeAndTrustNothing(t *testing.T) {
	settings, err := loadServerWith(Environment{"LISTEN_ADDRESS": "", "TRUSTED_PROXIES": ""})

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Empty(t, settings.MetricsAddress)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSAllowedOrigins)
}

func TestTrustedProxiesAcceptAddressesAndRanges(t *testing.T) {
	settings, err := loadServerWith(Environment{"TRUSTED_PROXIES": "127.0.0.1, 10.0.0.0/8,::1"})

	require.NoError(t, err)
	expected := []netip.Prefix{
		netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128"),
	}
	assert.Equal(t, expected, settings.TrustedProxies)
}

func TestAllowedOriginsAreTrimmed(t *testing.T) {
	settings, err := loadServerWith(Environment{"CORS_ALLOWED_ORIGINS": "https://example.com, http://localhost:*"})

	require.NoError(t, err)
	assert.Equal(t, []string{"https://example.com", "http://localhost:*"}, settings.CORSAllowedOrigins)
}

func TestInvalidServerSettingIsNamed(t *testing.T) {
	settings := []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"ATTACHMENT_DIRECTORY", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", rand.Text()},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_ADDRESS", "localhost"},
		{"TLS_CERT_FILE", "certificate.pem"},
		{"TLS_KEY_FILE", "key.pem"},
		{"TRUSTED_PROXIES", "proxy.example.com"},
		{"CORS_ALLOWED_ORIGINS", "https://example.com/"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
	}
	for _, setting := range settings {
		t.Run(setting.name, func(t *testing.T) {
			_, err := loadServerWith(Environment{setting.name: setting.value})

			assert.ErrorContains(t, err, setting.name)
		})
	}
}

func TestEveryMissingWorkerSettingIsNamed(t *testing.T) {
	_, err := LoadWorker(Environment{})

	require.Error(t, err)
	assert.Regexp(t, `(?s)DATABASE_URL.*ATTACHMENT_DIRECTORY.*REDIS_URL`, err.Error())
}
