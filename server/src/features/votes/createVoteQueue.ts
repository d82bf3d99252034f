import { createApiError, type ErrorCode, type Tally, type Vote } from '@pov/contract';
import sql from 'sql-template-tag';
import { createBatchQueue } from '../../db/createBatchQueue';
import type { Session } from '../../db/createDatabase';
import type { Services } from '../../feature';
import { createTallyAnnouncer } from './createTallyAnnouncer';

type VoteRequest = Session & Pick<Vote, 'id' | 'askId' | 'choice' | 'reason' | 'reasonState'>;

interface CastVoteResult {
  vote: Vote;
  split: Tally;
  points: number;
}

/** A row of `cast_vote_batch`. Exactly one field is set. */
interface VoteOutcome {
  result: CastVoteResult | null;
  refusal: ErrorCode | null;
  failure: string | null;
}

const queueOptions = {
  // Larger batches save little on commits, and leave this process idle while it waits for them.
  maxBatchSize: 16,
  // Batches on different asks run in parallel. On one ask, the next starts as the previous commits.
  concurrency: 3,
};

/** Votes that arrive during a commit share the next one. A lone vote waits for nothing. */
export function createVoteQueue(
  services: Services,
): (request: VoteRequest) => Promise<CastVoteResult> {
  const announceTally = createTallyAnnouncer(services);

  /** `cast_vote_batch` switches to the request role itself, which saves two round trips. */
  function commitVotes(requests: VoteRequest[]): Promise<VoteOutcome[]> {
    return services.database.system.queryRows(
      sql`select * from cast_vote_batch(${JSON.stringify(requests)})`,
    );
  }
  const maxQueueLength = services.settings.capacity.queuedVoteCount;
  const commitVote = createBatchQueue(commitVotes, { ...queueOptions, maxQueueLength });

  return async (request) => {
    const { result, refusal, failure } = await commitVote(request);
    if (refusal) throw createApiError(refusal);
    if (!result) throw new Error(`cast_vote failed: ${failure}`);
    announceTally(request.askId);
    return result;
  };
}
