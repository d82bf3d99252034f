-- The contract's `ProRequest` for the request's user, with a photo id in place of its address.
create view pro_request_details with (security_invoker) as
select
  id, position, ask_id, asker_id, pro_id,
  get_profile(asker_id) as asker, get_profile(pro_id) as pro,
  ask.question, ask.photo_a_id as photo_id, cost, state, verdict,
  case when can_view_person(pro_id) and not has_reported('proNote', id) then note end as note,
  created_at, get_pro_request_expiry(created_at) as expires_at
from pro_requests
left join lateral (
  select question, photo_a_id from asks where asks.id = pro_requests.ask_id
  offset 0 -- One index probe per request, rather than a visibility check of every ask.
) ask on true;
