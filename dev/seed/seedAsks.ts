import { choicesByKind, type Ask } from '@pov/contract';
import { castVote, postAsk, type Demo, type DemoUser } from './Demo';
import { drawBag, drawBoot, drawSneaker } from './pictures/accessories';
import { drawCoat, drawDress, drawSweater } from './pictures/clothes';

async function castCrowdVotes(
  crowd: DemoUser[],
  ask: Ask,
  firstCount: number,
  secondCount: number,
): Promise<void> {
  const [first, second] = choicesByKind[ask.kind];
  const voters = crowd.slice(0, firstCount + secondCount);
  await Promise.all(
    voters.map((voter, index) => castVote(voter, ask, index < firstCount ? first : second)),
  );
}

export async function seedAsks({ people, crowd, waitForJobs }: Demo): Promise<void> {
  const { sam, maya, lena, priya, jon, omar, zoe, kit } = people;

  const greenCoat = await postAsk(priya, 'Green for a first winter coat?', [
    drawCoat('#3F6B57', '#EFE3D3'),
  ]);
  const knit = await postAsk(
    jon,
    'Stripes for a first date?',
    [drawSweater('#F4ECDD', '#22345C', '#BFD3DE')],
    { duration: 'open' },
  );
  const dress = await postAsk(
    lena,
    'Right for a garden party?',
    [drawDress('#2F7A68', '#F6DDD3', '#FBE9D0')],
    { duration: '1mo' },
  );
  const sneakers = await postAsk(
    omar,
    'Which pair for every day?',
    [drawSneaker('#F7F4EE', '#2F7A68', '#CFE2D8'), drawSneaker('#28304A', '#F08A4B', '#F6DFC8')],
    { duration: 'open', audience: 'nearby' },
  );
  const boots = await postAsk(sam, 'Worth it at full price?', [drawBoot('#C58A45', '#CBD8D0')], {
    duration: '1d',
  });
  const bags = await postAsk(
    priya,
    'Which bag for the wedding?',
    [drawBag('#D7263D', '#F5E4DC'), drawBag('#5E2F3C', '#E6DFEA')],
    { duration: '1d' },
  );
  const coat = await postAsk(maya, 'Too loud for the office?', [drawCoat('#F0A81C', '#B9D6DC')], {
    duration: '3h',
  });
  await postAsk(kit, 'This one for picture day?', [drawSweater('#B9A3E3', '#FFFFFF', '#FBE7C6')], {
    duration: 'open',
  });
  const teenSneakers = await postAsk(
    zoe,
    'Pink or blue for school?',
    [drawSneaker('#F4A6BD', '#FFFFFF', '#E3E8F7'), drawSneaker('#6FA3E0', '#FFFFFF', '#FBEBDD')],
    { duration: '1mo' },
  );
  await waitForJobs();

  await castCrowdVotes(crowd, greenCoat, 12, 3);
  await castCrowdVotes(crowd, knit, 8, 6);
  await castCrowdVotes(crowd, dress, 15, 2);
  await castCrowdVotes(crowd, sneakers, 7, 9);
  await castCrowdVotes(crowd, boots, 15, 4);
  await castCrowdVotes(crowd, bags, 12, 6);
  await castCrowdVotes(crowd, coat, 10, 7);
  await castVote(kit, teenSneakers, 'b', 'Blue goes with everything');

  await castVote(omar, boots, 'yes', 'That colour works with any denim');
  await castVote(lena, boots, 'no', 'A darker pair goes with more');
  await castVote(jon, boots, 'yes', 'They only get better with wear');

  await castVote(sam, greenCoat, 'yes', 'Classic');
  await castVote(maya, greenCoat, 'no');
  await priya.api.decideAsk({ askId: greenCoat.id, decision: 'yes' });
}
