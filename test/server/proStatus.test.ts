import { expect, test } from 'vitest';
import { createPro, setVotingRecord } from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

async function recheckProStatus(user) {
  await world.runJob('recheck_pro_status');
  return (await user.api.getMe()).isPro;
}

test.each([
  ['199 votes', { votesCast: 199 }, false],
  ['200 votes', { votesCast: 200 }, true],
  ['59.9% accuracy', { votesCast: 1000, correctCalls: 599, decidedCalls: 1000 }, false],
  ['exactly 60% accuracy', { votesCast: 1000, correctCalls: 600, decidedCalls: 1000 }, true],
  ['no decided asks', { correctCalls: 0, decidedCalls: 0 }, false],
])('the daily check of a user with %s', async (_, record, expected) => {
  const user = await world.createUser();
  await setVotingRecord(world, user, record);
  expect(await recheckProStatus(user)).toBe(expected);
});

test.each([
  ['actioned', 89, false],
  ['actioned', 91, true],
  ['dismissed', 1, true],
])(
  'after a report %s %i days ago, a Pro keeps the status: %s',
  async (state, dayCount, expected) => {
    const pro = await createPro(world);
    await world.query(
      `insert into moderation_cases (target_type, target_id, author_id, is_urgent, state, decided_at)
     values ('user', $1, $1, false, $2, now() - make_interval(days => $3))`,
      [pro.id, state, dayCount],
    );
    expect(await recheckProStatus(pro)).toBe(expected);
    expect(await pro.api.getProStanding()).toMatchObject({ hasUpheldReport: !expected });
  },
);

test('a user is told once when the status starts and once when it ends', async () => {
  const user = await world.createUser();
  for (const correctCalls of [60, 59]) {
    await setVotingRecord(world, user, { correctCalls });
    await Promise.all([1, 2].map(() => world.query('select recheck_pro_status()')));
  }
  expect((await user.api.listNotifications({})).items).toMatchObject([
    { type: 'pro_revoked' },
    { type: 'pro_granted' },
  ]);
});
