import { randomUUID } from 'node:crypto';
import { limits } from '@pov/contract';
import { chunk, range } from 'es-toolkit';
import { runStatement } from '../server/databases';
import { postAsk, uploadPicture, type Demo, type DemoUser } from './Demo';
import { drawDress, drawSweater } from './pictures/clothes';

const concurrentRequestCount = 20;
const askerCount = 2;
const decidedAskCount = 25;

interface OwnedAsk {
  askId: string;
  asker: DemoUser;
}

async function mapInBatches<Item, Result>(
  items: Item[],
  sendRequest: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, concurrentRequestCount)) {
    results.push(...(await Promise.all(batch.map(sendRequest))));
  }
  return results;
}

/** Votes yes on the first `yesCount` of `asks`, and no on the rest. */
async function castVotes(voter: DemoUser, asks: OwnedAsk[], yesCount: number): Promise<void> {
  await mapInBatches([...asks.entries()], ([index, { askId }]) =>
    voter.api.castVote({ id: randomUUID(), askId, choice: index < yesCount ? 'yes' : 'no' }),
  );
}

/** As many asks as Pro status needs votes, spread over several askers because of the rate limit. */
async function postHistoryAsks({ crowd, waitForJobs }: Demo): Promise<OwnedAsk[]> {
  const asks: OwnedAsk[] = [];
  for (const asker of crowd.slice(-askerCount)) {
    const photoAId = await uploadPicture(asker, drawSweater('#C8553D', '#F4ECDD', '#E6DFEA'));
    await waitForJobs();
    const ids = range(limits.proVoteCount / askerCount).map(() => randomUUID());
    await mapInBatches(ids, (id) =>
      asker.api.createAsk({
        id,
        question: 'Keep it?',
        photoAId,
        duration: 'open',
        audience: 'everyone',
      }),
    );
    asks.push(...ids.map((askId) => ({ askId, asker })));
  }
  return asks;
}

/** Earns points and accuracy on asks that are then deleted, which keeps them out of every list. */
async function seedVotingHistory(demo: Demo): Promise<void> {
  const { lena, sam, maya } = demo.people;
  const asks = await postHistoryAsks(demo);

  await castVotes(lena, asks, 21);
  await castVotes(sam, asks.slice(0, 22), 15);
  await castVotes(maya, asks.slice(0, 15), 9);
  await mapInBatches(asks.slice(0, decidedAskCount), ({ askId, asker }) =>
    asker.api.decideAsk({ askId, decision: 'yes' }),
  );

  await runStatement(demo.databaseUrl, 'delete from app.notifications where ask_id = any ($1)', [
    asks.map(({ askId }) => askId),
  ]);
  await mapInBatches(asks, ({ askId, asker }) => asker.api.deleteAsk({ askId }));
}

export async function seedPros(demo: Demo): Promise<void> {
  const { lena, maya } = demo.people;
  await seedVotingHistory(demo);
  await runStatement(demo.databaseUrl, `select graphile_worker.add_job('recheck_pro_status')`);
  const dresses = await postAsk(maya, 'Which dress for the gallery opening?', [
    drawDress('#22345C', '#F3E3D3', '#F4ECDD'),
    drawDress('#B8324B', '#DDE6E3', '#F8D9C4'),
  ]);
  await demo.waitForJobs();
  await maya.api.spendPoints({ id: randomUUID(), kind: 'pro', askId: dresses.id, proId: lena.id });
}
