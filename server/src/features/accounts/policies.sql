-- Other users' rows are reached only as `build_profile` gives them.
create policy own_row on users for select using (id = current_user_id());
create policy own_rows on sessions using (account_id = current_user_id());

grant select on users, own_user to app_request;
grant select, delete on sessions to app_request;
grant execute on function
  store_sign_in_code, mark_sign_in_code_sent, is_sign_in_code_sent, discard_sign_in_code,
  verify_sign_in_code, renew_session, sign_up, update_own_user, get_profile, get_age, is_teen
to app_request;
