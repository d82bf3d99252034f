import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { abusiveText, insertMembers, listNotifications } from '../support/circles';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, friend, circleId;

beforeEach(async () => {
  [owner, friend] = await world.createUsers(2);
  await world.insertFriendship(owner, friend);
  circleId = randomUUID();
  await owner.api.createCircle({ id: circleId, name: 'June wedding' });
});

const inviteUser = (user) => owner.api.inviteMember({ circleId, userId: user.id });
const listInvitations = async (user) => (await user.api.listCircleInvitations()).items;

async function addMember(user) {
  if (user !== friend) await world.insertFriendship(owner, user);
  await inviteUser(user);
  await user.api.joinCircle({ circleId });
  return user;
}

describe('creating', () => {
  test('a repeat gets the first circle', async () => {
    await owner.api.createCircle({ id: circleId, name: 'Another name' });
    expect((await owner.api.listCircles()).items).toMatchObject([
      { id: circleId, name: 'June wedding', ownerId: owner.id, role: 'owner', memberCount: 1 },
    ]);
  });

  test("another user's id is refused", async () => {
    const creation = friend.api.createCircle({ id: circleId, name: 'Mine' });
    await expect(creation).rejects.toMatchObject({ code: 'id_in_use' });
  });

  test.each(['  ', 'x'.repeat(41), abusiveText])('the name "%s" is refused', async (name) => {
    const refusal = { code: 'invalid_input' };
    await expect(owner.api.createCircle({ id: randomUUID(), name })).rejects.toMatchObject(refusal);
    await expect(owner.api.renameCircle({ circleId, name })).rejects.toMatchObject(refusal);
  });

  test("a user's 101st circle is refused", async () => {
    await world.query(
      `with new_circles as (
         insert into circles (id, owner_id, name)
         select gen_random_uuid(), $1, 'Bulk' from generate_series(1, 99) returning id)
       insert into circle_members (circle_id, user_id, role) select id, $1, 'owner' from new_circles`,
      [owner.id],
    );
    const creation = owner.api.createCircle({ id: randomUUID(), name: 'One more' });
    await expect(creation).rejects.toMatchObject({ code: 'too_many_circles' });
  });
});

describe('invitations', () => {
  test('a repeated invitation notifies the friend once', async () => {
    await Promise.all([inviteUser(friend), inviteUser(friend)]);
    expect(await listNotifications(friend, 'circle_')).toMatchObject([
      { title: 'Test User invited you to June wedding', link: '/circles' },
    ]);
  });

  test('a repeated join adds one member', async () => {
    await addMember(friend);
    expect(await friend.api.joinCircle({ circleId })).toMatchObject({
      role: 'member',
      memberCount: 2,
      invitationCount: 0,
    });
  });

  test('each join notifies the owner', async () => {
    await addMember(friend);
    await addMember(await world.createUser({ displayName: 'Omar' }));
    expect(await listNotifications(owner, 'circle_')).toMatchObject([
      { body: 'Omar joined.' },
      { body: 'Test User joined.' },
    ]);
  });

  test('only a friend can be invited', async () => {
    const stranger = await world.createUser();
    await expect(inviteUser(stranger)).rejects.toMatchObject({ code: 'invitee_not_friend' });
  });

  test('an adult who invites an unknown teen gets the answer for no such user', async () => {
    const teen = await world.createUser({ age: 15 });
    await expect(inviteUser(teen)).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['is declined', () => friend.api.declineCircleInvitation({ circleId })],
    ['is cancelled', () => owner.api.removeMember({ circleId, userId: friend.id })],
    [
      'outlasts the friendship',
      () => world.query('delete from friendships where user_a = $1', [owner.id]),
    ],
  ])('an invitation that %s leaves nothing behind', async (_, endInvitation) => {
    await inviteUser(friend);
    await endInvitation();

    await expect(friend.api.joinCircle({ circleId })).rejects.toMatchObject({ code: 'not_found' });
    expect(await listInvitations(friend)).toEqual([]);
    expect(await listNotifications(friend, 'circle_')).toEqual([]);
    expect(await owner.api.getCircle({ circleId })).toMatchObject({ invitationCount: 0 });
  });

  test('20 invitations racing for the last seat fill exactly one', async () => {
    await insertMembers(world, circleId, 98);
    const candidates = (await world.insertUsers(20)).map((id) => ({ id }));
    await Promise.all(candidates.map((candidate) => world.insertFriendship(owner, candidate)));

    const results = await Promise.allSettled(candidates.map(inviteUser));

    const messages = results.flatMap(({ reason }) => reason?.message ?? []);
    expect(messages).toEqual(Array(19).fill('Circle is full (100).'));
    expect(await owner.api.getCircle({ circleId })).toMatchObject({
      memberCount: 99,
      invitationCount: 1,
    });
  });

  test('the person invited to the last seat can join', async () => {
    await insertMembers(world, circleId, 98);
    await inviteUser(friend);
    expect(await friend.api.joinCircle({ circleId })).toMatchObject({ memberCount: 100 });
  });

  test('a teen member is told once when adults who are not their friends join later', async () => {
    const teen = await addMember(await world.createUser({ age: 15 }));
    await addMember(friend);
    await addMember(await world.createUser());

    expect(await listNotifications(teen, 'circle_adult_strangers')).toMatchObject([
      { body: "This circle has adults who aren't your friends.", actor: null },
    ]);
  });

  test('an invited teen is told once the circle has an adult who is not their friend', async () => {
    const teen = await world.createUser({ age: 15 });
    await world.insertFriendship(teen, owner);
    await inviteUser(teen);
    expect(await listInvitations(teen)).toMatchObject([{ hasAdultStrangers: false }]);

    await addMember(friend);
    expect(await listInvitations(teen)).toMatchObject([{ hasAdultStrangers: true }]);
  });

  test('only the owner sees who is invited', async () => {
    const member = await addMember(await world.createUser());
    await inviteUser(friend);
    expect((await owner.api.listCircleMembers({ circleId })).invitees).toMatchObject([
      { id: friend.id },
    ]);
    expect((await member.api.listCircleMembers({ circleId })).invitees).toEqual([]);
  });
});

describe('ownership', () => {
  test.each([
    'inviteMember',
    'removeMember',
    'removeHiddenMembers',
    'renameCircle',
    'deleteCircle',
  ])('a member cannot call %s', async (name) => {
    await addMember(friend);
    const request = friend.api[name]({ circleId, userId: owner.id, name: 'Mine now' });
    await expect(request).rejects.toMatchObject({ code: 'not_circle_owner' });
  });

  test.each([
    ['leaves', () => owner.api.leaveCircle({ circleId })],
    ['deletes their account', () => owner.api.deleteAccount()],
  ])('when the owner %s, the longest-standing member takes over', async (_, removeOwner) => {
    await addMember(friend);
    await addMember(await world.createUser());

    await removeOwner();

    expect(await friend.api.getCircle({ circleId })).toMatchObject({
      ownerId: friend.id,
      role: 'owner',
      memberCount: 2,
    });
    expect(await listNotifications(friend, 'circle_ownership')).toHaveLength(1);
  });

  test('a circle that everyone leaves at once is deleted', async () => {
    const members = [owner, await addMember(friend), await addMember(await world.createUser())];
    await Promise.all(members.map(({ api }) => api.leaveCircle({ circleId })));
    expect(await world.query('select from circles where id = $1', [circleId])).toEqual([]);
  });

  test('the owner can remove a member who has blocked them', async () => {
    await addMember(friend);
    await addMember(await world.createUser());
    await world.insertBlock(friend, owner);
    expect(await owner.api.listCircleMembers({ circleId })).toMatchObject({ hiddenCount: 1 });

    await owner.api.removeHiddenMembers({ circleId });

    expect((await friend.api.listCircles()).items).toEqual([]);
    expect(await owner.api.getCircle({ circleId })).toMatchObject({ memberCount: 2 });
  });
});

describe('asks', () => {
  let ask;

  beforeEach(async () => {
    await addMember(friend);
    ask = await world.createAsk(friend, { audience: 'circle', circleId });
  });

  test('the circle lists a live ask, and notifies the other members', async () => {
    expect((await owner.api.listCircleAsks({ circleId })).items).toMatchObject([{ id: ask.id }]);
    expect(await listNotifications(owner, 'circle_ask')).toMatchObject([{ askId: ask.id }]);
    expect(await listNotifications(friend, 'circle_ask')).toEqual([]);
  });

  test("a member is told when the circle's deletion closes their ask", async () => {
    await owner.api.deleteCircle({ circleId });
    expect(await listNotifications(friend, 'ask_closed')).toMatchObject([{ askId: ask.id }]);
  });

  test("an ask that races its owner's removal does not stay live", async () => {
    const photoAId = await world.uploadPhoto(friend);
    const postAsk = () => world.createAsk(friend, { photoAId, audience: 'circle', circleId });
    await Promise.allSettled([
      ...Array.from({ length: 4 }, postAsk),
      owner.api.removeMember({ circleId, userId: friend.id }),
      ...Array.from({ length: 4 }, postAsk),
    ]);

    const { items } = await friend.api.listOwnAsks({});
    expect(items.filter(({ state }) => state === 'live')).toEqual([]);
  });

  test("a deleted circle's ask closes and stays with its owner alone", async () => {
    await world.castVote(owner, ask);
    await owner.api.deleteCircle({ circleId });

    expect(await friend.api.getAsk({ askId: ask.id })).toMatchObject({
      state: 'closed',
      countYes: 1,
    });
    await expect(owner.api.getAsk({ askId: ask.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a leaver's unscreened ask stays hidden from the circle", async () => {
    const { id: askId } = await world.createAsk(friend, {
      audience: 'circle',
      circleId,
      verdict: 'unsure',
    });
    await friend.api.leaveCircle({ circleId });
    await expect(owner.api.getAsk({ askId })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a leaver's ask closes, and other asks stay live", async () => {
    await world.createAsk(owner, { audience: 'circle', circleId });
    await friend.api.leaveCircle({ circleId });

    expect((await owner.api.listCircleAsks({ circleId })).items).toMatchObject([
      { ownerId: owner.id, state: 'live' },
      { ownerId: friend.id, state: 'closed' },
    ]);
  });
});
