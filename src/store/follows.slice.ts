import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  Follow,
  FollowedView,
  Share,
} from '../../core/schemas/share.schema';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';
import {
  EMPTY_SHARING_COPY,
  type FollowedList,
  type SharingCopy,
} from '../storage/sharingCopy';

import { accountClosed } from './session.slice';

export type { FollowedList };

type FollowsState = SharingCopy & {
  /** The device's storage has been read. */
  loaded: boolean;
  /** Rises with each change that a reply already on its way knows nothing of. */
  turn: number;
};

const initialState: FollowsState = {
  ...EMPTY_SHARING_COPY,
  loaded: false,
  turn: 0,
};

function find(state: FollowsState, id: string): FollowedList | undefined {
  return state.lists.find(({ follow }) => follow.id === id);
}

/** Takes the server's word on a follow, but for a toggle that it has yet to hear of. */
function take(draft: FollowsState, follow: Follow): void {
  const held = find(draft, follow.id);
  if (!held) {
    draft.lists.push({ follow, view: null });
    return;
  }
  const { notify } = draft.unsent.includes(follow.id) ? held.follow : follow;
  Object.assign(held.follow, { ...follow, notify });
  if (!follow.active) held.view = null;
}

/** The follow itself stays, to say "No longer shared", until the follower leaves it. */
function shutOut(list: FollowedList): void {
  list.follow.active = false;
  list.view = null;
}

/** A slow reply that the stream has overtaken. Much later, a lower revision is a restored database. */
function isOvertaken(sent: FollowedView, held: FollowedView | null): boolean {
  return (
    held !== null &&
    sent.revision < held.revision &&
    sent.now < held.now + REQUEST_TIMEOUT_MS
  );
}

export const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: {
    followsLoaded: (draft, { payload }: PayloadAction<SharingCopy>) => {
      Object.assign(draft, payload, { loaded: true });
    },
    followsReceived: (draft, { payload }: PayloadAction<Follow[]>) => {
      draft.lists
        .filter(list => !payload.some(({ id }) => id === list.follow.id))
        .forEach(shutOut);
      payload.forEach(follow => take(draft, follow));
      draft.known = true;
    },
    followJoined: (draft, { payload }: PayloadAction<Follow>) => {
      // Someone who was removed and is invited again has a new follow in place of the dead one.
      draft.lists = draft.lists.filter(
        ({ follow }) => follow.active || follow.ownerName !== payload.ownerName,
      );
      take(draft, payload);
      draft.turn++;
    },
    followLeft: (draft, { payload: id }: PayloadAction<string>) => {
      draft.lists = draft.lists.filter(({ follow }) => follow.id !== id);
      draft.turn++;
    },
    accessLost: (draft, { payload: id }: PayloadAction<string>) => {
      const list = find(draft, id);
      if (!list?.follow.active) return;
      shutOut(list);
      draft.turn++;
    },
    viewReceived: (
      draft,
      {
        payload,
      }: PayloadAction<{ id: string; view: FollowedView; at: number }>,
    ) => {
      const { id, view, at } = payload;
      const list = find(draft, id);
      if (!list || isOvertaken(view, list.view)) return;
      if (!list.follow.active) draft.turn++;
      Object.assign(list.follow, { active: true, ownerName: view.ownerName });
      list.view = view;
      draft.heardAt[id] = at;
    },
    viewVouchedFor: (
      draft,
      { payload }: PayloadAction<{ id: string; at: number }>,
    ) => {
      draft.heardAt[payload.id] = payload.at;
    },
    notifyChosen: (
      draft,
      { payload }: PayloadAction<Pick<Follow, 'id' | 'notify'>>,
    ) => {
      const list = find(draft, payload.id);
      if (!list) return;
      list.follow.notify = payload.notify;
      draft.unsent = [...new Set([...draft.unsent, payload.id])];
    },
    notifySent: (
      draft,
      { payload }: PayloadAction<Pick<Follow, 'id' | 'notify'>>,
    ) => {
      const chosen = find(draft, payload.id)?.follow.notify ?? payload.notify;
      if (chosen !== payload.notify) return;
      draft.unsent = draft.unsent.filter(id => id !== payload.id);
      draft.turn++;
    },
    shareReceived: (draft, { payload }: PayloadAction<Share>) => {
      draft.share = payload;
    },
    shareChanged: (draft, { payload }: PayloadAction<Share | null>) => {
      draft.share = payload;
      draft.turn++;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountClosed, ({ turn }) => ({
      ...initialState,
      turn: turn + 1,
    }));
  },
  selectors: {
    selectFollowedLists: follows => follows.lists,
    selectFollowsLoaded: follows => follows.loaded,
    selectFollowsKnown: follows => follows.known,
    selectHeardAt: (follows, id: string) => follows.heardAt[id],
    selectUnsentFollow: ({ lists, unsent }) =>
      lists.find(({ follow }) => unsent.includes(follow.id))?.follow,
    selectShare: follows => follows.share,
    selectSharingTurn: follows => follows.turn,
  },
});

export const {
  followsLoaded,
  followsReceived,
  followJoined,
  followLeft,
  accessLost,
  viewReceived,
  viewVouchedFor,
  notifyChosen,
  notifySent,
  shareReceived,
  shareChanged,
} = followsSlice.actions;
export const {
  selectFollowedLists,
  selectFollowsLoaded,
  selectFollowsKnown,
  selectHeardAt,
  selectUnsentFollow,
  selectShare,
  selectSharingTurn,
} = followsSlice.selectors;
