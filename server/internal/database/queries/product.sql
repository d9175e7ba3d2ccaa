-- name: FindProduct :one
-- A product whose SKU matches precedes one whose barcode matches.
SELECT * FROM products WHERE sku = @sku OR gtin = @gtin ORDER BY sku = @sku DESC LIMIT 1;

-- name: FindCaseProduct :one
SELECT * FROM case_products
WHERE case_id = @case_id AND product_key = ANY (@product_keys::text[])
ORDER BY created_at
LIMIT 1;

-- name: GetCaseProduct :one
SELECT case_products.*
FROM case_products
JOIN cases ON cases.id = case_products.case_id
WHERE case_products.id = @id AND cases.store_id = @store_id;

-- name: CreateCaseProduct :one
INSERT INTO case_products (case_id, code, code_kind, product_id, name, quantity, unit_price)
VALUES (@case_id, @code, @code_kind, @product_id, @name, @quantity, @unit_price)
RETURNING *;

-- name: SetCaseProductQuantity :one
UPDATE case_products SET quantity = @quantity WHERE id = @id AND case_id = @case_id RETURNING *;

-- name: DeleteCaseProduct :execrows
DELETE FROM case_products WHERE id = @id AND case_id = @case_id;
