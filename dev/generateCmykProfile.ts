// Extracts the CMYK-to-Lab table of the profile that sharp assumes for CMYK, so that the phone and the
// server read such a JPEG alike. The profile is "Chemical proof" by Graeme W. Gill (public domain).
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const headerLength = 128;
const tagName = 'A2B0';

const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .toColourspace('cmyk')
  .withIccProfile('cmyk')
  .jpeg()
  .toBuffer();
const { icc } = await sharp(jpeg).metadata();
if (!icc) throw new Error('sharp embedded no CMYK profile.');

// A tag table entry is a name, an offset and a length.
const entryOffset = icc.indexOf(tagName, headerLength);
const tagOffset = icc.readUInt32BE(entryOffset + 4);
const tag = icc.subarray(tagOffset, tagOffset + icc.readUInt32BE(entryOffset + 8));

const tagTable = Buffer.alloc(16);
tagTable.writeUInt32BE(1, 0);
tagTable.write(tagName, 4);
tagTable.writeUInt32BE(headerLength + tagTable.length, 8);
tagTable.writeUInt32BE(tag.length, 12);

const profile = Buffer.concat([icc.subarray(0, headerLength), tagTable, tag]);
profile.writeUInt32BE(profile.length, 0);
await writeFile(
  new URL('../app/src/features/photos/cmykProfile.json', import.meta.url),
  `${JSON.stringify({ base64: profile.toString('base64') }, null, 2)}\n`,
);
