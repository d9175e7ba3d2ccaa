package catalog

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"tillside/internal/product"
	"tillside/internal/validation"
)

const (
	maxNameLength         = 200
	rowsPerProgressReport = 1000
)

var (
	scientificPattern = regexp.MustCompile(`^\d([.,]\d+)?E\+?\d+$`)
	formulaErrors     = []string{"#N/A", "#NAME?", "#REF!", "#VALUE!"}
)

// row is one valid product of the file. ean is empty for a product without a barcode.
type row struct {
	lineNumber     int
	sku, ean, name string
	mrpPaise       int64
}

// rowReader parses records, and collects the errors of the invalid ones.
type rowReader struct {
	records        recordReader
	reportProgress func(rowCount int)

	rowCount   int
	lineErrors []error
	readError  error
}

// readRow returns the next valid row. After it returns false, the caller must check getError.
func (r *rowReader) readRow() (row, bool) {
	for len(r.lineErrors) < maxReportedErrors {
		parsed, err := r.parseNextRecord()
		switch {
		case err == nil:
			r.rowCount++
			if r.reportProgress != nil && r.rowCount%rowsPerProgressReport == 0 {
				r.reportProgress(r.rowCount)
			}
			return parsed, true
		case isLineError(err):
			r.lineErrors = append(r.lineErrors, err)
		case errors.Is(err, io.EOF):
			return row{}, false
		default:
			r.readError = err
			return row{}, false
		}
	}
	return row{}, false
}

func (r *rowReader) getError() error {
	err := errors.Join(joinLineErrors(r.lineErrors), r.readError)
	if err == nil && r.rowCount == 0 {
		return errors.New("the file has no rows below the header")
	}
	return err
}

func (r *rowReader) parseNextRecord() (row, error) {
	input, err := r.records.readRecord()
	if err != nil {
		return row{}, err
	}
	sku, skuError := parseSKU(input.sku)
	ean, eanError := parseEAN(input.ean)
	name, nameError := parseName(input.name)
	mrpPaise, mrpError := parsePrice(input.mrp, input.allowsDecimalComma)
	if err := cmp.Or(skuError, eanError, nameError, mrpError); err != nil {
		return row{}, newLineError(input.lineNumber, "%v", err)
	}
	return row{lineNumber: input.lineNumber, sku: sku, ean: ean, name: name, mrpPaise: mrpPaise}, nil
}

func parseSKU(input string) (string, error) {
	sku := product.NormalizeCode(input)
	switch {
	case product.IsSKU(sku):
		return sku, nil
	case sku == "":
		return "", errors.New("sku is required")
	case scientificPattern.MatchString(sku):
		return "", newScientificNotationError("sku", sku)
	default:
		return "", fmt.Errorf("sku must be 1 to 20 letters and digits, got %.40q", input)
	}
}

func parseEAN(input string) (string, error) {
	ean := product.NormalizeCode(input)
	switch {
	case ean == "" || product.HasValidCheckDigit(ean):
		return ean, nil
	case scientificPattern.MatchString(ean):
		return "", newScientificNotationError("ean", ean)
	case product.HasBarcodeFormat(ean):
		return "", fmt.Errorf("ean %s has a wrong check digit", ean)
	case product.HasBarcodeFormat("0" + ean):
		return "", fmt.Errorf("ean %s has %d digits, expected 8, 12, 13 or 14: "+
			"if a spreadsheet removed a leading zero, format the column as text", ean, len(ean))
	default:
		return "", fmt.Errorf("ean must be empty or have 8, 12, 13 or 14 digits, got %.40q", input)
	}
}

func newScientificNotationError(columnName, value string) error {
	return fmt.Errorf("%s %s is in scientific notation and has lost digits: "+
		"format the column as text and export it again from the source", columnName, value)
}

func parseName(input string) (string, error) {
	singleLine := strings.Join(strings.Fields(input), " ")
	var validator validation.Validator
	name := validator.ReadText("name", validation.NewField(&singleLine), 1, maxNameLength)
	switch {
	case strings.ContainsRune(name, utf8.RuneError):
		return "", fmt.Errorf("name %.60q is not valid Unicode", name)
	case slices.Contains(formulaErrors, name):
		return "", fmt.Errorf("name is the formula error %s", name)
	default:
		return name, validator.Err()
	}
}
