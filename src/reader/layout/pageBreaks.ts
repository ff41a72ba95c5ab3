import { boundsOf, moved } from './geometry';
import { areTitles, isLabel, speaksOfPlan } from './labels';
import { textOf } from './phrases';
import type { Line } from './sourceLine';
import { type Cell, isFilled, type Table, whole } from './table';

/** A ruled table, with the lines between it and the table before. */
export type Block = { before: Line[]; table: Table; opensPage: boolean };

/** In pixels: how far a column may shift from one page of a PDF to the next. */
const SAME_COLUMN = 30;

/** Puts together each table that runs over a page, since only its first page may name its columns. */
export function rejoined(blocks: Block[]): Block[] {
  const joined: Block[] = [];
  for (const block of blocks) {
    const last = joined[joined.length - 1];
    const rows = last && rowsAdded(last.table, block);
    if (last && rows) {
      last.before = [...last.before, ...block.before];
      last.table = appended(last.table, rows);
    } else joined.push({ ...block });
  }
  return joined;
}

/** Null if the block is a table of its own. */
function rowsAdded(
  [head = [], firstRow = []]: Table,
  { before, table, opensPage }: Block,
): Table | null {
  if (!opensPage || before.some(line => speaksOfPlan({ words: line.flat() })))
    return null;
  const rows = table
    .filter((row, index) => index > 0 || wording(row) !== wording(head))
    .map(row => underColumns(row, head));
  if (!rows.every(row => row !== null)) return null;

  const [top = []] = rows;
  const [label] = top;
  if (!label || areTitles(top.map(whole))) return null;
  const startsAgain = [head, firstRow].some(
    row => wording(row.slice(0, 1)) === wording([label]),
  );
  const goesOn = isFilled(label)
    ? isLabel(whole(label)) && !startsAgain
    : areTitles(head.map(whole)) || rows.length < table.length;
  return goesOn ? rows : null;
}

/** A column that is empty all down a page is not found there. */
function underColumns(row: Cell[], head: Cell[]): Cell[] | null {
  if (row.length === head.length) return row;
  const placed = head.map(
    ({ margin }) =>
      row.find(
        cell => isFilled(cell) && Math.abs(cell.margin - margin) < SAME_COLUMN,
      ) ?? { phrases: [], margin },
  );
  const isOneToOne = row
    .filter(isFilled)
    .every(cell => placed.filter(other => other === cell).length === 1);
  return isOneToOne ? placed : null;
}

/** Under days or meals, a first row with no label is the rest of one that the page's end cut in two. */
function appended(table: Table, rows: Table): Table {
  const [top = [], ...rest] = rows;
  if (top.slice(0, 1).some(isFilled) || !areTitles((table[0] ?? []).map(whole)))
    return [...table, ...rows];
  const mended = (table[table.length - 1] ?? []).map((cell, column) => {
    const { phrases } = top[column] ?? { phrases: [] };
    const drop = isFilled(cell)
      ? boundsOf(cell.phrases).bottom - boundsOf(phrases).top
      : 0;
    const below = phrases.map(phrase => ({
      ...phrase,
      box: moved(phrase.box, 0, drop),
    }));
    return { ...cell, phrases: [...cell.phrases, ...below] };
  });
  return [...table.slice(0, -1), mended, ...rest];
}

function wording(row: Cell[]): string {
  return row
    .filter(isFilled)
    .map(cell => textOf(whole(cell)))
    .join(' ');
}
