import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { holdsAmount } from '../counts/amounts';
import type { Line } from '../lines/line';
import { noteOf } from '../rows/wording';
import type { MealKind } from '../vocabulary/calendar';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
} from '../words/terms';

import { type Days, readDays } from './days';
import { type Heading, readHeading, type Section } from './heading';
import { announcesTotals, type Total, totalsOn } from './limits';
import { markTail } from './tail';

export type Outline = {
  /** The lines above the first meal. */
  header: Line[];
  sections: Section[];
  /** "Perşembe: pazartesi ile aynı". */
  repeatedDays: { days: Days; sameAs: Days }[];
  totals: Total[];
  leftOut: string[];
};

/** Where the reading has got to. */
type Place = {
  outline: Outline;
  section: Section | null;
  days: Days | null;
  week: number | null;
  /** In a week or a day that the list has no room for. */
  skips: 'week' | 'day' | null;
  inTotals: boolean;
  keys: Set<string>;
  /** The kinds of meal that have a proper heading somewhere in the list. */
  headed: Set<MealKind>;
};

const LONGEST_TITLE = 9;

function leaveOut(place: Place, line: Line, what: 'week' | 'day'): void {
  if (place.skips !== 'week' || what === 'week')
    place.outline.leftOut.push(
      ...noteOf(line.terms.slice(0, LONGEST_TITLE), line.text),
    );
  Object.assign(place, {
    skips: place.skips === 'week' ? 'week' : what,
    section: null,
  });
}

function takeWeek(place: Place, line: Line): boolean {
  const words = line.terms.filter(term => !isMark(term));
  const [first, second] = words;
  const number = is(first, 'weekWord')
    ? second
    : is(second, 'weekWord') && is(first, 'ordinal')
      ? first
      : undefined;
  if (
    !is(number, 'number', 'ordinal') ||
    words.length > LONGEST_TITLE ||
    has(words, 'verb', 'not', 'food')
  )
    return false;
  if (place.outline.sections.length === 0) place.week = number.value;
  else if (number.value !== (place.week ?? 1))
    leaveOut(place, { ...line, terms: words.slice(0, 2) }, 'week');
  return !has(words, 'day', 'dayWord');
}

/** A day's heading is one with meals under it. Any other is part of the meal that it stands in. */
function takeDay(place: Place, line: Line, ahead: Line[]): boolean {
  const read = readDays(line.terms);
  if (!read) return false;
  const { days, rest } = read;
  const isBeyond =
    days.named.length > 0 && days.named.every(day => day > WEEKDAYS.length);
  const sameAs =
    has(rest, 'same') && !has(rest, 'meal', 'food')
      ? readDays(rest.filter(term => !is(term, 'same')))?.days
      : null;
  const heading = readHeading({ ...line, terms: rest });
  const isTitle =
    rest.length < LONGEST_TITLE && !has(rest, 'food', 'verb', 'not');
  const following = ahead.find(
    next => has(next.terms, 'food', 'same') || readHeading(next),
  );
  const copiedBelow =
    isTitle &&
    following &&
    has(following.terms, 'same') &&
    !has(following.terms, 'meal')
      ? readDays(following.terms.filter(term => !is(term, 'same')))?.days
      : null;
  const copied = sameAs ?? copiedBelow;
  if (copied && place.days) {
    if (!place.skips) place.outline.repeatedDays.push({ days, sameAs: copied });
    place.section = null;
    return true;
  }
  if (!heading && !(isTitle && following && readHeading(following)))
    return false;

  if (isBeyond)
    leaveOut(
      place,
      { ...line, terms: line.terms.slice(0, line.terms.length - rest.length) },
      'day',
    );
  else if (place.skips === 'day') place.skips = null;
  // "Pazar kahvaltısı", in a list with no days, is that one meal's day.
  if (heading && !place.days && place.keys.has(heading.sittings[0]?.key ?? ''))
    openMeal(place, line, { ...heading, days });
  else {
    const isSameDay = place.days?.named.join() === days.named.join();
    if (!isSameDay) Object.assign(place, { days, section: null });
    if (heading) openMeal(place, line, heading);
  }
  return true;
}

function openMeal(place: Place, line: Line, heading: Heading): void {
  const { section, outline } = place;
  const [sitting, open] = [heading.sittings[0], section?.heading.sittings[0]];
  const lines =
    heading.rest.length > 0 ? [{ ...line, terms: heading.rest }] : [];
  if (!sitting || place.skips) return;
  // A time can stand on a line of its own, above or below the name.
  const completes =
    open &&
    (sitting.name
      ? !open.name && section?.lines.length === 0 && !sitting.clock
      : !open.clock &&
        (section?.lines.length ?? 0) < (heading.inTable ? 3 : 1));
  const goesOn =
    heading.inTable &&
    open?.name === sitting.name &&
    (!sitting.clock || sitting.clock.minutes === open.clock?.minutes);
  if (section && open && (completes || goesOn)) {
    if (completes)
      section.heading = sitting.name
        ? { ...heading, sittings: [{ ...sitting, clock: open.clock }] }
        : { ...section.heading, sittings: [{ ...open, clock: sitting.clock }] };
    section.lines.push(...lines);
  } else {
    place.section = { heading, days: heading.days ?? place.days, lines };
    outline.sections.push(place.section);
  }
  place.inTotals = false;
  place.keys.add(sitting.key);
}

function takeMeal(place: Place, line: Line): boolean {
  const heading = readHeading(line);
  if (!heading || line.isRemark) return false;
  // Among proper headings, a sentence about a meal is advice, unless nothing else gives that meal.
  const isAside = heading.inProse && place.headed.size > 1;
  if (
    isAside &&
    (!place.section ||
      heading.sittings.some(({ kind }) => place.headed.has(kind)))
  )
    place.section?.lines.push({ ...line, isRemark: true });
  else
    openMeal(
      place,
      isAside && has(line.terms, 'verb')
        ? { ...line, flag: 'unclearPlace' }
        : line,
      heading,
    );
  return true;
}

function takeTotals(place: Place, line: Line, next: Line | undefined): boolean {
  const announces = announcesTotals(line);
  if (!announces && !place.inTotals && place.section) return false;
  const totals = totalsOn(line);
  const isListed =
    place.outline.sections.length === 0 &&
    totals.length > 0 &&
    (totals.length > 2 || (!!next && totalsOn(next).length > 0));
  if (totals.length > 0 && (announces || place.inTotals || isListed)) {
    place.outline.totals.push(...totals);
    place.inTotals ||= isListed;
    return true;
  }
  place.inTotals =
    announces &&
    !namesCountedFood(line.terms) &&
    !!next &&
    totalsOn(next).length > 0 &&
    !readHeading(next);
  if (place.inTotals) place.section = null;
  return false;
}

function isGroupTitle({ terms }: Line): boolean {
  const words = terms.filter(term => !isMark(term) && !is(term, 'ordinal'));
  return (
    !!groupNamedBy(words[0]) &&
    words.some(
      term =>
        is(term, 'group', 'section') ||
        (is(term, 'unit') && term.unit === 'exchange'),
    )
  );
}

/** "Yasaklar" and "Süt değişimi" end the plan, though a meal may list its foods under such group titles. */
function endsMeal(line: Line, { lines }: Section): boolean {
  const outside = line.terms.slice(
    0,
    line.terms.findIndex(term => is(term, 'open')) >>> 0,
  );
  const words = outside.filter(term => !isMark(term));
  if (
    words.length > LONGEST_TITLE ||
    holdsAmount(outside) ||
    has(words, 'pickOne')
  )
    return false;
  if (isGroupTitle(line))
    return (
      !!lines[0] &&
      !isGroupTitle(lines[0]) &&
      (!holdsAmount(line.terms) || has(line.terms, 'otherUnit'))
    );
  const title = words.slice(
    0,
    words.findIndex(term => is(term, 'section')) + 1,
  );
  return (
    title.length > 0 &&
    !has(words.slice(title.length), 'food', 'verb', 'not', 'free') &&
    only(title, 'food').length < 2
  );
}

/** Sorts lines under their days and meals, and sets aside totals and whatever is no part of the plan. */
export function outlineOf(lines: Line[]): Outline {
  const outline: Outline = {
    header: [],
    sections: [],
    repeatedDays: [],
    totals: [],
    leftOut: [],
  };
  const place: Place = {
    outline,
    section: null,
    days: null,
    week: null,
    skips: null,
    inTotals: false,
    keys: new Set(),
    headed: new Set(
      lines
        .map(readHeading)
        .flatMap(heading =>
          heading?.inProse === false
            ? heading.sittings.map(({ kind }) => kind)
            : [],
        ),
    ),
  };
  const headerTexts = new Set<string>();
  lines.forEach((line, at) => {
    const ahead = lines.slice(at + 1, at + 4);
    if (
      takeWeek(place, line) ||
      takeDay(place, line, ahead) ||
      takeMeal(place, line) ||
      takeTotals(place, line, ahead[0])
    )
      return;
    if (outline.sections.length === 0) {
      outline.header.push(line);
      headerTexts.add(line.text.trim());
    } else if (
      place.section &&
      endsMeal(line, place.section) &&
      !headerTexts.has(line.text.trim())
    )
      place.section = null;
    else place.section?.lines.push(line);
  });
  markTail(outline.sections);
  return outline;
}
