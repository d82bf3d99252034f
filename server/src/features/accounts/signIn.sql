-- Replaces the contact's code. Returns false for a repeat of `p_request_id`, which sends nothing.
create function store_sign_in_code(
  p_contact_key text, p_code_key text, p_request_id uuid, p_client_key text, p_limits jsonb
) returns boolean language plpgsql security definer set search_path from current as $$
begin
  perform pg_advisory_xact_lock(hashtext(p_contact_key));
  if exists (select from sign_in_codes where contact_key = p_contact_key and request_id = p_request_id) then
    return false;
  end if;

  perform consume_rate_limit('sign-in-hour:' || p_contact_key, (p_limits -> 'perContactPerHour')::integer, 3600);
  perform consume_rate_limit('sign-in-day:' || p_contact_key, (p_limits -> 'perContactPerDay')::integer, 86400);
  perform consume_rate_limit(p_client_key, (p_limits -> 'perClientAddressPerHour')::integer, 3600);
  perform consume_rate_limit('sign-in-total', (p_limits -> 'totalPerDay')::integer, 86400);

  delete from sign_in_codes where contact_key = p_contact_key;
  insert into sign_in_codes (contact_key, code_key, request_id, expires_at)
  values (p_contact_key, p_code_key, p_request_id,
          now() + make_interval(mins => get_limit('signInCodeMinutes')));
  return true;
end $$;

create function mark_sign_in_code_sent(p_contact_key text, p_request_id uuid) returns void
language sql security definer set search_path from current as $$
  update sign_in_codes set is_sent = true
  where contact_key = p_contact_key and request_id = p_request_id;
$$;

-- False while the message is being sent. Null once the code was discarded or replaced.
create function is_sign_in_code_sent(p_contact_key text, p_request_id uuid) returns boolean
language sql stable security definer set search_path from current as $$
  select is_sent from sign_in_codes where contact_key = p_contact_key and request_id = p_request_id;
$$;

-- For a failed send. It is refunded to the contact's hourly limit, so that a few tries during an
-- outage cause no lockout. It still counts toward the other limits.
create function discard_sign_in_code(p_contact_key text, p_request_id uuid) returns void
language sql security definer set search_path from current as $$
  select pg_advisory_xact_lock(hashtext(p_contact_key));
  update rate_limits set used_count = used_count - 1 where key = 'sign-in-hour:' || p_contact_key;
  delete from sign_in_codes where contact_key = p_contact_key and request_id = p_request_id;
$$;

-- Returns the new session, or no row for a code that is wrong, spent, expired or out of attempts.
create function verify_sign_in_code(
  p_contact text, p_phone_country text, p_contact_key text, p_code_key text, p_verification_id uuid
) returns setof sessions language plpgsql security definer set search_path from current as $$
declare
  code sign_in_codes;
  account accounts;
  new_session sessions;
begin
  select * into code from sign_in_codes
  where contact_key = p_contact_key
    and expires_at > now()
    and failure_count < get_limit('signInCodeAttempts')
  for update;

  if not found then
    return;
  elsif code.code_key <> p_code_key then
    update sign_in_codes set failure_count = failure_count + 1 where contact_key = p_contact_key;
    return;
  elsif code.session_id is not null then
    -- Only the request that spent the code, repeated because its response was lost, is answered.
    return query
      select * from sessions where id = code.session_id and code.verification_id = p_verification_id;
    return;
  end if;

  insert into accounts (contact, contact_key, phone_country)
  values (p_contact, p_contact_key, p_phone_country)
  on conflict (contact) do update
    set contact_key = excluded.contact_key, phone_country = excluded.phone_country
  returning * into account;

  insert into sessions (account_id, expires_at)
  values (account.id, now() + make_interval(days => get_limit('sessionDays')))
  returning * into new_session;

  update sign_in_codes set session_id = new_session.id, verification_id = p_verification_id
  where contact_key = p_contact_key;
  return next new_session;
end $$;

-- Restarts the session's lifetime. It writes at most once a day.
create function renew_session(p_session_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  renewed_expiry timestamptz := now() + make_interval(days => get_limit('sessionDays'));
begin
  update sessions set expires_at = renewed_expiry
  where id = p_session_id
    and account_id = current_user_id()
    and expires_at < renewed_expiry - interval '1 day';
end $$;

create function delete_expired_credentials() returns void language sql as $$
  delete from sign_in_codes where expires_at <= now();
  delete from sessions where expires_at <= now();
  delete from refused_contacts where expires_at <= now();
  delete from rate_limits where expires_at <= now();

  -- Someone who verified a contact but never signed up leaves nothing behind.
  delete from accounts
  where not is_moderator
    and created_at < now() - interval '1 day'
    and not exists (select from users where users.id = accounts.id)
    and not exists (
      select from sessions where account_id = accounts.id and created_at > now() - interval '1 day');
$$;
