import type { Box } from '../../types/recognition.type';

import { boundsOf, heightOf, median, overlapX, shareOf } from './geometry';
import { dealt, type Gutter, sidesOf } from './gutters';
import {
  areLabels,
  isFigure,
  isHeading,
  isWholeRow,
  namesFood,
  namesTime,
  opensWithAmount,
} from './labels';
import { inRows, type Phrase, textOf } from './phrases';

/** Whether each side of a gutter holds meals of its own, with their foods under their names. */
export function partsMeals({ x, rows }: Gutter): boolean {
  return sidesOf(rows.flat(), x).every(isRunningText);
}

function isRunningText(side: Phrase[]): boolean {
  const headings = side.filter(isHeading);
  const foods = side.filter(namesFood);
  return (
    headings.length > 0 &&
    headings.every(({ box }) =>
      foods.some(food => overlapX(box, food.box) > 0),
    ) &&
    shareOf(
      inRows(side.filter(phrase => !isFigure(phrase))),
      row => row.length === 1,
    ) > 0.75
  );
}

/** Where a second column of running text starts; null if the rows are a table's. */
export function findPageColumn(
  gutter: Gutter,
  rows: Phrase[][],
  columns: Box[],
): number | null {
  const [first = [], ...others] = dealt(rows.flat(), columns);
  // Headings set in the middle of the page stand over the amounts.
  if (!others.flat().some(namesFood) && others.flat().some(opensWithAmount))
    return null;

  // A form has a meal's time out to the right of its name.
  const isTimed = ([name, time, ...rest]: Phrase[]): boolean =>
    !!name &&
    !!time &&
    rest.length === 0 &&
    isHeading(name) &&
    /^(saat|time)\b/i.test(textOf(time)) &&
    namesTime(time);
  if (rows.some(isTimed) && !others.flat().some(isHeading)) return null;

  const isLabelled = areLabels(first);
  // Beside a column of labels, the top cell may name a day or a meal too.
  const headed = others.find((column, at) =>
    isLabelled
      ? !others.slice(0, at).every(areLabels) &&
        areLabels(column) &&
        column.slice(1).some(isHeading)
      : column.some(isHeading),
  );
  if (!headed)
    return isLabelled || goTogether(rows, gutter.x) ? null : gutter.x;
  // Lines above and below these rows may start a little further left.
  const { left } = boundsOf(headed);
  const x =
    left -
    Math.min(
      2 * median(headed.map(({ box }) => heightOf(box))),
      (left - boundsOf(first).left) / 4,
    );
  // A long heading of the first column only reaches into the second.
  return first.filter(({ box }) => box.right > x).length > first.length / 2
    ? null
    : x;
}

/** Whether what stands right of `x` belongs to the line on its left, as an amount or a count does. */
function goTogether(rows: Phrase[][], x: number): boolean {
  const pairs = rows.map(row => sidesOf(row, x));
  // In a column of running text, a meal has its foods under it.
  const lefts = pairs.map(([left]) => left).filter(left => left.length > 0);
  const headings = lefts.filter(left => left.some(isHeading));
  const standsAlone = (heading: Phrase[]): boolean =>
    ![...heading, ...(lefts[lefts.indexOf(heading) + 1] ?? [])].some(namesFood);
  if (headings.length > 1 && headings.every(standsAlone)) return true;
  if (shareOf(pairs, ([left]) => left.length > 0) <= 0.7) return false;
  // A second column runs on past the first one's headings, where a table leaves a gap.
  const besideHeadings = pairs
    .filter(([left]) => left.some(isHeading) && !left.some(isWholeRow))
    .map(([, right]) => right);
  if (besideHeadings.length > 0)
    return shareOf(besideHeadings, right => right.some(namesFood)) < 0.5;
  return !sidesOf(rows.flat(), x).every(
    side => shareOf(side, isWholeRow) > 0.5,
  );
}
