import { fold } from '../../../core/helpers/text.helper';
import { listsFood } from '../counts/amounts';
import { cutBefore } from '../runs';
import { type MealKind } from '../vocabulary/calendar';
import { has, is, only } from '../words/terms';

import { isTime } from './cells';
import { cutOut, joinUp, type Line, lineOf, reworded } from './line';

const END_OF_NAME = /^(kahvaltisi|yemegi|ogun|ogunu)$/;

/** In a narrow first column, a meal's time or the rest of its name stands on the next line. This moves it up. */
function withLabelsWhole(lines: Line[]): Line[] {
  const moved = [...lines];
  lines.forEach((line, at) => {
    const [below, [meal]] = [lines[at + 1], line.terms];
    if (!below || !is(meal, 'meal') || moved[at] !== line) return;
    const [gap] = only(line.terms.slice(0, 3), 'cell');
    const [end] = only(below.terms.slice(1, 6), 'cell');
    if (!gap || !end || isTime(lineOf(cutOut(line, meal.end)))) return;
    const label = lineOf(cutOut(below, 0, end.start));
    const goesUp =
      (isTime(label) &&
        !has(below.terms, 'meal') &&
        !/\d['’][dt]/i.test(label.text)) ||
      END_OF_NAME.test(fold(label.text.trim()));
    if (!goesUp) return;
    const parts = [cutOut(line, 0, gap.start), label, cutOut(line, gap.start)];
    moved[at] = reworded(line, joinUp(parts, ' '));
    moved[at + 1] = reworded(below, cutOut(below, end.start));
  });
  return moved;
}

/** The hours at which a time under a main meal's name is its own, and no snack's. */
const USUAL_HOURS: Partial<Record<MealKind, RegExp>> = {
  breakfast: /^0?[6-8][:.]\d\d$/,
  lunch: /^1[23][:.]\d\d$/,
  dinner: /^1[89][:.]\d\d$/,
};

/** The same where only a space parts the columns: "SABAH 1 yumurta," over "08:00 2 dilim ekmek". */
function withTimesMovedUp(lines: Line[]): Line[] {
  const moved = [...lines];
  lines.forEach((line, at) => {
    const [meal, below] = [line.terms[0], lines[at + 1]];
    const [first, second, third] = below?.terms ?? [];
    const [time, end = 0] =
      is(first, 'open') && is(third, 'close')
        ? [second, third.end]
        : [first, first?.end];
    if (
      !is(meal, 'meal') ||
      !below ||
      !time ||
      !USUAL_HOURS[meal.meal]?.test(time.text) ||
      !listsFood(line.terms) ||
      /\d[:.]\d\d/.test(line.text) ||
      has(below.terms, 'cell', 'colon', 'meal')
    )
      return;
    const parts = [
      cutOut(line, 0, meal.end),
      cutOut(below, 0, end),
      cutOut(line, meal.end),
    ];
    moved[at] = reworded(line, joinUp(parts, ' '));
    moved[at + 1] = reworded(below, cutOut(below, end));
  });
  return moved.filter(
    ({ terms }, at) => terms.length > 0 || moved[at] === lines[at],
  );
}

/** A meal's name may be centred beside its lines. Where gaps or rules part the meals, it moves to the top of its own. */
function withLabelOnTop(block: Line[]): Line[] {
  const [named, ...others] = block.filter(({ terms }) => !is(terms[0], 'cell'));
  const [top] = block;
  if (
    !top ||
    !named ||
    named === top ||
    others.length > 0 ||
    !is(named.terms[0], 'meal') ||
    !has(top.terms, 'food')
  )
    return block;
  const [gap] = only(named.terms, 'cell');
  if (!gap) return block;
  const label = {
    ...reworded(named, cutOut(named, 0, gap.start)),
    followsGap: true,
  };
  const rest = lineOf(cutOut(named, gap.start), { flag: named.flag });
  return [
    label,
    ...block.map(line =>
      line === named ? rest : { ...line, followsGap: false },
    ),
  ];
}

/** Gives each meal's name, in a column to the left of its foods, whole and before them. */
export function withSideLabelsWhole(written: Line[]): Line[] {
  const lines = withTimesMovedUp(written);
  if (!lines.some(({ terms }) => has(terms, 'cell'))) return lines;
  return cutBefore(withLabelsWhole(lines), line => line.followsGap).flatMap(
    withLabelOnTop,
  );
}
