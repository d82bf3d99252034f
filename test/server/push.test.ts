import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLiveAsk } from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, voter, ask, token, sendPush;

async function listPayloads(deviceToken = token) {
  await world.waitForJobs();
  return sendPush.mock.calls
    .filter(([push]) => push.deviceToken === deviceToken)
    .map(([push]) => push.payload);
}

/** Notifies `voter`. */
async function decideAsk() {
  await owner.api.decideAsk({ askId: ask.id, decision: 'yes' });
  await world.waitForJobs();
}

async function sendWaitingPushes() {
  await world.waitForJobs();
  await world.query('update push_deliveries set due_at = now()');
  await world.runJob('send_pushes');
}

function formatUtcTime(offsetHours) {
  return new Date(Date.now() + offsetHours * 3_600_000).toISOString().slice(11, 16);
}

function startQuietHours() {
  return voter.api.setQuietHours({ quietStart: formatUtcTime(-1), quietEnd: formatUtcTime(1) });
}

async function endQuietHours() {
  await world.waitForJobs();
  await voter.api.setQuietHours({ quietStart: formatUtcTime(-1), quietEnd: formatUtcTime(0) });
}

beforeEach(async () => {
  await world.query('delete from push_devices');
  sendPush = vi.spyOn(world.ports.pushSender, 'sendPush');
  [owner, voter] = await Promise.all([
    world.createUser({ displayName: 'Priya' }),
    world.createUser(),
  ]);
  ask = await createLiveAsk(world, owner, { question: 'This bag?' });
  await world.castVote(voter, ask, 'yes');
  token = randomUUID();
  await voter.api.registerPushDevice({ token });
});

test('a push carries the type, the ask and the text', async () => {
  await decideAsk();
  expect(await listPayloads()).toEqual([
    {
      type: 'decision',
      askId: ask.id,
      title: 'Priya chose Yes',
      body: '“This bag?” Your vote matched: +3 points.',
    },
  ]);
});

test("the local sender records the payload on the notification's only row", async () => {
  await decideAsk();
  const rows = await world.query(
    `select data -> 'push' as payload from notifications where user_id = $1`,
    [voter.id],
  );
  expect(rows).toMatchObject([{ payload: { title: 'Priya chose Yes' } }]);
});

describe('registration', () => {
  test("each of a user's phones gets the push", async () => {
    await (await world.signIn(voter.contact)).api.registerPushDevice({ token: 'second-phone' });
    await decideAsk();
    expect(await listPayloads()).toHaveLength(1);
    expect(await listPayloads('second-phone')).toHaveLength(1);
  });

  test("a session's new token replaces its old one", async () => {
    await voter.api.registerPushDevice({ token: 'refreshed' });
    await decideAsk();
    expect(await listPayloads()).toEqual([]);
    expect(await listPayloads('refreshed')).toHaveLength(1);
  });

  test.each([
    ['signing out', () => voter.api.signOut()],
    [
      'the session expires',
      () => world.query('update sessions set expires_at = now() where account_id = $1', [voter.id]),
    ],
    [
      'the token moves to another account',
      async () => (await world.createUser()).api.registerPushDevice({ token }),
    ],
  ])('pushes stop after %s', async (_, endRegistration) => {
    await endRegistration();
    await decideAsk();
    expect(await listPayloads()).toEqual([]);
  });
});

describe('a failed push', () => {
  test('leaves the notification readable', async () => {
    sendPush.mockRejectedValue(new Error('The push service is down.'));
    await decideAsk();
    expect((await voter.api.listNotifications({})).items).toMatchObject([
      { type: 'decision', isRead: false },
    ]);
  });

  test('is retried until it is sent', async () => {
    sendPush.mockRejectedValueOnce(new Error('The push service is down.'));
    await decideAsk();
    await sendWaitingPushes();
    await sendWaitingPushes();
    expect(await listPayloads()).toHaveLength(2);
  });

  test('waits as long as the push service asks', async () => {
    sendPush.mockResolvedValue({ status: 'retry', delaySeconds: 3600 });
    await decideAsk();
    expect(
      await world.query(`select from push_deliveries where due_at > now() + interval '55 minutes'`),
    ).toHaveLength(1);
  });

  test('is given up after 10 attempts', async () => {
    sendPush.mockResolvedValue({ status: 'retry', delaySeconds: 3600 });
    await decideAsk();
    for (let runCount = 0; runCount < 11; runCount += 1) await sendWaitingPushes();
    expect(await listPayloads()).toHaveLength(10);
  });

  test.each([
    ['rejected', 1],
    ['unregistered', 0],
  ])(
    'with the status %s is not retried, and leaves %i registration',
    async (status, expectedCount) => {
      sendPush.mockResolvedValue({ status });
      await decideAsk();
      await sendWaitingPushes();
      expect(await listPayloads()).toHaveLength(1);
      expect(await world.query('select from push_devices')).toHaveLength(expectedCount);
    },
  );
});

describe('during quiet hours', () => {
  beforeEach(async () => {
    await startQuietHours();
  });

  function notifyOfMessage(circle, author) {
    return world.query(
      `select notify_users(array[$1::uuid], 'circle_message', $2, p_circle_id => $3)`,
      [voter.id, author.id, circle.id],
    );
  }

  test('a push is held until their end, while its notification is readable', async () => {
    await decideAsk();
    await sendWaitingPushes();
    const [{ due_at }] = await world.query('select due_at from push_deliveries');
    expect(due_at.toISOString().slice(11, 16)).toBe((await voter.api.getMe()).quietEnd);
    expect(await listPayloads()).toEqual([]);
    expect(await voter.api.countUnreadNotifications()).toEqual({ count: 1 });
  });

  test('held milestones collapse to the newest per ask, and other pushes are all delivered', async () => {
    const [popularAsk, otherAsk] = [
      await createLiveAsk(world, voter),
      await createLiveAsk(world, voter),
    ];
    await world.query(
      `select set_config('app.user_id', id::text, true), cast_vote($2, 'yes') from unnest($1::uuid[]) id`,
      [await world.insertUsers(10), popularAsk.id],
    );
    await world.castVote(owner, otherAsk);
    await world.closeAsk(popularAsk);
    await decideAsk();
    await endQuietHours();
    expect((await listPayloads()).map(({ title }) => title).sort()).toEqual([
      '10 votes so far',
      'Priya chose Yes',
      'Voting has closed',
      'Your first vote is in',
    ]);
  });

  test('held chat pushes collapse to the newest per circle that no block hides', async () => {
    const blockedMember = await world.createUser();
    const circle = await world.insertCircle(owner, [voter, blockedMember]);
    for (const author of [owner, owner, blockedMember]) await notifyOfMessage(circle, author);
    await world.insertBlock(voter, blockedMember);
    await endQuietHours();
    await world.waitForJobs();
    const [newest] = (await voter.api.listNotifications({})).items;
    expect(sendPush.mock.calls).toMatchObject([[{ notificationId: newest.id }]]);
  });

  test.each([
    ['a block', () => world.insertBlock(voter, owner)],
    ['its ask is removed', () => world.query(`select remove_ask($1, 'other')`, [ask.id])],
    ['its ask is purged', () => world.query('delete from asks where id = $1', [ask.id])],
    [
      'its token moves to another account',
      async () => (await world.createUser()).api.registerPushDevice({ token }),
    ],
  ])('a held push is dropped after %s', async (_, changeAccess) => {
    await decideAsk();
    await changeAccess();
    await endQuietHours();
    expect(await listPayloads()).toEqual([]);
    expect(await world.query('select from push_deliveries')).toEqual([]);
  });

  test('a held chat push is dropped after the user leaves the circle', async () => {
    await notifyOfMessage(await world.insertCircle(owner, [voter]), owner);
    await world.query('delete from circle_members where user_id = $1', [voter.id]);
    await endQuietHours();
    expect(await listPayloads()).toEqual([]);
  });
});
