import type { Ask, Page } from '@pov/contract';
import { compact, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { storedPageCount } from '../../api/storage/storedQueries';
import { useIsFocused } from '../../navigation/navigation';
import { usePhotoCache } from '../photos/useCachedPhoto';

/** Downloads the photos of the stored pages one at a time, so that those cards work offline. */
export function usePrefetchPhotos(pages: Page<Ask>[] | undefined): void {
  const { loadPhoto } = usePhotoCache();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!pages || !isFocused || !isOnline) return undefined;
    const asks = pages.slice(0, storedPageCount).flatMap(({ items }) => items);
    const photoUrls = compact(asks.flatMap(({ photoAUrl, photoBUrl }) => [photoAUrl, photoBUrl]));
    let isCancelled = false;

    async function loadPhotos(): Promise<void> {
      for (const photoUrl of photoUrls) {
        if (!isCancelled) await loadPhoto(photoUrl, 'card').catch(noop);
      }
    }
    void loadPhotos();
    return () => {
      isCancelled = true;
    };
  }, [pages, isFocused, isOnline, loadPhoto]);
}
