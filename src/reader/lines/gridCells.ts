import { fold } from '../../../core/helpers/text.helper';
import type { FlagReason } from '../../../core/schemas/list.schema';
import { groupNamedBy, has, is, isMark, only } from '../words/terms';

import {
  type Cell,
  isBlank,
  isTime,
  isValue,
  namesGroup,
  NO_CELL,
} from './cells';
import { lineSaying, outsideBrackets } from './line';

export type Value = { text: string; count: number; flag: FlagReason | null };

/** A column of larger numbers holds grams or calories. */
const MOST_IN_A_CELL = 6;

export function valueIn(cell: Cell): Value | null {
  const text = cell.text.trim().replace(/^[lIıİi!\]]\.?$/, '1');
  if (/^([\s0o~.,·…'"_=—–−➖❌-]*|yok|none|nil)$/i.test(text)) return null;
  // In "1 (yoğurt)", the bracket only explains.
  const terms = (
    is(cell.terms[0], 'number') ? outsideBrackets(cell.terms) : cell.terms
  ).filter(
    term =>
      !isMark(term) &&
      !is(term, 'times') &&
      !(is(term, 'unit') && /exchange|portion/.test(term.unit)),
  );
  const [number] = terms;
  if (
    terms.length === 1 &&
    is(number, 'number') &&
    Number.isFinite(number.value)
  )
    return {
      text: cell.text.slice(number.start, number.end),
      count: number.value,
      flag: number.doubtful ? 'doubtfulNumber' : null,
    };
  const count = only(terms, 'number')[0]?.value || 1;
  return {
    text: String(count),
    count,
    flag: text === '1' && cell.doubts.length === 0 ? null : 'doubtfulNumber',
  };
}

export function holdsCount(cell: Cell): boolean {
  return (
    isValue(cell) &&
    !isTime(cell) &&
    (valueIn(cell)?.count ?? 0) <= MOST_IN_A_CELL
  );
}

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
  const [, start] = /^([a-z]{2,5})[^a-z]?$/.exec(fold(cell.text.trim())) ?? [];
  const name = start && names.find(each => fold(each).startsWith(start));
  return name ? saying(cell, name) : cell;
}

/** Writes a grid's headings, labels and counts the usual way. It has a column for each meal. */
export function plainGrid([header = [], ...rows]: Cell[][]): Cell[][] {
  const labelled = rows
    .filter(row => row[0]?.terms.some(groupNamedBy) || !countsUp(row))
    .map(row =>
      row.map((cell, at) => (at === 0 ? spelledOut(cell, GROUPS) : cell)),
    );
  // The kinds of one group may each have a row, under one label.
  labelled.forEach((row, at) => {
    const [above] = labelled[at - 1] ?? [];
    const hasKind = row.some(
      cell => !isValue(cell) && !has(cell.terms, 'total'),
    );
    if (row[0] && isBlank(row[0]) && hasKind && above && namesGroup(above))
      row[0] = above;
  });
  return [
    header.map(cell => spelledOut(cell, MEALS)),
    ...withoutCrosses(withTalliesCounted(labelled)),
  ];
}
