import { createApiClient } from '@pov/contract';
import { expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const [owner, otherUser] = await world.createUsers(2);
const bytes = await createPhoto();

function uploadWithKey({ token }, photoBytes) {
  const api = createApiClient({ serverUrl: world.serverUrl, token, adapter: 'fetch' });
  return api.uploadPhoto(photoBytes, { idempotencyKey: 'key' });
}

const firstUpload = await uploadWithKey(owner, bytes);

test('a repeat with the same key and bytes gets the first photo', async () => {
  expect(await uploadWithKey(owner, bytes)).toEqual(firstUpload);
});

test('the same key with other bytes makes a new photo, which is screened', async () => {
  const { id } = await uploadWithKey(owner, await createPhoto({ verdict: 'rejected' }));
  await world.waitForJobs();
  expect(id).not.toBe(firstUpload.id);
  expect(await world.query('select state from photos where id = $1', [id])).toEqual([
    { state: 'rejected' },
  ]);
});

test("the same key and bytes from another user make that user's own photo", async () => {
  expect(await uploadWithKey(otherUser, bytes)).not.toEqual(firstUpload);
});
