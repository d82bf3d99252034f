/**
 * For work that each process does by itself, outside the job queue. A run that is due while the
 * previous one is in flight is skipped. Returns the function that stops the task.
 */
export function startPeriodicTask(
  runTask: () => Promise<void>,
  intervalMs: number,
  reportError: (error: unknown) => void,
): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runTask()
      .catch(reportError)
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
