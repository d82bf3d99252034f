import type { ChatMessage } from '@pov/contract';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApi } from '../../api/ApiContext';
import { useLiveEvents } from '../../api/live';
import { keepFirstPages, listPageItems } from '../../api/pages';
import { buildQueryKey, invalidateResource, useApiPages } from '../../api/queries';
import { insertMessage, removeMessage, replaceMessage, type MessagePages } from './messagePages';

/** `updatePages` must be idempotent: it runs again after a fetch in flight, which overwrites it. */
function updateRoom(
  queryClient: QueryClient,
  circleId: string,
  updatePages: (data: MessagePages) => MessagePages,
): void {
  const queryKey = buildQueryKey('listMessages', { circleId });
  const applyUpdate = () =>
    queryClient.setQueryData<MessagePages>(queryKey, (data) => data && updatePages(data));
  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }).then(applyUpdate);
  }
}

export function storeNewMessage(queryClient: QueryClient, message: ChatMessage): void {
  updateRoom(queryClient, message.circleId, (data) => insertMessage(data, message));
}

export function storeChangedMessage(queryClient: QueryClient, message: ChatMessage): void {
  updateRoom(queryClient, message.circleId, (data) => replaceMessage(data, message));
}

export function evictMessage(queryClient: QueryClient, circleId: string, messageId: string): void {
  updateRoom(queryClient, circleId, (data) => removeMessage(data, messageId));
  // A reply may have loaded it as a quote.
  void invalidateResource(queryClient, 'messages', messageId);
}

/** A room's messages, newest first, kept current by the events of the circle's topic. */
export function useMessages(circleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useApiPages('listMessages', { circleId });
  const messages = useMemo(() => listPageItems(query.data), [query.data]);

  useLiveEvents((event) => {
    if (event.type === 'message.received' && event.message.circleId === circleId) {
      storeNewMessage(queryClient, event.message);
    } else if (event.type === 'message.deleted' && event.circleId === circleId) {
      evictMessage(queryClient, circleId, event.messageId);
    } else if (event.type === 'message.changed' && event.circleId === circleId) {
      api.getMessage({ circleId, messageId: event.messageId }).then(
        (message) => storeChangedMessage(queryClient, message),
        () => invalidateResource(queryClient, 'messages', circleId),
      );
    }
  });

  // Opening the room again then costs one request, however far back the user had scrolled.
  useEffect(
    () => () => updateRoom(queryClient, circleId, (data) => keepFirstPages(data, 1)),
    [queryClient, circleId],
  );

  return { query, messages };
}
