/** Each group has its own runner, so jobs that wait for an outside service delay no other group. */
export const concurrencyByGroup = { database: 3, photos: 3, pushes: 2 };

export type JobGroup = keyof typeof concurrencyByGroup;

/** SQL queues a job with `graphile_worker.add_job(name, payload)`. One that throws is retried. */
export interface Job {
  name: string;
  /** Defaults to `database`, which is for jobs that call no port. */
  group?: JobGroup;
  /** A cron pattern in UTC. A scheduled job also runs at each start, to catch up after downtime. */
  schedule?: string;
  /** Must be safe to run twice, also concurrently. */
  run(payload: unknown): Promise<unknown>;
}
