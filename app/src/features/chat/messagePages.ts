import { limits, type ChatMessage, type Page } from '@pov/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { chunk, orderBy } from 'es-toolkit';
import { listPageItems } from '../../api/pages';

/** The loaded part of a room, newest message first. */
export type MessagePages = InfiniteData<Page<ChatMessage>>;

/** A refetch loads as many pages as are cached, so each must stay at the server's page size. */
function buildPages(messages: ChatMessage[], olderCursor: string | null): MessagePages {
  const groups = messages.length > 0 ? chunk(messages, limits.pageSize) : [[]];
  const pages = groups.map((items, index) => ({
    items,
    cursor: index === groups.length - 1 ? olderCursor : String(items.at(-1)?.position),
  }));
  return { pages, pageParams: [undefined, ...pages.slice(0, -1).map((page) => page.cursor)] };
}

function getOlderCursor({ pages }: MessagePages): string | null {
  return pages.at(-1)?.cursor ?? null;
}

/** Ignores a message that is already loaded, or that belongs to a page which is not. */
export function insertMessage(data: MessagePages, message: ChatMessage): MessagePages {
  const messages = listPageItems(data);
  const olderCursor = getOlderCursor(data);
  const isOnOlderPage = olderCursor !== null && message.position < Number(olderCursor);
  if (isOnOlderPage || messages.some(({ id }) => id === message.id)) return data;
  return buildPages(orderBy([message, ...messages], ['position'], ['desc']), olderCursor);
}

export function replaceMessage(data: MessagePages, message: ChatMessage): MessagePages {
  const messages = listPageItems(data).map((other) => (other.id === message.id ? message : other));
  return buildPages(messages, getOlderCursor(data));
}

export function removeMessage(data: MessagePages, messageId: string): MessagePages {
  const messages = listPageItems(data).filter(({ id }) => id !== messageId);
  return buildPages(messages, getOlderCursor(data));
}
