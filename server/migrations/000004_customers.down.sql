DROP TABLE customers;
DROP FUNCTION advance_updated_at;
