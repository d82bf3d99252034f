import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type RefObject } from 'react';
import { FlatList } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/states';
import { createStyles, radii, spacing } from '../../ui/theme';
import type { ChatRow } from './buildChatRows';
import type { useMessages } from './messageCache';
import { MessageItem } from './MessageItem';
import { UnsentMessageItem } from './UnsentMessageItem';

/** Within this distance of the newest message, the list follows new ones. */
const followDistance = 160;
const scrollAnchoring = { minIndexForVisible: 0, autoscrollToTopThreshold: followDistance };

type MessageListRef = RefObject<FlatList<ChatRow> | null>;

export function scrollToNewest(listRef: MessageListRef): void {
  listRef.current?.scrollToOffset({ offset: 0, animated: false });
}

function renderRow({ item: { key, ...row } }: { item: ChatRow }) {
  return row.kind === 'unsent' ? (
    <UnsentMessageItem key={key} message={row.message} />
  ) : (
    <MessageItem key={key} {...row} />
  );
}

interface MessageListProps {
  rows: ChatRow[];
  query: ReturnType<typeof useMessages>['query'];
  listRef: MessageListRef;
}

/** Inverted, so that it opens on the newest message and stays there when the keyboard opens. */
export function MessageList({ rows, query, listRef }: MessageListProps) {
  const styles = useStyles();
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  async function loadOlderMessages(): Promise<void> {
    // Starting at once would cancel the refetch, and leave a gap where it was catching up.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Column fills>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={15}
        maintainVisibleContentPosition={scrollAnchoring}
        onEndReached={() => void loadOlderMessages()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > followDistance)
        }
        scrollEventThrottle={100}
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryPlaceholder query={{ ...query, refetch: loadOlderMessages }} />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label="Jump to the latest message"
          onPress={() => scrollToNewest(listRef)}
          style={styles.jump}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: spacing.md },
  jump: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
