import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoSource } from '../../device/photos';
import { useSheet } from '../../ui/Sheet';
import type { EditablePhoto } from './blurSpots';
import { PhotoSourceMenu } from './PhotoSourceMenu';
import { preparePhoto } from './preparePhoto';

interface PickRequest {
  source: PhotoSource;
  refusedSources: PhotoSource[];
}

interface PhotoPickerOptions {
  onPicked: (photo: EditablePhoto) => void;
  /** The caller shows `error`, in place of a toast. */
  showsOwnError?: boolean;
}

/** Requests the permission, opens the camera or the library, and prepares the chosen photo. */
export function usePhotoPicker({ onPicked, showsOwnError }: PhotoPickerOptions) {
  const { permissions, photoPicker, loadSkia, createId } = useDevice();
  const { showSheet, closeSheet } = useSheet();

  const picking = useMutation({
    meta: { showsOwnError },
    async mutationFn({ source, refusedSources }: PickRequest): Promise<void> {
      if ((await permissions.requestPermission(source)) !== 'granted')
        return showSources([...refusedSources, source]);
      const original = await photoPicker.pickPhoto(source);
      if (original === null) return;
      onPicked({ ...preparePhoto(await loadSkia(), original), id: createId(), spots: [] });
    },
  });

  function showSources(refusedSources: PhotoSource[]): void {
    function chooseSource(source: PhotoSource): void {
      closeSheet();
      picking.mutate({ source, refusedSources });
    }
    showSheet(
      'Add a photo',
      <PhotoSourceMenu refusedSources={refusedSources} onChoose={chooseSource} />,
    );
  }

  return {
    showSourceMenu: () => showSources([]),
    pickFromSource: (source: PhotoSource) => picking.mutate({ source, refusedSources: [] }),
    isPicking: picking.isPending,
    error: picking.error,
  };
}
