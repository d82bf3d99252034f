create function can_view_message(p_message messages) returns boolean
language plpgsql stable as $$
begin
  return can_view_circle_content(p_message.circle_id, p_message.author_id, 'message', p_message.id);
end $$;

-- Its fields are null where the request's user may not see the message.
create function find_visible_message(p_circle_id uuid, p_message_id uuid) returns messages
language sql stable as $$
  select * from messages
  where id = p_message_id and circle_id = p_circle_id and can_view_message(messages);
$$;

-- The contract's `ChatMessage` for the request's user.
create function build_message(p_message messages) returns json language plpgsql stable as $$
begin
  return json_build_object(
    'id', p_message.id,
    'circleId', p_message.circle_id,
    'position', p_message.position,
    'author', get_profile(p_message.author_id),
    'body', p_message.body,
    'replyToId', p_message.reply_to_id,
    'createdAt', p_message.created_at,
    'reactions', array(
      select json_build_object(
        'kind', kind, 'count', count(*), 'isMine', bool_or(user_id = current_user_id()))
      from message_reactions where message_id = p_message.id
      group by kind order by min(created_at)));
end $$;

-- Tells the members who may see `p_author_id` to read their unread counts again.
create function publish_chat_summaries(p_circle_id uuid, p_author_id uuid) returns void
language plpgsql as $$
begin
  perform publish_change('user_' || user_id, 'chats')
  from circle_members where circle_id = p_circle_id and is_person_visible(user_id, p_author_id);
end $$;

-- A member has at most one chat notification per circle. A new message replaces that row, which
-- causes a new push, unless the row is both recent and unread. The caller holds the circle's lock.
create function notify_chat_members(p_circle_id uuid, p_author_id uuid)
returns void language plpgsql as $$
declare
  minimum_interval constant interval := '5 minutes';
  recipient_ids uuid[];
begin
  recipient_ids := array(
    select unnest(list_circle_recipients(p_circle_id, p_author_id))
    except
    select user_id from notifications
    where circle_id = p_circle_id and type = 'circle_message'
      and not is_read and created_at > now() - minimum_interval);

  delete from notifications
  where circle_id = p_circle_id and type = 'circle_message' and user_id = any (recipient_ids);
  perform notify_users(recipient_ids, 'circle_message', p_author_id, p_circle_id => p_circle_id);
end $$;

create function send_message(
  p_circle_id uuid, p_id uuid, p_body text, p_reply_to_id uuid, p_is_flagged boolean
) returns void language plpgsql security definer set search_path from current as $$
declare
  message messages;
begin
  -- The lock lasts until the commit, so no reader sees a position before all lower ones.
  perform lock_joined_circle(p_circle_id);
  if exists (select from deleted_messages where circle_id = p_circle_id and id = p_id) then
    perform raise_refusal('not_found');
  end if;

  -- A reply to a message that has gone in the meantime is sent without its quote.
  insert into messages (id, circle_id, author_id, body, reply_to_id)
  values (
    p_id, p_circle_id, current_user_id(), p_body,
    (find_visible_message(p_circle_id, p_reply_to_id)).id)
  on conflict (id) do nothing
  returning * into message;

  if not found then
    if (find_visible_message(p_circle_id, p_id)).author_id is distinct from current_user_id() then
      perform raise_refusal('id_in_use');
    end if;
    return;
  end if;

  if p_is_flagged then
    perform file_automatic_report('message', p_id);
  end if;
  perform publish_event(
    'circle_' || p_circle_id,
    json_build_object(
      'type', 'message.received', 'room', 'circle_' || p_circle_id, 'message', build_message(message)),
    message.author_id);
  perform publish_chat_summaries(p_circle_id, message.author_id);
  perform notify_chat_members(p_circle_id, message.author_id);
end $$;

create function delete_message(p_circle_id uuid, p_message_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  message messages;
begin
  perform lock_joined_circle(p_circle_id);
  message := find_visible_message(p_circle_id, p_message_id);
  if message.author_id <> current_user_id() then
    perform raise_refusal('not_message_author');
  end if;
  delete from messages where id = message.id;
end $$;

create function publish_message_event(p_type text, p_message messages) returns void
language sql as $$
  select publish_event(
    'circle_' || p_message.circle_id,
    json_build_object('type', p_type, 'circleId', p_message.circle_id, 'messageId', p_message.id),
    p_message.author_id);
$$;

create function record_message_deletion() returns trigger language plpgsql as $$
begin
  -- Once its circle or its author is deleted, the message is already hidden from everyone.
  if exists (select from circles where id = old.circle_id)
    and exists (select from users where id = old.author_id)
  then
    insert into deleted_messages (circle_id, id) values (old.circle_id, old.id);
    perform publish_message_event('message.deleted', old);
    perform publish_chat_summaries(old.circle_id, old.author_id);
  end if;
  return null;
end $$;

create trigger record_deletion after delete on messages
for each row execute function record_message_deletion();

-- A null `p_kind` clears the reaction.
create function set_reaction(p_circle_id uuid, p_message_id uuid, p_kind text) returns void
language plpgsql security definer set search_path from current as $$
declare
  message messages;
begin
  perform from messages where id = p_message_id for key share;
  message := find_visible_message(p_circle_id, p_message_id);
  if message.id is null then
    perform raise_refusal('not_found');
  elsif p_kind is null then
    delete from message_reactions where message_id = message.id and user_id = current_user_id();
  else
    insert into message_reactions (message_id, user_id, kind)
    values (message.id, current_user_id(), p_kind)
    on conflict (message_id, user_id) do update set kind = excluded.kind;
  end if;
  perform publish_message_event('message.changed', message);
end $$;

create function mark_chat_read(p_circle_id uuid, p_message_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  read_position bigint := (find_visible_message(p_circle_id, p_message_id)).position;
begin
  perform require_circle_member(p_circle_id);
  update circle_members set last_read_position = read_position
  where circle_id = p_circle_id and user_id = current_user_id() and last_read_position < read_position;
  if found then
    perform publish_change('user_' || current_user_id(), 'chats');
  end if;

  if read_position is not null and count_unread_messages(p_circle_id, read_position) = 0 then
    delete from notifications
    where user_id = current_user_id() and circle_id = p_circle_id and type = 'circle_message';
    if found then
      perform publish_change('user_' || current_user_id(), 'notifications');
    end if;
  end if;
end $$;

-- A new member can read the history, but none of it counts as unread.
create function initialize_read_position() returns trigger language plpgsql as $$
begin
  new.last_read_position :=
    coalesce((select max(position) from messages where circle_id = new.circle_id), 0);
  return new;
end $$;

create trigger initialize_read_position before insert on circle_members
for each row execute function initialize_read_position();
