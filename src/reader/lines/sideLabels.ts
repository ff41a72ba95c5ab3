import { fold } from '../../../core/helpers/text.helper';
import { cutBefore } from '../runs';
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
      (isTime(label) && !has(below.terms, 'meal')) ||
      END_OF_NAME.test(fold(label.text.trim()));
    if (!goesUp) return;
    const parts = [cutOut(line, 0, gap.start), label, cutOut(line, gap.start)];
    moved[at] = reworded(line, joinUp(parts, ' '));
    moved[at + 1] = reworded(below, cutOut(below, end.start));
  });
  return moved;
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
export function withSideLabelsWhole(lines: Line[]): Line[] {
  if (!lines.some(({ terms }) => has(terms, 'cell'))) return lines;
  return cutBefore(withLabelsWhole(lines), line => line.followsGap).flatMap(
    withLabelOnTop,
  );
}
