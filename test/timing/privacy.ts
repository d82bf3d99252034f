// Times the export, the deletion and the purge of one account: `npx tsx test/timing/privacy.ts`.
import { randomBytes } from 'node:crypto';
import { insertMessages } from '../support/circles';
import { createWorld } from '../support/createWorld';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

/** About a year of daily use. */
const usualSize = { askCount: 100, voteCount: 5000, messageCount: 2000 };
const votersPerAsk = 20;
const photoBytes = randomBytes(300_000);

const server = await startTestServer();
const world = createWorld(server);

function insertAsks(ownerId: string, count: number) {
  return world.query(
    `with new_photos as (
       insert into photos (owner_id, state, width, height)
       select $1, 'approved', 1080, 1440 from generate_series(1, $2) returning id)
     insert into asks (id, owner_id, is_posted_by_teen, question, photo_a_id, photo_aspect_ratio,
                       audience, city_id, city, state, live_at)
     select gen_random_uuid(), $1, false, 'Should I get it?', id, 0.75,
            'everyone', 1, 'Lisbon', 'closed', now()
     from new_photos returning photo_a_id`,
    [ownerId, count],
  );
}

async function insertVotes(voterIds: string[], askOwnerId: string) {
  await world.query(
    `with new_votes as (
       insert into votes (id, ask_id, voter_id, choice, reason)
       select gen_random_uuid(), asks.id, unnest($1::uuid[]), 'yes', 'Great colour'
       from asks where owner_id = $2 returning *
     ), new_notifications as (
       insert into notifications (user_id, type, actor_id, ask_id)
       select voter_id, 'decision', $2, ask_id from new_votes)
     insert into point_transactions (user_id, delta, reason, ref_id)
     select voter_id, 1, 'vote', id from new_votes`,
    [voterIds, askOwnerId],
  );
}

async function createAccount(scale: number) {
  const user = await world.createUser();
  const [askerId, ...voterIds] = await world.insertUsers(1 + votersPerAsk);
  for (const ask of await insertAsks(user.id, usualSize.askCount * scale)) {
    await server.ports.photoStore.putPhoto(`${ask.photo_a_id}-full.jpg`, photoBytes);
  }
  await insertVotes(voterIds, user.id);
  await insertAsks(askerId, usualSize.voteCount * scale);
  await insertVotes([user.id], askerId);
  const circle = await world.insertCircle({ id: askerId }, [user]);
  await insertMessages(world, user, circle.id, usualSize.messageCount * scale);
  await world.query('analyze');
  return user;
}

async function measureMs(action: () => Promise<unknown>) {
  const startMs = performance.now();
  await action();
  return Math.round(performance.now() - startMs);
}

async function measureAccount(scale: number) {
  const user = await createAccount(scale);
  const initialRss = process.memoryUsage.rss();
  let peakRss = initialRss;
  let byteCount = 0;

  const exportMs = await measureMs(async () => {
    const headers = { authorization: `Bearer ${user.token}` };
    const response = await fetch(`${server.serverUrl}/api/me/export`, { headers });
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      peakRss = Math.max(peakRss, process.memoryUsage.rss());
    }
  });
  const deletionMs = await measureMs(() => user.api.deleteAccount());
  const purgeMs = await measureMs(() =>
    waitUntil(async () => {
      const query =
        'select from accounts where id = $1 union all select from photos where owner_id is null union all select from photo_file_deletions limit 1';
      return (await world.query(query, [user.id])).length === 0;
    }, 600_000),
  );
  return {
    scale,
    fileMb: Math.round(byteCount / 1e6),
    exportMs,
    rssGrowthMb: Math.round((peakRss - initialRss) / 1e6),
    deletionMs,
    purgeMs,
  };
}

try {
  console.table([await measureAccount(1), await measureAccount(10)]);
} finally {
  await world.close();
  await server.stopServer();
}
