package catalog

import (
	"context"
	"fmt"
	"math/big"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// Rows are compared in a temporary table, so the process uses the same memory for any file size.
// sqlc cannot see a temporary table, so the statements are here.
const (
	// The lock serializes imports. It blocks neither lookups nor adding a product to a case.
	prepareStatements = `
		LOCK TABLE products IN SHARE ROW EXCLUSIVE MODE;
		SET LOCAL work_mem = '64MB';
		CREATE TEMPORARY TABLE staged (
			line_number integer, sku text COLLATE "C", ean text, name text, mrp numeric,
			gtin text COLLATE "C" GENERATED ALWAYS AS (lpad(ean, 14, '0')) STORED
		) ON COMMIT DROP`

	// removeRepeatedSKUsQuery keeps the first row of each SKU and reports the repeats that differ from it.
	removeRepeatedSKUsQuery = `
		WITH removed AS (
			DELETE FROM staged USING staged AS first
			WHERE first.line_number IN (SELECT min(line_number) FROM staged GROUP BY sku HAVING count(*) > 1)
				AND staged.sku = first.sku AND staged.line_number > first.line_number
			RETURNING staged.line_number, staged.sku, first.line_number AS first_line_number,
				(staged.gtin, staged.name, staged.mrp) IS DISTINCT FROM (first.gtin, first.name, first.mrp) AS differs
		)
		SELECT line_number, format('sku %s is a duplicate of line %s with different values', sku, first_line_number)
		FROM removed WHERE differs ORDER BY line_number LIMIT $1`

	repeatedBarcodesQuery = `
		WITH repeated AS (
			SELECT gtin, min(line_number) AS first_line_number FROM staged GROUP BY gtin HAVING count(*) > 1
		)
		SELECT line_number, format('ean %s is a duplicate of line %s with a different sku', ean, first_line_number)
		FROM staged JOIN repeated USING (gtin)
		WHERE line_number > first_line_number ORDER BY line_number LIMIT $1`

	assignedBarcodesQuery = `
		SELECT line_number, format('ean %s belongs to sku %s in the catalog', staged.ean, products.sku)
		FROM staged JOIN products ON products.gtin = staged.gtin AND products.sku <> staged.sku
		WHERE NOT EXISTS (SELECT FROM staged AS owner WHERE owner.sku = products.sku)
		ORDER BY line_number LIMIT $1`

	isChangedCondition = `(products.ean, products.name, products.mrp) IS DISTINCT FROM (staged.ean, staged.name, staged.mrp)`

	summaryQuery = `
		SELECT count(*) - count(products.id),
			count(products.id) FILTER (WHERE ` + isChangedCondition + `),
			count(products.id) FILTER (WHERE NOT ` + isChangedCondition + `)
		FROM staged LEFT JOIN products USING (sku)`

	// The update comes first, because it can release a barcode that a new product takes. Inserting in
	// index order touches fewer pages.
	applyStatements = `
		UPDATE products SET ean = staged.ean, name = staged.name, mrp = staged.mrp
		FROM staged WHERE products.sku = staged.sku AND ` + isChangedCondition + `;
		INSERT INTO products (sku, ean, name, mrp)
		SELECT sku, ean, name, mrp FROM staged WHERE NOT EXISTS (SELECT FROM products WHERE sku = staged.sku)
		ORDER BY sku`
)

func stageRows(ctx context.Context, tx pgx.Tx, rows *rowReader) error {
	if _, err := tx.Exec(ctx, prepareStatements); err != nil {
		return fmt.Errorf("create staging table: %w", err)
	}
	source := pgx.CopyFromFunc(func() ([]any, error) {
		next, hasRow := rows.readRow()
		if !hasRow {
			return nil, nil
		}
		ean := pgtype.Text{String: next.ean, Valid: next.ean != ""}
		mrp := pgtype.Numeric{Int: big.NewInt(next.mrpPaise), Exp: -2, Valid: true}
		return []any{next.lineNumber, next.sku, ean, next.name, mrp}, nil
	})
	columns := []string{"line_number", "sku", "ean", "name", "mrp"}
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{"staged"}, columns, source); err != nil {
		return fmt.Errorf("copy rows: %w", err)
	}
	if err := rows.getError(); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, "ANALYZE staged (line_number, sku, gtin)"); err != nil {
		return fmt.Errorf("analyze staging table: %w", err)
	}
	return nil
}

func checkConflicts(ctx context.Context, tx pgx.Tx) error {
	var conflicts []error
	for _, query := range []string{removeRepeatedSKUsQuery, repeatedBarcodesQuery, assignedBarcodesQuery} {
		rows, err := tx.Query(ctx, query, maxReportedErrors)
		if err != nil {
			return fmt.Errorf("find conflicts: %w", err)
		}
		var conflict lineError
		if _, err := pgx.ForEachRow(rows, []any{&conflict.lineNumber, &conflict.cause}, func() error {
			conflicts = append(conflicts, conflict)
			return nil
		}); err != nil {
			return fmt.Errorf("read conflicts: %w", err)
		}
	}
	return joinLineErrors(conflicts)
}

func summarizeChanges(ctx context.Context, tx pgx.Tx) (Summary, error) {
	var summary Summary
	err := tx.QueryRow(ctx, summaryQuery).Scan(&summary.AddedCount, &summary.ChangedCount, &summary.UnchangedCount)
	if err != nil {
		return Summary{}, fmt.Errorf("compare rows with the catalog: %w", err)
	}
	return summary, nil
}

func applyChanges(ctx context.Context, tx pgx.Tx) error {
	if _, err := tx.Exec(ctx, applyStatements); err != nil {
		return fmt.Errorf("save products: %w", err)
	}
	return nil
}
