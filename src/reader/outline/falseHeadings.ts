import { type Line, wordsIn } from '../lines/line';
import { isMainMeal } from '../vocabulary/calendar';
import { has, is } from '../words/terms';

import { type Heading, kindOf, readHeading } from './heading';
import type { Place } from './place';

/** Nobody sets a meal at 14:32: on its own, such a time is a message's or a printout's. */
export function isStamp({ sittings: [sitting], rest, form }: Heading): boolean {
  return (
    rest.length === 0 &&
    (!sitting?.name || form === 'guess') &&
    (sitting?.clock?.minutes ?? 0) % 5 > 0
  );
}

/** With nothing under it, "İki öğün arası 3 saat" is a remark. */
export function headsNothing(
  { terms }: Line,
  { sittings: [sitting] }: Heading,
  next: Line | undefined,
): boolean {
  return (
    !sitting?.clock &&
    !has(terms, 'food', 'same') &&
    !is(wordsIn(terms)[0], 'meal', 'ordinal') &&
    (!next || !!readHeading(next)?.sittings[0]?.name)
  );
}

/** Right under "Akşam", "Öğle seçeneklerinden biri" points back to lunch. */
export function pointsBack(
  { section, outline }: Place,
  { terms }: Line,
  { sittings: [sitting] }: Heading,
): boolean {
  return (
    section?.lines.length === 0 &&
    isMainMeal(kindOf(section)) &&
    terms.length > 1 &&
    !has(terms, 'number', 'food', 'colon') &&
    outline.sections
      .slice(-4, -1)
      .some(
        above =>
          above.days === section.days &&
          kindOf(above) === sitting?.kind &&
          isMainMeal(sitting.kind),
      )
  );
}
