import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import sharp from 'sharp';
import { preparePhoto } from '../../app/src/features/photos/preparePhoto';
import { renderUpload } from '../../app/src/features/photos/renderUpload';
import { applyZoomStep, noZoom } from '../../app/src/features/photos/zoom';
import { fillField, pressButton, pressButtons, pressControl } from '../app/support/actions';
import { setAppState } from '../app/support/appState';
import { createCheckedPhoto, measureBlockContrasts, readPixel } from '../app/support/pixels';
import { setUpApp } from '../app/support/setUpApp';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { loadSkia } from '../fakes/loadSkia';

const { world, launchApp } = setUpApp();
const frame = { width: 300, height: 300 };

async function openNewAsk(device = createFakeDevice()) {
  await launchApp({ user: await world.createUser(), device });
  await pressButton('New ask');
  return device;
}

function listUploads(device) {
  return device.network.requests
    .filter(({ url }) => url === '/photos')
    .map(({ data }) => Buffer.from(data));
}

async function tapPhoto({ x, y }) {
  const photo = await screen.findByLabelText('Your photo');
  const touch = { nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } };
  fireEvent(photo, 'layout', { nativeEvent: { layout: frame } });
  fireEvent(photo, 'responderGrant', touch);
  fireEvent(photo, 'responderRelease', touch);
}

function listOutlines() {
  return screen.queryAllByTestId('blur-outline').map(({ props }) => {
    const { left, top, width } = StyleSheet.flatten(props.style);
    return { x: left + width / 2, y: top + width / 2, radius: width / 2 };
  });
}

async function postAsk() {
  await fillField('Your question', 'Too loud?');
  await pressButton('Post ask');
  await screen.findByRole('heading', { name: 'Your ask' });
}

/** Detail must be gone from every block inside `outlines`, and intact in every block outside them. */
async function expectBlurWithin(upload, outlines) {
  const { blocks, blockSize, width, height } = await measureBlockContrasts(upload);
  const scale = Math.min(frame.width / width, frame.height / height);
  function getDistanceOutside(block) {
    const x = frame.width / 2 + (block.x - width / 2) * scale;
    const y = frame.height / 2 + (block.y - height / 2) * scale;
    const distances = outlines.map(
      (outline) => Math.hypot(x - outline.x, y - outline.y) - outline.radius,
    );
    return Math.min(...distances) / scale;
  }
  const insideBlocks = blocks.filter((block) => getDistanceOutside(block) < -blockSize);
  const outsideBlocks = blocks.filter((block) => getDistanceOutside(block) > blockSize);
  expect(insideBlocks.length).toBeGreaterThan(10);
  expect(insideBlocks.filter(({ contrast }) => contrast > 16)).toEqual([]);
  expect(outsideBlocks.filter(({ contrast }) => contrast < 200)).toEqual([]);
}

describe('blur', () => {
  const portrait = { width: 360, height: 480, orientation: 1 };

  async function draftCheckedPhoto(photo = portrait, device = createFakeDevice()) {
    device.photoPicker.pickPhoto.mockResolvedValue(
      (await createCheckedPhoto(photo)).toString('base64'),
    );
    await openNewAsk(device);
    await pressButton('Camera');
    return device;
  }

  test.each([
    [
      'two faces',
      portrait,
      [
        { x: 100, y: 60 },
        { x: 200, y: 90 },
      ],
    ],
    ['a sideways photo', { ...portrait, orientation: 6 }, [{ x: 100, y: 60 }]],
    [
      'a letterboxed photo that is resized',
      { width: 1920, height: 480, orientation: 1 },
      [{ x: 70, y: 140 }],
    ],
    ["a photo's corner", portrait, [{ x: 260, y: 298 }]],
  ])(
    'check 12: the upload is blurred exactly where the preview showed, for %s',
    async (_, photo, taps) => {
      const device = await draftCheckedPhoto(photo);
      for (const tap of taps) await tapPhoto(tap);
      const outlines = listOutlines();
      expect(outlines.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))).toEqual(taps);

      await postAsk();

      expect(listUploads(device)).toHaveLength(1);
      await expectBlurWithin(listUploads(device)[0], outlines);
    },
  );

  test('a spot can be added, enlarged and moved by buttons alone', async () => {
    const device = await draftCheckedPhoto();
    await pressButton(/open the blur editor/);
    for (const label of ['Add a blur', 'Make blur larger', 'Move blur down', 'Done'])
      await pressButton(label);

    await postAsk();

    await expectBlurWithin(listUploads(device)[0], [{ x: 150, y: 65, radius: 37.5 }]);
  });

  test("a cart photo's upload is blurred where the editor showed", async () => {
    const user = await world.createUser();
    const circle = await world.insertCircle(user);
    const { device } = await launchApp({ user, linkPath: `/circles/${circle.id}` });
    device.photoPicker.pickPhoto.mockResolvedValue(
      (await createCheckedPhoto(portrait)).toString('base64'),
    );
    await pressControl('tab', 'Cart');
    await pressButtons('Add to cart', 'Add a photo', 'Take a photo');
    await tapPhoto({ x: 100, y: 60 });
    const outlines = listOutlines();
    await pressButton('Use photo');
    await screen.findByText('Change photo');

    await pressButton('Add to cart');

    await screen.findByLabelText("Open Test User's photo");
    await expectBlurWithin(listUploads(device)[0], outlines);
  });

  test('undo removes the newest spot', async () => {
    await draftCheckedPhoto();
    await tapPhoto({ x: 100, y: 60 });
    const firstOutlines = listOutlines();
    await tapPhoto({ x: 200, y: 200 });

    await pressButton('Undo blur on photo');

    expect(listOutlines()).toEqual(firstOutlines);
  });

  test('a tap beside a letterboxed photo adds no spot', async () => {
    await draftCheckedPhoto();
    await tapPhoto({ x: 10, y: 150 });
    expect(listOutlines()).toEqual([]);
  });

  test('nothing is sent if the blur fails', async () => {
    const device = { ...createFakeDevice(), loadSkia: jest.fn(loadSkia) };
    await draftCheckedPhoto(portrait, device);
    await tapPhoto({ x: 100, y: 60 });
    device.loadSkia.mockRejectedValue(new Error('Out of memory'));

    await fillField('Your question', 'Too loud?');
    await pressButton('Post ask');

    await screen.findByText(/so nothing was sent/);
    expect(listUploads(device)).toEqual([]);
  });
});

describe('processing', () => {
  const createImage = (background, channels = 3) =>
    sharp({ create: { width: 32, height: 64, channels, background } });

  async function processImage(image) {
    const skia = await loadSkia();
    const photo = preparePhoto(skia, (await image.toBuffer()).toString('base64'));
    return Buffer.from(renderUpload(skia, { ...photo, spots: [] }), 'base64');
  }

  function getLargestDifference(values, expectedValues) {
    return Math.max(
      ...Array.from(values, (value, index) => Math.abs(value - expectedValues[index])),
    );
  }

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i is turned upright',
    async (orientation) => {
      const markedImage = createImage('black').extend({
        right: 16,
        bottom: 16,
        background: 'white',
      });
      const original = await markedImage.withMetadata({ orientation }).jpeg().toBuffer();

      const pixels = await sharp(await processImage(markedImage))
        .raw()
        .toBuffer();

      const expectedPixels = await sharp(original).autoOrient().raw().toBuffer();
      expect(getLargestDifference(pixels, expectedPixels)).toBeLessThan(8);
    },
  );

  test('a 4000 × 3000 photo becomes 1440 × 1080 and at most 400 KB', async () => {
    // This much noise exceeds 400 KB at the initial JPEG quality.
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const image = sharp({
      create: { width: 1000, height: 750, channels: 3, background: 'gray', noise },
    });

    const upload = await processImage(image.resize(4000, 3000, { kernel: 'nearest' }).jpeg());

    expect(await sharp(upload).metadata()).toMatchObject({ width: 1440, height: 1080 });
    expect(upload.length).toBeLessThanOrEqual(400_000);
  });

  test('Display P3 is converted to sRGB', async () => {
    const upload = await processImage(
      createImage({ r: 230, g: 40, b: 60 }).withIccProfile('p3').jpeg(),
    );
    expect(getLargestDifference(await readPixel(upload, 8, 8), [230, 40, 60])).toBeLessThan(5);
  });

  test('CMYK without a profile gets the colours that the server would give it', async () => {
    const image = createImage('gray').toColourspace('cmyk').jpeg();
    const expectedPixels = await sharp(await image.toBuffer())
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    const pixel = await readPixel(await processImage(image), 8, 8);
    expect(getLargestDifference(pixel, expectedPixels)).toBeLessThan(5);
  });

  test('transparency becomes white', async () => {
    const upload = await processImage(createImage({ r: 0, g: 0, b: 0, alpha: 0 }, 4).png());
    expect(await readPixel(upload, 8, 8)).toEqual([255, 255, 255]);
  });

  test('GPS data is dropped', async () => {
    const image = createImage('teal')
      .withExif({ IFD3: { GPSLatitude: '38/1 43/1 0/1' } })
      .jpeg();
    expect((await sharp(await processImage(image)).metadata()).exif).toBeUndefined();
  });

  test('a file that cannot be decoded is named by its format, and the draft stays', async () => {
    const device = await openNewAsk();
    device.photoPicker.pickPhoto.mockResolvedValue(btoa('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
    await fillField('Your question', 'Too loud?');

    await pressButton('Library');

    await screen.findByText(/^HEIC photos can't be opened here/);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Too loud?');
  });
});

describe('permissions', () => {
  async function openCameraWith(statuses) {
    const device = await openNewAsk();
    Object.assign(device.permissions.statuses, statuses);
    await pressButton('Camera');
    return device;
  }

  test('a denied camera offers the library', async () => {
    const device = await openCameraWith({ camera: 'denied' });
    await screen.findByText(/^Camera access is off/);

    await pressButton('Choose from library');

    await screen.findByLabelText('Your photo');
    expect(device.photoPicker.pickPhoto.mock.calls).toEqual([['library']]);
  });

  test('with both denied, a link opens the settings', async () => {
    const device = await openCameraWith({ camera: 'blocked', library: 'blocked' });
    await screen.findByText(/are both off/);
    await pressButton('Open settings');
    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the settings is picked up on return', async () => {
    const device = await openCameraWith({ camera: 'blocked', library: 'blocked' });
    await screen.findByText(/are both off/);

    device.permissions.statuses.camera = 'granted';
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('opens the tapped photo, and flips to the other', async () => {
    const [owner, user] = await world.createUsers(2);
    await world.createAsk(owner, { kind: 'ab' });
    await launchApp({ user });
    await pressButton('Open photo B');
    await screen.findByLabelText('Photo B');

    await pressControl('tab', 'Show photo A');

    expect(screen.getByLabelText('Photo A')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo B')).toBeNull();
  });

  test("moves the screen reader's focus to the tapped photo", async () => {
    const [owner, user] = await world.createUsers(2);
    await world.createAsk(owner, { kind: 'ab' });
    await launchApp({ user });

    await pressButton('Open photo B');

    const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
    expect(eventType).toBe('focus');
    expect(target).toHaveProperty('props.aria-label', 'Photo B');
  });

  test('a pinch keeps the point between the touches still', () => {
    const center = { x: 40, y: -20 };
    const zoom = applyZoomStep(noZoom, { factor: 3, from: center, to: center }, frame);
    expect(zoom).toEqual({ scale: 3, x: -80, y: 40 });
  });

  test("a pan stops at the photo's edge", () => {
    const step = { factor: 1, from: noZoom, to: { x: 999, y: 0 } };
    expect(applyZoomStep({ ...noZoom, scale: 2 }, step, frame).x).toBe(150);
  });
});
