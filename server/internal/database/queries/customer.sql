-- name: GetCustomer :one
SELECT * FROM customers WHERE id = @id;

-- name: FindCustomersByMobile :many
SELECT * FROM customers WHERE mobile = @mobile;

-- name: CreateCustomer :one
-- Returns no row if the mobile number is taken.
INSERT INTO customers (mobile, name, email, city, loyalty_id, created_by)
VALUES (@mobile, @name, @email, @city, @loyalty_id, @created_by)
ON CONFLICT (mobile) DO NOTHING
RETURNING *;

-- name: UpdateCustomer :one
-- Returns no row if updated_at is stale.
UPDATE customers
SET mobile = @mobile, name = @name, email = @email, city = @city, loyalty_id = @loyalty_id
WHERE id = @id AND updated_at = @updated_at
RETURNING *;
