import { once } from 'es-toolkit';
import * as ruleSets from '../rules';
import { getWordSet, listAllWords, splitWords } from '../words';
import { aliases } from '../words/grammar';

export const getAliasExpansions = once(
  () =>
    new Map(
      Object.entries(aliases).flatMap(([expansion, list]) =>
        splitWords(list).map((alias) => [alias, splitWords(expansion)] as const),
      ),
    ),
);

/** Every word that a list or a rule names. A disguise is only ever resolved to one of these. */
export const getVocabulary = once(
  (): ReadonlySet<string> =>
    new Set([
      ...listAllWords(),
      ...getAliasExpansions().keys(),
      ...Object.values(ruleSets).flatMap((ruleSet) => ruleSet.listLiterals()),
    ]),
);

function groupWords(words: Iterable<string>, getKey: (word: string) => string) {
  const groups = new Map<string, string[]>();
  for (const word of words) {
    const key = getKey(word);
    groups.set(key, [...(groups.get(key) ?? []), word]);
  }
  return groups;
}

/** Merges the ASCII letters that pass for each other: "ugIy", "vgly". */
function mergeLookalikes(word: string): string {
  return word.replace(/l/g, 'i').replace(/v/g, 'u');
}

function getSkeleton(word: string): string {
  return mergeLookalikes(word.replace(/(.)\1+/g, '$1'));
}

function isSubsequence(word: string, token: string): boolean {
  let matchedCount = 0;
  for (const letter of token) if (letter === word[matchedCount]) matchedCount++;
  return matchedCount === word.length;
}

const getWordsBySkeleton = once(() => groupWords(getVocabulary(), getSkeleton));

/** Finds the word that `token` stretches. Letters may be added, never lost: "but" is not "butt". */
export function findStretchedWord(token: string): string | undefined {
  if (getVocabulary().has(token)) return token;
  const candidates = (getWordsBySkeleton().get(getSkeleton(token)) ?? [])
    .filter((word) => isSubsequence(mergeLookalikes(word), mergeLookalikes(token)))
    .sort((first, second) => second.length - first.length);
  // "Looooser" stretches both "looser" and "loser", and is meant as the insult.
  return candidates.find((word) => getWordSet('insult').has(word)) ?? candidates[0];
}

/** Returns `word` with each pair of inner letters swapped in turn. */
function listTranspositions(word: string): string[] {
  const transpositions: string[] = [];
  for (let index = 1; index < word.length - 2; index++) {
    const swappedPair = word.charAt(index + 1) + word.charAt(index);
    transpositions.push(word.slice(0, index) + swappedPair + word.slice(index + 2));
  }
  return transpositions;
}

const getWordsByTransposition = once(
  () =>
    new Map(
      [...getWordSet('offensive'), ...getWordSet('groupNoun')].flatMap((word) =>
        listTranspositions(word).map((transposition) => [transposition, word] as const),
      ),
    ),
);

/** Finds the offensive word or group name that `token` spells with two letters swapped. */
export function findTransposedWord(token: string): string | undefined {
  return getWordsByTransposition().get(token);
}

function getCensorKey(word: string): string {
  return `${word.charAt(0)}${word.length}`;
}

const getWordsByCensorKey = once(() => groupWords(getWordSet('offensive'), getCensorKey));

/** Finds the offensive word that `token` spells with `*` or `#` for some letters. */
export function findCensoredWord(token: string): string | undefined {
  if (!/[*#]/.test(token)) return undefined;
  return getWordsByCensorKey()
    .get(getCensorKey(token))
    ?.find((word) =>
      [...token].every((letter, index) => '*#'.includes(letter) || letter === word[index]),
    );
}
