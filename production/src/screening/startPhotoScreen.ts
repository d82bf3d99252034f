import type { PhotoScreen } from '@pov/server';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { applyThresholds, modelInputEdge, type PhotoScores } from './thresholds';

/** Includes the wait for the thread, and for the model after a crash of the thread. */
const scoreTimeoutMs = 60_000;

/** The photo is squeezed rather than cropped, so that the model sees all of it. */
function decodePixels(bytes: Uint8Array): Promise<Buffer> {
  return sharp(bytes)
    .resize(modelInputEdge, modelInputEdge, { fit: 'fill' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

/** Resolves once the model is loaded. `workerUrl` is the compiled `scorePhoto.ts`. */
export async function startPhotoScreen(
  workerUrl: URL,
): Promise<PhotoScreen & { close(): Promise<void> }> {
  // Each thread would hold its own copy of the model.
  const pool = new Piscina<Uint8Array, PhotoScores>({
    filename: workerUrl.href,
    minThreads: 1,
    maxThreads: 1,
  });
  const scorePixels = (pixels: Uint8Array) =>
    pool.run(pixels, { signal: AbortSignal.timeout(scoreTimeoutMs) });

  await scorePixels(new Uint8Array(modelInputEdge * modelInputEdge * 3));
  return {
    async screenPhoto({ bytes, isTeen }) {
      return applyThresholds(await scorePixels(await decodePixels(bytes)), isTeen);
    },
    close: () => pool.destroy(),
  };
}
