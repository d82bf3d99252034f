import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { toByteArray } from 'base64-js';
import type { SkiaApi } from '../../device/photos';
import type { BlurSpot, EditablePhoto } from './blurSpots';
import { decodeImage, encodeJpeg, intersectClip, linearSampling, renderImage } from './skiaCanvas';

/** A spot keeps this many average colours. Unlike a Gaussian blur, that cannot be inverted. */
const gridSize = { width: 3, height: 3 };
const jpegQuality = { initial: 80, step: 10, min: 50 };
const targetBytes = 400_000;
const targetBase64Length = (targetBytes * 4) / 3;

function drawBlurSpot(skia: SkiaApi, canvas: SkCanvas, image: SkImage, spot: BlurSpot): void {
  const { x, y, radius } = spot;
  const left = Math.max(0, Math.floor(x - radius));
  const top = Math.max(0, Math.floor(y - radius));
  const width = Math.min(image.width(), Math.ceil(x + radius)) - left;
  const height = Math.min(image.height(), Math.ceil(y + radius)) - top;

  const grid = renderImage(skia, gridSize, (gridCanvas) => {
    // An opaque grid lets nothing show through it.
    gridCanvas.clear(skia.Color('gray'));
    gridCanvas.scale(gridSize.width / width, gridSize.height / height);
    gridCanvas.drawImageOptions(image, -left, -top, linearSampling, linearSampling);
  });
  const bounds = skia.XYWHRect(x - radius, y - radius, 2 * radius, 2 * radius);
  const source = skia.XYWHRect(0, 0, gridSize.width, gridSize.height);
  canvas.save();
  canvas.clipRRect(skia.RRectXY(bounds, radius, radius), intersectClip, true);
  // B = 1 and C = 0 select the B-spline, the smoothest cubic filter.
  canvas.drawImageRectCubic(grid, source, skia.XYWHRect(left, top, width, height), 1, 0);
  canvas.restore();
  grid.dispose();
}

function encodeWithinTarget(image: SkImage): string {
  for (let quality = jpegQuality.initial; ; quality -= jpegQuality.step) {
    const base64 = encodeJpeg(image, quality);
    if (base64.length <= targetBase64Length || quality <= jpegQuality.min) return base64;
  }
}

/** The base64 JPEG, with every spot blurred, that the preview shows and the server receives. */
export function renderUpload(skia: SkiaApi, photo: Omit<EditablePhoto, 'id'>): string {
  const image = decodeImage(skia, toByteArray(photo.base64));
  if (!image) throw new Error('Skia could not decode photo.base64.');
  const blurred = renderImage(skia, photo, (canvas) => {
    canvas.drawImage(image, 0, 0);
    for (const spot of photo.spots) drawBlurSpot(skia, canvas, image, spot);
  });
  image.dispose();
  const base64 = encodeWithinTarget(blurred);
  blurred.dispose();
  return base64;
}
