-- Signals reach every server process when their transaction commits, in commit order.
-- A signal is at most 8,000 bytes. `Signal` in signals.ts describes their shapes.
create function send_signal(p_signal json) returns void language plpgsql as $$
begin
  perform pg_notify('live', p_signal::text);
end $$;

-- Sends `p_event` to the subscribers of `p_topic`, except those who may not see `p_author_id`.
create function publish_event(p_topic text, p_event json, p_author_id uuid default null)
returns void language sql as $$
  select send_signal(json_build_object(
    'kind', 'event', 'topic', p_topic, 'event', p_event, 'authorId', p_author_id));
$$;

-- Tells the subscribers of `p_topic` to read `p_resource` again.
create function publish_change(p_topic text, p_resource text, p_id uuid default null)
returns void language sql as $$
  select publish_event(
    p_topic, json_build_object('type', 'resource.changed', 'resource', p_resource, 'id', p_id));
$$;

-- Checks the sessions and subscriptions of a user's sockets again, before any later event.
create function recheck_user_sockets(p_user_id uuid) returns void language sql as $$
  select send_signal(json_build_object('kind', 'recheckUser', 'userId', p_user_id));
$$;

-- Checks every subscription to `p_topic` again, before any later event.
create function recheck_topic_sockets(p_topic text) returns void language sql as $$
  select send_signal(json_build_object('kind', 'recheckTopic', 'topic', p_topic));
$$;
