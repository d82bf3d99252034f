create function insert_tally() returns trigger language plpgsql as $$
begin
  insert into tallies (ask_id) values (new.id);
  return null;
end $$;

create trigger insert_tally after insert on asks for each row execute function insert_tally();

-- Whatever changes an ask's state, time or audience gets these effects without asking for them.
create function publish_ask_change() returns trigger language plpgsql as $$
begin
  update tallies set version = version + 1 where ask_id = new.id;
  perform publish_change('user_' || new.owner_id, 'ownAsks');
  perform publish_change('user_' || new.owner_id, 'ask', new.id);

  if new.state = 'removed' or new.circle_id is distinct from old.circle_id then
    perform recheck_topic_sockets('tally_' || new.id);
  end if;
  -- Strangers who did not vote lose access with the end, before they could learn the decision.
  if new.state <> 'live' then
    perform recheck_topic_sockets('ask_' || new.id);
  end if;

  perform publish_event('ask_' || new.id, get_tally_event(new.id, false));
  perform publish_event('tally_' || new.id, get_tally_event(new.id, true));
  return null;
end $$;

create trigger publish_change
after update of state, ends_at, boosted_until, audience, circle_id on asks
for each row execute function publish_ask_change();

create function schedule_ask_closing() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'close_expired_asks', run_at => date_trunc('second', new.ends_at) + interval '1 second',
    job_key => 'close_expired_asks:' || date_trunc('second', new.ends_at));
  return null;
end $$;

create trigger schedule_closing after update of ends_at on asks
for each row when (new.state = 'live' and new.ends_at is not null)
execute function schedule_ask_closing();

create function apply_photo_verdict_to_asks() returns trigger language plpgsql as $$
begin
  perform apply_photo_verdicts(id)
  from (select id from asks where photo_a_id = new.id or photo_b_id = new.id order by id) affected;
  return null;
end $$;

create trigger update_asks after update of state on photos
for each row when (new.state in ('approved', 'rejected'))
execute function apply_photo_verdict_to_asks();
