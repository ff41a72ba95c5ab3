import * as v from 'valibot';

import { parseDecimal } from '../helpers/decimal.helper';

import {
  CountSchema,
  DayLimitSchema,
  GROUPS,
  TextSchema,
} from './basics.schema';
import { MealSchema } from './list.schema';

// A list's fields as they are typed. The rules themselves are the saved list's.

export const TypedCountSchema = v.pipe(
  v.string(),
  v.transform(text => parseDecimal(text) ?? NaN),
  CountSchema,
);

/** Left empty, it gives null. */
export const TypedLimitSchema = v.pipe(
  v.string(),
  v.transform(text => (text.trim() ? (parseDecimal(text) ?? NaN) : null)),
  v.nullable(DayLimitSchema),
);

/** A row, or a mixed dish with a count for each of its groups. */
export const DishFormSchema = v.object({
  name: TextSchema,
  amountText: TextSchema,
  note: TextSchema,
  counts: v.array(TypedCountSchema),
});
export type DishForm = v.InferInput<typeof DishFormSchema>;

export const MealFormSchema = v.object({
  name: v.pipe(v.string(), v.trim(), MealSchema.entries.name),
  time: MealSchema.entries.time,
});

export const NoteFormSchema = v.object({ text: TextSchema });

/** A number or nothing for each group: the day's limits, or a meal of the manual grid. */
export const GroupsFormSchema = v.object(
  v.entriesFromList(GROUPS, TypedLimitSchema),
);
