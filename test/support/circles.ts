import { randomUUID } from 'node:crypto';

export const abusiveText = 'fuck you';

export function sendMessage(user, circleId, body = 'Hello', fields = {}) {
  return user.api.sendMessage({ circleId, id: randomUUID(), body, ...fields });
}

export function createPoll(user, circleId, fields = {}) {
  return user.api.createPoll({
    circleId,
    id: randomUUID(),
    question: 'Which colour?',
    options: ['Navy', 'Sage', 'Blush'],
    duration: '1d',
    ...fields,
  });
}

export async function addCartItem(world, user, circleId, { verdict = 'approved', ...fields } = {}) {
  const photoId = fields.photoId ?? (await world.uploadPhoto(user, verdict));
  return user.api.addCartItem({ circleId, id: randomUUID(), photoId, ...fields });
}

/** Adds `count` members who have no session. */
export async function insertMembers(world, circleId, count) {
  await world.query(
    'insert into circle_members (circle_id, user_id) select $1, unnest($2::uuid[])',
    [circleId, await world.insertUsers(count)],
  );
}

/** Adds the messages "Message 1" to "Message <count>", oldest first. */
export function insertMessages(world, author, circleId, count) {
  return world.query(
    `insert into messages (id, circle_id, author_id, body)
     select gen_random_uuid(), $1, $2, 'Message ' || number from generate_series(1, $3) number`,
    [circleId, author.id, count],
  );
}

export async function listNotifications(user, type) {
  const { items } = await user.api.listNotifications({});
  return items.filter((notification) => notification.type.startsWith(type));
}

export async function fetchPhotoStatus(world, photoUrl) {
  const response = await fetch(world.serverUrl + photoUrl);
  await response.arrayBuffer();
  return response.status;
}
