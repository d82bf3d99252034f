-- Returns the balance. Only this and `award_vote` write `balances.points`, each with its ledger entry.
create function add_points(p_user_id uuid, p_delta integer, p_reason text, p_ref_id uuid)
returns integer language plpgsql as $$
declare
  balance_points integer;
begin
  update balances set points = points + p_delta where user_id = p_user_id
  returning points into balance_points;

  insert into point_transactions (user_id, delta, reason, ref_id)
  values (p_user_id, p_delta, p_reason, p_ref_id);
  return balance_points;
end $$;

-- A transaction that changes several balances locks them through this, after any asks.
create function lock_balances(p_user_ids uuid[]) returns void language plpgsql as $$
begin
  perform from balances where user_id = any (p_user_ids) order by user_id for no key update;
end $$;
