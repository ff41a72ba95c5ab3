import type { SourceLine } from '../../types/parsedList.type';
import type { RecognizedPage } from '../../types/recognition.type';

import { heightOf, quantile } from './geometry';
import { levelled } from './level';
import { findPhrases, inRows } from './phrases';
import { toSourceLine } from './sourceLine';

/** A page's words as lines in reading order. */
export function layOut({ words }: RecognizedPage): SourceLine[] {
  const textHeight = quantile(
    words.map(({ box }) => heightOf(box)),
    0.7,
  );
  return inRows(findPhrases(levelled(words, textHeight), [], textHeight)).map(
    row => toSourceLine(row.map(phrase => phrase.words)),
  );
}
