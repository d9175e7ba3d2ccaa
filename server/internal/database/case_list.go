package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillside/internal/pagination"
)

// CaseSummary is a case with the names that a list row shows.
type CaseSummary struct {
	ID             uuid.UUID
	CaseNumber     int64
	StoreID        uuid.UUID
	CustomerID     uuid.UUID
	CustomerName   string
	CustomerMobile string
	Type           string
	Category       string
	Priority       string
	Title          string
	Status         string
	AssigneeID     uuid.UUID
	AssigneeName   string
	FollowUpDate   *time.Time
	CreatedBy      uuid.UUID
	CreatedAt      time.Time
	UpdatedAt      time.Time
	ClosedAt       *time.Time
}

// Each of these columns of cases must also be in the indexes of open cases.
const caseSummaryColumns = `
	cases.id, cases.case_number, cases.store_id, cases.customer_id, customers.name, customers.mobile,
	cases.type, cases.category, cases.priority, cases.title, cases.status,
	cases.assignee_id, (SELECT display_name FROM staff_profiles WHERE id = cases.assignee_id),
	cases.follow_up_date, cases.created_by, cases.created_at, cases.updated_at, cases.closed_at`

func (c *CaseSummary) listScanTargets() []any {
	return []any{
		&c.ID, &c.CaseNumber, &c.StoreID, &c.CustomerID, &c.CustomerName, &c.CustomerMobile,
		&c.Type, &c.Category, &c.Priority, &c.Title, &c.Status,
		&c.AssigneeID, &c.AssigneeName,
		&c.FollowUpDate, &c.CreatedBy, &c.CreatedAt, &c.UpdatedAt, &c.ClosedAt,
	}
}

// CaseFilter selects the open or the closed cases of one store. A nil field does not restrict.
type CaseFilter struct {
	StoreID    uuid.UUID
	IsClosed   bool
	AssigneeID *uuid.UUID
	CustomerID *uuid.UUID
	Types      []string
	Statuses   []string

	// FromDate and ToDate are inclusive creation dates in TimeZone.
	FromDate *time.Time
	ToDate   *time.Time
	TimeZone string

	LatestFollowUpDate *time.Time
	// SearchPatterns are LIKE patterns, of which one must match.
	SearchPatterns []string
}

func (f CaseFilter) buildConditions() *conditions {
	where := &conditions{}
	where.add("store_id = %s", f.StoreID)
	if f.IsClosed {
		where.add("status = 'closed'")
	} else {
		where.add("status <> 'closed'")
	}
	if f.AssigneeID != nil {
		where.add("assignee_id = %s", *f.AssigneeID)
	}
	if f.CustomerID != nil {
		where.add("customer_id = %s", *f.CustomerID)
	}
	if f.Types != nil {
		where.add("type = ANY (%s)", f.Types)
	}
	if f.Statuses != nil {
		where.add("status = ANY (%s)", f.Statuses)
	}
	if f.FromDate != nil {
		where.add("created_at >= %s::date::timestamp AT TIME ZONE %s", *f.FromDate, f.TimeZone)
	}
	if f.ToDate != nil {
		where.add("created_at < (%s::date + 1)::timestamp AT TIME ZONE %s", *f.ToDate, f.TimeZone)
	}
	if f.LatestFollowUpDate != nil {
		where.add("follow_up_date <= %s", *f.LatestFollowUpDate)
	}
	if f.SearchPatterns != nil {
		// The subquery normalizes a pattern once, and not for each row.
		where.addAlternatives("search_text LIKE (SELECT normalize_search_text(%s))", f.SearchPatterns)
	}
	return where
}

// ListCases returns one page, newest first, that starts offset rows after the cursor.
func (db *DB) ListCases(
	ctx context.Context, filter CaseFilter, cursor *pagination.Cursor, offset int64,
) (pagination.Page[CaseSummary], error) {
	where := filter.buildConditions()
	where.addCursor(cursor)
	pageQuery := "SELECT * FROM cases" + where.buildPageClauses()
	if offset > 0 {
		pageQuery += " OFFSET " + where.bind(offset)
	}
	// The join follows the limit, so that skipped rows cost no lookups.
	query := "SELECT " + caseSummaryColumns + " FROM (" + pageQuery + `) AS cases
		JOIN customers ON customers.id = cases.customer_id
		ORDER BY cases.created_at DESC, cases.id DESC`

	rows, err := db.Pool.Query(ctx, query, where.arguments...)
	if err != nil {
		return pagination.Page[CaseSummary]{}, err
	}
	summaries, err := collectCaseSummaries(rows)
	return pagination.NewPage(summaries, func(last CaseSummary) pagination.Cursor {
		return pagination.Cursor{CreatedAt: last.CreatedAt, ID: last.ID}
	}), err
}

func collectCaseSummaries(rows pgx.Rows) ([]CaseSummary, error) {
	summaries := make([]CaseSummary, 0, pagination.FetchSize)
	var summary CaseSummary
	_, err := pgx.ForEachRow(rows, summary.listScanTargets(), func() error {
		summaries = append(summaries, summary)
		return nil
	})
	return summaries, err
}

// CaseCounts holds the number of cases in each open status.
type CaseCounts struct {
	Total       int
	New         int
	InProgress  int
	OnHold      int
	Resolved    int
	FollowUpDue int
}

// CountCases counts the cases that match filter. FollowUpDue counts follow-up dates up to today.
func (db *DB) CountCases(ctx context.Context, filter CaseFilter, today time.Time) (CaseCounts, error) {
	where := filter.buildConditions()
	query := `SELECT
		count(*),
		count(*) FILTER (WHERE status = 'new'),
		count(*) FILTER (WHERE status = 'in_progress'),
		count(*) FILTER (WHERE status = 'on_hold'),
		count(*) FILTER (WHERE status = 'resolved'),
		count(*) FILTER (WHERE follow_up_date <= ` + where.bind(today) + `)
		FROM cases` + where.buildWhereClause()

	var counts CaseCounts
	err := db.Pool.QueryRow(ctx, query, where.arguments...).
		Scan(&counts.Total, &counts.New, &counts.InProgress, &counts.OnHold, &counts.Resolved, &counts.FollowUpDue)
	return counts, err
}
