import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createPostHogMonitor } from '../../production/src/adapters/createPostHogMonitor';
import { waitUntil } from '../support/waitUntil';
import { respondJson, startHttpService, withholdResponse } from './support/startHttpService';

const definitionsPath = '/flags/definitions';
const flagOptions = { secretKey: 'phs_test', flagPollIntervalMs: 100 };
let service;

function respondWithRollout(percentage) {
  const filters = { groups: [{ properties: [], rollout_percentage: percentage }] };
  return respondJson(200, { flags: [{ id: 1, key: 'boost_enabled', active: true, filters }] });
}

function createMonitor(options = {}) {
  const monitor = createPostHogMonitor({
    host: service.url,
    projectKey: 'phc_test',
    timeoutMs: 30_000,
    ...options,
  });
  onTestFinished(monitor.close);
  return monitor;
}

function listEvents() {
  return service.requests
    .filter(({ path }) => path !== definitionsPath)
    .map(({ headers, body }) => (headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body))
    .flatMap((body) => JSON.parse(body).batch);
}

const isBoostEnabled = (monitor, userId = 'user-1') =>
  monitor.isFlagEnabled('boost_enabled', userId);

beforeEach(async () => {
  service = await startHttpService(respondJson(200, { results: {} }));
  return service.close;
});

test('an event arrives without a location or a person profile', async () => {
  createMonitor().captureEvent({
    userId: 'pseudonym',
    name: 'ask_created',
    properties: { duration: '1h' },
  });
  await expect.poll(listEvents).toMatchObject([
    {
      event: 'ask_created',
      distinct_id: 'pseudonym',
      options: { process_person_profile: false },
      properties: { duration: '1h', $geoip_disable: true },
    },
  ]);
});

test.each(['server', 'app'])('an error of the %s arrives as an exception', async (source) => {
  createMonitor().captureError(new RangeError('Out of range'), source);
  await expect.poll(listEvents).toMatchObject([
    {
      event: '$exception',
      distinct_id: source,
      properties: { $exception_list: [{ type: 'RangeError', value: 'Out of range' }] },
    },
  ]);
});

test.each([
  ['a 503', respondJson(503, {})],
  ['a reset connection', (_request, response) => response.destroy()],
])('an event that meets %s is never resent', async (_, handler) => {
  const monitor = createMonitor();
  service.queuedHandlers.push(handler);
  monitor.captureEvent({ userId: 'pseudonym', name: 'during_outage' });
  await waitUntil(() => service.requests.length === 1);
  monitor.captureEvent({ userId: 'pseudonym', name: 'after_outage' });
  await monitor.close();
  expect(listEvents().map(({ event }) => event)).toEqual(['during_outage', 'after_outage']);
});

test('a flag follows its definition', async () => {
  service.defaultHandler = respondWithRollout(0);
  const monitor = createMonitor(flagOptions);
  await expect.poll(() => isBoostEnabled(monitor)).toBe(false);
  service.defaultHandler = respondWithRollout(100);
  await expect.poll(() => isBoostEnabled(monitor)).toBe(true);
});

test('a partial rollout differs between users', async () => {
  service.defaultHandler = respondWithRollout(50);
  const monitor = createMonitor(flagOptions);
  const userIds = Array.from({ length: 20 }, (_, index) => `user-${index}`);
  const readValues = async () =>
    new Set(await Promise.all(userIds.map((id) => isBoostEnabled(monitor, id))));
  await expect.poll(readValues).toEqual(new Set([true, false]));
});

test('reading a flag sends nothing about the user', async () => {
  service.defaultHandler = respondWithRollout(0);
  const monitor = createMonitor(flagOptions);
  await expect.poll(() => isBoostEnabled(monitor)).toBe(false);
  await monitor.close();
  expect(new Set(service.requests.map(({ path }) => path))).toEqual(new Set([definitionsPath]));
});

test.each([
  ['answers 503', () => (service.defaultHandler = respondJson(503, {}))],
  [
    'resets connections',
    () => (service.defaultHandler = (_request, response) => response.destroy()),
  ],
  ['no longer defines it', () => (service.defaultHandler = respondJson(200, { flags: [] }))],
])('a flag returns to its default when PostHog %s', async (_, changeService) => {
  service.defaultHandler = respondWithRollout(0);
  const monitor = createMonitor(flagOptions);
  await expect.poll(() => isBoostEnabled(monitor)).toBe(false);
  changeService();
  await expect.poll(() => isBoostEnabled(monitor)).toBe(true);
});

test('reading a flag does not wait for a request that hangs', async () => {
  service.defaultHandler = withholdResponse;
  const monitor = createMonitor({ ...flagOptions, timeoutMs: 600_000 });
  await waitUntil(() => service.requests.length > 0);
  expect(await isBoostEnabled(monitor)).toBe(true);
});
