import { holdsAmount } from '../counts/amounts';
import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { isMainMeal, type MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import { isPastPlan } from './chapters';
import { type Heading, kindOf, readHeading, endsSentence } from './heading';
import { showsClock } from './minutes';
import { type Place, LONGEST_NAME } from './place';
import { isSentence } from './shapes';
import type { Sitting } from './sittings';

function isDated(terms: Term[]): boolean {
  return (
    has(terms, 'day') ||
    (showsClock(terms) && terms.some(({ text }) => /^20\d\d$/.test(text)))
  );
}

/** Nobody sets a meal at 14:32 or "Tue 14:30": on its own, such a time is a message's or a printout's. */
export function isStamp(
  { headed }: Place,
  { terms }: Line,
  { sittings: [sitting], rest }: Heading,
): boolean {
  return (
    rest.length === 0 &&
    !!sitting?.clock &&
    !sitting.key &&
    (headed.size > 1 || !!sitting.name) &&
    (sitting.clock.minutes % 5 > 0 || isDated(terms))
  );
}

/** "15 dk ara" */
export function isPause({ terms }: Line): boolean {
  const at = terms.findIndex(term => is(term, 'meal'));
  return (
    /^(ara|mola|break)$/.test(terms[at]?.text ?? '') &&
    is(terms[at - 1], 'otherUnit')
  );
}

/** Whether there is anything to eat on a heading's line, or close under it. */
export function isFed({ rest, sittings }: Heading, ahead: Line[]): boolean {
  const opensAnother = (next: Line): boolean => {
    const other = readHeading(next);
    const [sitting] = other?.sittings ?? [];
    return (
      !!sitting?.key &&
      (sitting.kind !== sittings[0]?.kind ||
        !!sitting.clock ||
        next.followsGap ||
        other?.rest.length === 0)
    );
  };
  const below = upTo(
    ahead,
    (next, at) =>
      opensAnother(next) ||
      (at > 0 && next.followsGap && !ahead[0]?.followsGap),
  );
  return [rest, ...below.map(({ terms }) => terms)].some(
    terms =>
      namesCountedFood(terms) ||
      has(terms, 'same', 'unit', 'option') ||
      (holdsAmount(terms.slice(0, 2)) && !showsClock(terms)),
  );
}

/** "Gece hipoglisemisi", or over the whole list, "Gece çalışanlar için diyet". */
function titlesText(
  { outline, headed }: Place,
  { terms, text }: Line,
  kind: MealKind,
): boolean {
  const words = upTo(
    onFrom(terms, term => !isMark(term)),
    term => is(term, 'open', 'dash', 'colon', 'comma', 'number'),
  );
  if (words.length < 2) return false;
  const isOnTop = outline.sections.length === 0 && headed.has('breakfast');
  return (
    (isOnTop && kind === 'night' && has(words, 'unknown')) ||
    hints(noteOf(words, text).join(), 'lesson')
  );
}

/** A whole sentence with no food right under it: "Gece 02.00'de sindirim yavaşlar." */
function isStatement(
  { dress }: Place,
  { terms }: Line,
  next: Line | undefined,
): boolean {
  if (!is(terms[terms.length - 1], 'stop')) return false;
  const isClose = next && (!next.followsGap || dress.rows.has('gap'));
  return (
    only(outsideBrackets(terms), 'unknown', 'verb').length >
      Number(!endsSentence(terms) || terms.length <= LONGEST_NAME + 1) &&
    !has(terms, 'same', 'unit', 'option', 'pickOne') &&
    !(
      isClose &&
      (isSentence(next)
        ? namesCountedFood(next.terms)
        : has(next.terms, 'food')) &&
      !has(next.terms, 'question')
    )
  );
}

/** After the last meal, "Egzersiz öncesi" over "Şekeriniz düşükse …". */
function titlesPrecaution(
  { hasMealsBelow }: Place,
  { kind, key, clock }: Sitting,
  next: Line | undefined,
): boolean {
  return (
    !hasMealsBelow &&
    kind === 'snack' &&
    !clock &&
    /^(egzersiz|spor|yuruyus)/.test(key) &&
    has(next?.terms.slice(0, 2) ?? [], 'health')
  );
}

/** "Sabah açlık 07:45", or any time under "İnsülin saatleri". */
function timesSomethingElse({ topic }: Place, { terms }: Line): boolean {
  return (
    has(
      outsideBrackets(terms),
      'unknown',
      'otherUnit',
      'health',
      'section',
      'day',
    ) ||
    (!!topic && !namesCountedFood(topic.terms) && hints(topic.text, 'care'))
  );
}

/** Among a plan's headings, a line may name a meal or a time to talk of something else. */
export function isAboutElse(
  place: Place,
  line: Line,
  heading: Heading,
  ahead: Line[],
): boolean {
  const [sitting] = heading.sittings;
  if (!sitting || place.headed.size < 2) return false;
  if (heading.rest.length > 0 && isPastPlan(place) && !isFed(heading, ahead))
    return true;
  const named = ahead[0] && readHeading(ahead[0])?.sittings[0];
  // A time may stand over its meal's name.
  if (
    has(line.terms, 'food') ||
    (!sitting.name &&
      heading.rest.length === 0 &&
      named &&
      named.key &&
      !named.clock)
  )
    return false;
  return (
    isStatement(place, line, ahead[0]) ||
    titlesPrecaution(place, sitting, ahead[0]) ||
    (sitting.clock
      ? !isFed(heading, ahead) && timesSomethingElse(place, line)
      : titlesText(place, line, sitting.kind))
  );
}

/** With nothing under it, "İki öğün arası 3 saat" is a remark. */
export function headsNothing(
  { terms }: Line,
  { sittings: [sitting] }: Heading,
  next: Line | undefined,
): boolean {
  return (
    !sitting?.clock &&
    !has(terms, 'food', 'same') &&
    !is(wordsIn(terms)[0], 'meal', 'ordinal') &&
    (!next || !!readHeading(next)?.sittings[0]?.name)
  );
}

/** Right under "Akşam", "Öğle seçeneklerinden biri" points back to lunch. */
export function pointsBack(
  { section, outline }: Place,
  { terms }: Line,
  { sittings: [sitting] }: Heading,
): boolean {
  return (
    section?.lines.length === 0 &&
    isMainMeal(kindOf(section)) &&
    terms.length > 1 &&
    (!has(terms, 'number', 'food', 'colon') ||
      has(
        upTo(terms, term => isMark(term) || is(term, 'food')),
        'same',
      )) &&
    outline.sections
      .slice(-4, -1)
      .some(
        above =>
          above.days === section.days &&
          kindOf(above) === sitting?.kind &&
          isMainMeal(sitting.kind),
      )
  );
}
