DROP FUNCTION store_idempotency_key;
DROP TABLE idempotency_keys;
