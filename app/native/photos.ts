import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../src/device/photos';

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      includeBase64: true,
      // Makes iOS hand over JPEG in place of HEIC.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode)
      throw new Error(`Picker failed: ${response.errorCode} ${response.errorMessage}`);
    return response.assets?.[0]?.base64 ?? null;
  },
};
