import * as v from 'valibot';

import { LIMITS } from '../limits';

import {
  DateSchema,
  GroupSchema,
  IdSchema,
  InstantSchema,
} from './basics.schema';
import { CopySchema, ProfileSchema } from './copy.schema';
import {
  OptionPickSchema,
  RowFactsSchema,
  SwapPartsSchema,
} from './day.schema';
import { DietListSchema, ListPatchSchema } from './list.schema';

const stamp = {
  id: IdSchema,
  /** When it was made, by the device's best guess of the server's clock. */
  at: InstantSchema,
  /** The device's calendar date when it was made. */
  madeOn: DateSchema,
};

/** One row, or the rows of one dish: they count together or not at all. */
export const TickSchema = v.object({
  ...stamp,
  kind: v.literal('tick'),
  date: DateSchema,
  rows: v.pipe(
    v.array(RowFactsSchema),
    v.nonEmpty(),
    v.maxLength(LIMITS.itemsPerList),
  ),
  eaten: v.boolean(),
});

export const PickSchema = v.object({
  ...stamp,
  kind: v.literal('pick'),
  date: DateSchema,
  ...OptionPickSchema.entries,
});

/** The swap takes the edit's id. */
export const SwapSchema = v.object({
  ...stamp,
  kind: v.literal('swap'),
  date: DateSchema,
  row: RowFactsSchema,
  parts: SwapPartsSchema,
});

/** Clears whichever swap is in force on the row; `swapId` is the one the device saw. */
export const UndoSwapSchema = v.object({
  ...stamp,
  kind: v.literal('undoSwap'),
  date: DateSchema,
  row: RowFactsSchema,
  swapId: IdSchema,
});

export const SaveListSchema = v.object({
  ...stamp,
  kind: v.literal('saveList'),
  list: v.pipe(
    DietListSchema,
    v.check(
      list => list.locked === (list.source !== 'manual'),
      'A list is locked unless it was entered by hand',
    ),
  ),
  /** The list whose reading this one corrects; it must still be the active one. */
  corrects: v.nullable(IdSchema),
});

export const ChangeListSchema = v.object({
  ...stamp,
  kind: v.literal('changeList'),
  listId: IdSchema,
  patch: ListPatchSchema,
});

export const RestoreListSchema = v.object({
  ...stamp,
  kind: v.literal('restoreList'),
  listId: IdSchema,
});

export const ChangeProfileSchema = v.object({
  ...stamp,
  kind: v.literal('changeProfile'),
  fields: v.partial(v.pick(ProfileSchema, ['theme', 'timeZone'])),
});

export const EditSchema = v.variant('kind', [
  TickSchema,
  PickSchema,
  SwapSchema,
  UndoSwapSchema,
  SaveListSchema,
  ChangeListSchema,
  RestoreListSchema,
  ChangeProfileSchema,
]);
export type Edit = v.InferOutput<typeof EditSchema>;
export type EditOf<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;
export type DayEdit = Extract<Edit, { date: string }>;

/** An edit before the device has stamped it. */
export type Intent = {
  [Kind in Edit['kind']]: Omit<EditOf<Kind>, keyof typeof stamp>;
}[Edit['kind']];

/** The body of `POST /edits`: a backlog, in the order it was made. */
export const EditBatchSchema = v.object({
  edits: v.pipe(
    v.array(EditSchema),
    v.nonEmpty(),
    v.maxLength(LIMITS.editsPerRequest),
  ),
});

export const RefusalSchema = v.variant('reason', [
  v.object({
    reason: v.literal('limit'),
    group: GroupSchema,
    eaten: v.number(),
    allowed: v.number(),
  }),
  v.object({
    reason: v.picklist([
      'starred', // the day's one starred portion is taken
      'badSwap', // not the row's group, or not its count
      'dayClosed', // too far from the day it was made on
      'optionTicked', // the chosen option is already eaten
      'otherOption', // the row's option is not the one on the day's menu
      'outdated', // a later edit gave the field another value
      'locked', // it would loosen a locked list
      'rowDeleted', // its meal, row or option is gone
      'listReplaced', // its list is no longer the active one
      'listExpired', // the list to restore is past its 30 days
      'newerList', // a later list is active, so this one went under Restore
      'tooLarge', // past a limit on a list's or a request's size
      'invalid', // not a well-formed edit
    ]),
  }),
]);
export type Refusal = v.InferOutput<typeof RefusalSchema>;

const VerdictSchema = v.object({
  editId: IdSchema,
  refusal: v.nullable(RefusalSchema),
});
export type Verdict = v.InferOutput<typeof VerdictSchema>;

/** The reply of every edit route. A route for one edit sends a refusal with 409. */
export const EditReplySchema = v.object({
  verdicts: v.array(VerdictSchema),
  changes: CopySchema,
  now: InstantSchema,
});
export type EditReply = v.InferOutput<typeof EditReplySchema>;
