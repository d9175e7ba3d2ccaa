package catalog

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

var xlsxHeader = []any{"SKU", "EAN", "Name", "MRP"}

// createWorkbook returns a workbook whose first sheet is empty and whose second is named Catalog.
func createWorkbook(t *testing.T, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	t.Cleanup(func() { assert.NoError(t, workbook.Close()) })
	addSheet(t, workbook, "Catalog", rows...)
	return workbook
}

func addSheet(t *testing.T, workbook *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	for index, cells := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, "A"+strconv.Itoa(index+1), &cells))
	}
}

func readWorkbook(t *testing.T, workbook *excelize.File) ([]row, error) {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	records, err := openXLSX(content)
	if err != nil {
		return nil, err
	}
	return readAllRows(t, records)
}

func TestXLSXReadsLikeTheCleanCSV(t *testing.T) {
	workbook := createWorkbook(t, []any{"Price list"}, nil, xlsxHeader,
		[]any{"TEA250", 8901234567890, "असम चाय", 499.5}, nil, []any{"TV43", nil, "Television", "₹1,23,499.00"})

	rows, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.Equal(t, cleanRows, rows)
}

func TestXLSXPriceIgnoresTheDisplayFormat(t *testing.T) {
	workbook := createWorkbook(t, xlsxHeader, []any{"A1", nil, "Tea", 499.5})
	wholeNumberStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: 1})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Catalog", "D2", "D2", wholeNumberStyle))

	rows, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.EqualValues(t, 49950, rows[0].mrpPaise)
}

func TestXLSXErrorNamesTheRowNumber(t *testing.T) {
	workbook := createWorkbook(t, nil, xlsxHeader, nil, nil, []any{"A1", "8.90123E+12", "Tea", 10})

	_, err := readWorkbook(t, workbook)

	assert.ErrorContains(t, err, "line 5: ean 8.90123E+12 is in scientific notation")
}

func TestXLSXWithTwoCatalogSheetsIsRejected(t *testing.T) {
	workbook := createWorkbook(t, xlsxHeader, []any{"A1", nil, "Tea", 10})
	addSheet(t, workbook, "Previous", xlsxHeader, []any{"A1", nil, "Tea", 9})

	_, err := readWorkbook(t, workbook)

	assert.ErrorContains(t, err, `the sheets ["Catalog" "Previous"] each have a catalog header`)
}

func TestXLSXHiddenSheetIsIgnored(t *testing.T) {
	workbook := createWorkbook(t, xlsxHeader, []any{"A1", nil, "Tea", 10})
	addSheet(t, workbook, "Previous", xlsxHeader, []any{"A1", nil, "Tea", 9})
	require.NoError(t, workbook.SetSheetVisible("Previous", false))

	rows, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.Equal(t, []row{{sku: "A1", name: "Tea", mrpPaise: 1000}}, rows)
}

func TestFileThatIsNotAWorkbookIsRejected(t *testing.T) {
	_, err := openXLSX(strings.NewReader(cleanCSV))

	assert.ErrorContains(t, err, "not an XLSX workbook")
}

func TestFormatStoredNumber(t *testing.T) {
	expectedValues := map[string]string{
		"499.98999999999995":   "499.99",
		"1001.0":               "1001",
		"8.90123456789E12":     "8901234567890",
		"9.6385074E7":          "96385074",
		"8.90123E+12":          "8.90123E+12",
		"1.23456789012346E+17": "1.23456789012346E+17",
		"012345678905":         "012345678905",
		"12E3":                 "12E3",
		"1.250":                "1.250",
	}
	for input, expected := range expectedValues {
		assert.Equal(t, expected, formatStoredNumber(input))
	}
}
