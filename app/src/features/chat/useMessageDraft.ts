import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { messageDraftsAtom, type MessageDraft } from './chatState';

export const emptyDraft: MessageDraft = { body: '', replyToId: null };

export function useMessageDraft(circleId: string): MessageDraft {
  return useAtomValue(messageDraftsAtom)[circleId] ?? emptyDraft;
}

/** Separate from `useMessageDraft`, so that its caller does not re-render on each keystroke. */
export function useUpdateMessageDraft(circleId: string): (changes: Partial<MessageDraft>) => void {
  const setDrafts = useSetAtom(messageDraftsAtom);
  return useCallback(
    (changes) =>
      setDrafts((drafts) => ({
        ...drafts,
        [circleId]: { ...emptyDraft, ...drafts[circleId], ...changes },
      })),
    [circleId, setDrafts],
  );
}
