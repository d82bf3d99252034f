import type { Skia } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;
export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resolves with the file's bytes as base64, or with null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}
