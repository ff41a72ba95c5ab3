import type { Box } from '../../types/recognition.type';

import { areSetInRows, cardsAcross } from './cards';
import { boundsOf } from './geometry';
import {
  areTitlesOver,
  dealt,
  findColumns,
  findGutters,
  sidesOf,
} from './gutters';
import { labelledRows } from './labelledRows';
import { areLabels, areTitles, namesFood, opensSection } from './labels';
import { gridLines, isGrid } from './openGrid';
import { stepsBack } from './order';
import { findPageColumn, partsMeals } from './pageColumns';
import { inRows, type Phrase } from './phrases';
import type { Line } from './sourceLine';
import { tableLines } from './table';
import { unwrapped } from './wrapping';

/** `margin` is where lines have to wrap, and `rules` are the page's level ones. */
export type Setting = { textHeight: number; margin: number; rules: Box[] };

/** Orders print that has no frame around it, by the empty space in it. */
export function flowLines(phrases: Phrase[], setting: Setting): Line[] {
  const rows = inRows(phrases);
  const gutters = findGutters(rows, setting.textHeight);
  const betweenMeals = gutters.find(partsMeals);
  const gutter = betweenMeals ?? gutters[0];
  if (!gutter) return unwrapped(phrases, setting.margin);

  const { columns, rows: tabled } = findColumns(gutter, setting.textHeight);
  const split =
    betweenMeals?.x ??
    (isGrid(tabled, columns) ? null : findPageColumn(gutter, tabled, columns));
  const titles = rows.filter(
    (row, at) =>
      rows[at + 1] === tabled[0] &&
      isGrid(tabled, columns) &&
      areTitlesOver(row, columns),
  );
  const block = split === null ? [...titles, ...tabled] : gutter.rows;
  const isParted =
    split === null
      ? block.length > 0
      : sidesOf(block.flat(), split).every(side => side.length > 0);
  if (!isParted) return unwrapped(phrases, setting.margin);
  const start = rows.findIndex(row => block.includes(row));
  return [
    ...flowLines(rows.slice(0, start).flat(), setting),
    ...(split === null
      ? openTableLines(block, columns, setting)
      : columnLines(block.flat(), split, setting)),
    ...flowLines(
      rows
        .slice(start)
        .filter(row => !block.includes(row))
        .flat(),
      setting,
    ),
  ];
}

function columnLines(phrases: Phrase[], x: number, setting: Setting): Line[] {
  const sides = sidesOf(phrases, x);
  const [left, right] = sides;
  const margin = Math.max(boundsOf(left).right, x - 2 * setting.textHeight);
  const read = (part: Phrase[], side: number): Line[] =>
    flowLines(part, side === 0 ? { ...setting, margin } : setting);
  const down = sides.flatMap(read);

  // Meals set out as cards run across the page instead, which their order or their alignment shows.
  const cards = cardsAcross(sides, setting.textHeight);
  const opening = inRows(right)
    .flat()
    .find(phrase => opensSection(phrase) || namesFood(phrase));
  if (!opening || !opensSection(opening)) return down;
  const across = cards.flatMap(card => read(card.phrases, card.side));
  const gain = stepsBack(down) - stepsBack(across);
  return gain > 0 || (gain === 0 && areSetInRows(cards, setting.textHeight))
    ? across
    : down;
}

function openTableLines(
  rows: Phrase[][],
  columns: Box[],
  { textHeight, margin, rules }: Setting,
): Line[] {
  if (isGrid(rows, columns)) return gridLines(rows, columns, textHeight);
  const head = rows.slice(0, 1).filter(areTitles);
  const [first = [], ...others] = dealt(
    rows.slice(head.length).flat(),
    columns,
  );
  const parted = areLabels(first)
    ? [...head, ...labelledRows(first, others.flat(), rules, textHeight)]
    : rows;
  const margins = [...columns.slice(0, -1).map(({ right }) => right), margin];
  return tableLines(
    parted.map(row =>
      dealt(row, columns).map((phrases, index) => ({
        phrases,
        margin: margins[index] ?? margin,
      })),
    ),
  );
}
