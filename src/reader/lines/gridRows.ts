import { listsFood } from '../counts/amounts';
import { upTo } from '../runs';
import { has, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  isValue,
  namesGroup,
  namesMeal,
  NO_CELL,
} from './cells';
import { joinUp, type Line, lineOf, wordsIn, reworded } from './line';
import { rowWordsOf } from './runTogether';

const MOST_SKIPPED = 4;
/** A rule between two cells, as recognition may give it. */
const MISREAD_BAR = /(?<=[^\s|] )[!\][lI}{/](?= (?:[\dlI_—–-]|\d[.,]5)(?: |$))/;

function cellsIn(line: Line, split: Cell[], isSpaced: boolean): Cell[] {
  const isOneValue = (cell: Cell): boolean =>
    (isValue(cell) || split.length > 2) &&
    (only(cell.terms, 'number').length < 2 || has(cell.terms, 'unit'));
  return isRuled(line) ||
    (isSpaced && split.length > 1 && split.slice(1).every(isOneValue))
    ? split
    : rowWordsOf(line);
}

/** Tabs at a row's end are often trimmed, but a barred row that is short has two cells run together. */
function hasLostRule({ text }: Line, cells: Cell[], header: Cell[]): boolean {
  return (
    cells.length < header.length &&
    !text.includes('\t') &&
    text.includes('|') &&
    !text.endsWith('|')
  );
}

/** A line's cells under the header's. If they can't be lined up, they are flagged. */
function fit(header: Cell[], line: Line, isSpaced: boolean): Cell[] {
  const split = cellsOf(line);
  if (
    split.length < header.length &&
    line.text.includes('|') &&
    MISREAD_BAR.test(line.text)
  )
    return fit(
      header,
      reworded(line, { ...line, text: line.text.replace(MISREAD_BAR, '|') }),
      isSpaced,
    );
  const written = cellsIn(line, split, isSpaced);
  const times = written.filter(isTime);
  if (times.length > 2 && times.length === header.filter(namesMeal).length)
    return header.map(cell => (namesMeal(cell) && times.shift()) || NO_CELL);
  const [first = NO_CELL, second = NO_CELL, ...others] = written;
  const hasLabel =
    isBlank(first) || written.length === header.length
      ? written.length >= header.length
      : !isValue(first) ||
        namesGroup(first) ||
        namesMeal(first) ||
        (isTime(first) && !isTime(second));
  // A meal's time or number may have been taken for a cell: "Ara 2".
  const ownsSecond =
    written.length === header.length + 1 &&
    (isTime(second) ||
      (!isRuled(line) &&
        only(first.terms, 'meal').some(
          ({ meal }) => meal === 'snack' || meal === 'any',
        )));
  const cells = ownsSecond
    ? [{ ...first, ...lineOf(joinUp([first, second], ' ')) }, ...others]
    : hasLabel
      ? written
      : [NO_CELL, ...written];
  if (
    cells.length === header.length ||
    (isRuled(line) &&
      cells.slice(header.length).every(isBlank) &&
      !hasLostRule(line, cells, header))
  )
    return cells;
  const aligned =
    isSpaced && split.length > 1 && !isRuled(line)
      ? alignUnder(header.slice(1), cells.slice(1))
      : null;
  return aligned
    ? [cells[0] ?? NO_CELL, ...aligned]
    : cells.map(cell => ({ ...cell, flag: 'unclearPlace' }));
}

function isGridRow(
  [label = NO_CELL, ...values]: Cell[],
  line: Line,
  groupsAcross: boolean,
): boolean {
  // "Süt: 1 su bardağı" is a key to the grid.
  if (
    !isRuled(line) &&
    has(line.terms, 'colon') &&
    has(line.terms, 'unit') &&
    only(line.terms, 'number').length < 3
  )
    return false;
  const isKnown = groupsAcross
    ? namesMeal(label) || isTime(label)
    : namesGroup(label);
  const holdsValues =
    values.length > 0 && values.filter(isValue).length * 2 >= values.length;
  if (isKnown)
    return (
      (holdsValues && !values.every(isTime)) ||
      (isRuled(line) && values.length > 1)
    );
  return (
    holdsValues &&
    !label.flag &&
    !(has(line.terms, 'verb', 'colon') && !has(line.terms, 'number')) &&
    values.length > 1 &&
    (!listsFood(label.terms) || !/\s/.test(label.text.trim())) &&
    !values.some(cell => has(cell.terms, 'food'))
  );
}

/** A subtitle or a page's footer doesn't end a grid whose rows go on below it. It gives a row with no counts. */
export function rowsUnder(
  header: Cell[],
  lines: Line[],
  isSpaced: boolean,
  groupsAcross: boolean,
): Cell[][] {
  const rows: Cell[][] = [];
  const labels = new Set<string>();
  const headings = new Set(
    header.flatMap(({ terms }) => terms.map(({ text }) => text)),
  );
  let skipped: Cell[][] = [];
  for (const line of lines) {
    const row = fit(header, line, isSpaced);
    const [label = NO_CELL] = row;
    const name = label.text.trim();
    if (isGridRow(row, line, groupsAcross)) {
      const isSnack = only(label.terms, 'meal')[0]?.meal === 'snack';
      const goesOn =
        !label.flag &&
        (isSnack || !labels.has(name)) &&
        (rows.length === 0 ||
          (isRuled(line) && (groupsAcross ? namesMeal : namesGroup)(label)) ||
          cellsIn(line, cellsOf(line), isSpaced).length === header.length);
      if (skipped.length > 0 && !goesOn) break;
      rows.push(...skipped, row);
      labels.add(name);
      skipped = [];
    } else if (
      skipped.length < MOST_SKIPPED &&
      !endsGrid(line, headings, rows.length > 0)
    )
      skipped.push(
        !groupsAcross && namesGroup(line) ? [{ ...NO_CELL, ...line }] : [],
      );
    else break;
  }
  // A group with no counts may have lost its tabs.
  return [
    ...rows,
    ...upTo(
      skipped,
      ([label]) => label?.terms.length !== 1 || label.followsGap,
    ),
  ];
}

/** The header may come again at the top of a page. */
function endsGrid(
  { terms }: Line,
  headings: Set<string>,
  hasBegun: boolean,
): boolean {
  const words = wordsIn(terms);
  if (words.length > 2 && words.every(({ text }) => headings.has(text)))
    return false;
  return (
    listsFood(terms) ||
    (hasBegun && has(terms, 'meal', 'day', 'total', 'daily'))
  );
}
