import type { PortionSize } from '../../../core/schemas/basics.schema';
import { cutOut, joinUp, lineOf } from '../lines/line';
import { readContent } from '../rows/readContent';
import { flagAll, groupOf, type Row } from '../rows/row';
import { noteOf } from '../rows/wording';
import { onFrom } from '../runs';
import { isMark } from '../words/terms';

import type { Body, Entry } from './body';
import {
  isCounts,
  isCovered,
  isExample,
  namesOnly,
  pairsIn,
  restates,
  rowsOf,
  saysTwice,
  totalOf,
} from './countPairs';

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

/** Counts a meal once where it is given twice, as counts and as foods. The other becomes a note. */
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
    if (!last || !first || !restates(pair, isHabit) || slots.has(last))
      continue;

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
    const dropped =
      food === last && (namesOnly(pair) || !isCovered(pair)) ? above : below;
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
