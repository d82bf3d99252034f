-- The contract's `PointTransaction`, for the request's user.
create view own_point_transactions with (security_invoker) as
select
  entry.id, entry.position, entry.user_id, entry.delta, entry.reason, entry.ref_id, entry.created_at,
  ask.id as ask_id, ask.question
from point_transactions entry
left join lateral (
  select id, question from asks
  where id = case
    when entry.reason in ('vote', 'correct') then (select ask_id from votes where id = entry.ref_id)
    else (select ask_id from spends where id = entry.ref_id)
  end
  offset 0 -- One index probe per entry, rather than a visibility check of every ask.
) ask on true;
