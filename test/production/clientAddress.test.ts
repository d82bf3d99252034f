import { randomUUID } from 'node:crypto';
import { defaultSettings } from '@pov/server';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';
import { startSecondServer } from './support/startSecondServer';

const world = await setUpWorld({
  settings: {
    trustedProxies: ['127.0.0.0/8'],
    signInLimits: { ...defaultSettings.signInLimits, perClientAddressPerHour: 1 },
  },
});

beforeEach(() => world.query('delete from rate_limits'));

/** Resolves with the status. */
async function requestCode(forwardedFor, serverUrl = world.serverUrl) {
  const response = await fetch(`${serverUrl}/api/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ contact: `${randomUUID()}@example.com` }),
  });
  return response.status;
}

test.each([
  ['two IPv4 addresses', '203.0.113.1', '203.0.113.2'],
  ['two IPv4-mapped addresses', '::ffff:203.0.113.1', '::ffff:203.0.113.2'],
  ['two addresses with ports', '203.0.113.1:5000', '[2001:db8::1]:5000'],
  ['two IPv6 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s have separate limits', async (_, firstAddress, secondAddress) => {
  expect([await requestCode(firstAddress), await requestCode(secondAddress)]).toEqual([204, 204]);
});

test.each([
  ['two addresses in one /64', '2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff'],
  ['an IPv4 address and its mapped form', '203.0.113.1', '::ffff:203.0.113.1'],
  ['two ports of one address', '203.0.113.1:5000', '203.0.113.1:5001'],
  [
    'requests whose client adds its own first hop',
    '192.0.2.1, 203.0.113.1',
    '192.0.2.2, 203.0.113.1',
  ],
])('%s share a limit', async (_, firstAddress, secondAddress) => {
  expect([await requestCode(firstAddress), await requestCode(secondAddress)]).toEqual([204, 429]);
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const { serverUrl, close } = await startSecondServer(world, { trustedProxies: [] });
  onTestFinished(close);
  await requestCode('203.0.113.1', serverUrl);
  expect(await requestCode('203.0.113.2', serverUrl)).toBe(429);
});
