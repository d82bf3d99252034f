create policy sent_rows on pro_requests for select using (asker_id = current_user_id());

create policy received_rows on pro_requests for select
using (pro_id = current_user_id() and can_view_person(asker_id));

grant select on pro_requests, pro_request_details to app_request;
grant execute on function
  list_pro_options, get_own_pro_standing, get_pro_request_expiry, answer_pro_request,
  decline_pro_request
to app_request;
