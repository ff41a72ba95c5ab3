import type { SourceLine } from '../../types/parsedList.type';
import { listsFood } from '../counts/amounts';
import { groupNamedBy, is } from '../words/terms';

import { joinUp, type Line, lineSaying, outsideBrackets } from './line';

const MOST_LINES_IN_A_ROW = 60;

const OPEN_CELL = /(?:^|[\t;,])"[^"\t;,][^"\t]*$/;
const QUOTED_CELL = /\t"|"\t|[;,]"\S|\S"[;,]\S/;

/** How many lines a spreadsheet's row takes: it quotes a cell that has line breaks in it. */
function heightAt(lines: SourceLine[], at: number): number {
  if (!OPEN_CELL.test(lines[at]?.text ?? '')) return 1;
  const ahead = lines.slice(at, at + MOST_LINES_IN_A_ROW);
  let quotes = 0;
  const height =
    1 +
    ahead.findIndex(
      ({ text }) => (quotes += text.split('"').length - 1) % 2 === 0,
    );
  return ahead.slice(0, height).some(({ text }) => QUOTED_CELL.test(text))
    ? height
    : 1;
}

export function withRowsWhole(lines: SourceLine[]): SourceLine[] {
  const rows: SourceLine[] = [];
  for (let at = 0; at < lines.length;) {
    const height = heightAt(lines, at);
    rows.push(
      height > 1
        ? joinUp(lines.slice(at, at + height), ', ')
        : (lines[at] as SourceLine),
    );
    at += height;
  }
  return rows;
}

function commaCells({ text }: Line): string[] {
  return (`${text},`.match(/(?:"[^"]{0,500}"|[^,]*),/g) ?? []).map(cell =>
    cell.replace(/^"|"?,$/g, ''),
  );
}

function isHeader(
  { terms, text }: Line,
  cells: string[],
  next: Line | undefined,
): boolean {
  const headings = terms.filter(
    term =>
      groupNamedBy(term) ||
      is(
        term,
        'meal',
        'day',
        'dayWord',
        'clock',
        'column',
        'group',
        'total',
        'option',
        'unit',
      ) ||
      /^\d\d?:\d\d$/.test(term.text),
  );
  return (
    headings.length > 2 &&
    cells.length > 2 &&
    (!text.includes(', ') ||
      /^[^,]+(, [\d.:-]*){3,}$/.test(next?.text ?? '')) &&
    !!next &&
    commaCells(next).length === cells.length &&
    !cells.some(cell => listsFood(outsideBrackets(lineSaying(cell).terms)))
  );
}

/** A spreadsheet saved with commas: a row of headings, then rows of as many cells. */
export function withCommasAsTabs(lines: Line[]): Line[] {
  let width = 0;
  return lines.map((line, at) => {
    if (!line.text.includes(',') || /[;\t|]/.test(line.text)) return line;
    const cells = commaCells(line);
    if (cells.length !== width && isHeader(line, cells, lines[at + 1]))
      width = cells.length;
    const isRagged = cells.length !== width;
    if (isRagged && (cells.length < 3 || line.text.includes(', '))) width = 0;
    return width > 0
      ? lineSaying(cells.join('\t'), {
          source: line.source,
          flag: cells.length > width ? 'unclearPlace' : null,
        })
      : line;
  });
}

const TYPED_ROW =
  /^[^\t|]{2,30}?( [/•·:] )[\d.,½-]{1,5}(?:\1[\d.,½-]{1,5}){2,}$/;

/** A grid typed with some other sign between its cells: "Süt / 1 / 0 / 1". */
export function withSignsAsTabs(lines: Line[]): Line[] {
  const signs = lines.map(({ text }) => TYPED_ROW.exec(text)?.[1]);
  return lines.map((line, at) => {
    const sign = signs[at] ?? signs[at + 1];
    return sign
      ? lineSaying(line.text.split(sign).join('\t'), {
          source: line.source,
          flag: line.doubts.length > 0 ? 'doubtfulNumber' : null,
        })
      : line;
  });
}
