import { findFood } from '../../../core/foods/foods';
import { sumOf } from '../../../core/helpers/decimal.helper';

import { joinOptions, type Part } from './options';
import { isMeasured } from './phrases';
import {
  type Context,
  firstServings,
  flagAll,
  groupOf,
  type Row,
  rowsIn,
  type Serving,
  type Slot,
} from './row';
import { isCount, slotOf } from './servings';
import { tidy } from './wording';

const LONGEST_RUN = 8;

/** A stated count wins. It is flagged only where the amount beside it says something far off. */
function restate(row: Row, stated: Row): Row {
  const isSame = row.group === stated.group;
  const [less, more] = [
    Math.min(row.count, stated.count),
    Math.max(row.count, stated.count),
  ];
  const clashes =
    isSame && !row.flagReason && more > 2 * less && more - less > 1;
  const doubt =
    row.flagReason === 'doubtfulNumber' && less !== more
      ? row.flagReason
      : null;
  return {
    ...row,
    group: stated.group,
    count: stated.count,
    countSource: 'stated',
    foodId: isSame ? row.foodId : null,
    flagReason:
      stated.flagReason ?? doubt ?? (clashes ? 'countMismatch' : null),
  };
}

function restateAll(serving: Serving, counts: Row[]): Serving {
  return counts.map(stated =>
    restate(
      serving.find(row => row.group === stated.group) ?? serving[0] ?? stated,
      stated,
    ),
  );
}

function addsUp(slots: Slot[], { group, count }: Row): boolean {
  const rows = firstServings(slots).flat();
  return (
    rows.every(row => row.group === group) &&
    sumOf(rows, row => row.count) === count
  );
}

/**
 * Gives foods the counts stated for them. Several foods under one count are one row, in `words`,
 * unless they are to be kept apart and their own counts add up to it.
 */
export function applyCounts(
  counts: Row[],
  slots: Slot[],
  words: string,
  keepsApart = false,
): Slot[] {
  const isOneFood = (slot: Slot): boolean =>
    slot.every(option => option.length === 1);
  const restated = (slot: Slot, own: Row[]): Slot =>
    slot.map(option => option.map(serving => restateAll(serving, own)));
  if (slots.length === 1 && slots.every(isOneFood))
    return slots.map(slot => restated(slot, counts));

  const isCovered = (slot: Slot): boolean =>
    counts.length === 1 || counts.some(({ group }) => group === groupOf(slot));
  const stated = counts.flatMap((count): Slot[] => {
    const own = slots.filter(
      slot => counts.length === 1 || groupOf(slot) === count.group,
    );
    if (own.length === 1 && own.every(isOneFood))
      return own.map(slot => restated(slot, [count]));
    // The starred-fruit limit needs to know each fruit.
    const isStarred = rowsIn(own).some(row => findFood(row.foodId)?.fastSugar);
    return (keepsApart || isStarred) && addsUp(own, count)
      ? own
      : [[[[{ ...count, name: words }]]]];
  });
  return [...stated, ...slots.filter(slot => !isCovered(slot))];
}

function isBareCount(part: Part | undefined): boolean {
  return (
    !!part &&
    part.slots.length > 0 &&
    isCount(part.phrase) &&
    rowsIn(part.slots).every(row => !row.amountText)
  );
}

function countsOf(parts: Part[]): Row[] {
  return parts.flatMap(part => firstServings(part.slots).flat());
}

function runFrom(
  parts: Part[],
  from: number,
  goesOn: (part: Part) => boolean,
): Part[] {
  const ahead = parts.slice(from, from + LONGEST_RUN);
  const end = ahead.findIndex((part, at) => at > 0 && !goesOn(part));
  return end < 0 ? ahead : ahead.slice(0, end);
}

function merged(
  foods: Part[],
  counts: Row[],
  { text }: Context,
  keepsApart = false,
): Slot[] {
  const [first, last] = [foods[0]?.phrase, foods[foods.length - 1]?.phrase];
  const end = last?.brackets[0]?.start ?? last?.end;
  const slots = joinOptions(foods.map(part => ({ ...part, extras: [] })));
  const extras = foods
    .flatMap(part => part.extras)
    .filter(slot => !counts.some(({ group }) => group === groupOf(slot)));
  return [
    ...applyCounts(
      counts,
      slots,
      tidy(text.slice(first?.start, end)),
      keepsApart,
    ),
    ...extras,
  ];
}

/** In "1 yumurta + 30 g peynir (2 et)", the count covers the earlier food too. */
function coveredBy(counts: Row[], last: Part, earlier: Part[]): number {
  const run = [last];
  const isShort = (row: Row): boolean =>
    sumOf(
      countsOf(run).filter(({ group }) => group === row.group),
      ({ count }) => count,
    ) < row.count;
  for (const part of earlier.slice(-LONGEST_RUN).reverse()) {
    const { joiner } = (run[0] ?? last).phrase;
    const isOwn = rowsIn(part.slots).some(row => row.countSource === 'stated');
    const fits = counts.some(
      row =>
        row.group === groupOf(part.slots[0]) &&
        (joiner === 'or' || isShort(row)),
    );
    if (isOwn || !fits) break;
    run.unshift(part);
  }
  return run.length - 1;
}

function explains(food: Part, next: Part, counts: Row[]): boolean {
  const { named } = food.phrase;
  const { joiner } = next.phrase;
  if (joiner === 'explains')
    return food.slots.length > 0 || (food.isNote && named !== null);
  const matches = counts.some(({ group }) => group === named?.food.group);
  // "1 kase yoğurt, 1 süt değişimi" says one thing twice.
  const saysExchange =
    next.phrase.amounts.some(({ unit }) => unit === 'exchange') ||
    next.phrase.words.some(({ text }) => text === 'olarak' || text === 'yani');
  if (matches && saysExchange && (joiner === 'comma' || joiner === 'slash'))
    return countsOf([food])[0]?.count === counts[0]?.count;
  return (
    matches &&
    (joiner === 'dash' ||
      (joiner === 'none' && next !== food && !isMeasured(food.phrase)))
  );
}

/** "4 köfte yani 120 g et" */
function saysThatIs({ phrase }: Part): boolean {
  return phrase.words.some(({ text }) => text === 'yani');
}

/** "1 küçük elma, 1 meyve" may say one thing twice. Beside a soup or a pilaf, though, "1 ekmek" is bread. */
function mayRestate(parts: Part[]): boolean {
  const [food, count] = parts;
  if (
    parts.length !== 2 ||
    !food ||
    !count ||
    !['comma', 'none'].includes(count.phrase.joiner) ||
    (isBareCount(count)
      ? explains(food, count, countsOf([count]))
      : !parts.some(saysThatIs))
  )
    return false;
  const [[own], [stated]] = [countsOf([food]), countsOf([count])];
  return (
    own?.countSource === 'worked' &&
    own.group === stated?.group &&
    own.count === stated.count &&
    (own.group !== 'bread' || /ekme[kg]/.test(own.foodId ?? ''))
  );
}

/** Pairs stated counts with the foods that they are stated for, before or after them. */
export function withStatedCounts(parts: Part[], context: Context): Part[] {
  const done: Part[] = [];
  const add = (part: Part, slots: Slot[]): void => {
    done.push({ ...part, slots, extras: [], counts: [], isNote: false });
  };
  const asFood = (part: Part): Part =>
    part.slots.length > 0
      ? part
      : {
          ...part,
          slots: [slotOf(part.phrase, part.phrase.brackets, context)],
        };

  if (parts[0] && mayRestate(parts)) {
    add(
      parts[0],
      flagAll(
        merged([parts[0]], countsOf(parts.slice(1)), context),
        'unclearOptions',
      ),
    );
    return done;
  }
  for (let at = 0; at < parts.length; at++) {
    const part = parts[at] as Part;
    if (isBareCount(part)) {
      // "2 et: 1 yumurta, 30 g peynir"
      const run = runFrom(
        parts,
        at,
        other => isBareCount(other) && other.phrase.joiner === 'and',
      );
      const next = parts[at + run.length];
      if (next && !isBareCount(next) && explains(next, next, countsOf(run))) {
        const foods = runFrom(
          parts,
          at + run.length,
          other => !isBareCount(other) && other.phrase.joiner !== 'stop',
        );
        add(
          part,
          merged(
            foods.length === 1 ? foods.map(asFood) : foods,
            countsOf(run),
            context,
          ),
        );
        if (foods.length > 1)
          done.push(
            ...foods
              .filter(food => food.isNote)
              .map(food => ({ ...food, slots: [], extras: [] })),
          );
        at += run.length + foods.length - 1;
      } else done.push(part);
      continue;
    }
    // "2 dilim ekmek (2 ekmek)", "2 dilim ekmek = 2 ekmek"
    const next = parts[at + 1];
    const run = isBareCount(next) ? runFrom(parts, at + 1, isBareCount) : [];
    const trailing =
      next && run.length > 0 && explains(part, next, countsOf(run)) ? run : [];
    const counts = [...part.counts, ...countsOf(trailing)];
    if (counts.length === 0) {
      done.push(part);
      continue;
    }
    const food = asFood(part);
    const foods = [
      ...done.splice(done.length - coveredBy(counts, food, done)),
      food,
    ];
    add(foods[0] ?? food, merged(foods, counts, context, true));
    at += trailing.length;
  }
  return done;
}
