// All reading happens here, off the main thread. Ending this worker ends those it started.
import { expose } from 'comlink';

import { faultOf, ModelMissingError } from '../../../reader/layout/failures';
import { readPages } from '../../../reader/layout/readPages';
import type {
  ReaderMessage,
  ReaderRequest,
} from '../../../types/readerPage.type';
import type {
  PageFile,
  ReadOptions,
  ReadProgress,
  ReadResult,
} from '../../../types/reading.type';
import type {
  OpenedFile,
  RecognizedPage,
} from '../../../types/recognition.type';

import { drawPhoto, toGray } from './decode';
import type { Gray } from './picture/gray';
import type { Engines } from './recognition/engine';
import { loadEngines } from './recognition/loadEngines';
import { recognizePhoto } from './recognition/recognizePhoto';

/** More pixels than this along a page read no better. */
const PHOTO_SIZE = 3000;

let engines: Engines | undefined;

async function recognize(picture: Gray): Promise<RecognizedPage> {
  engines ??= await loadEngines();
  return recognizePhoto(picture, engines);
}

async function recognizeAt(uri: string): Promise<RecognizedPage> {
  return recognize(toGray(await drawPhoto(await blobAt(uri), PHOTO_SIZE)));
}

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function read(
  files: PageFile[],
  report: ReadOptions['onProgress'],
): Promise<ReadResult> {
  let latest: ReadProgress = { stage: 'downloading' };

  async function download(): Promise<void> {
    if (engines) return;
    report({ stage: 'downloading' });
    engines = await loadEngines();
    report(latest);
  }

  async function open({ kind, uri }: PageFile): Promise<OpenedFile> {
    if (kind === 'image') {
      await download();
      return { pages: 1, recognize: () => recognizeAt(uri) };
    }
    const { openPdf } = await import('./pdf/openPdf').catch(() => {
      throw new ModelMissingError();
    });
    return openPdf(await blobAt(uri), picture =>
      download().then(() => recognize(picture)),
    );
  }

  return readPages(files, open, {
    signal: new AbortController().signal,
    onProgress: progress => report((latest = progress)),
  });
}

async function prepare(): Promise<void> {
  engines = await loadEngines();
}

async function answer({ id, jpeg }: ReaderRequest): Promise<ReaderMessage> {
  try {
    return {
      kind: 'page',
      id,
      page: await recognizeAt(`data:image/jpeg;base64,${jpeg}`),
    };
  } catch (error) {
    return { kind: 'fault', id, fault: faultOf(error) };
  }
}

const calls = { read, prepare, answer };
export type ReaderCalls = typeof calls;

expose(calls);
