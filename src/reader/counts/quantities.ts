import { roundToStep } from '../../../core/helpers/decimal.helper';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { FlagReason } from '../../../core/schemas/list.schema';
import { CUSTOMARY } from '../vocabulary/measures';
import { has, type MeasuredFood, only, type Term } from '../words/terms';

import type { Amount } from './amounts';
import { divide, type Quantity, type Share } from './divide';

/** A bare number this high is more often grams than pieces or exchanges: "Tavuk 120". */
export const FEWEST_GRAMS = 20;
const MOST_EXCHANGES_IN_PIECES = 8;

/** In "1 adet 3 yumurtalı omlet", the first amount is the dish's and the second the food's. */
function countsDish(
  { number, unit, end }: Amount,
  next: Amount | undefined,
): boolean {
  return (
    number?.value === 1 &&
    (unit === 'piece' || unit === 'portion' || unit === 'plate') &&
    next?.start === end + 1 &&
    next.number !== null &&
    next.unit === null
  );
}

/** Each measure that a row gives of its food. With none, that is one portion. */
export function quantitiesOf(amounts: Amount[], words: Term[]): Quantity[] {
  const share = only(words, 'share')[0]?.value ?? 1;
  const loneUnit = amounts.find(({ number, unit }) => !number && unit)?.unit;
  const loneSize =
    amounts.find(({ number, unit }) => !number && !unit)?.size ?? null;
  const state = has(words, 'dry')
    ? 'dry'
    : has(words, 'cooked')
      ? 'cooked'
      : null;
  const numbered = amounts.filter(
    (amount, at) => amount.number && !countsDish(amount, amounts[at + 1]),
  );
  const quantities = (numbered.length > 0 ? numbered : amounts.slice(0, 1)).map(
    ({ number, unit, size, isTotal, isHeaped }): Quantity => ({
      value: (number?.value ?? 1) * share,
      unit: unit ?? loneUnit ?? 'piece',
      size: size ?? loneSize,
      state,
      isTotal,
      isHeaped,
    }),
  );
  return quantities.length > 0
    ? quantities
    : [
        {
          value: share,
          unit: share < 1 ? 'piece' : 'portion',
          size: null,
          state,
        },
      ];
}

function shareOf(
  quantity: Quantity,
  { like, group, kind }: MeasuredFood,
  size: PortionSize,
): Share {
  // "1 orta boy meyve" is not measured against the apple that stands in for it.
  const isAnySize =
    kind === 'group' && quantity.size === 'medium' && group === 'fruit';
  const share = divide(
    isAnySize ? { ...quantity, size: null } : quantity,
    like,
    size,
  );
  const { unit, value } = quantity;
  if (
    unit === 'piece' &&
    value >= FEWEST_GRAMS &&
    share.exchanges > MOST_EXCHANGES_IN_PIECES
  )
    return {
      ...divide({ ...quantity, unit: 'gram' }, like, size),
      sure: false,
    };
  const usual = CUSTOMARY.find(([ids]) => ids.test(like.id))?.[1][unit];
  if (
    usual &&
    !quantity.isHeaped &&
    value % usual === 0 &&
    roundToStep(share.exchanges) !== value / usual
  )
    return { ...share, sure: false };
  // "ÇK" is a çorba kaşığı to some, and only fats are measured by the çay kaşığı.
  return unit === 'teaSpoon' && group !== 'fat'
    ? { ...share, sure: false }
    : share;
}

function agree(one: number, other: number): boolean {
  return Math.abs(other - one) <= Math.max(one / 4, 0.75 * Math.min(1, one));
}

/** What the measures of one food come to together: "1 kase (200 g)". The first sure one counts. */
export function weighFood(
  food: MeasuredFood,
  quantities: Quantity[],
  size: PortionSize,
): { exchanges: number; flag: FlagReason | null } {
  const shares = quantities.map(quantity => ({
    quantity,
    ...shareOf(quantity, food, size),
  }));
  const weight = shares.find(({ quantity }) => quantity.unit === 'gram');
  const several = shares.find(
    ({ quantity }) =>
      quantity.value > 1 && /piece|slice|pack|portion/.test(quantity.unit),
  );
  // In "2 kutu süt (200 ml)", the weight is that of each.
  if (
    weight &&
    !weight.quantity.isTotal &&
    several &&
    !agree(several.exchanges, weight.exchanges) &&
    agree(several.exchanges, weight.exchanges * several.quantity.value)
  )
    return {
      exchanges: several.sure
        ? several.exchanges
        : weight.exchanges * several.quantity.value,
      flag: several.sure ? 'countMismatch' : 'guessedUnit',
    };

  const [first, ...others] = shares.filter(share => share.sure);
  if (!first)
    return {
      exchanges: (weight ?? shares[0])?.exchanges ?? 1,
      flag: 'guessedUnit',
    };
  // Pieces are exact, and spoons say how full a bowl is.
  const agreed = others.every(({ exchanges, quantity }) =>
    /^(piece piece|bowl tablespoon)$/.test(
      `${first.quantity.unit} ${quantity.unit}`,
    )
      ? exchanges === first.exchanges
      : agree(first.exchanges, exchanges),
  );
  return { exchanges: first.exchanges, flag: agreed ? null : 'countMismatch' };
}
