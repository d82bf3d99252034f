import {
  getValidationMessage,
  isKindReason,
  proNoteField,
  unkindReasonWarning,
  type Choice,
} from '@pov/contract';
import { atom, useAtom } from 'jotai';

interface AnswerDraft {
  verdict: Choice | null;
  note: string;
  isSubmitted: boolean;
}

const emptyDraft: AnswerDraft = { verdict: null, note: '', isSubmitted: false };

/** By ask id. A draft outlasts its screen, so that going back loses nothing. */
const draftsAtom = atom<Record<string, AnswerDraft>>({});

export function useAnswerDraft(askId: string) {
  const [drafts, setDrafts] = useAtom(draftsAtom);

  function updateDraft(changes: Partial<AnswerDraft>): void {
    setDrafts((current) => ({
      ...current,
      [askId]: { ...emptyDraft, ...current[askId], ...changes },
    }));
  }
  return [drafts[askId] ?? emptyDraft, updateDraft] as const;
}

export function getNoteError(note: string): string | null {
  return (
    getValidationMessage(proNoteField, note) ?? (isKindReason(note) ? null : unkindReasonWarning)
  );
}
