import { createApiError, type ErrorCode, type Tally, type Vote } from '@pov/contract';
import sql from 'sql-template-tag';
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

interface QueuedVote {
  request: VoteRequest;
  resolve: (result: CastVoteResult) => void;
  reject: (error: unknown) => void;
}

/** Each vote is a subtransaction, and more than 64 of them slow every other session down. */
const maxBatchSize = 60;
const maxQueueLength = 5000;

/** Votes that arrive during a commit share the next one. A lone vote waits for nothing. */
export function createVoteQueue(
  services: Services,
): (request: VoteRequest) => Promise<CastVoteResult> {
  const announceTally = createTallyAnnouncer(services);
  const queue: QueuedVote[] = [];
  let isDraining = false;

  async function commitBatch(batch: QueuedVote[]): Promise<void> {
    const requests = JSON.stringify(batch.map(({ request }) => request));
    const outcomes = await services.database.system.queryRows<VoteOutcome>(
      sql`select * from cast_vote_batch(${requests})`,
    );

    for (const [index, { request, resolve, reject }] of batch.entries()) {
      const outcome = outcomes[index];
      if (outcome?.result) {
        resolve(outcome.result);
        announceTally(request.askId);
      } else if (outcome?.refusal) {
        reject(createApiError(outcome.refusal));
      } else {
        reject(new Error(`cast_vote failed: ${outcome?.failure}`));
      }
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      await commitBatch(batch).catch((error: unknown) =>
        batch.forEach(({ reject }) => reject(error)),
      );
    }
    isDraining = false;
  }

  return (request) =>
    new Promise((resolve, reject) => {
      if (queue.length >= maxQueueLength) throw createApiError('unavailable');
      queue.push({ request, resolve, reject });
      if (!isDraining) void drainQueue();
    });
}
