import { nanoid } from 'nanoid';

import type { Draft, DraftMeal, DraftRow } from '../../types/draft.type';

import { newNote } from './open';

/** One row, or the rows of a mixed dish, which share their words. */
export type Dish = [DraftRow, ...DraftRow[]];

export const UNFLAGGED = { flagged: false, flagReason: null } as const;

export function newRow(fields: Partial<DraftRow> = {}): DraftRow {
  return {
    id: nanoid(),
    group: null,
    givenGroup: fields.group ?? null,
    count: '1',
    countSource: 'worked',
    tableCount: null,
    name: '',
    foodId: null,
    amountText: '',
    note: '',
    noteShown: false,
    ...UNFLAGGED,
    dishId: null,
    choiceId: null,
    option: 0,
    mealOption: null,
    sourceLine: '',
    ...fields,
  };
}

/** Added and never filled in: it neither blocks Save nor is saved. */
export function isBlank(row: DraftRow): boolean {
  return (
    row.group === null &&
    row.countSource === 'worked' &&
    !row.flagged &&
    `${row.amountText}${row.name}${row.note}`.trim() === ''
  );
}

export function wordsOf({ amountText, name }: DraftRow): string {
  return `${amountText} ${name}`.trim();
}

export function noteOf(dish: Dish): string {
  return [...new Set(dish.map(row => row.note))].filter(Boolean).join('; ');
}

function idsOf(rows: DraftRow[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

/** Only the meal that holds the row is rebuilt, so the others are not drawn or checked again. */
function changeMealOf(
  draft: Draft,
  { id }: DraftRow,
  change: (meal: DraftMeal) => Partial<DraftMeal>,
): Draft {
  const meals = draft.meals.map(meal =>
    meal.rows.some(row => row.id === id) ? { ...meal, ...change(meal) } : meal,
  );
  return { ...draft, meals };
}

export function changeRows(
  draft: Draft,
  dish: Dish,
  change: (row: DraftRow) => Partial<DraftRow>,
): Draft {
  const ids = idsOf(dish);
  return changeMealOf(draft, dish[0], ({ rows }) => ({
    rows: rows.map(row => (ids.has(row.id) ? { ...row, ...change(row) } : row)),
  }));
}

export function removeRows(draft: Draft, dish: Dish): Draft {
  const ids = idsOf(dish);
  return changeMealOf(draft, dish[0], ({ rows }) => ({
    rows: rows.filter(row => !ids.has(row.id)),
  }));
}

export function lacksGroup(dish: Dish): boolean {
  return dish.some(row => !row.group && !isBlank(row));
}

export function canConfirm(dish: Dish): boolean {
  return dish.some(row => row.flagged) && !lacksGroup(dish);
}

export function confirmDish(draft: Draft, dish: Dish): Draft {
  return changeRows(draft, dish, () => UNFLAGGED);
}

/** Takes back a confirmation; `dish` is as it was before it. */
export function flagAgain(draft: Draft, dish: Dish): Draft {
  return changeRows(draft, dish, ({ id }) => {
    const was = dish.find(row => row.id === id);
    return was?.flagged ? { flagged: true, flagReason: was.flagReason } : {};
  });
}

export function setNote(draft: Draft, dish: Dish, note: string): Draft {
  return changeRows(draft, dish, ({ id }) => ({
    note: id === dish[0].id ? note : '',
    noteShown: true,
  }));
}

export function keepAsNote(draft: Draft, dish: Dish): Draft {
  const text = [wordsOf(dish[0]), noteOf(dish)].filter(Boolean).join(', ');
  const noted = changeMealOf(draft, dish[0], ({ notes }) => ({
    notes: [...notes, newNote(text)],
  }));
  return removeRows(noted, dish);
}

/** Puts a row after the last of its kin, in the same option of the meal. */
function insertAfter(
  draft: Draft,
  beside: DraftRow,
  isKin: (row: DraftRow) => boolean,
  make: (kin: DraftRow[]) => DraftRow,
): Draft {
  return changeMealOf(draft, beside, ({ rows }) => {
    const at = rows.map(isKin).lastIndexOf(true) + 1;
    const added = {
      ...make(rows.filter(isKin)),
      mealOption: beside.mealOption,
    };
    return { rows: [...rows.slice(0, at), added, ...rows.slice(at)] };
  });
}

function nextOption(choice: DraftRow[]): number {
  return Math.max(...choice.map(row => row.option)) + 1;
}

/** "Or": the added row can be eaten instead of the dish. */
export function addOption(draft: Draft, dish: Dish, added: DraftRow): Draft {
  const choiceId = dish[0].choiceId ?? nanoid();
  return insertAfter(
    changeRows(draft, dish, () => ({ choiceId })),
    dish[0],
    row => row.choiceId === choiceId,
    choice => ({ ...added, choiceId, option: nextOption(choice) }),
  );
}

/** "And": the added row belongs to the dish's own option. */
export function addToOption(
  draft: Draft,
  [first]: Dish,
  added: DraftRow,
): Draft {
  const { choiceId, option } = first;
  return insertAfter(
    draft,
    first,
    row => row.choiceId === choiceId && row.option === option,
    () => ({ ...added, choiceId, option }),
  );
}

/** Each added row is one more group of the same dish. */
export function addPart(draft: Draft, dish: Dish, ...added: DraftRow[]): Draft {
  const { name, amountText, choiceId, option } = dish[0];
  const dishId = dish[0].dishId ?? nanoid();
  return added.reduce(
    (held, part) =>
      insertAfter(
        held,
        dish[0],
        row => row.dishId === dishId,
        () => ({ ...part, name, amountText, choiceId, option, dishId }),
      ),
    changeRows(draft, dish, ({ group }) => ({ dishId, givenGroup: group })),
  );
}

/** For an "or" that the reader missed: the dish becomes an alternative to the one above. */
export function joinChoice(draft: Draft, dish: Dish, above: Dish): Draft {
  const choiceId = above[0].choiceId ?? nanoid();
  return changeRows(
    changeRows(draft, above, () => ({ choiceId })),
    dish,
    () => ({ choiceId, option: nextOption(above), ...UNFLAGGED }),
  );
}

export function leaveChoice(draft: Draft, dish: Dish): Draft {
  return changeRows(draft, dish, () => ({
    choiceId: null,
    option: 0,
    ...UNFLAGGED,
  }));
}
