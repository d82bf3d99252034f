import { abuseWords } from './abuse';
import { bodyWords } from './body';
import { foreignWords } from './foreign';
import { grammarWords } from './grammar';
import { groupWords } from './groups';
import { itemWords } from './items';

/** Every list by the name that rules use. An entry `@name` includes another list. */
const wordLists: Record<string, string> = {
  ...grammarWords,
  ...itemWords,
  ...bodyWords,
  ...abuseWords,
  ...groupWords,
  ...foreignWords,
  item: `@garment @furniture @detail`,
  itemReference: `@item @itemPronoun`,
  topic: `@item @colour @fitProblem comfy comfortable practical`,
  part: `@sharedPart @feature`,
  judgement: `@size @praise @harsh @bodyAdjective`,
  link: `@copula @auxiliary @degree`,
  /** The words that people disguise by masking letters, splitting them or joining them. */
  offensive: `@slur @severeInsult @profanity @insult @insultAdjective @bodyAdjective
    @bodyOnlyAdjective @creature @explicit sexy boobs tits ass belly thighs kill hate rape`,
  joinable: `@offensive you your youre youra yourea ura ur are look so too big nice go die off
    yourself urself send face head girl boy lover slayer suck my all ihate heil jews gays muslims`,
  disapproval: `@hostile not never no only should`,
};

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const wordSets = new Map<string, ReadonlySet<string>>();

/** Returns the words of the list `name`, which is parsed on first use. */
export function getWordSet(name: string): ReadonlySet<string> {
  let wordSet = wordSets.get(name);
  if (!wordSet) {
    const list = wordLists[name];
    if (list === undefined) throw new Error(`Unknown word list "${name}".`);
    wordSet = new Set(
      splitWords(list).flatMap((entry) =>
        entry.startsWith('@') ? [...getWordSet(entry.slice(1))] : entry,
      ),
    );
    wordSets.set(name, wordSet);
  }
  return wordSet;
}

export function includesListedWord(words: string[], listName: string): boolean {
  const wordSet = getWordSet(listName);
  return words.some((word) => wordSet.has(word));
}

export function listAllWords(): string[] {
  return Object.values(wordLists)
    .flatMap(splitWords)
    .filter((entry) => !entry.startsWith('@'));
}
