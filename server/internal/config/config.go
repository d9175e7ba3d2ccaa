// Package config reads and validates the environment variables of each command.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Environment maps variable names to values.
type Environment map[string]string

// Database holds the settings of every command.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,required,notEmpty"`
}

// Storage holds the settings of the commands that also use the attachment directory.
type Storage struct {
	Database

	AttachmentDirectory string `env:"ATTACHMENT_DIRECTORY,required,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Storage

	DatabaseMaxConnections int32          `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	JWTSecret              string         `env:"JWT_SECRET,required,notEmpty"`
	ListenAddress          string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress         string         `env:"METRICS_ADDRESS"`
	TLSCertFile            string         `env:"TLS_CERT_FILE"`
	TLSKeyFile             string         `env:"TLS_KEY_FILE"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins     []string       `env:"CORS_ALLOWED_ORIGINS"`
}

// Worker holds the settings of the worker command.
type Worker struct {
	Storage

	RedisURL string `env:"REDIS_URL,required,notEmpty"`
}

// LoadDatabase returns the settings of a command that needs only the database.
func LoadDatabase(environment Environment) (Database, error) {
	return parseSettings[Database](environment)
}

// LoadWorker returns the settings of the worker command.
func LoadWorker(environment Environment) (Worker, error) {
	return parseSettings[Worker](environment)
}

// LoadServer returns the settings of the serve command.
func LoadServer(environment Environment) (Server, error) {
	settings, err := parseSettings[Server](environment)
	if err != nil {
		return Server{}, err
	}
	validationErrors := []error{
		validateAddress("LISTEN_ADDRESS", settings.ListenAddress),
		validateAddress("METRICS_ADDRESS", settings.MetricsAddress),
	}
	if byteCount := len(settings.JWTSecret); byteCount < minJWTSecretBytes {
		validationErrors = append(validationErrors, fmt.Errorf(
			"JWT_SECRET must have at least %d bytes, got %d: generate one with `openssl rand -hex 32`", minJWTSecretBytes, byteCount))
	}
	if count := settings.DatabaseMaxConnections; count < 1 {
		validationErrors = append(validationErrors, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 1, got %d", count))
	}
	if (settings.TLSCertFile == "") != (settings.TLSKeyFile == "") {
		validationErrors = append(validationErrors, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	for index, origin := range settings.CORSAllowedOrigins {
		settings.CORSAllowedOrigins[index] = strings.TrimSpace(origin)
		validationErrors = append(validationErrors, validateOrigin(settings.CORSAllowedOrigins[index]))
	}
	return settings, errors.Join(validationErrors...)
}

func parseSettings[Settings any](environment Environment) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]netip.Prefix](): parsePrefixes},
	})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	for index, cause := range aggregate.Errors {
		// ParseError names the struct field, but the administrator needs the variable.
		if parseError, isParseError := errors.AsType[env.ParseError](cause); isParseError {
			field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}

func parsePrefixes(list string) (any, error) {
	var prefixes []netip.Prefix
	for item := range strings.SplitSeq(list, ",") {
		item = strings.TrimSpace(item)
		if address, err := netip.ParseAddr(item); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return nil, fmt.Errorf("%q is not an IP address or a CIDR range", item)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func validateAddress(name, address string) error {
	if _, port, _ := net.SplitHostPort(address); address != "" && port == "" {
		return fmt.Errorf("%s must have the form host:port or :port, got %q", name, address)
	}
	return nil
}

func validateOrigin(origin string) error {
	// An origin may contain one wildcard, which url.Parse rejects in a port.
	parsed, err := url.Parse(strings.Replace(origin, "*", "0", 1))
	if origin != "*" && (err != nil || parsed.Scheme == "" || parsed.Host == "" || parsed.Path != "") {
		return fmt.Errorf("CORS_ALLOWED_ORIGINS must list origins of the form scheme://host[:port], got %q", origin)
	}
	return nil
}
