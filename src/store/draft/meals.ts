import { nanoid } from 'nanoid';

import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { fold } from '../../../core/helpers/text.helper';
import { isServedOn, type Meal } from '../../../core/schemas/list.schema';
import type {
  Draft,
  DraftMeal,
  DraftNote,
  DraftRow,
} from '../../types/draft.type';

import { newNote } from './open';
import { type Dish, newRow, removeRows, UNFLAGGED } from './rows';

export function isWeekly({
  meals,
}: {
  meals: Pick<Meal, 'weekdays'>[];
}): boolean {
  return meals.some(meal => meal.weekdays !== null);
}

export function mealsOn({ meals }: Draft, day: Weekday): DraftMeal[] {
  return meals.filter(meal => isServedOn(meal, day));
}

export function changeMeal(
  draft: Draft,
  mealId: string,
  change: (meal: DraftMeal) => Partial<DraftMeal>,
): Draft {
  const meals = draft.meals.map(meal =>
    meal.id === mealId ? { ...meal, ...change(meal) } : meal,
  );
  return { ...draft, meals };
}

function nextOrder({ meals }: Draft): number {
  return Math.max(-1, ...meals.map(meal => meal.order)) + 1;
}

/** In a weekly list, the meal belongs to the day in view. */
export function addMeal(draft: Draft, id: string, day: Weekday): Draft {
  const meal: DraftMeal = {
    id,
    name: '',
    time: '',
    timeSuggested: false,
    order: nextOrder(draft),
    notify: false,
    offsetMin: 0,
    weekdays: isWeekly(draft) ? [day] : null,
    rows: [newRow()],
    notes: [],
  };
  return { ...draft, meals: [...draft.meals, meal] };
}

export function removeMeal(draft: Draft, mealId: string): Draft {
  return { ...draft, meals: draft.meals.filter(meal => meal.id !== mealId) };
}

export function addRow(draft: Draft, mealId: string, row: DraftRow): Draft {
  return changeMeal(draft, mealId, ({ rows }) => ({ rows: [...rows, row] }));
}

/** The rows keep their ids, so their ticks and swaps go with them. */
export function moveDish(draft: Draft, dish: Dish, mealId: string): Draft {
  const moved = dish.map(row => ({
    ...row,
    ...(row.flagReason === 'unclearPlace' && UNFLAGGED),
    choiceId: null,
    option: 0,
    mealOption: null,
  }));
  return changeMeal(removeRows(draft, dish), mealId, ({ rows }) => ({
    rows: [...rows, ...moved],
  }));
}

export function addNote(draft: Draft, mealId: string, note: DraftNote): Draft {
  return changeMeal(draft, mealId, ({ notes }) => ({
    notes: [...notes, note],
  }));
}

export function changeNote(
  draft: Draft,
  mealId: string,
  changed: DraftNote,
): Draft {
  return changeMeal(draft, mealId, ({ notes }) => ({
    notes: notes.map(note => (note.id === changed.id ? changed : note)),
  }));
}

export function removeNote(
  draft: Draft,
  mealId: string,
  noteId: string,
): Draft {
  return changeMeal(draft, mealId, ({ notes }) => ({
    notes: notes.filter(note => note.id !== noteId),
  }));
}

/** A meal's whole alternatives, in order. One alone is no alternative. */
export function mealOptionsOf(rows: DraftRow[]): number[] {
  const options = [...new Set(rows.flatMap(row => row.mealOption ?? []))];
  return options.length > 1 ? options.sort((a, b) => a - b) : [];
}

/** The added row starts another menu for the meal. What a plain meal holds becomes its first. */
export function addMealOption(
  draft: Draft,
  mealId: string,
  added: DraftRow,
): Draft {
  return changeMeal(draft, mealId, ({ rows }) => {
    const last = mealOptionsOf(rows).at(-1);
    const held =
      last === undefined ? rows.map(row => ({ ...row, mealOption: 0 })) : rows;
    return { rows: [...held, { ...added, mealOption: (last ?? 0) + 1 }] };
  });
}

export function removeMealOption(
  draft: Draft,
  mealId: string,
  option: number,
): Draft {
  return changeMeal(draft, mealId, ({ rows }) => ({
    rows: rows.filter(row => row.mealOption !== option),
  }));
}

export function daysOf(meal: Pick<Meal, 'weekdays'>): Weekday[] {
  return WEEKDAYS.filter(day => isServedOn(meal, day));
}

function onDays(meal: DraftMeal, days: Weekday[]): DraftMeal {
  const weekdays = daysOf({ weekdays: days });
  return {
    ...meal,
    weekdays: weekdays.length < WEEKDAYS.length ? weekdays : null,
  };
}

export function setDays(draft: Draft, mealId: string, days: Weekday[]): Draft {
  return changeMeal(draft, mealId, meal => onDays(meal, days));
}

/** The same meal on the other days: Tuesday's second snack, for Monday's second. */
export function twinsOf<Named extends Pick<Meal, 'id' | 'name' | 'weekdays'>>(
  meals: Named[],
  mealId: string,
): Named[] {
  const name = fold(meals.find(({ id }) => id === mealId)?.name ?? '');
  const days = WEEKDAYS.map(day =>
    meals.filter(meal => isServedOn(meal, day) && fold(meal.name) === name),
  );
  const places = days.map(day => day.findIndex(({ id }) => id === mealId));
  const place = Math.max(...places);
  return [
    ...new Set(
      days.flatMap((day, index) => (places[index] === -1 && day[place]) || []),
    ),
  ];
}

export const CHOSEN_TIME = {
  timeSuggested: false,
  timeFlagged: false,
} as const;

/** It holds for the other days too, where they were given the same suggestion. */
export function confirmTime(draft: Draft, mealId: string): Draft {
  const time = draft.meals.find(({ id }) => id === mealId)?.time;
  const twins = twinsOf(draft.meals, mealId);
  const meals = draft.meals.map(meal =>
    meal.id === mealId || (twins.includes(meal) && meal.time === time)
      ? { ...meal, ...CHOSEN_TIME }
      : meal,
  );
  return { ...draft, meals };
}

export function shareTime(draft: Draft, { id, time }: DraftMeal): Draft {
  const twins = twinsOf(draft.meals, id);
  const meals = draft.meals.map(meal =>
    meal.id === id || twins.includes(meal)
      ? { ...meal, time, ...CHOSEN_TIME }
      : meal,
  );
  return { ...draft, meals };
}

/** The day is served the other's meals too. */
export function shareMenu(draft: Draft, from: Weekday, to: Weekday): Draft {
  const meals = draft.meals.map(meal =>
    isServedOn(meal, from) ? onDays(meal, [...daysOf(meal), to]) : meal,
  );
  return { ...draft, meals };
}

/** The meal's own id, then those of its rows, dishes and choices. */
export function idsIn({ id, rows }: DraftMeal): string[] {
  const ofRows = rows.flatMap(row => [row.id, row.dishId, row.choiceId]);
  return [...new Set([id, ...ofRows.filter(held => held !== null)])];
}

export function withIds(
  meal: DraftMeal,
  ids: ReadonlyMap<string, string>,
): DraftMeal {
  const renamed = (id: string): string => ids.get(id) ?? id;
  return {
    ...meal,
    id: renamed(meal.id),
    rows: meal.rows.map(row => ({
      ...row,
      id: renamed(row.id),
      dishId: row.dishId && renamed(row.dishId),
      choiceId: row.choiceId && renamed(row.choiceId),
    })),
  };
}

/** Gives one day its own copy of a meal that several days share, to be changed by itself. */
export function splitMeal(
  draft: Draft,
  mealId: string,
  day: Weekday,
  copyId: string,
): Draft {
  const originals = { ...draft.originals };
  const meals = draft.meals.flatMap(meal => {
    if (meal.id !== mealId) return meal;
    const ids = new Map(
      idsIn(meal).map(id => [id, id === mealId ? copyId : nanoid()]),
    );
    ids.forEach((copy, id) => (originals[copy] = originals[id] ?? id));
    const notes = meal.notes.map(note => newNote(note.text));
    const others = daysOf(meal).filter(other => other !== day);
    return [
      onDays(meal, others),
      onDays({ ...withIds(meal, ids), notes }, [day]),
    ];
  });
  return { ...draft, meals, originals };
}
