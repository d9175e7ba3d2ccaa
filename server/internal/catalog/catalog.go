// Package catalog imports the product catalog from a CSV or XLSX file.
package catalog

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5"

	"tillside/internal/database"
)

// Options controls an import.
type Options struct {
	// IsDryRun runs every check and returns the same Summary, but changes nothing.
	IsDryRun bool
	// ReportProgress, if set, periodically receives the number of rows read so far.
	ReportProgress func(rowCount int)
}

// Summary counts the distinct products of a file by their effect on the catalog.
type Summary struct {
	AddedCount     int
	ChangedCount   int
	UnchangedCount int
}

// Import upserts the products of the file at path by SKU, in one transaction. Products that the
// file does not list are kept.
func Import(ctx context.Context, db *database.DB, path string, options Options) (summary Summary, err error) {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return Summary{}, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	records, err := openRecordReader(file)
	if err != nil {
		return Summary{}, err
	}
	defer func() { err = errors.Join(err, records.Close()) }()

	err = pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error {
		rows := &rowReader{records: records, reportProgress: options.ReportProgress}
		if err := stageRows(ctx, tx, rows); err != nil {
			return err
		}
		if err := checkConflicts(ctx, tx); err != nil {
			return err
		}
		if summary, err = summarizeChanges(ctx, tx); err != nil || options.IsDryRun {
			return err
		}
		return applyChanges(ctx, tx)
	})
	return summary, err
}

func openRecordReader(file *os.File) (recordReader, error) {
	switch extension := strings.ToLower(filepath.Ext(file.Name())); extension {
	case ".xlsx", ".xlsm":
		return openXLSX(file)
	case ".xls", ".xlsb", ".ods", ".numbers":
		return nil, fmt.Errorf("%s files are not supported: save the file as XLSX or CSV", extension)
	default:
		return openCSV(file)
	}
}
