import { setImmediate, setTimeout } from 'node:timers/promises';
import type { LiveEvent, Topic } from '@pov/contract';
import { chunk } from 'es-toolkit';
import { encodeFrame, type Connection } from './Connection';

type TallyEvent = Extract<LiveEvent, { type: 'tally.changed' }>;

interface EncodedTally {
  version: number;
  frame: Buffer;
  sentConnections: Set<Connection>;
}

/** Votes and signals get a turn on the event loop between two slices. */
const socketsPerSlice = 50;
/** Limits a phone to 20 tallies a second for one ask. */
const minPassIntervalMs = 50;

/**
 * Sends each socket the newest tally at its turn. A tally that arrives during a pass replaces the
 * older one for the remaining sockets, so a vote reaches everyone within one pass.
 */
export class TallyBroadcaster {
  /** Has an entry while the topic's passes run. */
  private readonly newestTallies = new Map<Topic, EncodedTally>();

  constructor(private readonly listSubscribers: (topic: Topic) => Connection[]) {}

  publishTally(topic: Topic, event: TallyEvent): void {
    const tally = {
      version: event.tally.version,
      frame: encodeFrame(event),
      sentConnections: new Set<Connection>(),
    };
    const newestTally = this.newestTallies.get(topic);
    if (!newestTally) void this.runPasses(topic, tally);
    else if (tally.version > newestTally.version) Object.assign(newestTally, tally);
  }

  private async runPasses(topic: Topic, newestTally: EncodedTally): Promise<void> {
    this.newestTallies.set(topic, newestTally);
    let passVersion = 0;
    while (passVersion < newestTally.version) {
      passVersion = newestTally.version;
      await Promise.all([setTimeout(minPassIntervalMs), this.runPass(topic, newestTally)]);
    }
    this.newestTallies.delete(topic);
  }

  private async runPass(topic: Topic, newestTally: EncodedTally): Promise<void> {
    for (const slice of chunk(this.listSubscribers(topic), socketsPerSlice)) {
      const { frame, sentConnections } = newestTally;
      for (const connection of slice) {
        if (!sentConnections.has(connection)) connection.sendTopicFrame(topic, frame);
        sentConnections.add(connection);
      }
      await setImmediate();
    }
  }
}
