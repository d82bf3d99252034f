-- Definer functions pin this value with `set search_path from current`.
set local search_path = app, pg_temp;
-- Lets a function refer to one that a later file defines.
set local check_function_bodies = off;
set local client_min_messages = warning;

-- Requests read this table first. Locking it first lets those in flight finish and makes new ones
-- wait while they hold no other lock, which avoids most deadlocks with servers that still run.
lock table sessions;

-- `cascade` would miss policies that call no function, and it leaves grants on tables.
do $$
declare
  statement text;
begin
  for statement in
    select format('drop policy if exists %I on %I', policyname, tablename)
    from pg_policies where schemaname = 'app'
    union all
    select format('drop view if exists %I cascade', viewname)
    from pg_views where schemaname = 'app'
    union all
    select format('drop function if exists %I(%s) cascade', proname, oidvectortypes(proargtypes))
    from pg_proc where pronamespace = 'app'::regnamespace
    order by 1
  loop
    execute statement;
  end loop;
end $$;

revoke all on all tables in schema app from app_request;
