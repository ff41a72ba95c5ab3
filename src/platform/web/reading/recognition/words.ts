import { runsOf, widthOf } from '../../../../reader/layout/geometry';
import { ROUND_TIME } from '../../../../reader/layout/order';
import { readTerms } from '../../../../reader/words/readTerms';
import type { Box, Word } from '../../../../types/recognition.type';
import { LINE } from '../picture/straighten';

import type { Glyph } from './engine';
import { DISPUTED } from './vote';

export function toWords(glyphs: Glyph[], line: Box): Word[] {
  const words = runsOf(glyphs, ({ text }) => text !== ' ')
    .map(run => run.filter(({ text }) => text !== ' '))
    .filter(run => run.length > 0);
  // Ink that could not be read must still show up, as something to check.
  const unread = widthOf(line) > 2 * LINE ? '???' : '?';
  if (words.length === 0) return [{ text: unread, box: line, confidence: 0 }];

  // The models place characters only roughly, so words are held to their order and to a space apart.
  let end = line.left;
  return words.map((word, index) => {
    const start = Math.min(...word.map(({ left }) => left), end + 0.4 * LINE);
    const left = index === 0 ? end : Math.max(end, start);
    end = Math.max(
      left + 1,
      ...word.map(({ right }) => right),
      index === words.length - 1 ? line.right : 0,
    );
    return {
      text: word.map(({ text }) => text).join(''),
      confidence: confidenceOf(word),
      box: {
        ...line,
        left,
        right: Math.max(left + 1, Math.min(end, line.right)),
      },
    };
  });
}

/** A number is as sure as its weakest digit; a word can bear one weak letter. */
function confidenceOf(word: Glyph[]): number {
  const digits = word.filter(({ text }) => /[\d½]/.test(text));
  if (digits.length > 0)
    return Math.min(...digits.map(({ confidence }) => confidence));
  return (
    (word.reduce((sum, { confidence }) => sum + confidence, 0) / word.length) **
    2
  );
}

export function isKnown({ text }: Word): boolean {
  return readTerms({ text, doubts: [] }).every(
    term => term.kind !== 'unknown' && !term.doubtful,
  );
}

/** No list asks for eleven halves: "11/2" has lost its space. */
export function withWholeApart(word: Word): Word {
  return { ...word, text: word.text.replace(/^([1-9])(?=1\/2$)/, '$1 ') };
}

/** A round time is spared, since its shape bears it out and a doubted one is dropped. */
export function withNumberDoubted(word: Word): Word {
  return /\d/.test(word.text.replace(new RegExp(ROUND_TIME, 'g'), ''))
    ? { ...word, confidence: Math.min(DISPUTED, word.confidence ?? 1) }
    : word;
}
