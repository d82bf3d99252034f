import { beforeEach, expect, test } from 'vitest';
import { createTwilioSender } from '../../production/src/adapters/createTwilioSender';
import { respondJson, startHttpService, withholdResponse } from './support/startHttpService';

const accountSid = `AC${'0'.repeat(32)}`;
const sms = { to: '+14155550123', text: '123456 is your code' };
const respondTooManyRequests = respondJson(429, { code: 20429, message: 'Too Many Requests' });
let service;

beforeEach(async () => {
  service = await startHttpService(respondJson(201, { sid: 'SM1', status: 'queued' }));
  return service.close;
});

function sendSms(options = {}) {
  const defaults = { apiUrl: service.url, accountSid, authToken: 'token', sender: '+15005550006' };
  return createTwilioSender({ ...defaults, ...options })(sms);
}

function readForm({ body }) {
  return Object.fromEntries(new URLSearchParams(body.toString()));
}

test('a message is posted with the lifetime of its code', async () => {
  expect(await sendSms()).toBe('sent');
  expect(service.requests.map(readForm)).toEqual([
    { To: sms.to, From: '+15005550006', Body: sms.text, ValidityPeriod: '600' },
  ]);
});

test('the request names the account and carries its credentials', async () => {
  await sendSms();
  expect(service.requests[0]).toMatchObject({
    path: `/2010-04-01/Accounts/${accountSid}/Messages.json`,
    headers: { authorization: `Basic ${btoa(`${accountSid}:token`)}` },
  });
});

test('the sender can be a messaging service', async () => {
  const sender = `MG${'1'.repeat(32)}`;
  await sendSms({ sender });
  expect(readForm(service.requests[0]).MessagingServiceSid).toBe(sender);
});

test.each([21211, 21408, 21610, 21612, 21614])('error %i is undeliverable', async (code) => {
  service.defaultHandler = respondJson(400, { code, message: 'Refused' });
  expect(await sendSms()).toBe('undeliverable');
});

test.each([
  [401, 20003],
  [500, 20500],
])('status %i is thrown without a retry', async (status, code) => {
  service.defaultHandler = respondJson(status, { code, message: 'Failed' });
  await expect(sendSms()).rejects.toMatchObject({ code });
  expect(service.requests).toHaveLength(1);
});

test('a 429 is retried', async () => {
  service.queuedHandlers.push(respondTooManyRequests);
  expect(await sendSms()).toBe('sent');
  expect(readForm(service.requests[1])).toEqual(readForm(service.requests[0]));
});

test('a persistent 429 is thrown after three attempts', async () => {
  service.defaultHandler = respondTooManyRequests;
  await expect(sendSms()).rejects.toMatchObject({ status: 429 });
  expect(service.requests).toHaveLength(3);
});

test('a timeout is thrown, although a retry would succeed', async () => {
  service.queuedHandlers.push(withholdResponse);
  await expect(sendSms({ timeoutMs: 300 })).rejects.toThrow('timeout');
});
