import { listsFood } from '../counts/amounts';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has, is, isMark, only, type Term } from '../words/terms';

import { clockAt } from './clock';
import { isMinutes, showsClock, opensRange } from './minutes';

/** The start of a line that can be a heading, the brackets in it, and the terms after it. */
export type Head = { head: Term[]; brackets: Term[][]; rest: Term[] };

const LONGEST_HEADING = 40;
export const MOST_UNKNOWN_WORDS = 2;

function numberBelongs(terms: Term[], at: number): boolean {
  const [before, term, after] = [terms[at - 1], terms[at], terms[at + 1]];
  const countsMeal =
    is(before, 'meal', 'dash') &&
    (!after ||
      (isMark(after) &&
        (!is(after, 'slash', 'plus') || showsClock(terms.slice(at, at + 4)))));
  const name =
    is(before, 'dash') && before.end === term?.start ? terms[at - 2] : before;
  const numbersSnack =
    is(name, 'meal') &&
    !isMainMeal(name.meal) &&
    is(after, 'number') &&
    !(name.meal === 'afternoon' && opensRange(terms, at));
  const isTime =
    clockAt(terms, at) !== null ||
    isMinutes(terms, at) ||
    !!term?.text.includes(':');
  // A heading's own number may be garbled: "1ı Kahvaltı".
  const numbersLine =
    at === 0 && after?.text.length === 1 && is(terms[2], 'meal');
  return (
    isTime ||
    numbersLine ||
    countsMeal ||
    numbersSnack ||
    is(after, 'clock', 'otherUnit', 'meal')
  );
}

function belongs(terms: Term[], at: number, head: Term[]): boolean {
  const term = terms[at];
  // In "15:00: 10:00 ile aynı", the second time is only referred to.
  if (is(term, 'number'))
    return (
      numberBelongs(terms, at) &&
      !(
        has(head, 'colon') &&
        has(head, 'number') &&
        has(terms.slice(at, at + 3), 'same')
      )
    );
  // In "Akşam öğle gibi", the second meal is only referred to.
  if (is(term, 'meal') && terms[at - 1]?.text === 'as') return false;
  if (is(term, 'meal'))
    return (
      /^(noon|midday)$/.test(term.text) ||
      !has(head, 'meal') ||
      !has([...head, ...terms.slice(at, at + 3)], 'colon', 'same') ||
      is(terms[at + 1], 'colon', 'number') ||
      (term.meal === 'snack' &&
        is(terms[at - 1], 'meal') &&
        !has(terms.slice(at, at + 3), 'same')) ||
      terms[at + 1]?.text === 'arasi' ||
      (is(terms[at - 1], 'with', 'and') && is(terms[at + 2], 'colon')) ||
      (only(head, 'meal').every(({ meal }) => meal === 'any') &&
        !has(terms.slice(0, at + 4), 'same'))
    );
  // At a set time, English "tea" is a meal.
  if (term?.text === 'tea') {
    const next = isMark(terms[1]) ? 2 : 1;
    return at === 0
      ? clockAt(terms, next) !== null || is(terms[next], 'meal')
      : is(terms[at - 1], 'slash') && is(terms[at - 2], 'meal');
  }
  if (is(term, 'ordinal')) return !has(head, 'meal');
  if (is(term, 'same'))
    return (
      is(terms[at - 1], 'number') ||
      (is(terms[at - 2], 'with', 'and') && is(terms[at + 1], 'colon'))
    );
  if (is(term, 'and', 'plus', 'or', 'through', 'with'))
    return (
      (at === 0 && is(term, 'plus')) ||
      is(terms[at + 1], 'meal') ||
      clockAt(terms, at + 1) !== null
    );
  if (is(term, 'day', 'dayWord')) return !has(head, 'colon', 'cell');
  return (
    isMark(term) ||
    is(term, 'clock', 'am', 'pm', 'relative', 'otherUnit', 'code')
  );
}

/** A word that can be part of a title, if more of the heading follows it: "Geç kahvaltı". */
function isSpare(term: Term, head: Term[]): boolean {
  const isTitleWord =
    is(
      term,
      'unknown',
      'filler',
      'cooked',
      'participle',
      'pickOne',
      'sometimes',
      'occasion',
    ) ||
    (is(term, 'option') && term.ending === 'owned');
  return (
    isTitleWord && !(has(head, 'meal', 'number') && has(head, 'colon', 'cell'))
  );
}

/** The dinner of "Öğle (akşam da aynı)". */
export function mealSharing(bracket: Term[]): Term[] {
  const [meal, too, same] = bracket;
  return bracket.length === 3 &&
    is(meal, 'meal') &&
    meal.meal === 'dinner' &&
    /^d[ae]$/.test(too?.text ?? '') &&
    is(same, 'same')
    ? [meal]
    : [];
}

function holdsMenu(bracket: Term[]): boolean {
  return (
    listsFood(bracket) || (has(bracket, 'same') && has(bracket, 'meal', 'day'))
  );
}

/** Takes terms from the start of a line for as long as they can be part of a heading. */
export function splitHead(terms: Term[]): Head {
  const head: Term[] = [];
  const brackets: Term[][] = [];
  let end = 0;
  for (let at = 0; at < Math.min(terms.length, LONGEST_HEADING); at++) {
    const term = terms[at] as Term;
    if (is(term, 'open')) {
      const inner = upTo(terms.slice(at + 1, at + LONGEST_HEADING), next =>
        is(next, 'close'),
      );
      if (!has(head, 'meal') && has(inner, 'meal')) continue;
      if (holdsMenu(inner) && mealSharing(inner).length === 0) break;
      head.push(...terms.slice(end, at));
      brackets.push(inner);
      at += inner.length + 1;
      end = at + 1;
    } else if (
      belongs(terms, at, head) ||
      (at === terms.length - 1 && isSpare(term, head))
    ) {
      head.push(...terms.slice(end, at + 1));
      end = at + 1;
    } else if (!isSpare(term, head) || at - end >= MOST_UNKNOWN_WORDS) break;
  }
  return { head, brackets, rest: terms.slice(end) };
}
