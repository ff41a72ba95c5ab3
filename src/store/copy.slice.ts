import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { mergeCopy, pruneCopy } from '../../core/rules/copy';
import type { Copy } from '../../core/schemas/copy.schema';
import type { EditReply } from '../../core/schemas/edit.schema';
import { EMPTY_LOCAL_COPY, type LocalCopy } from '../storage/localCopy';
import type { QueuedEdit } from '../types/sync.type';

import { accountClosed, accountOpened } from './session.slice';

/** The rules build new values, so they are spared Immer's proxies. */
function plain(draft: LocalCopy): LocalCopy {
  return original(draft) ?? draft;
}

/** Immer walks all of a new value unless its top is frozen, and a month of ticks is a long walk. */
function sealed<Value>(value: Value): Value {
  return freeze(value, false);
}

export function revisionsIn({
  profile,
  lists,
  versions,
  days,
}: Copy): number[] {
  return [...(profile ? [profile] : []), ...lists, ...versions, ...days].map(
    ({ revision }) => revision,
  );
}

export const copySlice = createSlice({
  name: 'copy',
  initialState: EMPTY_LOCAL_COPY,
  reducers: {
    editQueued: {
      prepare: (...payload: QueuedEdit[]) => ({ payload }),
      reducer: (draft, { payload }: PayloadAction<QueuedEdit[]>) => {
        const ids = new Set(payload.map(({ edit }) => edit.id));
        const others = plain(draft).queue.filter(
          ({ edit }) => !ids.has(edit.id),
        );
        draft.queue = [...others, ...payload].sort(
          (a, b) => a.sequence - b.sequence,
        );
      },
    },
    replyReceived: (
      draft,
      { payload }: PayloadAction<Omit<EditReply, 'now'>>,
    ) => {
      const { confirmed, queue } = plain(draft);
      const verdicts = new Map(
        payload.verdicts.map(({ editId, refusal }) => [editId, refusal]),
      );
      draft.confirmed = sealed(mergeCopy(confirmed, payload.changes));
      draft.queue = queue.filter(({ edit }) => !verdicts.has(edit.id));
      for (const { edit } of queue) {
        const refusal = verdicts.get(edit.id);
        if (refusal) draft.refused.push({ edit, refusal });
      }
    },
    changesReceived: (draft, { payload }: PayloadAction<Copy>) => {
      draft.confirmed = sealed(mergeCopy(plain(draft).confirmed, payload));
    },
    /** The server's whole copy replaces ours, but for what replies have brought since it was asked for. */
    wholeCopyReceived: (
      draft,
      { payload }: PayloadAction<{ copy: Copy; heldWhenAsked: number }>,
    ) => {
      const { profile, lists, versions, days } = plain(draft).confirmed;
      const onServer = new Set(revisionsIn(payload.copy));
      const stands = ({ revision }: { revision: number }): boolean =>
        revision > payload.heldWhenAsked || onServer.has(revision);
      const kept = {
        profile: profile && stands(profile) ? profile : null,
        lists: lists.filter(stands),
        versions: versions.filter(stands),
        days: days.filter(stands),
      };
      draft.confirmed = sealed(mergeCopy(kept, payload.copy));
    },
    copyPruned: (
      draft,
      { payload }: PayloadAction<{ today: string; now: number }>,
    ) => {
      draft.confirmed = sealed(
        pruneCopy(plain(draft).confirmed, payload.today, payload.now),
      );
    },
    clockCompared: (draft, { payload }: PayloadAction<number>) => {
      draft.clockOffset = payload;
    },
    refusalDismissed: (draft, { payload: editId }: PayloadAction<string>) => {
      draft.refused = plain(draft).refused.filter(
        ({ edit }) => edit.id !== editId,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(accountOpened, (_, { payload }) => sealed(payload.copy));
    builder.addCase(accountClosed, () => EMPTY_LOCAL_COPY);
  },
  selectors: {
    selectConfirmed: copy => copy.confirmed,
    selectQueue: copy => copy.queue,
    selectRefused: copy => copy.refused,
    selectClockOffset: copy => copy.clockOffset,
    /** False on a device that has yet to hear from the server: an empty copy then means nothing. */
    selectHasSynced: copy => copy.confirmed.profile !== null,
  },
});

export const {
  editQueued,
  replyReceived,
  changesReceived,
  wholeCopyReceived,
  copyPruned,
  clockCompared,
  refusalDismissed,
} = copySlice.actions;
export const {
  selectConfirmed,
  selectQueue,
  selectRefused,
  selectClockOffset,
  selectHasSynced,
} = copySlice.selectors;
