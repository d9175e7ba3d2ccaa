-- Bytewise collations and patterns without repetition counts keep a large import fast.
CREATE TABLE products (
    id   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sku  text COLLATE "C" NOT NULL UNIQUE
        CONSTRAINT products_sku_upper_case_check CHECK (sku ~ '^[A-Z0-9]+$' AND length(sku) <= 20),
    ean  text CHECK (ean ~ '^[0-9]+$' AND length(ean) IN (8, 12, 13, 14)),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
    mrp  numeric(12, 2) NOT NULL CHECK (mrp >= 0 AND mrp <> 'NaN'),
    -- Barcodes are compared zero-padded, so that a UPC-A equals its EAN-13 form.
    gtin text COLLATE "C" GENERATED ALWAYS AS (lpad(ean, 14, '0')) STORED,
    -- Deferrable, so that one statement can move a barcode from one product to another.
    CONSTRAINT products_gtin_key UNIQUE (gtin) DEFERRABLE
);

CREATE TABLE case_products (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    case_id     uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    code        text NOT NULL CHECK (code ~ '^[A-Z0-9]{1,20}$'),
    code_kind   text NOT NULL CHECK (code_kind IN ('ean', 'sku')),
    product_id  uuid REFERENCES products,
    name        text NOT NULL,
    quantity    integer NOT NULL DEFAULT 1 CHECK (quantity BETWEEN 1 AND 99),
    unit_price  numeric(12, 2) CHECK (unit_price >= 0 AND unit_price <> 'NaN'),
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- The catalog id, or the normalized code of a product that is not in the catalog.
    product_key text NOT NULL GENERATED ALWAYS AS (
        coalesce(product_id::text, CASE code_kind WHEN 'ean' THEN lpad(code, 14, '0') ELSE code END)
    ) STORED,
    UNIQUE (case_id, product_key)
);
