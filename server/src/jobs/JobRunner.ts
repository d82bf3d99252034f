import { EventEmitter } from 'node:events';
import { noop, once } from 'es-toolkit';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Job } from './Job';

interface JobRunnerOptions {
  jobs: Job[];
  concurrency: number;
  /** Creates the pool for the queue's own queries. The runner ends it. */
  createQueuePool: () => pg.Pool;
  reportError: (error: unknown) => void;
}

/** Waits for the running jobs, then closes the connections. It never rejects. */
type StopRunner = () => Promise<void>;

const pollIntervalMs = 1000;
/** Falls between two polls, since a worker that is stopped during a failing query prints a trace. */
const restartDelayMs = pollIntervalMs / 2;

/** Calls `onQueueError` when a job could not be fetched, or its result could not be recorded. */
async function startRunner(
  { jobs, concurrency, createQueuePool, reportError }: JobRunnerOptions,
  onQueueError: (error: unknown) => void,
): Promise<StopRunner> {
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:error', ({ error }) => reportError(error));
  events.on('worker:getJob:error', ({ error }) => onQueueError(error));
  events.on('pool:fatalError', ({ error }) => onQueueError(error));
  events.on('pool:listen:success', ({ client, workerPool }) => {
    client.query('select mark_runner_alive($1)', [workerPool.id]).catch(onQueueError);
  });

  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  const pool = createQueuePool();
  let runner: Runner | undefined;
  try {
    runner = await run({
      pgPool: pool,
      concurrency,
      events,
      pollInterval: pollIntervalMs,
      noHandleSignals: true,
      logger: new Logger(() => noop),
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      parsedCronItems: parseCronItems(cronItems),
      taskList: Object.fromEntries(
        jobs.map((job) => [job.name, async (payload: unknown) => void (await job.run(payload))]),
      ),
    });
    for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  } catch (error) {
    onQueueError(error);
  }

  return once(async () => {
    // `stop` rejects if the runner has already stopped itself.
    await runner?.stop().catch(noop);
    await pool.end();
  });
}

/**
 * Keeps a graphile-worker runner going. One whose queue query failed may have stopped, or hold a job
 * that it does not know of, so it is replaced, after which `unlock_abandoned_jobs` frees its jobs.
 */
export class JobRunner {
  private isStopped = false;
  private currentRunner: Promise<StopRunner> | undefined;
  private restartTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: JobRunnerOptions) {}

  async start(): Promise<void> {
    const onQueueError = once((error: unknown) => this.replaceRunner(error));
    this.currentRunner = startRunner(this.options, onQueueError);
    await this.currentRunner;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    await this.stopCurrentRunner();
  }

  private replaceRunner(error: unknown): void {
    this.options.reportError(error);
    if (this.isStopped) return;
    this.restartTimer = setTimeout(() => {
      void this.stopCurrentRunner();
      void this.start();
    }, restartDelayMs);
  }

  private async stopCurrentRunner(): Promise<void> {
    const stopRunner = await this.currentRunner;
    await stopRunner?.();
  }
}
