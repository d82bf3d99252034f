import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { noop, sumBy } from 'es-toolkit';
import { load as loadModel } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import { modelInputEdge, type PhotoScores } from './thresholds';

const unsafeClassNames = new Set(['Porn', 'Hentai', 'Sexy']);
const explicitClassNames = new Set(['Porn', 'Hentai']);

// nsfwjs prints a notice that would break the JSON log. This affects only the worker thread.
console.info = noop;

await tf.setBackend('wasm');
// The weights ship in the nsfwjs package, so nothing is downloaded.
const model = await loadModel('MobileNetV2Mid', { modelDefinitions: [MobileNetV2MidModel] });

/** The worker thread's task. `pixels` is RGB, `modelInputEdge` pixels square. */
export default async function scorePhoto(pixels: Uint8Array): Promise<PhotoScores> {
  const image = tf.tensor3d(pixels, [modelInputEdge, modelInputEdge, 3], 'int32');
  try {
    const predictions = await model.classify(image);
    const sumProbabilities = (classNames: Set<string>) =>
      sumBy(predictions, ({ className, probability }) =>
        classNames.has(className) ? probability : 0,
      );
    return {
      unsafe: sumProbabilities(unsafeClassNames),
      explicit: sumProbabilities(explicitClassNames),
    };
  } finally {
    image.dispose();
  }
}
