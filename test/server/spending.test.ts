import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLiveAsk, getPoints, grantPoints, spendPoints } from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const viewer = await world.createUser();
let owner, ask;

const extendAsk = (fields = {}) => spendPoints(owner, ask, 'extend', fields);
const boostAsk = (fields = {}) => spendPoints(owner, ask, 'boost', fields);
const getFirstFeedAskId = async () => (await viewer.api.listFeed({ tab: 'everyone' })).items[0].id;

async function expectFreeRefusal(request, code) {
  await expect(request).rejects.toMatchObject({ code });
  expect(await getPoints(owner)).toBe(30);
}

function setDuration(duration) {
  return world.query('update asks set ends_at = live_at + $2::interval where id = $1', [
    ask.id,
    duration,
  ]);
}

function endBoost() {
  return world.query(
    `update asks set boosted_until = now(), boost_periods = boost_periods * tstzmultirange(tstzrange(null, now()))
     where id = $1`,
    [ask.id],
  );
}

beforeEach(async () => {
  owner = await world.createUser();
  ask = await createLiveAsk(world, owner);
  await grantPoints(world, owner, 30);
});

describe('extending', () => {
  test('costs 5 points and adds an hour', async () => {
    const result = await extendAsk();
    expect(result.points).toBe(25);
    expect(Date.parse(result.ask.endsAt) - Date.parse(ask.endsAt)).toBe(3_600_000);
  });

  test('shows the new end time to a watcher', async () => {
    const socket = await world.connectSocket(viewer);
    await socket.subscribe(`ask_${ask.id}`);
    const { endsAt, version } = (await extendAsk()).ask;
    const { tally } = await socket.waitForEvent(
      'tally.changed',
      (event) => event.tally.version === version,
    );
    expect(Date.parse(tally.endsAt)).toBe(Date.parse(endsAt));
  });

  test('adds the last hour under 30 days', async () => {
    await setDuration('29 days 23 hours');
    const { endsAt, liveAt } = (await extendAsk()).ask;
    expect(Date.parse(endsAt) - Date.parse(liveAt)).toBe(30 * 86_400_000);
  });

  test.each(['29 days 23 hours 1 minute', '30 days'])(
    'is refused for an ask of %s',
    async (duration) => {
      await setDuration(duration);
      await expectFreeRefusal(extendAsk(), 'ask_at_max_duration');
    },
  );

  test('counts the 30 days from going live', async () => {
    await world.query(`update asks set live_at = ends_at - interval '30 days' where id = $1`, [
      ask.id,
    ]);
    await expectFreeRefusal(extendAsk(), 'ask_at_max_duration');
  });

  test('is refused for an open-ended ask', async () => {
    ask = await createLiveAsk(world, owner, { duration: 'open' });
    await expectFreeRefusal(extendAsk(), 'ask_open_ended');
  });
});

describe('boosting', () => {
  test('costs 10 points and lasts an hour', async () => {
    const result = await boostAsk();
    const [entry] = (await owner.api.listPointTransactions({})).items;
    expect(result.points).toBe(20);
    expect(Date.parse(result.ask.boostedUntil) - Date.parse(entry.createdAt)).toBe(3_600_000);
  });

  test('ranks the ask above a newer one until the boost ends', async () => {
    await world.query(`update asks set state = 'closed' where state = 'live' and id <> $1`, [
      ask.id,
    ]);
    const newerAsk = await createLiveAsk(world, owner);
    await boostAsk();
    expect(await getFirstFeedAskId()).toBe(ask.id);
    await endBoost();
    expect(await getFirstFeedAskId()).toBe(newerAsk.id);
  });

  test('is refused while the ask is boosted, and allowed afterwards', async () => {
    await boostAsk();
    await expect(boostAsk()).rejects.toMatchObject({ code: 'already_boosted' });
    await endBoost();
    expect(await boostAsk()).toMatchObject({ points: 10 });
  });

  test('is refused while boost_enabled is off', async () => {
    vi.spyOn(world.ports.monitor, 'isFlagEnabled').mockResolvedValue(false);
    await expectFreeRefusal(boostAsk(), 'boost_disabled');
  });
});

describe.each(['extend', 'boost'])('a spend to %s', (kind) => {
  test('is refused once the time is up', async () => {
    await setDuration('0');
    await expectFreeRefusal(spendPoints(owner, ask, kind), 'ask_ended');
  });

  test('is refused for a pending ask', async () => {
    ask = await world.createAsk(owner, { verdict: 'unsure' });
    await expectFreeRefusal(spendPoints(owner, ask, kind), 'ask_not_live_yet');
  });

  test('is charged once when it is repeated', async () => {
    const id = randomUUID();
    const results = await Promise.all([1, 2, 3].map(() => spendPoints(owner, ask, kind, { id })));
    expect(results.map(({ points }) => points)).toEqual(Array(3).fill(kind === 'extend' ? 25 : 20));
  });
});

test("nobody spends on another user's ask", async () => {
  await expectFreeRefusal(spendPoints(viewer, ask, 'extend'), 'not_ask_owner');
});

test('an id cannot be reused for a different spend', async () => {
  const id = randomUUID();
  await extendAsk({ id });
  await expect(boostAsk({ id })).rejects.toMatchObject({ code: 'id_in_use' });
});

test('a spend beyond the balance changes nothing, and says how to earn what is missing', async () => {
  await grantPoints(world, owner, -23);
  await expect(boostAsk()).rejects.toThrow(
    /^You need 3 more points\. You earn 1 point for each vote/,
  );
  expect(await owner.api.getAsk({ askId: ask.id })).toMatchObject({ boostedUntil: null });
  expect(await getPoints(owner)).toBe(7);
});

test('racing spends on two asks stop at a balance of 0', async () => {
  const asks = [ask, await createLiveAsk(world, owner)];
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, (_, index) => spendPoints(owner, asks[index % 2], 'extend')),
  );
  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  expect(errorCodes).toEqual(Array(4).fill('not_enough_points'));
  expect(await getPoints(owner)).toBe(0);
});

describe('the ledger', () => {
  test("lists each entry with its ask's question, newest first", async () => {
    const otherAsk = await createLiveAsk(world, viewer, { question: 'This hat?' });
    await world.castVote(owner, otherAsk, 'yes');
    await viewer.api.decideAsk({ askId: otherAsk.id, decision: 'yes' });
    await extendAsk();
    expect((await owner.api.listPointTransactions({})).items).toMatchObject([
      { reason: 'extend', delta: -5, askId: ask.id },
      { reason: 'correct', delta: 3, question: 'This hat?' },
      { reason: 'vote', delta: 1, question: 'This hat?' },
      { delta: 30 },
    ]);
  });

  test('omits the question of an ask that the user may no longer see', async () => {
    await world.castVote(owner, await createLiveAsk(world, viewer));
    await world.insertBlock(viewer, owner);
    const [entry] = (await owner.api.listPointTransactions({})).items;
    expect(entry).toMatchObject({ delta: 1, askId: null, question: null });
  });
});
