import { hasErrorCode } from '@pov/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { describeError } from '../../api/describeError';
import { useLiveEvents } from '../../api/live';
import {
  discardMessageAtom,
  isSocketDownAtom,
  retryMessagesAtom,
  sendFailuresAtom,
  unsentMessagesAtom,
  type UnsentMessage,
} from './chatState';
import { storeNewMessage } from './messageCache';

/** Sends unsent messages one at a time, and retries them after a reconnect. Mounted once. */
export function useMessageSender(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const unsentMessages = useAtomValue(unsentMessagesAtom);
  const [failures, setFailures] = useAtom(sendFailuresAtom);
  const discardMessage = useSetAtom(discardMessageAtom);
  const retryMessages = useSetAtom(retryMessagesAtom);
  const setIsSocketDown = useSetAtom(isSocketDownAtom);

  const { mutate: sendMessage, isPending } = useMutation({
    mutationFn: ({ id, circleId, body, replyToId }: UnsentMessage) =>
      api.sendMessage({ id, circleId, body, replyToId }),
    meta: { showsOwnError: true },
    onSuccess(message) {
      storeNewMessage(queryClient, message);
      discardMessage(message.id);
    },
    onError(error, { id, circleId }) {
      if (hasErrorCode(error, 'not_found')) discardMessage(id);
      else setFailures((others) => ({ ...others, [circleId]: describeError(error) }));
    },
  });

  const nextMessage = unsentMessages.find(({ circleId }) => !(circleId in failures));
  useEffect(() => {
    if (nextMessage && !isPending) sendMessage(nextMessage);
  }, [nextMessage, isPending, sendMessage]);

  useLiveEvents((event) => {
    if (event.type === 'disconnected') setIsSocketDown(true);
    if (event.type === 'ready') {
      setIsSocketDown(false);
      retryMessages();
    }
  });
}
