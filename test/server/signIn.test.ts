import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { defaultSettings } from '@pov/server';
import { expect, test, vi } from 'vitest';
import { createCheckedClient } from '../support/createCheckedClient';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld({
  settings: { smsCountries: ['GB', 'US'], signInLimits: defaultSettings.signInLimits },
});
const api = world.signedOutApi;

async function requestCode() {
  const contact = `${randomUUID()}@example.com`;
  await api.requestSignInCode({ contact });
  const code = world.readSignInCode(contact);
  return { contact, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function failVerification({ contact, wrongCode }, attemptCount) {
  const attempts = Array.from({ length: attemptCount }, () =>
    api.verifySignInCode({ contact, code: wrongCode }),
  );
  await Promise.allSettled(attempts);
}

test.each([
  ['  Maya@Example.COM ', 'maya@example.com'],
  ['+44 (0)7400 123-456', '+447400123456'],
  ['07400 123457', '+447400123457'],
  ['0044 7400 123458', '+447400123458'],
  ['001 (415) 555-2671', '+14155552671'],
])('%j signs in to the account of %s', async (typedContact, canonicalContact) => {
  const account = await world.signIn(canonicalContact);
  await api.requestSignInCode({ contact: typedContact });
  const session = await api.verifySignInCode({
    contact: typedContact,
    code: world.readSignInCode(canonicalContact),
  });
  expect(session.accountId).toBe(account.id);
});

test.each([
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  'hello',
  '12',
  'a@b',
])('%j is not a contact', async (contact) => {
  await expect(api.requestSignInCode({ contact })).rejects.toMatchObject({
    code: 'invalid_contact',
  });
});

test('no text message goes to a country outside the list', async () => {
  await expect(api.requestSignInCode({ contact: '+33612345678' })).rejects.toMatchObject({
    code: 'sms_country_unsupported',
  });
  expect(world.listMessages('+33612345678')).toEqual([]);
});

test('the mail has a link whose credentials are in the fragment, which is never fetched', async () => {
  const { contact, code } = await requestCode();
  const link = new URL(world.listMessages(contact)[0].text.match(/https:\S+/)[0]);
  expect(link.pathname + link.search).toBe('/sign-in');
  expect(Object.fromEntries(new URLSearchParams(link.hash.slice(1)))).toEqual({ contact, code });
});

test('a code can be typed on a Persian keypad', async () => {
  const { contact, code } = await requestCode();
  const typedCode = code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  await expect(api.verifySignInCode({ contact, code: typedCode })).resolves.toHaveProperty('token');
});

test('a code works once', async () => {
  const credentials = await requestCode();
  await api.verifySignInCode(credentials);
  await expect(api.verifySignInCode(credentials)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a verification that is repeated with its id gets the first session', async () => {
  const verification = { ...(await requestCode()), id: randomUUID() };
  expect(await api.verifySignInCode(verification)).toEqual(
    await api.verifySignInCode(verification),
  );
});

test('a request that is repeated with its id sends one message', async () => {
  const request = { contact: 'repeat@example.com', id: randomUUID() };
  await Promise.all([api.requestSignInCode(request), api.requestSignInCode(request)]);
  expect(world.listMessages(request.contact)).toHaveLength(1);
});

test('the fifth attempt can succeed', async () => {
  const credentials = await requestCode();
  await failVerification(credentials, 4);
  await expect(api.verifySignInCode(credentials)).resolves.toHaveProperty('token');
});

test('the sixth attempt fails with the right code', async () => {
  const credentials = await requestCode();
  await failVerification(credentials, 5);
  await expect(api.verifySignInCode(credentials)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a code expires after ten minutes', async () => {
  const credentials = await requestCode();
  await world.query(`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`);
  await expect(api.verifySignInCode(credentials)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('neither the code nor an unverified contact is stored in plain text', async () => {
  const { contact, code } = await requestCode();
  const rows = await world.query(
    'select contact_key, code_key from sign_in_codes union all select key, null from rate_limits',
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${contact}`));
});

test('the seventh code in an hour for one contact is refused', async () => {
  const request = { contact: 'limited@example.com' };
  for (let count = 0; count < 6; count += 1) await api.requestSignInCode(request);
  await expect(api.requestSignInCode(request)).rejects.toMatchObject({ status: 429 });
});

test.each([
  ['per client address', `key not like 'sign-in-%'`],
  ['per day', `key = 'sign-in-total'`],
])('sending is limited %s', async (_, keyCondition) => {
  await requestCode();
  await world.query(`update rate_limits set used_count = 50000 where ${keyCondition}`);
  await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  await world.query('delete from rate_limits');
});

test('a failing sender gives "Can\'t sign in right now"', async () => {
  vi.spyOn(world.ports.messageSender, 'sendEmail').mockRejectedValue(new Error('SMTP is down'));
  await expect(requestCode()).rejects.toMatchObject({
    status: 503,
    message: "Can't sign in right now",
  });
});

test('six failed sends do not use up the hourly limit', async () => {
  const contact = `${randomUUID()}@example.com`;
  const sendEmail = vi
    .spyOn(world.ports.messageSender, 'sendEmail')
    .mockRejectedValue(new Error('SMTP is down'));
  await Promise.allSettled(Array.from({ length: 6 }, () => api.requestSignInCode({ contact })));
  sendEmail.mockRestore();

  await api.requestSignInCode({ contact });
  expect(world.listMessages(contact)).toHaveLength(1);
});

test('a repeat that arrives while the first send is failing fails too', async () => {
  const request = { id: randomUUID(), contact: `${randomUUID()}@example.com` };
  vi.spyOn(world.ports.messageSender, 'sendEmail').mockImplementation(async () => {
    await setTimeout(100);
    throw new Error('SMTP timed out');
  });

  const results = await Promise.allSettled(
    [request, request].map((input) => api.requestSignInCode(input)),
  );

  const failure = { status: 'rejected', reason: { code: 'sign_in_unavailable' } };
  expect(results).toMatchObject([failure, failure]);
});

test('signing out revokes that session alone', async () => {
  const user = await world.createUser();
  const otherSession = await world.signIn(user.contact);
  await user.api.signOut();
  await expect(user.api.getMe()).rejects.toMatchObject({ status: 401 });
  await expect(otherSession.api.getMe()).resolves.toMatchObject({ id: user.id });
});

test('a session that is used on its last day lasts another 90 days', async () => {
  const user = await world.createUser();
  const ageSession = () =>
    world.query(
      `update sessions set expires_at = expires_at - interval '89 days' where account_id = $1`,
      [user.id],
    );

  await ageSession();
  await user.api.getMe();
  await ageSession();

  await expect(user.api.getMe()).resolves.toMatchObject({ id: user.id });
});

test('an expired session is refused', async () => {
  const user = await world.createUser();
  await world.query('update sessions set expires_at = now() where account_id = $1', [user.id]);
  await expect(user.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test("a token with another user's claims is refused", async () => {
  const [user, otherUser] = await world.createUsers(2);
  const [header, , signature] = user.token.split('.');
  const token = [header, otherUser.token.split('.')[1], signature].join('.');
  await expect(createCheckedClient(world.serverUrl, token).getMe()).rejects.toMatchObject({
    status: 401,
  });
});

test('codes differ between requests', async () => {
  const requests = await Promise.all([requestCode(), requestCode(), requestCode()]);
  expect(new Set(requests.map(({ code }) => code)).size).toBeGreaterThan(1);
});
