package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillside/internal/database/sqlc"
	"tillside/internal/pagination"
)

// CaseDetail is a case with its customer, products and newest notes.
type CaseDetail struct {
	CaseSummary

	Description   string
	CreatedByName string
	HasComment    bool
	Customer      sqlc.Customer
	Products      []sqlc.CaseProduct
	Notes         pagination.Page[Note]
}

const caseHeaderQuery = `SELECT ` + caseSummaryColumns + `,
	cases.description,
	(SELECT display_name FROM staff_profiles WHERE id = cases.created_by),
	EXISTS (SELECT FROM nonempty_comments WHERE case_id = cases.id),
	customers.email, customers.city, customers.loyalty_id,
	customers.created_by, customers.created_at, customers.updated_at
	FROM cases JOIN customers ON customers.id = cases.customer_id
	WHERE cases.id = $1 AND cases.store_id = $2`

const caseProductsQuery = `SELECT id, case_id, code, code_kind, product_id, name, quantity, unit_price
	FROM case_products WHERE case_id = $1 ORDER BY created_at, id`

// GetCaseDetail reads a case in one round trip. It returns pgx.ErrNoRows if the store has no such case.
func (db *DB) GetCaseDetail(ctx context.Context, storeID, caseID uuid.UUID) (CaseDetail, error) {
	var detail CaseDetail
	var batch pgx.Batch
	batch.Queue(caseHeaderQuery, caseID, storeID).QueryRow(detail.scanHeader)
	batch.Queue(caseProductsQuery, caseID).Query(func(rows pgx.Rows) (err error) {
		detail.Products, err = pgx.CollectRows(rows, pgx.RowToStructByNameLax[sqlc.CaseProduct])
		return err
	})
	notesQuery, arguments := buildNotePageQuery(caseID, nil)
	batch.Queue(notesQuery, arguments...).Query(func(rows pgx.Rows) (err error) {
		detail.Notes, err = collectNotePage(rows)
		return err
	})
	if err := db.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return CaseDetail{}, err
	}
	return detail, nil
}

// GetCaseHeader is GetCaseDetail without the products and notes.
func (db *DB) GetCaseHeader(ctx context.Context, storeID, caseID uuid.UUID) (CaseDetail, error) {
	var detail CaseDetail
	err := detail.scanHeader(db.Pool.QueryRow(ctx, caseHeaderQuery, caseID, storeID))
	return detail, err
}

func (d *CaseDetail) scanHeader(row pgx.Row) error {
	customer := &d.Customer
	err := row.Scan(append(d.listScanTargets(),
		&d.Description, &d.CreatedByName, &d.HasComment,
		&customer.Email, &customer.City, &customer.LoyaltyID,
		&customer.CreatedBy, &customer.CreatedAt, &customer.UpdatedAt,
	)...)
	customer.ID, customer.Name, customer.Mobile = d.CustomerID, d.CustomerName, d.CustomerMobile
	return err
}
