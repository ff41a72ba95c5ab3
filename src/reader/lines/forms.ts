import { inPlace } from './typography';

const LONGEST_ROW = 160;

const COUNT = /\d{1,3}(?:[.,]5)?|\d?½|1\/2/.source;

/** What was written on a form's dotted line: "...2... dilim ekmek". */
const FILLED_LINE = new RegExp(
  `(?<![._…])(?:[._]{2,12}|…{1,4}) ?(${COUNT}|[lI]) ?(?:[._]{2,12}|…{1,4})(?= ?\\p{L})`,
  'gu',
);

const BOX = `[([] {0,6}(?:(${COUNT}) {0,4})?[)\\]]`;
const ROW_OF_BOXES = new RegExp(
  `(?:^|\\s)(?:${BOX} ?\\p{L}[\\p{L}\\s/,]{0,40}){2,8}$`,
  'u',
);
const BOX_AND_LABEL = new RegExp(`${BOX} ?([^([]*)`, 'g');

/** A box has room to spare, which a line's number in brackets has not. */
const FILLED_BOX = new RegExp(
  `^\\s{0,12}[([] {1,6}(${COUNT}) {0,4}[)\\]](?= ?\\p{L})`,
  'u',
);

function asCount(filled: string, count: string): string {
  return inPlace(` ${count}`)(filled);
}

/** Writes a filled-in form's counts plainly, and leaves out the groups whose boxes are empty: "( 2 ) Ekmek  (   ) Süt". */
export function withBlanksFilled(text: string): string {
  if (!/[([._…]/.test(text)) return text;
  const row = text.length <= LONGEST_ROW ? text.search(ROW_OF_BOXES) : -1;
  if (row < 0)
    return text.replace(FILLED_LINE, asCount).replace(FILLED_BOX, asCount);
  return (
    text.slice(0, row) +
    text
      .slice(row)
      .replace(BOX_AND_LABEL, (box, count: string | undefined, label: string) =>
        inPlace(count ? `${count} ${label.replace(',', '').trim()},` : '')(box),
      )
  );
}
