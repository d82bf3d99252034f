import type { Ask, Page } from '@pov/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { compact, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { keepFirstPages, listPageItems } from '../../api/pages';
import { storedPageCount } from '../../api/storage/storedQueries';
import { useIsFocused } from '../../navigation/navigation';
import { usePhotoCache } from '../photos/useCachedPhoto';

/** Downloads the photos of the stored pages one at a time, so that those cards work offline. */
export function usePrefetchPhotos(feed: InfiniteData<Page<Ask>> | undefined): void {
  const { loadPhoto } = usePhotoCache();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!feed || !isFocused || !isOnline) return undefined;
    const asks = listPageItems(keepFirstPages(feed, storedPageCount));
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
  }, [feed, isFocused, isOnline, loadPhoto]);
}
