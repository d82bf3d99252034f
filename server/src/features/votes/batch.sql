-- Asks by id, then balances by id. Every writer keeps this order, so none can deadlock.
create function lock_vote_rows(p_ask_ids uuid[], p_voter_ids uuid[]) returns void
language plpgsql security definer set search_path from current as $$
begin
  -- A reload of the definitions locks this table first, and would deadlock with a batch that holds asks.
  lock table sessions in access share mode;
  perform from asks where id = any (p_ask_ids) order by id for no key update;
  perform lock_balances(p_voter_ids);
end $$;

-- Runs `cast_vote` for each request under the request role and that request's own subject.
-- Returns one row per request, in order. One request's error never fails the others.
create function cast_vote_batch(p_requests jsonb)
returns table (result json, refusal text, failure text)
language plpgsql set role = app_request as $$
declare
  request record;
begin
  if jsonb_array_length(p_requests) > 1 then
    perform lock_vote_rows(array_agg("askId"), array_agg("userId"))
    from jsonb_to_recordset(p_requests) as ("askId" uuid, "userId" uuid);
  end if;

  for request in
    select * from jsonb_to_recordset(p_requests) as (
      "userId" uuid, "sessionId" uuid, id uuid, "askId" uuid,
      choice text, reason text, "reasonState" text)
  loop
    result := null;
    refusal := null;
    failure := null;
    begin
      perform authenticate_request(request."userId", request."sessionId", 'member');
      result := cast_vote(
        request."askId", request.choice, request.reason, request."reasonState", request.id);
    exception
      when sqlstate 'RF001' then refusal := sqlerrm;
      when deadlock_detected then raise; -- Not this vote's fault. The server repeats the batch.
      when others then failure := sqlerrm;
    end;
    return next;
  end loop;
end $$;
