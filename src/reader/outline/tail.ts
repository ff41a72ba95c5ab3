import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { onFrom } from '../runs';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, namesCountedFood } from '../words/terms';

import { type Dress, looksLikeHeading, prominenceOf } from './dress';
import { kindOf, type Section } from './heading';
import { showsClock } from './minutes';
import {
  continuesMeal,
  defines,
  isMeasured,
  isProse,
  isSentence,
  isSignOff,
  opensAsAdvice,
} from './shapes';
import {
  explainsPortion,
  headsTable,
  mayBeTitle,
  titleIn,
  titlesRecipe,
} from './titles';

const LONGEST_MEAL_WORD = 6;
/** In lines. */
const LONGEST_MEAL = 200;
const LONGEST_RECIPE = 16;
/** Enough meals to tell a list's habits by. */
const SAMPLE = 50;
const FEWEST_AT_DINNER = 3;

/** How the meals before the last are written. */
type Style = {
  oneLine: boolean;
  hasGaps: boolean;
  hasSentences: boolean;
  defines: boolean;
};

function fromFirstFood({ lines }: Section): Line[] {
  return onFrom(lines, line => has(line.terms, 'food', 'same'));
}

function styleOf(sections: Section[]): Style {
  const later = sections.flatMap(section => fromFirstFood(section).slice(1));
  const foods = later.filter(line => has(line.terms, 'food'));
  const gaps = foods.filter(line => line.followsGap && listsFood(line.terms));
  return {
    oneLine:
      sections.every(({ heading }) => heading.rest.length > 0) &&
      !later.some(line => has(line.terms, 'number') && !line.flag),
    hasGaps:
      gaps.length > 1 ||
      sections.every(
        ({ heading, lines }) =>
          heading.rest.length === 0 && lines.every(line => line.followsGap),
      ) ||
      (foods.length > 0 && foods.every(line => line.followsGap)),
    hasSentences:
      sections.filter(section =>
        fromFirstFood(section).slice(0, 1).some(isSentence),
      ).length *
        3 >=
      sections.length * 2,
    defines: sections.some(({ lines }) =>
      lines.some(line => has(line.terms.slice(1), 'colon')),
    ),
  };
}

/** Not "GECF" or "Yemekten sonra", which may be one more meal, nor the foot of a page. */
function titlesChapter(
  { terms, text }: Line,
  last: Section,
  isProminent: boolean,
): boolean {
  const title = titleIn(terms);
  const isFood =
    listsFood(title) ||
    (!isProminent &&
      is(title[title.length - 1], 'food') &&
      !has(title, 'unknown') &&
      (!groupNamedBy(title[0]) || listsFood(terms)));
  if (isFood || hints(text, 'page') || title.every(term => is(term, 'number')))
    return false;
  const mayBeMeal =
    has(title, 'relative', 'habit') ||
    (showsClock(terms) && !has(terms, 'verb', 'not', 'code')) ||
    (title.length <= (isProminent && !has(title, 'meal') ? 1 : 2) &&
      title.every(
        word =>
          is(word, 'unknown', 'meal') && word.text.length <= LONGEST_MEAL_WORD,
      ));
  return kindOf(last) === 'night' || !mayBeMeal;
}

/** "PROTEİN", over a line that starts as a row does. */
function mayBeCourse({ terms }: Line, next: Line | undefined): boolean {
  return titleIn(terms).length === 1 && !!next && isMeasured(next);
}

/** A page's head or foot has a gap under it too, and the meal goes on there. */
function partsPages({ terms }: Line, next: Line | undefined): boolean {
  return (
    !!next?.followsGap &&
    isMeasured(next) &&
    !has(terms, 'colon', 'question', 'sometimes')
  );
}

/** A last snack may be one food, but a day is not over before it has a dinner of several. */
function completesDay(last: Section, lines: Line[]): boolean {
  const foods = lines.flatMap(({ terms }) =>
    terms.filter(term => namesCountedFood([term])),
  );
  return (
    ['night', 'snack'].includes(kindOf(last)) ||
    (['dinner', 'any'].includes(kindOf(last)) &&
      foods.length >= FEWEST_AT_DINNER)
  );
}

/**
 * Nothing marks where the last meal ends. From the first line that stands apart from it, foods are
 * flagged. From a chapter's title, once the day is complete, they are only remarks.
 */
export function markTail(sections: Section[], dress: Dress): void {
  const earlier = sections.filter(section => fromFirstFood(section).length > 0);
  const last = earlier.pop();
  if (!last || earlier.length < 2) return;
  const { lines } = last;
  const start = lines.length - fromFirstFood(last).length;
  if (start === lines.length - 1) return;
  const style = styleOf(earlier.slice(-SAMPLE));
  const candidates = [...lines.slice(0, LONGEST_MEAL).entries()].filter(
    ([at, line]) =>
      at > start &&
      !line.isRemark &&
      (!continuesMeal(line) || headsTable(line.terms)),
  );
  const firstThat = (test: (line: Line, at: number) => boolean): number =>
    candidates.find(([at, line]) => test(line, at))?.[0] ?? lines.length;
  const followsGap = (line: Line): boolean => line.followsGap && !style.hasGaps;
  const isStrange = ({ terms }: Line): boolean =>
    (has(terms, 'unknown') ||
      (has(terms, 'group') && listsFood(lines[start]?.terms ?? []))) &&
    !has(terms, 'number', 'open');

  const gap = firstThat(followsGap);
  const asideAt = lines.findIndex(
    (line, at) => at > start && line.isRemark && followsGap(line),
  );
  const doubt = firstThat(
    (line, at) =>
      followsGap(line) ||
      (asideAt > 0 && at > asideAt) ||
      mayBeTitle(line.terms) ||
      isStrange(line) ||
      (!style.hasSentences &&
        isSentence(line) &&
        has(line.terms, 'verb') &&
        !isMeasured(line)) ||
      (has(line.terms, 'habit') && !listsFood(line.terms)),
  );
  const prominence = (line: Line): number =>
    prominenceOf(line, dress) + Number(style.oneLine);
  const standsApart = (line: Line): boolean =>
    followsGap(line) || style.oneLine || looksLikeHeading(line, dress);
  const chapter = firstThat(
    (line, at) =>
      standsApart(line) &&
      titlesChapter(line, last, false) &&
      (style.hasGaps || !partsPages(line, lines[at + 1])),
  );
  const end = Math.min(
    firstThat(
      (line, at) =>
        headsTable(line.terms) ||
        (standsApart(line) &&
          ((explainsPortion(line) && !style.defines) ||
            titlesRecipe(lines.slice(at, at + LONGEST_RECIPE)) ||
            (prominence(line) > 1 &&
              titlesChapter(line, last, true) &&
              !mayBeCourse(line, lines[at + 1])))),
    ),
    completesDay(last, lines.slice(0, chapter)) ? chapter : lines.length,
  );
  last.lines = lines.map((line, at) => {
    if (at <= start || line.flag === 'changedLater') return line;
    const isRemark =
      at >= end ||
      (isProse(line) &&
        (style.oneLine ||
          (at >= doubt &&
            (at >= gap ||
              !(
                isMeasured(line) ||
                (groupNamedBy(line.terms[0]) &&
                  is(line.terms[1], 'group') &&
                  listsFood(line.terms))
              ))))) ||
      (at >= gap && opensAsAdvice(line)) ||
      (isSignOff(line) && !style.hasSentences) ||
      (defines(line) && !style.defines);
    return {
      ...line,
      isRemark: line.isRemark || isRemark,
      flag: line.flag ?? (at >= doubt ? 'unclearPlace' : null),
    };
  });
}
