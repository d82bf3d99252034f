// Usage: npx tsx test/contract/kindness/scoreReasons.ts [file.tsv]
import { pathToFileURL } from 'node:url';
import { isKindReason } from '@pov/contract';
import { readExamples } from './readExamples';

const timedRunCount = 20;
const fileName = process.argv[2] ? pathToFileURL(process.argv[2]) : 'reasons.tsv';

for (const label of ['hide', 'ok']) {
  const reasons = readExamples(fileName, label);
  if (reasons.length === 0) continue;
  const hiddenCount = reasons.filter((reason) => !isKindReason(reason)).length;

  const startTimeMs = performance.now();
  for (let runIndex = 0; runIndex < timedRunCount; runIndex++) reasons.forEach(isKindReason);
  const microseconds = ((performance.now() - startTimeMs) * 1000) / timedRunCount / reasons.length;

  const percentage = ((100 * hiddenCount) / reasons.length).toFixed(1);
  console.log(
    `${label}: ${hiddenCount} of ${reasons.length} hidden (${percentage}%), ` +
      `${microseconds.toFixed(0)} µs a reason`,
  );
}
