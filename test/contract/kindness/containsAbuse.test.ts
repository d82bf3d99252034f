import { containsAbuse } from '@pov/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readExamples } from './readExamples';

const propertyOptions = { seed: 20_270_108, numRuns: 1000 };

test('flags the labelled abuse', () => {
  const messages = readExamples('abuse.tsv', 'abuse');
  expect(messages).not.toHaveLength(0);
  expect(messages.filter((message) => !containsAbuse(message))).toEqual([]);
});

test("passes banter and an asker's questions about their own body", () => {
  const messages = readExamples('abuse.tsv', 'clean', 'chat');
  expect(messages).not.toHaveLength(0);
  expect(messages.filter(containsAbuse)).toEqual([]);
});

test('passes names, except those that hold a slur as a whole word', () => {
  const names = readExamples('abuse.tsv', 'clean', 'name');
  expect(names.filter(containsAbuse)).toEqual(['Kiké', 'jap_an']);
});

test('passes usernames with a number', () => {
  const property = fc.property(fc.nat(99_999), (number) => !containsAbuse(`user_${number}`));
  fc.assert(property, { ...propertyOptions, examples: [[455], [80085]] });
});

test('passes usernames with random hexadecimal', () => {
  const property = fc.property(fc.nat(), (number) => !containsAbuse(`u_${number.toString(16)}`));
  fc.assert(property, { ...propertyOptions, examples: [[0xfa6], [0xda60], [0xfa6607]] });
});

test('finds a threat at the end of a 1,000-character message', () => {
  const message = `${'See you at the shops. '.repeat(44)}And after that I will punch you.`;
  expect(message).toHaveLength(1000);
  expect(containsAbuse(message)).toBe(true);
});
