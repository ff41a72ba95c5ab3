import { GROUPS } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { flattened } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { has } from '../words/terms';

import { takeAmendment } from './amendments';
import { endsMeal } from './chapters';
import { menusBy } from './dayTitles';
import { dressOf } from './dress';
import {
  withCentredNamesDoubted,
  withoutPreamble,
  withSnacksShared,
  withoutFalseStart,
} from './extras';
import { isFed } from './falseHeadings';
import { readHeading } from './heading';
import { openerOf } from './opening';
import { isSomethingElse } from './otherTexts';
import type { Outline, Place } from './place';
import { markCarbSum, withSumAsRemark } from './sums';
import { markTail } from './tail';
import { takeDay, takeWeek } from './takeDay';
import { takeMeal } from './takeMeal';
import { giveTimes, takeTimetable } from './timetable';
import { takeTotals } from './totals';

const LOOKAHEAD = 3;

/** The kinds of meal that a line is a proper heading of. */
function kindsHeaded(line: Line): MealKind[] {
  const heading = line.isRemark ? null : readHeading(line);
  return heading?.form === 'title' || heading?.form === 'row'
    ? heading.sittings.map(({ kind }) => kind)
    : [];
}

/** The start of a reading, with what the whole list shows. `heads` marks the lines that surely open a meal. */
function placeAbove(
  lines: Line[],
  heads: boolean[],
  headed: Set<MealKind>,
): Place {
  const outline: Outline = {
    header: [],
    sections: [],
    repeatedDays: [],
    totals: [],
    amendments: new Map(),
    leftOut: [],
  };
  const top = heads.indexOf(true);
  const first = lines[top] && readHeading(lines[top]);
  return {
    outline,
    section: null,
    days: null,
    week: null,
    daysBefore: 0,
    skips: null,
    inTotals: false,
    inRecall: false,
    topic: null,
    timetable: [],
    aside: [],
    keys: new Set(),
    headed,
    hasMealsBelow: true,
    dress: dressOf(lines, heads),
    opener: first ? openerOf(lines.slice(0, top), first) : undefined,
    menusBy: menusBy(lines),
  };
}

/** Sorts lines under their days and meals, and sets aside totals and whatever is no part of the plan. */
export function outlineOf(lines: Line[]): Outline {
  const kinds = lines.map(kindsHeaded);
  const heads = lines.map((line, at) => {
    const heading = kinds[at]?.length ? readHeading(line) : null;
    return !!heading && isFed(heading, lines.slice(at + 1, at + 1 + LOOKAHEAD));
  });
  const lastMeal = heads.lastIndexOf(true);
  const place = placeAbove(lines, heads, new Set(flattened(kinds)));
  const { outline } = place;
  const headerTexts = new Set<string>();
  lines.forEach((line, at) => {
    place.hasMealsBelow = at < lastMeal;
    const ahead = lines.slice(at + 1, at + 1 + LOOKAHEAD);
    if (
      takeTimetable(place, line, ahead[0]) ||
      takeWeek(place, line) ||
      takeDay(place, line, ahead) ||
      takeAmendment(place, line) ||
      takeMeal(place, line, ahead) ||
      takeTotals(place, line, lines.slice(at + 1, at + 1 + GROUPS.length))
    )
      return;
    if (!has(line.terms, 'meal')) place.topic = line;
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
          withoutPreamble(withoutFalseStart(outline.sections)),
          outline.header,
        ),
      );
  sections.forEach(markCarbSum);
  giveTimes(sections, place.timetable);
  markTail(sections, place.dress);
  return { ...outline, sections };
}
