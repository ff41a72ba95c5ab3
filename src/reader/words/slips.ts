import { fold } from '../../../core/helpers/text.helper';

import { knownStems } from './lexicon';
import type { Span } from './tokens';

const DIGIT_FOR: Record<string, string> = {
  o: '0',
  l: '1',
  i: '1',
  s: '5',
  z: '2',
  b: '8',
};
const LETTER_FOR: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '5': 's',
  $: 's',
  '§': 's',
  '!': 'i',
};

const CLOCK =
  /(?<![\p{L}\d])[\dOoIlıİ]?[\dOoIlıİSB][:.][\dOoIlıİS][\dOoS](?![\p{L}\d])/gu;
const NUMBER =
  /(?<![\p{L}\d])(?:[Ilıİ](?=\/\d|,5)|[IlıİSZ][\dOo]{1,2}|\d{1,2}[OoS]{1,2}|\d[OoIl]\d)(?=(?:gr?|ml|GR?|ML)?(?![\p{L}\d]|\.\p{L}))/gu;
const IN_WORD =
  /[05$§!](?:(?<=\p{L}.)(?=\p{L})|(?<=\p{L}[gğ]!)|(?<![\p{L}\d].|[5!])(?=\p{L}{3}))/gu;

const WORD_WITH_ONE =
  /(?<![\p{L}\d])(?=\p{L}{0,12}1)[\p{L}1]{4,14}(?![\p{L}\d])/gu;

/** "1zgara" and "portaka1" are words, while "1elma" and "ekmek1" hold a count. */
function withoutOnes(written: string): string {
  const isKnown = (word: string): boolean => knownStems(fold(word)).length > 0;
  if (isKnown(written.replace(/^1+|1+$/g, ''))) return written;
  return (
    ['i', 'l'].map(letter => written.replace(/1/g, letter)).find(isKnown) ??
    written
  );
}

function toDigits(written: string): string {
  return written.replace(
    /[^\d:.]/g,
    letter => DIGIT_FOR[letter.toLowerCase()] ?? '1',
  );
}

/**
 * Puts right the digits that recognition read as letters ("l2:3O") and the reverse ("AK$AM"),
 * keeping every character's place. An l or O is safe to mend; an S, Z or B leaves a doubt.
 */
export function mendSlips(text: string): { text: string; doubts: Span[] } {
  const doubts: Span[] = [];
  const mend = (written: string, start: number): string => {
    if (/^[SZ]o+$/i.test(written)) return written;
    if (/[SZB]/.test(written))
      doubts.push({ start, end: start + written.length });
    return toDigits(written);
  };
  return {
    text: text
      .replace(WORD_WITH_ONE, withoutOnes)
      .replace(CLOCK, mend)
      .replace(NUMBER, mend)
      .replace(IN_WORD, slip => LETTER_FOR[slip] ?? slip),
    doubts,
  };
}
