import type { FlagReason } from '../../../core/schemas/list.schema';
import { is, isMark, only } from '../words/terms';

import { type Cell, isTime, isValue } from './cells';
import { outsideBrackets } from './line';

export type Value = { text: string; count: number; flag: FlagReason | null };

/** A column of larger numbers holds grams or calories. */
const MOST_IN_A_CELL = 6;

export function valueIn(cell: Cell): Value | null {
  const text = cell.text.trim().replace(/^[lIıİi!\]]\.?$/, '1');
  if (/^([\s0o~.,·…'"_=—–−➖❌-]*|yok|none|nil)$/i.test(text)) return null;
  // In "1 (yoğurt)", the bracket only explains.
  const terms = (
    is(cell.terms[0], 'number') ? outsideBrackets(cell.terms) : cell.terms
  ).filter(
    term =>
      !isMark(term) &&
      !is(term, 'times') &&
      !(is(term, 'unit') && /exchange|portion/.test(term.unit)),
  );
  const [number] = terms;
  if (
    terms.length === 1 &&
    is(number, 'number') &&
    Number.isFinite(number.value)
  )
    return {
      text: cell.text.slice(number.start, number.end),
      count: number.value,
      flag: number.doubtful ? 'doubtfulNumber' : null,
    };
  const count = only(terms, 'number')[0]?.value || (/^z$/i.test(text) ? 2 : 1);
  return {
    text: String(count),
    count,
    flag: text === '1' && cell.doubts.length === 0 ? null : 'doubtfulNumber',
  };
}

export function holdsCount(cell: Cell): boolean {
  return (
    isValue(cell) &&
    !isTime(cell) &&
    (valueIn(cell)?.count ?? 0) <= MOST_IN_A_CELL
  );
}
