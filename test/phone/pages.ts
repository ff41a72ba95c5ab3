import type { PageFile } from '../../src/types/reading.type';
import type { RecognizedPage } from '../../src/types/recognition.type';

import { SCRATCH } from './app';
import { handset } from './handset';
import { NATIVE_MODULES, pathOf } from './nativeModules';

export const PAGES = [
  'Sabah 08:00\n2 ince dilim ekmek',
  'Öğle 12:00\n1 küçük elma',
];

export function photo(text: string): PageFile {
  const path = `${SCRATCH}/${handset.files.size}.jpg`;
  handset.files.set(path, text);
  return { uri: `file://${path}`, name: 'a.jpg', kind: 'image', bytes: 1 };
}

/** What a recogniser would make of a text set in a typewriter's face. */
export function pageOf(text: string): RecognizedPage {
  const words = text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const [left, top] = [100 + index * 16, 100 + row * 50];
      const box = {
        left,
        top,
        right: left + word.length * 16,
        bottom: top + 30,
      };
      return { text: word, box, confidence: 1 };
    }),
  );
  return { width: 1200, height: 1700, words };
}

/** From here on, a photo's content is its text, which the system reads without a slip. */
export function installRecogniser() {
  const { PageReader } = NATIVE_MODULES;
  PageReader.readsTurkish.mockResolvedValue(true);
  PageReader.countPixels.mockResolvedValue(12_000_000);
  PageReader.recognize.mockImplementation(async (jpeg: string) =>
    pageOf(handset.files.get(pathOf(jpeg))!),
  );
}
