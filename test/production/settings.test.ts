import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { environmentSchema } from '../../production/src/settings/environmentSchema';
import { readConfiguration } from '../../production/src/settings/readConfiguration';
import { buildServiceAccount, minimalEnvironment } from './support/environment';

function listProblems(variables) {
  try {
    readConfiguration(variables);
    return [];
  } catch (error) {
    return error.problems;
  }
}

const listInvalidNames = (variables) =>
  listProblems(variables)
    .map((problem) => problem.split(' ')[0])
    .sort();

test('the required settings are enough, and leave the optional services off', () => {
  expect(readConfiguration(minimalEnvironment)).toMatchObject({
    listen: { port: 3000 },
    settings: { smsCountries: [], trustedProxies: [] },
    smtp: { security: 'starttls' },
    twilio: null,
    fcm: null,
    postHog: null,
  });
});

test('every missing setting is listed at once', () => {
  expect(listInvalidNames({})).toEqual(Object.keys(minimalEnvironment).sort());
});

test.each([
  ['APP_SECRET', ' '],
  ['APP_SECRET', 'too-short-0123456789'],
  ['APP_SECRET', 'a'.repeat(64)],
  ['APP_SECRET', 'change-me-please'.repeat(3)],
  ['DATABASE_URL', 'mysql://127.0.0.1/app'],
  ['DATABASE_POOL_SIZE', '1'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'http://shouldi.example'],
  ['PUBLIC_URL', 'https://shouldi.example/app'],
  ['PUBLIC_URL', 'shouldi.example'],
  ['OPERATOR_EMAIL', 'support'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, 0.0.0.0/0'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['SMTP_SECURITY', 'ssl'],
  ['S3_FORCE_PATH_STYLE', 'maybe'],
  ['PHOTO_SCREENING', 'disabled'],
  ['FCM_SERVICE_ACCOUNT', '{"private_key": "truncated'],
  ['IOS_TEAM_ID', 'my team'],
  ['ANDROID_CERT_FINGERPRINTS', '12:34'],
])('%s=%s is refused', (name, value) => {
  expect(listInvalidNames({ ...minimalEnvironment, [name]: value })).toEqual([name]);
});

test('no problem quotes the value that it refuses', () => {
  const names = Object.keys(environmentSchema.fields);
  const problems = listProblems(Object.fromEntries(names.map((name) => [name, 'hunter2'])));
  expect(problems.length).toBeGreaterThan(20);
  expect(problems.join()).not.toMatch(/hunter2/i);
});

test('a half-configured service names what it lacks', () => {
  expect(listInvalidNames({ ...minimalEnvironment, TWILIO_AUTH_TOKEN: 'token' })).toEqual([
    'SMS_COUNTRIES',
    'TWILIO_ACCOUNT_SID',
    'TWILIO_SENDER',
  ]);
});

test('mail may not leave the machine unencrypted', () => {
  const variables = { ...minimalEnvironment, SMTP_HOST: 'smtp.example', SMTP_SECURITY: 'none' };
  expect(listInvalidNames(variables)).toEqual(['SMTP_SECURITY']);
});

test('lists, numbers, addresses and JSON are parsed', () => {
  const serviceAccount = buildServiceAccount('https://oauth.example/token');
  const configuration = readConfiguration({
    ...minimalEnvironment,
    PUBLIC_URL: 'https://shouldi.example/',
    TRUSTED_PROXIES: '10.0.0.0/8, fd00::1',
    SIGN_INS_PER_DAY: '500',
    FCM_SERVICE_ACCOUNT: JSON.stringify(serviceAccount),
  });
  expect(configuration).toMatchObject({
    settings: {
      publicUrl: 'https://shouldi.example',
      trustedProxies: ['10.0.0.0/8', 'fd00::1'],
      signInLimits: { totalPerDay: 500 },
    },
    fcm: { serviceAccount },
  });
});

test('every setting is documented', async () => {
  const page = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const names = Object.keys(environmentSchema.fields);
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
