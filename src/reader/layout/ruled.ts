import type { Box } from '../../types/recognition.type';

import {
  around,
  boundsOf,
  centreX,
  centreY,
  isUpright,
  overlapX,
  overlapY,
  runsOf,
} from './geometry';
import { labelledRows } from './labelledRows';
import {
  isFigure,
  isHeading,
  isLabel,
  namesDay,
  namesOneMeal,
  namesTime,
  opensSection,
} from './labels';
import { asOne, inRows, joined, type Phrase, textOf } from './phrases';
import { type Place, sharedByDays } from './sharedCells';
import type { Cell, Table } from './table';

export type RuledTable = { box: Box; phrases: Phrase[]; table: Table };

/** The tables that a page's rules draw, from the top down. */
export function findRuledTables(
  phrases: Phrase[],
  rules: Box[],
  textHeight: number,
): RuledTable[] {
  return touchingSets(rules, textHeight / 2)
    .map(frame => {
      const box = around(frame);
      const inside = phrases.filter(
        phrase =>
          overlapX(box, phrase.box) > 0 && overlapY(box, phrase.box) > 0,
      );
      return {
        box,
        phrases: inside,
        table: cellsOf(inside, frame, textHeight).flatMap(row =>
          partedByLabels(row, textHeight),
        ),
      };
    })
    .filter(
      ({ table }) => (table[0]?.length ?? 0) > 1 && !holdsWholeMeals(table),
    )
    .sort((a, b) => a.box.top - b.box.top);
}

/** Boxes that each hold a heading and its foods are columns with lines between them. */
function holdsWholeMeals(table: Table): boolean {
  const isMeal = ({ phrases }: Cell): boolean => {
    const lines = inRows(phrases).map(joined);
    return (
      lines.slice(0, 1).some(isHeading) &&
      lines.filter(line => !isLabel(line)).length > 1
    );
  };
  // A long table may leave just one row for its last page.
  const [first, ...others] = table[0] ?? [];
  const isRowOfFoods =
    (others.length > 1 ||
      (first !== undefined &&
        (first.phrases.every(isLabel) ||
          opensSection(asOne(first.phrases))))) &&
    !others.some(({ phrases }) => phrases.some(isHeading));
  return (
    (table.length === 1 && !isRowOfFoods) ||
    table.flat().filter(isMeal).length > table.flat().length / 3
  );
}

function touchingSets(rules: Box[], slack: number): Box[][] {
  let sets: Box[][] = [];
  for (const rule of rules) {
    const touched = sets.filter(set =>
      set.some(
        other =>
          overlapX(rule, other) > -slack && overlapY(rule, other) > -slack,
      ),
    );
    sets = [
      ...sets.filter(set => !touched.includes(set)),
      [rule, ...touched.flat()],
    ];
  }
  return sets;
}

/** A cell is known by the rules above it and to its left, so a merged cell is in its first row. */
function cellsOf(phrases: Phrase[], frame: Box[], textHeight: number): Table {
  const bounds = around(frame);
  const lines = frame.filter(
    rule => !phrases.some(({ box }) => underlines(rule, box, textHeight)),
  );
  const drawn = phrases.map(phrase =>
    placeOf(
      phrase,
      lines.filter(rule => passes(rule, phrase.box)),
      bounds,
    ),
  );
  const shared = sharedByDays(
    drawn,
    phrases.filter(namesDay).map(day => placeOf(day, lines, bounds)),
  );
  // Glare and shading hide stretches of rule, so a gap counts only where it merges the cell of one label.
  const walled = drawn.map(place => ({
    ...placeOf(place.phrase, lines, bounds),
    top: place.top,
  }));
  const placed = drawn.flatMap((place, at) => {
    const merged = walled[at] ?? place;
    const mates = walled
      .filter(
        ({ top, left }) =>
          Math.hypot(top - merged.top, left - merged.left) < 0.8 * textHeight,
      )
      .map(({ phrase }) => phrase);
    return (
      shared.get(place) ??
      (isOneLabel(mates) ? merged : placeOf(place.phrase, lines, bounds))
    );
  });
  const along = (edge: 'top' | 'left'): Place[][] =>
    runsOf(
      [...placed].sort((a, b) => a[edge] - b[edge]),
      (place, run) =>
        run.some(other => place[edge] - other[edge] < 0.8 * textHeight),
    );
  const columns = along('left');
  return along('top').map(row =>
    columns.map(column => {
      const places = row.filter(place => column.includes(place));
      const within = places.map(({ phrase }) => phrase);
      const { left, right } = places[0] ?? bounds;
      return {
        phrases: within,
        margin:
          right - Math.min(textHeight, Math.abs(boundsOf(within).left - left)),
      };
    }),
  );
}

function isOneLabel(cell: Phrase[]): boolean {
  return (
    isLabel(asOne(cell)) &&
    (cell.filter(isHeading).length < 2 || namesOneMeal(asOne(cell))) &&
    cell.filter(phrase => namesTime(phrase) && !/[-–]$/.test(textOf(phrase)))
      .length < 2 &&
    !cell.some(isFigure)
  );
}

/** Two meals' names that stand apart in one cell have lost the rule between their rows. */
function partedByLabels(row: Cell[], textHeight: number): Table {
  const [labels = [], ...contents] = row.map(({ phrases }) => phrases);
  const isApart = inRows(labels)
    .map(joined)
    .some(
      (line, at, lines) =>
        isHeading(line) &&
        line.box.top - (lines[at - 1] ?? line).box.bottom > 0.7 * textHeight,
    );
  if (!isApart || !labels.every(isLabel) || isOneLabel(labels)) return [row];
  return labelledRows(labels, contents.flat(), [], textHeight).map(part =>
    row.map(cell => ({
      ...cell,
      phrases: cell.phrases.filter(({ words }) =>
        words.every(word => joined(part).words.includes(word)),
      ),
    })),
  );
}

function underlines(rule: Box, text: Box, textHeight: number): boolean {
  return (
    Math.abs(rule.left - text.left) + Math.abs(rule.right - text.right) <
    textHeight / 2
  );
}

function passes(rule: Box, text: Box): boolean {
  return isUpright(rule)
    ? rule.top < centreY(text) && centreY(text) < rule.bottom
    : rule.left < centreX(text) && centreX(text) < rule.right;
}

function placeOf(phrase: Phrase, rules: Box[], bounds: Box): Place {
  const [x, y] = [centreX(phrase.box), centreY(phrase.box)];
  const walls = rules.filter(isUpright).map(centreX);
  const floors = rules.filter(rule => !isUpright(rule)).map(centreY);
  return {
    phrase,
    top: Math.max(bounds.top, ...floors.filter(floor => floor < y)),
    bottom: Math.min(bounds.bottom, ...floors.filter(floor => floor > y)),
    left: Math.max(bounds.left, ...walls.filter(wall => wall < x)),
    right: Math.min(bounds.right, ...walls.filter(wall => wall > x)),
  };
}
