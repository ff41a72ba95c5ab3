import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import { clockAt, clocksIn, laterClock } from './clock';
import { type Heading, readHeading } from './heading';
import { LONGEST_NAME, LONGEST_TITLE, type Place } from './place';
import { sittingsIn } from './sittings';

/** All of a line with no food, or what comes before the last colon ahead of its foods. */
function labelOf(terms: Term[]): Term[] {
  if (!namesCountedFood(terms)) return terms;
  const lead = upTo(terms, term => namesCountedFood([term]));
  return lead.slice(0, lead.map(term => term.kind).lastIndexOf('colon') + 1);
}

/** "3 seçeneğiniz var" makes options of the lines below. */
function choiceIn(label: Term[]): Term[] {
  const offer = label.find(
    (term, at) =>
      is(term, 'pickOne') ||
      (is(term, 'option') && is(label[at - 1], 'number')),
  );
  return offer ? [{ ...offer, kind: 'pickOne', end: offer.start }] : [];
}

/**
 * A title in any wording: "Öğle için önerilen besinler". It is one if foods follow it, and it
 * names a meal that has no other heading.
 */
function wordyHeading(
  { headed }: Place,
  line: Line,
  ahead: Line[],
): Heading | null {
  if (!has(line.terms, 'meal')) return null;
  const label = labelOf(line.terms);
  const meals = only(label, 'meal').filter(
    term => term.meal !== 'any' && !term.doubtful,
  );
  const rest = line.terms.slice(label.length);
  if (
    meals.length === 0 ||
    wordsIn(label).length > LONGEST_TITLE ||
    is(label[1], 'otherUnit') ||
    has(label, 'not', 'sometimes', 'instead', 'comma') ||
    (has(label, 'same') && !listsFood(rest)) ||
    new Set(meals.map(({ meal }) => meal).filter(isMainMeal)).size > 1 ||
    meals.some(({ ending }) => ending === 'plural' || ending === 'from')
  )
    return null;
  const sittings = sittingsIn(meals, clocksIn(label, label.length), line.text);
  const hasTime = label.some((_, at) => clockAt(label, at));
  const isNew = sittings.every(({ kind }) =>
    kind === 'snack'
      ? hasTime || !has(label, 'section', 'verb')
      : !headed.has(kind),
  );
  const below = upTo(ahead, readHeading).map(next => next.terms);
  return isNew && [rest, ...below].some(listsFood)
    ? {
        sittings,
        form: 'title',
        days: null,
        isOption: has(label, 'option'),
        notes: [],
        rest: rest.length > 0 ? rest : choiceIn(label),
      }
    : null;
}

/** Between two meals, a word or two that stand just as the headings do are a heading, misread or unusual. */
function unreadHeading(
  { section, headingsLeft }: Place,
  line: Line,
  next: Line | undefined,
): Heading | null {
  const label = labelOf(line.terms);
  const rest = line.terms.slice(label.length);
  const words = wordsIn(label);
  if (
    !section ||
    headingsLeft === 0 ||
    words.length > 2 ||
    !has(words, 'unknown') ||
    !words.every(term => is(term, 'unknown', 'ordinal', 'cooked'))
  )
    return null;
  const { heading, lines } = section;
  const standsAlike =
    rest.length > 0
      ? listsFood(heading.rest) && lines.length === 1 && listsFood(rest)
      : line.followsGap &&
        lines.length > 0 &&
        !lines[lines.length - 1]?.followsGap &&
        !!next &&
        !next.followsGap &&
        listsFood(next.terms) &&
        !readHeading(next);
  return standsAlike
    ? {
        sittings: sittingsIn(label, [], line.text),
        form: 'guess',
        days: null,
        isOption: false,
        notes: [],
        rest,
      }
    : null;
}

/** Any few words with a time, and foods below them: "Eve gelince (15.30)". */
function timedHeading(
  { section }: Place,
  line: Line,
  next: Line | undefined,
): Heading | null {
  const { terms } = line;
  const name = upTo(terms, term => isMark(term) || is(term, 'number'));
  const [clock] = has(terms, 'number')
    ? laterClock(terms.slice(name.length))
    : [];
  if (
    !section ||
    !clock ||
    !next ||
    !listsFood(next.terms) ||
    readHeading(next)
  )
    return null;
  if (name.length > LONGEST_NAME || has(terms, 'food', 'code', 'not', 'meal'))
    return null;
  const sittings = [
    {
      name: noteOf(name, line.text).join(),
      kind: 'any' as const,
      key: '',
      clock,
    },
  ];
  return {
    sittings,
    form: 'guess',
    days: null,
    isOption: false,
    notes: [],
    rest: [],
  };
}

/** A line that is a heading only by where it stands. */
export function looseHeading(
  place: Place,
  line: Line,
  ahead: Line[],
): Heading | null {
  return (
    wordyHeading(place, line, ahead) ??
    timedHeading(place, line, ahead[0]) ??
    unreadHeading(place, line, ahead[0])
  );
}
