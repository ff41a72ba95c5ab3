import { boundsOf } from './geometry';
import { isLabel, isWholeRow, speaksOfPlan } from './labels';
import { inRows, type Phrase, textOf } from './phrases';

type Parts = { head: Phrase[][]; body: Phrase[]; foot: Phrase[][] };

/** A phone number, a date, or an address on the web. */
const CONTACT =
  /\b(tel|fax|faks|phone|tarih|date)\b|\d{3} ?\d\d ?\d\d|\d[./]\d\d[./]20\d\d|www\.|\w@\w/i;
/** In text heights: the empty space above a footer. */
const FOOTER_GAP = 5;

/** Parts a page's letterhead and footer from its body, since their left and right halves are not its columns. */
export function partedAtMargins(phrases: Phrase[], textHeight: number): Parts {
  const rows = inRows(phrases);
  const planned = rows.map(row => row.some(speaksOfPlan));
  if (!planned.includes(true)) return { head: [], body: phrases, foot: [] };

  const start =
    rows
      .slice(
        0,
        Math.max(
          0,
          rows.findIndex(row => row.some(isLabel) || row.some(isWholeRow)),
        ),
      )
      .map(row => row.some(phrase => CONTACT.test(textOf(phrase))))
      .lastIndexOf(true) + 1;
  const apart = rows.findIndex(
    (row, at) =>
      at > planned.lastIndexOf(true) &&
      boundsOf(row).top - boundsOf(rows[at - 1] ?? row).bottom >
        FOOTER_GAP * textHeight,
  );
  const end = apart < 0 ? rows.length : apart;
  return {
    head: rows.slice(0, start),
    body: rows.slice(start, end).flat(),
    foot: rows.slice(end),
  };
}
