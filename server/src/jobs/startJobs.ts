import { noop } from 'es-toolkit';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';

/** SQL queues a job with `graphile_worker.add_job(name, payload)`. One that throws is retried. */
export interface Job {
  name: string;
  /** A cron pattern in UTC. A scheduled job also runs at each start, to catch up after downtime. */
  schedule?: string;
  /** Must be safe to run twice. */
  run(payload: unknown): Promise<unknown>;
}

const concurrency = 4;

export async function startJobs(
  pool: pg.Pool,
  jobs: Job[],
  reportError: (error: unknown) => void,
): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  const runner = await run({
    pgPool: pool,
    concurrency,
    pollInterval: 1000,
    noHandleSignals: true,
    logger: new Logger(() => noop),
    parsedCronItems: parseCronItems(cronItems),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, async (payload: unknown) => void (await job.run(payload))]),
    ),
  });
  runner.events.on('job:error', ({ error }) => reportError(error));
  runner.promise.catch(reportError);

  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  return runner;
}
