import { useAtomValue } from 'jotai';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useMemo, useRef } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useLiveClient } from '../../api/live';
import { ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { EmptyState, LoadingState } from '../../ui/states';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { buildChatRows, type ChatRow } from './buildChatRows';
import { isSocketDownAtom, unsentMessagesAtom } from './chatState';
import { Composer } from './Composer';
import { useMessages } from './messageCache';
import { MessageList, scrollToNewest } from './MessageList';
import { LoadedMessagesContext } from './Quote';
import { useReadState } from './useReadState';

export function ChatTab({ circleId }: { circleId: string }) {
  const liveClient = useLiveClient();
  const hasLargeText = useHasLargeText();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const { query, messages } = useMessages(circleId);
  const unsentMessages = useAtomValue(unsentMessagesAtom);
  const isSocketDown = useAtomValue(isSocketDownAtom);
  const isUnavailable = isSocketDown || query.isError;
  const firstUnreadId = useReadState(circleId, messages, !isUnavailable && !query.isRefetching);

  const rows = useMemo(() => {
    const roomMessages = unsentMessages.filter((message) => message.circleId === circleId);
    return buildChatRows(messages, roomMessages, firstUnreadId);
  }, [circleId, messages, unsentMessages, firstUnreadId]);

  function reconnectChat(): void {
    if (!liveClient.isConnected) liveClient.connect();
    void query.refetch();
  }

  function renderMessages() {
    if (rows.length > 0) return <MessageList rows={rows} query={query} listRef={listRef} />;
    if (isUnavailable) return null;
    if (query.isPending) return <LoadingState />;
    return (
      <ScrollBody>
        <EmptyState
          icon={MessageCircle}
          title="No messages yet"
          detail="Say hello, or tell everyone what you're choosing."
        />
      </ScrollBody>
    );
  }

  return (
    <LoadedMessagesContext value={messages}>
      {isUnavailable && (
        <View style={styles.notice}>
          <Notice
            icon={MessageCircleOff}
            title="Chat unavailable"
            detail={hasLargeText ? null : "What you write is kept until it's back."}
          >
            <Button label="Try again" variant="plain" isCompact onPress={reconnectChat} />
          </Notice>
        </View>
      )}
      <Column fills>{renderMessages()}</Column>
      <Composer circleId={circleId} onSend={() => scrollToNewest(listRef)} />
    </LoadedMessagesContext>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, paddingBottom: spacing.xs } });
