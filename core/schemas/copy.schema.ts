import * as v from 'valibot';

import {
  DateSchema,
  InstantSchema,
  ThemeChoiceSchema,
  TimeZoneSchema,
} from './basics.schema';
import { DaySchema } from './day.schema';
import { DietListSchema } from './list.schema';

/** When each field was last written, by the field's key. The later edit wins. */
const StampsSchema = v.record(v.string(), InstantSchema);
export type Stamps = v.InferOutput<typeof StampsSchema>;

/** Rises with every write to an account; see `nextRevision`. */
const revision = InstantSchema;

export const StoredListSchema = v.object({
  list: DietListSchema,
  status: v.picklist(['active', 'archived']),
  createdAt: InstantSchema,
  archivedAt: v.nullable(InstantSchema),
  stamps: StampsSchema,
  revision,
});
export type StoredList = v.InferOutput<typeof StoredListSchema>;

/** The active list as it stood after the last change made on a date. */
export const ListVersionSchema = v.object({
  date: DateSchema,
  list: DietListSchema,
  revision,
});
export type ListVersion = v.InferOutput<typeof ListVersionSchema>;

export const StoredDaySchema = v.object({
  ...DaySchema.entries,
  stamps: StampsSchema,
  revision,
});
export type StoredDay = v.InferOutput<typeof StoredDaySchema>;

export const ProfileSchema = v.object({
  theme: ThemeChoiceSchema,
  timeZone: TimeZoneSchema,
  stamps: StampsSchema,
  revision,
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** An account's documents, in no order: all of them, or only those that changed. */
export const CopySchema = v.object({
  profile: v.nullable(ProfileSchema),
  lists: v.array(StoredListSchema),
  versions: v.array(ListVersionSchema),
  days: v.array(StoredDaySchema),
});
export type Copy = v.InferOutput<typeof CopySchema>;

/** The reply of `GET /sync?since=`, and each `update` event of `GET /stream?since=`. */
export const UpdateSchema = v.object({
  changes: CopySchema,
  /** True if `changes` is everything: `since` was 0, or ahead of the server. */
  whole: v.boolean(),
  /** The next `since`. */
  revision,
  now: InstantSchema,
});
export type Update = v.InferOutput<typeof UpdateSchema>;
