import { GROUPS } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { has, namesCountedFood } from '../words/terms';

import { takeAmendment } from './amendments';
import { endsMeal } from './chapters';
import { menusBy } from './dayTitles';
import { dressOf } from './dress';
import {
  withCentredNamesDoubted,
  withoutPreamble,
  withSnacksShared,
} from './extras';
import { isFed } from './falseHeadings';
import { readHeading } from './heading';
import { openerOf } from './opening';
import { isSomethingElse } from './otherTexts';
import { type Outline, type Place } from './place';
import type { Sitting } from './sittings';
import { withSumAsRemark } from './sums';
import { markTail } from './tail';
import { takeDay, takeWeek } from './takeDay';
import { takeMeal } from './takeMeal';
import { giveTimes, timetableOn } from './timetable';
import { takeTotals } from './totals';

const LOOKAHEAD = 3;

/** The kinds of meal that a line is a proper heading of. */
function kindsHeaded(line: Line): MealKind[] {
  const heading = line.isRemark ? null : readHeading(line);
  return heading?.form === 'title' || heading?.form === 'row'
    ? heading.sittings.map(({ kind }) => kind)
    : [];
}

/** Sorts lines under their days and meals, and sets aside totals and whatever is no part of the plan. */
export function outlineOf(lines: Line[]): Outline {
  const outline: Outline = {
    header: [],
    sections: [],
    repeatedDays: [],
    totals: [],
    amendments: new Map(),
    leftOut: [],
  };
  const kinds = lines.map(kindsHeaded);
  const heads = lines.map((line, at) => {
    const heading = kinds[at]?.length ? readHeading(line) : null;
    return !!heading && isFed(heading, lines.slice(at + 1, at + 1 + LOOKAHEAD));
  });
  const lastMeal = heads.lastIndexOf(true);
  const above = upTo(lines, (_, at) => heads[at]);
  const [first] = lines.slice(above.length, above.length + 1).map(readHeading);
  const place: Place = {
    outline,
    section: null,
    days: null,
    week: null,
    daysBefore: 0,
    skips: null,
    inTotals: false,
    inRecall: false,
    inCare: false,
    aside: [],
    keys: new Set(),
    headed: new Set(kinds.flat()),
    hasMealsBelow: true,
    dress: dressOf(lines, heads),
    opener: first ? openerOf(above, first) : undefined,
    menusBy: menusBy(lines),
  };
  let timetable: Sitting[] = [];
  const headerTexts = new Set<string>();
  lines.forEach((line, at) => {
    place.hasMealsBelow = at < lastMeal;
    const ahead = lines.slice(at + 1, at + 1 + LOOKAHEAD);
    const times =
      has(ahead[0]?.terms ?? [], 'food') && !heads[at + 1]
        ? []
        : timetableOn(line);
    if (times.length > 0) timetable = times;
    if (
      times.length > 0 ||
      takeWeek(place, line) ||
      takeDay(place, line, ahead) ||
      takeAmendment(place, line) ||
      takeMeal(place, line, ahead) ||
      takeTotals(place, line, lines.slice(at + 1, at + 1 + GROUPS.length))
    )
      return;
    if (!has(line.terms, 'meal'))
      place.inCare = !namesCountedFood(line.terms) && hints(line.text, 'care');
    if (outline.sections.length === 0) {
      place.inRecall ||= has(line.terms, 'recall');
      outline.header.push(line);
      headerTexts.add(line.text.trim());
      return;
    }
    // The page's title, come again at the top of the next page, ends nothing.
    if (!headerTexts.has(line.text.trim()) && endsMeal(line, ahead[0], place))
      place.section = null;
    (place.section?.lines ?? place.aside).push(withSumAsRemark(line));
  });
  const sections = isSomethingElse(place)
    ? []
    : withSnacksShared(
        withCentredNamesDoubted(
          withoutPreamble(outline.sections),
          outline.header,
        ),
      );
  giveTimes(sections, timetable);
  markTail(sections, place.dress);
  return { ...outline, sections };
}
