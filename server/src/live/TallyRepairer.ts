import type { LiveEvent, Topic } from '@pov/contract';
import { chunk } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Queries } from '../db/createDatabase';

const askCountPerQuery = 2000;

function readTally(topic: Topic, event: LiveEvent) {
  return event.type === 'tally.changed' && topic.startsWith('tally_') ? event.tally : null;
}

/**
 * A vote is announced after its commit, so the announcement is lost if its server dies or loses its
 * connection in between. This compares what local watchers have with the database.
 */
export class TallyRepairer {
  /** By ask id, a version that every local watcher has reached. */
  private readonly sentVersions = new Map<string, number>();

  constructor(private readonly db: Queries) {}

  recordBroadcast(topic: Topic, event: LiveEvent): void {
    const tally = readTally(topic, event);
    if (tally) this.sentVersions.set(tally.id, tally.version);
  }

  /** A snapshot goes to one watcher, so it never raises the version that all have. */
  recordSnapshot(topic: Topic, event: LiveEvent): void {
    const tally = readTally(topic, event);
    if (!tally) return;
    const sentVersion = this.sentVersions.get(tally.id) ?? Infinity;
    this.sentVersions.set(tally.id, Math.min(sentVersion, tally.version));
  }

  /** Publishes through PostgreSQL, which keeps each tally in order with any loss of access. */
  async republishStaleTallies(isWatched: (topic: Topic) => boolean): Promise<void> {
    for (const askId of this.sentVersions.keys()) {
      if (!isWatched(`tally_${askId}`)) this.sentVersions.delete(askId);
    }
    for (const entries of chunk([...this.sentVersions], askCountPerQuery)) {
      const askIds = entries.map(([askId]) => askId);
      const versions = entries.map(([, version]) => version);
      await this.db.execute(sql`
        select publish_tallies(array(
          select ask_id
          from unnest(${askIds}::uuid[], ${versions}::bigint[]) sent (ask_id, version)
          join tallies using (ask_id)
          where tallies.version > sent.version))`);
    }
  }
}
