import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { webEntries } from '../../console/webEntries';
import { drawBag } from '../../dev/seed/pictures/accessories';
import { renderPicture } from '../../dev/seed/pictures/renderPicture';
import { createPorts } from '../../production/src/createPorts';
import { readConfiguration } from '../../production/src/settings/readConfiguration';
import { createCheckedClient } from '../support/createCheckedClient';
import { createWorld } from '../support/createWorld';
import { waitUntil } from '../support/waitUntil';
import { createOwnedDatabase } from './support/createOwnedDatabase';
import { minimalEnvironment } from './support/environment';
import { buildTemporaryRelease, spawnProgram, startReleaseServer } from './support/release';
import { respondJson, startHttpService } from './support/startHttpService';
import { startS3Service } from './support/startS3Service';
import { createSmtpRefusal, startSmtpService } from './support/startSmtpService';

const failingEmail = 'greylisted@example.com';
const failingPhone = '+14155550123';
const fingerprint = Array(32).fill('AB').join(':');
const harmlessPhoto = await renderPicture(drawBag('#1F4E79', '#DCE6EE'));

const releaseDirectory = await buildTemporaryRelease();
const database = await createOwnedDatabase('in role app_request');
const s3 = await startS3Service();
const twilio = await startHttpService(
  respondJson(400, { code: 21608, message: `The number ${failingPhone} is unverified.` }),
);
const smtp = await startSmtpService({
  onRcptTo: ({ address }, _session, done) =>
    done(address === failingEmail ? createSmtpRefusal(451, `<${address}> is deferred`) : null),
});
const environment = {
  ...minimalEnvironment,
  DATABASE_URL: database.url,
  S3_ENDPOINT: s3.url,
  SMTP_PORT: String(smtp.port),
  SMTP_SECURITY: 'none',
  TWILIO_API_URL: twilio.url,
  TWILIO_ACCOUNT_SID: `AC${'0'.repeat(32)}`,
  TWILIO_AUTH_TOKEN: 'test-auth-token',
  TWILIO_SENDER: '+15005550006',
  SMS_COUNTRIES: 'us',
  IOS_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: fingerprint,
};
const server = await startReleaseServer(releaseDirectory, environment);
const world = createWorld({ serverUrl: server.serverUrl, databaseUrl: database.url });

afterAll(async () => {
  await world.close();
  server.sendSignal('SIGKILL');
  await server.waitForExit();
  for (const service of [s3, twilio, smtp]) service.close();
  await database.drop();
  await rm(releaseDirectory, { recursive: true });
});

const fetchPath = (path) => fetch(server.serverUrl + path);

/** Signs in with the credentials in the mail's link, then signs up. */
async function createUserFromMail() {
  const { serverUrl, signedOutApi } = world;
  await signedOutApi.requestSignInCode({ contact: `${randomUUID()}@example.com` });
  const link = new URL(smtp.mails.at(-1).text.match(/https:\S+/)[0]);
  const credentials = Object.fromEntries(new URLSearchParams(link.hash.slice(1)));
  const { token } = await signedOutApi.verifySignInCode(credentials);
  const api = createCheckedClient(serverUrl, token);
  return { ...credentials, token, api, ...(await api.signUp(world.buildSignUp())) };
}

test('a user signs in from the mail and gets a vote on a photo that the classifier passed', async () => {
  const owner = await createUserFromMail();
  const { id: photoAId } = await owner.api.uploadPhoto(harmlessPhoto);
  const ask = await world.createAsk(owner, { photoAId });
  await expect.poll(() => owner.api.getAsk({ askId: ask.id })).toMatchObject({ state: 'live' });
  const { split } = await world.castVote(await createUserFromMail(), ask);
  expect(split).toMatchObject({ countYes: 1, countNo: 0 });
});

test('with PHOTO_SCREENING=manual the same photo is left to a moderator', async () => {
  const { ports } = await createPorts(
    readConfiguration({ ...environment, PHOTO_SCREENING: 'manual' }),
  );
  expect(await ports.photoScreen.screenPhoto({ bytes: harmlessPhoto, isTeen: false })).toBe(
    'unsure',
  );
});

test('invalid settings stop the start with one message', async () => {
  const variables = { ...environment, APP_SECRET: 'secret', MAIL_FROM: '' };
  expect(await spawnProgram(releaseDirectory, 'main', variables).waitForExit()).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(
      /^Invalid settings.*\n {2}- APP_SECRET .*\n {2}- MAIL_FROM .*\n$/,
    ),
  });
});

describe('pages', () => {
  test.each(['/', ...Object.values(webEntries).flat()])(
    '%s is served with its script',
    async (path) => {
      const html = await (await fetchPath(path.replace(/:\w+/, 'example'))).text();
      const script = await fetchPath(html.match(/<script[^>]+src="([^"]+)"/)[1]);
      expect(script.headers.get('content-type')).toContain('javascript');
      expect((await script.text()).length).toBeGreaterThan(0);
    },
  );

  test.each([
    ['/unknown', 'text/html'],
    ['/web/assets/unknown.js', 'text/html'],
    ['/api/unknown', 'application/json'],
  ])('%s answers 404 as %s', async (path, contentType) => {
    const { status, headers } = await fetchPath(path);
    expect(status).toBe(404);
    expect(headers.get('content-type')).toContain(contentType);
  });

  test.each(['/console', '/api/health', '/unknown'])(
    '%s has the security headers',
    async (path) => {
      expect(Object.fromEntries((await fetchPath(path)).headers)).toMatchObject({
        'content-security-policy': expect.stringContaining("script-src 'self'"),
        'strict-transport-security': expect.stringContaining('max-age='),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
      });
    },
  );

  test("iOS is given the app's link paths", async () => {
    const { applinks } = await (await fetchPath('/.well-known/apple-app-site-association')).json();
    expect(applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.photoopinionvoting'],
        components: expect.arrayContaining([{ '/': '/sign-in' }, { '/': '/asks/*' }]),
      },
    ]);
  });

  test("Android is given the app's package and certificate", async () => {
    expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toMatchObject([
      {
        target: { package_name: 'app.photoopinionvoting', sha256_cert_fingerprints: [fingerprint] },
      },
    ]);
  });
});

describe('the moderator command', () => {
  const runCommand = (...args) =>
    spawnProgram(releaseDirectory, 'moderator', { DATABASE_URL: database.url }, args).waitForExit();
  const isModerator = async (user) =>
    (await world.queryAs(user, 'select is_moderator()'))[0].is_moderator;

  test('grants and revokes the role', async () => {
    const user = await createUserFromMail();
    await runCommand('grant', user.contact.toUpperCase());
    expect(await isModerator(user)).toBe(true);
    await runCommand('revoke', user.contact);
    expect(await isModerator(user)).toBe(false);
  });

  test('fails for a contact without an account', async () => {
    expect(await runCommand('grant', 'typo@example.com')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('has no account'),
    });
  });
});

describe('the log', () => {
  test('holds no code, token, contact or username', async () => {
    const { code, token, contact, username } = await createUserFromMail();
    const startIndex = server.stdout.length;
    await fetchPath(`/users/${username}?token=${token}`);
    await waitUntil(() => server.stdout.includes('/users/', startIndex));
    for (const secret of [token, contact, username]) expect(server.stdout).not.toContain(secret);
    expect(server.stdout).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test.each([
    [failingEmail, 'is deferred'],
    [failingPhone, 'is unverified'],
  ])('records a failure to reach %s without the contact', async (contact, reason) => {
    await expect(world.signedOutApi.requestSignInCode({ contact })).rejects.toMatchObject({
      code: 'sign_in_unavailable',
    });
    await waitUntil(() => server.stdout.includes(reason));
    expect(server.stdout + server.stderr).not.toContain(contact);
  });

  test('has one JSON object on each line', () => {
    for (const line of server.stdout.split('\n').slice(0, -1)) {
      expect(JSON.parse(line)).toHaveProperty('level');
    }
  });
});

// Last, since it stops the server.
test('SIGTERM ends the process with status 0', async () => {
  server.sendSignal('SIGTERM');
  expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
});
