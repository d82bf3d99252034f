import { createServer } from '@pov/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createPro,
  getPoints,
  grantPoints,
  requestVerdict,
  setRequestAge,
  setVotingRecord,
} from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

// Each test leaves the database as two days without a server would, and then starts one.

const world = await setUpWorld();

async function startServer() {
  const { databaseUrl, settings, ports } = world;
  const server = await createServer({ databaseUrl, settings, ports });
  onTestFinished(() => server.close());
  await world.waitForJobs();
}

test('Pro status is granted and revoked without waiting for the next night', async () => {
  const [newcomer, pro] = await Promise.all([world.createUser(), createPro(world)]);
  await setVotingRecord(world, newcomer);
  await setVotingRecord(world, pro, { correctCalls: 50 });
  await startServer();
  expect(await newcomer.api.getMe()).toMatchObject({ isPro: true });
  expect(await pro.api.getMe()).toMatchObject({ isPro: false });
});

test('an overdue ask closes and its overdue request expires, each with one notification', async () => {
  const [asker, pro] = await Promise.all([world.createUser(), createPro(world)]);
  const ask = await world.createAsk(asker);
  await grantPoints(world, asker, 20);
  await setRequestAge(world, await requestVerdict(asker, ask, pro), '2 days');
  await world.query(`update asks set ends_at = ends_at - interval '2 days' where id = $1`, [
    ask.id,
  ]);
  await startServer();
  const { items } = await asker.api.listNotifications({});
  expect(items.map(({ type }) => type).sort()).toEqual(['ask_closed', 'pro_refund']);
  expect(await getPoints(asker)).toBe(20);
});

test('a backlog of requests larger than one slice is refunded in full', async () => {
  const asker = await world.createUser();
  const ask = await world.createAsk(asker);
  await world.query(
    `insert into pro_requests (id, ask_id, asker_id, pro_id, cost, created_at)
     select gen_random_uuid(), $1, $2, pro_id, 20, now() - interval '2 days' from unnest($3::uuid[]) pro_id`,
    [ask.id, asker.id, await world.insertUsers(250)],
  );
  await startServer();
  expect(await getPoints(asker)).toBe(250 * 20);
});

test('a backlog of held pushes larger than one batch is sent, once each', async () => {
  const sendPush = vi
    .spyOn(world.ports.pushSender, 'sendPush')
    .mockResolvedValue({ status: 'sent' });
  const user = await world.createUser();
  await world.query(
    `select notify_users(array[$1::uuid], 'pro_granted') from generate_series(1, 150)`,
    [user.id],
  );
  await user.api.registerPushDevice({ token: 'phone' });
  await world.query(`
    insert into push_deliveries (notification_id, session_id, due_at, was_held)
    select id, session_id, now() - interval '2 days', true from notifications join push_devices using (user_id)`);
  await startServer();
  expect(sendPush).toHaveBeenCalledTimes(150);
  expect(new Set(sendPush.mock.calls.map(([push]) => push.notificationId)).size).toBe(150);
});
