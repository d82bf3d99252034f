-- Definer functions pin this value with `set search_path from current`.
set local search_path = app, pg_temp;
-- Lets a function refer to one that a later file defines.
set local check_function_bodies = off;
set local client_min_messages = warning;

do $$
begin
  if to_regrole('app_request') is null then
    create role app_request nologin;
  end if;
exception when duplicate_object or unique_violation then
  null; -- Roles are shared by a cluster, and another database's server created it first.
end $$;

do $$
begin
  if not pg_has_role('app_request', 'usage') then
    grant app_request to current_user;
  end if;
end $$;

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
