import { listsFood } from '../counts/amounts';
import { cutBefore } from '../runs';
import { groupNamedBy, has, is } from '../words/terms';

import { namesColumn } from './fields';
import { type Line, lineSaying, outsideBrackets } from './line';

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
    (headings.length > 2 ||
      cells.every(cell => namesColumn(lineSaying(cell)))) &&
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

const SIGN = /(?<=^| )[/•·:!*I\\](?= )/g;
const FEWEST_TYPED_CELLS = 4;

function cellsBetween(sign: string, line: Line | undefined): string[] {
  return ` ${line?.text ?? ''} `.split(new RegExp(`(?<= )[\\${sign}](?= )`));
}

/** The sign that parts this line into headings, and the next two into as many cells, mostly counts. */
function signOfHeader(lines: Line[], at: number): string | undefined {
  const { text = '' } = lines[at] ?? {};
  const signs = text.match(SIGN) ?? [];
  if (/[\t|]/.test(text) || signs.length < FEWEST_TYPED_CELLS - 1)
    return undefined;
  return [...new Set(signs)].find(sign =>
    [1, 2].every(down => {
      const cells = cellsBetween(sign, lines[at + down]);
      return (
        cells.length >= FEWEST_TYPED_CELLS &&
        Math.abs(cells.length - cellsBetween(sign, lines[at]).length) < 2 &&
        cells.filter(cell => !/\p{L}{2}/u.test(cell.replace(/yok|none/i, '')))
          .length *
          2 >
          cells.length
      );
    }),
  );
}

/** A grid typed with some other sign between its cells: "Süt / 1 / 0 / 1". */
export function withSignsAsTabs(lines: Line[]): Line[] {
  let sign: string | undefined;
  return lines.map((line, at) => {
    if (!sign || cellsBetween(sign, line).length < FEWEST_TYPED_CELLS)
      sign = signOfHeader(lines, at);
    return sign
      ? lineSaying(cellsBetween(sign, line).join('\t'), {
          source: line.source,
          flag: line.doubts.length > 0 ? 'doubtfulNumber' : null,
        })
      : line;
  });
}

const TAB_STOP = 8;
const TABS_BETWEEN = /\S ?\t\t+ ?\S/;

function filledCells({ text }: Line): number {
  return text.split('\t').filter(cell => cell.trim()).length;
}

/** Whether tabs were pressed until the columns lined up, so that two in a row are no empty cell. */
function isLinedUp([header, ...rows]: Line[]): boolean {
  if (!header || ![header, ...rows].some(({ text }) => TABS_BETWEEN.test(text)))
    return false;
  const widthOf = ({ text }: Line): number => text.trimEnd().split('\t').length;
  const headings = filledCells(header) + Number(header.text.startsWith('\t'));
  return (
    (!has(header.terms, 'number') || has(header.terms, 'meal', 'dayWord')) &&
    rows.every(row => filledCells(row) <= headings) &&
    rows.some(
      row => filledCells(row) === headings && widthOf(row) !== widthOf(header),
    )
  );
}

/** Writes such tabs as the gaps that they show as. Where a count stands in a row with empty cells is then a guess. */
export function withTabsAsGaps(lines: Line[]): Line[] {
  if (!lines.some(({ text }) => TABS_BETWEEN.test(text))) return lines;
  const hasTabs = (at: number): boolean => !!lines[at]?.text.includes('\t');
  return cutBefore(lines, (_, at) => hasTabs(at) !== hasTabs(at - 1)).flatMap(
    block => {
      if (!isLinedUp(block)) return block;
      const headings = filledCells(block[0] as Line);
      return block.map(line => {
        const text = line.text
          .trimEnd()
          .split('\t')
          .reduce(
            (left, cell) =>
              `${left.padEnd((Math.floor(left.length / TAB_STOP) + 1) * TAB_STOP - 1)}\t${cell}`,
          )
          .replace(/ *\t[\t ]*/g, gap => ' '.repeat(Math.max(3, gap.length)));
        const isShort =
          filledCells(line) < headings &&
          !line.text.startsWith('\t') &&
          TABS_BETWEEN.test(line.text);
        return lineSaying(text, {
          source: line.source,
          followsGap: line.followsGap,
          flag: isShort || line.doubts.length > 0 ? 'unclearPlace' : null,
        });
      });
    },
  );
}
