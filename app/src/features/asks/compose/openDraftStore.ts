import { isNotNil, Mutex, omit } from 'es-toolkit';
import type { createStore } from 'jotai';
import { deleteFilesExcept, type AccountStorage } from '../../../api/storage/createAccountStorage';
import type { DocumentFormat } from '../../../api/storage/documents';
import { getPhotoFileName } from '../../outbox/outboxItems';
import type { EditablePhoto } from '../../photos/blurSpots';
import { draftAtom, emptyDraft, getAskId, type Draft, type DraftStore } from './draft';

const draftFormat: DocumentFormat = { name: 'draft', migrations: [] };

type StoredPhoto = Omit<EditablePhoto, 'base64'>;
type StoredDraft = Omit<Draft, 'photos'> & { photos: StoredPhoto[] };

/** Restores the account's draft into `draftAtom`, unless its ask is among `queuedIds`. */
export async function openDraftStore(
  atomStore: ReturnType<typeof createStore>,
  storage: AccountStorage,
  queuedIds: string[],
): Promise<DraftStore> {
  const directory = storage.openDirectory('draft');
  const saveMutex = new Mutex();
  let savedFileNames = await directory.listFiles();

  async function readPhoto(photo: StoredPhoto): Promise<EditablePhoto | null> {
    const fileName = getPhotoFileName(photo);
    if (!savedFileNames.includes(fileName)) return null;
    return { ...photo, base64: await directory.readFile(fileName) };
  }

  async function readDraft(): Promise<Draft> {
    const storedDraft = await storage.readDocument<StoredDraft>(draftFormat);
    if (!storedDraft) return emptyDraft;
    const photos = await Promise.all(storedDraft.photos.map(readPhoto));
    return { ...storedDraft, photos: photos.filter(isNotNil) };
  }

  /** New files come before the document and deletions after it, so it never names a missing file. */
  async function writeDraft(draft: Draft): Promise<void> {
    const fileNames = draft.photos.map(getPhotoFileName);
    for (const photo of draft.photos) {
      const fileName = getPhotoFileName(photo);
      if (!savedFileNames.includes(fileName)) await directory.writeFile(fileName, photo.base64);
    }
    const photos = draft.photos.map((photo) => omit(photo, ['base64']));
    await storage.writeDocument(draftFormat, { ...draft, photos } satisfies StoredDraft);
    const hasUnusedFiles = savedFileNames.some((name) => !fileNames.includes(name));
    savedFileNames = fileNames;
    if (hasUnusedFiles) await deleteFilesExcept(directory, fileNames);
  }

  async function updateDraft(changes: Partial<Draft>): Promise<void> {
    atomStore.set(draftAtom, (draft) => ({ ...draft, ...changes }));
    await saveMutex.acquire();
    await writeDraft(atomStore.get(draftAtom)).finally(() => saveMutex.release());
  }

  const draft = await readDraft();
  // The app can be killed after queueing an ask and before clearing its draft.
  if (queuedIds.some((id) => id === getAskId(draft))) await writeDraft(emptyDraft);
  else atomStore.set(draftAtom, draft);
  return { updateDraft };
}
