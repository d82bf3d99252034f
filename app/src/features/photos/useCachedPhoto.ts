import type { PhotoSize } from '@pov/contract';
import { useQuery } from '@tanstack/react-query';
import { createRequiredContext } from '../../state/createRequiredContext';
import type { PhotoCache } from './openPhotoCache';

export const [PhotoCacheContext, usePhotoCache] =
  createRequiredContext<PhotoCache>('PhotoCacheContext');

/** Short, so that a remembered URI does not outlive its file. */
const uriLifetimeMs = 60_000;

/** A local URI for `photoUrl`, which is an address that the API gave or already a local URI. */
export function useCachedPhoto(photoUrl: string, size: PhotoSize) {
  const { loadPhoto } = usePhotoCache();
  const isApiAddress = photoUrl.startsWith('/');
  const { data, isError } = useQuery({
    queryKey: ['cachedPhoto', { photoUrl, size }],
    queryFn: () => loadPhoto(photoUrl, size),
    enabled: isApiAddress,
    retry: 1,
    gcTime: uriLifetimeMs,
  });
  return { uri: isApiAddress ? data : photoUrl, isError };
}
