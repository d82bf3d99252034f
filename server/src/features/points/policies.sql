create policy own_row on balances for select using (user_id = current_user_id());
create policy own_rows on point_transactions for select using (user_id = current_user_id());
create policy own_rows on spends for select using (user_id = current_user_id());

grant select on balances, point_transactions, spends, own_point_transactions to app_request;
grant execute on function spend_points to app_request;
