import {
  combineSlices,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Disk } from '../storage/disk';
import type { Unsubscribe } from '../types/device.type';
import type { StoreServices } from '../types/services.type';

import { clockSlice } from './clock.slice';
import { connectionSlice } from './connection.slice';
import { copySlice } from './copy.slice';
import { draftSlice } from './draft/draft.slice';
import { followsSlice } from './follows.slice';
import { preferencesSlice } from './preferences.slice';
import { sessionSlice } from './session.slice';

export const rootReducer = combineSlices(
  clockSlice,
  connectionSlice,
  copySlice,
  draftSlice,
  followsSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type Tools = StoreServices & { disk: Disk };
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Tools,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Work that goes on beside the screens until it is stopped. */
export type Task = (store: AppStore, tools: Tools) => Unsubscribe;
