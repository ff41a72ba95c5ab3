import type { SourceLine } from '../../types/parsedList.type';
import type { Word } from '../../types/recognition.type';

import { isHalfARow } from './labels';
import { withLostSpaces } from './lostSpaces';

/** The words of each cell of one line. */
export type Line = Word[][];

// A slip in a word is caught by the vocabulary. Nothing catches one in a number.
const SURE_OF_WORD = 0.45;
const SURE_OF_NUMBER = 0.75;
/** Low enough to doubt a number. */
export const DOUBTED = 0.5;

export function isDoubtful({ text, confidence }: Word): boolean {
  const needed = /[\d½]/.test(text) ? SURE_OF_NUMBER : SURE_OF_WORD;
  return confidence !== null && confidence < needed;
}

export function toSourceLine(cells: Line): SourceLine {
  const line: SourceLine = { text: '', doubts: [] };
  cells.map(withLostSpaces).forEach((words, cell) => {
    // Full stops before a wide gap are the first of a row of dots.
    if (cell > 0) line.text = `${line.text.replace(/([^\d.])\.+$/, '$1 ')}\t`;
    words.forEach((word, index) => {
      if (index > 0) line.text += ' ';
      const start = line.text.length;
      line.text += word.text;
      if (isDoubtful(word) || mayBeCutShort(word, words[index + 1]))
        line.doubts.push({ start, end: line.text.length });
    });
  });
  // The doubted word may have been the half that is missing, so the line must not pass for a note.
  return line.doubts.length > 0 && isHalfARow({ words: cells.flat() })
    ? { ...line, doubts: [{ start: 0, end: line.text.length }] }
    : line;
}

/** A number that runs into a scrap of something else may have lost a digit or a ½ to it. */
function mayBeCutShort(word: Word, next: Word | undefined): boolean {
  if (word.confidence !== null && /\d([°?¥$€£]|[.,:]%)/.test(word.text))
    return true;
  return (
    /\d$/.test(word.text) &&
    next !== undefined &&
    next.text.length <= 2 &&
    (isDoubtful(next) ||
      (next.confidence !== null &&
        /^\d \d+$/.test(`${word.text} ${next.text}`)))
  );
}
