import { atom } from 'jotai';
import type { DocumentFormat } from '../../api/storage/documents';
import { usePersistedAtom } from '../../api/storage/usePersistedAtom';

export interface MessageDraft {
  body: string;
  replyToId: string | null;
}

export interface UnsentMessage extends MessageDraft {
  id: string;
  circleId: string;
}

/** By circle id. */
export const messageDraftsAtom = atom<Record<string, MessageDraft>>({});

/** Oldest first. A message leaves once the server has stored it, or the user discards it. */
export const unsentMessagesAtom = atom<UnsentMessage[]>([]);

export const discardMessageAtom = atom(null, (_get, set, messageId: string) => {
  set(unsentMessagesAtom, (messages) => messages.filter(({ id }) => id !== messageId));
});

/** Error messages by circle id. A failure stops the whole room, so no message overtakes another. */
export const sendFailuresAtom = atom<Record<string, string>>({});

export const retryMessagesAtom = atom(null, (_get, set) => set(sendFailuresAtom, {}));

export const isSocketDownAtom = atom(false);

export const unsentMessageCountAtom = atom((get) => get(unsentMessagesAtom).length);

export const messageDraftCountAtom = atom(
  (get) => Object.values(get(messageDraftsAtom)).filter(({ body }) => body.trim() !== '').length,
);

const draftsFormat: DocumentFormat = { name: 'messageDrafts', migrations: [] };
const unsentFormat: DocumentFormat = { name: 'unsentMessages', migrations: [] };

/** Keeps drafts and unsent messages across restarts. Mounted once. */
export function usePersistedChatState(): void {
  usePersistedAtom(messageDraftsAtom, draftsFormat);
  usePersistedAtom(unsentMessagesAtom, unsentFormat);
}
