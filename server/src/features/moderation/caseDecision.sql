-- Read from the evidence, since the author may have deleted the target by now.
create function list_case_photo_ids(p_case_id uuid) returns uuid[] language sql stable
return array(select unnest(photo_ids) from case_evidence where case_id = p_case_id);

-- Returns whether the ask was still there, in which case `remove_ask` has told its owner.
create function remove_reported_ask(p_case moderation_cases, p_reason_code text) returns boolean
language plpgsql as $$
declare
  previous_state text := (select state from asks where id = p_case.target_id);
  is_photo_violation boolean := p_reason_code in ('sexual', 'noConsent', 'harm')
    or is_child_safety_case(p_case.id, p_reason_code);
begin
  -- An approved photo could be posted again unscreened. A cart photo stays with its cart item
  -- where the violation can be the question's.
  perform reject_photos(
    array(
      select id from photos
      where id = any (list_case_photo_ids(p_case.id)) and (circle_id is null or is_photo_violation)),
    p_reason_code);
  perform remove_ask(p_case.target_id, p_reason_code);
  return coalesce(previous_state <> 'removed', false);
end $$;

-- Removes whatever is left of the case's target, and tells its author why.
create function remove_case_target(p_case moderation_cases, p_reason_code text) returns void
language plpgsql as $$
begin
  case p_case.target_type
    when 'ask' then
      if remove_reported_ask(p_case, p_reason_code) then
        return;
      end if;
    when 'vote' then
      update votes set reason_state = 'hidden' where id = p_case.target_id and reason is not null;
      perform
        publish_change('user_' || owner_id, 'reasons', ask_id),
        publish_change('user_' || voter_id, 'ask', ask_id)
      from votes join asks on asks.id = ask_id where votes.id = p_case.target_id;
    when 'proNote' then
      update pro_requests set note = null where id = p_case.target_id;
    when 'message' then
      delete from messages where id = p_case.target_id;
    when 'poll' then
      delete from circle_polls where id = p_case.target_id;
    when 'cartItem' then
      delete from cart_items where id = p_case.target_id;
      perform reject_photos(list_case_photo_ids(p_case.id), p_reason_code);
    when 'user', 'unmatched' then
      null;
  end case;

  perform notify_users(
    array(select id from users where id = p_case.author_id and status <> 'deleted'),
    'report_upheld',
    p_data => jsonb_build_object('targetType', p_case.target_type, 'reasonCode', p_reason_code));
end $$;

-- Gives every report the case's outcome, and tells each reporter who has an account.
create function close_case(p_case moderation_cases, p_state text) returns void
language plpgsql as $$
begin
  update moderation_cases set state = p_state, decided_at = now() where id = p_case.id;
  update reports set state = p_state where case_id = p_case.id;
  perform notify_users(
    array(
      select reporter_id from reports join users on users.id = reporter_id
      where case_id = p_case.id and status <> 'deleted'),
    'report_decided',
    p_data => jsonb_build_object('targetType', p_case.target_type, 'isUpheld', p_state = 'actioned'));
end $$;

create function decide_case(p_case_id uuid, p_action text, p_reason_code text, p_note text)
returns void language plpgsql security definer set search_path from current as $$
declare
  is_upheld boolean := p_action <> 'dismiss';
  moderation_case moderation_cases;
begin
  perform require_moderator();
  -- The author comes first, as in their account's deletion and purge, which would otherwise deadlock.
  perform from users where id = (select author_id from moderation_cases where id = p_case_id)
  for no key update;
  select * into moderation_case from moderation_cases
  where id = p_case_id and author_id is distinct from current_user_id()
  for no key update;

  if has_logged_action(p_case_id, p_action) then
    return;
  elsif moderation_case.id is null then
    perform raise_refusal('not_found');
  elsif moderation_case.state <> 'open' then
    perform raise_refusal('already_reviewed');
  end if;

  if is_upheld then
    perform remove_case_target(moderation_case, p_reason_code);
  end if;
  if p_action = 'suspend' then
    perform set_user_suspended(moderation_case.author_id, true, p_reason_code);
  end if;
  perform close_case(moderation_case, case when is_upheld then 'actioned' else 'dismissed' end);
  perform log_moderation_action(
    p_action, moderation_case.target_type, p_case_id, moderation_case.author_id, p_reason_code, p_note);

  if is_upheld and is_child_safety_case(p_case_id, p_reason_code) then
    perform retain_case_evidence(p_case_id);
  else
    perform delete_case_evidence(p_case_id);
  end if;
end $$;
