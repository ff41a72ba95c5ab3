import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  Language,
  PortionSize,
  ThemeChoice,
} from '../../core/schemas/basics.schema';

/** What belongs to the device, whoever is signed in. */
export type Preferences = {
  /** Used while signed out; an account has its own. */
  theme: ThemeChoice;
  language: Language | 'system';
  countdown: boolean;
  /** The size that Tables shows to someone with no list. */
  guestPortionSize: PortionSize;
};

export const PREFERENCES_KEY = 'preferences';

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  countdown: true,
  guestPortionSize: 'classic',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      draft,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => {
      Object.assign(draft, payload);
    },
  },
  selectors: { selectPreferences: preferences => preferences },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
