import { randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createFcmPushSender } from '../../production/src/adapters/createFcmPushSender';
import { buildServiceAccount, serviceAccountKeys } from './support/environment';
import { respondJson, startHttpService, withholdResponse } from './support/startHttpService';

const push = {
  notificationId: randomUUID(),
  deviceToken: 'device-token',
  payload: { type: 'friend_request', askId: null, title: 'Ana', body: 'wants to be friends' },
};
let tokenService, fcmService, sender;

function respondToken(accessToken, lifetimeSeconds = 3600) {
  return respondJson(200, { access_token: accessToken, expires_in: lifetimeSeconds });
}

function respondFcmError(code, errorCode, headers = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return respondJson(code, { error: { code, details } }, headers);
}

function createSender(options = {}) {
  const serviceAccount = buildServiceAccount(tokenService.url);
  return createFcmPushSender({ apiUrl: fcmService.url, serviceAccount, ...options });
}

const listAuthorizations = () => fcmService.requests.map(({ headers }) => headers.authorization);
const readMessage = () => JSON.parse(fcmService.requests[0].body).message;

beforeEach(async () => {
  tokenService = await startHttpService(respondToken('current'));
  fcmService = await startHttpService(
    respondJson(200, { name: 'projects/test-project/messages/1' }),
  );
  sender = createSender();
});

afterEach(() => {
  tokenService.close();
  fcmService.close();
});

test("a push is posted to the account's project, with strings for data", async () => {
  expect(await sender.sendPush(push)).toEqual({ status: 'sent' });
  expect(fcmService.requests[0].path).toBe('/v1/projects/test-project/messages:send');
  expect(readMessage()).toMatchObject({
    token: 'device-token',
    notification: { title: 'Ana', body: 'wants to be friends' },
    data: { notificationId: push.notificationId, type: 'friend_request', askId: '' },
  });
});

test('a push expires after a day on both platforms', async () => {
  await sender.sendPush(push);
  const { android, apns } = readMessage();
  expect(android.ttl).toBe('86400s');
  expect(Math.round((apns.headers['apns-expiration'] - Date.now() / 1000) / 3600)).toBe(24);
});

test('long text is cut to fit 4,096 bytes', async () => {
  const text = '👗'.repeat(2000);
  await sender.sendPush({ ...push, payload: { ...push.payload, title: text, body: text } });
  expect(fcmService.requests[0].body.length).toBeLessThan(4096);
  expect(readMessage().notification.body).toMatch(/^👗+…$/u);
});

test('the token request is signed by the service account', async () => {
  await sender.sendPush(push);
  const form = new URLSearchParams(tokenService.requests[0].body.toString());
  const { payload } = await jwtVerify(form.get('assertion'), serviceAccountKeys.publicKey);
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(payload).toMatchObject({
    iss: 'push@test-project.example',
    aud: tokenService.url,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('concurrent and later pushes share one access token', async () => {
  await Promise.all([sender.sendPush(push), sender.sendPush(push)]);
  await sender.sendPush(push);
  expect(tokenService.requests).toHaveLength(1);
});

test('an access token that is about to expire is replaced', async () => {
  tokenService.queuedHandlers.push(respondToken('expiring', 30));
  await sender.sendPush(push);
  await sender.sendPush(push);
  expect(listAuthorizations()).toEqual(['Bearer expiring', 'Bearer current']);
});

test('a 401 is retried with a new access token', async () => {
  tokenService.queuedHandlers.push(respondToken('revoked'));
  fcmService.queuedHandlers.push(respondJson(401, { error: { status: 'UNAUTHENTICATED' } }));
  expect(await sender.sendPush(push)).toEqual({ status: 'sent' });
  expect(listAuthorizations()).toEqual(['Bearer revoked', 'Bearer current']);
});

test('a refused token request does not affect the next push', async () => {
  tokenService.queuedHandlers.push(respondJson(400, { error: 'invalid_grant' }));
  await expect(sender.sendPush(push)).rejects.toThrow('invalid_grant');
  expect(await sender.sendPush(push)).toEqual({ status: 'sent' });
});

test.each([
  [404, 'UNREGISTERED', {}, { status: 'unregistered' }],
  [400, 'INVALID_ARGUMENT', {}, { status: 'rejected' }],
  [429, 'QUOTA_EXCEEDED', {}, { status: 'retry', delaySeconds: 60 }],
  [429, 'QUOTA_EXCEEDED', { 'retry-after': '120' }, { status: 'retry', delaySeconds: 120 }],
  [500, 'INTERNAL', {}, { status: 'retry', delaySeconds: 10 }],
  [503, 'UNAVAILABLE', { 'retry-after': '45' }, { status: 'retry', delaySeconds: 45 }],
])('%i %s with headers %j gives %j', async (code, errorCode, headers, expected) => {
  fcmService.defaultHandler = respondFcmError(code, errorCode, headers);
  expect(await sender.sendPush(push)).toEqual(expected);
});

test('Retry-After can be a date', async () => {
  const date = new Date(Date.now() + 2 * 3_600_000).toUTCString();
  fcmService.defaultHandler = respondFcmError(503, 'UNAVAILABLE', { 'retry-after': date });
  const { delaySeconds } = await sender.sendPush(push);
  expect(Math.round(delaySeconds / 3600)).toBe(2);
});

test("a gateway's HTML error page is retried", async () => {
  fcmService.defaultHandler = (_request, response) => response.writeHead(502).end('<html>');
  expect(await sender.sendPush(push)).toMatchObject({ status: 'retry' });
});

test.each([
  [401, 'THIRD_PARTY_AUTH_ERROR'],
  [403, 'SENDER_ID_MISMATCH'],
  [404, undefined],
])('a misconfigured project (%i %s) throws and drops no token', async (code, errorCode) => {
  fcmService.defaultHandler = respondFcmError(code, errorCode);
  await expect(sender.sendPush(push)).rejects.toThrow(`FCM answered ${code}`);
});

test.each([
  ['FCM', () => fcmService],
  ['the token endpoint', () => tokenService],
])('a push times out when %s never answers', async (_, getService) => {
  getService().defaultHandler = withholdResponse;
  await expect(createSender({ timeoutMs: 200 }).sendPush(push)).rejects.toThrow('timeout');
});
