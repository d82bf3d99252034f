import { durationMinutes, type Audience, type Choice, type Duration } from '@pov/contract';
import type { MutationKey, MutationState } from '@tanstack/react-query';

// These types are stored on phones. Any change but a new optional field needs a migration in
// `outboxFormat`.

interface QueuedItem {
  /** Minted on the phone, so that a repeat gets the first answer. */
  id: string;
  question: string;
  /** By the phone's clock. */
  queuedAtMs: number;
}

export interface QueuedVote extends QueuedItem {
  kind: 'vote';
  askId: string;
  choice: Choice;
}

/** Its file is the blurred JPEG. */
export interface QueuedPhoto {
  id: string;
  width: number;
  height: number;
  /** The server's id, which sending sets in place once the upload has succeeded. */
  uploadedId?: string;
}

/** A cart item's photo, which the server already has. */
interface CartPhoto {
  photoId: string;
  photoUrl: string;
}

export interface QueuedAsk extends QueuedItem {
  kind: 'ask';
  /** Empty if the ask has `cartPhotos`. */
  photos: QueuedPhoto[];
  cartPhotos?: CartPhoto[];
  duration: Duration;
  audience: Audience;
  circleId: string | null;
}

export type OutboxItem = QueuedVote | QueuedAsk;

/** Why an item is no longer being sent. `code` is an API error code, `overdue` or `device_error`. */
export class OutboxFailure extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface OutboxEntry {
  item: OutboxItem;
  /** `waiting` is for a connection, and `retrying` follows an attempt that failed. */
  status: 'sending' | 'waiting' | 'retrying' | 'failed';
  failure: { code: string; message: string } | null;
}

export const outboxKey = ['outbox'];

/** The outbox holds at most one item of each kind for an ask. */
export function buildOutboxKey(kind: OutboxItem['kind'], askId: string): MutationKey {
  return [...outboxKey, kind, askId];
}

export function getItemKey(item: OutboxItem): MutationKey {
  return buildOutboxKey(item.kind, item.kind === 'vote' ? item.askId : item.id);
}

export function getPhotoFileName({ id }: { id: string }): string {
  return `${id}.jpg`;
}

export function listItemFileNames(item: OutboxItem): string[] {
  return item.kind === 'ask' ? item.photos.map(getPhotoFileName) : [];
}

/** True also after the clock was set back by that much, when the real wait is unknown. */
export function isOverdue({ duration, queuedAtMs }: QueuedAsk): boolean {
  const minutes = durationMinutes[duration];
  return minutes !== null && Math.abs(Date.now() - queuedAtMs) > minutes * 60_000;
}

export function toOutboxEntry({ state }: { state: MutationState }): OutboxEntry {
  const item = state.variables as OutboxItem;
  if (state.error instanceof OutboxFailure) {
    const { code, message } = state.error;
    return { item, status: 'failed', failure: { code, message } };
  }
  if (state.isPaused) return { item, status: 'waiting', failure: null };
  return { item, status: state.failureCount > 0 ? 'retrying' : 'sending', failure: null };
}
