-- The request role has no grant on `blocks`, so nobody can read who blocked them.
grant execute on function block_user, unblock_user, list_blocked_users to app_request;
