import { expect, test, vi } from 'vitest';
import { insertMessages } from '../support/circles';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

function fetchExport({ token }) {
  return fetch(`${world.serverUrl}/api/me/export`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

test('the export is an attachment that no cache may keep', async () => {
  const response = await fetchExport(await world.createUser());
  await response.json();

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'content-disposition': 'attachment; filename="should-i-data.json"',
    'cache-control': 'no-store',
  });
});

test.each([1000, 2001])('a section of %i rows has each row once, in order', async (rowCount) => {
  const user = await world.createUser();
  await insertMessages(world, user, (await world.insertCircle(user)).id, rowCount);

  const { messages } = await user.api.exportData();

  expect(messages.map(({ body }) => body)).toEqual(
    Array.from({ length: rowCount }, (_, index) => `Message ${index + 1}`),
  );
});

test('quotes, backslashes, markup and emoji survive the export', async () => {
  const user = await world.createUser();
  const question = '"],\\ <b>👗</b> é?';
  await world.createAsk(user, { question });

  expect((await user.api.exportData()).asks).toMatchObject([{ question }]);
});

test('the download has begun, and holds no transaction, while the photo store is slow', async () => {
  const user = await world.createUser();
  await world.uploadPhoto(user);
  let finishRead;
  vi.spyOn(world.ports.photoStore, 'getPhoto').mockImplementation(
    () => new Promise((resolve) => (finishRead = resolve)),
  );

  const response = await fetchExport(user);
  await expect.poll(() => finishRead).toBeDefined();
  const openTransactions = await world.query(`
    select from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction' and query ~ 'exported_'`);
  finishRead(Buffer.from('photo'));

  expect(openTransactions).toEqual([]);
  expect((await response.json()).photos).toMatchObject([{ jpegBase64: btoa('photo') }]);
});

test('a failing photo store fails the download and is reported', async () => {
  const user = await world.createUser();
  await world.uploadPhoto(user);
  const storeError = new Error('The photo store is down.');
  vi.spyOn(world.ports.photoStore, 'getPhoto').mockRejectedValue(storeError);
  const captureError = vi.spyOn(world.ports.monitor, 'captureError');

  await expect(fetchExport(user).then((response) => response.text())).rejects.toThrow();

  expect(captureError.mock.calls.map(([error]) => error.message)).toEqual([storeError.message]);
});

test('a photo that was removed for child safety is listed without its file', async () => {
  const user = await world.createUser();
  const photoId = await world.uploadPhoto(user, 'unsure');
  const moderator = await world.createModerator();
  await moderator.api.reviewPhoto({ photoId, action: 'remove', reasonCode: 'childSafety' });

  expect((await user.api.exportData()).photos).toMatchObject([{ id: photoId, jpegBase64: null }]);
});
