import { flattened } from '../runs';
import { COUNTS_AS } from '../vocabulary/markers';
import { has, is } from '../words/terms';

import { isMeasured } from './phrases';
import { firstRows, isMainCourse, type Part, type Row, rowsIn } from './row';
import { isCount } from './servings';

const THAT_IS = /^(yani|olarak|icin|such as|like|yaklasik|about)$/;

export function isBareCount(part: Part | undefined): boolean {
  return (
    !!part &&
    part.slots.length > 0 &&
    part.counts.length === 0 &&
    isCount(part.phrase) &&
    rowsIn(part.slots).every(row => !row.amountText)
  );
}

/** After a food, "– 3 cereal exchanges" is a count too. */
export function closesFood(part: Part | undefined): boolean {
  return (
    isBareCount(part) ||
    (!!part &&
      /dash|explains/.test(part.phrase.joiner) &&
      part.phrase.amounts.some(
        ({ number, unit }) => !number && unit === 'exchange',
      ) &&
      part.phrase.brackets.length === 0 &&
      part.slots.length > 0 &&
      rowsIn(part.slots).every(row => row.group && !row.amountText))
  );
}

export function countsOf(parts: Part[]): Row[] {
  return flattened(parts.map(part => firstRows(part.slots)));
}

export function saysExchange({ phrase }: Part): boolean {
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

/** Beside a soup or a pilaf, "1 ekmek" is as likely bread. */
function isBesideBread(row: Row | undefined): boolean {
  return row?.group === 'bread' && !/ekme[kg]/.test(row.foodId ?? '');
}

/** Whether a food and some counts beside it say one thing, whichever comes first. */
export function explains(first: Part, second: Part, counts: Row[]): boolean {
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
        (food.phrase.named !== null ||
          (food === first && has(food.phrase.words, 'unknown'))))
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
    ? saysExchange(second) && agrees && !isBesideBread(countsOf([food])[0])
    : joiner === 'none' ||
        (saysExchange(second) && !isBesideBread(countsOf([food])[0]));
}

/**
 * "1 küçük elma, 1 meyve" and "1 tost 2 ekmek 1 et" may say one thing twice.
 */
export function mayRestate([food, ...rest]: Part[]): boolean {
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
    (saysExchange(next) &&
      (own[0].flagReason === 'guessedUnit' ||
        Math.abs(own[0].count - (stated[0]?.count ?? 0)) < 1)) ||
    (agrees ? !isBesideBread(own[0]) : next.phrase.joiner === 'slash')
  );
}
