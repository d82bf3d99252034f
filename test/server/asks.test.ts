import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const [owner, stranger] = await world.createUsers(2);
const moderator = await world.createModerator();

const approvePhoto = (photoId) => moderator.api.reviewPhoto({ photoId, action: 'approve' });
const readAsk = (user, ask) => user.api.getAsk({ askId: ask.id });

async function createPendingAsk() {
  const photoIds = [
    await world.uploadPhoto(owner, 'unsure'),
    await world.uploadPhoto(owner, 'unsure'),
  ];
  return {
    photoIds,
    ask: await world.createAsk(owner, { photoAId: photoIds[0], photoBId: photoIds[1] }),
  };
}

async function listNotificationTypes(ask) {
  const { items } = await owner.api.listNotifications({});
  return items.filter(({ askId }) => askId === ask.id).map(({ type }) => type);
}

test.each([
  ['15m', 15],
  ['1h', 60],
  ['3h', 180],
  ['1d', 1440],
  ['1w', 10_080],
  ['1mo', 43_200],
])('a %s ask ends %i minutes after going live', async (duration, minutes) => {
  const ask = await world.createAsk(owner, { duration });
  expect(Date.parse(ask.endsAt) - Date.parse(ask.liveAt)).toBe(minutes * 60_000);
});

test('an open ask has no end', async () => {
  expect(await world.createAsk(owner, { duration: 'open' })).toMatchObject({
    state: 'live',
    endsAt: null,
  });
});

test('an ask stays pending, with no clock, until all of its photos pass', async () => {
  const { ask, photoIds } = await createPendingAsk();
  await approvePhoto(photoIds[0]);
  expect(await readAsk(owner, ask)).toMatchObject({ kind: 'ab', state: 'pending', endsAt: null });
  await expect(readAsk(stranger, ask)).rejects.toMatchObject({ status: 404 });
});

test('two photos approved at the same moment make the ask live', async () => {
  const { ask, photoIds } = await createPendingAsk();
  await Promise.all(photoIds.map(approvePhoto));
  expect(await readAsk(stranger, ask)).toMatchObject({ state: 'live' });
});

test('approval does not revive a deleted ask', async () => {
  const { ask, photoIds } = await createPendingAsk();
  await owner.api.deleteAsk({ askId: ask.id });
  await Promise.allSettled(photoIds.map(approvePhoto));
  expect(await world.query('select state from asks where id = $1', [ask.id])).toEqual([
    { state: 'removed' },
  ]);
});

test('a rejected photo removes the ask and tells its owner why', async () => {
  const ask = await world.createAsk(owner, { verdict: 'rejected' });
  expect(ask).toMatchObject({
    state: 'removed',
    removalReason: expect.stringContaining('safety check'),
  });
  expect(await listNotificationTypes(ask)).toEqual(['ask_removed']);
});

test('a screener that is down leaves the ask pending', async () => {
  vi.spyOn(world.ports.photoScreen, 'screenPhoto').mockRejectedValue(
    new Error('The worker crashed'),
  );
  expect(await world.createAsk(owner)).toMatchObject({ state: 'pending' });
});

test('concurrent repeats of one id make one ask', async () => {
  const fields = { id: randomUUID(), photoAId: await world.uploadPhoto(owner) };
  const asks = await Promise.all([1, 2, 3, 4].map(() => world.createAsk(owner, fields)));
  expect(new Set(asks.map((ask) => ask.createdAt)).size).toBe(1);
});

test("another user's ask id is refused", async () => {
  const { id } = await world.createAsk(owner);
  await expect(world.createAsk(stranger, { id })).rejects.toMatchObject({ code: 'id_in_use' });
});

test("another user's photo cannot be posted", async () => {
  const photoAId = await world.uploadPhoto(stranger);
  await expect(world.createAsk(owner, { photoAId })).rejects.toMatchObject({ status: 404 });
});

test('a non-member cannot post to a circle', async () => {
  const circle = await world.insertCircle(await world.createUser());
  await expect(
    world.createAsk(owner, { audience: 'circle', circleId: circle.id }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a teen cannot post to Nearby', async () => {
  const teen = await world.createUser({ age: 15 });
  await expect(world.createAsk(teen, { audience: 'nearby' })).rejects.toMatchObject({
    code: 'nearby_unavailable',
  });
});

test('a question of 120 emoji is accepted', async () => {
  const question = '👗'.repeat(120);
  expect(await world.createAsk(owner, { question: `  ${question}\n` })).toMatchObject({ question });
});

test('an ask closes by itself at its end, and its owner is told once', async () => {
  const ask = await world.createAsk(owner);
  await world.query('update asks set ends_at = now() where id = $1', [ask.id]);
  await expect.poll(() => listNotificationTypes(ask)).toEqual(['ask_closed']);
  await world.runJob('close_expired_asks');
  expect(await listNotificationTypes(ask)).toEqual(['ask_closed']);
});

test('the closing job leaves an ask whose time is not up', async () => {
  const ask = await world.createAsk(owner);
  await world.runJob('close_expired_asks');
  expect(await readAsk(owner, ask)).toMatchObject({ state: 'live' });
});

test('a deleted ask is gone for its owner and its voters', async () => {
  const ask = await world.createAsk(owner);
  await world.castVote(stranger, ask);
  await owner.api.deleteAsk({ askId: ask.id });
  await expect(readAsk(owner, ask)).rejects.toMatchObject({ status: 404 });
  await expect(readAsk(stranger, ask)).rejects.toMatchObject({ status: 404 });
});

test('only the owner can delete an ask', async () => {
  const ask = await world.createAsk(owner);
  await expect(stranger.api.deleteAsk({ askId: ask.id })).rejects.toMatchObject({
    code: 'not_ask_owner',
  });
});

test("opening a friends' ask to everyone keeps its votes", async () => {
  const friend = await world.createUser();
  await world.insertFriendship(owner, friend);
  const ask = await world.createAsk(owner, { audience: 'friends' });
  await world.castVote(friend, ask);
  await owner.api.openAskToEveryone({ askId: ask.id });
  expect((await world.castVote(stranger, ask)).split).toMatchObject({ countYes: 2 });
});

test('own asks are paged, newest first', async () => {
  const user = await world.createUser();
  const photoAId = await world.uploadPhoto(user);
  const expectedIds = [];
  for (let count = 0; count < 21; count += 1)
    expectedIds.unshift((await world.createAsk(user, { photoAId })).id);
  const firstPage = await user.api.listOwnAsks({});
  const lastPage = await user.api.listOwnAsks({ cursor: firstPage.cursor });
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(lastPage.cursor).toBeNull();
});

test("an ask's timestamps are in UTC with milliseconds", async () => {
  const { createdAt, liveAt, endsAt } = await world.createAsk(await world.createUser());
  const timestamps = [createdAt, liveAt, endsAt];
  expect(timestamps).toEqual(timestamps.map((timestamp) => new Date(timestamp).toISOString()));
});
