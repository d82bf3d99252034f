const maxWordLength = 14;

/** Splits `letters` into the fewest words of `vocabulary`, or returns undefined. */
export function segmentWords(
  letters: string,
  vocabulary: ReadonlySet<string>,
): string[] | undefined {
  // Entry i describes the best segmentation of the first i letters by its last word.
  const steps = new Map([[0, { word: '', startIndex: 0, wordCount: 0 }]]);
  for (let startIndex = 0; startIndex < letters.length; startIndex++) {
    const previousStep = steps.get(startIndex);
    if (!previousStep) continue;
    const wordCount = previousStep.wordCount + 1;
    const maxEndIndex = Math.min(letters.length, startIndex + maxWordLength);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const word = letters.slice(startIndex, endIndex);
      if (vocabulary.has(word) && wordCount < (steps.get(endIndex)?.wordCount ?? Infinity)) {
        steps.set(endIndex, { word, startIndex, wordCount });
      }
    }
  }

  const words: string[] = [];
  for (let step = steps.get(letters.length); step?.word; step = steps.get(step.startIndex)) {
    words.push(step.word);
  }
  return words.length > 0 ? words.reverse() : undefined;
}
