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
  grid: GridMeal[] | null;
};

const initialState: DraftState = {
  current: undefined,
  offer: null,
  pasted: '',
  grid: null,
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
    gridLeft: (state, { payload }: PayloadAction<GridMeal[]>) => {
      state.grid = payload;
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
  gridLeft,
  draftClosed,
} = draftSlice.actions;
export const { selectDraft, selectOffer, selectPasted, selectGrid } =
  draftSlice.selectors;
