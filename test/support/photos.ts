import sharp from 'sharp';

/** The fake photo screen gives its verdict by a photo's colour. It approves any other photo. */
export const verdictColors = {
  approved: { r: 208, g: 27, b: 87 },
  unsure: { r: 0, g: 0, b: 255 },
  rejected: { r: 0, g: 255, b: 0 },
};

export function createPhoto({ verdict = 'approved', width = 60, height = 80 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: verdictColors[verdict] } })
    .jpeg()
    .toBuffer();
}
