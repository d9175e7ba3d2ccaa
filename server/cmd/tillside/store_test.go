package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database/databasetest"
)

const createStoreCommandLine = "store create --code BLR01 --name Indiranagar --city Bengaluru"

func TestStoreCreateDefaultsToIndianTime(t *testing.T) {
	t.Parallel()
	tillside := createInstallation(t)

	tillside.mustRunCommand(t, createStoreCommandLine, "")

	actual := databasetest.QueryValue[[]string](t, tillside.db, "SELECT ARRAY[code, name, city, time_zone] FROM stores")
	assert.Equal(t, []string{"BLR01", "Indiranagar", "Bengaluru", "Asia/Kolkata"}, actual)
}

func TestStoreCreateRejectsInvalidValues(t *testing.T) {
	t.Parallel()
	tillside := createInstallation(t)
	tillside.mustRunCommand(t, createStoreCommandLine, "")
	expectedErrors := map[string]string{
		"--code blr01":           `a store with code "blr01" already exists`,
		"--name=":                "name is required",
		"--time-zone Asia/Delhi": "time zone must be an IANA name",
		"--time-zone EST":        "time zone must be an IANA name",
	}
	for flags, expectedError := range expectedErrors {
		_, err := tillside.runCommand(t, createStoreCommandLine+" "+flags, "")

		require.ErrorContains(t, err, expectedError)
	}
}
