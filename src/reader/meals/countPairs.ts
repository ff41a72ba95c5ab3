import { sumOf } from '../../../core/helpers/decimal.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { firstRows, groupOf, type Row } from '../rows/row';
import { noteOf } from '../rows/wording';
import { cutBefore, upTo, flatMapped } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is } from '../words/terms';

import type { Body, Entry } from './body';
import { isLevelWith, isUnder } from './nesting';

/** Lines of counts ("2 et") over lines of foods, or the other way round. They may be one meal said twice. */
export type Pair = { above: Entry[]; below: Entry[] };

export function rowsOf(entries: Entry[]): Row[] {
  return flatMapped(entries, ({ slots }) => firstRows(slots));
}

export function isCounts(entry: Entry | undefined): boolean {
  const rows = entry ? rowsOf([entry]) : [];
  return (
    rows.length > 0 &&
    rows.every(row => row.countSource === 'stated' && !row.amountText) &&
    // "Omlet (2 et)" is a food.
    !(rows[0]?.name && has(entry?.terms?.slice(1) ?? [], 'open'))
  );
}

export function totalOf(group: Group | null, rows: Row[]): number {
  return sumOf(rows, row => (row.group === group ? row.count : 0));
}

export function pairsIn(entries: Entry[]): Pair[] {
  const counts = entries.map(isCounts);
  const blocks = cutBefore(
    entries,
    (_, at) => at > 0 && counts[at] !== counts[at - 1],
  );
  return blocks.slice(1).map((below, at) => ({
    above: blocks[at] ?? [],
    below: upTo(below, ({ lead }) => lead === 'with' || lead === 'loneOr'),
  }));
}

/** The rows below, as far as their first option goes. */
function rowsBelow({ below }: Pair): Row[] {
  return rowsOf(
    upTo(below, ({ lead }, at) => at > 0 && lead === 'option').filter(
      ({ lead }) => lead !== 'or',
    ),
  ).filter(row => row.group);
}

export function isCovered(pair: Pair): boolean {
  const groups = new Set(rowsOf(pair.above).map(row => row.group));
  const rows = rowsBelow(pair);
  return (
    rows.length > 0 &&
    !pair.above.some(({ lead }) => lead === 'option' && isOption(pair.below)) &&
    rows.every(
      row => groups.has(row.group) || row.flagReason === 'mixedDish',
    ) &&
    rows.some(row => groups.has(row.group))
  );
}

function isOption([first]: Entry[]): boolean {
  return first?.lead === 'option';
}

function groupsAgreeing(pair: Pair): number {
  const [above, below] = [rowsOf(pair.above), rowsBelow(pair)];
  return [...new Set(below.map(row => row.group))].filter(
    group => totalOf(group, above) === totalOf(group, below),
  ).length;
}

function callsExample(line: Line | undefined): boolean {
  const opening = line?.terms.slice(0, 3) ?? [];
  const words = upTo(opening, term => is(term, 'number', 'food'));
  return (
    has(words, 'example') ||
    says(noteOf(words, line?.text ?? '').join(), 'restates')
  );
}

export function isExample({ above, below: [first] }: Pair): boolean {
  return (
    isCounts(above[0]) &&
    !above.some(({ line }) => callsExample(line)) &&
    (callsExample(first?.line) || callsExample(first?.title))
  );
}

/** The way it is written shows that it goes with the line above: "= 2 et", an indent, or a meal summed up on one line. */
function isSetUnder(pair: Pair): boolean {
  const { above, below } = pair;
  const [last, first] = [above[above.length - 1], below[0]?.line];
  if (!last?.line || !first) return false;
  const sumsUp =
    above.length === 1 &&
    isCounts(last) &&
    (is(last.line.terms[0], 'open') ||
      (last.slots.length > 1 &&
        (rowsBelow(pair).length > 1 || groupsAgreeing(pair) > 0)));
  return (
    sumsUp ||
    (isUnder(first, last.line) && !last.isOnHeading) ||
    is(last.line.terms[last.line.terms.length - 1], 'colon') ||
    (is(first.terms[0], 'colon', 'open') && !isLevelWith(first, last.line))
  );
}

/** Dishes named with no amounts, beside counts of their groups, say what the counts are for. */
export function namesOnly({ above, below }: Pair): boolean {
  const [foods, counts] = isCounts(above[0]) ? [below, above] : [above, below];
  const groups = new Set(rowsOf(counts).map(row => row.group));
  return (
    foods.every(
      ({ terms = [], slots }) =>
        !terms.some(
          term => is(term, 'unit') || /\d|^bir|^yarim/.test(term.text),
        ) && slots.every(slot => groups.has(groupOf(slot))),
    ) && rowsOf(foods).length > 0
  );
}

/** "Değişimler: 3 et, 2 ekmek", under the foods. */
function isCalledSum({ below }: Pair): boolean {
  const [label, mark] = below[0]?.line?.terms ?? [];
  return (
    isCounts(below[0]) &&
    is(label, 'unit') &&
    label.unit === 'exchange' &&
    is(mark, 'colon')
  );
}

/** Whether a list gives most of its foods beside their counts. */
export function saysTwice(bodies: Body[]): boolean {
  const pairs = bodies.flatMap(body => pairsIn(body.entries)).filter(isCovered);
  if (pairs.length === 0) return false;
  const paired = new Set(pairs.flatMap(pair => [...pair.above, ...pair.below]));
  const foods = bodies
    .flatMap(body => body.entries)
    .filter(entry => entry.slots.length > 0 && !isCounts(entry));
  return (
    sumOf(pairs, groupsAgreeing) > 1 &&
    foods.filter(entry => paired.has(entry)).length * 3 > foods.length * 2
  );
}

/** Whether the lines below say again what those above do. */
export function restates(pair: Pair, isHabit: boolean): boolean {
  return (
    isExample(pair) ||
    namesOnly(pair) ||
    isCalledSum(pair) ||
    (isCovered(pair) &&
      (isHabit || isSetUnder(pair) || groupsAgreeing(pair) > 2))
  );
}
