-- Asks by id, then balances by id. Every writer keeps this order, so none can deadlock.
create function lock_vote_rows(p_requests jsonb) returns void
language plpgsql security definer set search_path from current as $$
declare
  ask_ids uuid[];
  voter_ids uuid[];
begin
  select array_agg("askId"), array_agg("userId") into ask_ids, voter_ids
  from jsonb_to_recordset(p_requests) as ("askId" uuid, "userId" uuid);

  -- A reload of the definitions locks this table first, and would deadlock with a batch that holds asks.
  lock table sessions in access share mode;
  perform from asks where id = any (ask_ids) order by id for no key update;
  perform lock_balances(voter_ids);
end $$;

-- Runs `cast_vote` for each request, in order, under that request's own subject. All or nothing.
create function cast_votes(p_requests jsonb) returns json[] language plpgsql as $$
declare
  request record;
  results json[];
begin
  if jsonb_array_length(p_requests) > 1 then
    perform lock_vote_rows(p_requests);
  end if;

  for request in
    select * from jsonb_to_recordset(p_requests) as (
      "userId" uuid, "sessionId" uuid, id uuid, "askId" uuid,
      choice text, reason text, "reasonState" text)
  loop
    perform authenticate_request(request."userId", request."sessionId", 'member');
    results := array_append(results, cast_vote(
      request."askId", request.choice, request.reason, request."reasonState", request.id));
  end loop;
  return results;
end $$;

-- Returns one row per request, in order. A batch that fails is repeated in halves, so one request's
-- error never fails the others. Catching errors per vote would instead lock a popular ask from one
-- subtransaction each, and PostgreSQL then spends most of its time on that row's multixacts.
create function cast_vote_batch(p_requests jsonb)
returns table (result json, refusal text, failure text)
language plpgsql set role = app_request as $$
declare
  request_count integer := jsonb_array_length(p_requests);
  path_variables jsonb := jsonb_build_object('middle', request_count / 2);
begin
  return query select unnest(cast_votes(p_requests)), null, null;
exception
  when deadlock_detected then
    raise; -- No request caused it. The server repeats the batch.
  when others then
    if request_count > 1 then
      -- The halves alone would take their locks out of order.
      perform lock_vote_rows(p_requests);
      return query select * from cast_vote_batch(
        jsonb_path_query_array(p_requests, '$[0 to $middle - 1]', path_variables));
      return query select * from cast_vote_batch(
        jsonb_path_query_array(p_requests, '$[$middle to last]', path_variables));
    elsif sqlstate = 'RF001' then
      return query select null::json, sqlerrm, null;
    else
      return query select null::json, null, sqlerrm;
    end if;
end $$;
