-- name: GetProfile :one
SELECT sqlc.embed(staff_profiles), sqlc.embed(stores), accounts.email
FROM staff_profiles
JOIN accounts ON accounts.id = staff_profiles.id
JOIN stores ON stores.id = staff_profiles.store_id
WHERE staff_profiles.id = @id;

-- name: ListActiveStaff :many
SELECT * FROM staff_profiles WHERE store_id = @store_id AND active ORDER BY lower(display_name), id;

-- name: GetActiveStaffName :one
SELECT display_name FROM staff_profiles WHERE id = @id AND store_id = @store_id AND active;

-- name: ListWorkloads :many
WITH case_counts AS (
    SELECT
        assignee_id,
        count(*) AS open_count,
        count(*) FILTER (WHERE follow_up_date < @today::date) AS overdue_count
    FROM cases
    WHERE cases.store_id = @store_id AND status <> 'closed'
    GROUP BY assignee_id
)
SELECT
    id,
    display_name,
    role,
    (NOT active OR staff_profiles.store_id <> @store_id)::boolean AS has_left,
    coalesce(case_counts.open_count, 0)::integer AS open_count,
    coalesce(case_counts.overdue_count, 0)::integer AS overdue_count
FROM staff_profiles
LEFT JOIN case_counts ON case_counts.assignee_id = staff_profiles.id
WHERE (staff_profiles.store_id = @store_id AND active)
    OR staff_profiles.id = ANY (ARRAY(SELECT assignee_id FROM case_counts))
ORDER BY has_left DESC, open_count DESC, lower(display_name), id;
