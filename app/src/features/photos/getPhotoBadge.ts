/** "A" or "B" for one of two photos. A single photo has no badge. */
export function getPhotoBadge(photoIndex: number, photoCount: number): string | undefined {
  return photoCount > 1 ? ['A', 'B'][photoIndex] : undefined;
}
