import { proxy, type Remote, wrap } from 'comlink';

import type {
  PageFile,
  ReadOptions,
  ReadResult,
} from '../../../types/reading.type';

import type { ReaderCalls } from './reader.worker';

type Reader = {
  calls: Remote<ReaderCalls>;
  /** Settles if the worker, or one that it starts, cannot be downloaded. */
  undelivered: Promise<void>;
  stop: () => void;
};

export function startReader(): Reader {
  const worker = new Worker(new URL('./reader.worker.ts', import.meta.url), {
    type: 'module',
  });
  const undelivered = new Promise<void>(resolve => {
    worker.onerror = event => {
      event.preventDefault();
      resolve();
    };
  });
  return { calls: wrap(worker), undelivered, stop: () => worker.terminate() };
}

/** Each reading has a worker of its own, so Cancel stops it at once and no memory stays taken. */
export function readInWorker(
  files: PageFile[],
  { signal, onProgress }: ReadOptions,
): Promise<ReadResult> {
  signal.throwIfAborted();
  const { calls, undelivered, stop } = startReader();
  return new Promise<ReadResult>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    undelivered.then(() => resolve({ kind: 'ModelMissing' }));
    calls.read(files, proxy(onProgress)).then(resolve, reject);
  }).finally(stop);
}
