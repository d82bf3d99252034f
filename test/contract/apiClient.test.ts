import { createApiClient, serverTimeHeader } from '@pov/contract';
import { delay } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNetworkError } from '../../dev/preview/device/createSimulatedNetwork';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const headers = { [serverTimeHeader]: '1' };
const success = { status: 200, headers, data: { status: 'ok' } };
const noResponse = null;
const hang = 'hang';

/** Makes one call whose attempts get `responses` in turn. */
async function callWithResponses(responses) {
  const attemptTimes = [];
  const api = createApiClient({
    serverUrl: 'http://127.0.0.1',
    async adapter(config) {
      const response = responses[attemptTimes.push(Date.now()) - 1];
      if (response === hang) await delay(config.timeout);
      if (response === hang || response === noResponse) throw createNetworkError(config);
      return { ...response, config };
    },
  });
  const outcome = api.getHealth(undefined).catch((error) => error);
  await vi.runAllTimersAsync();
  return { outcome: await outcome, attemptTimes };
}

test('a request without a response is retried after a delay that doubles', async () => {
  expect(await callWithResponses([noResponse, noResponse, success])).toEqual({
    outcome: { status: 'ok' },
    attemptTimes: [0, 200, 600],
  });
});

test('a request that hangs is retried after its timeout', async () => {
  expect((await callWithResponses([hang, success])).attemptTimes).toEqual([0, 10_200]);
});

test('the third attempt without a response fails as unreachable', async () => {
  const { outcome } = await callWithResponses([noResponse, noResponse, noResponse, success]);
  expect(outcome.code).toBe('unreachable');
});

test('a refusal is not retried', async () => {
  const refusal = { status: 409, headers, data: { code: 'ask_ended', message: 'This ask ended.' } };
  const { outcome } = await callWithResponses([refusal, success]);
  expect(outcome.code).toBe('ask_ended');
});

test("a captive portal's page counts as unreachable", async () => {
  const { outcome } = await callWithResponses([{ status: 200, headers: {}, data: '<html>' }]);
  expect(outcome.code).toBe('unreachable');
});
