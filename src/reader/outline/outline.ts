import { holdsAmount, listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { onFrom, upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { groupNamedBy, has, is, isMark } from '../words/terms';

import { readHeading } from './heading';
import { LONGEST_TITLE, type Outline, type Place } from './place';
import { markTail } from './tail';
import { takeDay, takeWeek } from './takeDay';
import { takeMeal } from './takeMeal';
import { takeTotals } from './totals';

function isGroupTitle({ terms }: Line): boolean {
  const words = terms.filter(term => !isMark(term) && !is(term, 'ordinal'));
  const saysGroup = words.some(
    term =>
      is(term, 'group', 'section') ||
      (is(term, 'unit') && term.unit === 'exchange'),
  );
  return (
    !!groupNamedBy(words[0]) &&
    saysGroup &&
    (!holdsAmount(terms) || has(terms, 'otherUnit')) &&
    !has(terms, 'free', 'not')
  );
}

/** Before a heading or another count, "meyve değişimi" is a row that has lost its number. */
function opensTable(next: Line): boolean {
  const isCount =
    next.terms.length <= 3 &&
    next.terms.some(term => is(term, 'unit') && term.unit === 'exchange');
  return !isCount && !readHeading(next);
}

/** "Yasaklar" and "Süt değişimi" end the plan, though a meal may list its foods under such group titles. */
function endsMeal(
  line: Line,
  next: Line | undefined,
  { section, headed }: Place,
): boolean {
  if (!has(line.terms, 'section', 'recipe', 'group', 'unit')) return false;
  const words = upTo(line.terms, term => is(term, 'open')).filter(
    term => !isMark(term),
  );
  if (
    !section ||
    words.length > LONGEST_TITLE ||
    holdsAmount(words) ||
    has(words, 'pickOne')
  )
    return false;
  const [first] = section.lines;
  if (isGroupTitle(line))
    return (
      !!next &&
      opensTable(next) &&
      !!first &&
      !groupNamedBy(first.terms.find(term => !isMark(term)))
    );
  // A meal of a plan may be given as a recipe.
  if (has(words, 'recipe'))
    return (
      headed.size < 2 ||
      section.lines
        .slice(0, LONGEST_TITLE)
        .some(({ terms }) => listsFood(terms))
    );
  const title = onFrom(words, term => is(term, 'section'));
  return title.length > 0 && !has(title, 'food', 'verb', 'not', 'free');
}

function headedKinds(lines: Line[]): Set<MealKind> {
  const headings = lines
    .flatMap(line => readHeading(line) ?? [])
    .filter(({ form }) => form === 'title' || form === 'row');
  return new Set(
    headings.flatMap(({ sittings }) => sittings.map(({ kind }) => kind)),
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
    inRecall: false,
    aside: [],
    keys: new Set(),
    headed: headedKinds(lines),
  };
  const headerTexts = new Set<string>();
  lines.forEach((line, at) => {
    const ahead = lines.slice(at + 1, at + 4);
    if (
      takeWeek(place, line) ||
      takeDay(place, line, ahead) ||
      takeMeal(place, line, ahead[0]) ||
      takeTotals(place, line, ahead[0])
    )
      return;
    if (outline.sections.length === 0) {
      place.inRecall ||= has(line.terms, 'recall');
      outline.header.push(line);
      headerTexts.add(line.text.trim());
      return;
    }
    // The page's title, come again at the top of the next page, ends nothing.
    if (!headerTexts.has(line.text.trim()) && endsMeal(line, ahead[0], place))
      place.section = null;
    (place.section?.lines ?? place.aside).push(line);
  });
  markTail(outline.sections);
  return outline;
}
