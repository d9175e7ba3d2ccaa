-- name: CreateCase :exec
INSERT INTO cases (
    id, store_id, customer_id, type, category, priority, title, description, follow_up_date, assignee_id, created_by
)
VALUES (
    store_idempotency_key(@created_by, sqlc.narg(idempotency_key), @request_hash, @id),
    @store_id, @customer_id, @type, @category, @priority, @title, @description, @follow_up_date,
    @created_by, @created_by
);

-- name: GetCaseIDByNumber :one
SELECT id FROM cases WHERE case_number = @case_number AND store_id = @store_id;

-- name: HasCase :one
SELECT EXISTS (SELECT FROM cases WHERE id = @id AND store_id = @store_id);

-- name: LockCase :one
-- FOR UPDATE would also block the foreign key check of a concurrent note.
SELECT * FROM cases WHERE id = @id AND store_id = @store_id FOR NO KEY UPDATE;

-- name: UpdateCase :exec
UPDATE cases
SET customer_id = @customer_id, type = @type, category = @category, priority = @priority, title = @title,
    description = @description, status = @status, assignee_id = @assignee_id, follow_up_date = @follow_up_date
WHERE id = @id;

-- name: ReassignCases :many
UPDATE cases SET assignee_id = @assignee_id
WHERE cases.id = ANY (ARRAY(
    SELECT assigned.id
    FROM cases AS assigned
    WHERE assigned.assignee_id = @from_assignee_id AND assigned.store_id = @store_id AND assigned.status <> 'closed'
        AND (@includes_all::boolean OR assigned.id = ANY (@case_ids::uuid[]))
    ORDER BY assigned.id
    FOR NO KEY UPDATE
))
RETURNING cases.id;

-- name: CountCustomerCases :one
-- Returns no row if the customer does not exist.
SELECT
    (count(*) FILTER (WHERE status <> 'closed'))::integer AS open_count,
    (count(*) FILTER (WHERE status = 'closed'))::integer AS closed_count
FROM customers
LEFT JOIN cases ON cases.customer_id = customers.id AND cases.store_id = @store_id
WHERE customers.id = @customer_id
GROUP BY customers.id;

-- name: ListCategories :many
SELECT * FROM case_categories ORDER BY array_position(@type_order::text[], type), sort_order, name;
