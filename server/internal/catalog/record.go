package catalog

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"tillside/internal/validation"
)

// maxHeaderRows is the number of non-empty rows that are searched for the header.
const maxHeaderRows = 20

var columnNames = []string{"sku", "ean", "name", "mrp"}

// record holds the unparsed values of one row.
type record struct {
	lineNumber          int
	sku, ean, name, mrp string
	allowsDecimalComma  bool
}

// recordReader reads the non-empty rows below the header.
type recordReader interface {
	// readRecord returns io.EOF after the last row. Reading can continue after a lineError.
	readRecord() (record, error)
	io.Closer
}

type readCellsFunc func() (cells []string, lineNumber int, err error)

// header holds the lower-case column names of a file, in file order.
type header []string

func (h header) buildRecord(cells []string, lineNumber int) record {
	getCell := func(columnName string) string {
		if index := slices.Index(h, columnName); index < len(cells) {
			return cells[index]
		}
		return ""
	}
	return record{
		lineNumber: lineNumber,
		sku:        getCell("sku"),
		ean:        getCell("ean"),
		name:       getCell("name"),
		mrp:        getCell("mrp"),
	}
}

// headerFinder searches one or more readings of a file, and remembers the closest match for its error.
type headerFinder struct {
	closestLineNumber int
	closestMissing    []string
}

// findHeader reads up to and including the header row. It returns nil if there is none.
func (f *headerFinder) findHeader(readCells readCellsFunc) (header, error) {
	for range maxHeaderRows {
		cells, lineNumber, err := readNonEmptyCells(readCells)
		if errors.Is(err, io.EOF) {
			break
		}
		// A title above the header does not have to be valid CSV.
		if err != nil && !isLineError(err) {
			return nil, err
		}
		candidate := make(header, len(cells))
		for index, cell := range cells {
			candidate[index] = strings.ToLower(validation.NormalizeCode(cell))
		}
		missing := slices.DeleteFunc(slices.Clone(columnNames), func(name string) bool {
			return slices.Contains(candidate, name)
		})
		if len(missing) == 0 {
			return candidate, checkUniqueColumns(candidate, lineNumber)
		}
		if len(missing) < len(columnNames) && (f.closestMissing == nil || len(missing) < len(f.closestMissing)) {
			f.closestLineNumber, f.closestMissing = lineNumber, missing
		}
	}
	return nil, nil
}

func (f *headerFinder) buildNotFoundError(advice string) error {
	if f.closestMissing != nil {
		return newLineError(f.closestLineNumber, "the header has no column named %s", strings.Join(f.closestMissing, ", "))
	}
	return fmt.Errorf("no header with the columns %s in the first %d rows: %s",
		strings.Join(columnNames, ", "), maxHeaderRows, advice)
}

func checkUniqueColumns(columns header, lineNumber int) error {
	for index, name := range columns {
		if slices.Contains(columnNames, name) && slices.Index(columns, name) != index {
			return newLineError(lineNumber, "the header has more than one column named %s", name)
		}
	}
	return nil
}

func readNonEmptyCells(readCells readCellsFunc) ([]string, int, error) {
	for {
		cells, lineNumber, err := readCells()
		if err != nil || slices.ContainsFunc(cells, hasText) {
			return cells, lineNumber, err
		}
	}
}

func hasText(cell string) bool {
	return validation.NormalizeText(cell) != ""
}
