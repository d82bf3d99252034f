import type { Audience, Duration } from '@pov/contract';
import { atom } from 'jotai';
import { createRequiredContext } from '../../../state/createRequiredContext';
import type { EditablePhoto } from '../../photos/blurSpots';

/** Stored on phones. Changing it needs a migration in `draftFormat`. */
export interface Draft {
  photos: EditablePhoto[];
  question: string;
  duration: Duration;
  /** Null until the user chooses, when the default for their age applies. */
  audience: Audience | null;
  circleId: string | null;
}

export const emptyDraft: Draft = {
  photos: [],
  question: '',
  duration: '1h',
  audience: null,
  circleId: null,
};

/** Change it through `DraftStore`, which also saves it. */
export const draftAtom = atom(emptyDraft);

export interface DraftStore {
  /** Updates `draftAtom` at once, and resolves when the draft is saved on the phone. */
  updateDraft: (changes: Partial<Draft>) => Promise<void>;
}

export const [DraftStoreContext, useDraftStore] =
  createRequiredContext<DraftStore>('DraftStoreContext');

export function hasContent({ photos, question }: Draft): boolean {
  return photos.length > 0 || question.trim() !== '';
}

/** The id of photo A, so that one draft is one ask however often it is posted. */
export function getAskId({ photos }: Draft): string | undefined {
  return photos[0]?.id;
}
