import { upTo } from '../runs';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import { type Cell, cellAt, NO_CELL } from './cells';
import type { Field } from './fields';
import type { Line } from './line';

const LONGEST_ROW = 60;
const FIGURE = /^(\d+([.,]\d+)?|-)$/;

function namesExchanges(term: Term): boolean {
  return !!groupNamedBy(term) || (is(term, 'unit') && term.unit === 'exchange');
}

function isOfCount(term: Term): boolean {
  return (
    namesExchanges(term) || isMark(term) || is(term, 'number', 'group', 'and')
  );
}

/** "2 ekmek, 1 et", or a part of one such count: "2 değişim", "Et grubu". */
export function statesCount(terms: Term[]): boolean {
  return terms.some(namesExchanges) && terms.every(isOfCount);
}

/** How many of the first terms make whole counts, a number to each group. */
function countsAtStart(terms: Term[]): number {
  const run = upTo(terms, term => !isOfCount(term));
  while (
    run.length > 0 &&
    only(run, 'number').length !== only(run, 'food').length
  )
    run.pop();
  return statesCount(run) && has(terms.slice(run.length), 'food')
    ? run.length
    : 0;
}

/** Where the counts of "2 et 60 g peynir" part from their foods. */
function seamIn(terms: Term[], countsLead: boolean): number | undefined {
  const length = countsAtStart(countsLead ? terms : [...terms].reverse());
  return length > 0
    ? terms[countsLead ? length : terms.length - length]?.start
    : undefined;
}

/** In a row whose cells are only a space apart, just its meal, its counts and the bare numbers at each end can be told apart. */
export function placedByWords(line: Line, fields: Field[]): Cell[] | undefined {
  const main = fields.findIndex(({ role }) => role === 'food');
  if (main < 0 || line.terms.length > LONGEST_ROW || !has(line.terms, 'food'))
    return undefined;
  const words = /[\d-]\s*$/.test(line.text.slice(-8))
    ? [...line.text.matchAll(/\S+/g)]
    : [];
  const numeric = upTo(
    fields.slice(main + 1).reverse(),
    ({ role, unit }) => role !== 'figure' && !unit,
  );
  const last = words.slice(Math.max(1, words.length - numeric.length));
  const figures =
    last.length === numeric.length && last.every(([word]) => FIGURE.test(word))
      ? last
      : [];
  const end = figures[0]?.index ?? line.text.length;
  const isNumbered =
    fields[0]?.role === 'figure' && is(line.terms[0], 'number');
  const said = line.terms
    .slice(Number(isNumbered))
    .filter(({ start }) => start < end);
  const meal = fields.findIndex(
    ({ role }) => role === 'meal' || role === 'time',
  );
  const label = upTo(
    said,
    term =>
      meal < 0 ||
      !(
        is(term, 'meal', 'ordinal') ||
        isMark(term) ||
        /[:.]\d\d$/.test(term.text)
      ),
  );
  const terms = said.slice(label.length);
  const [first, second] = fields.filter(
    ({ role }) => role === 'food' || role === 'example',
  );
  const seam =
    second && fields.some(field => field.counts)
      ? seamIn(terms, !!first?.counts)
      : undefined;
  if (!isNumbered && figures.length === 0 && !seam) return undefined;

  const start = terms[0]?.start ?? 0;
  return fields.map((field, column) => {
    const figure = figures[figures.length - fields.length + column];
    if (column === meal) return cellAt(line, label[0]?.start ?? start, start);
    if (column === main) return cellAt(line, start, seam ?? end);
    if (figure)
      return cellAt(line, figure.index, figure.index + figure[0].length);
    return field === second && seam ? cellAt(line, seam, end) : NO_CELL;
  });
}
