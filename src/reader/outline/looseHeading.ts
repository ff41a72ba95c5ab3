import { holdsAmount, listsFood } from '../counts/amounts';
import { type Line, lineSaying, outsideBrackets, wordsIn } from '../lines/line';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has, is, namesCountedFood, only, type Term } from '../words/terms';

import { asRead, type Clock, clockAt, clocksIn } from './clock';
import { looksLikeHeading, mayBeHeading } from './dress';
import { type Heading, plainHeading, readHeading } from './heading';
import { isMinutes, showsClock } from './minutes';
import { saysWhen } from './moments';
import { followsFoods, LONGEST_NAME, LONGEST_TITLE, type Place } from './place';
import { isMeasured } from './shapes';
import { sittingsIn, unusualSitting } from './sittings';

/** A line with foods after it, on it or below it, that may be their heading. */
type Candidate = {
  line: Line;
  label: Term[];
  /** The label's words, outside its brackets. */
  words: Term[];
  clocks: Clock[];
  rest: Term[];
  /** The foods start at once, and not a line or two further down. */
  isFed: boolean;
};

const LONGEST_LABEL = 30;

/** "Sebze ağırlıklı akşam yemeği", "Et öğünü (öğle)", "Tatlı krizi saati (16:00)". */
function namesMealByFood(terms: Term[]): boolean {
  const title = wordsIn(upTo(terms, term => is(term, 'open', 'number')));
  const last = title[title.length - 1];
  return (
    (is(last, 'meal')
      ? ['none', 'owned'].includes(last.ending)
      : last?.text === 'saati') &&
    terms.every((term, at) => !is(term, 'number') || clockAt(terms, at))
  );
}

/** All of a line with no food, or what comes before the last colon or dash ahead of its foods. */
function labelOf(terms: Term[]): Term[] {
  const lead = upTo(terms, term => namesCountedFood([term]));
  if (lead.length === terms.length || namesMealByFood(terms)) return terms;
  const kinds = lead.map(term => (term.text === ';' ? 'colon' : term.kind));
  const end = (['colon', 'cell', 'dash'] as const)
    .map(kind => kinds.lastIndexOf(kind))
    .find(at => at > 0);
  return lead.slice(0, (end ?? -1) + 1);
}

function candidateOn(line: Line, ahead: Line[]): Candidate | null {
  const hasFood = ({ terms }: Line): boolean => has(terms, 'food');
  if (!(hasFood(line) || ahead.some(hasFood)) || isMeasured(line)) return null;
  const label = labelOf(line.terms);
  if (label.length === 0 || label.length > LONGEST_LABEL) return null;
  const rest = line.terms.slice(label.length);
  const [first = [], ...others] = [
    ...(rest.length > 0 ? [rest] : []),
    ...upTo(ahead.slice(0, 3), readHeading).map(next => next.terms),
  ];
  if (![first, ...others].some(listsFood)) return null;
  return {
    line,
    label,
    words: wordsIn(outsideBrackets(label)),
    clocks: clocksIn(label, label.length),
    rest,
    isFed: has(first, 'food'),
  };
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

/** A meal's name in any wording ("Öğle için önerilen besinler"), where that meal has no other heading. */
function byName(place: Place, candidate: Candidate): Heading | null {
  const { line, label, words, clocks, rest, isFed } = candidate;
  const meals = only(label, 'meal').filter(
    term => term.meal !== 'any' && !term.doubtful,
  );
  if (meals.length === 0) return null;
  const standsOut =
    isFed &&
    (clocks.length > 0
      ? mayBeHeading(line, place.dress)
      : looksLikeHeading(line, place.dress));
  const isSetOff =
    clocks.length > 0 ||
    has(label, 'colon') ||
    meals.some(({ meal }) => isMainMeal(meal)) ||
    mayBeHeading(line, place.dress);
  if (
    !isSetOff ||
    words.length === 0 ||
    words.length > LONGEST_TITLE ||
    is(label[1], 'otherUnit') ||
    has(words, 'instead') ||
    (!standsOut && has(label, 'not', 'sometimes', 'comma')) ||
    (has(label, 'same') && !listsFood(rest) && !standsOut) ||
    new Set(meals.map(({ meal }) => meal).filter(isMainMeal)).size > 1 ||
    meals.some(({ ending }) => ending === 'plural' || ending === 'from')
  )
    return null;
  const sittings = sittingsIn(meals, clocks, line);
  const opensSnack =
    clocks.length > 0 ||
    !has(label, 'section', 'verb', 'not') ||
    (!has(label, 'section', 'not') &&
      isFed &&
      followsFoods(place) &&
      mayBeHeading(line, place.dress));
  return sittings.every(({ kind }) =>
    kind === 'snack' ? opensSnack : !place.headed.has(kind),
  )
    ? {
        ...plainHeading(sittings, 'title'),
        isOption: has(label, 'option'),
        rest: rest.length > 0 ? rest : choiceIn(label),
      }
    : null;
}

/** A name that recognition, or decoration, has broken up: "AK Ş AM", "Ö-Ğ-L-E". */
function byLetters({ line, words, clocks, rest }: Candidate): Heading | null {
  const pieces = words.filter(term => !is(term, 'number'));
  if (pieces.length < 2 || pieces.some(({ text }) => text.length > 3))
    return null;
  const whole = lineSaying(
    pieces.map(({ start, end }) => line.text.slice(start, end)).join(''),
  );
  if (!whole.terms.every(term => is(term, 'meal') && !term.doubtful))
    return null;
  const clock = clocks[0] ? asRead(clocks[0], line) : null;
  const sittings = sittingsIn(whole.terms, [], whole).map(sitting => ({
    ...sitting,
    clock,
  }));
  return { ...plainHeading(sittings, 'title'), rest };
}

/** With foods on its line, it must follow a meal that is written so. */
function standsAsHeading(place: Place, { line, rest }: Candidate): boolean {
  const { section, dress } = place;
  return rest.length > 0
    ? !section ||
        (has(section.heading.rest, 'food', 'same') &&
          section.lines.length === 1)
    : mayBeHeading(line, dress);
}

/** How sure a few words with no meal's name are to head a meal: "Eve gelince (15.30)", "Hafif öğün", "Xqzw". */
function formByPlace(
  place: Place,
  candidate: Candidate,
): Heading['form'] | null {
  const { line, label, words, clocks, rest, isFed } = candidate;
  const name = words.filter(
    term => !is(term, 'number', 'ordinal', 'clock', 'am', 'pm', 'same'),
  );
  const amounts = label.filter(
    (_, at) => !clockAt(label, at) && !isMinutes(label, at),
  );
  if (
    name.length > LONGEST_NAME + 1 ||
    (holdsAmount(amounts.filter(term => !is(term, 'unit'))) &&
      (has(label, 'unit') || !showsClock(label))) ||
    is(name[name.length - 1], 'verb') ||
    has(label, 'code', 'day', 'total', 'daily', 'question') ||
    has(words, 'not', 'instead', 'option', 'or', 'remark', 'section') ||
    (has(words, 'with') && clocks.length === 0)
  )
    return null;
  // "11 gibi" and "4'te", though not a form's "… 5 …".
  const isCued = words.some(
    term =>
      !is(term, 'number') ||
      (!term.upTo && term.end - term.start > term.text.length),
  );
  if (
    clocks.length > 0 &&
    (showsClock(label) ||
      (isCued &&
        (name.length === 0 ||
          (has(words, 'clock') && looksLikeHeading(line, place.dress)))))
  )
    return mayBeHeading(line, place.dress) && place.hasMealsBelow
      ? 'title'
      : 'guess';

  if (
    !isFed ||
    clocks.length > 0 ||
    (place.section && !followsFoods(place)) ||
    !standsAsHeading(place, candidate)
  )
    return null;
  const last = name[name.length - 1];
  if (is(last, 'meal') && last.meal === 'any' && last.ending !== 'plural')
    return has(words, 'verb', 'free', 'example') ? null : 'guess';
  const isBetweenMeals = place.hasMealsBelow;
  const standsOut = rest.length > 0 || looksLikeHeading(line, place.dress);
  if (saysWhen(words)) return isBetweenMeals || standsOut ? 'guess' : null;
  // In Britain, "tea" is a meal.
  if (name.length === 1 && last?.text === 'tea')
    return standsOut && place.keys.size > 1 ? 'guess' : null;
  const isUnread =
    has(name, 'unknown') &&
    !(place.section?.heading.sittings[0]?.clock && name.length > 1) &&
    name.length <= 2 &&
    name.every(term => is(term, 'unknown', 'cooked'));
  return isUnread &&
    isBetweenMeals &&
    standsOut &&
    (place.section || rest.length > 0)
    ? 'guess'
    : null;
}

/** A line that is a heading only by where it stands, and how it looks. */
export function looseHeading(
  place: Place,
  line: Line,
  ahead: Line[],
): Heading | null {
  const candidate = candidateOn(line, ahead);
  if (!candidate) return null;
  const named = byName(place, candidate) ?? byLetters(candidate);
  if (named || !(place.section || line === place.opener)) return named;
  const { label, clocks, rest } = candidate;
  const namesMeal = only(label, 'meal').some(
    term => term.meal !== 'any' && !term.doubtful,
  );
  const form = namesMeal ? null : formByPlace(place, candidate);
  return (
    form && {
      ...plainHeading([unusualSitting(label, clocks, line)], form),
      rest,
    }
  );
}
