-- These extensions are trusted, so the database owner can create them without being a superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;
-- pgcrypto hashes the passwords of accounts that are created in the database console.
CREATE EXTENSION IF NOT EXISTS pgcrypto;
