import type { Page } from '@pov/contract';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPageItems } from '../api/pages';
import { QueryPlaceholder } from './states';
import { spacing } from './theme';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'maintainVisibleContentPosition'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  empty: ReactElement | null;
  header?: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
  /** Replaces `query.refetch` for a pull. */
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<FlashListRef<Item> | null>;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A list with paging, pull to refresh, and loading, empty and retry states. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  header,
  footer,
  onRefresh = query.refetch,
  ref,
  ...props
}: PagedListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const handleLayout = useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => listPageItems(query.data), [query.data]);
  const placeholder = <QueryPlaceholder query={query} />;

  function refreshItems(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.hasNextPage)
      return <QueryPlaceholder query={{ ...query, refetch: query.fetchNextPage }} />;
    return items.length > 0 ? footer : null;
  }

  return (
    <FlashList
      ref={listRef}
      onLayout={handleLayout}
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={query.data ? empty : placeholder}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      // New items arrive at the top, where they should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { paddingBottom: spacing.sm },
  separator: { height: spacing.md },
});
