import type { QueryClient } from '@tanstack/react-query';
import type { createStore } from 'jotai';
import { invalidateResource } from '../../api/queries';
import { showToastAtom } from '../../ui/Toast';
import { truncateText } from '../../ui/truncateText';
import { storeAsk, storeTally, storeVote } from '../asks/askCache';
import type { OutboxListener } from './openOutbox';
import type { OutboxItem } from './outboxItems';
import { hasCastVoteAtom, uploadProgressAtom } from './useOutbox';

const maxQuoteLength = 40;

function describeItem({ kind, question }: OutboxItem): string {
  return `${kind === 'vote' ? 'Your vote on' : 'Your ask'} “${truncateText(question, maxQuoteLength)}”`;
}

/** Applies each outcome to the query cache, and tells the user on whatever screen they are. */
export function createOutboxListener(
  queryClient: QueryClient,
  atomStore: ReturnType<typeof createStore>,
  saveCache: () => Promise<void>,
): OutboxListener {
  return {
    async onVoteCast({ vote, split }) {
      storeTally(queryClient, split);
      storeVote(queryClient, vote);
      atomStore.set(hasCastVoteAtom, true);
      void invalidateResource(queryClient, 'me');
      void invalidateResource(queryClient, 'points');
      // Otherwise a restart could find the vote in neither the queue nor the cache.
      await saveCache();
    },
    onAskCreated(ask) {
      storeAsk(queryClient, ask);
      void invalidateResource(queryClient, 'ownAsks');
      void invalidateResource(queryClient, 'circleAsks');
    },
    onUploadProgress(askId, fraction) {
      atomStore.set(uploadProgressAtom, (fractions) => ({ ...fractions, [askId]: fraction }));
    },
    onSentLate(item) {
      atomStore.set(showToastAtom, `${describeItem(item)} was sent.`);
    },
    onFailure(item, { message }) {
      if (item.kind === 'vote') void invalidateResource(queryClient, 'ask', item.askId);
      atomStore.set(showToastAtom, `${describeItem(item)} wasn't sent. ${message}`);
    },
  };
}
