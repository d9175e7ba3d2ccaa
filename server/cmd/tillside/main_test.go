package main

import (
	"crypto/rand"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/config"
	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

// installation is a temporary database and attachment directory, with the settings that name them.
type installation struct {
	db          *database.DB
	environment config.Environment
}

func createUnmigratedInstallation(t *testing.T) installation {
	t.Helper()
	databaseURL := databasetest.CreateEmpty(t)
	return installation{
		db: databasetest.Open(t, databaseURL),
		environment: config.Environment{
			"DATABASE_URL":         databaseURL,
			"ATTACHMENT_DIRECTORY": t.TempDir(),
			"JWT_SECRET":           rand.Text() + rand.Text(),
			"LISTEN_ADDRESS":       "127.0.0.1:0",
		},
	}
}

func createInstallation(t *testing.T) installation {
	t.Helper()
	created := createUnmigratedInstallation(t)
	created.mustRunCommand(t, "migrate", "")
	return created
}

// runCommand splits commandLine at spaces and returns the command's combined output.
func (i installation) runCommand(t *testing.T, commandLine, input string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand(i.environment)
	command.SetArgs(strings.Fields(commandLine))
	command.SetIn(strings.NewReader(input))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func (i installation) mustRunCommand(t *testing.T, commandLine, input string) string {
	t.Helper()
	output, err := i.runCommand(t, commandLine, input)
	require.NoError(t, err)
	return output
}

func writeTemporaryFile(t *testing.T, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func TestUsageErrorsNameTheCause(t *testing.T) {
	expectedErrors := map[string]string{
		"staff delete":              `unknown command "delete"`,
		"store create --code BLR01": `required flag(s) "city", "name" not set`,
		"staff create --city Pune":  "see `tillside staff create --help`",
		"product import":            "expected the path of one CSV or XLSX file",
		"migrate":                   `"DATABASE_URL" is not set`,
		"serve":                     `"JWT_SECRET" is not set`,
		"worker":                    `"REDIS_URL" is not set`,

		"staff update --email ravi@example.com":                "at least one of the flags",
		"staff update --email ravi@example.com --active false": "write --active=true or --active=false",
	}
	for commandLine, expectedError := range expectedErrors {
		t.Run(commandLine, func(t *testing.T) {
			_, err := installation{environment: config.Environment{}}.runCommand(t, commandLine, "")

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestMigrateCanBeRepeated(t *testing.T) {
	t.Parallel()

	output := createInstallation(t).mustRunCommand(t, "migrate", "")

	assert.Regexp(t, `^The schema is at version [1-9]\d*\.\n$`, output)
}

func TestMigrateCreatesNoAccount(t *testing.T) {
	t.Parallel()

	assert.Zero(t, databasetest.QueryValue[int](t, createInstallation(t).db, "SELECT count(*) FROM accounts"))
}

func TestCommandsRefuseAnUnmigratedSchema(t *testing.T) {
	t.Parallel()
	tillside := createUnmigratedInstallation(t)
	tillside.environment["REDIS_URL"] = "unused"

	for _, commandLine := range []string{"serve", "worker", "product import catalog.csv"} {
		_, err := tillside.runCommand(t, commandLine, "")

		require.ErrorContains(t, err, "run `tillside migrate`", commandLine)
	}
}

func TestWorkerRejectsAMalformedRedisURLWithoutPrintingIt(t *testing.T) {
	t.Parallel()
	tillside, password := createInstallation(t), rand.Text()
	tillside.environment["REDIS_URL"] = "redis://:" + password + "@localhost:port"

	output, err := tillside.runCommand(t, "worker", "")

	require.ErrorContains(t, err, "REDIS_URL must have the form")
	assert.NotContains(t, output, password)
}
