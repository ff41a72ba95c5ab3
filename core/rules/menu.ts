import { type Weekday, weekdayOf } from '../helpers/calendar.helper';
import { gather } from '../helpers/gather.helper';
import { type Group, GROUPS } from '../schemas/basics.schema';
import type { Day, RowRecord } from '../schemas/day.schema';
import {
  type DietList,
  isServedOn,
  type Meal,
  type MealItem,
} from '../schemas/list.schema';

import { isHeld, untouchedRecord } from './row';

export type MenuRow = { item: MealItem; record: RowRecord };

export type MenuChoice = {
  /** The meal's own id where the alternatives are whole meals. */
  id: string;
  options: { option: number; items: MealItem[] }[];
  chosen: number;
  /** Something of the chosen option is eaten, so no other can be picked. */
  settled: boolean;
};

export type MenuMeal = { meal: Meal; rows: MenuRow[]; choices: MenuChoice[] };

export type Total = { eaten: number; allowed: number };

export type Menu = {
  /** In the order of their times. */
  meals: MenuMeal[];
  /** Eaten rows that are not on this menu: their list was replaced, or the row removed. */
  earlier: RowRecord[];
  totals: Record<Group, Total>;
};

type Intake = Pick<Day, 'rows' | 'picks'>;
type Lookup = { records: Map<string, RowRecord>; picks: Map<string, number> };

/** What was eaten decides, then the day's pick, then the first option. */
function resolveChoice(
  id: string,
  alternatives: MealItem[],
  field: 'option' | 'mealOption',
  { records, picks }: Lookup,
): MenuChoice[] {
  if (alternatives.every(item => item[field] === null)) return [];
  const options = gather(alternatives, item => item[field])
    .flatMap(items => {
      const option = items[0][field];
      return option === null ? [] : { option, items };
    })
    .sort((a, b) => a.option - b.option);
  const eaten = options.find(({ items }) =>
    items.some(item => records.get(item.id)?.eaten),
  );
  const chosen =
    eaten ??
    options.find(({ option }) => option === picks.get(id)) ??
    options[0];
  return chosen && options.length > 1
    ? [{ id, options, chosen: chosen.option, settled: eaten !== undefined }]
    : [];
}

function resolveMeal(listId: string, meal: Meal, lookup: Lookup): MenuMeal {
  const wholeMeal = resolveChoice(meal.id, meal.items, 'mealOption', lookup);
  const served = meal.items.filter(
    item =>
      item.mealOption === null ||
      wholeMeal.every(({ chosen }) => chosen === item.mealOption),
  );
  const withChoice = served.filter(item => item.choiceId);
  const rowChoices = gather(withChoice, item => item.choiceId).flatMap(
    items => {
      const [{ choiceId }] = items;
      return choiceId ? resolveChoice(choiceId, items, 'option', lookup) : [];
    },
  );
  const chosen = new Map<string | null, number>(
    rowChoices.map(choice => [choice.id, choice.chosen]),
  );
  const rows = served
    .filter(item => (chosen.get(item.choiceId) ?? item.option) === item.option)
    .map(item => {
      const record = lookup.records.get(item.id);
      return {
        item,
        record:
          record && isHeld(record) ? record : untouchedRecord(listId, item),
      };
    });
  return { meal, rows, choices: [...wholeMeal, ...rowChoices] };
}

/** A weekday's menu. With no intake, it is the list as written, with each first option. */
export function menuOnWeekday(
  list: DietList | null,
  weekday: Weekday,
  intake?: Intake,
): Menu {
  const lookup: Lookup = {
    records: new Map(intake?.rows.map(record => [record.itemId, record])),
    picks: new Map(intake?.picks.map(pick => [pick.choiceId, pick.option])),
  };
  const meals =
    list?.meals
      .filter(meal => isServedOn(meal, weekday))
      .sort(
        (a, b) =>
          Number(a.time > b.time) - Number(a.time < b.time) ||
          a.order - b.order,
      )
      .map(meal => resolveMeal(list.id, meal, lookup)) ?? [];
  const eaten = intake?.rows.filter(record => record.eaten) ?? [];
  const offMenu = new Set(eaten);

  const totals = Object.fromEntries(
    GROUPS.map(group => [group, { eaten: 0, allowed: 0 }]),
  ) as Menu['totals'];
  for (const { rows } of meals)
    for (const { item, record } of rows) {
      totals[item.group].allowed += item.count;
      if (record.eaten) offMenu.delete(record);
    }
  for (const record of eaten) totals[record.group].eaten += record.count;
  for (const group of GROUPS)
    totals[group].allowed = list?.dayLimits[group] ?? totals[group].allowed;

  return { meals, earlier: [...offMenu], totals };
}

/** The day's menu. Screens, limits, reminders, followers and exports all read it here. */
export function menuOn(
  list: DietList | null,
  date: string,
  intake?: Intake,
): Menu {
  return menuOnWeekday(list, weekdayOf(date), intake);
}

export function rowsOf(menu: Menu): MenuRow[] {
  return menu.meals.flatMap(meal => meal.rows);
}

/** All that the day holds: its menu's rows, and what was eaten from an earlier list. */
export function recordsOf(menu: Menu): RowRecord[] {
  return [...rowsOf(menu).map(row => row.record), ...menu.earlier];
}

/** With no tick, Denk knows nothing of a day: it is "Not recorded", not zero. */
export function isRecorded(day: Pick<Day, 'rows'> | undefined): boolean {
  return day?.rows.some(record => record.eaten) ?? false;
}
