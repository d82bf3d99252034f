import { choicesByKind, type Ask, type Choice } from '@pov/contract';
import { clamp } from 'es-toolkit';

export interface Share {
  choice: Choice;
  count: number;
  /** Null while there are no votes. */
  percent: number | null;
}

const countFields = { yes: 'countYes', no: 'countNo', a: 'countA', b: 'countB' } as const;

/** The two percentages sum to 100, and only a side with no votes shows 0. */
export function computeSplit(ask: Ask): [Share, Share] {
  const [firstChoice, secondChoice] = choicesByKind[ask.kind];
  const firstCount = ask[countFields[firstChoice]] ?? 0;
  const secondCount = ask[countFields[secondChoice]] ?? 0;
  const totalCount = firstCount + secondCount;
  const firstPercent = clamp(
    Math.round((100 * firstCount) / totalCount),
    firstCount > 0 ? 1 : 0,
    secondCount > 0 ? 99 : 100,
  );
  return [
    { choice: firstChoice, count: firstCount, percent: totalCount > 0 ? firstPercent : null },
    {
      choice: secondChoice,
      count: secondCount,
      percent: totalCount > 0 ? 100 - firstPercent : null,
    },
  ];
}
