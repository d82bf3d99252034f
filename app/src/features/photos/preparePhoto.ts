import { createApiError, limits, type ApiError } from '@pov/contract';
import { toByteArray } from 'base64-js';
import type { SkiaApi } from '../../device/photos';
import { ensureCmykProfile, extractColorFilter } from './colorProfile';
import { readAscii } from './jpegSegments';
import { decodeImage, encodeJpeg, linearSampling, renderImage, type Size } from './skiaCanvas';

/** High, since this copy stays on the phone and is encoded once more for the upload. */
const workingQuality = 92;

const formatSignatures = {
  AVIF: /^.{4}ftyp.*avi[fs]/s,
  HEIC: /^.{4}ftyp(he[iv]|m[is]f1)/s,
  TIFF: /^(II\*|MM.\*)/s,
};

export interface PreparedPhoto extends Size {
  /** An upright, resized sRGB JPEG with no metadata. It is not blurred, and is never uploaded. */
  base64: string;
}

function createDecodeError(bytes: Uint8Array): ApiError {
  const header = readAscii(bytes, 0, 32);
  const [format] = Object.entries(formatSignatures).find(([, regex]) => regex.test(header)) ?? [];
  return format
    ? createApiError('unsupported_photo_format', { format })
    : createApiError('not_an_image');
}

export function preparePhoto(skia: SkiaApi, originalBase64: string): PreparedPhoto {
  const bytes = ensureCmykProfile(toByteArray(originalBase64));
  const paint = skia.Paint();
  paint.setColorFilter(extractColorFilter(skia, bytes));
  const original = decodeImage(skia, bytes);
  if (!original) throw createDecodeError(bytes);

  const scale = Math.min(1, limits.photoEdge / Math.max(original.width(), original.height()));
  const width = Math.max(1, Math.round(original.width() * scale));
  const height = Math.max(1, Math.round(original.height() * scale));
  const resized = renderImage(skia, { width, height }, (canvas) => {
    canvas.clear(skia.Color('white'));
    // Scaling the canvas keeps mipmaps in use. Drawing into a rectangle would alias fine fabric.
    canvas.scale(width / original.width(), height / original.height());
    canvas.drawImageOptions(original, 0, 0, linearSampling, linearSampling, paint);
  });
  original.dispose();
  const base64 = encodeJpeg(resized, workingQuality);
  resized.dispose();
  return { base64, width, height };
}
