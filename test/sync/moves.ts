import { shiftDate } from '../../core/helpers/calendar.helper';
import { recordsOf } from '../../core/rules/menu';
import { factsOf } from '../../core/rules/row';
import { type Group, THEME_CHOICES } from '../../core/schemas/basics.schema';
import type { Intent } from '../../core/schemas/edit.schema';
import { selectToday } from '../../src/store/clock.slice';
import type { RootState } from '../../src/store/root';
import {
  selectActiveList,
  selectMenu,
  selectRestorableLists,
} from '../../src/store/selectors';
import { save } from '../intents';
import { item, list, MANUAL, meal } from '../lists';

/** Small, so that devices often meet on a row, with each thing that a rule turns on. */
export function tightList(id: string) {
  const own = (name: string) => `${id}-${name}`;
  return list(
    id,
    [
      meal(own('morning'), '08:00', [
        item(own('bread'), 'bread', 1),
        item(own('toast'), 'bread', 1),
        item(own('banana'), 'fruit', 1, {
          foodId: 'muz',
          choiceId: own('or'),
          option: 0,
        }),
        item(own('milk'), 'milk', 1, { choiceId: own('or'), option: 1 }),
      ]),
      meal(own('noon'), '12:00', [
        item(own('mince'), 'meat', 1, { dishId: own('dish'), mealOption: 0 }),
        item(own('rice'), 'bread', 0.5, { dishId: own('dish'), mealOption: 0 }),
        item(own('apple'), 'fruit', 1, { foodId: 'elma', mealOption: 1 }),
      ]),
      meal(
        own('evening'),
        '19:00',
        [item(own('grapes'), 'fruit', 1, { foodId: 'uzum' })],
        { weekdays: [1, 3, 5] },
      ),
    ],
    { dayLimits: { bread: 1.5 } },
  );
}

const SWAPS: Record<Group, string[]> = {
  meat: ['yumurta', 'kofte'],
  milk: ['kefir', 'ayran'],
  vegetable: ['kabak'],
  fruit: ['muz', 'cilek', 'uzum'],
  bread: ['makarna', 'simit'],
  fat: ['badem'],
};

export const MOVES = [
  'tick',
  'tick',
  'tick',
  'tick',
  'tick',
  'swap',
  'swap',
  'undoSwap',
  'pick',
  'replace',
  'correct',
  'restore',
  'retime',
  'recount',
  'add',
  'remove',
  'theme',
] as const;

export type Move = {
  move: (typeof MOVES)[number];
  day: number;
  choice: number;
};

/** What a user could do from the screen that this state shows; undefined if it offers no such thing. */
export function intentFor(
  state: RootState,
  { move, day, choice }: Move,
  freshId: string,
): Intent | undefined {
  const one = <T>(from: readonly T[]): T | undefined =>
    from[choice % from.length];
  const date = shiftDate(selectToday(state), day);
  const menu = selectMenu(state, date);
  const records = recordsOf(menu);
  const record = one(records);
  const row = record && factsOf(record);
  const plan = selectActiveList(state)!;
  const change = { kind: 'changeList', listId: plan.id } as const;
  const mealId = one(plan.meals)!.id;

  switch (move) {
    case 'tick': {
      const dish = records.filter(
        other =>
          other === record || (other.dishId && other.dishId === record?.dishId),
      );
      return (
        record && {
          kind: 'tick',
          date,
          rows: dish.map(factsOf),
          eaten: !record.eaten,
        }
      );
    }
    case 'swap':
      return (
        row && {
          kind: 'swap',
          date,
          row,
          parts: [{ foodId: one(SWAPS[row.group])!, count: row.count }],
        }
      );
    case 'undoSwap':
      return (
        row && {
          kind: 'undoSwap',
          date,
          row,
          swapId: record.swap?.id ?? freshId,
        }
      );
    case 'pick': {
      const offered = one(menu.meals.flatMap(({ choices }) => choices));
      return (
        offered && {
          kind: 'pick',
          date,
          choiceId: offered.id,
          option: 1 - offered.chosen,
        }
      );
    }
    case 'replace':
      return save({ ...tightList(freshId), ...one([MANUAL, {}]) });
    case 'correct':
      return save(
        { ...plan, id: freshId, dayLimits: { bread: one([1, 2])! } },
        plan.id,
      );
    case 'restore': {
      const archived = one(selectRestorableLists(state));
      return archived && { kind: 'restoreList', listId: archived.list.id };
    }
    case 'retime':
      return {
        ...change,
        patch: { meals: [{ id: mealId, time: `1${choice % 10}:30` }] },
      };
    case 'recount':
      return (
        row && {
          ...change,
          patch: { items: [{ id: row.itemId, count: one([0.5, 2])! }] },
        }
      );
    case 'add':
      return {
        ...change,
        patch: {
          addedItems: [
            { mealId, position: 0, item: item(freshId, 'bread', 1) },
          ],
        },
      };
    case 'remove':
      return row && { ...change, patch: { removedIds: [row.itemId] } };
    case 'theme':
      return { kind: 'changeProfile', fields: { theme: one(THEME_CHOICES) } };
  }
}
