import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyThresholds } from '../../production/src/screening/thresholds';

test.each([
  ['a harmless photo', { unsafe: 0.02, explicit: 0.01 }, 'approved', 'approved'],
  ['a slightly doubtful photo', { unsafe: 0.2, explicit: 0.19 }, 'approved', 'unsure'],
  ['a probably explicit photo', { unsafe: 0.9, explicit: 0.85 }, 'unsure', 'unsure'],
  ['a certainly suggestive photo', { unsafe: 1, explicit: 0.01 }, 'unsure', 'unsure'],
  ['a certainly explicit photo', { unsafe: 1, explicit: 0.99 }, 'rejected', 'rejected'],
  ['a failed score', { unsafe: NaN, explicit: NaN }, 'unsure', 'unsure'],
])('%s (%j) is %s for an adult and %s for a teen', (_, scores, adultResult, teenResult) => {
  expect(applyThresholds(scores, false)).toBe(adultResult);
  expect(applyThresholds(scores, true)).toBe(teenResult);
});

test("a teen's photo is never judged more leniently than an adult's", () => {
  const probability = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const getSeverity = (scores, isTeen) =>
    ['approved', 'unsure', 'rejected'].indexOf(applyThresholds(scores, isTeen));
  fc.assert(
    fc.property(
      fc.record({ unsafe: probability, explicit: probability }),
      (scores) => getSeverity(scores, true) >= getSeverity(scores, false),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
