import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { LIMITS } from '../../../core/limits';
import { type Line, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { has, is, isMark, only, type Term } from '../words/terms';

import { readDayTitle } from './dayTitles';
import { type Days, daysIn, readDays } from './days';
import { isAboutElse, isStamp } from './falseHeadings';
import { readHeading } from './heading';
import { openMeal } from './openMeal';
import { LONGEST_TITLE, type Place } from './place';

function leaveOut(place: Place, title: string[], what: 'week' | 'day'): void {
  if (what === 'day' && place.skips === 'week') return;
  place.outline.leftOut.push(...title);
  place.skips = what;
  place.section = null;
}

/** "2. hafta" over the whole list only dates it. After another week's meals, it starts one too many. */
export function takeWeek(place: Place, line: Line): boolean {
  if (line.isRemark || !has(line.terms, 'weekWord')) return false;
  const words = line.terms
    .slice(0, 2 * LONGEST_TITLE)
    .filter(term => !isMark(term));
  const title = words.slice(0, 2);
  const number = has(title, 'weekWord')
    ? title.find(
        term =>
          is(term, 'ordinal') ||
          (is(term, 'number') && (term !== words[0] || words.length === 2)),
      )
    : undefined;
  if (
    !is(number, 'number', 'ordinal') ||
    words.length > LONGEST_TITLE ||
    has(words, 'verb', 'not', 'food') ||
    (has(words, 'meal') && has(words, 'otherUnit'))
  )
    return false;
  if (place.outline.sections.length === 0) place.week = number.value;
  else if (number.value !== (place.week ?? 1))
    leaveOut(place, noteOf(title, line.text), 'week');
  return !has(words, 'day', 'dayWord');
}

/** "Pazartesi ile aynı" */
function dayCopiedBy(terms: Term[]): Days | undefined {
  const copies = has(terms, 'same') && !has(terms, 'meal', 'food');
  return copies
    ? readDays(terms.filter(term => !is(term, 'same')))?.days
    : undefined;
}

/** "Cuma günü salı listesini uygulayın", or under a day, "Diğer öğünler hafta içi ile aynı". */
function takeRepeatedDay(place: Place, { terms }: Line): boolean {
  if (
    !place.days ||
    place.skips ||
    !has(terms, 'same', 'verb') ||
    has(terms, 'food', 'not', 'number')
  )
    return false;
  const [source, ...others] = only(terms, 'day').reverse();
  const meals = only(terms, 'meal');
  const isGiven = place.outline.sections
    .slice(-LIMITS.mealsPerDay * WEEKDAYS.length)
    .some(({ days }) => days?.named[0] === source?.days[0]);
  if (!source || !isGiven || meals.some(({ meal }) => meal !== 'any'))
    return false;
  const days = daysIn(others) ?? (meals.length > 0 ? place.days : null);
  if (!days || (has(terms, 'colon') && others.length > 0)) return false;
  place.outline.repeatedDays.push({
    days,
    sameAs: { named: [...source.days], between: [] },
  });
  return true;
}

/** Under a day, "Kahvaltı ve ara öğünler aynı" gives it the other meals of the day before. */
function takeSameMeals(
  { days, outline, skips }: Place,
  { terms }: Line,
): boolean {
  const isSame =
    is(wordsIn(terms).pop(), 'same') &&
    has(terms, 'and') &&
    only(terms, 'meal').length > 1 &&
    !has(terms, 'food', 'day', 'dayWord', 'with');
  const above =
    isSame &&
    outline.sections
      .slice(-2 * LIMITS.mealsPerDay)
      .filter(section => section.days !== days)
      .pop()?.days;
  if (!days || !above || skips) return false;
  outline.repeatedDays.push({ days, sameAs: above });
  return true;
}

/** In a list that starts at day 8, that day is Monday. */
function inFirstWeek(place: Place, days: Days): Days {
  const [first = 1] = days.named;
  if (place.outline.sections.length === 0)
    place.daysBefore = first - 1 - ((first - 1) % WEEKDAYS.length);
  const shifted = (some: number[]): number[] =>
    some.map(day => (day > place.daysBefore ? day - place.daysBefore : day));
  return { named: shifted(days.named), between: shifted(days.between) };
}

/** A day's heading is one with meals under it. Any other is part of the meal that it stands in. */
function openDay(
  place: Place,
  line: Line,
  ahead: Line[],
  read: ReturnType<typeof readDays>,
): boolean {
  if (!read) return false;
  const { rest } = read;
  const days = inFirstWeek(place, read.days);
  const isTitle =
    rest.length < LONGEST_TITLE && !has(rest, 'number', 'verb', 'not', 'same');
  const below = isTitle
    ? ahead.find(next => has(next.terms, 'food', 'same') || readHeading(next))
    : undefined;

  const sameAs = dayCopiedBy(rest) ?? dayCopiedBy(below?.terms ?? []);
  if (sameAs && place.days) {
    if (!place.skips) place.outline.repeatedDays.push({ days, sameAs });
    place.section = null;
    return true;
  }
  const heading = readHeading({ ...line, terms: rest });
  if (heading && isStamp(place, line, heading)) return true;
  if (heading?.form === 'prose' && place.headed.size > 1 && !place.section)
    return false;
  if (heading && isAboutElse(place, { ...line, terms: rest }, heading, ahead))
    return false;
  const isInMeal = has(rest, 'food') && !place.days && place.section !== null;
  if (!heading && (isInMeal || !(below && readHeading(below)))) return false;

  if (days.named.length > 0 && days.named.every(day => day > WEEKDAYS.length))
    leaveOut(
      place,
      noteOf(line.terms.slice(0, line.terms.length - rest.length), line.text),
      'day',
    );
  else if (place.skips === 'day') place.skips = null;

  // "Pazar kahvaltısı", in a list with no days, is that one meal's day.
  if (
    heading &&
    !place.days &&
    heading.sittings.some(({ key }) => place.keys.has(key))
  ) {
    const [day] = noteOf(
      line.terms.slice(0, line.terms.length - rest.length),
      line.text,
    );
    const sittings = heading.sittings.map(sitting => ({
      ...sitting,
      name: `${day} ${sitting.name}`,
    }));
    openMeal(place, line, { ...heading, sittings, days });
    return true;
  }
  if (place.days?.named.join() !== days.named.join())
    [place.days, place.section] = [days, null];
  if (heading) openMeal(place, line, heading);
  return true;
}

export function takeDay(place: Place, line: Line, ahead: Line[]): boolean {
  return (
    takeRepeatedDay(place, line) ||
    takeSameMeals(place, line) ||
    openDay(place, line, ahead, readDays(line.terms)) ||
    openDay(place, line, ahead, readDayTitle(place, line, ahead))
  );
}
