import { dequal } from 'dequal/lite';

import { gather } from '../../core/helpers/gather.helper';
import type { Menu, MenuChoice, MenuMeal } from '../../core/rules/menu';
import { isHeld } from '../../core/rules/row';
import type { RowRecord } from '../../core/schemas/day.schema';
import type { MealItem } from '../../core/schemas/list.schema';

/** What one tick stands for: a row, or all the rows of a mixed dish. */
export type Plate = {
  id: string;
  records: [RowRecord, ...RowRecord[]];
  notes: string[];
  flagged: boolean;
  /** What the list says now, where a tick or a swap holds a row as it was before. */
  changedTo: MealItem[];
};

/** A plate on its own, or the chosen option's plates with their alternatives. */
export type Course = { id: string; plates: Plate[]; choice?: MenuChoice };

type Row = { record: RowRecord; item?: MealItem };

const SHOWN_FACTS = ['group', 'count', 'name', 'foodId', 'amountText'] as const;

function plateIdOf({ record }: Row): string {
  return record.dishId ? `dish ${record.dishId}` : `row ${record.itemId}`;
}

export function platesOf(rows: Row[]): Plate[] {
  return gather(rows, plateIdOf).map(parts => ({
    id: plateIdOf(parts[0]),
    records: [parts[0].record, ...parts.slice(1).map(part => part.record)],
    notes: [...new Set(parts.flatMap(({ item }) => item?.note || []))],
    flagged: parts.some(({ item }) => item?.flagged),
    changedTo: parts.flatMap(({ item, record }) =>
      item && SHOWN_FACTS.some(fact => item[fact] !== record[fact]) ? item : [],
    ),
  }));
}

export function coursesOf({ rows, choices }: MenuMeal): Course[] {
  const choicesById = new Map<string | null, MenuChoice>(
    choices.map(choice => [choice.id, choice]),
  );
  const choiceOfRow = new Map(
    rows.map(({ item }) => [item.id, choicesById.get(item.choiceId)]),
  );
  const courses = new Map<string, Course>();
  for (const plate of platesOf(rows)) {
    const choice = choiceOfRow.get(plate.records[0].itemId);
    const id = choice ? `choice ${choice.id}` : plate.id;
    const course = courses.get(id) ?? { id, plates: [], choice };
    course.plates.push(plate);
    courses.set(id, course);
  }
  return [...courses.values()];
}

export function isEaten(plate: Plate): boolean {
  return plate.records.every(record => record.eaten);
}

/** The dietitian's remarks on a row, on its dish and on its meal. */
export function notesFor(menu: Menu, { itemId }: RowRecord): string[] {
  return menu.meals.flatMap(({ meal, rows }) => {
    const plate = platesOf(rows).find(({ records }) =>
      records.some(record => record.itemId === itemId),
    );
    return plate ? [...plate.notes, ...meal.notes] : [];
  });
}

/** Deep equality, made quick: an untouched record only repeats its item, but for its list's id. */
export function isSameMeal(a: MenuMeal, b: MenuMeal): boolean {
  const essence = ({ meal, choices, rows }: MenuMeal): unknown[] => [
    meal,
    choices,
    rows.map(({ record }) => (isHeld(record) ? record : record.listId)),
  ];
  return dequal(essence(a), essence(b));
}
