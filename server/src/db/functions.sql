-- Fails the statement with an error code of the contract. `p_details` fills in its message.
create function raise_refusal(p_code text, p_details jsonb default '{}') returns void
language plpgsql as $$
begin
  raise exception using errcode = 'RF001', message = p_code, detail = p_details::text;
end $$;

-- The form in which the server answers with a timestamp column: JavaScript's `toISOString`.
create function format_timestamp(p_value timestamptz) returns text language sql stable
return to_char(p_value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- The subject of the request's token, or null when signed out.
create function current_user_id() returns uuid language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

-- Null if the session grants `p_access` (see `Access` in the contract), or else the error code.
create function get_session_refusal(p_user_id uuid, p_session_id uuid, p_access text) returns text
language plpgsql stable as $$
declare
  user_status text;
begin
  select (select status from users where id = p_user_id) into user_status
  from sessions
  where id = p_session_id and account_id = p_user_id and expires_at > now();

  if not found or user_status = 'deleted' then
    return 'signed_out';
  elsif p_access = 'account' then
    return null;
  elsif user_status = 'suspended' then
    return 'suspended';
  elsif p_access = 'member' then
    return case when user_status is null then 'sign_up_required' end;
  end if;
  return (select 'moderator_required' from accounts where id = p_user_id and not is_moderator);
end $$;

-- Makes `p_user_id` the subject until the transaction ends.
create function authenticate_request(p_user_id uuid, p_session_id uuid, p_access text) returns void
language plpgsql security definer set search_path from current as $$
declare
  refusal text := get_session_refusal(p_user_id, p_session_id, p_access);
begin
  if refusal is not null then
    perform raise_refusal(refusal);
  end if;
  perform set_config('app.user_id', p_user_id::text, true);
end $$;

-- Counts `p_cost` uses of `p_key` in a fixed window, and refuses those beyond `p_max_count`.
create function consume_rate_limit(
  p_key text, p_max_count integer, p_window_seconds integer, p_cost integer default 1
) returns void language plpgsql as $$
declare
  total_count integer;
begin
  insert into rate_limits as counter (key, used_count, expires_at)
  values (p_key, p_cost, now() + make_interval(secs => p_window_seconds))
  on conflict (key) do update set
    used_count = p_cost + case when counter.expires_at > now() then counter.used_count else 0 end,
    expires_at = case when counter.expires_at > now() then counter.expires_at else excluded.expires_at end
  returning used_count into total_count;

  if total_count > p_max_count then
    perform raise_refusal('rate_limited');
  end if;
end $$;
