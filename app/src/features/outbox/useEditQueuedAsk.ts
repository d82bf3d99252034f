import { useMutation } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useDevice } from '../../device/DeviceContext';
import { useShowConfirmation } from '../../ui/dialogs';
import { draftAtom, hasContent, useDraftStore } from '../asks/compose/draft';
import type { EditablePhoto } from '../photos/blurSpots';
import { getPhotoFileName, type QueuedAsk, type QueuedPhoto } from './outboxItems';
import { useOutbox } from './useOutbox';

/** Returns the function that turns an ask that was not posted back into the draft. */
export function useEditQueuedAsk(onEdit?: () => void): (ask: QueuedAsk) => void {
  const { createId } = useDevice();
  const atomStore = useStore();
  const outbox = useOutbox();
  const { updateDraft } = useDraftStore();
  const showConfirmation = useShowConfirmation();

  /** The queued file is already blurred, so its spots cannot be undone. */
  async function readPhoto(photo: QueuedPhoto): Promise<EditablePhoto> {
    const base64 = await outbox.directory.readFile(getPhotoFileName(photo));
    return { id: createId(), width: photo.width, height: photo.height, base64, spots: [] };
  }

  const editing = useMutation({
    async mutationFn(ask: QueuedAsk) {
      const { question, duration, audience, circleId } = ask;
      const photos = await Promise.all(ask.photos.map(readPhoto));
      await updateDraft({ photos, question, duration, audience, circleId });
      await outbox.removeItem(ask);
    },
    onSuccess: () => onEdit?.(),
  });

  return (ask) => {
    if (!hasContent(atomStore.get(draftAtom))) return editing.mutate(ask);
    showConfirmation({
      title: 'Replace your draft?',
      message: "You've started another ask. Editing this one replaces it.",
      confirmLabel: 'Replace draft',
      isDestructive: true,
      onConfirm: () => editing.mutate(ask),
    });
  };
}
