// Times the console's requests on long queues: `npx tsx test/timing/moderationQueue.ts`.
import { createApiClient } from '@pov/contract';
import { createWorld } from '../support/createWorld';
import { startTestServer } from '../support/startTestServer';

const itemCounts = [2000, 20_000];
const sampleCount = 100;

/** Of `itemCount` items, nine in ten are photos of pending asks and the rest are reported profiles. */
async function fillQueue(world, itemCount) {
  const userIds = await world.insertUsers(itemCount / 10);
  await world.query(
    `with new_photos as (
       insert into photos (owner_id, state, is_referred, width, height)
       select owner_id, 'pending', true, 3, 4 from unnest($1::uuid[]) owner_id, generate_series(1, 9)
       returning id, owner_id
     )
     insert into asks (
       id, owner_id, is_posted_by_teen, question, photo_a_id, photo_aspect_ratio, audience, city_id,
       city, duration_minutes)
     select
       gen_random_uuid(), owner_id, false, 'Should I get it?', id, 0.75, 'everyone', 1, 'Lisbon',
       (array[15, 60, 180, 1440, 10080])[1 + floor(random() * 5)]
     from new_photos`,
    [userIds],
  );
  await world.query(`select file_automatic_report('user', unnest($1::uuid[]))`, [userIds]);
  await world.query('analyze');
}

async function measureRequest(sendRequest) {
  const durationsMs = [];
  for (let index = 0; index < sampleCount; index += 1) {
    const startMs = performance.now();
    await sendRequest(index);
    durationsMs.push(performance.now() - startMs);
  }
  durationsMs.sort((a, b) => a - b);
  const getPercentile = (fraction) =>
    Number(durationsMs[Math.floor(sampleCount * fraction)].toFixed(1));
  return { 'median ms': getPercentile(0.5), 'p95 ms': getPercentile(0.95) };
}

for (const itemCount of itemCounts) {
  const server = await startTestServer();
  const world = createWorld(server);
  try {
    await fillQueue(world, itemCount);
    const { token } = await world.createModerator();
    const api = createApiClient({ serverUrl: server.serverUrl, token, adapter: 'fetch' });
    const { items, photoCount, caseCount } = await api.getModerationQueue({
      filter: 'photos',
      limit: sampleCount,
    });
    const { items: cases } = await api.getModerationQueue({
      filter: 'reports',
      limit: sampleCount,
    });

    console.log(`${photoCount} photos and ${caseCount} cases`);
    console.table({
      'read the queue': await measureRequest(() => api.getModerationQueue({})),
      'open a photo': await measureRequest((index) =>
        api.getModerationItem({ itemId: items[index].id }),
      ),
      'open a case': await measureRequest((index) =>
        api.getModerationItem({ itemId: cases[index].id }),
      ),
      'approve a photo': await measureRequest((index) =>
        api.reviewPhoto({ photoId: items[index].id, action: 'approve' }),
      ),
      'dismiss a case': await measureRequest((index) =>
        api.decideCase({ caseId: cases[index].id, action: 'dismiss' }),
      ),
    });
  } finally {
    await world.close();
    await server.stopServer();
  }
}
