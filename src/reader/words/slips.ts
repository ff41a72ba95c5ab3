import { fold } from '../../../core/helpers/text.helper';

import { isName, knownStems, startsWord } from './lexicon';
import { remembering } from './remembering';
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
  '6': 'o',
  '9': 'g',
  '¢': 'c',
  $: 's',
  '§': 's',
  '!': 'i',
};

/** Most lines have none of the slips below, and this tells so at a fraction of their cost. */
const MAY_HOLD_SLIP =
  /[A-Za-zÀ-ſ][\d|!]|\d[A-Za-zÀ-ſ]|[$§¢]|['’`]\/|[OoIlıİSB][:.,/][\dOoIlıİS]|\d[:.][OoIlıİS]|[IlıİSZ][Oo]|[05] ?(?:[qe]r|m[iI])/;

const CLOCK =
  /(?<![\p{L}\d])[\dOoIlıİ]?[\dOoIlıİSB][:.][\dOoIlıİS][\dOoS](?![\p{L}\d])/gu;
const NUMBER =
  /(?<![\p{L}\d])(?:[Ilıİ](?=\/\d|,5)|[Oo](?=[,.]5(?!\d))|[IlıİSZ][\dOo]{1,2}|(?!\dS\))\d{1,2}[OoS]{1,2}|\d[OoIl]\d)(?=(?:gr?|ml|GR?|ML)?(?![\p{L}\d]|\.\p{L}))/gu;
const IN_WORD =
  /[05$§!¢](?:(?<=\p{L}.)(?=\p{L})|(?<=\p{L}[gğ]!)|(?<=(?:^| )5)(?=ebze|abah|ABAH|tarch|[üu]t)|(?<![\p{L}\d].|[5!])(?=\p{L}{3}))/gu;

const GRAMS = /(?<=\d[05] )[9qe]r(?!\p{L})/gu;
const MILLILITRES = /(?<=\d[05] ?)m[1iI|](?![\p{L}\d?])/gu;

const WORD_WITH_DIGIT =
  /(?<![\p{L}\d])(?=\p{L}{0,12}[169])[\p{L}169]{3,14}(?![\p{L}\d])/gu;

/** "1zgara" and "yo9urt" are words, while "1elma" and "ekmek1" hold a count. */
function withoutDigits(written: string): string {
  const isKnown = (word: string): boolean => knownStems(fold(word)).length > 0;
  const letters = written.replace(/^\d+|\d+$/g, '');
  if (letters.length < 2 || (isName(fold(letters)) && !/^..9$/.test(written)))
    return written;
  const lettered = written.replace(
    /[69]/g,
    digit => LETTER_FOR[digit] ?? digit,
  );
  return (
    ['i', 'l'].map(letter => lettered.replace(/1/g, letter)).find(isKnown) ??
    written
  );
}

const WORD_WITH_BAR = /(?<![\p{L}|])\p{L}{1,8}\|\p{L}{1,8}(?![\p{L}|])/gu;

/** "e|ma" is a word, while "et|süt" is two cells. */
function withoutBar(written: string): string {
  const word = written.replace('|', 'l');
  return knownStems(fold(word)).length > 0 ? word : written;
}

const LOST_LETTER = /\ufffd|\?[a-z]/;
const WORD_WITH_GAPS = /[\p{L}?\ufffd]+/gu;
const TURKISH_LETTERS = [...'igsuoc'];
const LONGEST_WORD = 16;

/** A wrong encoding leaves a mark for each Turkish letter: "yo?urt", "ka????". */
const withoutGaps = remembering((written): string => {
  if (
    written.length < 3 ||
    written.length > LONGEST_WORD ||
    !/[a-z]/i.test(written) ||
    !/[?\ufffd]/.test(written)
  )
    return written;
  let starts = [''];
  for (const sign of fold(written)) {
    const letters =
      sign === '?' || sign === '\ufffd' ? TURKISH_LETTERS : [sign];
    starts = starts
      .flatMap(start => letters.map(letter => start + letter))
      .filter(start => startsWord(start) || knownStems(start).length > 0);
  }
  return (
    starts.find(
      word => word.length === written.length && knownStems(word).length > 0,
    ) ?? written
  );
});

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
  const whole = LOST_LETTER.test(text)
    ? text.replace(WORD_WITH_GAPS, withoutGaps)
    : text;
  if (!MAY_HOLD_SLIP.test(whole)) return { text: whole, doubts };
  return {
    text: whole
      .replace(/(?<=\p{L})[$§](?=1)/gu, 's')
      .replace(/(?<=\b[Yy][Aa])[$§](?!\p{L})/gu, 'g')
      .replace(WORD_WITH_DIGIT, withoutDigits)
      .replace(WORD_WITH_BAR, withoutBar)
      .replace(/(?<!\S)['’`](?=\/[2-8])/g, '1')
      .replace(CLOCK, mend)
      .replace(NUMBER, mend)
      .replace(GRAMS, 'gr')
      .replace(MILLILITRES, 'ml')
      .replace(IN_WORD, slip => LETTER_FOR[slip] ?? slip),
    doubts,
  };
}
