-- Pro status is earned by voting. Only the daily check grants or revokes it.

-- Rounded down, so that 59.9% is never shown or counted as 60%. Null with no decided calls.
create function get_accuracy_percent(p_balance balances) returns integer language sql immutable
return 100 * (p_balance).correct_calls / nullif((p_balance).decided_calls, 0);

create function has_recent_upheld_report(p_user_id uuid) returns boolean language sql stable as $$
  select has_upheld_report(
    p_user_id, now() - make_interval(days => get_limit('proUpheldReportDays')));
$$;

create function recheck_pro_status() returns void language plpgsql as $$
declare
  granted_ids uuid[];
  revoked_ids uuid[];
begin
  with qualified as (
    select user_id as id from balances
    where votes_cast >= get_limit('proVoteCount')
      and get_accuracy_percent(balances) >= get_limit('proAccuracyPercent')
      and not has_recent_upheld_report(user_id)
  ), pros as (
    select id from users where is_pro
  ), changes as (
    select id, qualified.id is not null as is_qualified
    from qualified full join pros using (id)
    where qualified.id is null or pros.id is null
  ), changed as (
    -- `is_pro` is compared again once the row is locked, so concurrent runs notify once.
    update users set is_pro = is_qualified from changes
    where users.id = changes.id and is_pro <> is_qualified
    returning users.id, is_pro
  )
  select array_agg(id) filter (where is_pro), array_agg(id) filter (where not is_pro)
  into granted_ids, revoked_ids from changed;

  perform notify_users(granted_ids, 'pro_granted');
  perform notify_users(revoked_ids, 'pro_revoked');
  perform publish_change('user_' || unnest(granted_ids || revoked_ids), 'me');
end $$;

create function get_own_pro_standing(out has_upheld_report boolean, out open_request_count bigint)
language sql stable security definer set search_path from current as $$
  select has_recent_upheld_report(current_user_id()), count(*)
  from pro_requests where pro_id = current_user_id() and state = 'open';
$$;
