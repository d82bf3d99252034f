import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { createPool } from '../db/connection';
import type { Queries } from '../db/createDatabase';
import { concurrencyByGroup, type Job, type JobGroup } from './Job';
import { RunnerSupervisor } from './RunnerSupervisor';
import { startPeriodicTask } from './startPeriodicTask';

interface JobOptions {
  databaseUrl: string;
  db: Queries;
  reportError: (error: unknown) => void;
}

/** One connection listens for new jobs, and the other fetches them and records their results. */
const queuePoolOptions = { size: 2, minSize: 2, queryTimeoutMs: 30_000 };
const unlockIntervalMs = 2000;

/** Returns the function that stops the runners, after the jobs in flight have finished. */
export async function startJobs(
  allJobs: Job[],
  { databaseUrl, db, reportError }: JobOptions,
): Promise<() => Promise<void>> {
  const createQueuePool = () => createPool(databaseUrl, queuePoolOptions, reportError);
  const jobsByGroup = groupBy(allJobs, (job) => job.group ?? 'database');
  const supervisors = Object.entries(jobsByGroup).map(([group, jobs]) => {
    const concurrency = concurrencyByGroup[group as JobGroup];
    return new RunnerSupervisor(createQueuePool, { jobs, concurrency, reportError });
  });
  await Promise.all(supervisors.map((supervisor) => supervisor.start()));

  const stopUnlocking = startPeriodicTask(
    () => db.execute(sql`select unlock_abandoned_jobs()`),
    unlockIntervalMs,
    reportError,
  );
  return async () => {
    await Promise.all([stopUnlocking(), ...supervisors.map((supervisor) => supervisor.stop())]);
  };
}
