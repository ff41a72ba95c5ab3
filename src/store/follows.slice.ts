import { createSlice } from '@reduxjs/toolkit';

import type { Follow, FollowedView } from '../../core/schemas/share.schema';

import { accountClosed } from './session.slice';

/** `view` is null before the first sight of the list, and once it is no longer shared. */
export type FollowedList = { follow: Follow; view: FollowedView | null };

const initialState: { lists: FollowedList[] } = { lists: [] };

export const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(accountClosed, () => initialState);
  },
  selectors: { selectFollowedLists: follows => follows.lists },
});

export const { selectFollowedLists } = followsSlice.selectors;
