import { beforeEach, expect, test } from 'vitest';
import { cityIds } from '../support/createWorld';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let viewer, owner;

beforeEach(async () => {
  await world.query('delete from asks');
  [viewer, owner] = await world.createUsers(2, { cityId: cityIds.parisFrance });
});

async function listQuestions(user, tab) {
  return (await user.api.listFeed({ tab })).items.map(({ question }) => question);
}

function boostAsk(ask) {
  return world.query(
    `update asks set boosted_until = now() + interval '1 hour',
       boost_periods = tstzmultirange(tstzrange(now(), now() + interval '1 hour')) where id = $1`,
    [ask.id],
  );
}

/** Returns them newest first. */
async function createAsks(count) {
  const photoAId = await world.uploadPhoto(owner);
  const asks = [];
  for (let index = 0; index < count; index += 1)
    asks.unshift(await world.createAsk(owner, { photoAId }));
  return asks;
}

async function listRemainingIds(firstPage) {
  const ids = firstPage.items.map(({ id }) => id);
  if (!firstPage.cursor) return ids;
  return [
    ...ids,
    ...(await listRemainingIds(
      await viewer.api.listFeed({ tab: 'everyone', cursor: firstPage.cursor }),
    )),
  ];
}

test('each tab holds its own asks, newest first', async () => {
  const friend = await world.createUser({ cityId: cityIds.parisTexas });
  await world.insertFriendship(viewer, friend);
  const circle = await world.insertCircle(owner, [viewer]);
  await world.createAsk(owner, { question: 'local, everyone' });
  await world.createAsk(owner, { question: 'local, nearby', audience: 'nearby' });
  await world.createAsk(owner, { question: 'local, friends', audience: 'friends' });
  await world.createAsk(owner, {
    question: 'local, circle',
    audience: 'circle',
    circleId: circle.id,
  });
  await world.createAsk(friend, { question: 'friend, everyone' });
  await world.createAsk(friend, { question: 'friend, nearby', audience: 'nearby' });
  await world.createAsk(friend, { question: 'friend, friends', audience: 'friends' });

  expect(await listQuestions(viewer, 'nearby')).toEqual(['local, nearby', 'local, everyone']);
  expect(await listQuestions(viewer, 'everyone')).toEqual(['friend, everyone', 'local, everyone']);
  expect(await listQuestions(viewer, 'circles')).toEqual(['local, circle']);
  expect(await listQuestions(viewer, 'friends')).toEqual(['friend, friends', 'friend, everyone']);
});

test('a feed leaves out own, voted, pending and expired asks', async () => {
  await world.createAsk(viewer);
  await world.castVote(viewer, await world.createAsk(owner));
  await world.createAsk(owner, { verdict: 'unsure' });
  await world.query('update asks set ends_at = now() where id = $1', [
    (await world.createAsk(owner)).id,
  ]);
  await world.createAsk(owner, { question: 'live' });
  expect(await listQuestions(viewer, 'everyone')).toEqual(['live']);
});

test("a teen's Everyone tab holds teens and connected adults", async () => {
  const [teen, otherTeen] = await world.createUsers(2, { age: 15 });
  await world.insertFriendship(teen, viewer);
  await world.createAsk(owner, { question: 'adult stranger' });
  await world.createAsk(viewer, { question: 'adult friend' });
  await world.createAsk(otherTeen, { question: 'teen stranger' });
  expect(await listQuestions(teen, 'everyone')).toEqual(['teen stranger', 'adult friend']);
});

test("a teen's Nearby feed is refused", async () => {
  const teen = await world.createUser({ age: 15 });
  await expect(teen.api.listFeed({ tab: 'nearby' })).rejects.toMatchObject({
    code: 'nearby_unavailable',
  });
});

test('an empty cursor gives the first page', async () => {
  const { id } = await world.createAsk(owner);
  expect((await viewer.api.listFeed({ tab: 'everyone', cursor: '' })).items).toMatchObject([
    { id },
  ]);
});

test('boosted asks come first, also across pages', async () => {
  const asks = await createAsks(45);
  const boostedAsks = asks.slice(20);
  for (const ask of boostedAsks) await boostAsk(ask);
  const ids = await listRemainingIds(await viewer.api.listFeed({ tab: 'everyone' }));
  expect(ids).toEqual([...boostedAsks, ...asks.slice(0, 20)].map(({ id }) => id));
});

test('paging neither repeats nor skips while asks are posted, voted on and boosted', async () => {
  const asks = await createAsks(30);
  const firstPage = await viewer.api.listFeed({ tab: 'everyone' });
  await createAsks(2);
  await world.castVote(viewer, asks[0]);
  await boostAsk(asks[1]);
  await boostAsk(asks[25]);
  expect(await listRemainingIds(firstPage)).toEqual(asks.map(({ id }) => id));
});
