import { limits } from '@pov/contract';
import type { SkiaApi } from '../../device/photos';

// The values of Skia's enums. Importing them would load its native module.
const jpegFormat = 3;
const linearSampling = 1;
const jpegQuality = 80;

/** Returns an upright, resized JPEG with no metadata. Both it and `original` are base64. */
export function preparePhoto(skia: SkiaApi, original: string): string {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(original));
  if (!image) throw new Error('Skia could not decode the photo.');
  const scale = Math.min(1, limits.photoEdge / Math.max(image.width(), image.height()));
  const target = skia.XYWHRect(
    0,
    0,
    Math.round(image.width() * scale),
    Math.round(image.height() * scale),
  );
  const surface = skia.Surface.Make(target.width, target.height);
  if (!surface) throw new Error('Skia could not allocate a surface.');

  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('white'));
  canvas.drawImageRectOptions(
    image,
    skia.XYWHRect(0, 0, image.width(), image.height()),
    target,
    linearSampling,
    linearSampling,
  );
  return surface.makeImageSnapshot().encodeToBase64(jpegFormat, jpegQuality);
}
