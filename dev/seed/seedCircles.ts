import { randomUUID } from 'node:crypto';
import type { CartItem } from '@pov/contract';
import {
  castVote,
  createCircle,
  sendMessage,
  uploadPicture,
  type Demo,
  type DemoUser,
} from './Demo';
import { drawBag } from './pictures/accessories';
import { drawDress } from './pictures/clothes';
import type { Picture } from './pictures/renderPicture';

async function seedCart(circleId: string, { people, waitForJobs }: Demo): Promise<void> {
  const { sam, maya, lena, priya } = people;
  async function addItem(author: DemoUser, note: string, picture: Picture): Promise<CartItem> {
    const photoId = await uploadPicture(author, picture);
    return author.api.addCartItem({ circleId, id: randomUUID(), photoId, note });
  }

  await addItem(sam, 'Sage midi, 79', drawDress('#8FA98B', '#F1E4D8', '#FFF8EC'));
  await addItem(maya, 'For the evening?', drawBag('#B5673A', '#DCE3EA'));
  const red = await addItem(priya, 'Red floral, 95', drawDress('#C2413F', '#E9E4DC', '#FBE3D0'));
  const navy = await addItem(lena, 'Navy floral, 89', drawDress('#22345C', '#D5DEDC', '#F3D9A4'));
  await waitForJobs();

  const ask = await maya.api.createAsk({
    id: randomUUID(),
    question: 'Navy or red for all of us?',
    photoAId: navy.photoId,
    photoBId: red.photoId,
    duration: '1w',
    audience: 'circle',
    circleId,
  });
  await castVote(lena, ask, 'a', 'Easier to wear again');
  await castVote(priya, ask, 'b', 'It will glow in the garden photos');
}

async function seedPoll(circleId: string, { people, crowd }: Demo): Promise<void> {
  const { maya, lena, priya } = people;
  const { id: pollId } = await lena.api.createPoll({
    circleId,
    id: randomUUID(),
    question: 'When do we try them on?',
    options: ['Saturday morning', 'Saturday afternoon', 'Sunday'],
    duration: '1w',
  });
  for (const voter of [maya, lena, priya, ...crowd.slice(0, 2)]) {
    await voter.api.setPollVote({ circleId, pollId, optionIndex: voter === priya ? 2 : 0 });
  }
}

/** Sam has read all but the last two messages. */
async function seedChat(circleId: string, { people }: Demo): Promise<void> {
  const { sam, maya, lena, priya } = people;
  const news = await sendMessage(circleId, maya, "It's booked: 14 June, in the garden!");
  await sendMessage(circleId, maya, 'Anything floral goes. Shall we match?');
  await sendMessage(circleId, priya, 'Yes! Under 100 each, please');
  const question = await sendMessage(circleId, sam, 'Has anyone found one with pockets?');
  await sam.api.markChatRead({ circleId, messageId: question.id });
  await sendMessage(circleId, lena, "The navy one has two. It's in the cart", question);
  await sendMessage(circleId, maya, 'I made an ask, go and vote');
  for (const reader of [sam, lena, priya]) {
    await reader.api.setReaction({ circleId, messageId: news.id, kind: 'love' });
  }
}

/** Sam owns "June wedding", and has an invitation from Lena to answer. */
export async function seedCircles(demo: Demo): Promise<void> {
  const { sam, maya, lena, priya } = demo.people;
  const members = [maya, lena, priya, ...demo.crowd.slice(0, 2)];
  const weddingId = await createCircle(sam, 'June wedding', members);
  await seedPoll(weddingId, demo);
  await seedCart(weddingId, demo);
  await seedChat(weddingId, demo);

  const vintageId = await createCircle(lena, 'Vintage finds', [maya, priya]);
  await sendMessage(vintageId, lena, 'Flea market on Saturday. Post what you find!');
  await lena.api.inviteMember({ circleId: vintageId, userId: sam.id });
}
