import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const [user, owner] = await world.createUsers(2);
const votePath = `/asks/${(await world.createAsk(owner)).id}/votes`;
const validAsk = {
  id: randomUUID(),
  question: 'Yes?',
  photoAId: await world.uploadPhoto(user),
  duration: '1h',
  audience: 'everyone',
};

const buildAsk = (fields) => JSON.stringify({ ...validAsk, ...fields });
const hugeImage = await sharp({
  create: { width: 9000, height: 9000, channels: 3, background: 'white' },
})
  .jpeg({ quality: 1 })
  .toBuffer();
const truncatedImage = (await createPhoto({ width: 800, height: 800 })).subarray(0, 1000);
const nestedJson = `{"question":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

function countRows() {
  return world.query(
    'select (select count(*) from asks) asks, (select count(*) from votes) votes, (select count(*) from photos) photos',
  );
}

test.each([
  ['an empty question', '/asks', buildAsk({ question: '   ' }), 400, 'Write a question.'],
  [
    'a long question',
    '/asks',
    buildAsk({ question: 'x'.repeat(121) }),
    400,
    'up to 120 characters',
  ],
  ['a NUL', '/asks', buildAsk({ question: 'a\0b' }), 400, "a character that can't be saved"],
  [
    'half an emoji',
    '/asks',
    buildAsk({ question: 'a\ud83d' }),
    400,
    "a character that can't be saved",
  ],
  [
    'a question that is an object',
    '/asks',
    buildAsk({ question: {} }),
    400,
    'question has the wrong type',
  ],
  [
    'a question that hides toString',
    '/asks',
    buildAsk({ question: { toString: 1 } }),
    400,
    'question has the wrong type',
  ],
  ['an unknown duration', '/asks', buildAsk({ duration: '2h' }), 400, 'duration must be one of'],
  [
    'a circle ask without a circle',
    '/asks',
    buildAsk({ audience: 'circle' }),
    400,
    'Choose a circle',
  ],
  ['broken JSON', '/asks', '{"id":', 400, 'not valid JSON'],
  ['a JSON array', '/asks', '[]', 400, 'must be a JSON object'],
  ['deeply nested JSON', '/asks', nestedJson, 400, 'question has the wrong type'],
  ['a megabyte of JSON', '/asks', buildAsk({ question: 'x'.repeat(2 ** 20) }), 413, 'too large'],
  [
    'an unknown choice',
    votePath,
    JSON.stringify({ id: randomUUID(), choice: 'maybe' }),
    400,
    'choice must be one of',
  ],
  [
    'an id that is no UUID',
    votePath,
    JSON.stringify({ id: '1', choice: 'yes' }),
    400,
    'id must be a UUID',
  ],
  ['a file that is no image', '/photos', 'hello', 400, "isn't a photo"],
  ['an empty file', '/photos', '', 400, "isn't a photo"],
  ['a truncated image', '/photos', truncatedImage, 400, 'damaged'],
  [
    'an SVG',
    '/photos',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    415,
    'SVG',
  ],
  ['11 MB', '/photos', Buffer.alloc(11 * 2 ** 20), 413, 'up to 10 MB'],
  ['81 megapixels', '/photos', hugeImage, 413, 'up to 64 megapixels'],
])(
  '%s is refused with a clear message and changes nothing',
  async (_, path, body, status, message) => {
    const rowCounts = await countRows();
    const response = await fetch(`${world.serverUrl}/api${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': path === '/photos' ? 'image/jpeg' : 'application/json',
      },
      body,
    });
    expect(await response.json()).toEqual({
      code: expect.any(String),
      message: expect.stringContaining(message),
    });
    expect(response.status).toBe(status);
    expect(await countRows()).toEqual(rowCounts);
  },
);

test('a malformed URL is refused in the usual form', async () => {
  const response = await fetch(`${world.serverUrl}/api/asks/%zz`);
  expect({ status: response.status, ...(await response.json()) }).toEqual({
    status: 400,
    code: 'invalid_input',
    message: "That address isn't valid.",
  });
});
