import { holdsAmount, listsFood } from '../counts/amounts';
import { onFrom, upTo } from '../runs';
import { has, is, isMark, namesCountedFood, type Term } from '../words/terms';

import type { Line } from './line';

const LONGEST_LEAD = 4;
const LONGEST_MEAL = 24;

/** In "gece 1 bardak süt tatlı yok", what is banned is the treat, and not the meal before it. */
export function withoutTreats(terms: Term[]): Term[] {
  const own = upTo(
    terms,
    term => is(term, 'food') && term.food.kind === 'ungrouped',
  );
  return listsFood(own) ? own : terms;
}

/** Whether a meal's name in the middle of a line starts that meal: "… 2 dilim ekmek. Öğle: 3 köfte". */
function startsMeal(terms: Term[], at: number): boolean {
  const [before, term] = [terms[at - 1], terms[at]];
  const isTime =
    term?.text === 'saat'
      ? is(terms[at + 1], 'number')
      : /^\d\d?[:.][0-5][05]$/.test(term?.text ?? '');
  if (isTime)
    return (
      !is(before, 'number', 'clock') &&
      holdsAmount(terms.slice(at + 1, at + 5)) &&
      namesCountedFood(terms.slice(at, at + 9))
    );
  // A name that can't be read still parts the meals around it.
  if (is(term, 'unknown'))
    return (
      (is(before, 'stop') || before?.text === ';') && is(terms[at + 1], 'colon')
    );
  if (!is(term, 'meal') || is(before, 'meal', 'same') || before?.text === 'as')
    return false;
  if (term.meal === 'any')
    return (
      is(before, 'ordinal') ||
      (is(terms[at + 1], 'number') && is(terms[at + 2], 'colon'))
    );
  const ahead = terms.slice(
    at + 1,
    at + (has(terms.slice(at + 1, at + 3), 'open') ? 13 : 9),
  );
  const [after] = ahead.filter(next => !is(next, 'meal', 'clock', 'filler'));
  const copies = has(
    upTo(ahead, next => is(next, 'comma', 'stop', 'food')),
    'same',
  );
  if (
    is(after, 'colon') ||
    (is(before, 'comma', 'stop') && copies) ||
    (before?.text === ';' && ahead.length === 0)
  )
    return true;
  const opensSentence = is(
    terms[at - (is(before, 'filler', 'clock') ? 2 : 1)],
    'stop',
  );
  const opens =
    is(after, 'number', 'open', 'dash') ||
    opensSentence ||
    (is(before, 'comma') && !is(after, 'food') && is(ahead[1], 'number'));
  return (
    opens &&
    has(ahead, 'number') &&
    namesCountedFood(ahead) &&
    !has(withoutTreats(ahead), 'not')
  );
}

/** Where a list's line breaks were lost, its headings are still the meals with a capital. */
function isTitle({ terms, text }: Line, at: number): boolean {
  const term = terms[at];
  if (!is(term, 'meal') || !is(terms[0], 'meal')) return false;
  const ahead = upTo(terms.slice(at + 1, at + LONGEST_MEAL), next =>
    is(next, 'meal', 'stop'),
  );
  return (
    term.ending === 'none' &&
    term.meal !== 'any' &&
    !term.doubtful &&
    /\p{Lu}/u.test(text.charAt(term.start)) &&
    listsFood(ahead) &&
    !has(
      terms.slice(at - 2, at + 3),
      'same',
      'relative',
      'participle',
      'verb',
      'not',
    )
  );
}

/** A meal's number and day stand before its name. */
function leadBefore(terms: Term[], at: number): number {
  const lead = upTo(
    terms.slice(Math.max(0, at - LONGEST_LEAD), at).reverse(),
    term => !is(term, 'ordinal', 'day', 'dayWord', 'colon', 'dash'),
  );
  return onFrom(lead.reverse(), term => !isMark(term)).length;
}

/** Gives each meal of a running text a line of its own. */
export function splitAtMeals(line: Line): Line[] {
  const { terms } = line;
  if (terms.length < 4) return [line];
  const starts = [0];
  let [depth, sawFood] = [0, false];
  terms.forEach((term, at) => {
    depth = Math.max(
      0,
      depth + Number(is(term, 'open')) - Number(is(term, 'close')),
    );
    sawFood ||=
      is(term, 'food', 'verb') ||
      (at > LONGEST_LEAD &&
        starts.length === 1 &&
        is(term, 'stop') &&
        is(terms[at + 2], 'colon') &&
        is(terms[at + 1], 'meal')) ||
      (is(term, 'same') && isMark(terms[at + 1]));
    if (!sawFood || depth > 0 || !(startsMeal(terms, at) || isTitle(line, at)))
      return;
    starts.push(at - leadBefore(terms, at));
    sawFood = false;
  });
  if (starts.length === 1) return [line];

  // Whatever words come before the first of several meals only introduce them.
  const opening = upTo(
    terms.slice(0, starts[1]),
    (term, at) => is(term, 'meal') || startsMeal(terms, at),
  );
  if (
    opening.length < (starts[1] ?? 0) &&
    has(opening, 'unknown', 'filler', 'daily', 'colon') &&
    !opening.some(term => /^\d+[:.]\d\d$/.test(term.text))
  )
    starts.splice(
      1,
      0,
      opening.length - Number(is(opening[opening.length - 1], 'ordinal')),
    );
  return starts.map((from, at) => ({
    ...line,
    followsGap: line.followsGap && at === 0,
    terms: terms.slice(from, starts[at + 1]),
    source: line.text.slice(
      terms[from]?.start,
      terms[starts[at + 1] ?? -1]?.start,
    ),
  }));
}
