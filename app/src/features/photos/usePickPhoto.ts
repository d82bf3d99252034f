import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoSource } from '../../device/photos';
import { useShowMenu } from '../../ui/dialogs';
import { preparePhoto } from './preparePhoto';

/** Returns the function that offers the camera and the library. `onPicked` gets a base64 JPEG. */
export function usePickPhoto(onPicked: (photo: string) => void): () => void {
  const { permissions, photoPicker, loadSkia } = useDevice();
  const showMenu = useShowMenu();
  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      if ((await permissions.requestPermission(source)) !== 'granted')
        return permissions.openSettings();
      const original = await photoPicker.pickPhoto(source);
      if (original) onPicked(preparePhoto(await loadSkia(), original));
    },
  });
  return () =>
    showMenu('Add a photo', [
      { label: 'Take a photo', icon: Camera, onPress: () => picking.mutate('camera') },
      { label: 'Choose from library', icon: Images, onPress: () => picking.mutate('library') },
    ]);
}
