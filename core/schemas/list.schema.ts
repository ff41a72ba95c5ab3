import * as v from 'valibot';

import { type Weekday, WEEKDAYS } from '../helpers/calendar.helper';
import { sumOf } from '../helpers/decimal.helper';
import { LIMITS } from '../limits';

import {
  CountSchema,
  DayLimitSchema,
  GroupSchema,
  IdSchema,
  PortionSizeSchema,
  TextSchema,
  TimeSchema,
  WeekdaySchema,
} from './basics.schema';

/** Why the reader wants a person to look at a row. */
export const FLAG_REASONS = [
  'unknownFood',
  'guessedFood',
  'doubtfulNumber',
  'guessedUnit',
  'missingAmount',
  'unusualCount',
  'mixedDish',
  'range',
  'unclearOptions',
  'unclearPlace',
  'countMismatch',
  'totalMismatch',
  'changedLater',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const REMINDER_OFFSETS = [0, 15, 30] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const PositionSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(LIMITS.itemsPerList),
);

export const MealItemSchema = v.object({
  id: IdSchema,
  group: GroupSchema,
  count: CountSchema,
  /** Only a `worked` count follows the row's amount and the list's portion size. */
  countSource: v.picklist(['stated', 'typed', 'worked']),
  /** The food in the dietitian's words; empty where the table or the group names it. */
  name: TextSchema,
  foodId: v.nullable(IdSchema),
  /** The amount in the dietitian's words; empty where the table gives it. */
  amountText: TextSchema,
  note: TextSchema,
  flagged: v.boolean(),
  flagReason: v.nullable(v.picklist(FLAG_REASONS)),
  /** Items that share it are one mixed dish, with one tick. */
  dishId: v.nullable(IdSchema),
  /** Items that share it are alternatives; those with the same `option` go together. */
  choiceId: v.nullable(IdSchema),
  option: PositionSchema,
  /** The whole-meal alternative that holds the item; null if it is in all of them. */
  mealOption: v.nullable(PositionSchema),
});
export type MealItem = v.InferOutput<typeof MealItemSchema>;

export const MealSchema = v.object({
  id: IdSchema,
  name: v.pipe(TextSchema, v.nonEmpty()),
  time: TimeSchema,
  order: PositionSchema,
  notify: v.boolean(),
  offsetMin: v.picklist(REMINDER_OFFSETS),
  /** Null for a meal of every day. */
  weekdays: v.nullable(
    v.pipe(v.array(WeekdaySchema), v.nonEmpty(), v.maxLength(WEEKDAYS.length)),
  ),
  notes: v.array(TextSchema),
  items: v.array(MealItemSchema),
});
export type Meal = v.InferOutput<typeof MealSchema>;

export function isServedOn(
  meal: Pick<Meal, 'weekdays'>,
  weekday: Weekday,
): boolean {
  return meal.weekdays?.includes(weekday) ?? true;
}

function hasUniqueIds(meals: Meal[]): boolean {
  const ids = meals.flatMap(meal => [
    meal.id,
    ...meal.items.map(item => item.id),
  ]);
  return new Set(ids).size === ids.length;
}

export const MealsSchema = v.pipe(
  v.array(MealSchema),
  v.nonEmpty('A list needs a meal'),
  v.check(
    meals =>
      WEEKDAYS.every(
        day =>
          meals.filter(meal => isServedOn(meal, day)).length <=
          LIMITS.mealsPerDay,
      ),
    `A day holds at most ${LIMITS.mealsPerDay} meals`,
  ),
  v.check(
    meals => sumOf(meals, meal => meal.items.length) <= LIMITS.itemsPerList,
    `A list holds at most ${LIMITS.itemsPerList} items`,
  ),
  v.check(hasUniqueIds, 'Each meal and item needs an id of its own'),
);

export const DayLimitsSchema = v.record(GroupSchema, DayLimitSchema);
export type DayLimits = v.InferOutput<typeof DayLimitsSchema>;

export const DietListSchema = v.object({
  id: IdSchema,
  source: v.picklist(['photo', 'text', 'manual']),
  locked: v.boolean(),
  portionSize: PortionSizeSchema,
  /** Only the groups whose daily total the list states. */
  dayLimits: DayLimitsSchema,
  meals: MealsSchema,
});
export type DietList = v.InferOutput<typeof DietListSchema>;

/** The changed fields of a list; every part may be left out. */
export const ListPatchSchema = v.partial(
  v.object({
    portionSize: PortionSizeSchema,
    /** Null takes a stated limit away. */
    dayLimits: v.record(GroupSchema, v.nullable(DayLimitSchema)),
    meals: v.array(
      v.object({
        ...v.partial(v.omit(MealSchema, ['items'])).entries,
        id: IdSchema,
      }),
    ),
    items: v.array(
      v.object({ ...v.partial(MealItemSchema).entries, id: IdSchema }),
    ),
    addedMeals: v.array(MealSchema),
    addedItems: v.array(
      v.object({
        mealId: IdSchema,
        position: PositionSchema,
        item: MealItemSchema,
      }),
    ),
    removedIds: v.array(IdSchema),
  }),
);
export type ListPatch = v.InferOutput<typeof ListPatchSchema>;
