package catalog

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

var initialLines = []string{"OIL1,012345678905,Oil,180.00", "TEA1,8901234567890,Tea,99.00"}

func importLines(t *testing.T, db *database.DB, options Options, lines ...string) (Summary, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "catalog.csv")
	if err := os.WriteFile(path, []byte(csvHeader+strings.Join(lines, "\n")), 0o600); err != nil {
		return Summary{}, err
	}
	return Import(t.Context(), db, path, options)
}

func createInitialCatalog(t *testing.T) *database.DB {
	t.Helper()
	db := databasetest.New(t)
	_, err := importLines(t, db, Options{}, initialLines...)
	require.NoError(t, err)
	return db
}

func listCatalogLines(t *testing.T, db *database.DB) []string {
	t.Helper()
	return databasetest.QueryValue[[]string](t, db,
		"SELECT array_agg(format('%s,%s,%s,%s', sku, ean, name, mrp) ORDER BY sku) FROM products")
}

func generateLines(lineCount int) []string {
	lines := make([]string, lineCount)
	for index := range lines {
		lines[index] = fmt.Sprintf("SKU%d,,Product,1", index)
	}
	return lines
}

func TestImportUpsertsBySKU(t *testing.T) {
	t.Parallel()
	db := createInitialCatalog(t)
	lines := []string{"OIL1,012345678905,Oil,180.00", "RICE1,,Rice,75.50", "TEA1,,Green tea,109.00"}

	summary, err := importLines(t, db, Options{}, lines...)

	require.NoError(t, err)
	assert.Equal(t, Summary{AddedCount: 1, ChangedCount: 1, UnchangedCount: 1}, summary)
	assert.Equal(t, lines, listCatalogLines(t, db))
}

func TestImportKeepsProductsThatTheFileOmits(t *testing.T) {
	t.Parallel()
	db := createInitialCatalog(t)

	_, err := importLines(t, db, Options{}, "RICE1,,Rice,75.50")

	require.NoError(t, err)
	assert.Subset(t, listCatalogLines(t, db), initialLines)
}

func TestDryRunCountsWithoutSaving(t *testing.T) {
	t.Parallel()
	db := createInitialCatalog(t)

	summary, err := importLines(t, db, Options{IsDryRun: true}, "RICE1,,Rice,75.50", "TEA1,,Green tea,109")

	require.NoError(t, err)
	assert.Equal(t, Summary{AddedCount: 1, ChangedCount: 1}, summary)
	assert.Equal(t, initialLines, listCatalogLines(t, db))
}

func TestImportSavesNothingIfOneRowIsInvalid(t *testing.T) {
	t.Parallel()
	db := createInitialCatalog(t)

	_, err := importLines(t, db, Options{}, "TEA1,,Green tea,109", "RICE1,,Rice,free")

	require.ErrorContains(t, err, "line 3: mrp")
	assert.Equal(t, initialLines, listCatalogLines(t, db))
}

func TestImportCountsIdenticalDuplicatesOnce(t *testing.T) {
	t.Parallel()

	summary, err := importLines(t, databasetest.New(t), Options{}, "OIL1,012345678905,Oil,180", "oil1,0012345678905,Oil,180.00")

	require.NoError(t, err)
	assert.Equal(t, Summary{AddedCount: 1}, summary)
}

func TestImportReportsConflicts(t *testing.T) {
	t.Parallel()
	db := createInitialCatalog(t)
	expectedErrors := map[string]string{
		"A1,,Rice,10\na1,,Rice,11":                "line 3: sku A1 is a duplicate of line 2 with different values",
		"A1,96385074,Rice,10\nA2,96385074,Dal,10": "line 3: ean 96385074 is a duplicate of line 2 with a different sku",
		"A1,0012345678905,Rice,10":                "line 2: ean 0012345678905 belongs to sku OIL1 in the catalog",
	}
	for lines, expectedError := range expectedErrors {
		_, err := importLines(t, db, Options{IsDryRun: true}, lines)

		require.EqualError(t, err, expectedError)
	}
}

func TestImportMovesBarcodesBetweenProducts(t *testing.T) {
	t.Parallel()
	files := map[string][]string{
		"swap":             {"OIL1,8901234567890,Oil,180.00", "TEA1,012345678905,Tea,99.00"},
		"to a new product": {"OIL1,,Oil,180.00", "OIL2,012345678905,Oil,190.00", initialLines[1]},
	}
	for name, lines := range files {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := createInitialCatalog(t)

			_, err := importLines(t, db, Options{}, lines...)

			require.NoError(t, err)
			assert.Equal(t, lines, listCatalogLines(t, db))
		})
	}
}

func TestConcurrentImportsOfTheSameProductsSucceed(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)

	var imports errgroup.Group
	for range 4 {
		imports.Go(func() error {
			_, err := importLines(t, db, Options{}, generateLines(1000)...)
			return err
		})
	}

	require.NoError(t, imports.Wait())
	assert.Len(t, listCatalogLines(t, db), 1000)
}

func TestImportReportsProgress(t *testing.T) {
	t.Parallel()
	var rowCounts []int
	options := Options{ReportProgress: func(rowCount int) { rowCounts = append(rowCounts, rowCount) }}

	_, err := importLines(t, databasetest.New(t), options, generateLines(2500)...)

	require.NoError(t, err)
	assert.Equal(t, []int{1000, 2000}, rowCounts)
}
