import { hasErrorCode } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { useShowConfirmation } from '../../ui/dialogs';
import { useShowToast } from '../../ui/Toast';
import type { QueuedAsk } from './outboxItems';
import { useOutbox } from './useOutbox';

/** Returns the function that asks for confirmation and then takes `ask` out of the outbox. */
export function useDiscardQueuedAsk(ask: QueuedAsk): () => void {
  const api = useApi();
  const outbox = useOutbox();
  const showToast = useShowToast();
  const showConfirmation = useShowConfirmation();

  const discarding = useMutation({
    async mutationFn() {
      await outbox.removeItem(ask);
      // Once its photos are uploaded, a request whose response has not arrived may have posted it.
      if (!ask.photos.every(({ uploadedId }) => uploadedId)) return;
      await api.deleteAsk({ askId: ask.id }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found'))
          showToast("It may already have been posted. Check My asks when you're online.");
      });
    },
  });

  return () =>
    showConfirmation({
      title: 'Discard this ask?',
      message: ask.cartPhotos
        ? 'Its question is deleted. The cart stays as it is.'
        : 'Its photos and question are deleted from this app.',
      confirmLabel: 'Discard ask',
      isDestructive: true,
      onConfirm: () => discarding.mutate(),
    });
}
