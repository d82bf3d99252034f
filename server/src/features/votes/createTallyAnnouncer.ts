import { setImmediate, setTimeout } from 'node:timers/promises';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';

const minIntervalMs = 5;

/** Returns a function that publishes an ask's tally soon: at once when idle, else coalesced. */
export function createTallyAnnouncer({ database, reportError }: Services): (askId: string) => void {
  const changedAskIds = new Set<string>();
  let isRunning = false;

  async function publishChanges(): Promise<void> {
    isRunning = true;
    // Lets the voters' responses go out first.
    await setImmediate();
    while (changedAskIds.size > 0) {
      const askIds = [...changedAskIds];
      changedAskIds.clear();
      await database.system.execute(sql`select publish_tallies(${askIds})`).catch(reportError);
      await setTimeout(minIntervalMs);
    }
    isRunning = false;
  }

  return (askId) => {
    changedAskIds.add(askId);
    if (!isRunning) void publishChanges();
  };
}
