import { hasErrorCode, type Ask, type Tally, type Topic, type Vote } from '@pov/contract';
import { replaceEqualDeep, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveEvents, useTopic } from '../../api/live';
import { buildQueryKey, invalidateResource, useApiQuery } from '../../api/queries';
import { hasSplit, mergeAsk, mergeTally } from './mergeAsk';

// Each ask has one cache entry, which every card and screen that shows it reads. A change to an
// ask therefore re-renders that ask alone.

function updateAsk(
  queryClient: QueryClient,
  askId: string,
  buildAsk: (ask: Ask | undefined) => Ask | undefined,
): void {
  queryClient.setQueryData<Ask>(buildQueryKey('getAsk', { askId }), buildAsk);
}

export function storeAsk(queryClient: QueryClient, ask: Ask): void {
  updateAsk(queryClient, ask.id, (cachedAsk) => mergeAsk(cachedAsk, ask));
}

export function storeTally(queryClient: QueryClient, tally: Tally): void {
  updateAsk(queryClient, tally.id, (ask) => ask && mergeTally(ask, tally));
}

export function storeVote(queryClient: QueryClient, myVote: Vote): void {
  updateAsk(queryClient, myVote.askId, (ask) => ask && { ...ask, myVote });
}

function getAskTopic(ask: Ask): Topic {
  return hasSplit(ask) ? `tally_${ask.id}` : `ask_${ask.id}`;
}

/** An ask that stays current. With `listedAsk`, it shows at once and needs no request. */
export function useAskQuery(askId: string, listedAsk?: Ask) {
  const query = useApiQuery(
    'getAsk',
    { askId },
    {
      initialData: listedAsk,
      staleTime: listedAsk ? Infinity : 0,
      // A response can be older than an event that overtook it.
      structuralSharing: (cached, fetched) =>
        replaceEqualDeep(cached, mergeAsk(cached as Ask | undefined, fetched as Ask)),
    },
  );
  useTopic(query.data && !hasErrorCode(query.error, 'not_found') ? getAskTopic(query.data) : null);
  return query;
}

/** The current form of an ask from a list, or null once the user may no longer see it. */
export function useListedAsk(listedAsk: Ask): Ask | null {
  const queryClient = useQueryClient();
  const { data = listedAsk, error } = useAskQuery(listedAsk.id, listedAsk);
  const isGone = hasErrorCode(error, 'not_found');
  useEffect(() => {
    if (!isGone) storeAsk(queryClient, listedAsk);
  }, [queryClient, listedAsk, isGone]);
  return isGone ? null : data;
}

/** Applies the socket's events to cached asks. Mounted once. */
export function useLiveTallies(): void {
  const queryClient = useQueryClient();
  useLiveEvents((event) => {
    if (event.type === 'tally.changed') storeTally(queryClient, event.tally);
    if (event.type === 'subscription.denied')
      void invalidateResource(queryClient, 'ask', event.topic.split('_')[1]);
  });
}
