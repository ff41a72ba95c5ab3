import { fold } from '../../../core/helpers/text.helper';
import { groupNamedBy, has, is, only } from '../words/terms';

import {
  type Cell,
  DITTO,
  isBlank,
  isValue,
  namesGroup,
  namesMeal,
  NO_CELL,
} from './cells';
import { holdsCount, valueIn } from './gridCells';
import { lineSaying, reworded, wordsIn } from './line';

/** Crosses beside written ones are no ticks: they strike their cells out. A lone one may be a misread digit. */
function withoutCrosses(rows: Cell[][]): Cell[][] {
  const isCross = ({ text }: Cell): boolean => /^[x×ø/\\]$/i.test(text.trim());
  const cells = rows.flat();
  return cells.filter(isCross).length > 2 &&
    cells.some(({ text }) => text.trim() === '1')
    ? rows.map(row => row.map(cell => (isCross(cell) ? NO_CELL : cell)))
    : rows;
}

const TALLY = /^([x×+*\p{So}])\ufe0f?(?: ?\1\ufe0f?){0,8}$/iu;

/** A grid with no digits may draw its counts: "●●●". */
function withTalliesCounted(rows: Cell[][]): Cell[][] {
  const countIn = ({ text }: Cell): number => {
    const sign = TALLY.exec(text.trim())?.[1];
    return sign ? text.split(sign).length - 1 : 0;
  };
  if (rows.flat().filter(cell => countIn(cell) > 1).length < 2) return rows;
  return rows.map(row =>
    row.map(cell =>
      countIn(cell) > 0 ? saying(cell, String(countIn(cell))) : cell,
    ),
  );
}

function saying(cell: Cell, text: string): Cell {
  return {
    ...cell,
    ...lineSaying(text, { source: cell.source, flag: cell.flag }),
  };
}

/** A spreadsheet's row numbers, in a grid that has been turned. */
function countsUp([, ...cells]: Cell[]): boolean {
  const first = Number(cells[0]?.text);
  return (
    cells.length > 3 &&
    cells.every(({ text }, at) => Number(text) === first + at)
  );
}

const MEALS = [
  'Sabah',
  'Kahvaltı',
  'Kuşluk',
  'Öğle',
  'İkindi',
  'Akşam',
  'Gece',
  'Yatarken',
  'Toplam',
];
const GROUPS = [
  'Süt',
  'Ekmek',
  'Sebze',
  'Meyve',
  'Yağ',
  'Starch',
  'Fruit',
  'Toplam',
];

/** A narrow column cuts its heading short: "Seb.", "İk.". */
function spelledOut(cell: Cell, names: string[]): Cell {
  if (has(cell.terms, 'meal', 'total') || cell.terms.some(groupNamedBy))
    return cell;
  const [, start] =
    /^([a-z]{2,5})[^a-z]?(?: d(?:eg)?\.?)?$/.exec(
      fold(cell.text.trim().replace(/^[Σ∑]$/, 'top')),
    ) ?? [];
  const name = start && names.find(each => fold(each).startsWith(start));
  return name ? saying(cell, name) : cell;
}

/** Protein and fat may be rows of grams, beside the groups of the same names. */
function withoutNutrients(header: Cell[], rows: Cell[][]): Cell[][] {
  let followsNutrient = false;
  return rows.filter(row => {
    const { terms } = row[0] ?? NO_CELL;
    const isInGrams =
      !has(terms, 'number') &&
      only(terms, 'unit').some(({ unit }) => unit === 'gram');
    const cells = row.filter(
      (cell, at) => namesMeal(header[at] ?? NO_CELL) && valueIn(cell),
    );
    const large = cells.filter(
      cell => isValue(cell) && !holdsCount(cell) && !has(cell.terms, 'unit'),
    );
    followsNutrient =
      /^(protein|yag|fat)$/.test(terms[0]?.text ?? '') &&
      (isInGrams || followsNutrient || large.length * 2 > cells.length);
    return !followsNutrient;
  });
}

/** The kinds of one group may each have a row under its name: "Az yağlı", "Lean". */
function withKindsNamed(rows: Cell[][]): Cell[][] {
  let group: Cell | undefined;
  return rows.map(row => {
    const [label = NO_CELL, ...cells] = row;
    const isKind = isBlank(label)
      ? cells.some(cell => !isValue(cell) && !has(cell.terms, 'total'))
      : wordsIn(label.terms).every(term =>
          is(term, 'filler', 'cooked', 'size', 'ingredient'),
        );
    if (!isKind) group = namesGroup(label) ? label : undefined;
    return isKind && group ? [group, ...cells] : row;
  });
}

/** A meal whose every cell is a ditto mark repeats the one before it. */
function withDittosFilled(rows: Cell[][]): Cell[][] {
  const groups = rows.filter(([label = NO_CELL]) => namesGroup(label));
  const isDitto = (groups[0] ?? []).map((_, at) =>
    groups.every(row => DITTO.test(row[at]?.text ?? '')),
  );
  return rows.map(row =>
    row.map((cell, at) =>
      isDitto[at] && DITTO.test(cell.text) ? (row[at - 1] ?? cell) : cell,
    ),
  );
}

function bareUnitIn({ terms, text }: Cell): string {
  const words = only(terms, 'unit', 'size');
  const isMeasure = only(terms, 'unit').some(
    ({ unit }) => !/exchange|portion/.test(unit),
  );
  return isMeasure && !has(terms, 'number')
    ? text.slice(words[0]?.start, words.pop()?.end)
    : '';
}

/** A grid of foods gives the unit of its numbers once: in a label's bracket, in a column, or in its corner. */
function withUnitsInCells(row: Cell[], corner: Cell): Cell[] {
  const [label = NO_CELL, ...cells] = row;
  const givers = [
    ...cells.filter(cell => !has(cell.terms, 'food')),
    ...[label, corner].filter(({ terms }) => has(terms, 'open')),
  ];
  const unit = givers.map(bareUnitIn).find(Boolean);
  if (!unit || !namesGroup(label)) return row;
  return [
    saying(label, label.text.replace(/\(.*/, '')),
    ...cells.map(cell =>
      cell.terms.length === 1 && is(cell.terms[0], 'number') && valueIn(cell)
        ? {
            ...cell,
            ...reworded(cell, { ...cell, text: `${cell.text} ${unit}` }),
          }
        : cell,
    ),
  ];
}

/** Writes a grid's headings, labels and counts the usual way. It has a column for each meal. */
export function plainGrid([header = [], ...written]: Cell[][]): Cell[][] {
  const labelled = written
    .filter(row => row[0]?.terms.some(groupNamedBy) || !countsUp(row))
    .map(row =>
      row.map((cell, at) => (at === 0 ? spelledOut(cell, GROUPS) : cell)),
    );
  const rows = [
    withKindsNamed,
    withDittosFilled,
    withTalliesCounted,
    withoutCrosses,
  ].reduce((some, step) => step(some), withoutNutrients(header, labelled));
  return [
    header.map(cell => spelledOut(cell, MEALS)),
    ...rows.map(row => withUnitsInCells(row, header[0] ?? NO_CELL)),
  ];
}
