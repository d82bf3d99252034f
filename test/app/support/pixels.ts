import sharp from 'sharp';

const stripeWidth = 4;
const blockSize = 2 * stripeWidth;

/** A JPEG of fine black and white checks, whose upright size is `width` by `height`. */
export function createCheckedPhoto({ width, height, orientation }) {
  const raw = orientation > 4 ? { width: height, height: width } : { width, height };
  const pixels = Buffer.alloc(width * height).map((_, index) => {
    const column = Math.floor((index % raw.width) / stripeWidth);
    const row = Math.floor(index / raw.width / stripeWidth);
    return (column + row) % 2 === 0 ? 0 : 255;
  });
  return sharp(pixels, { raw: { ...raw, channels: 1 } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Each 8-pixel block of `jpeg`, with its centre and the range of its grey values. */
export async function measureBlockContrasts(jpeg) {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  const blocks = [];
  for (let top = 0; top + blockSize <= info.height; top += blockSize) {
    for (let left = 0; left + blockSize <= info.width; left += blockSize) {
      const values = [];
      for (let y = top; y < top + blockSize; y += 1)
        values.push(...data.subarray(y * info.width + left, y * info.width + left + blockSize));
      const contrast = Math.max(...values) - Math.min(...values);
      blocks.push({ x: left + blockSize / 2, y: top + blockSize / 2, contrast });
    }
  }
  return { blocks, blockSize, width: info.width, height: info.height };
}

/** The stored RGB values, with no colour profile applied. */
export async function readPixel(jpeg, left, top) {
  const region = { left, top, width: 1, height: 1 };
  return [...(await sharp(jpeg, { ignoreIcc: true }).extract(region).raw().toBuffer())];
}
