import { randomUUID } from 'node:crypto';
import type { ApiClient, Ask, ChatMessage, Choice, Input, User } from '@pov/contract';
import type { DemoName } from './demoPeople';
import { renderPicture, type Picture } from './pictures/renderPicture';

export type DemoUser = User & { api: ApiClient };

/** What each step of the seed works with. Everything goes through the real API. */
export interface Demo {
  people: Record<DemoName, DemoUser>;
  /** Adults who only vote. */
  crowd: DemoUser[];
  databaseUrl: string;
  /** Photos uploaded while this is false wait for a moderator. */
  screening: { approvesPhotos: boolean };
  /** Resolves once no job is due or running. */
  waitForJobs: () => Promise<void>;
}

export async function uploadPicture(owner: DemoUser, picture: Picture): Promise<string> {
  return (await owner.api.uploadPhoto(await renderPicture(picture))).id;
}

export async function postAsk(
  owner: DemoUser,
  question: string,
  [pictureA, pictureB]: [Picture, Picture?],
  fields: Partial<Input<'createAsk'>> = {},
): Promise<Ask> {
  const [photoAId, photoBId] = await Promise.all([
    uploadPicture(owner, pictureA),
    pictureB && uploadPicture(owner, pictureB),
  ]);
  return owner.api.createAsk({
    id: randomUUID(),
    question,
    photoAId,
    photoBId,
    duration: '1w',
    audience: 'everyone',
    ...fields,
  });
}

export async function castVote(
  voter: DemoUser,
  ask: Ask,
  choice: Choice,
  reason?: string,
): Promise<void> {
  await voter.api.castVote({ id: randomUUID(), askId: ask.id, choice, reason });
}

export async function createFriendship(requester: DemoUser, recipient: DemoUser): Promise<void> {
  await requester.api.addFriend({ username: recipient.username });
  await recipient.api.addFriend({ username: requester.username });
}

/** Returns the circle's id. */
export async function createCircle(
  owner: DemoUser,
  name: string,
  members: DemoUser[],
): Promise<string> {
  const { id: circleId } = await owner.api.createCircle({ id: randomUUID(), name });
  for (const member of members) {
    await owner.api.inviteMember({ circleId, userId: member.id });
    await member.api.joinCircle({ circleId });
  }
  return circleId;
}

export function sendMessage(
  circleId: string,
  author: DemoUser,
  body: string,
  quoted?: ChatMessage,
): Promise<ChatMessage> {
  return author.api.sendMessage({ circleId, id: randomUUID(), body, replyToId: quoted?.id });
}
