import { fold } from '../../../core/helpers/text.helper';
import { listsFood } from '../counts/amounts';
import { type Line, lineSaying, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { namesIn } from '../vocabulary/names';
import {
  FIRST_NAMES,
  PERSONAL_LABELS,
  PERSONAL_WORDS,
  PRODUCT_WORDS,
  ROLES,
} from '../vocabulary/personal';
import { remembering } from '../words/remembering';
import { has, is } from '../words/terms';

/** Tells what identifies someone from what a list says about food. */
export type Privacy = {
  hidesLine: (line: Line) => boolean;
  /** Advice with its names and diagnoses left out; nothing, of any other personal text. */
  cleared: (text: string) => string;
};

function anyOf(list: string): string {
  return `\\b(?:${namesIn(fold(list)).join('|').replace(/ /g, '\\W{1,2}')})\\b`;
}

// Addresses, phone and identity numbers, and page numbers.
const NUMBERS =
  /@\w|www\.|https?:|\d{7}|\d[\d*]{9}\d|\d{3}\)?[ -]\d{3}[ -]\d\d|\b(?:sayfa|page) ?\d|^[\W\d]{1,9}$/;
const FIELD = new RegExp(
  `${anyOf(`${PERSONAL_WORDS}, ${PERSONAL_LABELS}`)}(?: no)? ?:|\\b(?:tip|type) ?[12] (?:seker|diyabet|diabetes|dm)`,
);
const PERSONAL = new RegExp(
  [
    anyOf(`${PERSONAL_WORDS}, ${FIRST_NAMES}`),
    FIELD.source,
    NUMBERS.source,
  ].join('|'),
);

const PRODUCT = new RegExp(
  `\\bdiy?abet\\w*(?: diy?et)? (?=${namesIn(fold(PRODUCT_WORDS)).join('|')})`,
  'g',
);

const ROLE = new RegExp(anyOf(ROLES), 'g');
const ADDRESSED =
  /\p{Lu}\p{L}{1,20} (?:Hanım|Bey|Teyze|Amca)(?:['’]\p{L}+)?(?!\p{L})|(?:Sayın|Sevgili|Dear|(?:Sn|Dyt|Dr|Mrs?|Ms)\.)(?: \p{Lu}\p{L}+){1,3}/gu;
const CAPITALISED = /\p{Lu}\p{Ll}{1,20}(?: \p{Lu}\p{L}+){1,2}/gu;
const GAP = '…';

const HEADER_LINES = 40;
const LONGEST_NAME_LINE = 6;

function wordsOf(text: string): string[] {
  return fold(text).match(/[a-z]{2,}/g) ?? [];
}

function isPersonal(text: string): boolean {
  return PERSONAL.test(fold(text).replace(PRODUCT, ''));
}

/** The words of a header line that may be a name or a diagnosis: those that the vocabulary lacks. */
function namesOn({ terms, text }: Line): string[] {
  // A surname such as "Korkmaz" reads as a verb too, but has a capital if the first name has.
  const isAdvice =
    is(wordsIn(terms).pop(), 'verb', 'not') &&
    /^\P{L}*\p{Lu}\p{Ll}+(?:,? \p{Ll}+){2,}\P{L}*$/u.test(text);
  if (
    !isPersonal(text) &&
    (isAdvice || wordsOf(text).length > LONGEST_NAME_LINE)
  )
    return [];
  const strange = terms.filter(
    term => is(term, 'unknown', 'verb', 'not', 'participle') || term.doubtful,
  );
  return strange
    .flatMap(term => wordsOf(text.slice(term.start, term.end)))
    .filter(word => word.length > 2);
}

function areUnknown(words: string): boolean {
  return wordsIn(lineSaying(words).terms).every(
    term => is(term, 'unknown') || term.doubtful,
  );
}

/** Two or three unknown words, each with a capital. */
function looksLikeName(text: string): boolean {
  return (
    /^\p{Lu}\p{L}{2,}(?:,? \p{Lu}\p{L}+){1,2}$/u.test(text) && areUnknown(text)
  );
}

/** "Nazlıhan Hanım", "Dyt. Berfin Aksungur". */
export function withoutAddressed(text: string): string {
  return text.replace(ADDRESSED, GAP);
}

function isSentence(text: string): boolean {
  return has(lineSaying(text).terms, 'verb', 'not');
}

/** It knows the usual labels, and it knows the lines above the first meal when they come again, as on a second page. */
export function privacyOf(header: Line[]): Privacy {
  const top = header
    .slice(0, HEADER_LINES)
    .filter(line => !listsFood(line.terms) || isPersonal(line.text));
  const lines = new Set(
    top
      .map(line => wordsOf(line.text))
      .flatMap(words => (words.length > 1 ? [words.join(' ')] : [])),
  );
  const names = new Set(top.flatMap(namesOn));

  const hidesText = (text: string): boolean => {
    const words = wordsOf(text);
    const shared = words.filter(word => names.has(word)).length;
    return (
      isPersonal(text) ||
      looksLikeName(text) ||
      lines.has(words.join(' ')) ||
      shared > 1 ||
      (shared > 0 && words.length <= 2)
    );
  };
  const isPrivateWord = (word: string): boolean =>
    isPersonal(fold(word).replace(ROLE, '')) ||
    (names.has(fold(word)) && /^\p{Lu}/u.test(word));
  const cleared = remembering((written: string): string => {
    const text = withoutAddressed(written).replace(CAPITALISED, words =>
      // After an amount, they are a brand.
      areUnknown(words) && !/^\d/.test(written) ? GAP : words,
    );
    if (!hidesText(written)) return /[\p{L}\d]/u.test(text) ? text : '';
    const folded = fold(written);
    if (
      FIELD.test(folded) ||
      lines.has(wordsOf(written).join(' ')) ||
      !isSentence(text)
    )
      return '';
    const advice = text.replace(/\p{L}[\p{L}\d]*/gu, word =>
      isPrivateWord(word) ? GAP : word,
    );
    const isLeft =
      wordsOf(advice).length > 1 &&
      /\p{Ll} \p{Ll}/u.test(advice) &&
      !isPersonal(fold(advice).replace(ROLE, ''));
    return isLeft ? advice : '';
  });
  const hidesLine = ({ terms, text }: Line): boolean => {
    // A dish may bear a name: "Ali Nazik".
    if (
      terms.every(
        term => is(term, 'food') && !term.doubtful && term.text.includes(' '),
      )
    )
      return false;
    if (is(terms[0], 'number') && !has(terms, 'colon') && listsFood(terms))
      return false;
    const written = noteOf(terms, text).join();
    return listsFood(terms)
      ? FIELD.test(fold(written))
      : !!written && !cleared(written);
  };
  return { hidesLine, cleared };
}
