DROP TABLE cases;
DROP FUNCTION set_closed_at;
