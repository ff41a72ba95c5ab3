import { sumOf } from '../../../core/helpers/decimal.helper';
import { COUNTS_AS } from '../vocabulary/markers';
import { has, is } from '../words/terms';

import { isCountedBy, withCountsPlaced } from './countPlaces';
import { joinOptions } from './options';
import { isMeasured } from './phrases';
import { applyCounts } from './restate';
import {
  type Context,
  firstServings,
  flagAll,
  groupOf,
  isMainCourse,
  type Part,
  type Row,
  rowsIn,
  type Slot,
} from './row';
import { isCount, slotOf } from './servings';
import { tidy } from './wording';

const LONGEST_RUN = 8;
const THAT_IS = /^(yani|olarak|icin|such as|like|yaklasik|about)$/;

function isBareCount(part: Part | undefined): boolean {
  return (
    !!part &&
    part.slots.length > 0 &&
    part.counts.length === 0 &&
    isCount(part.phrase) &&
    rowsIn(part.slots).every(row => !row.amountText)
  );
}

/** After a food, "– 3 cereal exchanges" and "= 2 değişim pilav" are counts too. */
function closesFood(part: Part | undefined): boolean {
  return (
    isBareCount(part) ||
    (!!part &&
      /dash|explains/.test(part.phrase.joiner) &&
      saysExchange(part) &&
      part.slots.length > 0 &&
      rowsIn(part.slots).every(row => row.group && !row.amountText))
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
    const isUnknown = !part.phrase.named && has(part.phrase.words, 'unknown');
    const fits = counts.some(row =>
      isUnknown
        ? phrase.joiner === 'and' && !run.some(food => isCountedBy(food, row))
        : isCountedBy(part, row) &&
          (phrase.joiner === 'or' || !isMeasured(phrase) || isShort(row)),
    );
    if (isOwn || phrase.joiner === 'stop' || (!fits && part.slots.length > 0))
      break;
    if (fits) run.unshift(part);
  }
  return run;
}

function saysExchange({ phrase }: Part): boolean {
  return phrase.amounts.some(({ unit }) => unit === 'exchange');
}

/** "2 ekmek değişimi olarak 4 kaşık pilav", "4 köfte yani 120 g et" */
function isLinked({ phrase: first }: Part, { phrase: second }: Part): boolean {
  return [
    first.words[first.words.length - 1],
    second.words[0],
    second.words[second.words.length - 1],
  ].some(
    word => word && (THAT_IS.test(word.text) || COUNTS_AS.test(word.text)),
  );
}

/** "1 meyve | 2 ceviz" are two foods in two cells. Pulses, though, are counted in more than one group. */
function onlyStandsBeside(first: Part, second: Part, counts: Row[]): boolean {
  const [food, count] = isBareCount(first) ? [second, first] : [first, second];
  const [row] = countsOf([food]);
  return (
    is(first.phrase.atoms[first.phrase.atoms.length - 1], 'cell') &&
    !saysExchange(count) &&
    !!row &&
    !row.flagReason &&
    !(row.group === 'bread' && isMainCourse(food.slots[0])) &&
    counts.every(({ group }) => group !== row.group)
  );
}

/** Whether a food and some counts beside it say one thing, whichever comes first. */
function explains(first: Part, second: Part, counts: Row[]): boolean {
  const food = isBareCount(first) ? second : first;
  const { joiner } = second.phrase;
  if (onlyStandsBeside(first, second, counts)) return false;
  if (
    joiner === 'explains' ||
    (food === first && is(second.phrase.words[0], 'total')) ||
    (joiner === 'dash' &&
      food === first &&
      saysExchange(second) &&
      !first.phrase.named)
  )
    return (
      food.slots.length > 0 ||
      (food.isNote &&
        (food.phrase.named !== null || food.phrase.joiner === 'and'))
    );
  if (!counts.some(({ group }) => group === food.phrase.named?.food.group))
    return false;
  if (joiner !== 'none' && joiner !== 'comma' && joiner !== 'slash')
    return joiner === 'dash';
  if (isLinked(first, second)) return true;
  const agrees = countsOf([food])[0]?.count === counts[0]?.count;
  // "2 et 60 g peynir", though "2 ekmek 4 kaşık pilav" is two foods.
  if (food === second)
    return (
      joiner === 'none' &&
      agrees &&
      (saysExchange(first) ||
        (counts[0]?.group !== 'bread' &&
          food.phrase.amounts.some(({ unit }) => unit)))
    );
  // "1 kase yoğurt, 1 süt değişimi"
  return isMeasured(food.phrase)
    ? saysExchange(second) && agrees
    : joiner === 'none' || saysExchange(second);
}

/**
 * "1 küçük elma, 1 meyve" and "1 tost 2 ekmek 1 et" may say one thing twice. Beside a soup or a
 * pilaf, though, "1 ekmek" is bread.
 */
function mayRestate([food, ...rest]: Part[]): boolean {
  const [next] = rest;
  if (!food || !next || !/comma|none|slash/.test(next.phrase.joiner))
    return false;
  const [own, stated] = [countsOf([food]), countsOf(rest)];
  if (
    own.length !== stated.length ||
    own[0]?.countSource !== 'worked' ||
    !own.every(row => stated.some(({ group }) => group === row.group))
  )
    return false;
  const agrees = own[0].count === stated[0]?.count;
  if (!rest.every(isBareCount))
    return agrees && rest.length === 1 && isLinked(food, next);
  if (explains(food, next, stated)) return false;
  return (
    own.length > 1 ||
    saysExchange(next) ||
    (agrees
      ? own[0].group !== 'bread' || /ekme[kg]/.test(own[0].foodId ?? '')
      : next.phrase.joiner === 'slash')
  );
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
    closesFood(next) && (isBareCount(next) || !saysExchange(part))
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
  return done;
}
