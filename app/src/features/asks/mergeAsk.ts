import { tallySchema, type Ask, type Tally } from '@pov/contract';
import { pick } from 'es-toolkit';

const tallyFields = Object.keys(tallySchema.fields) as (keyof Tally)[];

export function hasSplit(tally: Tally): boolean {
  return tally.countYes !== null;
}

/** Counts, once seen, are only ever replaced by counts of a higher version. */
function isNewerTally(candidate: Tally, current: Tally): boolean {
  if (hasSplit(candidate) !== hasSplit(current)) return hasSplit(candidate);
  return candidate.version > current.version;
}

export function mergeTally(ask: Ask, tally: Tally): Ask {
  return isNewerTally(tally, ask) ? { ...ask, ...pick(tally, tallyFields) } : ask;
}

/** `receivedAsk`, with whatever `cachedAsk` already knows to be newer. Votes are final. */
export function mergeAsk(cachedAsk: Ask | undefined, receivedAsk: Ask): Ask {
  if (!cachedAsk) return receivedAsk;
  return { ...mergeTally(receivedAsk, cachedAsk), myVote: receivedAsk.myVote ?? cachedAsk.myVote };
}
