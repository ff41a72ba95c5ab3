import type { Food } from '../../../core/foods/foods';
import type { Weekday } from '../../../core/helpers/calendar.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import type { MealKind } from '../vocabulary/calendar';
import type { Exchanges } from '../vocabulary/dishes';
import type { Marker } from '../vocabulary/markers';
import type { Measures, Size, Unit } from '../vocabulary/units';

import type { Ending } from './endings';
import type { Mark, Span } from './tokens';

/** Counted by the amounts of `like`, which only a `table` food actually is. */
export type MeasuredFood = {
  kind: 'table' | 'group' | 'alike' | 'rough';
  group: Group;
  like: Food;
};
export type Dish = {
  kind: 'dish';
  group: Group;
  exchanges: Exchanges;
  serving: Measures;
};
export type KnownFood =
  MeasuredFood | Dish | { kind: 'free' | 'salad' | 'ungrouped'; group: null };

export type Meaning =
  | { kind: 'food' | 'ingredient'; food: KnownFood }
  | { kind: 'unit'; unit: Unit; size?: Size }
  | { kind: 'size'; size: Size }
  | { kind: 'meal'; meal: MealKind }
  | { kind: 'day'; days: readonly Weekday[] }
  | {
      kind: 'number';
      /** NaN for what can only be a time. */
      value: number;
      /** The far end of a range, and the text that lies between the two ends. */
      upTo?: { value: number; gap: Span };
    }
  | { kind: 'ordinal' | 'share'; value: number }
  | {
      kind:
        | Marker
        | Mark
        | 'otherUnit'
        | 'code'
        | 'participle'
        | 'excluded'
        | 'unknown';
    };

/** A word, phrase, number or mark, with what it means. */
export type Term = Meaning &
  Span & {
    /** Folded, and without its ending. */
    text: string;
    ending: Ending;
    /** Its spelling was guessed, or recognition was unsure of it. */
    doubtful: boolean;
  };

export type Kind = Term['kind'];
export type TermOf<K extends Kind> = Term & { kind: K };
export type FoodTerm = TermOf<'food' | 'ingredient'>;

export function is<T extends { kind: string }, K extends T['kind']>(
  term: T | undefined,
  ...kinds: K[]
): term is T & { kind: K } {
  if (term === undefined) return false;
  // Nothing runs more often than this, and a plain loop lets engines inline it.
  for (let at = 0; at < kinds.length; at++)
    if (kinds[at] === term.kind) return true;
  return false;
}

export function has<T extends { kind: string }>(
  terms: T[],
  ...kinds: T['kind'][]
): boolean {
  for (const { kind } of terms)
    for (let at = 0; at < kinds.length; at++)
      if (kinds[at] === kind) return true;
  return false;
}

export function only<T extends { kind: string }, K extends T['kind']>(
  terms: T[],
  ...kinds: K[]
): (T & { kind: K })[] {
  const found: T[] = [];
  for (const term of terms)
    for (let at = 0; at < kinds.length; at++)
      if (kinds[at] === term.kind) found.push(term);
  return found as (T & { kind: K })[];
}

const MARKS = new Set<string>([
  'cell',
  'colon',
  'plus',
  'comma',
  'slash',
  'dash',
  'open',
  'close',
  'stop',
]);

export function isMark(term: { kind: string } | undefined): boolean {
  return term !== undefined && MARKS.has(term.kind);
}

export function isPrice(term: Term): boolean {
  return term.kind === 'price' || /[₺€£$]/.test(term.text);
}

export function isFree(food: KnownFood): boolean {
  return food.kind === 'free' || food.kind === 'salad';
}

export function tableIdOf(food: KnownFood): string {
  return 'like' in food ? food.like.id : '';
}

export function isMixed(food: KnownFood): boolean {
  return food.kind === 'dish' && Object.keys(food.exchanges).length > 1;
}

/** The group that a bare word such as "ekmek" or "fruit" names. */
export function groupNamedBy(term: Term | undefined): Group | null {
  return is(term, 'food') && term.food.kind === 'group'
    ? term.food.group
    : null;
}

export function namesCountedFood(terms: Term[]): boolean {
  return terms.some(term => term.kind === 'food' && !isFree(term.food));
}
