import { randomBytes } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createS3PhotoStore } from '../../production/src/adapters/createS3PhotoStore';
import { withholdResponse } from './support/startHttpService';
import { respondS3Error, startS3Service } from './support/startS3Service';

const bytes = new Uint8Array(randomBytes(2000));
let service, store;

function createStore(options = {}) {
  return createS3PhotoStore({
    endpoint: service.url,
    region: 'us-east-1',
    bucket: 'photos',
    accessKeyId: 'test-key-id',
    secretAccessKey: 'test-secret-key',
    forcePathStyle: true,
    ...options,
  });
}

beforeEach(async () => {
  service = await startS3Service();
  store = createStore();
  return service.close;
});

test('a stored photo is read back unchanged', async () => {
  await store.putPhoto('a.jpg', bytes);
  expect(new Uint8Array(await store.getPhoto('a.jpg'))).toEqual(bytes);
});

test('a deleted photo reads as null', async () => {
  await store.putPhoto('a.jpg', bytes);
  await store.deletePhoto('a.jpg');
  expect(await store.getPhoto('a.jpg')).toBeNull();
});

test('an upload is signed and typed', async () => {
  await store.putPhoto('a.jpg', bytes);
  expect(service.requests[0]).toMatchObject({
    path: '/photos/a.jpg',
    headers: {
      authorization: expect.stringMatching(/^AWS4-HMAC-SHA256 Credential=test-key-id\//),
      'content-type': 'image/jpeg',
    },
  });
});

test('no request has the checksum headers that compatible stores refuse', async () => {
  await store.putPhoto('a.jpg', bytes);
  await store.getPhoto('a.jpg');
  const headerNames = service.requests.flatMap(({ headers }) => Object.keys(headers));
  expect(headerNames.filter((name) => name.includes('checksum'))).toEqual([]);
});

test('deleting succeeds where the store reports an unknown key', async () => {
  service.defaultHandler = respondS3Error(404, 'NoSuchKey');
  await expect(store.deletePhoto('a.jpg')).resolves.toBeUndefined();
});

test('a missing bucket is not mistaken for a missing photo', async () => {
  service.defaultHandler = respondS3Error(404, 'NoSuchBucket');
  await expect(store.getPhoto('a.jpg')).rejects.toThrow('NoSuchBucket');
});

test.each(['putPhoto', 'getPhoto', 'deletePhoto'])(
  '%s throws a denial without a retry',
  async (method) => {
    service.queuedHandlers.push(respondS3Error(403, 'AccessDenied'));
    await expect(store[method]('a.jpg', bytes)).rejects.toThrow('AccessDenied');
  },
);

test('an upload is retried after a 500 and a reset connection', async () => {
  service.queuedHandlers.push(respondS3Error(500, 'InternalError'), (_request, response) =>
    response.destroy(),
  );
  await store.putPhoto('a.jpg', bytes);
  expect(service.requests.map(({ body }) => body.length)).toEqual([2000, 2000, 2000]);
});

test('a store that never answers times out', async () => {
  service.defaultHandler = withholdResponse;
  const upload = createStore({ timeoutMs: 50 }).putPhoto('a.jpg', bytes);
  await expect(upload).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a download that stalls after its headers is aborted', async () => {
  service.defaultHandler = (_request, response) =>
    response.writeHead(200, { 'content-length': 2000 }).write('partial');
  await expect(createStore({ timeoutMs: 150 }).getPhoto('a.jpg')).rejects.toThrow(/abort/i);
});
