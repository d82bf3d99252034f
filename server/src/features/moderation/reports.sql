-- What other features ask about reports

create function list_reported_ids(p_user_id uuid, p_target_type text) returns setof uuid
language sql stable as $$
  select target_id from reports where reporter_id = p_user_id and target_type = p_target_type;
$$;

create function is_reported_by(p_user_id uuid, p_target_type text, p_target_id uuid)
returns boolean language plpgsql stable as $$
begin
  return exists (select from list_reported_ids(p_user_id, p_target_type) id where id = p_target_id);
end $$;

create function has_reported(p_target_type text, p_target_id uuid) returns boolean
language sql stable security definer set search_path from current
return is_reported_by(current_user_id(), p_target_type, p_target_id);

create function has_upheld_report(p_user_id uuid, p_since timestamptz) returns boolean
language sql stable
return exists (
  select from moderation_cases
  where author_id = p_user_id and state = 'actioned' and decided_at >= p_since);

-- Filing

-- Runs as the caller, so that each table's own policy decides what they can see.
create function can_report(p_target_type text, p_target_id uuid) returns boolean
language plpgsql stable as $$
declare
  viewer_id uuid := current_user_id();
begin
  case p_target_type
    when 'user' then
      return p_target_id <> viewer_id and can_view_person(p_target_id);
    when 'ask' then
      perform from asks where id = p_target_id and owner_id <> viewer_id;
    when 'vote' then
      perform from votes where id = p_target_id and voter_id <> viewer_id;
    when 'message' then
      perform from messages where id = p_target_id and author_id <> viewer_id;
    when 'poll' then
      perform from circle_polls where id = p_target_id and author_id <> viewer_id;
    when 'cartItem' then
      perform from cart_items where id = p_target_id and added_by <> viewer_id;
    when 'proNote' then
      perform from pro_requests
      where id = p_target_id and asker_id = viewer_id and state = 'answered'
        and can_view_person(pro_id);
  end case;
  return found;
end $$;

-- Returns the case number. A repeat, or a second report on an open case, gets the first one's.
create function file_report(
  p_id uuid, p_target_type text, p_target_id uuid, p_reason_code text, p_note text
) returns text language plpgsql as $$
declare
  filed_case_number text;
begin
  -- Concurrent repeats run one after the other.
  perform pg_advisory_xact_lock(hashtext('file_report:' || current_user_id()));
  select case_number into filed_case_number from reports
  where target_type = p_target_type and target_id = p_target_id and (id = p_id or state = 'open');
  if found then
    return filed_case_number;
  elsif not can_report(p_target_type, p_target_id) then
    perform raise_refusal('not_found');
  end if;

  insert into reports (id, reporter_id, target_type, target_id, reason_code, note)
  values (p_id, current_user_id(), p_target_type, p_target_id, p_reason_code, nullif(p_note, ''))
  on conflict do nothing
  returning case_number into filed_case_number;
  if not found then
    perform raise_refusal('id_in_use');
  end if;
  return filed_case_number;
exception when insufficient_privilege then
  -- The insert's policy refuses a target that the caller lost sight of after the check above.
  perform raise_refusal('not_found');
end $$;

-- For text that the word check flags. A target gets at most one such report.
create function file_automatic_report(p_target_type text, p_target_id uuid) returns void
language plpgsql as $$
declare
  report_id uuid := md5('wordCheck:' || p_target_type || p_target_id);
begin
  insert into reports (id, source, target_type, target_id, reason_code)
  select report_id, 'wordCheck', p_target_type, p_target_id, 'harassment'
  where not exists (select from reports where id = report_id);
end $$;

-- Returns the case number, in the same form whether or not `p_ask_id` or `p_username` exists.
create function file_web_report(
  p_id uuid, p_subject text, p_ask_id uuid, p_username text, p_reason_code text, p_description text
) returns text language plpgsql security definer set search_path from current as $$
declare
  matched_ask_id uuid := (select id from asks where id = p_ask_id and deleted_at is null);
  matched_user_id uuid := (select id from users where username = p_username and status <> 'deleted');
  report reports;
begin
  perform pg_advisory_xact_lock(hashtext(p_id::text));
  select * into report from reports where id = p_id;
  if found and report.source <> 'web' then
    perform raise_refusal('id_in_use');
  elsif found then
    return report.case_number;
  end if;

  insert into reports (id, source, target_type, target_id, subject, reason_code, note)
  values (
    p_id, 'web',
    case
      when matched_ask_id is not null then 'ask'
      when matched_user_id is not null then 'user'
      else 'unmatched'
    end,
    coalesce(matched_ask_id, matched_user_id), p_subject, p_reason_code, p_description)
  returning * into report;
  return report.case_number;
end $$;

-- Every report, whatever its source

-- Twelve random hexadecimal digits, as in '3F9A-07C2-B1D4'.
create function generate_case_number() returns text language sql
return upper(regexp_replace(gen_random_uuid()::text, '^(.{4})(.{4})-(.{4}).*', '\1-\2-\3'));

create function is_urgent_reason(p_reason_code text) returns boolean language sql immutable
return p_reason_code in ('noConsent', 'childSafety');

create function attach_report_to_case() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  target record := read_report_target(new.target_type, new.target_id);
begin
  -- The author deleted the target after the caller's check.
  if target.author_id is null and new.target_type <> 'unmatched' then
    perform raise_refusal('not_found');
  end if;

  insert into moderation_cases as open_case (target_type, target_id, author_id, is_urgent)
  values (new.target_type, new.target_id, target.author_id, is_urgent_reason(new.reason_code))
  on conflict (target_type, target_id) where state = 'open'
  do update set is_urgent = open_case.is_urgent or excluded.is_urgent
  returning id into new.case_id;

  new.case_number := generate_case_number();
  perform capture_evidence(new.case_id, new.target_type, new.target_id, target);
  return new;
end $$;

create trigger attach_to_case before insert on reports
for each row execute function attach_report_to_case();

create function hide_target_from_reporter() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  -- Hiding a person one way would leave them watching a reporter who can no longer see them.
  if new.target_type = 'user' then
    perform block_user(new.target_id);
  end if;
  perform recheck_user_sockets(new.reporter_id);
  return null;
end $$;

create trigger hide_target after insert on reports
for each row when (new.reporter_id is not null) execute function hide_target_from_reporter();
