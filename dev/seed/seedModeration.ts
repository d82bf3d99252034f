import { randomUUID } from 'node:crypto';
import type { Input } from '@pov/contract';
import {
  createCircle,
  createFriendship,
  postAsk,
  sendMessage,
  type Demo,
  type DemoUser,
} from './Demo';
import { drawBag, drawBoot, drawSneaker } from './pictures/accessories';
import { drawCoat, drawDress } from './pictures/clothes';

async function sendReport(
  reporter: DemoUser,
  report: Omit<Input<'createReport'>, 'id'>,
): Promise<void> {
  await reporter.api.createReport({ id: randomUUID(), ...report });
}

/** What gets reported is in a circle of crowd users, so it stays out of the demo people's feeds. */
export async function seedModeration({ crowd, screening, waitForJobs }: Demo): Promise<void> {
  const [ana, ben, cleo, dario] = crowd;
  if (!ana || !ben || !cleo || !dario) throw new Error('demo.crowd needs at least 4 users.');

  const members = [ben, cleo, dario];
  for (const member of members) await createFriendship(ana, member);
  const circleId = await createCircle(ana, 'Saturday market', members);
  const inCircle = { audience: 'circle', circleId } as const;

  await sendMessage(circleId, ana, 'Found a denim jacket at the second stall');
  await sendMessage(circleId, cleo, 'Send a photo!');
  await sendMessage(circleId, ana, 'It has patches on the back. Too much?');
  const message = await sendMessage(circleId, dario, 'Nothing ever suits you, so why keep asking');
  await sendMessage(circleId, cleo, "That's not okay, Dario");
  await sendMessage(circleId, ben, 'Patches sound great. Get it');
  await sendReport(ana, {
    targetType: 'message',
    targetId: message.id,
    reasonCode: 'harassment',
    note: 'He does this every time I post.',
  });
  await sendReport(cleo, { targetType: 'message', targetId: message.id, reasonCode: 'harassment' });

  const dress = await postAsk(
    ben,
    'Should Cleo have worn this?',
    [drawDress('#7A3E8E', '#F3E3D3', '#F8D9A0')],
    inCircle,
  );
  const coat = await postAsk(
    cleo,
    'Camel for the autumn?',
    [drawCoat('#B98A55', '#DCE5E0')],
    inCircle,
  );
  await waitForJobs();
  await sendReport(cleo, {
    targetType: 'ask',
    targetId: dress.id,
    reasonCode: 'noConsent',
    note: 'I asked him not to post this.',
  });

  const { vote } = await dario.api.castVote({
    id: randomUUID(),
    askId: coat.id,
    choice: 'no',
    reason: 'My stall sells the same coat for half the price',
  });
  await sendReport(cleo, { targetType: 'vote', targetId: vote.id, reasonCode: 'spam' });

  await ana.api.createWebReport({
    subject: `@${ben.username}`,
    reasonCode: 'wrongAge',
    description: 'I think this is a pupil at my school, who is not an adult.',
  });

  screening.approvesPhotos = false;
  await postAsk(ana, 'In the shop now. Take them?', [drawBoot('#6B3A2A', '#EADFD2')], {
    duration: '15m',
  });
  await postAsk(
    cleo,
    'Tan or forest green?',
    [drawBag('#C58A45', '#E4E9EF'), drawBag('#2F5D4A', '#F3E6DA')],
    { duration: '3h' },
  );
  await postAsk(ben, 'Too bright for running?', [drawSneaker('#F2C230', '#28304A', '#D5E4EE')]);
  await waitForJobs();
  screening.approvesPhotos = true;
}
