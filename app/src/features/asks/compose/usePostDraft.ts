import type { Audience } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { noop, pick } from 'es-toolkit';
import { useDevice } from '../../../device/DeviceContext';
import { enqueueAsk } from '../../outbox/enqueueAsk';
import { getPhotoFileName, type QueuedAsk } from '../../outbox/outboxItems';
import { useOutbox } from '../../outbox/useOutbox';
import type { EditablePhoto } from '../../photos/blurSpots';
import { renderUpload } from '../../photos/renderUpload';
import { blurFailureMessage } from '../../photos/useBlurPreview';
import { emptyDraft, useDraftStore, type Draft } from './draft';

type CompleteDraft = Draft & { id: string; audience: Audience };

/** Blurs the draft's photos and moves it to the outbox. Its errors' messages are for the user. */
export function usePostDraft(onQueued: (askId: string) => void) {
  const { loadSkia } = useDevice();
  const outbox = useOutbox();
  const { updateDraft } = useDraftStore();

  async function renderFiles(photos: EditablePhoto[]) {
    try {
      const skia = await loadSkia();
      return photos.map((photo) => ({
        name: getPhotoFileName(photo),
        base64: renderUpload(skia, photo),
      }));
    } catch (cause) {
      throw new Error(blurFailureMessage, { cause });
    }
  }

  async function postDraft(draft: CompleteDraft): Promise<void> {
    const files = await renderFiles(draft.photos);
    const photos = draft.photos.map((photo) => pick(photo, ['id', 'width', 'height']));
    const ask: QueuedAsk = { ...draft, kind: 'ask', photos, queuedAtMs: Date.now() };
    await enqueueAsk(outbox, ask, files);
    onQueued(ask.id);
    // A draft that outlives this keeps the ask's id, so it cannot be posted twice.
    await updateDraft(emptyDraft).catch(noop);
  }

  return useMutation({ mutationFn: postDraft, meta: { showsOwnError: true }, gcTime: 0 });
}
