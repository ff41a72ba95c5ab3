import type { Box } from '../../types/recognition.type';

import { boundsOf, centreX, centreY, runsOf } from './geometry';
import {
  isHeading,
  isInBrackets,
  isWholeRow,
  namesOneMeal,
  namesTime,
} from './labels';
import { inRows, joined, type Phrase, textOf } from './phrases';

/** What leaving a line above the first label costs, in text heights of misalignment. */
const [UNLABELLED_LINE, UNLABELLED_FOOD] = [0.3, 1];

type Parting = { rows: Phrase[][]; cost: number };

/**
 * Parts a table without a frame into rows, one for each label of its first
 * column. Labels stand level with the top of their rows, or with the middle.
 */
export function labelledRows(
  labels: Phrase[],
  contents: Phrase[],
  rules: Box[],
  textHeight: number,
): Phrase[][] {
  const cells = labelCells(labels, textHeight);
  const lines = inRows(contents);
  const boxes = lines.map(boundsOf);
  // A rule that stops short of the labels only parts the foods of one meal.
  const floors = rules.filter(({ left }) => left < centreX(boundsOf(labels)));
  const breaks = boxes.map((box, index) =>
    breakAbove(box, boxes[index - 1], floors, textHeight),
  );

  function part(anchor: (box: Box) => number): Parting {
    const rows: Phrase[][] = [];
    let end = lines.length;
    let cost = 0;
    for (const cell of [...cells].reverse()) {
      const label = boundsOf(cell);
      const bottom = boxes[end - 1]?.bottom ?? -Infinity;
      const costs = boxes
        .slice(0, end)
        .map(
          (box, index) =>
            Math.abs(anchor({ ...box, bottom }) - anchor(label)) / textHeight -
            (breaks[index] ?? 0),
        );
      const start =
        bottom > label.top ? costs.indexOf(Math.min(...costs)) : end;
      rows.unshift([...cell, ...lines.slice(start, end).flat()]);
      cost += costs[start] ?? 1;
      end = start;
    }
    const head = end > 0 ? [lines.slice(0, end).flat()] : [];
    return {
      rows: [...head, ...rows],
      cost:
        cost +
        end * UNLABELLED_LINE +
        head.flat().filter(isWholeRow).length * UNLABELLED_FOOD,
    };
  }

  const [atTop, inMiddle] = [part(box => box.top), part(centreY)];
  return (inMiddle.cost < atTop.cost ? inMiddle : atTop).rows;
}

/** A label can take several lines: a meal's name over its time. */
function labelCells(labels: Phrase[], textHeight: number): Phrase[][] {
  return runsOf(inRows(labels).map(joined), (line, cell) => {
    const isNear = line.box.top - boundsOf(cell).bottom < textHeight;
    const repeats = (test: typeof isHeading): boolean =>
      test(line) && cell.some(test);
    if (isNear && isInBrackets(joined(cell)) && textOf(line).includes(')'))
      return true;
    return (
      isNear &&
      !repeats(text => textOf(text).endsWith(':')) &&
      !repeats(namesTime) &&
      (!repeats(isHeading) || namesOneMeal(joined([...cell, line])))
    );
  });
}

/** How much the space above a line looks like the start of a row. */
function breakAbove(
  line: Box,
  above: Box | undefined,
  rules: Box[],
  textHeight: number,
): number {
  if (!above) return 1;
  const isRuled = rules.some(
    rule => centreY(rule) > centreY(above) && centreY(rule) < centreY(line),
  );
  return isRuled
    ? 2
    : Math.min(1.5, (centreY(line) - centreY(above)) / textHeight - 1);
}
