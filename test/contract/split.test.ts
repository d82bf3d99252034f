import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeTally } from '../../app/src/features/asks/mergeAsk';
import { computeSplit } from '../../app/src/features/votes/computeSplit';

const seed = 7;

function computePercents(countYes, countNo) {
  return computeSplit({ kind: 'single', countYes, countNo }).map(({ percent }) => percent);
}

test('no votes give no percentages', () => {
  expect(computePercents(0, 0)).toEqual([null, null]);
});

test('a side with a vote never shows 0%', () => {
  expect(computePercents(999, 1)).toEqual([99, 1]);
});

test('two shares sum to 100, each within one point of the truth', () => {
  const property = fc.property(
    fc.nat(2000),
    fc.integer({ min: 1, max: 2000 }),
    (countYes, countNo) => {
      const [yesPercent, noPercent] = computePercents(countYes, countNo);
      expect(yesPercent + noPercent).toBe(100);
      expect(Math.abs(yesPercent - (100 * countYes) / (countYes + countNo))).toBeLessThan(1);
    },
  );
  fc.assert(property, { seed });
});

test('tallies that arrive in any order leave the highest version', () => {
  const property = fc.property(fc.array(fc.nat(50), { minLength: 1 }), (versions) => {
    const tallies = versions.map((version) => ({ version, countYes: version }));
    expect(tallies.reduce(mergeTally).countYes).toBe(Math.max(...versions));
  });
  fc.assert(property, { seed });
});
