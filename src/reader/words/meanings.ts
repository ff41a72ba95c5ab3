import { findFood, FOODS } from '../../../core/foods/foods';
import type { Group } from '../../../core/schemas/basics.schema';
import { COUNTED_ALIKE, ROUGHLY_ALIKE } from '../vocabulary/alikeFoods';
import { DAY_NAMES, MEAL_NAMES } from '../vocabulary/calendar';
import { LOOKALIKES } from '../vocabulary/descriptions';
import { DISHES } from '../vocabulary/dishes';
import { FREE_FOODS, SALADS, UNGROUPED_FOODS } from '../vocabulary/freeFoods';
import { MARKER_NAMES } from '../vocabulary/markers';
import {
  NUMBER_NAMES,
  ORDINAL_NAMES,
  SHARE_NAMES,
} from '../vocabulary/numbers';
import { GROUP_NAMES, OTHER_NAMES } from '../vocabulary/tableFoods';
import {
  OTHER_UNITS,
  SIZE_NAMES,
  THIN_SLICE,
  UNIT_NAMES,
} from '../vocabulary/units';

import type { KnownFood, Meaning, MeasuredFood } from './terms';

export type Entry = [names: string, meaning: Meaning];

function each<Key extends string>(
  names: Record<Key, string>,
  meaningOf: (key: Key) => Meaning,
): Entry[] {
  return (Object.keys(names) as Key[]).map(key => [names[key], meaningOf(key)]);
}

function asFood(food: KnownFood): Meaning {
  return { kind: 'food', food };
}

function measured(kind: MeasuredFood['kind'], id: string): Meaning {
  const like = findFood(id);
  if (!like)
    throw new Error(`The vocabulary names "${id}", which the food table lacks`);
  return asFood({ kind, group: like.group, like });
}

function foodEntries(): Entry[] {
  const plain = (name: string): string => name.replace(/ ?[(,].*/, '');
  return [
    ...Object.values(GROUP_NAMES).map(({ names, food }): Entry => [
      names,
      measured('group', food),
    ]),
    [FREE_FOODS, asFood({ kind: 'free', group: null })],
    [SALADS, asFood({ kind: 'salad', group: null })],
    [UNGROUPED_FOODS, asFood({ kind: 'ungrouped', group: null })],
    ...each(OTHER_NAMES, id => measured('table', id)),
    ...FOODS.map(({ id, name }): Entry => [
      `${plain(name.tr)},${plain(name.en)}`,
      measured('table', id),
    ]),
    ...each(COUNTED_ALIKE, id => measured('alike', id)),
    ...each(ROUGHLY_ALIKE, id => measured('rough', id)),
    ...DISHES.map(([names, exchanges, serving]): Entry => [
      names,
      asFood({
        kind: 'dish',
        group: Object.keys(exchanges)[0] as Group,
        exchanges,
        serving,
      }),
    ]),
  ];
}

/** The whole vocabulary. Where two entries share a name, the earlier one has it. */
export function allEntries(): Entry[] {
  return [
    ...each(UNIT_NAMES, unit => ({ kind: 'unit', unit })),
    [THIN_SLICE, { kind: 'unit', unit: 'slice', size: 'thin' }],
    [OTHER_UNITS, { kind: 'otherUnit' }],
    ...each(SIZE_NAMES, size => ({ kind: 'size', size })),
    ...NUMBER_NAMES.map(([value, names]): Entry => [
      names,
      { kind: 'number', value },
    ]),
    ...ORDINAL_NAMES.map(([value, names]): Entry => [
      names,
      { kind: 'ordinal', value },
    ]),
    ...SHARE_NAMES.map(([value, names]): Entry => [
      names,
      { kind: 'share', value },
    ]),
    ...each(MEAL_NAMES, meal => ({ kind: 'meal', meal })),
    ...DAY_NAMES.map(([days, names]): Entry => [names, { kind: 'day', days }]),
    ...foodEntries(),
    ...each(MARKER_NAMES, kind => ({ kind })),
    [LOOKALIKES, { kind: 'unknown' }],
  ];
}
