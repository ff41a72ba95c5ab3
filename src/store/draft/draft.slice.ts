import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, GridMeal, Offer } from '../../types/draft.type';
import { accountClosed } from '../session.slice';

type DraftState = {
  /** Undefined until the device's storage has been read. */
  current: Draft | null | undefined;
  /** Waits here until Review takes it, which asks first if that would lose a draft. */
  offer: Offer | null;
  /** What was typed on the way to Review. Neither is written to storage. */
  pasted: string;
  grid: Record<number, GridMeal>;
};

const initialState: DraftState = {
  current: undefined,
  offer: null,
  pasted: '',
  grid: {},
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    listOffered: (state, { payload }: PayloadAction<Offer>) => {
      state.offer = payload;
    },
    offerTaken: (state, { payload }: PayloadAction<Draft>) => {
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
  },
});

export const {
  listOffered,
  offerTaken,
  offerDeclined,
  draftChanged,
  textPasted,
  gridChanged,
  draftClosed,
} = draftSlice.actions;
export const { selectDraft, selectOffer, selectPasted, selectGrid } =
  draftSlice.selectors;
