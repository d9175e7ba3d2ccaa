package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

// createMinimalRows inserts one row of each kind with only the columns that have no default.
func createMinimalRows(t *testing.T) *database.DB {
	t.Helper()
	db := databasetest.New(t)
	databasetest.CreateStaff(t, db, databasetest.CreateStore(t, db), "Ravi Kumar", "agent")
	databasetest.Exec(t, db, `
		INSERT INTO customers (mobile, name, created_by) SELECT '9876543210', 'Asha Rao', id FROM staff_profiles;
		INSERT INTO cases (store_id, customer_id, type, title, assignee_id, created_by)
			SELECT stores.id, customers.id, 'complaint', 'Mixer', created_by, created_by FROM stores, customers;
		INSERT INTO products (sku, ean, name, mrp) VALUES ('IRON1', '036000291452', 'Iron', 999);
		INSERT INTO case_products (case_id, code, code_kind, name) SELECT id, 'ABC1', 'sku', 'Unknown product' FROM cases;
		INSERT INTO case_notes (case_id, author_id) SELECT id, created_by FROM cases;
		INSERT INTO attachments (note_id, file_name, mime, size_bytes) SELECT id, 'a.txt', 'text/plain', 1 FROM case_notes`)
	return db
}

func TestInsertedCaseGetsNumberAndSearchText(t *testing.T) {
	t.Parallel()
	actual := databasetest.QueryValue[string](t, createMinimalRows(t), "SELECT search_text FROM cases")

	assert.Equal(t, "c-000001\nmixer\nasha rao\n9876543210\n", actual)
}

func TestUpdatedAtIncreasesWhenClockIsBehind(t *testing.T) {
	t.Parallel()
	db := createMinimalRows(t)
	previous := databasetest.QueryValue[time.Time](t, db, "UPDATE cases SET updated_at = now() + '1 day' RETURNING updated_at")

	actual := databasetest.QueryValue[time.Time](t, db, "UPDATE cases SET priority = 'high' RETURNING updated_at")

	assert.Equal(t, time.Microsecond, actual.Sub(previous))
}

func TestConstraintsRefuseInvalidConsoleSQL(t *testing.T) {
	t.Parallel()
	db := createMinimalRows(t)

	for _, test := range []struct{ statement, expectedMessage string }{
		{"UPDATE stores SET time_zone = 'IST'", "stores_time_zone_check"},
		{"UPDATE stores SET time_zone = 'Asia/Mumbai'", "not recognized"},
		{"UPDATE accounts SET password_hash = 'not a hash'", "accounts_password_hash_check"},
		{"INSERT INTO accounts (email, password_hash) SELECT upper(email), password_hash FROM accounts", "accounts_email_key"},
		{"UPDATE staff_profiles SET role = 'owner'", "staff_profiles_role_check"},
		{"UPDATE customers SET mobile = '1234567890'", "customers_mobile_check"},
		{"UPDATE cases SET status = 'confirmed'", "cases_status_check"},
		{"UPDATE cases SET closed_at = now()", "cases_closed_at_check"},
		{"INSERT INTO products (sku, ean, name, mrp) VALUES ('IRON2', '0036000291452', 'Iron', 1)", "products_gtin_key"},
		{"UPDATE case_products SET quantity = 100", "case_products_quantity_check"},
		{"UPDATE case_notes SET kind = 'call'", "case_notes_kind_columns_check"},
		{"UPDATE attachments SET upload_state = 'uploaded'", "attachments_storage_path_check"},
		{"DELETE FROM accounts", "violates foreign key constraint"},
	} {
		_, err := db.Pool.Exec(t.Context(), test.statement)

		assert.ErrorContains(t, err, test.expectedMessage, test.statement)
	}
}
