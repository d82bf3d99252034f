import type { ChatMessage } from '@pov/contract';
import type { UnsentMessage } from './chatState';
import { isSameDay } from './messageTimes';

export interface MessageRow {
  kind: 'message';
  key: string;
  message: ChatMessage;
  /** A group is a run of messages by one author, which shows their name and the time once. */
  isGroupStart: boolean;
  isGroupEnd: boolean;
  isDayStart: boolean;
  isFirstUnread: boolean;
}

export type ChatRow = MessageRow | { kind: 'unsent'; key: string; message: UnsentMessage };

const groupGapMs = 5 * 60_000;

function areInOneGroup(older: ChatMessage | undefined, newer: ChatMessage | undefined): boolean {
  if (!older || !newer) return false;
  const [olderMs, newerMs] = [Date.parse(older.createdAt), Date.parse(newer.createdAt)];
  return (
    older.author.id === newer.author.id &&
    newerMs - olderMs < groupGapMs &&
    isSameDay(olderMs, newerMs)
  );
}

/** Newest first, like `messages`. `unsentMessages` is oldest first. */
export function buildChatRows(
  messages: ChatMessage[],
  unsentMessages: UnsentMessage[],
  firstUnreadId: string | undefined,
): ChatRow[] {
  // A message's event can arrive before the response to its request.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentRows = unsentMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((message): ChatRow => ({ kind: 'unsent', key: message.id, message }))
    .reverse();

  const messageRows = messages.map((message, index): ChatRow => {
    const older = messages[index + 1];
    return {
      kind: 'message',
      key: message.id,
      message,
      isGroupStart: !areInOneGroup(older, message),
      isGroupEnd: !areInOneGroup(message, messages[index - 1]),
      isDayStart: !older || !isSameDay(Date.parse(older.createdAt), Date.parse(message.createdAt)),
      isFirstUnread: message.id === firstUnreadId,
    };
  });
  return [...unsentRows, ...messageRows];
}
