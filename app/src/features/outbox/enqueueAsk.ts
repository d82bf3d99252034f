import { noop } from 'es-toolkit';
import { saveFailureMessage, type Outbox } from './openOutbox';
import type { QueuedAsk } from './outboxItems';

/** Saves `ask` with all of its `files`, or nothing. The message of its error is for the user. */
export async function enqueueAsk(
  outbox: Outbox,
  ask: QueuedAsk,
  files: { name: string; base64: string }[] = [],
): Promise<void> {
  try {
    for (const { name, base64 } of files) await outbox.directory.writeFile(name, base64);
    await outbox.enqueueItem(ask);
  } catch (cause) {
    await outbox.removeItem(ask).catch(noop);
    throw new Error(saveFailureMessage, { cause });
  }
}
