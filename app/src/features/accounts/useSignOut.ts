import { formatCount } from '@pov/contract';
import { compact, noop } from 'es-toolkit';
import { useStore } from 'jotai';
import { useSession } from '../../api/session';
import { useAccountStorage } from '../../api/storage/AccountStorageContext';
import { useDevice } from '../../device/DeviceContext';
import { useShowConfirmation } from '../../ui/dialogs';
import { draftAtom, hasContent } from '../asks/compose/draft';
import { messageDraftCountAtom, unsentMessageCountAtom } from '../chat/chatState';
import type { OutboxEntry } from '../outbox/outboxItems';
import { useOutbox } from '../outbox/useOutbox';

/**
 * Returns the function that erases all that this phone holds of the account, and ends its session.
 * It needs no connection: `useRevokeEndedSession` tells the server when there is one.
 */
export function useEraseDataAndSignOut(): (notice?: string) => Promise<void> {
  const { sharing } = useDevice();
  const { endSession } = useSession();
  const storage = useAccountStorage();
  return async (notice) => {
    // A file that cannot be deleted must not keep the user signed in.
    await Promise.all([storage.eraseAll().catch(noop), sharing.deleteDownloads().catch(noop)]);
    await endSession(notice);
  };
}

/** "your ask “Too loud?”", "2 votes", "your draft". */
function listUnsentWork(entries: OutboxEntry[], atomStore: ReturnType<typeof useStore>): string[] {
  const messageCount = atomStore.get(unsentMessageCountAtom);
  const messageDraftCount = atomStore.get(messageDraftCountAtom);
  const asks = entries.filter(({ item }) => item.kind === 'ask');
  const voteCount = entries.filter(({ item, failure }) => item.kind === 'vote' && !failure).length;
  return compact([
    ...asks.map(({ item }) => `your ask “${item.question}”`),
    voteCount > 0 && formatCount(voteCount, 'vote'),
    messageCount > 0 && formatCount(messageCount, 'message'),
    messageDraftCount > 0 && formatCount(messageDraftCount, 'chat draft'),
    hasContent(atomStore.get(draftAtom)) && 'your draft',
  ]);
}

/** Returns the function that names anything unsent, asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const atomStore = useStore();
  const outbox = useOutbox();
  const showConfirmation = useShowConfirmation();
  const eraseDataAndSignOut = useEraseDataAndSignOut();
  return () => {
    const unsentWork = listUnsentWork(outbox.listEntries(), atomStore);
    showConfirmation({
      title: 'Sign out?',
      message:
        unsentWork.length > 0
          ? `Signing out deletes what hasn't been sent: ${unsentWork.join(', ')}.`
          : "You'll need a new code to sign back in.",
      confirmLabel: 'Sign out',
      isDestructive: true,
      onConfirm: () => eraseDataAndSignOut(),
    });
  };
}
