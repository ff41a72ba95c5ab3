import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { isMainMeal } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { has, is } from '../words/terms';

import { isPastPlan } from './chapters';
import { asRead, laterClock } from './clock';
import {
  headsNothing,
  isAboutElse,
  isPause,
  isStamp,
  pointsBack,
} from './falseHeadings';
import {
  type Heading,
  kindOf,
  plainHeading,
  readHeading,
  type Section,
} from './heading';
import { looseHeading } from './looseHeading';
import { takeHeadless } from './opening';
import { replacesMeals } from './otherTexts';
import { asOwnLine } from './ownLines';
import { LONGEST_TITLE, type Place } from './place';
import { sittingsIn } from './sittings';
import { withSumAsRemark } from './sums';

/** More lines than this between two meals are a chapter of their own, and no remark. */
const LONGEST_ASIDE = 12;
const MOST_STRAY_FOODS = 4;

/** A time can stand on a line of its own, above or below the name. */
function completed(
  { heading: open, lines }: Section,
  heading: Heading,
): Heading | null {
  const [first, second] = [open.sittings[0], heading.sittings[0]];
  if (!first || !second) return null;
  if (second.key || (second.name && !second.clock))
    return !first.name && !second.clock && lines.length === 0
      ? { ...heading, sittings: [{ ...second, clock: first.clock }] }
      : null;
  // In a table, the time's cell may be a row or two below the name's.
  const isNear =
    lines.length < 3 &&
    (heading.form === 'row' ||
      !lines.some(({ terms }) => has(terms, 'food', 'unit', 'same', 'not')));
  return !first.clock && isNear
    ? { ...open, sittings: [{ ...first, clock: second.clock }] }
    : null;
}

/** A table may name the meal again on each of its rows. */
function goesOn(
  { heading: open }: Section,
  { form, sittings: [sitting] }: Heading,
): boolean {
  const [first] = open.sittings;
  return (
    form === 'row' &&
    first?.name === sitting?.name &&
    (!sitting?.clock || sitting.clock.minutes === first?.clock?.minutes)
  );
}

/** What a title cut off from a meal is advice. A plain food or two may still be the meal's own. */
function asRemarks(aside: Line[]): Line[] {
  const foods = aside.filter(
    ({ terms }) =>
      listsFood(terms) &&
      !has(terms, 'verb', 'not', 'colon', 'instead', 'habit', 'sometimes'),
  );
  return aside.map(line =>
    foods.length <= MOST_STRAY_FOODS && foods.includes(line)
      ? { ...line, flag: 'unclearPlace' }
      : { ...line, isRemark: true },
  );
}

export function openMeal(place: Place, line: Line, heading: Heading): void {
  if (place.skips) return;
  const { section, outline } = place;
  const lines =
    heading.rest.length > 0
      ? [withSumAsRemark({ ...line, terms: heading.rest })]
      : [];
  const whole = section && completed(section, heading);
  if (section && (whole || goesOn(section, heading))) {
    section.heading = whole ?? section.heading;
    section.lines.push(...lines);
  } else {
    if (replacesMeals(place, heading)) {
      outline.sections.length = 0;
      place.inRecall = false;
    }
    const last = outline.sections[outline.sections.length - 1];
    if (!last)
      outline.sections.push(
        ...takeHeadless(outline, heading).map(found => ({
          ...found,
          days: place.days,
        })),
      );
    else if (place.aside.length <= LONGEST_ASIDE)
      last.lines.push(...asRemarks(place.aside));
    place.section = { heading, days: heading.days ?? place.days, lines };
    outline.sections.push(place.section);
  }
  place.aside = [];
  place.inTotals = false;
  for (const { key } of heading.sittings) place.keys.add(key);
}

/** A snack told of between two main meals, which have no other between them. */
function fillsGap(
  { section }: Place,
  { terms }: Line,
  { sittings: [sitting] }: Heading,
  next: Line | undefined,
): boolean {
  const after = next && readHeading(next)?.sittings[0];
  return (
    sitting?.kind === 'snack' &&
    !!section &&
    !!after &&
    [kindOf(section), after.kind].every(isMainMeal) &&
    !has(terms, 'sometimes', 'instead', 'not')
  );
}

/** After "Sabah 8", the number of "Öğlen 1" is an hour too, and counts no option. */
function withBareHour(
  { section, keys }: Place,
  line: Line,
  heading: Heading,
): Heading {
  const [before, sitting] = [
    section?.heading.sittings[0]?.clock,
    heading.sittings[0],
  ];
  const [meal, hour] = wordsIn(
    line.terms.slice(0, line.terms.length - heading.rest.length),
  );
  const fits = (value: number): boolean =>
    sitting?.kind === 'lunch'
      ? value <= 2 && !keys.has(sitting.key)
      : value >= 4 && keys.has('lunch');
  if (
    !sitting ||
    sitting.clock ||
    !before ||
    before.end - before.start > 2 ||
    !is(meal, 'meal') ||
    !is(hour, 'number') ||
    !/^\d$/.test(hour.text) ||
    !fits(hour.value) ||
    has(line.terms, 'relative')
  )
    return heading;
  const clock = {
    start: hour.start,
    end: hour.end,
    minutes: hour.value * 60,
    mayBeLater: true,
  };
  return {
    ...heading,
    isOption: false,
    sittings: [{ ...sitting, clock: asRead(clock, line) }],
  };
}

/** Right under a heading that has no time, a few words with one give it: "Ne zaman? 07:45". */
function takeTime({ section }: Place, line: Line): boolean {
  const { terms } = line;
  if (
    section?.lines.length !== 0 ||
    terms.length > LONGEST_TITLE ||
    has(terms, 'food', 'code', 'day') ||
    hints(line.text, 'care')
  )
    return false;
  const clocks = laterClock(terms);
  const timed =
    clocks.length > 0 &&
    completed(section, plainHeading(sittingsIn([], clocks, line), 'title'));
  if (timed) section.heading = timed;
  return !!timed;
}

/** Among proper headings, a sentence about a meal is advice, unless nothing else gives that meal. */
export function takeMeal(place: Place, line: Line, ahead: Line[]): boolean {
  if (line.isRemark) return false;
  const [next] = ahead;
  const read = readHeading(line);
  const heading =
    read && read.form !== 'guess'
      ? read
      : (looseHeading(place, line, ahead) ?? read);
  if (!heading) return takeTime(place, line);
  if (isStamp(place, line, heading)) return true;
  if (isPause(line) || isAboutElse(place, line, heading, ahead)) return false;
  if (pointsBack(place, line, heading)) return false;
  const own = asOwnLine(place, line, heading);
  if (own) {
    place.section?.lines.push(own);
    return true;
  }
  if (place.section && headsNothing(line, heading, next)) return false;
  // A time under a meal's last food, with no food after it, is that meal's.
  const timed =
    place.section &&
    heading.rest.length === 0 &&
    !heading.sittings[0]?.name &&
    completed({ ...place.section, lines: [] }, heading);
  if (place.section && timed && (!next || readHeading(next))) {
    place.section.heading = timed;
    return true;
  }
  const isAside = heading.form === 'prose' && place.headed.size > 1;
  if (!isAside) openMeal(place, line, withBareHour(place, line, heading));
  else if (
    isPastPlan(place) ||
    (heading.sittings.some(({ kind }) => place.headed.has(kind)) &&
      !fillsGap(place, line, heading, next))
  )
    place.section?.lines.push({ ...line, isRemark: true });
  else if (
    place.section ||
    (place.outline.sections.length === 0 &&
      heading.sittings[0]?.kind === 'breakfast')
  )
    openMeal(
      place,
      { ...line, flag: has(line.terms, 'verb') ? 'unclearPlace' : line.flag },
      heading,
    );
  return true;
}
