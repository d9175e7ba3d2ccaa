DROP TRIGGER notify_access_change ON staff_profiles;
DROP TABLE login_attempts, refresh_tokens, sessions;
DROP FUNCTION notify_access_change;
DROP FUNCTION revoke_sessions CASCADE;
