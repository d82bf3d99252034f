import { getWordSet, splitWords } from './words';

/** Stands for the start and the end of the text, and for punctuation between clauses. */
export const boundary = '.';

/** Replaces masked words. It is in the `item` list, so later rules read a masked span as an item. */
const maskWord = 'item';

/** Bounds `*`, which keeps matching linear in the number of words. */
const maxRepeatCount = 4;

interface Slot {
  literals: string[];
  wordSets: ReadonlySet<string>[];
  isWildcard: boolean;
  isNegated: boolean;
  minCount: number;
  maxCount: number;
}

function parseSlot(source: string): Slot {
  const alternatives = source.replace(/^!|[?*]$/g, '').split('|');
  return {
    literals: alternatives.filter((entry) => !entry.startsWith('@')),
    wordSets: alternatives
      .filter((entry) => entry.startsWith('@'))
      .map((entry) => getWordSet(entry.slice(1))),
    isWildcard: alternatives.includes('_'),
    isNegated: source.startsWith('!'),
    minCount: /[?*]$/.test(source) ? 0 : 1,
    maxCount: source.endsWith('*') ? maxRepeatCount : 1,
  };
}

function acceptsWord(slot: Slot, word: string | undefined): boolean {
  if (word === undefined) return false;
  if (slot.isWildcard && word !== boundary) return true;
  return slot.literals.includes(word) || slot.wordSets.some((wordSet) => wordSet.has(word));
}

/** Returns the index after the shortest match of `slots` at `wordIndex`, or -1. */
function matchSlots(slots: Slot[], slotIndex: number, words: string[], wordIndex: number): number {
  const slot = slots[slotIndex];
  if (!slot) return wordIndex;
  if (slot.isNegated) {
    if (acceptsWord(slot, words[wordIndex])) return -1;
    return matchSlots(slots, slotIndex + 1, words, wordIndex);
  }
  for (let count = 0; count <= slot.maxCount; count++) {
    if (count >= slot.minCount) {
      const endIndex = matchSlots(slots, slotIndex + 1, words, wordIndex + count);
      if (endIndex !== -1) return endIndex;
    }
    if (!acceptsWord(slot, words[wordIndex + count])) break;
  }
  return -1;
}

function indexByFirstWord(patterns: string[]): Map<string, Slot[][]> {
  const index = new Map<string, Slot[][]>();
  for (const pattern of patterns) {
    const slots = splitWords(pattern).map(parseSlot);
    const [firstSlot] = slots;
    if (!firstSlot || firstSlot.minCount === 0 || firstSlot.isNegated || firstSlot.isWildcard) {
      throw new Error(`Pattern "${pattern}" must start with a required word.`);
    }
    for (const words of [firstSlot.literals, ...firstSlot.wordSets]) {
      for (const word of words) {
        const candidates = index.get(word);
        if (candidates) candidates.push(slots);
        else index.set(word, [slots]);
      }
    }
  }
  return index;
}

/**
 * Patterns over words, compiled on first use. A pattern is a sequence of slots:
 *
 *     a|b|@list   one of these words, or a word of the list
 *     _           any word          .      a clause boundary
 *     slot?       optional          slot*  up to four times
 *     !slot       the next word is none of these (consumes nothing)
 */
export class RuleSet {
  private readonly patterns: string[];
  private index: Map<string, Slot[][]> | undefined;

  constructor(patterns: string[]) {
    this.patterns = patterns;
  }

  hasMatch(words: string[]): boolean {
    return words.some((_word, wordIndex) => this.findMatchEnd(words, wordIndex) !== -1);
  }

  /** Returns a copy of `words` in which every matched word is replaced by `maskWord`. */
  maskMatches(words: string[]): string[] {
    let maskEndIndex = -1;
    return words.map((word, wordIndex) => {
      maskEndIndex = Math.max(maskEndIndex, this.findMatchEnd(words, wordIndex));
      return wordIndex < maskEndIndex && word !== boundary ? maskWord : word;
    });
  }

  /** Returns the words that the patterns spell out. */
  listLiterals(): string[] {
    return this.patterns
      .flatMap((pattern) => pattern.split(/[\s|!?*]+/))
      .filter((entry) => /^[a-z]+$/.test(entry));
  }

  private findMatchEnd(words: string[], startIndex: number): number {
    this.index ??= indexByFirstWord(this.patterns);
    let endIndex = -1;
    for (const slots of this.index.get(words[startIndex] ?? boundary) ?? []) {
      endIndex = Math.max(endIndex, matchSlots(slots, 1, words, startIndex + 1));
    }
    return endIndex;
  }
}
