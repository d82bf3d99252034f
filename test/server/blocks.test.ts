import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

const blockUser = (user, other) => user.api.blockUser({ userId: other.id });
const unblockUser = (user, other) => user.api.unblockUser({ userId: other.id });
const addFriend = (user, other) => user.api.addFriend({ username: other.username });
const getPerson = (user, other) => user.api.getPerson({ username: other.username });
const listBlockedUsers = async (user) => (await user.api.listBlockedUsers({})).items;
const listFriendships = (user) =>
  world.query('select state from friendships where $1 in (user_a, user_b)', [user.id]);

test('a repeated block is listed once, with no city, and to the blocker alone', async () => {
  const [blocker, blocked] = await world.createUsers(2);

  await Promise.all([blockUser(blocker, blocked), blockUser(blocker, blocked)]);

  const { id, displayName, username } = blocked;
  expect(await listBlockedUsers(blocker)).toEqual([{ id, displayName, username }]);
  expect(await listBlockedUsers(blocked)).toEqual([]);
});

test.each([
  ['a friendship', (blocker, blocked) => world.insertFriendship(blocked, blocker)],
  ['an incoming request', (blocker, blocked) => addFriend(blocked, blocker)],
  ['an outgoing request', (blocker, blocked) => addFriend(blocker, blocked)],
])('a block ends %s, and unblocking does not restore it', async (_, connectUsers) => {
  const [blocker, blocked] = await world.createUsers(2);
  await connectUsers(blocker, blocked);

  await blockUser(blocker, blocked);
  await unblockUser(blocker, blocked);

  expect(await getPerson(blocker, blocked)).toMatchObject({ relationship: 'none' });
});

test('neither side of a block can find or request the other', async () => {
  const [blocker, blocked] = await world.createUsers(2);
  await blockUser(blocker, blocked);

  for (const [user, other] of [
    [blocker, blocked],
    [blocked, blocker],
  ]) {
    await expect(getPerson(user, other)).rejects.toMatchObject({ code: 'not_found' });
    await expect(addFriend(user, other)).rejects.toMatchObject({ code: 'no_such_user' });
  }
});

test("a block ends both sides' open subscriptions", async () => {
  const [blocker, blocked] = await world.createUsers(2);
  const [blockerSocket, blockedSocket] = await Promise.all(
    [blocker, blocked].map(world.connectSocket),
  );
  const blockerTopic = `ask_${(await world.createAsk(blocker)).id}`;
  const blockedTopic = `ask_${(await world.createAsk(blocked)).id}`;
  expect(await blockerSocket.subscribe(blockedTopic)).toBe(true);
  expect(await blockedSocket.subscribe(blockerTopic)).toBe(true);

  await blockUser(blocker, blocked);

  expect(await blockerSocket.waitForEvent('subscription.denied')).toMatchObject({
    topic: blockedTopic,
  });
  expect(await blockedSocket.waitForEvent('subscription.denied')).toMatchObject({
    topic: blockerTopic,
  });
});

test("a blocked voter's vote still counts, and its reason is hidden", async () => {
  const [owner, voter] = await world.createUsers(2);
  const ask = await world.createAsk(owner);
  await world.castVote(voter, ask, 'yes', { reason: 'Great colour' });

  await blockUser(owner, voter);

  expect(await owner.api.getAsk({ askId: ask.id })).toMatchObject({ countYes: 1 });
  expect((await owner.api.listReasons({ askId: ask.id })).items).toEqual([]);
});

test("a user who blocks back stays hidden after the other's unblock", async () => {
  const [firstBlocker, secondBlocker] = await world.createUsers(2);
  await blockUser(firstBlocker, secondBlocker);
  await blockUser(secondBlocker, firstBlocker);

  await unblockUser(firstBlocker, secondBlocker);

  await expect(getPerson(firstBlocker, secondBlocker)).rejects.toMatchObject({ status: 404 });
});

test("an adult learns nothing by blocking a teen stranger's id", async () => {
  const [adult, teen] = await Promise.all([world.createUser(), world.createUser({ age: 15 })]);

  await expect(blockUser(adult, teen)).rejects.toMatchObject({ code: 'not_found' });
  await expect(blockUser(adult, { id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  expect(await listBlockedUsers(adult)).toEqual([]);
});

test('blocking oneself is refused', async () => {
  const user = await world.createUser();
  await expect(blockUser(user, user)).rejects.toMatchObject({ code: 'forbidden' });
});

test('an accept that arrives during a block is refused', async () => {
  const [requester, recipient] = await world.createUsers(2);
  await addFriend(requester, recipient);
  const transaction = await beginTransaction(world, requester);
  await transaction.query('select block_user($1)', [recipient.id]);

  const acceptance = addFriend(recipient, requester).catch((error) => error);
  await transaction.waitForBlockedQuery();
  await transaction.commit();

  expect(await acceptance).toMatchObject({ code: 'no_such_user' });
  expect(await listFriendships(requester)).toEqual([]);
});

test.each([
  ['an accept', (blocker, blocked) => addFriend(blocker, blocked)],
  ['a new request', () => {}],
])('a block that arrives during %s undoes it', async (_, prepareUsers) => {
  const [blocker, blocked] = await world.createUsers(2);
  await prepareUsers(blocker, blocked);
  const transaction = await beginTransaction(world, blocked);
  await transaction.query('select add_friend($1)', [blocker.username]);

  const blocking = blockUser(blocker, blocked);
  await transaction.waitForBlockedQuery();
  await transaction.commit();
  await blocking;

  expect(await listFriendships(blocker)).toEqual([]);
});
