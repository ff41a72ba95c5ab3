import { listsFood } from '../counts/amounts';
import { type Line, wordsIn, outsideBrackets } from '../lines/line';
import { onFrom, upTo } from '../runs';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  only,
  type Term,
  namesCountedFood,
} from '../words/terms';

import type { Section } from './heading';
import { LONGEST_TITLE } from './place';

const LONGEST_MEAL_WORD = 6;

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

/** A few words with no amount, which may be a title over the lines below. */
export function mayBeTitle(terms: Term[]): boolean {
  const words = wordsIn(outsideBrackets(terms));
  if (
    words.length > LONGEST_TITLE ||
    listsFood(terms) ||
    has(words, 'with', 'pickOne', 'option', 'or')
  )
    return false;
  if (is(terms[terms.length - 1], 'question')) return true;
  return has(words, 'food')
    ? has(words, 'remark', 'sometimes', 'section')
    : has(
        words,
        'unknown',
        'sometimes',
        'occasion',
        'relative',
        'meal',
        'am',
        'pm',
      ) && !has(words, 'verb', 'not');
}

/** "1 dilim ekmek yerine", "Meyveler" and "1 porsiyon ne kadar?" head an exchange table. */
export function headsTable(terms: Term[]): boolean {
  const words = terms.filter(term => !isMark(term));
  const last = words[words.length - 1];
  const isGroups =
    words.length === 1 && !!groupNamedBy(last) && last?.ending === 'plural';
  return (
    isGroups ||
    is(last, 'instead') ||
    !!last?.text.endsWith('yerine gecenler') ||
    (last?.text === '?' &&
      words.some(word => /^(ne|nedir|kac|what|how)$/.test(word.text)))
  );
}

/** How the meals before the last are written. */
type Style = {
  oneLine: boolean;
  hasGaps: boolean;
  defines: boolean;
  hasTitles: boolean;
};

function fromFirstFood({ lines }: Section): Line[] {
  return onFrom(lines, line => has(line.terms, 'food', 'same'));
}

function styleOf(sections: Section[]): Style {
  const later = sections.flatMap(section => fromFirstFood(section).slice(1));
  return {
    oneLine:
      sections.every(({ heading }) => heading.rest.length > 0) &&
      !later.some(line => has(line.terms, 'number') && !line.flag),
    hasGaps:
      later.filter(line => line.followsGap && listsFood(line.terms)).length >
        1 ||
      (later.every(line => line.followsGap) && later.length > 0),
    defines: sections.some(({ lines }) =>
      lines.some(line => has(line.terms.slice(1), 'colon')),
    ),
    hasTitles: later.some(line => mayBeTitle(line.terms)),
  };
}

/** "GECF" may be one more meal, misread. */
function mayBeHeading({ terms }: Line, { heading }: Section): boolean {
  const words = wordsIn(terms);
  const [{ kind = 'any' } = {}] = heading.sittings;
  if (kind === 'night') return false;
  return (
    (kind !== 'dinner' && kind !== 'snack') ||
    (words.length <= 2 &&
      words.every(word => word.text.length <= LONGEST_MEAL_WORD) &&
      has(words, 'unknown'))
  );
}

/** Whether the plan `ends` at this line, `mayEnd` there, or goes on. */
function endAt(
  line: Line,
  last: Section,
  style: Style,
): 'ends' | 'mayEnd' | null {
  const { terms } = line;
  if (line.isRemark) return null;
  if (headsTable(terms)) return 'ends';
  const isSetApart = (line.followsGap && !style.hasGaps) || style.oneLine;
  const isPartOfMeal =
    has(terms.slice(0, 3), 'or', 'option', 'pickOne', 'with', 'plus', 'day') ||
    has(terms, 'pickOne') ||
    (has(terms, 'dayWord') && has(terms, 'number'));
  if (isPartOfMeal || !(isSetApart || mayBeTitle(terms))) return null;
  const isTitle =
    !listsFood(upTo(terms, term => is(term, 'colon'))) &&
    !(listsFood(terms) && namesCountedFood(terms.slice(0, 2)));
  const isChapter =
    isSetApart ||
    (!style.hasTitles &&
      has(terms, 'occasion', 'sometimes', 'remark', 'question'));
  if (
    isTitle &&
    isChapter &&
    !mayBeHeading(
      { ...line, terms: upTo(terms, term => is(term, 'colon')) },
      last,
    )
  )
    return 'ends';
  return isTitle || (line.followsGap && !style.hasGaps) ? 'mayEnd' : null;
}

/**
 * Nothing marks where the last meal ends. Lines under it that are written unlike those of the
 * other meals are what comes after the plan: remarks, or at least doubtful.
 */
export function markTail(sections: Section[]): void {
  const earlier = sections.filter(section => fromFirstFood(section).length > 0);
  const last = earlier.pop();
  if (!last || earlier.length < 2) return;
  const style = styleOf(earlier);
  const start = last.lines.length - fromFirstFood(last).length;
  let end: ReturnType<typeof endAt> = null;
  last.lines = last.lines.map((line, at) => {
    if (at <= start || line.flag === 'changedLater') return line;
    if (end !== 'ends') end = endAt(line, last, style) ?? end;
    const isProse =
      has(line.terms, 'verb') || only(line.terms, 'unknown').length > 1;
    const isRemark =
      end === 'ends' ||
      (isProse && (style.oneLine || !!end)) ||
      (defines(line) && !style.defines);
    return {
      ...line,
      isRemark: line.isRemark || isRemark,
      flag: line.flag ?? (end && 'unclearPlace'),
    };
  });
}
