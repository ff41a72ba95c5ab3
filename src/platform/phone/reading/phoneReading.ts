import { FileSystem } from 'react-native-file-access';

import { LIMITS } from '../../../../core/limits';
import { PageError } from '../../../reader/layout/failures';
import { readPages } from '../../../reader/layout/readPages';
import type {
  PageFile,
  Reading,
  ReadOptions,
  ReadResult,
} from '../../../types/reading.type';
import type {
  OpenedFile,
  RecognizedPage,
} from '../../../types/recognition.type';
import { discard, scratchFile } from '../scratch';
import PageReader from '../specs/NativePageReader';

import { HiddenReader } from './HiddenReader';
import { phonePages } from './pageSource';
import { upright } from './upright';
import { openWebReader } from './webReader';

/** An A4 page at about 260 dots an inch. */
const LONGER_SIDE = 3000;

type Recognize = (jpeg: string) => Promise<RecognizedPage>;

async function recognizeOnSystem(jpeg: string): Promise<RecognizedPage> {
  const page = await PageReader.recognize(jpeg);
  const words = page.words.map(word => ({
    ...word,
    confidence: word.confidence || null,
  }));
  return upright({ ...page, words });
}

function nameLock(error: { code?: string }): never {
  throw error.code === 'locked' ? new PageError('locked') : error;
}

async function open(
  { kind, uri }: PageFile,
  recognize: Recognize,
): Promise<OpenedFile> {
  const isPdf = kind === 'pdf';
  if (!isPdf && (await PageReader.countPixels(uri)) > LIMITS.filePixels)
    throw new PageError('tooManyPixels');

  return {
    pages: isPdf ? await PageReader.countPages(uri).catch(nameLock) : 1,
    recognize: async index => {
      const jpeg = await scratchFile('page.jpg');
      try {
        await (isPdf
          ? PageReader.drawPage(uri, index, LONGER_SIDE, jpeg)
          : PageReader.drawPhoto(uri, LONGER_SIDE, jpeg));
        return await recognize(jpeg);
      } finally {
        await discard(jpeg);
      }
    },
  };
}

async function readInWebView(
  files: PageFile[],
  options: ReadOptions,
): Promise<ReadResult> {
  const web = openWebReader(options.signal);
  const recognize: Recognize = async jpeg =>
    web.recognize(await FileSystem.readFile(jpeg, 'base64'));
  try {
    options.onProgress({ stage: 'downloading' });
    const missing = !(await web.download()) && !options.signal.aborted;
    return missing
      ? { kind: 'ModelMissing' }
      : await readPages(files, file => open(file, recognize), options);
  } finally {
    web.close();
  }
}

export const phoneReading: Reading = {
  source: phonePages,
  Host: HiddenReader,
  reader: {
    read: async (files, options) =>
      (await PageReader.readsTurkish())
        ? readPages(files, file => open(file, recognizeOnSystem), options)
        : readInWebView(files, options),
  },
};
