import { setTimeout as sleep } from 'node:timers/promises';
import { noop, once } from 'es-toolkit';
import type { Runner } from 'graphile-worker';
import type pg from 'pg';
import { pollIntervalMs, startRunner, type RunnerOptions } from './startRunner';

interface RunnerInstance {
  pool: pg.Pool;
  /** Resolves with nothing if the start failed. */
  startup: Promise<Runner | void>;
}

/** Falls between two polls, since a worker that is stopped during a failing query prints a trace. */
const restartDelayMs = pollIntervalMs / 2;
const discardTimeoutMs = 2000;

async function stopRunner({ startup }: RunnerInstance): Promise<void> {
  const runner = await startup;
  // `stop` rejects if the runner has already stopped itself.
  await runner?.stop().catch(noop);
}

/** A failed runner may never finish stopping, and its jobs stay locked until its pool has ended. */
async function discardRunner(instance: RunnerInstance): Promise<void> {
  await Promise.race([stopRunner(instance), sleep(discardTimeoutMs, null, { ref: false })]);
  await instance.pool.end();
}

/**
 * Keeps one runner going. After a queue error a runner may have stopped, or hold a job that it does
 * not know of, so it is replaced, and `unlock_abandoned_jobs` then frees its jobs.
 */
export class RunnerSupervisor {
  private isStopped = false;
  private instance: RunnerInstance | undefined;
  private restartTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly createQueuePool: () => pg.Pool,
    private readonly options: RunnerOptions,
  ) {}

  async start(): Promise<void> {
    const pool = this.createQueuePool();
    const onQueueError = once((error: unknown) => this.scheduleReplacement(instance, error));
    const startup = startRunner(pool, this.options, onQueueError).catch(onQueueError);
    const instance: RunnerInstance = { pool, startup };
    this.instance = instance;
    await startup;
  }

  /** Waits for the jobs in flight. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    if (!this.instance) return;
    await stopRunner(this.instance);
    await this.instance.pool.end();
  }

  private scheduleReplacement(failedInstance: RunnerInstance, error: unknown): void {
    if (this.isStopped) return;
    this.options.reportError(error);
    this.restartTimer = setTimeout(() => {
      void discardRunner(failedInstance);
      void this.start();
    }, restartDelayMs);
  }
}
