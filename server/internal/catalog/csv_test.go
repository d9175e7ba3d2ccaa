package catalog

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const (
	csvHeader = "sku,ean,name,mrp\n"
	cleanCSV  = csvHeader + "TEA250,8901234567890,असम चाय,499.50\nTV43,,Television,123499\n"
)

var cleanRows = []row{
	{sku: "TEA250", ean: "8901234567890", name: "असम चाय", mrpPaise: 49950},
	{sku: "TV43", name: "Television", mrpPaise: 12349900},
}

// readAllRows returns the valid rows without their line numbers.
func readAllRows(t *testing.T, records recordReader) ([]row, error) {
	t.Helper()
	reader := rowReader{records: records}
	var rows []row
	for next, hasRow := reader.readRow(); hasRow; next, hasRow = reader.readRow() {
		next.lineNumber = 0
		rows = append(rows, next)
	}
	require.NoError(t, records.Close())
	return rows, reader.getError()
}

func readCSV(t *testing.T, content string) ([]row, error) {
	t.Helper()
	records, err := openCSV(strings.NewReader(content))
	if err != nil {
		return nil, err
	}
	return readAllRows(t, records)
}

func encodeUTF16(t *testing.T, text string, endianness unicode.Endianness) string {
	t.Helper()
	encoded, err := unicode.UTF16(endianness, unicode.UseBOM).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestCSVVariantReadsLikeTheCleanFile(t *testing.T) {
	variants := map[string]string{
		"clean":                 cleanCSV,
		"UTF-8 byte order mark": "\uFEFF" + cleanCSV,
		"UTF-16 little endian":  encodeUTF16(t, cleanCSV, unicode.LittleEndian),
		"UTF-16 big endian":     encodeUTF16(t, cleanCSV, unicode.BigEndian),
		"CRLF":                  strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"semicolons":            strings.ReplaceAll(cleanCSV, ",", ";"),
		"decimal commas":        strings.NewReplacer(",", ";", ".", ",").Replace(cleanCSV),
		"tabs":                  strings.ReplaceAll(cleanCSV, ",", "\t"),
		"spaces around values":  strings.ReplaceAll(cleanCSV, ",", " ,\u00a0"),
		"empty rows":            strings.ReplaceAll("\n"+cleanCSV, "\n", "\n\n,, ,\n"),
		"title above header":    "Price list; \"January\", 2027\n\n" + cleanCSV,
		"no final line break":   strings.TrimSpace(cleanCSV),
		"trailing delimiters":   strings.NewReplacer("499.50", "499.50,", "123499", "123499,").Replace(cleanCSV),
		"lower-case SKU":        strings.Replace(cleanCSV, "TEA250", "tea250", 1),
		"formatted price":       strings.Replace(cleanCSV, "123499", `"₹1,23,499.00"`, 1),
		"spaces around quotes":  strings.Replace(cleanCSV, "123499", ` "1,23,499"  `, 1),
		"other columns": "Name,Notes,MRP,Sku,EAN\n" +
			"असम चाय,\"two\nlines\",499.5,TEA250,8901234567890\nTelevision,,123499,TV43,\n",
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			rows, err := readCSV(t, content)

			require.NoError(t, err)
			assert.Equal(t, cleanRows, rows)
		})
	}
}

func TestInvalidCSVRowIsReportedWithLineAndCause(t *testing.T) {
	expectedCauses := map[string]string{
		"A1,8.90123E+12,Tea,10":   "ean 8.90123E+12 is in scientific notation",
		"A1,12345678905,Tea,10":   "ean 12345678905 has 11 digits",
		"A1,8901234567891,Tea,10": "ean 8901234567891 has a wrong check digit",
		"A1,none,Tea,10":          "ean must be empty or have 8, 12, 13 or 14 digits",
		",,Tea,10":                "sku is required",
		"A-1,,Tea,10":             "sku must be 1 to 20 letters and digits",
		"1.23457E+11,,Tea,10":     "sku 1.23457E+11 is in scientific notation",
		"A1,,,10":                 "name is required",
		"A1,,#N/A,10":             "name is the formula error #N/A",
		"A1,,Caf\xe9,10":          `"Caf\xe9" is not valid Unicode`,
		"A1,,Tea":                 "the row has 3 values but the header has 4",
		"A1,,Tea,":                "mrp is required",
		"A1,,Tea,1.250":           `mrp "1.250" is ambiguous`,
		"A1,,Tea,1,499":           "the row has 5 values but the header has 4",
		"A1,,\"Tea,10\nA2,,Oil,5": `extraneous or missing " in quoted-field`,

		"A1,," + strings.Repeat("x", 201) + ",10": "name must have at most 200 characters",
	}
	for line, expectedCause := range expectedCauses {
		t.Run(expectedCause, func(t *testing.T) {
			_, err := readCSV(t, "Price list\n\n"+csvHeader+line+"\n")

			assert.ErrorContains(t, err, "line 4: "+expectedCause)
		})
	}
}

func TestInvalidCSVLayoutIsReported(t *testing.T) {
	expectedErrors := map[string]string{
		"":                               "no header with the columns sku, ean, name, mrp",
		csvHeader:                        "the file has no rows below the header",
		"Title\nsku;barcode;name;price":  "line 2: the header has no column named ean, mrp",
		"sku,ean,name,mrp,MRP\nA,,B,1,2": "line 1: the header has more than one column named mrp",
	}
	for content, expectedError := range expectedErrors {
		t.Run(expectedError, func(t *testing.T) {
			_, err := readCSV(t, content)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestUnquotedPriceThatShiftsIntoAnEmptyColumnIsReported(t *testing.T) {
	for _, content := range []string{
		"sku,ean,name,mrp,notes\nA2,,Kettle,1,499,",
		"sku,ean,name,mrp,\nA2,,Kettle,1,499,",
		"sku,name,mrp,notes,ean\nA2,Kettle,1,499,,",
	} {
		_, err := readCSV(t, content)

		assert.ErrorContains(t, err, "line 2: the row has 6 values but the header has 5")
	}
}

func TestSpaceAfterAnEscapedQuoteIsKept(t *testing.T) {
	rows, err := readCSV(t, `All 43" models`+"\n"+csvHeader+`TV43,,"TV 43"" , LED" ,10`)

	require.NoError(t, err)
	assert.Equal(t, `TV 43" , LED`, rows[0].name)
}

func TestUnpairedUTF16SurrogateIsReported(t *testing.T) {
	content := encodeUTF16(t, csvHeader+"A1,,Tea ?,10\n", unicode.LittleEndian)

	_, err := readCSV(t, strings.Replace(content, "?\x00", "\x00\xd8", 1))

	assert.ErrorContains(t, err, "line 2: \"Tea \uFFFD\" is not valid Unicode")
}

func TestReadingStopsAtTheErrorLimit(t *testing.T) {
	_, err := readCSV(t, csvHeader+strings.Repeat(",,Tea,10\n", 100))

	assert.ErrorContains(t, err, "line 21: sku is required\nstopped after 20 errors")
}
