import { groupNamedBy, has, is } from '../words/terms';

import { withGroupsByMeal } from './byGroup';
import { isBlank } from './cells';
import { unfoldColumns } from './columns';
import { unfoldGrid } from './grid';
import { withInitialsSpelled } from './initials';
import { joinUp, type Line, lineOf, lineSaying, wordsIn } from './line';
import { restack, withColumnsParted } from './pastedTables';
import { type Field, fieldsOn, unfoldRecord } from './records';
import { withCommasAsTabs, withSignsAsTabs } from './spreadsheets';

/** A rule drawn across the page parts two lines as a blank one does. A lone "+" leads the line below, and a lone "/" offers it. */
function withoutRules(lines: Line[]): Line[] {
  return lines.flatMap((line, at) => {
    if (/^\/\/?$/.test(line.text.trim())) return lineSaying('or');
    if (isBlank(line)) return [];
    const above = lines[at - 1];
    if (above?.text.trim() === '+')
      return lineOf(joinUp([above, line], ' '), {
        source: line.source,
        isRemark: line.isRemark,
      });
    return above && isBlank(above) ? { ...line, followsGap: true } : line;
  });
}

/** "Ekmek 2 - 3 1 2", from a grid whose headings were not found. */
function withStrayRowFlagged(line: Line): Line {
  const [label, ...values] = wordsIn(line.terms);
  const isRow =
    groupNamedBy(label) &&
    values.length > 1 &&
    values.every(term => is(term, 'number'));
  return isRow ? { ...line, flag: 'unclearPlace' } : line;
}

/** "Besin grubu | Günlük değişim" also says that the day's totals may follow. */
function titleFrom({ terms }: Line): Line[] {
  if (has(terms, 'meal', 'clock') || !has(terms, 'group', 'daily', 'total'))
    return [];
  return [lineSaying(has(terms, 'daily') ? 'daily' : '')];
}

/** Rewrites each table as the headings and lines that a plain list would have. */
export function unfoldTables(written: Line[]): Line[] {
  const lines = [
    restack,
    withoutRules,
    withInitialsSpelled,
    withCommasAsTabs,
    withSignsAsTabs,
    withColumnsParted,
    withGroupsByMeal,
  ].reduce((some, step) => step(some), written);
  const plain: Line[][] = [];
  let fields: Field[] | null = null;
  for (let at = 0; at < lines.length;) {
    const line = lines[at] as Line;
    const table = unfoldGrid(lines, at) ?? unfoldColumns(lines, at);
    const header = table ? null : fieldsOn(line);
    if (table) plain.push(table.lines);
    else if (header) {
      fields = header;
      plain.push(titleFrom(line));
    } else
      plain.push(
        fields ? unfoldRecord(line, fields) : [withStrayRowFlagged(line)],
      );
    at = table?.next ?? at + 1;
  }
  return plain.flat();
}
