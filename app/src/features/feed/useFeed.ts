import type { Ask, FeedTab, Page } from '@pov/contract';
import { onlineManager, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { keepFirstPages } from '../../api/pages';
import { buildQueryKey, useApiPages } from '../../api/queries';
import { useIsFocused } from '../../navigation/navigation';
import { voteTapCountAtom } from '../votes/VoteButtons';

const emptyFeedPollMs = 10_000;

/** A feed with cards never refetches by itself, so a card just voted on stays in place. */
export function useFeed(tab: FeedTab) {
  const atomStore = useStore();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = buildQueryKey('listFeed', { tab });
  const query = useApiPages(
    'listFeed',
    { tab },
    {
      refetchOnWindowFocus: false,
      refetchOnReconnect: ({ state }) => !hasCards(state.data),
      refetchInterval: ({ state }) => isFocused && !hasCards(state.data) && emptyFeedPollMs,
    },
  );

  // A slow refresh must not replace the cached cards once the user is voting on them.
  const cancelRefresh = useEffectEvent(() => {
    if (query.isRefetching) void queryClient.cancelQueries({ queryKey });
  });
  useEffect(() => atomStore.sub(voteTapCountAtom, () => cancelRefresh()), [atomStore]);

  /** Starts again from the first page. Offline, every loaded page stays. */
  function refreshFeed(): Promise<unknown> {
    if (onlineManager.isOnline()) {
      queryClient.setQueryData<InfiniteData<Page<Ask>>>(
        queryKey,
        (data) => data && keepFirstPages(data, 1),
      );
    }
    return query.refetch();
  }

  return { query, refreshFeed };
}

function hasCards(data: InfiniteData<Page<Ask>> | undefined): boolean {
  return Boolean(data?.pages[0]?.items.length);
}
