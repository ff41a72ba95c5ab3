import { sumOf } from '../../../core/helpers/decimal.helper';
import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import { cutOut, joinUp, type Line, lineOf } from '../lines/line';
import { readContent } from '../rows/readContent';
import { firstServings, flagAll, groupOf, type Row } from '../rows/row';
import { noteOf } from '../rows/wording';
import { cutBefore, onFrom, upTo } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is, isMark } from '../words/terms';

import type { Body, Entry } from './body';
import { isLevelWith, isUnder } from './nesting';

/** Lines of counts ("2 et") over lines of foods, or the other way round. They may be one meal said twice. */
type Pair = { above: Entry[]; below: Entry[] };

function rowsOf(entries: Entry[]): Row[] {
  return entries.flatMap(({ slots }) => firstServings(slots).flat());
}

function isCounts(entry: Entry | undefined): boolean {
  const rows = entry ? rowsOf([entry]) : [];
  return (
    rows.length > 0 &&
    rows.every(row => row.countSource === 'stated' && !row.amountText) &&
    // "Omlet (2 et)" is a food.
    !(rows[0]?.name && has(entry?.terms?.slice(1) ?? [], 'open'))
  );
}

function totalOf(group: Group | null, rows: Row[]): number {
  return sumOf(rows, row => (row.group === group ? row.count : 0));
}

function pairsIn(entries: Entry[]): Pair[] {
  const blocks = cutBefore(
    entries,
    (entry, at) => at > 0 && isCounts(entry) !== isCounts(entries[at - 1]),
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

function isCovered(pair: Pair): boolean {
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

function isExample({ above, below: [first] }: Pair): boolean {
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
function namesOnly({ above, below }: Pair): boolean {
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

/** Whether a list gives most of its foods beside their counts. */
export function saysTwice(bodies: Body[]): boolean {
  const pairs = bodies.flatMap(body => pairsIn(body.entries)).filter(isCovered);
  const paired = new Set(pairs.flatMap(pair => [...pair.above, ...pair.below]));
  const foods = bodies
    .flatMap(body => body.entries)
    .filter(entry => entry.slots.length > 0 && !isCounts(entry));
  return (
    sumOf(pairs, groupsAgreeing) > 1 &&
    foods.filter(entry => paired.has(entry)).length * 3 > foods.length * 2
  );
}

/** A food and its count, on two lines, are read as "food (count)". */
function joined(food: Entry, count: Entry, size: PortionSize): Entry['slots'] {
  const [foodText, countText] = [food, count].map(({ line, terms = [] }) => {
    const words = onFrom(terms, term => !isMark(term));
    return (
      line && cutOut(line, words[0]?.start ?? 0, terms[terms.length - 1]?.end)
    );
  });
  if (!foodText || !countText) return food.slots;
  const bare = { ...countText, text: countText.text.replace(/[()]/g, ' ') };
  const both = joinUp([foodText, bare], ' (');
  const { text, terms } = lineOf({ ...both, text: `${both.text})` });
  return flagAll(
    readContent(terms, { text, source: text, size }).slots,
    food.line?.flag ?? count.line?.flag ?? null,
  );
}

/** A count under several foods is their sum. It is a lone food's own, and casts doubt on several that add up otherwise. */
function checked(entry: Entry, foods: Row[], counts: Row[]): Entry['slots'] {
  return entry.slots.flatMap(slot => {
    const group = groupOf(slot);
    const count = totalOf(group, counts);
    const [row, ...others] = slot.flat(2);
    if (!row || count === 0 || count === totalOf(group, foods)) return [slot];
    return others.length === 0 && row.count === totalOf(group, foods)
      ? flagAll(
          [[[[{ ...row, count, countSource: 'stated' }]]]],
          'countMismatch',
        )
      : flagAll([slot], 'countMismatch');
  });
}

/** Counts a meal once where it is given twice, as counts and as foods. What came second becomes a note. */
export function withoutRestating(
  body: Body,
  listSaysTwice: boolean,
  size: PortionSize,
): Body {
  const pairs = pairsIn(body.entries);
  if (pairs.length === 0) return body;
  const isHabit = listSaysTwice || saysTwice([body]);
  const slots = new Map<Entry, Entry['slots'] | null>();
  const notes: string[] = [];
  for (const pair of pairs) {
    const { above, below } = pair;
    const [last, first] = [above[above.length - 1], below[0]];
    const restates =
      isExample(pair) ||
      namesOnly(pair) ||
      (isCovered(pair) &&
        (isHabit || isSetUnder(pair) || groupsAgreeing(pair) > 2));
    if (!last || !first || !restates || slots.has(last)) continue;

    const [food, count] = isCounts(last) ? [first, last] : [last, first];
    const isOneFood =
      below.length === 1 &&
      food.slots.length === 1 &&
      (count.slots.length === 1
        ? groupOf(food.slots[0]) === groupOf(count.slots[0])
        : food === last && above.length === 1);
    if (isOneFood && !isExample(pair)) {
      slots.set(first, null);
      slots.set(last, joined(food, count, size));
      continue;
    }
    const dropped = food === last && namesOnly(pair) ? above : below;
    for (const entry of dropped) {
      slots.set(entry, null);
      if (entry.line) notes.push(...noteOf(entry.line.terms, entry.line.text));
    }
    const [foods, counts] = [rowsOf(above), rowsOf(below)];
    if (food === last && dropped === below)
      for (const entry of above)
        slots.set(entry, checked(entry, foods, counts));
  }
  return {
    ...body,
    entries: body.entries.flatMap(entry =>
      slots.get(entry) === null
        ? []
        : { ...entry, slots: slots.get(entry) ?? entry.slots },
    ),
    notes: [...body.notes, ...notes],
  };
}
