-- A reported message with five on either side: the only chat that a moderator ever sees.

create function build_excerpt_message(p_message_id uuid, p_is_reported boolean) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', messages.id, 'authorName', display_name, 'authorUsername', username, 'body', body,
    'createdAt', messages.created_at, 'isReported', p_is_reported)
  from messages join users on users.id = author_id
  where messages.id = p_message_id;
$$;

create function capture_chat_excerpt(p_evidence_id uuid, p_message_id uuid) returns void
language plpgsql as $$
declare
  neighbor_count constant integer := 5;
  reported messages;
begin
  select * into reported from messages where id = p_message_id;

  with excerpt as (
    (select id, position from messages
     where circle_id = reported.circle_id and position <= reported.position
     order by position desc limit neighbor_count + 1)
    union all
    (select id, position from messages
     where circle_id = reported.circle_id and position > reported.position
     order by position limit neighbor_count)
  )
  update case_evidence set
    circle_id = reported.circle_id,
    messages = to_jsonb(array(
      select build_excerpt_message(id, id = p_message_id) from excerpt order by position)),
    missing_message_count =
      neighbor_count - (select count(*) from excerpt where position > reported.position)
  where id = p_evidence_id;
end $$;

-- The word check reports a message before any reply exists.
create function extend_chat_excerpts() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  update case_evidence set
    messages = messages || build_excerpt_message(new.id, false),
    missing_message_count = missing_message_count - 1
  where circle_id = new.circle_id and missing_message_count > 0;
  return null;
end $$;

create trigger extend_excerpts after insert on messages
for each row execute function extend_chat_excerpts();
