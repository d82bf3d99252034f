import { randomUUID } from 'node:crypto';
import { limits } from '@pov/contract';
import { expect, test, vi } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { addCartItem } from '../support/circles';
import { searchPhotoStore } from '../support/privacy';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const user = await world.createUser();
const retention = `${limits.unusedPhotoRetentionDays} days`;

/** Runs the purge as if `interval` had passed. */
async function purgeAfter(interval) {
  await world.query('update photos set purge_after = purge_after - $1::interval', [interval]);
  await world.query('update asks set deleted_at = deleted_at - $1::interval', [interval]);
  await world.runJob('purge_deleted_data');
}

async function countPhotoParts(photoId) {
  const rows = await world.query('select from photos where id = $1', [photoId]);
  return { rowCount: rows.length, fileCount: (await searchPhotoStore(world, [photoId])).length };
}
const kept = { rowCount: 1, fileCount: 2 };
const purged = { rowCount: 0, fileCount: 0 };

test('an upload can still be posted after a week offline', async () => {
  const photoAId = await world.uploadPhoto(user);
  await purgeAfter('8 days');

  expect(await world.createAsk(user, { photoAId })).toMatchObject({ state: 'live' });
  expect(await countPhotoParts(photoAId)).toEqual(kept);
});

test.each(['approved', 'unsure', 'rejected'])(
  'an abandoned %s upload is purged',
  async (verdict) => {
    const photoId = await world.uploadPhoto(user, verdict);
    await purgeAfter(retention);

    expect(await countPhotoParts(photoId)).toEqual(purged);
  },
);

test('a photo stays for as long as an ask or a cart uses it', async () => {
  const photoAId = await world.uploadPhoto(user);
  const photoBId = await world.uploadPhoto(user);
  await world.createAsk(user, { photoAId, photoBId });
  const item = await addCartItem(world, user, (await world.insertCircle(user)).id);
  await purgeAfter('1 year');

  for (const photoId of [photoAId, photoBId, item.photoId]) {
    expect(await countPhotoParts(photoId)).toEqual(kept);
  }
});

test('a rejected photo is purged together with its removed ask', async () => {
  const photoAId = await world.uploadPhoto(user, 'rejected');
  const ask = await world.createAsk(user, { photoAId });
  await purgeAfter(retention);
  await purgeAfter('1 hour');

  expect(await countPhotoParts(photoAId)).toEqual(purged);
  expect(await world.query('select from asks where id = $1', [ask.id])).toEqual([]);
});

test('a deleted ask is purged with its photo and votes, and its voters keep their points', async () => {
  const voter = await world.createUser();
  const photoAId = await world.uploadPhoto(user);
  const ask = await world.createAsk(user, { photoAId });
  await world.castVote(voter, ask);
  await user.api.decideAsk({ askId: ask.id, decision: 'yes' });
  await user.api.deleteAsk({ askId: ask.id });
  await purgeAfter('1 hour');

  expect(await countPhotoParts(photoAId)).toEqual(purged);
  expect(await world.query('select from votes where ask_id = $1', [ask.id])).toEqual([]);
  expect(await voter.api.getMe()).toMatchObject({ points: 4, votesCast: 1, correctCalls: 1 });
});

test('deleting an ask can be repeated although a purge ran in between', async () => {
  const ask = await world.createAsk(user);
  await user.api.deleteAsk({ askId: ask.id });
  await purgeAfter('1 minute');

  await expect(user.api.deleteAsk({ askId: ask.id })).resolves.toBeUndefined();
});

test('a photo in both a cart and an ask is purged once both are gone', async () => {
  const { id: circleId } = await world.insertCircle(user);
  const { id: itemId, photoId } = await addCartItem(world, user, circleId);
  const ask = await world.createAsk(user, { photoAId: photoId, audience: 'circle', circleId });

  await user.api.deleteAsk({ askId: ask.id });
  await purgeAfter('1 hour');
  expect(await countPhotoParts(photoId)).toEqual(kept);

  await user.api.removeCartItem({ circleId, itemId });
  await purgeAfter('1 minute');
  expect(await countPhotoParts(photoId)).toEqual(purged);
});

test('files that the photo store failed to delete are deleted by the retry', async () => {
  const leaver = await world.createUser();
  const photoId = await world.uploadPhoto(leaver);
  vi.spyOn(world.ports.photoStore, 'deletePhoto').mockRejectedValueOnce(
    new Error('Store is down.'),
  );

  await leaver.api.deleteAccount();
  const failedJobsQuery = `select id from graphile_worker.jobs where last_error = 'Store is down.'`;
  await expect.poll(() => world.query(failedJobsQuery)).toHaveLength(1);
  await world.query(`select graphile_worker.reschedule_jobs(array(${failedJobsQuery}), now())`);

  await expect.poll(() => countPhotoParts(photoId)).toEqual(purged);
});

test("an upload that finishes after its account's purge leaves no file behind", async () => {
  const leaver = await world.createUser();
  const { photoStore } = world.ports;
  const putPhoto = photoStore.putPhoto.bind(photoStore);
  const putSpy = vi.spyOn(photoStore, 'putPhoto').mockImplementationOnce(async (key, bytes) => {
    await leaver.api.deleteAccount();
    await world.waitForJobs();
    await putPhoto(key, bytes);
  });

  await expect(world.uploadPhoto(leaver)).rejects.toMatchObject({ code: 'signed_out' });
  await purgeAfter('1 hour');

  expect(await countPhotoParts(putSpy.mock.calls[0][0].slice(0, 36))).toEqual(purged);
});

function insertMessages(circle, messageCount) {
  return world.query(
    `insert into messages (id, circle_id, author_id, body)
     select gen_random_uuid(), $1, $2, 'Hello' from generate_series(1, $3)`,
    [circle.id, user.id, messageCount],
  );
}

test("a deleted circle's messages are purged, and other circles' stay", async () => {
  const deletedCircle = await world.insertCircle(user);
  const keptCircle = await world.insertCircle(user);
  await insertMessages(deletedCircle, 2500);
  await insertMessages(keptCircle, 1);
  await user.api.deleteCircle({ circleId: deletedCircle.id });
  await world.waitForJobs();

  expect(await world.query('select circle_id from messages')).toEqual([
    { circle_id: keptCircle.id },
  ]);
});

test("a deleted circle's id is refused until its messages are purged", async () => {
  const id = randomUUID();
  const purgeLock = await beginTransaction(world);
  await purgeLock.query('select lock_purge_step()');
  await user.api.createCircle({ id, name: 'First' });
  await user.api.deleteCircle({ circleId: id });

  await expect(user.api.createCircle({ id, name: 'Second' })).rejects.toMatchObject({
    code: 'id_in_use',
  });
});
