// Extracts the CMYK-to-Lab table of the profile that sharp assumes for CMYK, so that the phone and the
// server read such a JPEG alike. The profile is "Chemical proof" by Graeme W. Gill (public domain).
import { writeFile } from 'node:fs/promises';
import { clamp } from 'es-toolkit';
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

/** A tag table entry is a name, an offset and a length. */
function readTag(profile: Buffer, name: string): Buffer {
  const entryOffset = profile.indexOf(name, headerLength);
  const offset = profile.readUInt32BE(entryOffset + 4);
  return profile.subarray(offset, offset + profile.readUInt32BE(entryOffset + 8));
}

/** Maps the darkest ink to black, as sharp does, in the lightness output curve of a lut16 table. */
function compensateBlackPoint(table: Buffer, blackLuminance: number): void {
  const unitsPerLightness = 0xff00 / 100;
  const curveLength = 2 * table.readUInt16BE(50);
  const curve = table.subarray(-3 * curveLength, -2 * curveLength);
  for (let offset = 0; offset < curveLength; offset += 2) {
    const inkLuminance = ((curve.readUInt16BE(offset) / unitsPerLightness + 16) / 116) ** 3;
    const luminance = clamp((inkLuminance - blackLuminance) / (1 - blackLuminance), 0, 1);
    const lightness = luminance > 0.008856 ? 116 * Math.cbrt(luminance) - 16 : 903.3 * luminance;
    curve.writeUInt16BE(Math.round(lightness * unitsPerLightness), offset);
  }
}

const tag = readTag(icc, tagName);
compensateBlackPoint(tag, readTag(icc, 'bkpt').readInt32BE(12) / 2 ** 16);

const tagTable = Buffer.alloc(16);
tagTable.writeUInt32BE(1, 0);
tagTable.write(tagName, 4);
tagTable.writeUInt32BE(headerLength + tagTable.length, 8);
tagTable.writeUInt32BE(tag.length, 12);

const profile = Buffer.concat([icc.subarray(0, headerLength), tagTable, tag]);
profile.writeUInt32BE(profile.length, 0);
await writeFile(
  new URL('../../app/src/features/photos/cmykProfile.json', import.meta.url),
  `${JSON.stringify({ base64: profile.toString('base64') }, null, 2)}\n`,
);
