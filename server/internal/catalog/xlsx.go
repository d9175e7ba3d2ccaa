package catalog

import (
	"errors"
	"fmt"
	"io"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"
)

// spreadsheetPrecision is the number of significant digits that spreadsheets calculate with.
const spreadsheetPrecision = 15

var (
	// storedFloatPattern matches numbers as programs store them: 1001.0, 499.98999999999995, 8.901030865275E12, 1E+5.
	storedFloatPattern = regexp.MustCompile(`^\d+(\.0|\.\d{8,}|\.\d+[Ee][+-]?\d+|[Ee][+-]0?\d)$`)
	// lostDigitsPattern matches codes that a spreadsheet has rounded, either for display (8.90123E+12)
	// or because they exceed spreadsheetPrecision.
	lostDigitsPattern = regexp.MustCompile(`^\d\.(\d{1,5}[Ee]\+?1[1-4]|\d+[Ee]\+?(1[5-9]|[2-9]\d))$`)
)

type xlsxReader struct {
	workbook  *excelize.File
	sheetName string
	rows      *excelize.Rows
	rowNumber int
	header    header
}

func openXLSX(source io.Reader) (recordReader, error) {
	workbook, err := excelize.OpenReader(source)
	if err != nil {
		return nil, fmt.Errorf("the file is not an XLSX workbook, or is damaged or password-protected: %w", err)
	}
	reader := &xlsxReader{workbook: workbook}
	if err := reader.openCatalogSheet(); err != nil {
		return nil, errors.Join(err, reader.Close())
	}
	return reader, nil
}

// openCatalogSheet opens the only visible sheet that has the header.
func (r *xlsxReader) openCatalogSheet() error {
	var finder headerFinder
	var matchingNames []string
	for _, sheetName := range r.workbook.GetSheetList() {
		isVisible, err := r.workbook.GetSheetVisible(sheetName)
		if err != nil {
			return fmt.Errorf("read sheet %q: %w", sheetName, err)
		}
		if !isVisible {
			continue
		}
		if err := r.openSheet(sheetName, &finder); err != nil {
			return err
		}
		if r.header != nil {
			matchingNames = append(matchingNames, sheetName)
		}
	}
	switch len(matchingNames) {
	case 0:
		return finder.buildNotFoundError("add one to a visible sheet")
	case 1:
		return r.openSheet(matchingNames[0], &finder)
	default:
		return fmt.Errorf("the sheets %q each have a catalog header: hide or delete all but one", matchingNames)
	}
}

func (r *xlsxReader) openSheet(sheetName string, finder *headerFinder) error {
	if err := r.closeSheet(); err != nil {
		return err
	}
	rows, err := r.workbook.Rows(sheetName)
	if err != nil {
		return fmt.Errorf("open sheet %q: %w", sheetName, err)
	}
	r.sheetName, r.rows, r.rowNumber = sheetName, rows, 0
	r.header, err = finder.findHeader(r.readCells)
	return err
}

func (r *xlsxReader) readCells() ([]string, int, error) {
	if !r.rows.Next() {
		if err := r.rows.Error(); err != nil {
			return nil, 0, fmt.Errorf("read sheet %q: %w", r.sheetName, err)
		}
		return nil, 0, io.EOF
	}
	r.rowNumber++
	// Without RawCellValue, 499.5 in a cell formatted as a whole number is read as 500.
	cells, err := r.rows.Columns(excelize.Options{RawCellValue: true})
	if err != nil {
		return nil, 0, fmt.Errorf("read row %d of sheet %q: %w", r.rowNumber, r.sheetName, err)
	}
	return cells, r.rowNumber, nil
}

func (r *xlsxReader) readRecord() (record, error) {
	cells, rowNumber, err := readNonEmptyCells(r.readCells)
	if err != nil {
		return record{}, err
	}
	result := r.header.buildRecord(cells, rowNumber)
	result.sku = formatStoredNumber(result.sku)
	result.ean = formatStoredNumber(result.ean)
	result.mrp = formatStoredNumber(result.mrp)
	return result, nil
}

// formatStoredNumber converts a stored float to a plain decimal and returns other values unchanged.
func formatStoredNumber(value string) string {
	if !storedFloatPattern.MatchString(value) || lostDigitsPattern.MatchString(value) {
		return value
	}
	number, err := strconv.ParseFloat(value, 64)
	if err != nil {
		return value
	}
	return strconv.FormatFloat(number, 'g', spreadsheetPrecision, 64)
}

func (r *xlsxReader) closeSheet() error {
	if r.rows == nil {
		return nil
	}
	return r.rows.Close()
}

func (r *xlsxReader) Close() error {
	return errors.Join(r.closeSheet(), r.workbook.Close())
}
