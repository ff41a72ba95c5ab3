import { fold } from '../../../core/helpers/text.helper';
import type { Line } from '../lines/line';
import { namesIn } from '../vocabulary/names';
import { PERSONAL_LABELS, PERSONAL_WORDS } from '../vocabulary/personal';
import { is } from '../words/terms';

const anyOf = (list: string): string =>
  namesIn(fold(list)).join('|').replace(/ /g, '\\W{1,2}');

const PERSONAL = new RegExp(
  [
    `\\b(?:${anyOf(PERSONAL_WORDS)})\\b`,
    `\\b(?:${anyOf(PERSONAL_LABELS)}) ?:`,
    // Addresses, phone and identity numbers, and page numbers.
    /@\w|www\.|https?:|\d{7}|[\d*]{11}|\d{3}\)?[ -]\d{3}[ -]\d\d|\b(?:sayfa|page) ?\d|^[\W\d]{1,9}$/
      .source,
  ].join('|'),
);

const HEADER_LINES = 40;

function wordsOf(text: string): string[] {
  return fold(text).match(/[a-z]{2,}/g) ?? [];
}

/**
 * A test for text that identifies someone. It knows the usual labels, and it knows the lines above
 * the first meal when they come again, as on a second page.
 */
export function personalTest(header: Line[]): (text: string) => boolean {
  const top = header.slice(0, HEADER_LINES);
  const lines = new Set(
    top
      .filter(line => line.terms.some(term => is(term, 'unknown', 'section')))
      .map(line => wordsOf(line.text).join(' ')),
  );
  const namesOn = (line: Line): string[] =>
    line.terms
      .filter(term => is(term, 'unknown') || term.doubtful)
      .flatMap(term => wordsOf(line.text.slice(term.start, term.end)));
  const names = new Set(
    top
      .filter(
        line =>
          PERSONAL.test(fold(line.text)) || wordsOf(line.text).length <= 6,
      )
      .flatMap(namesOn),
  );
  return text => {
    const words = wordsOf(text);
    const shared = words.filter(
      word => word.length > 2 && names.has(word),
    ).length;
    return (
      PERSONAL.test(fold(text)) ||
      lines.has(words.join(' ')) ||
      shared > 1 ||
      (shared > 0 && words.length <= 2)
    );
  };
}
