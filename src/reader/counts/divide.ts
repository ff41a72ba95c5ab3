import type { Food, Portion } from '../../../core/foods/foods';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import {
  GRAMS,
  RULES_OF_THUMB,
  TABLE_UNITS,
  UNEVEN_FOODS,
  VOLUMES,
  WEIGHED_DRY,
} from '../vocabulary/measures';
import { namesIn } from '../vocabulary/names';
import type { Measures, Size, Unit } from '../vocabulary/units';

export type Quantity = {
  value: number;
  unit: Unit;
  size: Size | null;
  state: 'dry' | 'cooked' | null;
  isTotal?: boolean;
  isHeaped?: boolean;
};

/** Not yet rounded. It is `sure` where no measure had to be guessed. */
export type Share = { exchanges: number; sure: boolean };

const UNEVEN = new Set(namesIn(UNEVEN_FOODS));
const DRY = new Set(namesIn(WEIGHED_DRY));
const RULES = RULES_OF_THUMB.map(rule => ({
  ...rule,
  foods: new Set(namesIn(rule.foods)),
}));
const SIZE_STEPS: Record<Size, number> = {
  small: 0,
  thin: 0,
  medium: 1,
  large: 2,
  thick: 2,
};

/** A dry grain weighs about this many times as much once it is cooked. */
const SWELLING = 3;

/** How many of `to` one `from` holds. */
function ratio(from: Unit, to: Unit): number | null {
  if (from === to) return 1;
  for (const set of [...VOLUMES, GRAMS]) {
    const [a, b] = [set[from], set[to]];
    if (a && b) return a / b;
  }
  return null;
}

/** How many times the quantity holds one of these measures. */
export function timesOf(
  { value, unit }: Quantity,
  measures: Measures = {},
): number | null {
  for (const known of [unit, ...(Object.keys(measures) as Unit[])]) {
    const [each, factor] = [measures[known], ratio(unit, known)];
    if (each && factor) return (value * factor) / each;
  }
  return null;
}

/** A size next to the expected one changes nothing; one further doubles or halves the count. */
function sized(
  exchanges: number,
  { size, unit }: Quantity,
  expected: Size | undefined,
  food: Food,
): Share {
  const even = !UNEVEN.has(food.id) || !expected;
  if (!size) return { exchanges, sure: even && expected !== 'large' };
  // A small spoon or glass is another measure altogether.
  if (size === 'small' && (unit === 'tablespoon' || unit === 'glass'))
    return { exchanges: exchanges / (unit === 'glass' ? 2 : 3), sure: false };
  const steps = SIZE_STEPS[size] - SIZE_STEPS[expected ?? 'medium'];
  if (Math.abs(steps) === 2)
    return { exchanges: exchanges * 2 ** Math.sign(steps), sure: false };
  const isBig =
    steps > 0 &&
    food.id !== 'yumurta' &&
    (SIZE_STEPS[size] === 2 ||
      (unit === 'piece' && /bread|fruit/.test(food.group)));
  return { exchanges, sure: steps === 0 || (even && !isBig) };
}

/** The table's spoons hold oats dry, and rice and pulses cooked. */
function isInOtherState(
  { state }: Quantity,
  { id, group, portions }: Food,
): boolean {
  return DRY.has(id)
    ? state === 'cooked'
    : state === 'dry' &&
        group === 'bread' &&
        portions.current.weight?.basis === 'dry';
}

function byMeasure(
  quantity: Quantity,
  food: Food,
  { measures }: Portion,
): Share | null {
  const fitting = measures.filter(({ unit }) =>
    ratio(quantity.unit, TABLE_UNITS[unit].unit),
  );
  const measure =
    fitting.find(({ basis }) => basis === (quantity.state ?? 'cooked')) ??
    fitting[0];
  if (!measure) return null;
  const { unit, size, times = 1 } = TABLE_UNITS[measure.unit];
  const written = (quantity.value * (ratio(quantity.unit, unit) ?? 1)) / times;
  const share = sized(
    (2 * written) / (measure.quantity + measure.upTo),
    quantity,
    size,
    food,
  );
  return isInOtherState(quantity, food) ? { ...share, sure: false } : share;
}

function byWeight(
  { value, unit, state }: Quantity,
  food: Food,
  { weight }: Portion,
): Share | null {
  const grams = GRAMS[unit];
  if (!grams || !weight) return null;
  const isDry = state === 'dry' || (state === null && DRY.has(food.id));
  if (weight.basis === 'dry' && food.group === 'bread' && !isDry) return null;
  const swells = weight.basis === 'cooked' && food.group === 'bread' && isDry;
  const shrinks =
    (food.group === 'meat' && weight.basis === 'cooked' && isDry) ||
    (food.group === 'vegetable' && state === 'cooked');
  return {
    exchanges: (value * grams * (swells ? SWELLING : 1)) / weight.value,
    sure: !swells && !shrinks,
  };
}

function byPortion(
  quantity: Quantity,
  food: Food,
  size: PortionSize,
): Share | null {
  const portion = food.portions[size];
  return (
    byMeasure(quantity, food, portion) ?? byWeight(quantity, food, portion)
  );
}

function byRuleOfThumb(quantity: Quantity, food: Food): Share | null {
  for (const { foods, usual, rough } of RULES) {
    if (!foods.has(food.id) && !foods.has(food.group)) continue;
    const trusted = timesOf(quantity, usual);
    if (trusted !== null) return sized(trusted, quantity, undefined, food);
    const guessed = timesOf(quantity, rough);
    if (guessed !== null) return { exchanges: guessed, sure: false };
  }
  return null;
}

/**
 * The classic hand-out lacks these fruits, and the table scales their weight down for swaps. A
 * dietitian who names one has the published weight in mind, but the two differ, so it is flagged.
 */
function isScaledDown({ group, portions }: Food): boolean {
  return group === 'fruit' && portions.classic.measures.length === 0;
}

/** Divides a quantity by one exchange: the list's size of it, else the other size, else a rule of thumb. */
export function divide(
  quantity: Quantity,
  food: Food,
  size: PortionSize,
): Share {
  const published =
    size === 'classic' &&
    isScaledDown(food) &&
    byPortion(quantity, food, 'current');
  if (published)
    return { ...published, sure: published.sure && !GRAMS[quantity.unit] };
  const own = byPortion(quantity, food, size);
  if (own) return own;
  const rule = byRuleOfThumb(quantity, food);
  if (rule?.sure) return rule;
  const other = byPortion(
    quantity,
    food,
    size === 'classic' ? 'current' : 'classic',
  );
  return (
    (other && { ...other, sure: other.sure && !UNEVEN.has(food.id) }) ??
    rule ?? { exchanges: quantity.value, sure: false }
  );
}
