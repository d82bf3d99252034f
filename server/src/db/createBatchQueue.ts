import { createApiError } from '@pov/contract';

interface BatchQueueOptions {
  maxBatchSize: number;
  /** How many batches run at a time, and so how many connections of the pool the queue can hold. */
  concurrency?: number;
  /** Inputs beyond this many waiting ones are rejected with `unavailable`. */
  maxQueueLength?: number;
}

interface QueueEntry<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Inputs that arrive while the database is busy share the next call of `runBatch`, and a lone input
 * waits for nothing. `runBatch` returns one output per input, in the same order.
 */
export function createBatchQueue<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
  { maxBatchSize, concurrency = 1, maxQueueLength = Infinity }: BatchQueueOptions,
): (input: Input) => Promise<Output> {
  const queue: QueueEntry<Input, Output>[] = [];
  let runningCount = 0;

  async function drainQueue(): Promise<void> {
    runningCount += 1;
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        const outputs = await runBatch(batch.map(({ input }) => input));
        if (outputs.length !== batch.length) {
          throw new Error(
            `runBatch returned ${outputs.length} outputs for ${batch.length} inputs.`,
          );
        }
        outputs.forEach((output, index) => batch[index]?.resolve(output));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    runningCount -= 1;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      if (queue.length >= maxQueueLength) throw createApiError('unavailable');
      queue.push({ input, resolve, reject });
      if (runningCount < concurrency) void drainQueue();
    });
}
