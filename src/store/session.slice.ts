import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../core/schemas/account.schema';
import type { LocalCopy } from '../storage/localCopy';

type SessionState = {
  user: User | null;
  /** Whose sign-in the server ended, so that the screen can say why and offer their address. */
  expired: User | null;
};

const initialState: SessionState = { user: null, expired: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountOpened: (
      _,
      { payload }: PayloadAction<{ user: User; copy: LocalCopy }>,
    ) => ({
      user: payload.user,
      expired: null,
    }),
    /** Every slice that holds an account's data empties itself on this. */
    accountClosed: (
      { user },
      { payload }: PayloadAction<{ expired: boolean }>,
    ) => ({
      user: null,
      expired: payload.expired ? user : null,
    }),
  },
  selectors: {
    selectUser: session => session.user,
    selectUserId: session => session.user?.id,
    selectExpiredUser: session => session.expired,
  },
});

export const { accountOpened, accountClosed } = sessionSlice.actions;
export const { selectUser, selectUserId, selectExpiredUser } =
  sessionSlice.selectors;
