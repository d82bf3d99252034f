import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../src/device/photos';

/** Bounds what a 200 MP original costs in JavaScript memory. Skia does the final resize. */
const maxEdge = 4096;

/** The picker's copy is unblurred and may hold GPS data. On iOS, `uri` is always such a copy. */
async function deleteTemporaryCopy(uri: string): Promise<void> {
  const path = uri.replace('file://', '');
  if (Platform.OS === 'ios' || path.startsWith(Dirs.CacheDir)) await FileSystem.unlink(path);
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: maxEdge,
      maxHeight: maxEdge,
      // Below 1, the picker decodes HEIC and AVIF with the system's codecs and hands over JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode)
      throw new Error(`Picker failed: ${response.errorCode} ${response.errorMessage}`);
    const [asset] = response.assets ?? [];
    if (asset?.uri) await deleteTemporaryCopy(asset.uri).catch(noop);
    return asset?.base64 ?? null;
  },
};
