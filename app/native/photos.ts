import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../src/device/photos';

/** Bounds what a 200 MP original costs in JavaScript memory. Skia does the final resize. */
const maxEdge = 4096;

const androidCopyPrefix = 'rn_image_picker_lib_temp_';

/** The picker's copies are unblurred and may hold GPS data. */
async function deleteTemporaryCopies(uri: string): Promise<void> {
  if (Platform.OS === 'ios') return FileSystem.unlink(uri.replace('file://', ''));
  // On Android the picker also leaves a copy of the original, whose path it does not report.
  const names = await FileSystem.ls(Dirs.CacheDir);
  const copyNames = names.filter((name) => name.startsWith(androidCopyPrefix));
  await Promise.all(copyNames.map((name) => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)));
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
    if (asset?.uri) await deleteTemporaryCopies(asset.uri).catch(noop);
    return asset?.base64 ?? null;
  },
};
