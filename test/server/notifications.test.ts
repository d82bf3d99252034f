import { beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let user;

async function insertNotifications(count) {
  await world.query(
    `select notify_users(array[$1::uuid], 'pro_granted') from generate_series(1, $2)`,
    [user.id, count],
  );
  return (await user.api.listNotifications({})).items;
}

beforeEach(async () => {
  user = await world.createUser();
});

test('paging neither repeats nor skips when a notification arrives in between', async () => {
  await insertNotifications(25);
  const firstPage = await user.api.listNotifications({});
  await insertNotifications(1);
  const secondPage = await user.api.listNotifications({ cursor: firstPage.cursor });
  expect(secondPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
});

test('marking as read leaves newer notifications unread', async () => {
  const [, middle, oldest] = await insertNotifications(3);
  expect(await user.api.markNotificationsRead({ newestId: middle.id })).toEqual({
    markedIds: [middle.id, oldest.id],
  });
  expect(await user.api.countUnreadNotifications()).toEqual({ count: 1 });
});

test('opening a notification marks it alone as read', async () => {
  const [newest] = await insertNotifications(3);
  await user.api.openNotification({ notificationId: newest.id });
  expect(await user.api.countUnreadNotifications()).toEqual({ count: 2 });
});

test("nobody opens another user's notification", async () => {
  const [{ id }] = await insertNotifications(1);
  const stranger = await world.createUser();
  await expect(stranger.api.openNotification({ notificationId: id })).rejects.toMatchObject({
    status: 404,
  });
});

test('each milestone is notified once, also when the count reaches it again', async () => {
  const ask = await world.createAsk(user);
  await world.query(
    `select notify_vote_milestone(asks, jsonb_populate_record(tallies, jsonb_build_object('count_yes', vote_count)))
     from asks join tallies on ask_id = id, generate_series(1, 2500) vote_count, generate_series(1, 2) repetition
     where id = $1`,
    [ask.id],
  );
  const rows = await world.query(
    `select data -> 'voteCount' as vote_count from notifications where ask_id = $1 order by 1`,
    [ask.id],
  );
  expect(rows.map((row) => row.vote_count)).toEqual([1, 5, 10, 25, 50, 100, 250, 500, 1000, 2000]);
});
