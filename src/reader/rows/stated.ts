import { sumOf } from '../../../core/helpers/decimal.helper';
import { has } from '../words/terms';

import { isCountedBy, withCountsPlaced } from './countPlaces';
import {
  closesFood,
  countsOf,
  explains,
  isBareCount,
  mayRestate,
  saysExchange,
} from './explains';
import { joinOptions } from './options';
import { isMeasured } from './phrases';
import { applyCounts } from './restate';
import {
  type Context,
  flagAll,
  groupOf,
  type Part,
  type Row,
  rowsIn,
  type Slot,
} from './row';
import { isCount, slotOf } from './servings';
import { tidy } from './wording';

const LONGEST_RUN = 8;

function runFrom(
  parts: Part[],
  from: number,
  goesOn: (part: Part) => boolean,
): Part[] {
  const ahead = parts.slice(from, from + LONGEST_RUN);
  const end = ahead.findIndex((part, at) => at > 0 && !goesOn(part));
  return end < 0 ? ahead : ahead.slice(0, end);
}

/** A count makes a food even of what would be a note: "Salata (1 sebze)". */
function asFood(part: Part, context: Context): Part {
  return part.slots.length > 0
    ? part
    : { ...part, slots: [slotOf(part.phrase, part.phrase.brackets, context)] };
}

function wordsOf(foods: Part[], { text }: Context): string {
  const [first, last] = [foods[0]?.phrase, foods[foods.length - 1]?.phrase];
  return tidy(text.slice(first?.start, last?.brackets[0]?.start ?? last?.end));
}

function merged(
  foods: Part[],
  counts: Row[],
  context: Context,
  keepsApart = false,
): Slot[] {
  const slots = joinOptions(
    foods.map(part => ({ ...part, extras: [] })),
    context.text,
  );
  const extras = foods
    .flatMap(part => part.extras)
    .filter(slot => !counts.some(({ group }) => group === groupOf(slot)));
  return [
    ...applyCounts(counts, slots, wordsOf(foods, context), keepsApart),
    ...extras,
  ];
}

/** In "1 yumurta + 30 g peynir (2 et)" and "Kabak, mantar (1 sebze)", the count covers the earlier food too. */
function coveredBy(counts: Row[], last: Part, earlier: Part[]): Part[] {
  const run = [last];
  const isShort = (row: Row): boolean =>
    sumOf(
      countsOf(run).filter(({ group }) => group === row.group),
      ({ count }) => count,
    ) < row.count;
  for (const part of earlier.slice(-LONGEST_RUN).reverse()) {
    const { phrase } = run[0] ?? last;
    const isOwn = rowsIn(part.slots).some(row => row.countSource === 'stated');
    if (isOwn || phrase.joiner === 'stop') break;
    const isUnknown = !part.phrase.named && has(part.phrase.words, 'unknown');
    const fits = counts.some(row =>
      isUnknown
        ? phrase.joiner === 'and' && !run.some(food => isCountedBy(food, row))
        : isCountedBy(part, row) &&
          (phrase.joiner === 'or' || !isMeasured(phrase) || isShort(row)),
    );
    if (!fits && part.slots.length > 0) break;
    if (fits) run.unshift(part);
  }
  return run;
}

function holding(part: Part, slots: Slot[]): Part {
  return { ...part, slots, extras: [], counts: [], isNote: false };
}

/** "2 et: 1 yumurta, 30 g peynir". Gives the number of parts taken. */
function takeCountsFirst(
  done: Part[],
  parts: Part[],
  at: number,
  context: Context,
): number {
  const part = parts[at] as Part;
  const run = runFrom(
    parts,
    at,
    other => isBareCount(other) && other.phrase.joiner === 'and',
  );
  const [next, counts] = [parts[at + run.length], countsOf(run)];
  if (
    !next ||
    isBareCount(next) ||
    !explains(run[run.length - 1] ?? part, next, counts)
  ) {
    done.push(part);
    return 1;
  }
  const foods = runFrom(
    parts,
    at + run.length,
    other => !isBareCount(other) && other.phrase.joiner !== 'stop',
  );
  const eaten = foods.length === 1 ? [asFood(next, context)] : foods;
  done.push(
    holding(part, merged(eaten, counts, context)),
    ...foods
      .filter(food => food.isNote && foods.length > 1)
      .map(food => ({ ...food, slots: [], extras: [] })),
  );
  return run.length + foods.length;
}

/** "2 dilim ekmek (2 ekmek)", "2 dilim ekmek = 2 ekmek". Gives the number of parts taken. */
function takeFoodFirst(
  done: Part[],
  parts: Part[],
  at: number,
  context: Context,
): number {
  const [part, next] = [parts[at] as Part, parts[at + 1]];
  const run =
    closesFood(next) &&
    (isBareCount(next) ||
      (isMeasured(part.phrase) &&
        !saysExchange(part) &&
        groupOf(part.slots[0]) === groupOf(next?.slots[0])))
      ? runFrom(parts, at + 1, isBareCount)
      : [];
  const trailing =
    next && run.length > 0 && explains(part, next, countsOf(run)) ? run : [];
  const counts = [...part.counts, ...countsOf(trailing)];
  if (counts.length === 0) done.push(part);
  else {
    const covered = coveredBy(counts, asFood(part, context), done);
    const [first = part] = covered;
    const between =
      covered.length > 1 ? done.splice(done.lastIndexOf(first)) : [];
    const foods = covered.map(food => asFood(food, context));
    done.push(
      holding(first, merged(foods, counts, context, true)),
      ...between.filter(other => !covered.includes(other)),
    );
  }
  return 1 + trailing.length;
}

/** In "1 meyve + 1 süt (1 elma + 1 kefir)", the apple that the last count leaves over is an earlier count's. */
function withoutLeftovers(parts: Part[]): Part[] {
  const counted = new Set<Row['group']>();
  return parts.map(part => {
    const [own, ...others] = part.slots;
    if (!own || !isCount(part.phrase)) return part;
    const kept = others.filter(
      slot =>
        !counted.has(groupOf(slot)) ||
        rowsIn([slot])[0]?.countSource === 'stated',
    );
    counted.add(groupOf(own));
    return kept.length < others.length
      ? { ...part, slots: [own, ...kept] }
      : part;
  });
}

/** Pairs stated counts with the foods that they are stated for, before or after them. */
export function withStatedCounts(written: Part[], context: Context): Part[] {
  const parts = withCountsPlaced(written);
  const [first] = parts;
  if (first && parts.length <= LONGEST_RUN && mayRestate(parts)) {
    const slots = merged([first], countsOf(parts.slice(1)), context);
    return [holding(first, flagAll(slots, 'unclearOptions'))];
  }
  const done: Part[] = [];
  for (let at = 0; at < parts.length;) {
    const take = isBareCount(parts[at]) ? takeCountsFirst : takeFoodFirst;
    at += take(done, parts, at, context);
  }
  return done.length > 1 ? withoutLeftovers(done) : done;
}
