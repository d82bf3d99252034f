import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import { useShowToast } from '../../ui/Toast';
import { useOpenBlurEditor } from './blurSession';
import type { EditablePhoto } from './blurSpots';
import { renderUpload } from './renderUpload';
import { blurFailureMessage } from './useBlurPreview';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * Returns the function that offers the camera and the library, and then the blur editor.
 * `onPicked` gets the base64 JPEG to upload.
 */
export function usePickAndBlurPhoto(onPicked: (base64: string) => void): () => void {
  const { loadSkia } = useDevice();
  const showToast = useShowToast();
  const openBlurEditor = useOpenBlurEditor();
  const rendering = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (photo: EditablePhoto) => renderUpload(await loadSkia(), photo),
    onSuccess: (base64) => onPicked(base64),
    onError: () => showToast(blurFailureMessage),
  });
  const picker = usePhotoPicker({
    onPicked: (photo) =>
      openBlurEditor(
        { photos: [photo], confirmLabel: 'Use photo', onConfirm: rendering.mutate },
        0,
      ),
  });
  return picker.showSourceMenu;
}
