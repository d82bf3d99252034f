import type { Ask, FeedTab } from '@pov/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { useStore } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useEffectEvent, useRef } from 'react';
import { tabReselectionCountAtom, useIsFocused, useNavigation } from '../../navigation/navigation';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { FeedCard } from './FeedCard';
import { useFeed } from './useFeed';
import { usePrefetchPhotos } from './usePrefetchPhotos';
import { useRefocusAfterTimeout } from './useRefocusAfterTimeout';

/**
 * A card above the viewport grows when its queued vote is confirmed, which must not move the
 * visible vote buttons.
 */
const scrollAnchoring = { autoscrollToTopThreshold: 0 };

/** Not wrapped in `memo`, inside which React 19.2 never updates a `useEffectEvent` callback. */
export function FeedList({ tab }: { tab: FeedTab }) {
  const store = useStore();
  const isFocused = useIsFocused();
  const { openScreen } = useNavigation();
  const { query, refreshFeed } = useFeed(tab);
  const listRef = useRef<FlashListRef<Ask>>(null);
  const firstAskId = query.data?.pages[0]?.items[0]?.id;

  function restartFeed(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void refreshFeed();
  }

  usePrefetchPhotos(query.data);
  useRefocusAfterTimeout(() => onlineManager.isOnline() && restartFeed());

  const handleTabReselection = useEffectEvent(() => {
    if (isFocused) restartFeed();
  });
  useEffect(() => store.sub(tabReselectionCountAtom, () => handleTabReselection()), [store]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      onRefresh={refreshFeed}
      maintainVisibleContentPosition={scrollAnchoring}
      // A refresh that brings a new first card changes every key, so no old card stays the anchor.
      keyExtractor={({ id }) => `${firstAskId}:${id}`}
      getItemType={(ask) => ask.kind}
      renderItem={({ item }) => <FeedCard listedAsk={item} />}
      empty={
        <EmptyState
          icon={Camera}
          title="No asks yet — be the first."
          action={{ label: 'Post an ask', onPress: () => openScreen({ name: 'newAsk' }) }}
        />
      }
      footer={
        <EmptyState
          icon={CheckCheck}
          title="You're all caught up"
          action={{ label: 'Check for new asks', onPress: restartFeed }}
        />
      }
    />
  );
}
