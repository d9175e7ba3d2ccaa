DROP EXTENSION pgcrypto, btree_gin, pg_trgm;
