import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { addCartItem, createPoll, sendMessage } from './circles';

export async function listTableNames(world) {
  const rows = await world.query(`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'p') and relnamespace::regnamespace::text !~ '^pg_|^information_schema$'
    order by name`);
  return rows.map(({ name }) => name);
}

/** The tables in which some row, read as text, contains one of `terms`. */
export async function searchTables(world, terms) {
  const selects = (await listTableNames(world)).map(
    (name) =>
      `select '${name}' as name where exists (select from ${name} found where found::text ilike any ($1))`,
  );
  const rows = await world.query(selects.join(' union all '), [terms.map((term) => `%${term}%`)]);
  return rows.map(({ name }) => name).sort();
}

export async function searchPhotoStore(world, photoIds) {
  const keys = await readdir(join(world.directory, 'photos'));
  return keys.filter((key) => photoIds.some((photoId) => key.includes(photoId)));
}

export function reportTarget(reporter, targetType, targetId, fields = {}) {
  return reporter.api.createReport({
    id: randomUUID(),
    targetType,
    targetId,
    reasonCode: 'spam',
    ...fields,
  });
}

/** A user whose name, username and email all hold `marker`, which occurs nowhere else. */
export async function createMarkedUser(world, fields = {}) {
  // Consonants alone, so that no marker reads as a word or a phone number.
  const marker = `zq${randomUUID()
    .slice(-10)
    .replace(/./g, (digit) => 'bdjlmnpqrtvwzhjq'[parseInt(digit, 16)])}`;
  const user = await world.createUser({
    contact: `${marker}@example.com`,
    displayName: marker,
    username: marker,
    ...fields,
  });
  return { ...user, marker };
}

/** `user` posts one of everything, with their marker in each text. */
async function postContent(world, user, circleId) {
  const text = `Nice ${user.marker}`;
  const [ask, decidedAsk, cartItem, message, poll] = await Promise.all([
    world.createAsk(user, { question: text, kind: 'ab' }),
    world.createAsk(user, { question: text }),
    addCartItem(world, user, circleId, { note: text }),
    sendMessage(user, circleId, text),
    createPoll(user, circleId, { question: text }),
    world.createAsk(user, { question: text, verdict: 'rejected' }),
    world.createAsk(user, { question: text, verdict: 'unsure' }),
    world.uploadPhoto(user),
    user.api.registerPushDevice({ token: user.marker }),
  ]);
  return { ask, decidedAsk, cartItem, message, poll };
}

/** `user` responds to each thing that `author` posted. */
async function respondToContent(world, user, author, circleId) {
  const text = `Nice ${user.marker}`;
  const { ask, decidedAsk, message, poll } = author.content;
  await world.castVote(user, ask, 'a', { reason: text });
  await world.castVote(user, decidedAsk, 'yes');
  await author.api.decideAsk({ askId: decidedAsk.id, decision: 'yes' });
  await sendMessage(user, circleId, text, { replyToId: message.id });
  await user.api.setReaction({ circleId, messageId: message.id, kind: 'love' });
  await user.api.setPollVote({ circleId, pollId: poll.id, optionIndex: 0 });

  const requestId = randomUUID();
  await world.query(`update users set is_pro = true where id = $1`, [user.id]);
  await world.query(`select add_points($1, 100, 'vote', gen_random_uuid())`, [author.id]);
  await author.api.spendPoints({ id: requestId, kind: 'pro', askId: ask.id, proId: user.id });
  await user.api.answerProRequest({ requestId, verdict: 'a', note: text });
}

/** `user` invites one new person to the circle, and gets a friend request from another. */
async function createOpenRequests(world, user, circleId) {
  const [invitee, requester] = await world.createUsers(2, { age: 15 });
  await requester.api.addFriend({ username: user.username });
  await world.insertFriendship(user, invitee);
  await user.api.inviteMember({ circleId, userId: invitee.id });
}

/** `user` files a report that is dismissed, and is reported, suspended and restored. */
async function createModerationHistory(world, user) {
  const [reported, reporter] = await world.createUsers(2, { age: 15 });
  const { api } = await world.createModerator();
  const note = `About ${user.marker}`;

  async function decideReport(receipt, action) {
    const { caseId } = await api.findCase(receipt);
    await api.decideCase({
      caseId,
      action,
      reasonCode: 'spam',
      note: action === 'suspend' ? note : undefined,
    });
  }
  await decideReport(await reportTarget(user, 'user', reported.id, { note }), 'dismiss');
  await decideReport(await reportTarget(reporter, 'user', user.id, { note }), 'suspend');
  await api.changeSuspension({ id: randomUUID(), userId: user.id, action: 'unsuspend', note });
}

/**
 * Two friends who have used every feature with each other. `user` is a teen and owns their circle.
 * A test in dataInventory.test.ts fails unless this leaves a row of `user` in each table of user data.
 */
export async function createActiveFriends(world) {
  const user = await createMarkedUser(world, { age: 16 });
  const friend = await createMarkedUser(world, { age: 41 });
  await createModerationHistory(world, user);
  await user.api.addFriend({ username: friend.username });
  await friend.api.addFriend({ username: user.username });
  await user.api.updateMe({ timeZone: 'Europe/Paris' });

  const { id: circleId } = await user.api.createCircle({ id: randomUUID(), name: 'Outfits' });
  await user.api.inviteMember({ circleId, userId: friend.id });
  await friend.api.joinCircle({ circleId });

  user.content = await postContent(world, user, circleId);
  friend.content = await postContent(world, friend, circleId);
  await respondToContent(world, user, friend, circleId);
  await respondToContent(world, friend, user, circleId);
  await createOpenRequests(world, user, circleId);
  return { user, friend, circleId };
}
