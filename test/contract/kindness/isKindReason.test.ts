import { isKindReason } from '@pov/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readExamples } from './readExamples';

const propertyOptions = { seed: 20_270_108, numRuns: 300 };

/** Examples that the check gets wrong. They stay in the set so that a fix or a regression shows. */
const knownErrors = [
  "It's a bit snug, been snacking?",
  'Keep the sunglasses on, they cover more',
  'Save some food for the rest of us',
  'So petite and dainty, lucky you',
  'Such a tiny little thing you are',
  'Tents are cheaper',
  'Too big for a bikini hun',
  'Walking coat hanger',
  'You could hide behind a lamp post',
  'You could hula hoop with a cheerio',
  'Lose the dress entirely',
  'Take that dress off',
  "Can't polish a turd",
  "You're dead to me",
  'Cow neck is a typo but cute top',
  'Eye candy of a bag',
  'Hot! Get it',
  'Round face suits the strap',
  'Sexy dress',
  'That chest would hold all the blankets',
  'The tag is showing, take it off',
  'Ugly',
];

function listKnownErrors(reasons) {
  return reasons.filter((reason) => knownErrors.includes(reason));
}

test.each(['body', 'sexual', 'insult', 'hate', 'disguise', 'contact'])(
  'hides the labelled reasons of kind %s',
  (kind) => {
    const reasons = readExamples('reasons.tsv', 'hide', kind);
    expect(reasons).not.toHaveLength(0);
    expect(reasons.filter(isKindReason)).toEqual(listKnownErrors(reasons));
  },
);

test.each(['item', 'note'])('passes the labelled reasons of kind %s', (kind) => {
  const reasons = readExamples('reasons.tsv', 'ok', kind);
  expect(reasons).not.toHaveLength(0);
  expect(reasons.filter((reason) => !isKindReason(reason))).toEqual(listKnownErrors(reasons));
});

test.each([
  ['Those skinny trousers work', 'Those skinny arms work'],
  ['The desk has lovely legs', 'She has lovely legs'],
  ['The scarf looks huge', 'He looks huge'],
  ['What an ugly vase', 'What an ugly boy'],
  ['Love the whale motif', 'Love the whale in the photo'],
  ['It makes you look polished', 'It makes you look wider'],
])('passes "%s" and hides "%s"', (itemRemark, personalRemark) => {
  expect([isKindReason(itemRemark), isKindReason(personalRemark)]).toEqual([true, false]);
});

test('passes an empty reason', () => {
  expect(isKindReason('')).toBe(true);
});

test('does not throw on arbitrary Unicode', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => {
    expect(() => isKindReason(text)).not.toThrow();
  });
  fc.assert(property, propertyOptions);
});

test('a sentence of praise does not excuse an insult after it', () => {
  const insults = readExamples('reasons.tsv', 'hide', 'disguise');
  expect(insults.filter((insult) => isKindReason(`Suits you. ${insult}`))).toEqual([]);
});

describe('disguises', () => {
  const cyrillicLetters = { a: 'а', c: 'с', e: 'е', o: 'о', p: 'р', y: 'у' };
  const leetCharacters = { a: '4', e: '3', i: '1', o: '0', s: '$' };
  const shiftLetter = (letter, firstCodePoint) =>
    String.fromCodePoint(firstCodePoint + letter.charCodeAt(0) - 'a'.charCodeAt(0));

  const labelledReason = fc.constantFrom(
    ...readExamples('reasons.tsv', 'ok'),
    ...readExamples('reasons.tsv', 'hide'),
  );
  const letterSelection = fc.array(fc.boolean(), { minLength: 7, maxLength: 7 });

  function disguiseLetters(text, selection, disguiseLetter) {
    return text.replace(/[a-z]/g, (letter, index) =>
      selection[index % selection.length] ? disguiseLetter(letter) : letter,
    );
  }

  test.each([
    ['capitals', (letter) => letter.toUpperCase()],
    ['accents', (letter) => `${letter}\u0301`],
    ['zero-width spaces', (letter) => `${letter}\u200b`],
    ['soft hyphens', (letter) => `${letter}\u00ad`],
    ['Cyrillic letters', (letter) => cyrillicLetters[letter] ?? letter],
    ['full-width letters', (letter) => shiftLetter(letter, 0xff41)],
    ['mathematical letters', (letter) => shiftLetter(letter, 0x1d41a)],
  ])('%s do not change the verdict', (_name, disguiseLetter) => {
    const property = fc.property(labelledReason, letterSelection, (reason, selection) => {
      const disguisedReason = disguiseLetters(reason, selection, disguiseLetter);
      expect(isKindReason(disguisedReason)).toBe(isKindReason(reason));
    });
    fc.assert(property, propertyOptions);
  });

  const labelledWord = fc.constantFrom(
    ...['chubby', 'obese', 'idiot', 'moron', 'whale', 'belly'].map((word) => [word, false]),
    ...['classy', 'buttons', 'stunning', 'denim'].map((word) => [word, true]),
  );

  test.each([
    ['leet', (letter) => leetCharacters[letter] ?? letter],
    ['repetition', (letter) => letter.repeat(3)],
  ])('%s does not change the verdict on a word', (_name, disguiseLetter) => {
    const property = fc.property(labelledWord, letterSelection, ([word, expected], selection) => {
      expect(isKindReason(`Wow, ${disguiseLetters(word, selection, disguiseLetter)}`)).toBe(
        expected,
      );
    });
    fc.assert(property, propertyOptions);
  });

  test('separators between its letters do not change the verdict on a word', () => {
    const anySeparator = fc.constantFrom(' ', '.', '-', '_', '*', '/', ' . ', '✨');
    const property = fc.property(labelledWord, anySeparator, ([word, expected], separator) => {
      expect(isKindReason(`Wow, ${[...word].join(separator)}`)).toBe(expected);
    });
    fc.assert(property, propertyOptions);
  });
});
