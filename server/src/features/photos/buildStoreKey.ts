import type { PhotoSize } from '@pov/contract';

export function buildStoreKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
