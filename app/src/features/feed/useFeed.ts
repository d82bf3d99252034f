import type { Ask, FeedTab, Page } from '@pov/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { buildQueryKey, useApiPages } from '../../api/queries';
import { useIsFocused } from '../../navigation/navigation';

const emptyFeedPollMs = 10_000;

/** A feed with cards changes only when the user asks, so a card just voted on stays in place. */
export function useFeed(tab: FeedTab) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useApiPages(
    'listFeed',
    { tab },
    {
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      refetchInterval: ({ state }) =>
        isFocused && !state.data?.pages[0]?.items.length && emptyFeedPollMs,
    },
  );

  /** Starts again from the first page. */
  function refreshFeed(): Promise<unknown> {
    queryClient.setQueryData<InfiniteData<Page<Ask>>>(
      buildQueryKey('listFeed', { tab }),
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch();
  }

  return { query, refreshFeed };
}
