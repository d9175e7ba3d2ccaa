-- pgcrypto hashes the passwords of accounts that are created in the database console. It is a
-- trusted extension, so the database owner can create it without being a superuser.
CREATE EXTENSION IF NOT EXISTS pgcrypto;
