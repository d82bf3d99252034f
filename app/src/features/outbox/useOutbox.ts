import { useMutationState } from '@tanstack/react-query';
import { atom } from 'jotai';
import { createRequiredContext } from '../../state/createRequiredContext';
import type { Outbox } from './openOutbox';
import {
  buildOutboxKey,
  outboxKey,
  toOutboxEntry,
  type OutboxEntry,
  type OutboxItem,
} from './outboxItems';

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');

/** The uploaded fraction of each queued ask's photos, by ask id. */
export const uploadProgressAtom = atom<Record<string, number>>({});

/** True once the server has counted a vote since the launch. */
export const hasCastVoteAtom = atom(false);

export function useOutboxEntries(): OutboxEntry[] {
  return useMutationState({ filters: { mutationKey: outboxKey }, select: toOutboxEntry });
}

/** Re-renders only when this one entry changes. Key the calling component by `askId`. */
export function useOutboxEntry(kind: OutboxItem['kind'], askId: string): OutboxEntry | undefined {
  const filters = { mutationKey: buildOutboxKey(kind, askId) };
  return useMutationState({ filters, select: toOutboxEntry })[0];
}
