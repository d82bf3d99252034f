import { EventEmitter } from 'node:events';
import { noop } from 'es-toolkit';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Job } from './Job';

export interface RunnerOptions {
  jobs: Job[];
  concurrency: number;
  reportError: (error: unknown) => void;
}

export const pollIntervalMs = 1000;

/**
 * Starts a graphile-worker runner whose advisory lock lasts as long as the connections of `pool`.
 * Calls `onQueueError` when one of them ends, or when a query of the runner itself fails.
 */
export async function startRunner(
  pool: pg.Pool,
  { jobs, concurrency, reportError }: RunnerOptions,
  onQueueError: (error: unknown) => void,
): Promise<Runner> {
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:error', ({ error }) => reportError(error));
  events.on('worker:getJob:error', ({ error }) => onQueueError(error));
  events.on('pool:fatalError', ({ error }) => onQueueError(error));
  events.on('pool:create', ({ workerPool }) => {
    pool.query('select mark_runner_alive($1)', [workerPool.id]).catch(onQueueError);
  });
  pool.on('remove', () => onQueueError(new Error('A connection of the job queue ended.')));

  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  const runner = await run({
    pgPool: pool,
    concurrency,
    events,
    pollInterval: pollIntervalMs,
    noHandleSignals: true,
    logger: new Logger(() => noop),
    // Without batching, nothing awaits the query that records a result, so its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(cronItems),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, async (payload: unknown) => void (await job.run(payload))]),
    ),
  });
  const catchUpJobs = cronItems.map(({ task }) => runner.addJob(task, {}, { jobKey: task }));
  await Promise.all(catchUpJobs).catch(onQueueError);
  return runner;
}
