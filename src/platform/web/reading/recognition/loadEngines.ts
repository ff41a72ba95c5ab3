import english from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import turkish from '@tesseract.js-data/tur/4.0.0_best_int/tur.traineddata.gz?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import fasterCore from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js?url';
import core from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import { relaxedSimd } from 'wasm-feature-detect';

import { ModelMissingError } from '../../../../reader/layout/failures';

import { type Engine, type Engines, type Model, startEngine } from './engine';

/** Everything comes from our own origin; left to itself, tesseract.js would use a CDN. */
export async function loadEngines(): Promise<Engines> {
  const corePath = (await relaxedSimd()) ? fasterCore : core;
  const start = (model: Model, file: string): Promise<Engine> =>
    startEngine(model, { workerPath, corePath, langPath: folderOf(file) });
  try {
    // One after the other, so that the second finds the core in the cache.
    return {
      tur: await start('tur', turkish),
      eng: await start('eng', english),
    };
  } catch {
    throw new ModelMissingError();
  }
}

function folderOf(address: string): string {
  return address.slice(0, address.lastIndexOf('/') + 1);
}
