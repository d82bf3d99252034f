-- graphile-worker keeps the jobs of a runner that died locked for four hours, since it cannot tell a
-- dead runner from a slow one. Here each runner holds an advisory lock, which ends with its connection.

create function mark_runner_alive(p_runner_id text) returns void language sql as $$
  select pg_advisory_lock_shared(hashtextextended(p_runner_id, 0));
$$;

create function unlock_abandoned_jobs() returns void language plpgsql as $$
declare
  -- A new runner can take its first job before it has its advisory lock.
  grace_period constant interval := '2 seconds';
  runner_id text;
begin
  for runner_id in
    select distinct locked_by from graphile_worker.jobs where locked_at < now() - grace_period
  loop
    if pg_try_advisory_xact_lock(hashtextextended(runner_id, 0)) then
      perform graphile_worker.force_unlock_workers(array[runner_id]);
    end if;
  end loop;
end $$;
