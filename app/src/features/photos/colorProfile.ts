import type { SkColorFilter } from '@shopify/react-native-skia';
import { toByteArray } from 'base64-js';
import { range, sum } from 'es-toolkit';
import type { SkiaApi } from '../../device/photos';
import cmykProfile from './cmykProfile.json';
import { listSegments, prependSegment, readAscii, readInteger } from './jpegSegments';

// Skia's CPU surface has no colour space on a phone, so it would copy Display P3 values unconverted,
// while its WebAssembly build converts them. Doing the conversion here gives both the same result.

const segmentSignature = 'ICC_PROFILE\0';
/** The signature is followed by a chunk index and a chunk count. */
const segmentHeaderLength = segmentSignature.length + 2;
const app2Marker = 0xffe2;
/** Baseline, extended and progressive. */
const frameMarkers = [0xffc0, 0xffc1, 0xffc2];
const channelCountOffset = 5;
const tagTableOffset = 128;
const tagEntryLength = 12;

/** From the ICC connection space (XYZ, D50) to linear sRGB. */
const xyzToSrgb = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];

function findProfileSegment(bytes: Uint8Array): Uint8Array | undefined {
  return listSegments(bytes).find(
    ({ marker, payload }) =>
      marker === app2Marker && readAscii(payload, 0, segmentSignature.length) === segmentSignature,
  )?.payload;
}

/** Gives a CMYK JPEG without a profile the default one, since Skia alone would tint it green. */
export function ensureCmykProfile(bytes: Uint8Array): Uint8Array {
  const frameHeader = listSegments(bytes).find(({ marker }) => frameMarkers.includes(marker));
  const isCmyk = frameHeader?.payload[channelCountOffset] === 4;
  if (!isCmyk || findProfileSegment(bytes)) return bytes;
  const signature = Array.from(segmentSignature, (character) => character.charCodeAt(0));
  const payload = new Uint8Array([...signature, 1, 1, ...toByteArray(cmykProfile.base64)]);
  return prependSegment(bytes, { marker: app2Marker, payload });
}

/** The XYZ values of one primary, or null if the profile has no tag named `tagName`. */
function readPrimary(profile: Uint8Array, tagName: string): number[] | null {
  const firstEntryOffset = tagTableOffset + 4;
  const tableLength = readInteger(profile, tagTableOffset, 4) * tagEntryLength;
  const endOffset = Math.min(firstEntryOffset + tableLength, profile.length);
  const entryOffset = range(firstEntryOffset, endOffset, tagEntryLength).find(
    (offset) => readAscii(profile, offset, 4) === tagName,
  );
  if (entryOffset === undefined) return null;
  const valuesOffset = readInteger(profile, entryOffset + 4, 4) + 8;
  return range(3).map((index) => readInteger(profile, valuesOffset + 4 * index, 4) / 2 ** 16);
}

/**
 * Blanks a JPEG's RGB colour profile in `bytes`, and returns the filter that converts its pixels to
 * sRGB, assuming the sRGB tone curve. Returns null, and changes nothing, for any other file.
 */
export function extractColorFilter(skia: SkiaApi, bytes: Uint8Array): SkColorFilter | null {
  const segment = findProfileSegment(bytes);
  if (!segment) return null;
  const profile = segment.subarray(segmentHeaderLength);
  const primaries = ['rXYZ', 'gXYZ', 'bXYZ'].map((tagName) => readPrimary(profile, tagName));
  if (!primaries.every((primary) => primary !== null)) return null;
  segment.fill(0);

  const colorRows = xyzToSrgb.flatMap((row) => [
    ...primaries.map((primary) => sum(row.map((weight, index) => weight * (primary[index] ?? 0)))),
    0,
    0,
  ]);
  const filters = skia.ColorFilter;
  const matrixFilter = filters.MakeMatrix([...colorRows, 0, 0, 0, 1, 0]);
  return filters.MakeCompose(
    filters.MakeLinearToSRGBGamma(),
    filters.MakeCompose(matrixFilter, filters.MakeSRGBToLinearGamma()),
  );
}
