import type { QueueEntry } from '@pov/contract';
import { sortBy } from 'es-toolkit';

/**
 * The entries in the order in which act-and-advance would open them: the queue's order, except that
 * those this moderator skipped come later, and those another moderator has open come last.
 */
export function rankUpcomingEntries(
  entries: QueueEntry[],
  selectedId: string | null,
  skippedIds: ReadonlySet<string>,
): QueueEntry[] {
  return sortBy(
    entries.filter(({ id }) => id !== selectedId),
    [({ claimedBy }) => claimedBy !== null, ({ id }) => skippedIds.has(id)],
  );
}
