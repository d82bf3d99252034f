import { formatCount, limits, type User } from '@pov/contract';

type VotingRecord = Pick<User, 'isPro' | 'votesCast' | 'correctCalls' | 'decidedCalls'>;

interface ProProgressDescription {
  title: string;
  detail: string;
  /** Toward the requirement that `title` names, from 0 to 1. Null where voting cannot advance it. */
  fraction: number | null;
}

const { proVoteCount, proAccuracyPercent, proUpheldReportDays } = limits;
const requirements = `Earned with ${formatCount(proVoteCount, 'vote')} and ${proAccuracyPercent}% accuracy. Never bought.`;

/** Rounded down, as on the server. Null with no decided calls. */
export function computeAccuracyPercent({
  correctCalls,
  decidedCalls,
}: VotingRecord): number | null {
  return decidedCalls === 0 ? null : Math.floor((100 * correctCalls) / decidedCalls);
}

/** Names the first requirement of Pro status that the user has yet to meet. */
export function describeProProgress(
  record: VotingRecord,
  hasUpheldReport: boolean,
): ProProgressDescription {
  const accuracyPercent = computeAccuracyPercent(record) ?? 0;
  if (hasUpheldReport) {
    return {
      title: 'Pro is on hold',
      detail: `A report about you was upheld. You can be a Pro ${formatCount(proUpheldReportDays, 'day')} after that.`,
      fraction: null,
    };
  }
  if (record.isPro) {
    return {
      title: "You're a Pro",
      detail: `People can ask for your verdict. Keep your accuracy at ${proAccuracyPercent}% or more to stay one.`,
      fraction: null,
    };
  }
  if (record.votesCast < proVoteCount) {
    return {
      title: `${formatCount(proVoteCount - record.votesCast, 'more vote')} to Pro`,
      detail: requirements,
      fraction: record.votesCast / proVoteCount,
    };
  }
  if (accuracyPercent < proAccuracyPercent) {
    return {
      title: `Reach ${proAccuracyPercent}% accuracy for Pro`,
      detail: "Accuracy is how often your vote matches the asker's decision.",
      fraction: accuracyPercent / proAccuracyPercent,
    };
  }
  return { title: 'You qualify for Pro', detail: 'It starts within a day.', fraction: 1 };
}
