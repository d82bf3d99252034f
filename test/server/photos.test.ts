import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const owner = await world.createUser();

const fetchPhoto = (url) => fetch(world.serverUrl + url);

async function createViewedAsk() {
  const viewer = await world.createUser();
  const { id } = await world.createAsk(owner);
  const ask = await viewer.api.getAsk({ askId: id });
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(200);
  return { viewer, ask };
}

test('a sideways photo with GPS is served upright, resized and without metadata', async () => {
  const original = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { id } = await owner.api.uploadPhoto(original);
  const ask = await world.createAsk(owner, { photoAId: id });
  const metadata = await sharp(await (await fetchPhoto(ask.photoAUrl)).arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
  expect(metadata.exif).toBeUndefined();
});

test('an address stays the same between reads, so that it can be cached', async () => {
  const { viewer, ask } = await createViewedAsk();
  expect((await viewer.api.getAsk({ askId: ask.id })).photoAUrl).toBe(ask.photoAUrl);
});

test('an address expires', async () => {
  const { ask } = await createViewedAsk();
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000 + 1000);
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(404);
});

test('an address stops working once its viewer is blocked', async () => {
  const { viewer, ask } = await createViewedAsk();
  await world.insertBlock(owner, viewer);
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(404);
});

test('an address stops working once its viewer signs out', async () => {
  const { viewer, ask } = await createViewedAsk();
  await viewer.api.signOut();
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(404);
});

test("the uploader reads a pending ask's photo", async () => {
  const ask = await world.createAsk(owner, { verdict: 'unsure' });
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(200);
});

test("the uploader's address stops working once the ask is deleted", async () => {
  const ask = await world.createAsk(owner);
  await owner.api.deleteAsk({ askId: ask.id });
  expect((await fetchPhoto(ask.photoAUrl)).status).toBe(404);
});

test('a grant opens no other photo', async () => {
  const ask = await world.createAsk(owner);
  const otherPhotoId = await world.uploadPhoto(owner);
  expect(
    (await fetchPhoto(`/api/photos/${otherPhotoId}?${ask.photoAUrl.split('?')[1]}`)).status,
  ).toBe(404);
});

test('a grant cannot be extended by changing its day', async () => {
  const { photoAUrl } = await world.createAsk(owner);
  const extendedUrl = photoAUrl.replace(/\.(\d+)\./, (_, day) => `.${Number(day) + 1}.`);
  expect((await fetchPhoto(extendedUrl)).status).toBe(404);
});
