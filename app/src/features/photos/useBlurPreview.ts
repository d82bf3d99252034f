import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import type { EditablePhoto } from './blurSpots';
import { renderUpload } from './renderUpload';
import { toDataUri } from './toDataUri';

export const blurFailureMessage = "Couldn't blur this photo, so nothing was sent. Try again.";

/** The photo as it would be uploaded. Key the calling component by `photo.id`. */
export function useBlurPreview(photo: EditablePhoto) {
  const { loadSkia } = useDevice();
  const { data: uri, isError } = useQuery({
    queryKey: ['blurPreview', { id: photo.id, spots: photo.spots }],
    async queryFn() {
      if (photo.spots.length === 0) return toDataUri(photo.base64);
      // Rendering blocks the JavaScript thread, so the new spot's outline is drawn first.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      return toDataUri(renderUpload(await loadSkia(), photo));
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  return { uri, isError };
}
