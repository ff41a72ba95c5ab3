import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountClosed } from './session.slice';
import type { LiveStatus } from './sync/keepLive';

type ConnectionState = {
  sending: 'idle' | 'busy' | 'failed';
  listening: LiveStatus | 'off';
  hasNetwork: boolean;
  /** The device's storage refused the last write, so a restart would lose unsent edits. */
  diskFailed: boolean;
  /** The account's revision at the last sign that its sharing or follows changed. */
  sharingRevision: number;
};

const initialState: ConnectionState = {
  sending: 'idle',
  listening: 'off',
  hasNetwork: true,
  diskFailed: false,
  sharingRevision: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (
      draft,
      { payload }: PayloadAction<Partial<ConnectionState>>,
    ) => {
      Object.assign(draft, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(accountClosed, ({ hasNetwork }) => ({
      ...initialState,
      hasNetwork,
    }));
  },
  selectors: {
    selectIsOffline: ({ hasNetwork, sending, listening }) =>
      sending === 'failed' ||
      listening === 'unreachable' ||
      (listening === 'off' && !hasNetwork),
    selectIsWaiting: ({ sending, listening }) =>
      sending === 'busy' || listening === 'connecting',
    selectListening: connection => connection.listening,
    selectDiskFailed: connection => connection.diskFailed,
    selectSharingRevision: connection => connection.sharingRevision,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const {
  selectIsOffline,
  selectIsWaiting,
  selectListening,
  selectDiskFailed,
  selectSharingRevision,
} = connectionSlice.selectors;
