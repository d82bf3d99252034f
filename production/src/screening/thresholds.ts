import type { ScreenResult } from '@pov/server';

export const modelInputEdge = 224;

export interface PhotoScores {
  /** The probability that the photo is explicit or suggestive. */
  unsafe: number;
  /** The probability that it is explicit. */
  explicit: number;
}

/** An ordinary face has scored 0.85, so the band that goes to a moderator is wide. */
const adultThresholds = { approveBelow: 0.3, rejectFrom: 0.98 };
const teenThresholds = { approveBelow: 0.1, rejectFrom: 0.95 };

/** A suggestive photo, such as one of swimwear, is never rejected without a moderator. */
export function applyThresholds({ unsafe, explicit }: PhotoScores, isTeen: boolean): ScreenResult {
  const { approveBelow, rejectFrom } = isTeen ? teenThresholds : adultThresholds;
  if (explicit >= rejectFrom) return 'rejected';
  return unsafe < approveBelow ? 'approved' : 'unsure';
}
