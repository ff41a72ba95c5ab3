import * as v from 'valibot';

import { LIMITS } from '../limits';

import { CountSchema, DateSchema, IdSchema } from './basics.schema';
import { MealItemSchema, PositionSchema } from './list.schema';

/** What a tick or swap carries of its row, so that it outlives the row's list. */
export const RowFactsSchema = v.object({
  itemId: IdSchema,
  listId: IdSchema,
  ...v.pick(MealItemSchema, [
    'group',
    'count',
    'name',
    'foodId',
    'amountText',
    'dishId',
  ]).entries,
});
export type RowFacts = v.InferOutput<typeof RowFactsSchema>;

export const SwapPartsSchema = v.pipe(
  v.array(v.object({ foodId: IdSchema, count: CountSchema })),
  v.nonEmpty(),
  v.maxLength(LIMITS.swapParts),
);
export type SwapPart = v.InferOutput<typeof SwapPartsSchema>[number];

/** A row's one record for a date. */
export const RowRecordSchema = v.object({
  ...RowFactsSchema.entries,
  eaten: v.boolean(),
  /** The row's latest swap, in force unless undone. */
  swap: v.nullable(
    v.object({ id: IdSchema, parts: SwapPartsSchema, undone: v.boolean() }),
  ),
});
export type RowRecord = v.InferOutput<typeof RowRecordSchema>;

/** For a whole-meal alternative, `choiceId` is the meal's id. */
export const OptionPickSchema = v.object({
  choiceId: IdSchema,
  option: PositionSchema,
});

export const DaySchema = v.object({
  date: DateSchema,
  rows: v.array(RowRecordSchema),
  picks: v.array(OptionPickSchema),
});
export type Day = v.InferOutput<typeof DaySchema>;
