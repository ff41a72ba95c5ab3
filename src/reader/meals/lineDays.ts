import { wordsIn } from '../lines/line';
import { type Days, daysIn, readDays } from '../outline/days';
import { onFrom } from '../runs';
import { has, is, namesCountedFood, type Term } from '../words/terms';

/** The days that a line inside a meal is for, and the rest of it. `isUnclear` if it names days and then says something else. */
export type Dated = { days: Days | null; terms: Term[]; isUnclear?: boolean };

/** "Salı: 8 kaşık nohut", "90 g tavuk (Pzt, Çar, Cuma)". */
export function splitDays(terms: Term[]): Dated {
  // "3 gün:" says how often.
  const saysHowOften =
    is(terms[0], 'number') && is(terms[1], 'dayWord') && is(terms[2], 'colon');
  if (saysHowOften || !has(terms, 'day', 'dayWord'))
    return { days: null, terms };

  const opening = readDays(terms);
  if (
    opening &&
    !has(opening.rest, 'verb', 'not') &&
    (opening.rest.length === 0 || namesCountedFood(opening.rest))
  )
    return { days: opening.days, terms: opening.rest };

  const bracket = onFrom(terms, term => is(term, 'open'));
  const namesDays =
    has(bracket, 'day') &&
    wordsIn(bracket).every(term => is(term, 'day', 'and', 'dayWord'));
  return {
    days: namesDays ? daysIn(bracket) : null,
    terms,
    isUnclear: !!opening,
  };
}
