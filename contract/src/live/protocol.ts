import type { FeatureEvent } from '../registry';
import type { Resource } from './resources';

export const livePath = '/api/live';

/**
 * - `user_<id>`: the user's own notifications and changes.
 * - `ask_<id>`: an ask's state and end time, for anyone who may see it.
 * - `tally_<id>`: the same with its counts, for those who may see the split.
 * - `circle_<id>`: a circle's chat and changes, for its members.
 * - `moderation`: changes to the queue, for moderators.
 */
export type Topic = `${'user' | 'ask' | 'tally' | 'circle'}_${string}` | 'moderation';

export type ClientMessage =
  | { type: 'authenticate'; token: string }
  | { type: 'subscribe' | 'unsubscribe'; topic: Topic }
  | { type: 'ping' };

export type LiveEvent =
  | { type: 'ready' | 'pong' }
  | { type: 'subscribed' | 'subscription.denied'; topic: Topic }
  /** What the user may see has changed: a block, a friendship, a membership. */
  | { type: 'access.changed' }
  /** With `id`, only responses to requests whose input holds that id are stale. */
  | { type: 'resource.changed'; resource: Resource; id: string | null }
  | FeatureEvent;

/** The session is no longer valid, or its account is suspended. */
export const unauthorizedCloseCode = 4401;

export const heartbeatIntervalMs = 20_000;
