import { sumOf } from '../../../core/helpers/decimal.helper';
import type { Line } from '../lines/line';
import type { Content, Row, Slot } from '../rows/row';
import { has, namesCountedFood } from '../words/terms';

/** Fewer doubted characters than this are a speck or a bullet. */
const SHORTEST = 3;

/** A row for a person to fill in. */
export function unknownSlot(name: string, sourceLine: string): Slot {
  const row: Row = {
    group: null,
    count: 1,
    countSource: 'worked',
    foodId: null,
    flagReason: 'unknownFood',
    name,
    amountText: '',
    note: '',
    sourceLine,
  };
  return [[[row]]];
}

/** A line that recognition mostly guessed at may have been a food, so it is a flagged row and no mere note. */
export function orIllegibleRow(
  content: Content,
  { text, doubts, terms, source }: Line,
): Content {
  const doubted = sumOf(doubts, ({ start, end }) => end - start);
  const mayBeFood =
    namesCountedFood(terms) || (doubted >= SHORTEST && !has(terms, 'food'));
  const isIllegible =
    doubted > 0 &&
    doubted >= text.replace(/\s/g, '').length / 3 &&
    mayBeFood &&
    !has(terms, 'verb', 'meal', 'day', 'option');
  if (content.slots.length > 0 || !isIllegible) return content;
  return { slots: [unknownSlot(text.trim(), source)], notes: [] };
}
