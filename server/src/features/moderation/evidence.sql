-- The target's author and content. `author_id` is null where the target does not exist.
create function read_report_target(
  p_target_type text, p_target_id uuid,
  out author_id uuid, out body text, out context text, out poll_options text[], out photo_ids uuid[]
) language plpgsql stable as $$
begin
  case p_target_type
    when 'user' then
      select id, display_name into author_id, body from users where id = p_target_id;
      -- A name alone cannot settle a report such as "wrong age".
      photo_ids := array(
        select photo_a_id from asks
        where owner_id = p_target_id and state in ('live', 'closed', 'decided') and audience <> 'circle'
        order by position desc limit 3);
    when 'ask' then
      select owner_id, question, array_remove(array[photo_a_id, photo_b_id], null)
      into author_id, body, photo_ids
      from asks where id = p_target_id;
    when 'vote' then
      select voter_id, reason, question into author_id, body, context
      from votes join asks on asks.id = ask_id where votes.id = p_target_id;
    when 'proNote' then
      select pro_id, note, question into author_id, body, context
      from pro_requests join asks on asks.id = ask_id where pro_requests.id = p_target_id;
    when 'message' then
      select message.author_id, message.body, circles.name into author_id, body, context
      from messages message join circles on circles.id = circle_id where message.id = p_target_id;
    when 'poll' then
      select poll.author_id, question, circles.name, options
      into author_id, body, context, poll_options
      from circle_polls poll join circles on circles.id = circle_id where poll.id = p_target_id;
    when 'cartItem' then
      select added_by, note, circles.name, array[photo_id] into author_id, body, context, photo_ids
      from cart_items join circles on circles.id = circle_id where cart_items.id = p_target_id;
    when 'unmatched' then
      null;
  end case;
end $$;

-- `p_target` is the result of `read_report_target`.
create function capture_evidence(
  p_case_id uuid, p_target_type text, p_target_id uuid, p_target record
) returns void language plpgsql as $$
declare
  evidence_id uuid;
begin
  insert into case_evidence (
    case_id, author_name, author_username, body, context, poll_options, photo_ids)
  select
    p_case_id, display_name, username, coalesce(p_target.body, ''), p_target.context,
    coalesce(p_target.poll_options, '{}'), coalesce(p_target.photo_ids, '{}')
  from users where id = p_target.author_id
  on conflict do nothing
  returning id into evidence_id;

  if found and p_target_type = 'message' then
    perform capture_chat_excerpt(evidence_id, p_target_id);
  end if;
end $$;

-- Whether a purge must keep the photo's row and files.
create function is_photo_held(p_photo_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from case_evidence where photo_ids @> array[p_photo_id])
      or exists (
        select from photos
        where id = p_photo_id and rejection_reason = 'childSafety'
          and created_at > now() - make_interval(days => get_limit('evidenceRetentionDays')));
end $$;

-- A moderator sees a photo only while it waits for a verdict or is evidence.
create function can_moderate_photo(p_photo_id uuid, p_state text) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return is_active_moderator(current_user_id()) and (p_state = 'pending' or is_photo_held(p_photo_id));
end $$;
