import { roundToStep, sumOf } from '../helpers/decimal.helper';
import { COUNT_STEP, LIMITS } from '../limits';
import type { SwapPart } from '../schemas/day.schema';

import { findFood, type Food } from './foods';

/** Unstarred and easy to find; more than one swap can use up. */
const OTHER_FRUIT_IDS = ['elma', 'armut', 'portakal', 'mandalina', 'seftali'];

/** How many foods a count can be split over. */
export function mostParts(count: number): number {
  return Math.min(LIMITS.swapParts, count / COUNT_STEP);
}

/** A count of zero takes the food out. */
export function withCount(
  parts: SwapPart[],
  foodId: string,
  count: number,
): SwapPart[] {
  return parts
    .map(part => (part.foodId === foodId ? { foodId, count } : part))
    .filter(part => part.count > 0);
}

/** A new food takes what is left of the total, or else half of the largest part. */
export function withFood(
  parts: SwapPart[],
  foodId: string,
  total: number,
): SwapPart[] {
  const left = total - sumOf(parts, part => part.count);
  const [largest] = [...parts].sort((a, b) => b.count - a.count);
  if (left > 0 || !largest) return [...parts, { foodId, count: left }];
  const kept = roundToStep(largest.count / 2);
  return [
    ...withCount(parts, largest.foodId, kept),
    { foodId, count: largest.count - kept },
  ];
}

/** A way out of a starred refusal: the parts with another fruit for the last starred one. */
export function withOtherFruit(
  parts: SwapPart[],
  ownFoodId: string | null,
): { fruit: Food; parts: SwapPart[] } | null {
  const starred = parts.filter(part => findFood(part.foodId)?.fastSugar).pop();
  const taken = [ownFoodId, ...parts.map(part => part.foodId)];
  const fruit = findFood(
    OTHER_FRUIT_IDS.find(id => !taken.includes(id)) ?? null,
  );
  if (!starred || !fruit) return null;
  return {
    fruit,
    parts: parts.map(part =>
      part === starred ? { ...part, foodId: fruit.id } : part,
    ),
  };
}
