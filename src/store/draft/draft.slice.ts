import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Draft, GridMeal, Offer } from '../../types/draft.type';
import { accountClosed } from '../session.slice';

/** What was typed on the way to Review. */
export type Typed = { pasted: string; grid: Record<number, GridMeal> };

type DraftState = Typed & {
  /** Undefined until the device's storage has been read. */
  current: Draft | null | undefined;
  /** Waits here until Review takes it, which asks first if that would lose a draft. */
  offer: Offer | null;
  /** The pasted text has become a draft, and has not changed since. */
  isRead: boolean;
};

const initialState: DraftState = {
  current: undefined,
  offer: null,
  pasted: '',
  grid: {},
  isRead: false,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    listOffered: (state, { payload }: PayloadAction<Offer>) => {
      state.offer = payload;
    },
    offerTaken: (state, { payload }: PayloadAction<Draft>) => {
      state.isRead ||=
        state.offer?.kind === 'reading' && payload.source === 'text';
      state.current = payload;
      state.offer = null;
    },
    offerDeclined: state => {
      state.offer = null;
    },
    draftChanged: (state, { payload }: PayloadAction<Draft | null>) => {
      state.current = payload;
    },
    textPasted: (state, { payload }: PayloadAction<string>) => {
      state.pasted = payload;
      state.isRead = false;
    },
    typedRestored: (state, { payload }: PayloadAction<Typed | null>) => {
      state.pasted ||= payload?.pasted ?? '';
      state.grid = { ...payload?.grid, ...state.grid };
    },
    gridChanged: (
      state,
      { payload }: PayloadAction<{ index: number; meal: GridMeal }>,
    ) => {
      state.grid[payload.index] = payload.meal;
    },
    draftClosed: () => ({ ...initialState, current: null }),
  },
  extraReducers: builder => {
    builder.addCase(accountClosed, () => initialState);
  },
  selectors: {
    selectDraft: state => state.current,
    selectOffer: state => state.offer,
    selectPasted: state => state.pasted,
    selectGrid: state => state.grid,
    /** What a restart must not lose. A page's text may name its patient, so it is kept only until it is read. */
    selectTyped: createSelector(
      [
        (state: DraftState) => (state.isRead ? '' : state.pasted),
        (state: DraftState) => state.grid,
      ],
      (pasted, grid): Typed | null =>
        pasted || Object.keys(grid).length > 0 ? { pasted, grid } : null,
    ),
  },
});

export const {
  listOffered,
  offerTaken,
  offerDeclined,
  draftChanged,
  textPasted,
  typedRestored,
  gridChanged,
  draftClosed,
} = draftSlice.actions;
export const {
  selectDraft,
  selectOffer,
  selectPasted,
  selectGrid,
  selectTyped,
} = draftSlice.selectors;
