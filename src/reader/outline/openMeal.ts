import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { has } from '../words/terms';

import type { Heading, Section } from './heading';
import { takeHeadless } from './opening';
import { replacesMeals } from './otherTexts';
import type { Place } from './place';
import { withSumAsRemark } from './sums';

/** More lines than this between two meals are a chapter of their own, and no remark. */
const LONGEST_ASIDE = 12;

const MOST_STRAY_FOODS = 4;

/** A time can stand on a line of its own, above or below the name. */
export function completed(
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
    ((heading.form === 'row' &&
      !lines.some(({ terms }) => has(terms, 'same'))) ||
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
