import { roundToStep } from '../../../core/helpers/decimal.helper';
import { COUNT_STEP, LIMITS } from '../../../core/limits';
import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import type { FlagReason } from '../../../core/schemas/list.schema';
import type { RowReading } from '../../types/parsedList.type';
import { USUAL_SERVING } from '../vocabulary/dishes';
import { type Dish, has, type Term } from '../words/terms';

import type { Amount } from './amounts';
import { GROUPS_IN_A_DISH } from './dishes';
import { type Quantity, timesOf } from './divide';
import type { Named } from './named';
import { FEWEST_GRAMS, quantitiesOf, weighFood } from './quantities';
import { hasOddName } from './variants';

/** More than this in one row is more often a misreading than a prescription. */
const MOST_IN_A_ROW: Record<Group, number> = {
  meat: 8,
  milk: 3,
  vegetable: 4,
  fruit: 4,
  bread: 6,
  fat: 6,
};
/** Less than this is stretched too far by rounding up to a half. */
const LEAST_IN_A_ROW = 0.32;

function reading(
  group: Group | null,
  exchanges: number,
  flag: FlagReason | null,
  more?: Partial<RowReading>,
): RowReading {
  const rounded = roundToStep(exchanges);
  const unusual =
    exchanges < LEAST_IN_A_ROW ||
    (group !== null && rounded > MOST_IN_A_ROW[group]);
  return {
    group,
    count: Math.min(LIMITS.count, Math.max(COUNT_STEP, rounded)),
    countSource: 'worked',
    foodId: null,
    flagReason: flag ?? (unusual ? 'unusualCount' : null),
    ...more,
  };
}

/** "1 porsiyon et" is a helping of several exchanges, while "Et: 2 porsiyon" more likely counts them. */
function mayBeHelping({ food, saysGroup }: Named): boolean {
  return food.group === 'meat' && !saysGroup;
}

/** The amount that gives exchanges outright: "2 değişim", or the bare number of "2 ekmek". */
export function statedIn(
  amounts: Amount[],
  named: Named | null,
): Amount | undefined {
  // Some dietitians count pulses as a group of their own.
  const isGroup =
    (named?.food.kind === 'group' || named?.term.text.includes('baklagil')) &&
    named?.mixedWith.length === 0;

  const saysExchange = amounts.some(
    ({ number, unit }) => !number && unit === 'exchange',
  );
  // "Sebze (yemek kaşığı): 4", though not "3 et (avuç içi kadar)".
  const countLeads =
    !!amounts[0]?.number && amounts[0].start < (named?.term.start ?? 0);
  const saysMeasure = amounts.some(
    ({ number, unit }) =>
      !number &&
      unit &&
      unit !== 'exchange' &&
      unit !== 'portion' &&
      !countLeads,
  );
  return amounts.find(
    ({ number, unit, size, start }) =>
      number &&
      (unit === 'exchange' ||
        ((saysExchange || (isGroup && named.saysGroup)) &&
          !size &&
          (unit ?? 'piece') === 'piece') ||
        (isGroup &&
          !size &&
          ((unit === null && !saysMeasure && number.value < FEWEST_GRAMS) ||
            (unit === 'portion' &&
              (!mayBeHelping(named) ||
                number.value > 1 ||
                start > named.term.start))))),
  );
}

function weighDish(
  { exchanges, serving }: Dish,
  quantities: Quantity[],
): RowReading[] {
  const quantity =
    quantities.find(each => timesOf(each, serving)) ??
    (quantities[0] as Quantity);
  const servings =
    timesOf(quantity, serving) ??
    timesOf(quantity, USUAL_SERVING) ??
    quantity.value;
  const parts = Object.entries(exchanges);
  return parts.map(([group, each]) =>
    reading(
      group as Group,
      each * servings,
      parts.length > 1 ? 'mixedDish' : 'guessedFood',
    ),
  );
}

function weighStated(
  { number, unit }: Amount,
  named: Named | null,
  doubt: FlagReason | null,
): RowReading {
  const value = number?.value ?? 1;
  const group =
    named?.food.kind === 'salad' ? 'vegetable' : (named?.food.group ?? null);
  // "Yarım ekmek" is as likely half a loaf.
  const mayBeLoaf =
    group === 'bread' &&
    unit === null &&
    value < 1 &&
    /^[a-z]/.test(number?.text ?? '');
  const odd =
    mayBeLoaf || (unit === 'portion' && named && mayBeHelping(named))
      ? 'guessedUnit'
      : value % COUNT_STEP
        ? 'unusualCount'
        : null;
  return reading(group, value, group ? (odd ?? doubt) : 'unknownFood', {
    countSource: 'stated',
    foodId: named?.food.kind === 'table' ? named.food.like.id : null,
  });
}

/** In "1 bardak 1,5 yağlı süt", the bare number is no count: the measure beside it says otherwise. */
function isBelied(
  stated: Amount,
  amounts: Amount[],
  named: Named | null,
  size: PortionSize,
): boolean {
  const measures = amounts.filter(({ number, unit }) => number && unit);
  if (stated.unit || measures.length === 0 || named?.food.kind !== 'group')
    return false;
  const { exchanges, flag } = weighFood(
    named.food,
    quantitiesOf(measures, []),
    size,
  );
  return !flag && roundToStep(exchanges) !== stated.number?.value;
}

/** "1 porsiyon zeytinyağlı sebze" may be a plateful, which is two exchanges. */
function mayBePlateful(
  { unit }: Amount,
  named: Named | null,
  words: Term[],
): boolean {
  return (
    unit === 'portion' &&
    named?.food.group === 'vegetable' &&
    has(words, 'ingredient', 'cooked')
  );
}

/** In "yemek kaşığı pilav1", the real number is lost and the 1 is a misread letter. */
function endsInFalseOne([first, last]: Amount[], named: Named | null): boolean {
  return (
    !first?.number &&
    last?.number?.text === '1' &&
    last.start === named?.term.end
  );
}

/** What amounts of a food come to: one reading, or one for each group of a mixed dish. */
export function weigh(
  amounts: Amount[],
  named: Named | null,
  words: Term[],
  size: PortionSize,
): RowReading[] {
  const doubt =
    amounts.some(amount => amount.number?.doubtful) ||
    endsInFalseOne(amounts, named)
      ? 'doubtfulNumber'
      : named?.guessed
        ? 'guessedFood'
        : null;
  const stated = statedIn(amounts, named);
  if (stated)
    return [
      weighStated(
        stated,
        named,
        doubt ??
          (mayBePlateful(stated, named, words) ? 'guessedUnit' : null) ??
          (isBelied(stated, amounts, named, size) ? 'countMismatch' : null),
      ),
    ];
  const food = named?.food;
  if (!named || !food?.group) return [reading(null, 1, 'unknownFood')];

  const quantities = quantitiesOf(amounts, words);
  if (food.kind === 'dish') return weighDish(food, quantities);

  const { exchanges, flag } = weighFood(food, quantities, size);
  const measured = amounts.some(amount => amount.number) || has(words, 'share');
  const mixed = named.mixedWith.length > 0 ? 'mixedDish' : null;
  // Fats are as often measured by the small spoon as by the large one.
  const oddUnit = amounts.some(
    ({ guessed, isAnySpoon }) =>
      guessed || (isAnySpoon && food.group === 'fat'),
  )
    ? 'guessedUnit'
    : null;
  const oddName = hasOddName(words, food) ? 'guessedFood' : null;
  const rough = food.kind === 'rough' ? 'guessedFood' : null;
  return [
    reading(
      food.group,
      amounts.length === 0 && food.kind === 'group' ? 1 : exchanges,
      mixed ??
        (measured
          ? (doubt ?? rough ?? flag ?? oddUnit ?? oddName)
          : 'missingAmount'),
      {
        foodId: food.kind === 'table' ? food.like.id : null,
      },
    ),
    ...named.mixedWith
      .slice(0, GROUPS_IN_A_DISH - 1)
      .map(group => reading(group, 1, mixed)),
  ];
}
