import { GROUPS } from '../../../core/schemas/basics.schema';
import { holdsAmount, listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { onFrom, upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, isMark, only } from '../words/terms';

import { takeAmendment } from './amendments';
import { menusBy } from './dayTitles';
import {
  withCentredNamesDoubted,
  withoutPreamble,
  withSnacksShared,
} from './extras';
import { readHeading } from './heading';
import { LONGEST_NAME, LONGEST_TITLE, type Outline, type Place } from './place';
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

/** "Bir porsiyon meyve ölçüleri" */
function titlesOnePortion({ terms }: Line): boolean {
  return (
    is(upTo(terms, isMark).slice(-1)[0], 'section') &&
    only(terms, 'number').every(({ value }) => value === 1)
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
    (holdsAmount(words) && !titlesOnePortion(line)) ||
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
  // Right under a heading, "Yiyecekler:" opens the meal's own foods.
  if (
    !first &&
    next &&
    listsFood(next.terms) &&
    !has(next.terms, 'verb', 'meal', 'relative')
  )
    return false;
  const title = onFrom(words, term => is(term, 'section'));
  return title.length > 0 && !has(title, 'food', 'verb', 'not', 'free');
}

/** The kinds of meal that a line is a proper heading of. */
function kindsHeaded(line: Line): MealKind[] {
  const heading = line.isRemark ? null : readHeading(line);
  return heading?.form === 'title' || heading?.form === 'row'
    ? heading.sittings.map(({ kind }) => kind)
    : [];
}

/** The title just above the first meal may show the meals to be a food diary or a shopping list. */
function isSomethingElse({ outline, inRecall }: Place): boolean {
  const title = outline.header[outline.header.length - 1];
  return (
    !!title &&
    wordsIn(title.terms).length <= LONGEST_NAME &&
    !has(title.terms, 'food', 'verb', 'not') &&
    ((inRecall && has(title.terms, 'recall')) || hints(title.text, 'shopping'))
  );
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
    headed: new Set(kinds.flat()),
    headingsLeft: kinds.flat().length,
    menusBy: menusBy(lines),
  };
  const headerTexts = new Set<string>();
  lines.forEach((line, at) => {
    place.headingsLeft -= kinds[at]?.length ?? 0;
    const ahead = lines.slice(at + 1, at + 4);
    if (
      takeWeek(place, line) ||
      takeDay(place, line, ahead) ||
      takeAmendment(place, line) ||
      takeMeal(place, line, ahead) ||
      takeTotals(place, line, lines.slice(at + 1, at + 1 + GROUPS.length))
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
  const sections = isSomethingElse(place)
    ? []
    : withSnacksShared(
        withCentredNamesDoubted(
          withoutPreamble(outline.sections),
          outline.header,
        ),
      );
  markTail(sections);
  return { ...outline, sections };
}
