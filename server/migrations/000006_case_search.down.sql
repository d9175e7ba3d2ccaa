DROP TRIGGER refresh_case_search_text ON customers;
DROP TRIGGER set_case_search_text ON cases;
DROP FUNCTION refresh_case_search_text, set_case_search_text, build_search_text, normalize_search_text;
