import * as v from 'valibot';

import {
  DateSchema,
  IdSchema,
  InstantSchema,
  TextSchema,
  TimeZoneSchema,
} from './basics.schema';
import { DaySchema } from './day.schema';
import { DietListSchema } from './list.schema';

export const DISPLAY_NAME_LENGTH = 40;

export const DisplayNameSchema = v.pipe(
  TextSchema,
  v.trim(),
  v.nonEmpty(),
  v.maxLength(DISPLAY_NAME_LENGTH),
);

/** The owner's side. Code and name are null until sharing is first started. */
export const ShareSchema = v.object({
  active: v.boolean(),
  code: v.nullable(v.string()),
  ownerName: v.nullable(v.string()),
  renewedAt: v.nullable(InstantSchema),
  followers: v.array(
    v.object({ id: IdSchema, name: v.string(), createdAt: InstantSchema }),
  ),
});
export type Share = v.InferOutput<typeof ShareSchema>;

export const ShareChangeSchema = v.variant('active', [
  v.object({ active: v.literal(true), ownerName: DisplayNameSchema }),
  v.object({ active: v.literal(false) }),
]);
export type ShareChange = v.InferOutput<typeof ShareChangeSchema>;

export const JoinSchema = v.object({
  code: TextSchema,
  name: DisplayNameSchema,
});
export type Join = v.InferOutput<typeof JoinSchema>;

/** The follower's side. */
export const FollowSchema = v.object({
  id: IdSchema,
  ownerName: v.string(),
  /** False while the owner has stopped sharing. */
  active: v.boolean(),
  notify: v.boolean(),
  createdAt: InstantSchema,
});
export type Follow = v.InferOutput<typeof FollowSchema>;

export const FollowChangeSchema = v.pick(FollowSchema, ['notify']);

/** All that a follower ever receives of the owner. */
export const FollowedViewSchema = v.object({
  ownerName: v.string(),
  timeZone: TimeZoneSchema,
  /** The owner's date at `now`. */
  today: DateSchema,
  list: v.nullable(DietListSchema),
  /** Today's record and tomorrow's, where they exist. */
  days: v.array(DaySchema),
  revision: InstantSchema,
  now: InstantSchema,
});
export type FollowedView = v.InferOutput<typeof FollowedViewSchema>;
