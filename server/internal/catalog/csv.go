package catalog

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

const headerSearchBytes = 256 << 10

var delimiters = []byte{',', ';', '\t', '|'}

type csvReader struct {
	parser *csv.Reader
	header header
}

// openCSV selects the delimiter with which the start of source contains the header.
func openCSV(source io.Reader) (recordReader, error) {
	// Invalid bytes pass through, so that readRecord can name their line.
	text := bufio.NewReaderSize(transform.NewReader(source, unicode.BOMOverride(transform.Nop)), headerSearchBytes)
	prefix, err := text.Peek(headerSearchBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	// Excel's "CSV (Macintosh)" ends lines with CR alone, which encoding/csv does not recognize.
	if bytes.ContainsRune(prefix, '\r') && !bytes.ContainsRune(prefix, '\n') {
		return openCSV(transform.NewReader(text, runes.Map(replaceCarriageReturn)))
	}

	var finder headerFinder
	for _, delimiter := range delimiters {
		columns, err := finder.findHeader(newCSVReader(bytes.NewReader(prefix), delimiter).readCells)
		if err != nil {
			return nil, err
		}
		if columns != nil {
			reader := newCSVReader(text, delimiter)
			reader.header, err = finder.findHeader(reader.readCells)
			return reader, err
		}
	}
	return nil, finder.buildNotFoundError("add one, or save the file as CSV UTF-8")
}

func replaceCarriageReturn(character rune) rune {
	if character == '\r' {
		return '\n'
	}
	return character
}

// newCSVReader leaves LazyQuotes off, because with it an unclosed quote silently consumes later rows.
func newCSVReader(text io.Reader, delimiter byte) *csvReader {
	parser := csv.NewReader(&quotePaddingRemover{source: text, delimiter: delimiter})
	parser.Comma = rune(delimiter)
	parser.FieldsPerRecord = -1
	parser.ReuseRecord = true
	// With tabs, this option would also skip empty values.
	parser.TrimLeadingSpace = delimiter != '\t'
	return &csvReader{parser: parser}
}

func (r *csvReader) readCells() ([]string, int, error) {
	cells, err := r.parser.Read()
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return nil, 0, newLineError(parseError.StartLine,
			"%v: put the whole value in quotes and double each quote inside it", parseError.Err)
	}
	if err != nil {
		return nil, 0, fmt.Errorf("read CSV: %w", err)
	}
	lineNumber, _ := r.parser.FieldPos(0)
	return cells, lineNumber, nil
}

func (r *csvReader) readRecord() (record, error) {
	cells, lineNumber, err := readNonEmptyCells(r.readCells)
	if err != nil {
		return record{}, err
	}
	for _, cell := range cells {
		if strings.ContainsRune(cell, utf8.RuneError) {
			return record{}, newLineError(lineNumber, "%.60q is not valid Unicode: save the file as CSV UTF-8", cell)
		}
	}
	if err := r.checkCellCount(cells, lineNumber); err != nil {
		return record{}, err
	}
	result := r.header.buildRecord(cells, lineNumber)
	// Spreadsheets use another delimiter in the locales that write a decimal comma.
	result.allowsDecimalComma = r.parser.Comma != ','
	return result, nil
}

// checkCellCount detects a missing value, and an unquoted delimiter, with which the price 1,499
// would be read as 1. Trailing delimiters pass if the last column is required, because a shift
// then moves its value beyond the header.
func (r *csvReader) checkCellCount(cells []string, lineNumber int) error {
	columnCount := len(r.header)
	if len(cells) < columnCount {
		return newLineError(lineNumber, "the row has %d values but the header has %d: write %q for each empty value",
			len(cells), columnCount, r.parser.Comma)
	}
	extraCells := cells[columnCount:]
	isLastColumnRequired := slices.Contains([]string{"sku", "name", "mrp"}, r.header[columnCount-1])
	if len(extraCells) > 0 && (!isLastColumnRequired || slices.ContainsFunc(extraCells, hasText)) {
		return newLineError(lineNumber, "the row has %d values but the header has %d: quote each value that contains %q",
			len(cells), columnCount, r.parser.Comma)
	}
	return nil
}

func (*csvReader) Close() error {
	return nil
}
