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

/** Both the camera and the library are the browser's file dialog. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    return file ? fromByteArray(new Uint8Array(await file.arrayBuffer())) : null;
  },
};
