import { boundary } from '../RuleSet';
import { getWordSet } from '../words';
import { decodeLeet } from './foldCharacters';
import { segmentWords } from './segmentWords';
import {
  findCensoredWord,
  findStretchedWord,
  findTransposedWord,
  getAliasExpansions,
  getVocabulary,
} from './vocabulary';

/** A run of letters and their stand-ins, an emoji, or punctuation that ends a clause. */
const tokenPattern = /[a-z0-9@$!|*#+]+|[\u{1f000}-\u{1faff}\u2600-\u27bf]|[.,;:?()\n–—]| - /gu;
const contractions: Record<string, string> = { re: 'are', ll: 'will', ve: 'have', d: 'would' };

/** Stands for every number, so that a rule can name one. */
const numberWord = '0';

function expandContractions(text: string): string {
  return text
    .replace(/'(re|ll|ve|d)\b/g, (_match, suffix: string) => ` ${contractions[suffix]}`)
    .replace(/'/g, '');
}

function findDisguisedWord(token: string): string | undefined {
  const letters = decodeLeet(token);
  return findStretchedWord(letters) ?? findCensoredWord(letters);
}

/** Splits "youarefat". Only a few words may be parts, or "Dickson" would be split too. */
function splitJoinedWords(token: string): string[] | undefined {
  return segmentWords(token, getWordSet('joinable'));
}

function findEmbeddedWord(token: string): string | undefined {
  return [...getWordSet('embedded')].find((word) => token.includes(word));
}

function resolveLetters(token: string): string[] {
  const word = findStretchedWord(token) ?? findTransposedWord(token);
  return word ? [word] : (splitJoinedWords(token) ?? [findEmbeddedWord(token) ?? token]);
}

function resolveToken(token: string): string[] {
  if (getVocabulary().has(token)) return [token];
  if (!/[a-z]/.test(token)) return [/\d/.test(token) ? numberWord : boundary];
  if (/^[a-z]+$/.test(token)) return resolveLetters(token);

  const word = findDisguisedWord(token) ?? findEmbeddedWord(decodeLeet(token));
  if (word) return [word];
  // The digits and symbols are not leet, so they separate words: "loser99", "*fat*".
  return (token.match(/[a-z]+|\d+|!/g) ?? []).flatMap(resolveToken);
}

/** Splits text into tokens. "!" is a letter inside a token ("b!tch") and punctuation after it. */
function splitTokens(text: string): string[] {
  const punctuatedText = text.replace(/!+/g, '!').replace(/!(?![a-z0-9])/g, boundary);
  return punctuatedText.match(tokenPattern) ?? [];
}

function isSingleLetter(token: string): boolean {
  return /^[a-z0-9@$|]$/.test(token);
}

function isSeparator(token: string): boolean {
  return !/[a-z0-9@$|]/.test(token) && (token === boundary || !getVocabulary().has(token));
}

function resolveSpacedLetters(run: string[]): string[] {
  const characters = run.filter(isSingleLetter).join('');
  if (characters.length < 3 || !/[a-z]/.test(characters)) return run;
  const letters = decodeLeet(characters);
  const word = findStretchedWord(letters);
  const words = word ? [word] : segmentWords(letters, getVocabulary());
  if (!words) return run;
  return isSeparator(run[run.length - 1] ?? '') ? [...words, boundary] : words;
}

/** Joins "u g l y" and "f.a.t". */
function joinSpacedLetters(tokens: string[]): string[] {
  const groups: string[][] = [];
  let run: string[] = [];
  for (const token of tokens) {
    if (isSingleLetter(token) || (run.length > 0 && isSeparator(token))) {
      run.push(token);
    } else {
      groups.push(resolveSpacedLetters(run), [token]);
      run = [];
    }
  }
  return [...groups, resolveSpacedLetters(run)].flat();
}

function isSplitWord(fragments: string[]): boolean {
  return (
    getWordSet('offensive').has(fragments.join('')) &&
    !fragments.every((fragment) => getVocabulary().has(fragment))
  );
}

/** Joins "stu pid", unless both halves are words. */
function joinSplitWords(tokens: string[]): string[] {
  const joinedTokens: string[] = [];
  for (const token of tokens) {
    const lastIndex = joinedTokens.length - 1;
    const previousToken = joinedTokens[lastIndex] ?? boundary;
    if (isSplitWord([previousToken, token])) joinedTokens[lastIndex] = previousToken + token;
    else joinedTokens.push(token);
  }
  return joinedTokens;
}

/** Joins "ch.ub.by" and "f*a*t", where symbols separate letters and do not replace them. */
function joinPunctuatedWords(text: string): string {
  return text.replace(/[a-z]+(?:[^a-z0-9\s][a-z]+)*/g, (chunk) => {
    const fragments = chunk.split(/[^a-z]/);
    return isSplitWord(fragments) ? fragments.join('') : chunk;
  });
}

/** Returns the words of `foldedText` with disguises undone, and a boundary around each clause. */
export function parseWords(foldedText: string): string[] {
  const tokens = splitTokens(joinPunctuatedWords(expandContractions(foldedText)));
  const words = joinSplitWords(joinSpacedLetters(tokens))
    .flatMap(resolveToken)
    .flatMap((word) => getAliasExpansions().get(word) ?? word);
  return [boundary, ...words, boundary].filter(
    (word, index, allWords) => word !== boundary || allWords[index - 1] !== boundary,
  );
}
