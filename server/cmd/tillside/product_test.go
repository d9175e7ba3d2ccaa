package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillside/internal/database/databasetest"
)

const catalogCSV = "sku,ean,name,mrp\nTEA250,8901234567890,Assam tea,145\n"

func TestProductImportPrintsTheCounts(t *testing.T) {
	t.Parallel()
	path := writeTemporaryFile(t, "catalog.csv", []byte(catalogCSV))

	output := createInstallation(t).mustRunCommand(t, "product import "+path, "")

	assert.Equal(t, "Imported: 1 added, 0 changed, 0 unchanged.\n", output)
}

func TestProductImportDryRunSavesNothing(t *testing.T) {
	t.Parallel()
	tillside := createInstallation(t)
	path := writeTemporaryFile(t, "catalog.csv", []byte(catalogCSV))

	output := tillside.mustRunCommand(t, "product import "+path+" --dry-run", "")

	assert.Equal(t, "Dry run, nothing saved: 1 added, 0 changed, 0 unchanged.\n", output)
	assert.Zero(t, databasetest.QueryValue[int](t, tillside.db, "SELECT count(*) FROM products"))
}

func TestProductImportListsEachInvalidLine(t *testing.T) {
	t.Parallel()
	path := writeTemporaryFile(t, "catalog.csv", []byte(catalogCSV+",,Rice,75\nOIL1,,,180\n"))

	_, err := createInstallation(t).runCommand(t, "product import "+path, "")

	assert.EqualError(t, err, "cannot import "+path+":\nline 3: sku is required\nline 4: name is required")
}

func TestProductImportNamesAnUnsupportedFormat(t *testing.T) {
	t.Parallel()
	path := writeTemporaryFile(t, "catalog.XLS", nil)

	_, err := createInstallation(t).runCommand(t, "product import "+path, "")

	assert.ErrorContains(t, err, ".xls files are not supported")
}
