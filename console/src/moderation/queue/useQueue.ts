import { hasErrorCode, queueLimits, type QueueFilter } from '@pov/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useConnection } from '../connection';
import { preloadItem } from '../item/itemQuery';
import { useDecision, type Decision } from '../item/useDecision';
import { rankUpcomingEntries } from './rankUpcomingEntries';
import { useClaim } from './useClaim';

/** Covers a socket that is down, and claims that expire without a signal. */
const pollIntervalMs = 15_000;

function usePreloadedItem(itemId: string | undefined): void {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (itemId) void preloadItem(queryClient, api, itemId);
  }, [api, queryClient, itemId]);
}

/**
 * The queue and the open item. Only the moderator's own input changes the open item: were a live
 * update to swap it, a key meant for one item could decide another.
 */
export function useQueue() {
  const { api } = useConnection();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [limit, setLimit] = useState(queueLimits.pageSize);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  // Hidden from the key press on, without waiting for the server.
  const [decidedIds, setDecidedIds] = useState<ReadonlySet<string>>(new Set());

  const query = useQuery({
    queryKey: ['queue', filter, limit],
    queryFn: () => api.getModerationQueue({ filter, limit }),
    placeholderData: (queue, previousQuery) =>
      previousQuery?.queryKey[1] === filter ? queue : undefined,
    refetchInterval: pollIntervalMs,
    // A cached queue would open an item that was decided meanwhile.
    gcTime: 0,
  });
  const entries = query.data?.items.filter(({ id }) => !decidedIds.has(id)) ?? [];
  const selectedIndex = entries.findIndex(({ id }) => id === selectedId);
  const [nextEntry, entryAfterNext] = rankUpcomingEntries(entries, selectedId, skippedIds);
  if (selectedId === null && nextEntry) setSelectedId(nextEntry.id);

  useClaim(selectedId);
  usePreloadedItem(nextEntry?.id);
  usePreloadedItem(entryAfterNext?.id);

  const sendDecision = useDecision((error, { item }) => {
    if (hasErrorCode(error, 'already_reviewed')) return;
    setDecidedIds((ids) => new Set([...ids].filter((id) => id !== item.id)));
  });

  function decideItem(decision: Decision): void {
    setDecidedIds((ids) => new Set(ids).add(decision.item.id));
    setSelectedId(nextEntry?.id ?? null);
    sendDecision(decision);
  }

  const canLoadMore = query.data?.items.length === limit && limit < queueLimits.maxItemCount;

  function loadMore(): void {
    if (canLoadMore) setLimit(limit + queueLimits.pageSize);
  }

  function selectNext(): void {
    // The open item has left the queue, so the best one that remains is opened.
    if (selectedId === null || selectedIndex === -1) return setSelectedId(null);
    const entry = entries[selectedIndex + 1];
    if (!entry) return loadMore();
    setSkippedIds((ids) => new Set(ids).add(selectedId));
    setSelectedId(entry.id);
  }

  function selectPrevious(): void {
    const entry = entries[Math.max(0, selectedIndex - 1)];
    if (entry) setSelectedId(entry.id);
  }

  function changeFilter(newFilter: QueueFilter): void {
    setFilter(newFilter);
    setSelectedId(null);
  }

  return {
    query,
    filter,
    entries,
    selectedId,
    selectedEntry: entries[selectedIndex],
    canLoadMore,
    changeFilter,
    loadMore,
    selectItem: setSelectedId,
    selectNext,
    selectPrevious,
    decideItem,
  };
}

export type Queue = ReturnType<typeof useQueue>;
