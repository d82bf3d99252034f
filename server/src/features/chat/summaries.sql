-- The newest 100 messages above `p_position`. The bound makes the cost of a summary independent of
-- the size of the room.
create function list_recent_messages(p_circle_id uuid, p_position bigint) returns setof messages
language sql stable as $$
  select * from messages
  where circle_id = p_circle_id and position > p_position
  order by position desc
  limit 100;
$$;

create function count_unread_messages(p_circle_id uuid, p_last_read_position bigint) returns integer
language plpgsql stable as $$
begin
  return (
    select count(*)
    from list_recent_messages(p_circle_id, p_last_read_position),
      list_circle_content_viewer_ids(p_circle_id, author_id, 'message', id) viewer_id
    where viewer_id = (select current_user_id()) and author_id <> viewer_id);
end $$;

create function build_last_message(p_circle_id uuid) returns json language plpgsql stable as $$
declare
  preview_length constant integer := 100;
begin
  return (
    select json_build_object(
      'author', get_profile(author_id), 'preview', left(body, preview_length), 'createdAt', created_at)
    from list_recent_messages(p_circle_id, 0) message
    where can_view_message(message)
    order by position desc
    limit 1);
end $$;

-- The contract's `ChatSummary` for each circle of the request's user.
create function list_chat_summaries()
returns table (circle_id uuid, unread_count integer, last_read_position bigint, last_message json)
language sql stable security definer set search_path from current as $$
  select
    circle_id, count_unread_messages(circle_id, last_read_position), last_read_position,
    build_last_message(circle_id)
  from circle_members where user_id = current_user_id();
$$;
