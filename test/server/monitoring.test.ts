import { randomUUID } from 'node:crypto';
import { redactError } from '@pov/server';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';
import { waitUntil } from '../support/waitUntil';

const world = await setUpWorld();

describe('product events', () => {
  let captureEvent, ask;

  async function createConsentingUser() {
    const user = await world.createUser();
    await user.api.updateMe({ allowsAnalytics: true });
    return user;
  }

  /** Emits a marker event and returns those before it, so that a test can assert an absence. */
  async function listEarlierEvents() {
    await world.createAsk(await createConsentingUser());
    await waitUntil(() => captureEvent.mock.lastCall?.[0].name === 'ask_created');
    return captureEvent.mock.calls.slice(0, -1).flat();
  }

  beforeEach(async () => {
    ask = await world.createAsk(await world.createUser());
    captureEvent = vi.spyOn(world.ports.monitor, 'captureEvent');
  });

  test("hold fixed choices under a pseudonym, and neither the user's text nor id", async () => {
    const user = await createConsentingUser();
    await world.createAsk(user, { question: 'My own words?' });
    await expect
      .poll(() => captureEvent.mock.calls.flat())
      .toEqual([
        {
          name: 'ask_created',
          userId: expect.not.stringContaining(user.id),
          properties: { audience: 'everyone', duration: '1h' },
        },
      ]);
  });

  test('are sent for an adult who consented', async () => {
    await world.castVote(await createConsentingUser(), ask);
    expect(await listEarlierEvents()).toMatchObject([{ name: 'vote_cast' }]);
  });

  test('are not sent without consent', async () => {
    await world.castVote(await world.createUser(), ask);
    expect(await listEarlierEvents()).toEqual([]);
  });

  test('are not sent after consent is withdrawn', async () => {
    const user = await createConsentingUser();
    await user.api.updateMe({ allowsAnalytics: false });
    await world.castVote(user, ask);
    expect(await listEarlierEvents()).toEqual([]);
  });

  test('are not sent for a teen, even if their row says that they consented', async () => {
    const teen = await world.createUser({ age: 15 });
    await world.query('update users set allows_analytics = true where id = $1', [teen.id]);
    await world.castVote(teen, await world.createAsk(await world.createUser({ age: 15 })));
    expect(await listEarlierEvents()).toEqual([]);
  });

  test('are not sent for a refused request', async () => {
    await expect(
      world.castVote(await createConsentingUser(), { id: randomUUID() }),
    ).rejects.toThrow();
    expect(await listEarlierEvents()).toEqual([]);
  });
});

test('the app gets its flags from the monitor', async () => {
  const user = await world.createUser();
  vi.spyOn(world.ports.monitor, 'isFlagEnabled').mockResolvedValue(false);
  expect(await user.api.getFlags()).toEqual({ boost_enabled: false });
});

describe('an app error', () => {
  const frame = 'FeedCard (main.jsbundle:1:204816)';
  const report = { name: 'TypeError', origin: 'render', platform: 'ios', frames: [frame] };

  test('reaches the monitor without a session, and without a message that came with it', async () => {
    const captureError = vi.spyOn(world.ports.monitor, 'captureError');
    await world.signedOutApi.reportAppError({ ...report, message: 'My own words' });
    const [error, source] = captureError.mock.lastCall;
    expect(source).toBe('app');
    expect(error.stack).toBe(`TypeError: render error on ios\n    at ${frame}`);
  });

  test.each([
    ['text for a name', { name: 'My own words' }],
    ['text for a frame', { frames: ['My own words'] }],
    ['too many frames', { frames: Array(31).fill(frame) }],
  ])('with %s is refused', async (_, fields) => {
    const request = world.signedOutApi.reportAppError({ ...report, ...fields });
    await expect(request).rejects.toMatchObject({ status: 400 });
  });
});

describe('a server error', () => {
  test('reaches the monitor redacted', async () => {
    const captureError = vi.spyOn(world.ports.monitor, 'captureError');
    vi.spyOn(world.ports.messageSender, 'sendEmail').mockImplementation(async ({ to, subject }) => {
      throw Object.assign(new Error(`${to} refused "${subject}"`), { recipient: to });
    });
    await expect(world.signIn('ana@example.com')).rejects.toThrow();
    const [error] = captureError.mock.lastCall;
    expect(error.stack).toMatch(/^Error: \[redacted\] refused "\[redacted\] is your .*\n +at /);
    expect(error).not.toHaveProperty('recipient');
  });

  test.each([
    ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_ expired', 'Bearer [redacted] expired'],
    [
      'GET /api/photos/1?grant=a-1.b-2.20826.c_3 failed',
      'GET /api/photos/1?grant=[redacted] failed',
    ],
    ['The number +14155550123.', 'The number [redacted].'],
    ['Bad URL postgres://app:hunter2@db/app', 'Bad URL [redacted]'],
    ['Ask 12345678-1234-4234-8234-123456789012', 'Ask 12345678-1234-4234-8234-123456789012'],
  ])('"%s" is logged as "%s"', (message, expected) => {
    expect(redactError(new Error(message)).message).toBe(expected);
  });
});
