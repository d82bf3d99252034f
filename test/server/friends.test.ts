import { limits } from '@pov/contract';
import { describe, expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

const addFriend = (user, other) => user.api.addFriend({ username: other.username });
const removeFriend = (user, other) => user.api.removeFriend({ userId: other.id });
const getPerson = (user, other) => user.api.getPerson({ username: other.username });
const listIds = ({ items }) => items.map(({ id }) => id);
const listFriendIds = async (user) => listIds(await user.api.listFriends({}));
const listRequestIds = async (user, direction) =>
  listIds(await user.api.listFriendRequests({ direction }));
const listNotifications = async (user) => (await user.api.listNotifications({})).items;

async function listNotifiedIds(ask) {
  const query = 'select user_id from notifications where ask_id = $1 order by user_id';
  return (await world.query(query, [ask.id])).map((row) => row.user_id);
}

/** `user` is the requester of each. Returns the other users' ids. */
async function insertFriendships(user, count, state = 'accepted') {
  const userIds = await world.insertUsers(count);
  await world.query(
    'insert into friendships (user_a, user_b, state) select $1, unnest($2::uuid[]), $3',
    [user.id, userIds, state],
  );
  return userIds;
}

describe('requests', () => {
  test('a request is outgoing for its sender and incoming for its recipient', async () => {
    const [sender, recipient] = await world.createUsers(2);

    await sender.api.addFriend({ username: ` @${recipient.username.toUpperCase()} ` });

    expect(await listRequestIds(sender, 'outgoing')).toEqual([recipient.id]);
    expect(await listRequestIds(recipient, 'incoming')).toEqual([sender.id]);
    expect(await recipient.api.countFriends()).toEqual({ friendCount: 0, incomingCount: 1 });
  });

  test('a repeated request notifies once and accepts nothing', async () => {
    const [sender, recipient] = await world.createUsers(2);

    await Promise.all(Array.from({ length: 5 }, () => addFriend(sender, recipient)));

    expect(await listFriendIds(sender)).toEqual([]);
    expect(await listNotifications(recipient)).toMatchObject([
      { type: 'friend_request', link: `/users/${sender.username}` },
    ]);
  });

  test('accepting makes both friends and notifies the sender', async () => {
    const [sender, recipient] = await world.createUsers(2);
    await addFriend(sender, recipient);

    expect(await addFriend(recipient, sender)).toMatchObject({ relationship: 'friend' });

    expect(await listFriendIds(sender)).toEqual([recipient.id]);
    expect(await listFriendIds(recipient)).toEqual([sender.id]);
    expect(await listNotifications(sender)).toMatchObject([{ type: 'friend_accepted' }]);
  });

  test('two people who request each other at once become friends', async () => {
    const [user, ...others] = await world.createUsers(7);

    await Promise.all(others.flatMap((other) => [addFriend(user, other), addFriend(other, user)]));

    expect(await user.api.countFriends()).toEqual({ friendCount: 6, incomingCount: 0 });
  });

  test.each([
    ['declining', (sender, recipient) => removeFriend(recipient, sender)],
    ['cancelling', (sender, recipient) => removeFriend(sender, recipient)],
  ])('%s leaves no request and no notification', async (_, endRequest) => {
    const [sender, recipient] = await world.createUsers(2);
    await addFriend(sender, recipient);

    await endRequest(sender, recipient);

    expect(await getPerson(sender, recipient)).toMatchObject({ relationship: 'none' });
    expect(await listNotifications(sender)).toEqual([]);
    expect(await listNotifications(recipient)).toEqual([]);
  });

  test("one's own username is refused", async () => {
    const user = await world.createUser();
    await expect(addFriend(user, user)).rejects.toMatchObject({ code: 'own_username' });
  });

  test('a suspended user leaves the lists and the counts', async () => {
    const [user, friend, requester] = await world.createUsers(3);
    await world.insertFriendship(user, friend);
    await addFriend(requester, user);

    await world.query(`update users set status = 'suspended' where id = any ($1)`, [
      [friend.id, requester.id],
    ]);

    expect(await listFriendIds(user)).toEqual([]);
    expect(await listRequestIds(user, 'incoming')).toEqual([]);
    expect(await user.api.countFriends()).toEqual({ friendCount: 0, incomingCount: 0 });
  });

  test("a removed friend loses a friends' ask at once, on an open socket too", async () => {
    const [owner, friend] = await world.createUsers(2);
    await world.insertFriendship(owner, friend);
    const ask = await world.createAsk(owner, { audience: 'friends' });
    await world.castVote(friend, ask);
    const socket = await world.connectSocket(friend);
    expect(await socket.subscribe(`tally_${ask.id}`)).toBe(true);

    await removeFriend(owner, friend);

    await socket.waitForEvent('subscription.denied');
    await expect(friend.api.getAsk({ askId: ask.id })).rejects.toMatchObject({ status: 404 });
  });
});

describe('teens', () => {
  const readRefusal = (request) =>
    request.catch(({ status, code, message }) => ({ status, code, message }));

  test.each([
    ['requests', addFriend],
    ['looks up', getPerson],
  ])('an adult who %s a teen gets the answer for an unknown username', async (_, sendRequest) => {
    const [adult, teen] = await Promise.all([world.createUser(), world.createUser({ age: 15 })]);

    const refusal = await readRefusal(sendRequest(adult, teen));

    expect(refusal.status).toBe(404);
    expect(refusal).toEqual(await readRefusal(sendRequest(adult, { username: 'nobody' })));
  });

  test('sharing a circle does not let an adult request a teen', async () => {
    const [adult, teen] = await Promise.all([world.createUser(), world.createUser({ age: 15 })]);
    await world.insertCircle(adult, [teen]);

    await expect(addFriend(adult, teen)).rejects.toMatchObject({ code: 'no_such_user' });
  });

  test("an adult can accept a teen's request", async () => {
    const [adult, teen] = await Promise.all([world.createUser(), world.createUser({ age: 15 })]);
    await addFriend(teen, adult);

    expect(await addFriend(adult, teen)).toMatchObject({ relationship: 'friend' });
  });

  test('an adult whom a teen removed cannot request them again', async () => {
    const [adult, teen] = await Promise.all([world.createUser(), world.createUser({ age: 15 })]);
    await world.insertFriendship(teen, adult);
    await removeFriend(teen, adult);

    await expect(addFriend(adult, teen)).rejects.toMatchObject({ code: 'no_such_user' });
  });

  test('a teen can request another teen', async () => {
    const [teen, otherTeen] = await world.createUsers(2, { age: 15 });
    expect(await addFriend(teen, otherTeen)).toMatchObject({ relationship: 'outgoing' });
  });
});

describe('limits', () => {
  test('a person who keeps declining can be asked three times only', async () => {
    const [sender, recipient] = await world.createUsers(2);
    for (let attempt = 0; attempt < 3; attempt++) {
      await addFriend(sender, recipient);
      await removeFriend(recipient, sender);
    }

    await expect(addFriend(sender, recipient)).rejects.toMatchObject({
      code: 'repeated_request_limit',
    });
    expect(await addFriend(recipient, sender)).toMatchObject({ relationship: 'outgoing' });
  });

  test('the request after the daily limit is refused', async () => {
    const [sender, lastRecipient, excessRecipient] = await world.createUsers(3);
    const recipients = await world.query('select username from users where id = any ($1)', [
      await world.insertUsers(limits.friendRequestsPerDay - 1),
    ]);
    await Promise.all(recipients.map((recipient) => addFriend(sender, recipient)));

    await addFriend(sender, lastRecipient);
    await expect(addFriend(sender, excessRecipient)).rejects.toMatchObject({
      code: 'daily_request_limit',
    });
  });

  test('a user with too many open requests cannot send another', async () => {
    const [sender, recipient] = await world.createUsers(2);
    await insertFriendships(sender, limits.openFriendRequests, 'requested');

    await expect(addFriend(sender, recipient)).rejects.toMatchObject({
      code: 'too_many_open_requests',
    });
  });

  test('concurrent accepts stop at the friend limit', async () => {
    const [user, ...requesters] = await world.createUsers(4);
    await insertFriendships(user, limits.friends - 1);
    await Promise.all(requesters.map((requester) => addFriend(requester, user)));

    const results = await Promise.allSettled(requesters.map((other) => addFriend(user, other)));

    const outcomes = results.map(({ value, reason }) => value?.relationship ?? reason.code);
    expect(outcomes.sort()).toEqual(['friend', 'friend_list_full', 'friend_list_full']);
  });
});

describe('the friend list', () => {
  async function createUserWithFriends(displayNames) {
    const user = await world.createUser();
    for (const displayName of displayNames) {
      await world.insertFriendship(user, await world.createUser({ displayName }));
    }
    return user;
  }
  const listNames = async (user, q) =>
    (await user.api.listFriends({ q })).items.map(({ displayName }) => displayName);

  test('is in order of name, whatever the case and accents', async () => {
    const user = await createUserWithFriends(['Zara', 'Élodie', 'bea', 'Finn']);
    expect(await listNames(user)).toEqual(['bea', 'Élodie', 'Finn', 'Zara']);
  });

  test.each([
    ['ELO', ['Élodie']],
    ['%', ['100% Finn']],
  ])('searched for "%s" gives %j', async (search, expectedNames) => {
    const user = await createUserWithFriends(['Élodie', '100% Finn']);
    expect(await listNames(user, search)).toEqual(expectedNames);
  });

  test('pages 1,200 friends of one name without a repeat or a gap', async () => {
    const user = await world.createUser();
    const friendIds = await insertFriendships(user, 1200);

    const listedIds = [];
    let cursor;
    do {
      const page = await user.api.listFriends({ cursor });
      listedIds.push(...listIds(page));
      cursor = page.cursor;
    } while (cursor);

    expect(listedIds.sort()).toEqual(friendIds.sort());
  });
});

describe('asking friends first', () => {
  test("friends are notified when a friends' ask goes live, and not while it is pending", async () => {
    const [owner, friend] = await world.createUsers(2);
    await world.insertFriendship(owner, friend);
    const photoAId = await world.uploadPhoto(owner, 'unsure');
    const ask = await world.createAsk(owner, { audience: 'friends', photoAId });
    expect(await listNotifications(friend)).toEqual([]);

    await world.query(`update photos set state = 'approved' where id = $1`, [photoAId]);

    expect(await listNotifications(friend)).toMatchObject([
      { type: 'friend_ask', link: `/asks/${ask.id}`, body: expect.stringContaining(ask.question) },
    ]);
  });

  test('each of 450 friends is notified once', async () => {
    const owner = await world.createUser();
    const friendIds = await insertFriendships(owner, 450);

    const ask = await world.createAsk(owner, { audience: 'friends' });
    await world.waitForJobs();

    expect(await listNotifiedIds(ask)).toEqual(friendIds.toSorted());
  });

  test('a repeat of the job notifies nobody again', async () => {
    const owner = await world.createUser();
    const friendIds = await insertFriendships(owner, 2);
    const ask = await world.createAsk(owner, { audience: 'friends' });

    await world.query('select notify_friends($1, $2)', [ask.id, friendIds]);

    expect(await listNotifiedIds(ask)).toEqual(friendIds.toSorted());
  });

  test('an ask to everyone notifies no friend', async () => {
    const [owner, friend] = await world.createUsers(2);
    await world.insertFriendship(owner, friend);

    await world.createAsk(owner);

    expect(await listNotifications(friend)).toEqual([]);
  });
});

test('a profile lists only the live asks that its viewer may see', async () => {
  const [owner, stranger] = await world.createUsers(2);
  const publicAsk = await world.createAsk(owner);
  await world.createAsk(owner, { audience: 'friends' });
  await world.createAsk(owner, { verdict: 'unsure' });

  expect(listIds(await stranger.api.listPersonAsks({ userId: owner.id }))).toEqual([publicAsk.id]);
});
