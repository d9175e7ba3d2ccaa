version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: sqlc
        out: internal/database/sqlc
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        initialisms: [id, ip, sku, ean, mrp, gtin]
        rename: { case_ids: CaseIDs, attachment_ids: AttachmentIDs }
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: int }
          # Prices stay decimal strings from the database to the client.
          - { db_type: pg_catalog.numeric, go_type: string }
          - db_type: pg_catalog.numeric
            nullable: true
            go_type: { type: string, pointer: true }
