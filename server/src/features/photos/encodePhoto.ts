import { createApiError, limits, type PhotoSize } from '@pov/contract';
import sharp, { type Metadata } from 'sharp';

// Uploads are never decoded twice, so libvips' cache would only hold memory.
sharp.cache(false);

const acceptedFormats = new Set(['jpeg', 'png', 'webp', 'heif', 'gif']);
const jpegQuality = 82;

interface EncodedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

async function readMetadata(bytes: Uint8Array): Promise<Metadata> {
  try {
    // Reads the header alone, so the pixel count is known before any memory is spent on it.
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    throw createApiError('not_an_image');
  }
}

/** Re-encodes an upload as upright sRGB JPEG files with no metadata. */
export async function encodePhoto(bytes: Uint8Array): Promise<EncodedPhoto> {
  const metadata = await readMetadata(bytes);
  if (!acceptedFormats.has(metadata.format)) {
    throw createApiError('unsupported_photo_format', { format: metadata.format.toUpperCase() });
  }
  if (metadata.width * metadata.height > limits.photoPixels)
    throw createApiError('too_many_pixels');
  // sharp reads a HEIC header, but has no decoder for its pixels.
  if (metadata.compression === 'hevc')
    throw createApiError('unsupported_photo_format', { format: 'HEIC' });

  const fitInside = { fit: 'inside', withoutEnlargement: true } as const;
  const { data: pixels, info } = await sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(limits.photoEdge, limits.photoEdge, fitInside)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createApiError('not_an_image');
    });

  const { width, height, channels } = info;
  const encodeJpeg = (edge: number) =>
    sharp(pixels, { raw: { width, height, channels } })
      .resize(edge, edge, fitInside)
      .jpeg({ quality: jpegQuality })
      .toBuffer();
  const [full, card] = await Promise.all([
    encodeJpeg(limits.photoEdge),
    encodeJpeg(limits.cardPhotoEdge),
  ]);
  return { width, height, files: { full, card } };
}
