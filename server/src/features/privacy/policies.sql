do $$
declare
  view_name text;
begin
  for view_name in
    select viewname from pg_views where schemaname = 'app' and starts_with(viewname, 'exported_')
  loop
    execute format('grant select on %I to app_request', view_name);
  end loop;
end $$;

grant execute on function delete_own_account, is_account_deleted, is_own_photo_evidence_only
to app_request;
