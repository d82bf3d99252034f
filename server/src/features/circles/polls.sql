create function create_poll(
  p_circle_id uuid, p_id uuid, p_question text, p_options text[], p_duration_minutes integer
) returns void language plpgsql security definer set search_path from current as $$
begin
  perform lock_joined_circle(p_circle_id);
  insert into circle_polls (id, circle_id, author_id, question, options, closes_at)
  values (
    p_id, p_circle_id, current_user_id(), p_question, p_options,
    now() + make_interval(mins => p_duration_minutes))
  on conflict (id) do nothing;

  if found then
    perform notify_circle(p_circle_id, 'circle_poll', current_user_id());
  elsif not exists (
    select from circle_polls
    where id = p_id and circle_id = p_circle_id and author_id = current_user_id()
  ) then
    perform raise_refusal('id_in_use');
  end if;
end $$;

-- Locks the poll. Its fields are null where the request's user may not see it.
create function lock_visible_poll(p_circle_id uuid, p_poll_id uuid) returns circle_polls
language sql as $$
  select * from circle_polls
  where id = p_poll_id and circle_id = p_circle_id
    and can_view_circle_content(circle_id, author_id, 'poll', id)
  for no key update;
$$;

create function set_poll_vote(p_circle_id uuid, p_poll_id uuid, p_option_index integer)
returns void language plpgsql security definer set search_path from current as $$
declare
  poll circle_polls := lock_visible_poll(p_circle_id, p_poll_id);
begin
  if poll.id is null then
    perform raise_refusal('not_found');
  elsif p_option_index >= cardinality(poll.options) then
    perform raise_refusal('unknown_poll_option');
  elsif exists (
    select from poll_votes
    where poll_id = poll.id and user_id = current_user_id() and option_index = p_option_index
  ) then
    return;
  elsif poll.closes_at <= clock_timestamp() then
    perform raise_refusal('poll_closed');
  end if;

  insert into poll_votes (poll_id, user_id, option_index)
  values (poll.id, current_user_id(), p_option_index)
  on conflict (poll_id, user_id) do update set option_index = excluded.option_index;
end $$;

-- The id of a poll that the request's user may close or delete, or null if they see no such poll.
create function lock_managed_poll(p_circle_id uuid, p_poll_id uuid) returns uuid
language plpgsql as $$
declare
  circle_owner_id uuid := (lock_joined_circle(p_circle_id)).owner_id;
  poll circle_polls := lock_visible_poll(p_circle_id, p_poll_id);
begin
  if poll.id is not null and current_user_id() not in (poll.author_id, circle_owner_id) then
    perform raise_refusal('not_poll_author');
  end if;
  return poll.id;
end $$;

create function close_poll(p_circle_id uuid, p_poll_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  managed_poll_id uuid := lock_managed_poll(p_circle_id, p_poll_id);
begin
  update circle_polls set closes_at = now() where id = managed_poll_id and closes_at > now();
end $$;

create function delete_poll(p_circle_id uuid, p_poll_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  managed_poll_id uuid := lock_managed_poll(p_circle_id, p_poll_id);
begin
  delete from circle_polls where id = managed_poll_id;
end $$;

-- One count per option. It includes the votes of people whom the request's user may not see.
create function count_poll_votes(p_poll_id uuid) returns integer[]
language plpgsql stable security definer set search_path from current as $$
begin
  return array(
    select (select count(*) from poll_votes where poll_id = p_poll_id and option_index = subscript - 1)
    from circle_polls, generate_subscripts(options, 1) subscript
    where id = p_poll_id and can_view_circle(circle_id)
    order by subscript);
end $$;

create function publish_poll_change() returns trigger language plpgsql as $$
declare
  changed_circle_id uuid := coalesce(new.circle_id, old.circle_id);
begin
  perform publish_change('circle_' || changed_circle_id, 'polls', changed_circle_id);
  return null;
end $$;

create trigger publish_change after insert or update or delete on circle_polls
for each row execute function publish_poll_change();

create function publish_poll_vote_change() returns trigger language plpgsql as $$
begin
  perform publish_change('circle_' || circle_id, 'polls', circle_id)
  from circle_polls where id = coalesce(new.poll_id, old.poll_id);
  return null;
end $$;

create trigger publish_change after insert or update or delete on poll_votes
for each row execute function publish_poll_vote_change();
