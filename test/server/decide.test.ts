import { beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, voter, ask;

const decide = (decision, user = owner) => user.api.decideAsk({ askId: ask.id, decision });
const listNotifications = async (user) => (await user.api.listNotifications({})).items;

beforeEach(async () => {
  owner = await world.createUser({ displayName: 'Priya' });
  voter = await world.createUser();
  ask = await world.createAsk(owner, { kind: 'ab', question: 'Which bag?' });
  await world.castVote(voter, ask, 'a');
});

test.each([
  ['a', 'Priya chose A', '“Which bag?” Your vote matched: +3 points.'],
  ['b', 'Priya chose B', "“Which bag?” Your vote didn't match this time."],
])(
  'deciding %s tells a voter for A what was chosen and whether they matched',
  async (decision, title, body) => {
    await decide(decision);
    expect(await listNotifications(voter)).toMatchObject([
      { title, body, link: `/asks/${ask.id}` },
    ]);
  },
);

test('a repeated decision pays once', async () => {
  await Promise.all([decide('a'), decide('a'), decide('a')]);
  expect(await voter.api.getMe()).toMatchObject({ points: 4, correctCalls: 1, decidedCalls: 1 });
});

test('a decision is final', async () => {
  await decide('a');
  await expect(decide('b')).rejects.toMatchObject({ code: 'already_decided' });
});

test('a decision of the wrong kind is refused', async () => {
  await expect(decide('yes')).rejects.toMatchObject({ code: 'wrong_choice_kind' });
});

test('only the owner decides', async () => {
  await expect(decide('a', voter)).rejects.toMatchObject({ code: 'not_ask_owner' });
});

test('a pending ask cannot be decided', async () => {
  ask = await world.createAsk(owner, { verdict: 'unsure' });
  await expect(decide('yes')).rejects.toMatchObject({ code: 'ask_not_live_yet' });
});

test('a blocked voter is paid but not notified', async () => {
  await world.insertBlock(owner, voter);
  await decide('a');
  expect(await voter.api.getMe()).toMatchObject({ points: 4 });
  expect(await world.query('select from notifications where user_id = $1', [voter.id])).toEqual([]);
});

test('a settlement of several slices finishes after the ask is deleted', async () => {
  const voterIds = await world.insertUsers(600);
  await world.query(
    `select set_config('app.user_id', id::text, true), cast_vote($2, 'a') from unnest($1::uuid[]) id`,
    [voterIds, ask.id],
  );
  await decide('a');
  await owner.api.deleteAsk({ askId: ask.id });
  await world.waitForJobs();

  const outcomes = await world.query(
    `select distinct points, (select count(*)::integer from notifications where user_id = balances.user_id) as notification_count
     from balances where user_id = any ($1)`,
    [voterIds],
  );
  expect(outcomes).toEqual([{ points: 4, notification_count: 1 }]);
});
