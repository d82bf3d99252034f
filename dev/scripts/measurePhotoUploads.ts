// Prints the size of the file that the app would upload for each photo named on the command line.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { median } from 'es-toolkit';
import type { SkiaApi } from '../../app/src/device/photos';
import { preparePhoto } from '../../app/src/features/photos/preparePhoto';
import { renderUpload } from '../../app/src/features/photos/renderUpload';

const require = createRequire(import.meta.url);
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit') as () => Promise<unknown>;
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web') as {
  JsiSkApi: (canvasKit: unknown) => SkiaApi;
};
const skia = JsiSkApi(await loadCanvasKit());

const sizesKb: number[] = [];
for (const path of process.argv.slice(2)) {
  const photo = preparePhoto(skia, await readFile(path, 'base64'));
  const sizeKb = Buffer.byteLength(renderUpload(skia, { ...photo, spots: [] }), 'base64') / 1000;
  sizesKb.push(sizeKb);
  console.log(`${basename(path)}\t${photo.width}x${photo.height}\t${sizeKb.toFixed(0)} KB`);
}
console.log(
  `Median ${median(sizesKb).toFixed(0)} KB, largest ${Math.max(...sizesKb).toFixed(0)} KB`,
);
