import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '../../device/photos';

// The values of Skia's enums. Importing them would load its native module.
export const linearSampling = 1;
export const intersectClip = 1;
const jpegFormat = 3;

export interface Size {
  width: number;
  height: number;
}

/** The image with its EXIF orientation applied, or null if Skia cannot decode `bytes`. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  return skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
}

/** Runs `draw` on a new CPU surface. The caller disposes of the returned image. */
export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia could not allocate a ${size.width}x${size.height} surface.`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Returns base64. The file has no EXIF or XMP data, since the image holds pixels alone. */
export function encodeJpeg(image: SkImage, quality: number): string {
  const base64 = image.encodeToBase64(jpegFormat, quality);
  if (!base64) throw new Error(`Skia could not encode a JPEG at quality ${quality}.`);
  return base64;
}
