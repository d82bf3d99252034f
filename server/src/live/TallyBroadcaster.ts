import type { LiveEvent, Topic } from '@pov/contract';
import { encodeFrame, type Connection } from './Connection';

type TallyEvent = Extract<LiveEvent, { type: 'tally.changed' }>;

interface Broadcast {
  version: number;
  frame: Buffer;
  sliceIntervalMs: number;
  /** Those who lack `frame`. A set keeps insertion order, so the longest waiting come first. */
  recipients: Set<Connection>;
}

/** Requests get a turn on the event loop between two slices. */
const socketsPerSlice = 100;
/** The slices of one pass over a topic's subscribers are spread over at least this time. */
const minPassDurationMs = 50;

/**
 * Sends each socket the newest tally at its turn. A tally that arrives during a pass replaces the
 * older one for the remaining sockets, so a vote reaches everyone within one pass.
 */
export class TallyBroadcaster {
  private readonly broadcasts = new Map<Topic, Broadcast>();

  publishTally(topic: Topic, event: TallyEvent, subscribers: Connection[]): void {
    const runningBroadcast = this.broadcasts.get(topic);
    if (runningBroadcast && runningBroadcast.version >= event.tally.version) return;

    const recipients = runningBroadcast?.recipients ?? new Set();
    for (const connection of subscribers) recipients.add(connection);
    this.broadcasts.set(topic, {
      version: event.tally.version,
      frame: encodeFrame(event),
      sliceIntervalMs: minPassDurationMs / Math.ceil(recipients.size / socketsPerSlice),
      recipients,
    });
    if (!runningBroadcast) this.sendNextSlice(topic);
  }

  private sendNextSlice(topic: Topic): void {
    const broadcast = this.broadcasts.get(topic);
    if (!broadcast) return;
    const { frame, recipients, sliceIntervalMs } = broadcast;
    const nextSliceAtMs = performance.now() + sliceIntervalMs;

    let sentCount = 0;
    for (const connection of recipients) {
      if (sentCount === socketsPerSlice) return this.scheduleSlice(topic, nextSliceAtMs);
      recipients.delete(connection);
      connection.sendTopicFrame(topic, frame);
      sentCount += 1;
    }
    this.broadcasts.delete(topic);
  }

  private scheduleSlice(topic: Topic, atMs: number): void {
    const delayMs = atMs - performance.now();
    // A timer waits for at least 1 ms.
    if (delayMs < 1) setImmediate(() => this.sendNextSlice(topic));
    else setTimeout(() => this.sendNextSlice(topic), delayMs);
  }
}
