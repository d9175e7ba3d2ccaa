-- Applied to both the stored text and the search pattern.
CREATE FUNCTION normalize_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT translate(lower(input), '०१२३४५६७८९', '0123456789');
$$;

-- Each value ends with a line feed, so that a pattern cannot match across two values.
CREATE FUNCTION build_search_text(case_number bigint, title text, customer_name text, mobile text)
RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT normalize_search_text(
        'C-' || repeat('0', 6 - length(case_number::text)) || case_number::text || E'\n'
        || title || E'\n' || customer_name || E'\n' || mobile || E'\n'
    );
$$;

CREATE FUNCTION set_case_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    customer record;
BEGIN
    IF NEW.customer_id = OLD.customer_id THEN
        -- A concurrent rename waits for this row, so locking the customer here would deadlock.
        SELECT name, mobile INTO customer FROM customers WHERE id = NEW.customer_id;
    ELSE
        -- A concurrent rename cannot see this row yet, so the lock orders the two.
        SELECT name, mobile INTO customer FROM customers WHERE id = NEW.customer_id FOR SHARE;
    END IF;
    -- The foreign key reports a missing customer.
    IF FOUND THEN
        NEW.search_text := build_search_text(NEW.case_number, NEW.title, customer.name, customer.mobile);
    END IF;
    RETURN NEW;
END;
$$;

CREATE TRIGGER set_case_search_text BEFORE INSERT OR UPDATE OF title, customer_id ON cases
    FOR EACH ROW EXECUTE FUNCTION set_case_search_text();

CREATE FUNCTION refresh_case_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Bulk reassignment also locks cases in id order, so the two cannot deadlock.
    UPDATE cases SET search_text = build_search_text(case_number, title, NEW.name, NEW.mobile)
    WHERE id IN (SELECT id FROM cases WHERE customer_id = NEW.id ORDER BY id FOR NO KEY UPDATE);
    RETURN NULL;
END;
$$;

CREATE TRIGGER refresh_case_search_text AFTER UPDATE ON customers
    FOR EACH ROW WHEN (NEW.name <> OLD.name OR NEW.mobile <> OLD.mobile)
    EXECUTE FUNCTION refresh_case_search_text();
