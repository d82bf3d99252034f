import { feedTabs } from '@pov/contract';
import fc from 'fast-check';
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

async function listRemainingIds(firstPage, tab = 'everyone') {
  const ids = firstPage.items.map(({ id }) => id);
  if (!firstPage.cursor) return ids;
  return [
    ...ids,
    ...(await listRemainingIds(await viewer.api.listFeed({ tab, cursor: firstPage.cursor }), tab)),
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

test("each tab's pages hold exactly its votable asks, boosted first and then newest", async () => {
  const [teenFriend, teenStranger] = await world.createUsers(2, { age: 15 });
  const friend = await world.createUser();
  await world.insertFriendship(teenFriend, viewer);
  await world.insertFriendship(viewer, friend);
  const circle = await world.insertCircle(owner, [viewer, friend]);
  const photoId = await world.uploadPhoto(owner);
  const tabConditions = {
    nearby: `audience in ('everyone', 'nearby') and city_id = ${viewer.cityId}`,
    everyone: `audience = 'everyone'`,
    circles: `audience = 'circle'`,
    friends: 'are_friends($1, owner_id)',
  };
  const askArbitrary = fc.record({
    owner_id: fc.constantFrom(
      ...[viewer, owner, friend, teenFriend, teenStranger].map(({ id }) => id),
    ),
    audience: fc.constantFrom('everyone', 'nearby', 'friends', 'circle'),
    // A boost that starts later stands for one that is bought between two pages.
    boost_offset: fc.constantFrom(null, '-2 hours', '-10 minutes', '10 minutes'),
    question: fc.constantFrom('voted', 'unvoted', 'unvoted'),
  });

  async function replaceAsks(asks) {
    await world.query('delete from asks');
    await world.query(
      `with new_asks as (
         insert into asks (
           id, owner_id, is_posted_by_teen, question, photo_a_id, photo_aspect_ratio, audience,
           circle_id, city_id, city, state, live_at, live_position, boosted_until, boost_periods)
         select
           gen_random_uuid(), owner_id, is_teen(birth_date, time_zone), question, $2, 1, audience,
           case audience when 'circle' then $3::uuid end, city_id, city, 'live', now(),
           nextval('ask_live_positions'), upper(boost), coalesce(multirange(boost), '{}')
         from json_to_recordset($1) as ask (owner_id uuid, audience text, boost_offset interval, question text)
         join users on users.id = owner_id
         left join tstzrange(now() + boost_offset, now() + boost_offset + '1 hour') boost
           on boost_offset is not null
         returning *)
       insert into votes (id, ask_id, ask_position, voter_id, choice)
       select id, id, live_position, $4, 'yes' from new_asks where question = 'voted'`,
      [JSON.stringify(asks), photoId, circle.id, viewer.id],
    );
  }

  const asksArbitrary = fc.array(askArbitrary, { minLength: 150, maxLength: 400 });
  const property = fc.asyncProperty(asksArbitrary, async (asks) => {
    await replaceAsks(asks);
    for (const tab of feedTabs) {
      const expectedAsks = await world.query(
        `select id from asks where ${tabConditions[tab]} and get_ask_access($1, id) = 'ask'
         order by boost_periods @> now() desc, live_position desc`,
        [viewer.id],
      );
      const ids = await listRemainingIds(await viewer.api.listFeed({ tab }), tab);
      expect(ids).toEqual(expectedAsks.map(({ id }) => id));
    }
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 4, endOnFailure: true });
});
