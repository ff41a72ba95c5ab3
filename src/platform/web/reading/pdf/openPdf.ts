import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { shareOf } from '../../../../reader/layout/geometry';
import type {
  OpenedFile,
  RecognizedPage,
  Word,
} from '../../../../types/recognition.type';
import { emptySheet, toGray } from '../decode';
import type { Gray } from '../picture/gray';
import { darknessOf } from '../picture/ink';
import { liftRules } from '../picture/rules';

import { loadPdf } from './loadPdf';
import { wordsOf } from './textLayer';

type Recognize = (picture: Gray) => Promise<RecognizedPage>;

/** At this size, in pixels, usual print is as tall as on a straightened photo. */
const PAGE_SIZE = 2400;
/** A page with a picture and fewer words than this is a scan with a stamp or a letterhead. */
const WORDS_OF_A_STAMP = 40;
/** What a font without a character map leaves in the text layer. */
const GARBLED = /[\p{Cc}\p{Co}\uFFFD].|.[\p{Cc}\p{Co}\uFFFD]|[ýþðÝÞÐ]/u;

export async function openPdf(
  file: Blob,
  recognize: Recognize,
): Promise<OpenedFile> {
  const pdf = await loadPdf(file);
  return {
    pages: pdf.numPages,
    recognize: async index => {
      const page = await pdf.getPage(index + 1);
      return readPage(page, recognize).finally(() => page.cleanup());
    },
    close: () => pdf.destroy(),
  };
}

async function readPage(
  page: PDFPageProxy,
  recognize: Recognize,
): Promise<RecognizedPage> {
  const runs = (await page.getTextContent()).items.filter(
    item => 'str' in item,
  );
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: PAGE_SIZE / Math.max(natural.width, natural.height),
  });
  const words = wordsOf(runs, (x, y) => viewport.convertToViewportPoint(x, y));

  const drawing = emptySheet(viewport.width, viewport.height);
  // Drawing for print does not wait for animation frames, which pdf.js asks of `window`.
  await page.render({
    canvas: drawing.canvas as unknown as HTMLCanvasElement,
    viewport,
    intent: 'print',
  }).promise;
  const picture = toGray(drawing);
  const { width, height } = picture;
  const asSet = (): RecognizedPage => {
    const rules = liftRules(darknessOf(picture, 6));
    // A scanner's text layer can be skewed, and only a page without rules is levelled.
    return { width, height, words, ...(rules.length > 0 && { rules }) };
  };

  if (words.length === 0 || shareOf(words, isGarbled) > 0.05)
    return recognize(picture);
  if (words.length >= WORDS_OF_A_STAMP || !(await hasPicture(page)))
    return asSet();
  const seen = await recognize(picture);
  return seen.words.length > 1.3 * words.length ? seen : asSet();
}

function isGarbled({ text }: Word): boolean {
  return GARBLED.test(text);
}

async function hasPicture(page: PDFPageProxy): Promise<boolean> {
  const { fnArray } = await page.getOperatorList({ intent: 'print' });
  return fnArray.some(
    step =>
      step === OPS.paintImageXObject || step === OPS.paintImageMaskXObject,
  );
}
