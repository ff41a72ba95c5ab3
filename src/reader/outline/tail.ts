import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import { onFrom, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
} from '../words/terms';

import { showsClock } from './clock';
import { type Dress, looksLikeHeading, prominenceOf } from './dress';
import { kindOf, type Section } from './heading';
import { headsTable, mayBeTitle, titleIn } from './titles';

const LONGEST_MEAL_WORD = 6;
const LONGEST_RECIPE = 16;
const FEWEST_AT_DINNER = 3;

/** "1 ekmek = 1 ince dilim" */
function defines({ terms }: Line): boolean {
  if (terms.some(term => term.text === '=') && only(terms, 'food').length > 1)
    return true;
  const [first, ...others] = terms.slice(
    terms.findIndex(term => !isMark(term)),
  );
  const sign = others.slice(0, 4).findIndex(term => is(term, 'colon'));
  return (
    is(first, 'number') &&
    first.value === 1 &&
    others.slice(0, Math.max(0, sign)).some(groupNamedBy)
  );
}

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
      (sections.every(
        ({ lines }) =>
          lines[0]?.followsGap && lines.every(line => line.followsGap),
      ) &&
        sections.every(({ heading }) => heading.rest.length === 0)) ||
      (foods.length > 0 && foods.every(line => line.followsGap)),
    hasSentences: sections.every(section =>
      fromFirstFood(section).slice(0, 1).some(isSentence),
    ),
    defines: sections.some(({ lines }) =>
      lines.some(line => has(line.terms.slice(1), 'colon')),
    ),
  };
}

/** "Veya …", "Yanında …", "Salı: …", "Haftada 2 gün: …". */
function continuesMeal({ terms }: Line): boolean {
  return (
    has(terms.slice(0, 3), 'or', 'option') ||
    has(terms.slice(0, 1), 'with', 'plus') ||
    (has(terms.slice(0, 3), 'with', 'day') && !has(terms, 'verb')) ||
    has(terms, 'pickOne') ||
    (has(terms, 'dayWord') && has(terms, 'number') && !has(terms, 'verb'))
  );
}

/** It starts as a row does, whatever it goes on to say. */
function isMeasured({ terms }: Line): boolean {
  const [first, second] = wordsIn(terms.slice(0, 4));
  return (
    is(first, 'number') &&
    is(second, 'unit', 'size', 'food') &&
    !has(outsideBrackets(terms), 'verb')
  );
}

/** A case or a habit comes before its amount: "Çok acıkırsan 1 ayran", "Regl döneminde 1 meyve". */
function opensAsAdvice(line: Line): boolean {
  const lead = upTo(line.terms, term => is(term, 'number'));
  return (
    !continuesMeal(line) &&
    (has(lead, 'sometimes', 'occasion', 'dayWord', 'health') ||
      (is(wordsIn(outsideBrackets(line.terms)).pop(), 'not') &&
        !isMeasured(line)) ||
      (!has(lead, 'relative', 'meal', 'colon') &&
        lead.some(
          term => is(term, 'unknown') && /[iu]nd[ae]$/.test(term.text),
        )))
  );
}

function isProse({ terms }: Line): boolean {
  return (
    has(terms, 'verb') ||
    (only(terms, 'unknown').length > 1 &&
      !is(terms[0], 'number') &&
      !(has(terms, 'unit') && has(terms.slice(-1), 'close', 'unit')))
  );
}

function isSentence({ terms }: Line): boolean {
  return terms.length > 3 && is(terms[terms.length - 1], 'stop');
}

/** A sentence that neither measures anything nor counts a known food: "13 kayıt listelendi." */
function isSignOff(line: Line): boolean {
  const foods = only(line.terms, 'food').filter(term => !term.doubtful);
  const counts = only(line.terms, 'number').some(({ text }) => /\d/.test(text));
  return (
    isSentence(line) &&
    !(namesCountedFood(foods) && (counts || has(line.terms, 'unit', 'size'))) &&
    !(has(line.terms, 'unit') && has(line.terms, 'number')) &&
    (!namesCountedFood(foods) || has(line.terms, 'verb'))
  );
}

/** "1 porsiyon meyve:" and "Each of these counts as one fruit" lead into a table. */
function explainsPortion({ terms }: Line): boolean {
  const words = outsideBrackets(terms);
  return (
    only(terms, 'number').some(({ value }) => value === 1) &&
    terms.some(groupNamedBy) &&
    (has(words, 'equals') ||
      is(words[words.length - 1], 'colon') ||
      (has(words, 'group') && !has(words, 'number')))
  );
}

/** A dish's name over its ingredients, with a word on how it is made or how much it makes. */
function titlesRecipe([title, ...below]: Line[]): boolean {
  const recipe = upTo(below, line => line.followsGap);
  return (
    !!title &&
    !listsFood(titleIn(title.terms)) &&
    recipe.filter(line => listsFood(line.terms)).length > 1 &&
    [title, ...recipe].some(
      line =>
        (line === title || !listsFood(line.terms)) &&
        hints(line.text, 'cooking'),
    )
  );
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
    (title.length <= 2 &&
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
  const style = styleOf(earlier);
  const { lines } = last;
  const start = lines.length - fromFirstFood(last).length;
  const firstThat = (test: (line: Line, at: number) => boolean): number =>
    upTo(
      lines,
      (line, at) =>
        at > start && !line.isRemark && !continuesMeal(line) && test(line, at),
    ).length;
  const followsGap = (line: Line): boolean => line.followsGap && !style.hasGaps;
  const isStrange = ({ terms }: Line): boolean =>
    (has(terms, 'unknown') ||
      (has(terms, 'group') && listsFood(lines[start]?.terms ?? []))) &&
    !has(terms, 'number', 'open');

  const gap = firstThat(followsGap);
  const doubt = firstThat(
    line =>
      followsGap(line) ||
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
        (style.oneLine || (at >= doubt && (at >= gap || !isMeasured(line))))) ||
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
