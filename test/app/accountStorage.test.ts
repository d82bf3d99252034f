import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { createAccountStorage } from '../../app/src/api/storage/createAccountStorage';
import { openCacheStore } from '../../app/src/api/storage/openCacheStore';
import { maxStoredLength } from '../../app/src/api/storage/storedQueries';
import { draftAtom, emptyDraft } from '../../app/src/features/asks/compose/draft';
import { openDraftStore } from '../../app/src/features/asks/compose/openDraftStore';
import { openOutbox } from '../../app/src/features/outbox/openOutbox';
import { maxCachedPhotoCount, openPhotoCache } from '../../app/src/features/photos/openPhotoCache';
import { createKeyValueFileStore } from '../../dev/preview/device/createKeyValueFileStore';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { setUpQueryTimers } from './support/setUpQueryTimers';

setUpQueryTimers();

const noteFormat = { name: 'note', migrations: [] };

function createPhone() {
  const files = createKeyValueFileStore(createMemoryStorage(), null);
  files.downloadFile = jest.fn((name, url) => files.writeFile(name, url));
  const device = { storage: createMemoryStorage(), files };
  return { ...device, account: createAccountStorage(device, 'sam') };
}

async function storeResponses(account, responses) {
  const queryClient = new QueryClient();
  const { saveCache } = await openCacheStore(queryClient, account, { offsetMs: 0 });
  for (const [queryKey, data] of responses) queryClient.setQueryData(queryKey, data);
  await saveCache();
}

async function restoreQueryClient(account) {
  const queryClient = new QueryClient();
  await openCacheStore(queryClient, account, { offsetMs: 0 });
  return queryClient;
}

async function storeVersion1Draft({ storage, files }) {
  await files.writeFile('sam.draft.p1.jpg', 'cGhvdG8=');
  await storage.setItem(
    'sam.draft',
    `{"version":1,"data":{"question":"Too loud?","duration":"3h","audience":null,"circleId":null,
      "photos":[{"id":"p1","width":3,"height":4,"spots":[{"x":1,"y":2,"radius":1}]}]}}`,
  );
}

const buildPhotoUrl = (photoId = randomUUID(), grant = 'today') =>
  `/api/photos/${photoId}?grant=${grant}`;

test('a document runs the migrations after its stored version, in order', async () => {
  const { account, storage } = createPhone();
  await storage.setItem('sam.note', '{"version":2,"data":"v2"}');
  const migrations = [2, 3, 4].map((version) => (data) => `${data} v${version}`);
  expect(await account.readDocument({ name: 'note', migrations })).toBe('v2 v3 v4');
});

test.each(['{"version":9,"data":1}', '{"vers'])(
  'unreadable document %s is set aside',
  async (json) => {
    const { account, storage } = createPhone();
    await storage.setItem('sam.note', json);
    expect(await account.readDocument(noteFormat)).toBeUndefined();
    expect(await storage.getItem('sam.note.unreadable')).toBe(json);
  },
);

test('an outbox in format version 1 is restored', async () => {
  const { account, storage } = createPhone();
  await storage.setItem(
    'sam.outbox',
    `{"version":1,"data":[
      {"item":{"kind":"vote","id":"v1","askId":"a1","choice":"yes","question":"Q","queuedAtMs":1},
       "failure":{"code":"ask_ended","message":"This ask ended."}},
      {"item":{"kind":"ask","id":"a2","question":"Q","duration":"1h","audience":"friends","circleId":null,
       "photos":[{"id":"a2","width":3,"height":4,"uploadedId":"u1"}],"queuedAtMs":1},"failure":null}]}`,
  );
  const outbox = await openOutbox({ queryClient: new QueryClient(), storage: account });
  expect(outbox.listEntries()).toMatchObject([
    { status: 'failed', item: { askId: 'a1', choice: 'yes' }, failure: { code: 'ask_ended' } },
    { status: 'waiting', item: { id: 'a2', photos: [{ uploadedId: 'u1' }] } },
  ]);
});

test('a draft in format version 1 is restored', async () => {
  const phone = createPhone();
  await storeVersion1Draft(phone);
  const atomStore = createStore();
  await openDraftStore(atomStore, phone.account, []);
  expect(atomStore.get(draftAtom)).toMatchObject({
    question: 'Too loud?',
    photos: [{ base64: 'cGhvdG8=', spots: [{ x: 1, y: 2, radius: 1 }] }],
  });
});

test('a draft whose ask is already queued is dropped', async () => {
  const phone = createPhone();
  await storeVersion1Draft(phone);
  const atomStore = createStore();
  await openDraftStore(atomStore, phone.account, ['p1']);
  expect(atomStore.get(draftAtom)).toEqual(emptyDraft);
  expect(await phone.files.listFiles()).toEqual([]);
});

test("erasing an account leaves another account's data", async () => {
  const phone = createPhone();
  await phone.account.writeDocument(noteFormat, 1);
  await createAccountStorage(phone, 'zoe').writeDocument(noteFormat, 2);
  await phone.account.eraseAll();
  expect(await phone.storage.getAllKeys()).toEqual(['zoe.note']);
});

test('a write after erasing is rejected', async () => {
  const { account } = createPhone();
  await account.eraseAll();
  await expect(account.writeDocument(noteFormat, 1)).rejects.toThrow('is closed');
});

test('a full cache stays within its bound, and keeps the user', async () => {
  const { account, storage } = createPhone();
  const asks = Array.from({ length: 1000 }, (_, askId) => [
    ['getAsk', { askId }],
    'x'.repeat(2000),
  ]);
  await storeResponses(account, [[['getMe', {}], 'Sam'], ...asks]);

  const { queries } = JSON.parse(await storage.getItem('sam.cache')).data;
  expect(JSON.stringify(queries).length).toBeLessThanOrEqual(maxStoredLength);
  expect((await restoreQueryClient(account)).getQueryData(['getMe', {}])).toBe('Sam');
});

test('a release drops only the cached responses whose fields it changed', async () => {
  const { account, storage } = createPhone();
  await storeResponses(account, [
    [['getMe', {}], 'Sam'],
    [['getAsk', { askId: 1 }], 'Too loud?'],
  ]);
  const json = await storage.getItem('sam.cache');
  await storage.setItem('sam.cache', json.replace('photoAspectRatio', 'olderFieldName'));

  const queryClient = await restoreQueryClient(account);
  expect(queryClient.getQueriesData({})).toEqual([[['getMe', {}], 'Sam']]);
});

test('a cached photo is not downloaded again when its address changes', async () => {
  const { account, files } = createPhone();
  const { loadPhoto } = await openPhotoCache(
    new QueryClient(),
    account.openDirectory('photos'),
    '',
  );
  const photoId = randomUUID();
  await loadPhoto(buildPhotoUrl(photoId, 'today'), 'card');
  await loadPhoto(buildPhotoUrl(photoId, 'tomorrow'), 'card');
  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

test('a full photo cache evicts the least recently used photo', async () => {
  const { account, files } = createPhone();
  const { loadPhoto } = await openPhotoCache(
    new QueryClient(),
    account.openDirectory('photos'),
    '',
  );
  const photoIds = Array.from({ length: maxCachedPhotoCount }, () => randomUUID());
  for (const photoId of [...photoIds, photoIds[0], randomUUID()])
    await loadPhoto(buildPhotoUrl(photoId), 'card');

  const fileNames = (await files.listFiles()).join();
  expect(photoIds.filter((photoId) => !fileNames.includes(photoId))).toEqual([photoIds[1]]);
});
