import { randomUUID } from 'node:crypto';
import { endpoints } from '@pov/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  abusiveText,
  addCartItem,
  createPoll,
  fetchPhotoStatus,
  listNotifications,
  sendMessage,
} from '../support/circles';
import { sendReport } from '../support/reportTargets';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, author, member, circleId;

beforeEach(async () => {
  [owner, author, member] = await world.createUsers(3);
  circleId = (await world.insertCircle(owner, [author, member])).id;
});

const listCart = async (user) => (await user.api.listCartItems({ circleId })).items;
const listPolls = async (user) => (await user.api.listPolls({ circleId })).items;

async function createContent() {
  const message = await sendMessage(author, circleId);
  const poll = await createPoll(author, circleId);
  const cartItem = await addCartItem(world, author, circleId);
  return { message, poll, cartItem };
}

/** Everything that `user` can read of the circle, as one string. */
async function readCircleAsText(user) {
  const names = [
    'getCircle',
    'listCircleMembers',
    'listMessages',
    'listPolls',
    'listCartItems',
    'listCircleAsks',
  ];
  const responses = await Promise.all(names.map((name) => user.api[name]({ circleId })));
  return JSON.stringify([responses, await user.api.listChats()]);
}

describe('polls', () => {
  let pollId;

  beforeEach(async () => {
    pollId = (await createPoll(author, circleId)).id;
  });

  const setVote = (user, optionIndex) => user.api.setPollVote({ circleId, pollId, optionIndex });

  test('a changed vote moves its count', async () => {
    await Promise.all([setVote(owner, 0), setVote(member, 0)]);
    expect(await setVote(member, 2)).toMatchObject({ voteCounts: [1, 0, 1], myOptionIndex: 2 });
  });

  test('a vote earns no points', async () => {
    await setVote(member, 0);
    expect(await member.api.getMe()).toMatchObject({ points: 0, votesCast: 0 });
  });

  test('a vote cannot be changed after the closing time', async () => {
    await setVote(member, 0);
    await world.query('update circle_polls set closes_at = now() where id = $1', [pollId]);
    await expect(setVote(member, 1)).rejects.toMatchObject({ code: 'poll_closed' });
    expect(await listPolls(member)).toMatchObject([{ isClosed: true, voteCounts: [1, 0, 0] }]);
  });

  test('an option beyond the last is refused', async () => {
    await expect(setVote(member, 3)).rejects.toMatchObject({ code: 'unknown_poll_option' });
  });

  test('a repeat creates one poll and one notification', async () => {
    await createPoll(author, circleId, { id: pollId });
    expect(await listPolls(member)).toHaveLength(1);
    expect(await listNotifications(member, 'circle_poll')).toHaveLength(1);
  });

  test('invalid questions and options are refused', async () => {
    for (const fields of [
      { options: ['Only one'] },
      { options: ['1', '2', '3', '4', '5'] },
      { options: ['Navy', ' navy '] },
      { options: ['Navy', null] },
      { options: ['Navy', abusiveText] },
      { options: undefined },
      { question: abusiveText },
      { duration: 'open' },
    ]) {
      const creation = createPoll(author, circleId, fields);
      await expect(creation, JSON.stringify(fields)).rejects.toMatchObject({
        code: 'invalid_input',
      });
    }
  });

  test('the author can close a poll, and another member cannot', async () => {
    const closing = member.api.closePoll({ circleId, pollId });
    await expect(closing).rejects.toMatchObject({ code: 'not_poll_author' });
    await author.api.closePoll({ circleId, pollId });
    expect(await listPolls(member)).toMatchObject([{ isClosed: true }]);
  });

  test("the owner can delete a member's poll", async () => {
    await owner.api.deletePoll({ circleId, pollId });
    expect(await listPolls(author)).toEqual([]);
  });
});

describe('the cart', () => {
  const resolvePhoto = ({ photoId }, state) =>
    world.query(`select resolve_photo($1, $2, 'screening')`, [photoId, state]);
  const askAboutItem = (user, { photoId }, fields = {}) =>
    world.createAsk(user, { photoAId: photoId, audience: 'circle', circleId, ...fields });

  test('others see an item only once its photo is approved', async () => {
    const item = await addCartItem(world, author, circleId, {
      verdict: 'unsure',
      note: 'Navy, 89',
    });
    expect(await listCart(member)).toEqual([]);
    expect(await listNotifications(member, 'circle_')).toEqual([]);

    await resolvePhoto(item, 'approved');

    const [listedItem] = await listCart(member);
    expect(listedItem).toMatchObject({ note: 'Navy, 89', addedBy: author.id });
    expect(await fetchPhotoStatus(world, listedItem.photoUrl)).toBe(200);
    expect(await listNotifications(member, 'circle_cart_item')).toHaveLength(1);
  });

  test('only its author learns of an item whose photo is rejected', async () => {
    await resolvePhoto(
      await addCartItem(world, author, circleId, { verdict: 'unsure' }),
      'rejected',
    );
    expect(await listCart(owner)).toEqual([]);
    expect(await listNotifications(author, 'circle_cart_rejection')).toHaveLength(1);
  });

  test('each item notifies the other members', async () => {
    await addCartItem(world, author, circleId);
    await addCartItem(world, author, circleId);
    expect(await listNotifications(member, 'circle_cart_item')).toHaveLength(2);
  });

  test('a repeat adds one item', async () => {
    const { id, photoId } = await addCartItem(world, author, circleId);
    await addCartItem(world, author, circleId, { id, photoId });
    expect(await listCart(member)).toHaveLength(1);
  });

  test('an abusive note is refused', async () => {
    const adding = addCartItem(world, author, circleId, { note: abusiveText });
    await expect(adding).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test("another user's photo cannot be added", async () => {
    const adding = addCartItem(world, author, circleId, {
      photoId: await world.uploadPhoto(member),
    });
    await expect(adding).rejects.toMatchObject({ code: 'photo_not_found' });
  });

  test('an item is removed by its author or the owner, and by nobody else', async () => {
    const first = await addCartItem(world, author, circleId);
    const second = await addCartItem(world, author, circleId);
    const removal = member.api.removeCartItem({ circleId, itemId: first.id });
    await expect(removal).rejects.toMatchObject({ code: 'not_cart_item_author' });

    await author.api.removeCartItem({ circleId, itemId: first.id });
    await owner.api.removeCartItem({ circleId, itemId: second.id });
    expect(await listCart(member)).toEqual([]);
  });

  test("a removed item's photo can be neither read nor used by others", async () => {
    await addCartItem(world, author, circleId);
    const [item] = await listCart(member);
    await author.api.removeCartItem({ circleId, itemId: item.id });

    expect(await fetchPhotoStatus(world, item.photoUrl)).toBe(404);
    await expect(askAboutItem(member, item)).rejects.toMatchObject({ code: 'photo_not_found' });
  });

  test('not even its uploader can post a cart photo outside the circle', async () => {
    const item = await addCartItem(world, author, circleId);
    const otherCircleId = (await world.insertCircle(author)).id;
    const refusal = { code: 'photo_not_found' };

    await expect(
      askAboutItem(author, item, { audience: 'everyone', circleId: null }),
    ).rejects.toMatchObject(refusal);
    await expect(askAboutItem(author, item, { circleId: otherCircleId })).rejects.toMatchObject(
      refusal,
    );
    await expect(
      addCartItem(world, author, otherCircleId, { photoId: item.photoId }),
    ).rejects.toMatchObject(refusal);
  });

  test("a block hides a third member's ask that shows the blocked member's photo", async () => {
    const ask = await askAboutItem(owner, await addCartItem(world, author, circleId));
    await member.api.blockUser({ userId: author.id });
    await expect(member.api.getAsk({ askId: ask.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('reporting a cart item hides the asks that show its photo from the reporter', async () => {
    const item = await addCartItem(world, author, circleId);
    const ask = await askAboutItem(owner, item);
    await sendReport(member, { targetType: 'cartItem', id: item.id });
    await expect(member.api.getAsk({ askId: ask.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a leaver loses another member's cart photo, even in their own ask", async () => {
    const ask = await askAboutItem(member, await addCartItem(world, author, circleId));
    expect(await fetchPhotoStatus(world, ask.photoAUrl)).toBe(200);
    await member.api.leaveCircle({ circleId });
    expect(await fetchPhotoStatus(world, ask.photoAUrl)).toBe(404);
  });

  test("a cart photo and the asks that show it go with its uploader's account", async () => {
    const ask = await askAboutItem(member, await addCartItem(world, author, circleId));
    await author.api.deleteAccount();

    expect(await listCart(member)).toEqual([]);
    expect((await member.api.listCircleAsks({ circleId })).items).toEqual([]);
    expect(await fetchPhotoStatus(world, ask.photoAUrl)).toBe(404);
  });
});

describe('access', () => {
  test('a removed member gets 404 from every endpoint of the circle', async () => {
    const { message, poll, cartItem } = await createContent();
    const input = {
      ...{
        circleId,
        messageId: message.id,
        pollId: poll.id,
        itemId: cartItem.id,
        userId: author.id,
      },
      ...{ id: randomUUID(), photoId: await world.uploadPhoto(member), name: 'Name', body: 'Hi' },
      ...{ question: 'Which?', options: ['A', 'B'], duration: '1h', optionIndex: 0 },
      ...{ isMuted: true, kind: 'love' },
    };
    // These two answer 204 to anyone, for any id.
    const idempotentNames = ['leaveCircle', 'declineCircleInvitation'];
    const names = Object.keys(endpoints).filter(
      (name) => endpoints[name].path.startsWith('/circles/') && !idempotentNames.includes(name),
    );
    await owner.api.removeMember({ circleId, userId: member.id });

    expect(names).toContain('listMessages');
    for (const name of names) {
      await expect(member.api[name](input), name).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  test("row-level security hides the circle's rows from a removed member", async () => {
    await createContent();
    const query = `select from circles union all select from circle_members union all select from messages
      union all select from circle_polls union all select from cart_items union all select from photos`;
    expect(await world.queryAs(member, query)).toHaveLength(8);
    await owner.api.removeMember({ circleId, userId: member.id });
    expect(await world.queryAs(member, query)).toEqual([]);
  });

  test("a removed member's photo address stops working", async () => {
    await addCartItem(world, author, circleId);
    const [{ photoUrl }] = await listCart(member);
    await owner.api.removeMember({ circleId, userId: member.id });
    expect(await fetchPhotoStatus(world, photoUrl)).toBe(404);
  });

  test("a removed member's open socket gets nothing more, and cannot subscribe again", async () => {
    const topic = `circle_${circleId}`;
    const socket = await world.connectSocket(member);
    expect(await socket.subscribe(topic)).toBe(true);

    await owner.api.removeMember({ circleId, userId: member.id });
    await createContent();
    await socket.flushEvents();

    const circleEvents = socket.events.filter((event) => JSON.stringify(event).includes(circleId));
    expect(circleEvents.map(({ type }) => type)).toEqual(['subscribed', 'subscription.denied']);
    expect(await socket.subscribe(topic)).toBe(false);
  });

  test.each([
    ['blocker', () => world.insertBlock(member, author)],
    ['blocked member', () => world.insertBlock(author, member)],
  ])('the %s stays in the circle and gets nothing of the other', async (_, insertBlock) => {
    const socket = await world.connectSocket(member);
    await socket.subscribe(`circle_${circleId}`);
    await insertBlock();
    await createContent();
    await socket.flushEvents();

    expect(await readCircleAsText(owner)).toContain(author.id);
    expect(await readCircleAsText(member)).not.toContain(author.id);
    expect(socket.listEvents('message.received')).toEqual([]);
    expect((await member.api.listChats()).items).toMatchObject([{ unreadCount: 0 }]);
    expect(await listNotifications(member, 'circle_')).toEqual([]);
  });

  test.each(['message', 'poll', 'cartItem'])(
    'a reported %s vanishes for its reporter alone',
    async (targetType) => {
      const targetId = (await createContent())[targetType].id;
      await member.api.createReport({
        id: randomUUID(),
        targetType,
        targetId,
        reasonCode: 'other',
      });

      expect(await readCircleAsText(member)).not.toContain(targetId);
      expect(await readCircleAsText(owner)).toContain(targetId);
    },
  );
});

describe('activity', () => {
  test('a poll, a cart item and an ask each reach an open socket', async () => {
    const socket = await world.connectSocket(member);
    await socket.subscribe(`circle_${circleId}`);
    await createContent();
    await world.createAsk(author, { audience: 'circle', circleId });
    await socket.flushEvents();

    const changes = socket.listEvents('resource.changed').filter(({ id }) => id === circleId);
    expect(changes.map(({ resource }) => resource)).toEqual(['polls', 'cart', 'circleAsks']);
  });

  test('a member who muted the circle gets no notification', async () => {
    await member.api.muteCircle({ circleId, isMuted: true });
    await createContent();
    await world.createAsk(author, { audience: 'circle', circleId });

    expect(await listNotifications(owner, 'circle_')).toHaveLength(4);
    expect(await listNotifications(member, 'circle_')).toEqual([]);
  });
});
