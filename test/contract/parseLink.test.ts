import { buildLinkPath } from '@pov/contract';
import { expect, test } from 'vitest';
import { parseLink } from '../../app/src/navigation/parseLink';

const askId = '0b9f6c1e-5d0a-4c58-9a51-3f2f4a7d8e10';
const profileRoute = { name: 'user', username: 'maya.k_2' };

test.each([
  [`https://shouldi.example${buildLinkPath('ask', askId)}`, { name: 'ask', askId }],
  [`shouldi://open${buildLinkPath('user', 'maya.k_2')}`, profileRoute],
  ['https://shouldi.example/users/Maya.K_2/?source=chat#top', profileRoute],
  ['https://shouldi.example/friends', { name: 'friends' }],
  [
    'https://shouldi.example/sign-in#contact=a%2Bb%40example.com&code=012345',
    { name: 'signIn', contact: 'a+b@example.com', code: '012345' },
  ],
])('%s opens its screen', (url, expectedLink) => {
  expect(parseLink(url)).toEqual(expectedLink);
});

test.each([
  '',
  'https://shouldi.example/users/',
  'https://shouldi.example/users/maya/asks',
  'https://shouldi.example/deleteAccount',
  'https://shouldi.example/sign-in#contact=a%40example.com',
])('"%s" opens nothing', (url) => {
  expect(parseLink(url)).toBeNull();
});
