import { weakMapMemoize } from '@reduxjs/toolkit';

import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { gather } from '../../../core/helpers/gather.helper';
import type {
  Draft,
  DraftMeal,
  DraftNote,
  DraftRow,
} from '../../types/draft.type';

import { mealOptionsOf, mealsOn } from './meals';
import type { Dish } from './rows';

/** How a dish stands to the one before it in a choice. */
export type Link = 'first' | 'or' | 'and';

type DishLine = {
  kind: 'dish';
  id: string;
  dish: Dish;
  /** Null outside a choice. */
  link: Link | null;
};

/** A whole-meal option's heading or its foot. `place` counts from 1; the rows of every option have none. */
export type OptionLine = {
  kind: 'optionHead' | 'optionFoot';
  id: string;
  option: number | null;
  place: number;
};

export type Line = DishLine | OptionLine | ({ kind: 'note' } & DraftNote);

/** A long day is shown a page at a time, which keeps typing quick. */
const PAGE_LINES = 40;

function choiceLines(dishes: Dish[]): DishLine[] {
  const isChoice = new Set(dishes.map(([row]) => row.option)).size > 1;
  return dishes
    .sort(([a], [b]) => a.option - b.option)
    .map((dish, index) => {
      const before = dishes[index - 1]?.[0];
      const joint = before?.option === dish[0].option ? 'and' : 'or';
      const link = before ? joint : 'first';
      return {
        kind: 'dish',
        id: dish[0].id,
        dish,
        link: isChoice ? link : null,
      };
    });
}

function dishLines(rows: DraftRow[]): DishLine[] {
  const dishes = gather(rows, row =>
    row.dishId ? `${row.dishId} ${row.choiceId} ${row.option}` : row.id,
  );
  return gather(dishes, ([row]) => row.choiceId ?? row.id).flatMap(choiceLines);
}

function optionLines(
  rows: DraftRow[],
  option: number | null,
  place: number,
): Line[] {
  const own = rows.filter(row => row.mealOption === option);
  if (own.length === 0) return [];
  return [
    { kind: 'optionHead', id: `head ${option}`, option, place },
    ...dishLines(own),
    { kind: 'optionFoot', id: `foot ${option}`, option, place },
  ];
}

/** A meal from top to bottom, as Review shows it. */
export const linesOf = weakMapMemoize(({ rows, notes }: DraftMeal): Line[] => {
  const options = mealOptionsOf(rows);
  const foods =
    options.length > 0
      ? [...options, null].flatMap((option, index) =>
          optionLines(rows, option, index + 1),
        )
      : dishLines(rows);
  return [...foods, ...notes.map(note => ({ kind: 'note' as const, ...note }))];
});

export function dishLinesOf(meal: DraftMeal): DishLine[] {
  return linesOf(meal).filter(line => line.kind === 'dish');
}

/** The lines of a meal from `from` up to `to`. */
export type Slice = { meal: DraftMeal; from: number; to: number };

/** A meal is cut in two only where it fills a page by itself. */
export function pagesOf(meals: DraftMeal[]): Slice[][] {
  const pages: Slice[][] = [];
  let room = 0;
  for (const meal of meals) {
    const length = Math.max(linesOf(meal).length, 1);
    for (let from = 0; from < length; from += PAGE_LINES) {
      const size = Math.min(length - from, PAGE_LINES);
      if (size > room) {
        pages.push([]);
        room = PAGE_LINES;
      }
      pages.at(-1)?.push({ meal, from, to: from + PAGE_LINES });
      room -= size;
    }
  }
  return pages;
}

/** Whether the slice shows the meal, dish or note of this id. */
function shows({ meal, from, to }: Slice, id: string): boolean {
  return (
    meal.id === id ||
    linesOf(meal)
      .slice(from, to)
      .some(line => line.id === id)
  );
}

export type Position = { day: Weekday; page: number };

/** Where a meal, dish or note is shown: on the given day, if it is served then. */
export function locate(draft: Draft, id: string, preferred: Weekday): Position {
  for (const day of [preferred, ...WEEKDAYS]) {
    const page = pagesOf(mealsOn(draft, day)).findIndex(slices =>
      slices.some(slice => shows(slice, id)),
    );
    if (page >= 0) return { day, page };
  }
  return { day: preferred, page: 0 };
}
