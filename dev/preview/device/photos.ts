import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { fromByteArray } from 'base64-js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { once } from 'es-toolkit';
import type { PhotoPicker, SkiaApi } from '../../../app/src/device/photos';

/** The phone's Skia API, over its WebAssembly build. */
export const loadSkia = once(async () => {
  const canvasKit = await initializeCanvasKit({ locateFile: () => canvasKitUrl });
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
});

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A phone's picker converts HEIC and AVIF to JPEG. This does so where the browser can decode them. */
async function convertToJpeg(file: File): Promise<Blob> {
  const isHeif = (await file.slice(4, 8).text()) === 'ftyp';
  const bitmap = isHeif && (await createImageBitmap(file).catch(() => null));
  if (!bitmap) return file;
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

/** Both the camera and the library are the browser's file dialog. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) return null;
    const photo = await convertToJpeg(file);
    return fromByteArray(new Uint8Array(await photo.arrayBuffer()));
  },
};
