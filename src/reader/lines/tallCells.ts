import type { SourceLine } from '../../types/parsedList.type';
import { cutBefore, upTo, flattened } from '../runs';

import { cellsOf, isTime, MOST_COLUMNS, namesDay, namesMeal } from './cells';
import { fieldsOn } from './fields';
import { lineSaying } from './line';

/** A table's rows, each cell with its line breaks, and how many lines they took. */
type Rows = { rows: string[][]; height: number };

const MOST_LINES_IN_A_ROW = 60;
const MOST_LINES = 150;

const OPEN_CELL = /(?:^|[\t;,])"[^"\t;,][^"\t]*$/;
const QUOTED_CELL = /(\t)"|"(\t)|([;,])"\S|\S"([;,])\S/;
const BREAK = /<br ?\/?>/gi;
/** A time or a bracket only goes on with the line above it. */
const SOFT_BREAK = /\n(?=\W{0,3}\d\d?[:.]\d\d|\()/g;

/** A spreadsheet quotes a cell that has line breaks in it. */
function quotedRow(texts: string[], at: number): Rows | null {
  if (!OPEN_CELL.test(texts[at] ?? '')) return null;
  const ahead = texts.slice(at, at + MOST_LINES_IN_A_ROW);
  let quotes = 0;
  const height =
    1 +
    ahead.findIndex(text => (quotes += text.split('"').length - 1) % 2 === 0);
  const row = ahead.slice(0, height).join('\n');
  const sign = QUOTED_CELL.exec(row)?.slice(1).find(Boolean);
  if (!sign) return null;
  const cells = row
    .split('"')
    .map((part, place) =>
      place % 2 === 0 ? part.split(sign).join('\t') : part,
    )
    .join('')
    .split('\t');
  return { rows: [cells], height };
}

function markdownRow(text = ''): Rows | null {
  if (!text.includes('|') || text.search(BREAK) < 0) return null;
  const cells = text
    .trim()
    .replace(/^\||\|$/g, '')
    .replace(BREAK, '\n')
    .split('|');
  return { rows: [cells], height: 1 };
}

function isLabel(text = ''): boolean {
  const line = lineSaying(text);
  return namesMeal(line) || namesDay(line);
}

/** A word processor leaves the breaks as they are. Then each row, from its label to the next, has the header's tabs. */
function unquotedRows(texts: string[], at: number): Rows | null {
  const [top = '', second = ''] = texts.slice(at, at + 2);
  const width = top.split('\t').length;
  if (width < 3 || second.split('\t').length >= width) return null;
  const header = lineSaying(top);
  if (
    !fieldsOn(header) &&
    cellsOf(header).filter(({ text }) => isLabel(text)).length < 2
  )
    return null;
  const body = upTo(
    texts.slice(at + 1, at + MOST_LINES),
    text => !text.trim() || text === top,
  );
  const rows = cutBefore(
    body,
    (text, down) => down > 0 && isLabel(text.split('\t')[0]),
  ).map(row => row.join('\n').split('\t'));
  const isWhole = ([label = '', ...cells]: string[]): boolean =>
    cells.length === width - 1 &&
    (rows.length === 1 || isLabel(label) || isTime(lineSaying(label)));
  return rows.every(isWhole)
    ? { rows: [top.split('\t'), ...rows], height: 1 + body.length }
    : null;
}

/** A row for each line of the cells, so that a food stays beside its amount. */
function linesOf(row: string[]): string[] {
  const cells = row.map(cell =>
    cell
      .trim()
      .replace(SOFT_BREAK, ' ')
      .split(/\s*\n\s*/),
  );
  if (
    !cells.some(
      lines =>
        lines.length > 1 &&
        /\d(?!\d?[:.]\d\d)(?<![:.]\d\d?)/.test(lines.join()),
    )
  )
    return [cells.map(lines => lines.join(' ')).join('\t')];
  const height = cells.reduce((most, { length }) => Math.max(most, length), 0);
  return Array.from({ length: height }, (_, down) =>
    cells.map(lines => lines[down] ?? '').join('\t'),
  );
}

/** Rewrites the rows whose cells hold several lines. */
export function withTallCellsSplit(lines: SourceLine[]): SourceLine[] {
  const texts = lines.map(({ text }) => text);
  if (!texts.some(text => /["\t|]/.test(text))) return lines;
  const parts: SourceLine[][] = [];
  for (let at = 0; at < lines.length;) {
    const found =
      quotedRow(texts, at) ?? markdownRow(texts[at]) ?? unquotedRows(texts, at);
    const table = found?.rows.every(row => row.length <= MOST_COLUMNS)
      ? found
      : null;
    parts.push(
      table?.rows.flatMap(linesOf).map(text => ({ text, doubts: [] })) ??
        lines.slice(at, at + 1),
    );
    at += table?.height ?? 1;
  }
  return flattened(parts);
}
