import { hasErrorCode, type ApiClient, type Ask } from '@pov/contract';
import { toByteArray } from 'base64-js';
import type { FileStore } from '../../device/files';
import { getPhotoFileName, isOverdue, OutboxFailure, type QueuedAsk } from './outboxItems';

interface SendAskOptions {
  api: ApiClient;
  directory: FileStore;
  /** Stores the ask's upload state. Rejects if the ask was discarded, which stops the sending. */
  saveProgress: () => Promise<void>;
  onUploadProgress: (fraction: number) => void;
}

async function uploadMissingPhotos(
  { photos }: QueuedAsk,
  options: SendAskOptions,
): Promise<string[]> {
  const { api, directory, saveProgress, onUploadProgress } = options;
  const photoIds: string[] = [];
  for (const [index, photo] of photos.entries()) {
    const reportProgress = (fraction: number) =>
      onUploadProgress((index + fraction) / photos.length);
    if (!photo.uploadedId) {
      reportProgress(0);
      const bytes = toByteArray(await directory.readFile(getPhotoFileName(photo)));
      const request = { idempotencyKey: photo.id, onUploadProgress: reportProgress };
      photo.uploadedId = (await api.uploadPhoto(bytes, request)).id;
      await saveProgress();
    }
    reportProgress(1);
    photoIds.push(photo.uploadedId);
  }
  return photoIds;
}

async function uploadAndCreateAsk(ask: QueuedAsk, options: SendAskOptions): Promise<Ask> {
  const { id, question, duration, audience, circleId } = ask;
  const [photoAId = '', photoBId] =
    ask.cartPhotos?.map(({ photoId }) => photoId) ?? (await uploadMissingPhotos(ask, options));
  return options.api.createAsk({ id, question, duration, audience, circleId, photoAId, photoBId });
}

/** An overdue ask is not posted, but an earlier attempt whose reply was lost may have posted it. */
async function findPostedAsk(api: ApiClient, askId: string): Promise<Ask> {
  try {
    return await api.getAsk({ askId });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    throw new OutboxFailure('overdue', 'It waited longer than you wanted it open. Still post it?');
  }
}

/** One attempt. It can be repeated after a failure at any step. */
export async function sendAsk(ask: QueuedAsk, options: SendAskOptions): Promise<Ask> {
  if (isOverdue(ask)) return findPostedAsk(options.api, ask.id);
  try {
    return await uploadAndCreateAsk(ask, options);
  } catch (error) {
    if (!hasErrorCode(error, 'photo_not_found')) throw error;
    if (ask.cartPhotos)
      throw new OutboxFailure('photo_not_found', 'One of its photos has left the cart.');
    // The server purges an upload that stays unused for long.
    for (const photo of ask.photos) photo.uploadedId = undefined;
    return uploadAndCreateAsk(ask, options);
  }
}
