interface PhotoLayoutOptions {
  photoCount: number;
  /** Width over height. */
  aspectRatio: number;
  /** The space for all photos together. */
  width: number;
  maxHeight: number;
  gap: number;
}

/** Keeps a panorama, or a portrait B beside a landscape A, large enough to judge. */
const minPhotoHeight = 104;
/** A stacked photo that fills less of the width than this has too much margin. */
const minStackedWidthFraction = 0.7;

/** Two photos stand side by side, unless they are so wide that they fill the space when stacked. */
export function computePhotoLayout({
  photoCount,
  aspectRatio,
  width,
  maxHeight,
  gap,
}: PhotoLayoutOptions): { isStacked: boolean; photoHeight: number } {
  const totalGap = (photoCount - 1) * gap;
  const stackedHeight = Math.min(width / aspectRatio, (maxHeight - totalGap) / photoCount);
  const sideBySideHeight = Math.min((width - totalGap) / photoCount / aspectRatio, maxHeight);
  const isStacked = stackedHeight * aspectRatio >= minStackedWidthFraction * width;
  const photoHeight = Math.max(minPhotoHeight, isStacked ? stackedHeight : sideBySideHeight);
  return { isStacked, photoHeight };
}
