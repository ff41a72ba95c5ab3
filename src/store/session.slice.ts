import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../core/schemas/account.schema';
import type { LocalCopy } from '../storage/localCopy';

type SessionState = {
  user: User | null;
  /** Whose sign-in the server ended, so that the screen can say why. */
  expired: User | null;
  /** Carries the address between the sign-in screens, and keeps it out of the URL. */
  typedEmail: string;
};

const initialState: SessionState = {
  user: null,
  expired: null,
  typedEmail: '',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountOpened: (
      _,
      { payload }: PayloadAction<{ user: User; copy: LocalCopy }>,
    ) => ({ ...initialState, user: payload.user }),
    /** Every slice that holds an account's data empties itself on this. */
    accountClosed: (
      { user },
      { payload }: PayloadAction<{ expired: boolean }>,
    ) =>
      payload.expired
        ? { user: null, expired: user, typedEmail: user?.email ?? '' }
        : initialState,
    emailTyped: (draft, { payload }: PayloadAction<string>) => {
      draft.typedEmail = payload;
    },
  },
  selectors: {
    selectUser: session => session.user,
    selectUserId: session => session.user?.id,
    selectExpiredUser: session => session.expired,
    selectTypedEmail: session => session.typedEmail,
  },
});

export const { accountOpened, accountClosed, emailTyped } =
  sessionSlice.actions;
export const { selectUser, selectUserId, selectExpiredUser, selectTypedEmail } =
  sessionSlice.selectors;
