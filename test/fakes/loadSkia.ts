import { once } from 'es-toolkit';

/** The phone's Skia API, over its WebAssembly build. Loaded on first use, since it is large. */
export const loadSkia = once(async () => {
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')());
});
